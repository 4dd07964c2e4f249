import {
  type ChannelListing,
  type GuideFilter,
  isFilterMatch,
  sortByRemainingMatch,
} from '~/domain/guideFilter';
import { findCurrentProgramme } from '~/domain/schedule';
import type { Channel, Instant, TimeRange } from '~/domain/types';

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
  /** The displayed date on the device's clock. A programme outside it names its day. */
  dayRange: TimeRange;
  expandedChannelIds: readonly string[];
  onToggle(channelId: string): void;
};

/** Returns one channel's header and rows, with its ended programmes folded behind one row. */
function createSectionItems(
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
  if (remaining.length === matches.length) {
    return [header, ...createProgrammeItems(matches, 'schedule')];
  }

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

export function createGuideListItems(
  listings: readonly ChannelListing[],
  options: SectionOptions
): GuideListItem[] {
  const { start, end } = options.dayRange;
  return sortByRemainingMatch(listings, options.filter, options.now).flatMap((listing) =>
    createSectionItems(listing, options).map((item) => {
      // A starred channel moves. With new keys, the list does not scroll after it.
      const key = listing.isFavourite ? `favourite:${item.key}` : item.key;
      const isOnOtherDay =
        item.type === 'programme' && (item.programme.start < start || item.programme.start >= end);
      return isOnOtherDay ? { ...item, key, variant: 'otherDay' } : { ...item, key };
    })
  );
}
