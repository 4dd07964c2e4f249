import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type ChannelListing, filterListings, type GuideFilter } from '~/domain/guideFilter';
import type { GuideView } from '~/domain/settings';
import type { WibDate } from '~/domain/types';

import { GuideGrid } from './grid/GuideGrid';
import { GuideList } from './GuideList';
import { LoadStatusView } from '../common/LoadStatusView';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { useGuideRefresh } from '../common/useGuideRefresh';

function EmptyDateView(): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useGuideRefresh('all');
  if (isRefreshing) return <LoadStatusView status="loading" />;
  return (
    <MessageView
      icon="calendar-clear-outline"
      title={t('status.noSchedule')}
      body={t('status.noScheduleBody')}>
      <PillButton
        variant="secondary"
        icon="refresh"
        text={t('status.checkAgain')}
        onPress={startRefresh}
      />
    </MessageView>
  );
}

type Props = {
  view: GuideView;
  date: WibDate;
  listings: readonly ChannelListing[];
  filter: GuideFilter;
  onClearFilter(): void;
  onSelectDate(date: WibDate): void;
};

export function GuideContent({
  view,
  date,
  listings,
  filter,
  onClearFilter,
  onSelectDate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const matches = useMemo(() => filterListings(listings, filter), [listings, filter]);

  if (listings.every(({ schedule }) => schedule.length === 0)) return <EmptyDateView />;
  if (matches.length === 0) {
    const message =
      filter === 'favourites'
        ? {
            icon: 'star-outline' as const,
            title: t('guide.noFavourites'),
            body: t('home.noFavourites'),
          }
        : {
            icon: 'funnel-outline' as const,
            title: t('search.noGenreMatch'),
            body: t('search.noGenreMatchBody'),
          };
    return (
      <MessageView {...message}>
        <PillButton text={t('guide.showAll')} onPress={onClearFilter} />
      </MessageView>
    );
  }
  if (view === 'list') return <GuideList date={date} listings={matches} filter={filter} />;
  return <GuideGrid date={date} listings={matches} filter={filter} onSelectDate={onSelectDate} />;
}
