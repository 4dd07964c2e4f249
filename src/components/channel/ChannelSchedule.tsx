import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow, useTimeFormatter } from '~/data/query.clock';
import { useChannelWindow, useCurrentProgramme } from '~/data/query.guide';
import { useSetting } from '~/data/query.settings';
import { groupBy } from '~/domain/collections';
import type { Channel } from '~/domain/types';

import { ChannelHeader } from './ChannelHeader';
import { useNextProgrammeText } from './useNextProgrammeText';
import { EmptyCard } from '../common/EmptyCard';
import { GroupHeading, SectionHeading } from '../common/SectionHeading';
import { VirtualList } from '../common/VirtualList';
import {
  createProgrammeItems,
  type ProgrammeItem,
  renderProgrammeItem,
} from '../programme/programmeItems';

type Item = ProgrammeItem | { type: 'section' | 'day' | 'empty'; key: string; text: string };

function renderItem({ item }: { item: Item }): ReactElement {
  switch (item.type) {
    case 'section':
      return <SectionHeading text={item.text} />;
    case 'day':
      return <GroupHeading text={item.text} />;
    case 'empty':
      return <EmptyCard icon="time-outline" text={item.text} />;
    case 'programme':
      return renderProgrammeItem({ item });
  }
}

export function ChannelSchedule({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormatter();
  const now = useNow();
  const hours = useSetting('detailWindowHours');
  const currentProgramme = useCurrentProgramme(channel.id);
  const nextText = useNextProgrammeText(channel.id);
  const upcomingProgrammes = useChannelWindow(channel.id, hours);

  const items: Item[] = [{ type: 'section', key: 'now', text: t('channel.onNow') }];
  if (currentProgramme) items.push(...createProgrammeItems([currentProgramme], 'current'));
  else items.push({ type: 'empty', key: 'offAir', text: nextText });

  if (currentProgramme || upcomingProgrammes.length > 0) {
    items.push({ type: 'section', key: 'next', text: t('channel.nextHours', { hours }) });
    if (upcomingProgrammes.length === 0) items.push({ type: 'empty', key: 'none', text: nextText });
  }
  for (const [day, programmes] of groupBy(upcomingProgrammes, ({ start }) =>
    formatDay(start, now)
  )) {
    if (day !== formatDay(now, now)) items.push({ type: 'day', key: `day:${day}`, text: day });
    items.push(...createProgrammeItems(programmes, 'schedule'));
  }

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      ListHeaderComponent={<ChannelHeader channel={channel} />}
    />
  );
}
