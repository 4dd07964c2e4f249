import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDateStatus } from '~/data/query.cache';
import { useToday } from '~/data/query.clock';
import { useChannelListings } from '~/data/query.guide';
import { useSetting } from '~/data/query.settings';
import type { GuideFilter } from '~/domain/guideFilter';
import { GUIDE_VIEWS, type GuideView } from '~/domain/settings';
import { listGuideDates } from '~/domain/time';
import type { WibDate } from '~/domain/types';

import { DateChips, FilterChips } from './GuideChips';
import { GuideContent } from './GuideContent';
import { LoadStatusView } from '../common/LoadStatusView';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen, ScreenTitle } from '../common/Screen';
import { SegmentedChoice } from '../common/SegmentedChoice';

/** From this width the header takes two lines, which leaves room for rows in landscape. */
const WIDE_HEADER_WIDTH = 600;

function GuideBrowser({ initialView }: { initialView: GuideView }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isWide = useWindowDimensions().width >= WIDE_HEADER_WIDTH;
  const [view, setView] = useState(initialView);
  const [filter, setFilter] = useState<GuideFilter>('all');
  const [selectedDate, setSelectedDate] = useState<WibDate>();
  // After midnight the selected date can have left the guide.
  const date = listGuideDates(today).find((candidate) => candidate === selectedDate) ?? today;
  const status = useDateStatus(date);
  const listings = useChannelListings(date);

  const dateChips = <DateChips today={today} date={date} onSelect={setSelectedDate} />;
  const viewOptions = GUIDE_VIEWS.map((value) => ({ value, label: t(`guide.view.${value}`) }));
  return (
    <Screen hasTabBar isFullWidth>
      <ScreenTitle text={t('tabs.guide')}>
        {isWide && <View className="flex-1">{dateChips}</View>}
        <SegmentedChoice options={viewOptions} selectedValue={view} onSelect={setView} />
      </ScreenTitle>
      {!isWide && <View className="pt-2">{dateChips}</View>}
      {status === 'ready' ? (
        <>
          <View className={isWide ? 'flex-row items-center' : ''}>
            <View className={isWide ? 'flex-1' : ''}>
              <FilterChips listings={listings} filter={filter} onSelect={setFilter} />
            </View>
            <OfflineBanner date={date} className={`mx-4 my-1 ${isWide ? 'w-3/5' : ''}`} />
          </View>
          <GuideContent
            view={view}
            date={date}
            listings={listings}
            filter={filter}
            onClearFilter={() => setFilter('all')}
            onSelectDate={setSelectedDate}
          />
        </>
      ) : (
        <LoadStatusView status={status} />
      )}
    </Screen>
  );
}

export function GuideScreen(): ReactElement {
  const defaultView = useSetting('defaultView');
  // The tab stays mounted, so the key makes a new default take effect at once.
  return <GuideBrowser key={defaultView} initialView={defaultView} />;
}
