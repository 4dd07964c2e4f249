import { type ChannelListing, type GuideFilter, isFilterMatch } from '~/domain/guideFilter';
import { findCurrentProgramme } from '~/domain/schedule';
import type { Channel, Instant } from '~/domain/types';

import type { RowPosition } from '../common/Card';
import { createProgrammeItems, type ProgrammeItem } from '../programme/programmeItems';

export type EndedProgrammesItem = {
  type: 'ended';
  key: string;
  channel: Channel;
  endedCount: number;
  isExpanded: boolean;
  position: RowPosition;
  onToggle(channelId: string): void;
};

export type GuideListItem =
  | { type: 'header'; key: string; channel: Channel; isFavourite: boolean }
  | { type: 'empty'; key: string }
  | EndedProgrammesItem
  | ProgrammeItem;

type SectionOptions = {
  filter: GuideFilter;
  now: Instant;
  expandedChannelIds: readonly string[];
  onToggle(channelId: string): void;
};

/** Returns one channel's header and rows, with its ended programmes folded behind one row. */
export function createSectionItems(
  { channel, isFavourite, schedule }: ChannelListing,
  { filter, now, expandedChannelIds, onToggle }: SectionOptions
): GuideListItem[] {
  const header: GuideListItem = {
    type: 'header',
    key: `header:${channel.id}`,
    channel,
    isFavourite,
  };
  const matches = schedule.filter((programme) => isFilterMatch(programme, filter));
  if (matches.length === 0) return [header, { type: 'empty', key: `empty:${channel.id}` }];

  const currentProgramme = findCurrentProgramme(schedule, now);
  const remaining = matches.filter(
    (programme) => programme.start > now || programme === currentProgramme
  );
  if (remaining.length === matches.length)
    return [header, ...createProgrammeItems(matches, 'schedule')];

  const isExpanded = expandedChannelIds.includes(channel.id);
  return [
    header,
    {
      type: 'ended',
      key: `ended:${channel.id}`,
      channel,
      endedCount: matches.length - remaining.length,
      isExpanded,
      position: isExpanded || remaining.length > 0 ? 'first' : 'only',
      onToggle,
    },
    ...createProgrammeItems(isExpanded ? matches : remaining, 'schedule', 1),
  ];
}
