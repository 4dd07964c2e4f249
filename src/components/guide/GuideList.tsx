import { type ReactElement, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '~/data/query.clock';
import { type ChannelListing, findLastBoundary, type GuideFilter } from '~/domain/guideFilter';
import { getDeviceDayRange } from '~/domain/time';
import type { WibDate } from '~/domain/types';

import { ChannelSectionHeader } from './ChannelSectionHeader';
import {
  createGuideListItems,
  type EndedProgrammesItem,
  type GuideListItem,
} from './guideListItems';
import { AppText } from '../common/AppText';
import { CardRow } from '../common/Card';
import { DisclosureRow } from '../common/DisclosureRow';
import { GuideRefreshControl } from '../common/GuideRefreshControl';
import { joinLabel } from '../common/Touchable';
import { VirtualList } from '../common/VirtualList';
import { renderProgrammeItem } from '../programme/programmeItems';

function EndedProgrammesRow({ item }: { item: EndedProgrammesItem }): ReactElement {
  const { t } = useTranslation();
  const { channel, endedCount, isExpanded, position, onToggle } = item;
  const text =
    endedCount === 1 ? t('guide.oneEarlier') : t('guide.manyEarlier', { total: endedCount });
  return (
    <CardRow position={position}>
      <DisclosureRow
        text={text}
        label={joinLabel(text, channel.name)}
        isExpanded={isExpanded}
        onPress={() => onToggle(channel.id)}
      />
    </CardRow>
  );
}

function NoScheduleRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <CardRow position="only">
      <AppText color="muted" className="p-4">
        {t('status.noSchedule')}
      </AppText>
    </CardRow>
  );
}

function renderItem({ item }: { item: GuideListItem }): ReactElement {
  switch (item.type) {
    case 'header':
      return <ChannelSectionHeader channel={item.channel} isFavourite={item.isFavourite} />;
    case 'empty':
      return <NoScheduleRow />;
    case 'ended':
      return <EndedProgrammesRow item={item} />;
    case 'programme':
      return renderProgrammeItem({ item });
  }
}

function toggleId(ids: readonly string[], id: string): readonly string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

type Props = { date: WibDate; listings: readonly ChannelListing[]; filter: GuideFilter };

export function GuideList({ date, listings, filter }: Props): ReactElement {
  const [expandedChannelIds, onToggle] = useReducer(toggleId, []);
  // The rows change only when a programme starts or ends, not on every minute.
  const now = useClockValue((instant) => findLastBoundary(listings, instant));

  const { items, headerIndices } = useMemo(() => {
    const options = {
      filter,
      now,
      dayRange: getDeviceDayRange(date),
      expandedChannelIds,
      onToggle,
    };
    const sectionItems = createGuideListItems(listings, options);
    return {
      items: sectionItems,
      headerIndices: [...sectionItems.keys()].filter(
        (index) => sectionItems[index]?.type === 'header'
      ),
    };
  }, [listings, date, filter, now, expandedChannelIds]);

  return (
    <VirtualList
      // Another date or filter is another list, which starts at its top.
      key={`${date}:${filter}`}
      items={items}
      renderItem={renderItem}
      stickyHeaderIndices={headerIndices}
      // A programme that folds away above the viewport must not move the visible rows.
      maintainVisibleContentPosition
      refreshControl={<GuideRefreshControl />}
    />
  );
}
