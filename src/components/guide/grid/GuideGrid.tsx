import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { useToday } from '~/data/query.clock';
import { useSystemValue } from '~/data/query.settings';
import type { ChannelListing, GuideFilter } from '~/domain/guideFilter';
import { getDateRange, listGuideDates } from '~/domain/time';
import type { WibDate } from '~/domain/types';

import { ChannelCell } from './ChannelCell';
import { useGridContext } from './gridContext';
import { CANVAS_WIDTH, getGridMetrics } from './gridMetrics';
import { GridRow } from './GridRow';
import { JumpButtons } from './JumpButtons';
import { LeftEdgeContext } from './PositionedLabel';
import { TimeRuler } from './TimeRuler';
import { useRowWindow, useTimeWindow } from './useGridWindow';
import { useOffsetHandler } from './useOffsetHandler';
import { useTimeScroll } from './useTimeScroll';

/** The height of the title, chips and tab bar. It is only an estimate for the first render. */
const SURROUNDING_HEIGHT = 210;

type Props = {
  date: WibDate;
  listings: readonly ChannelListing[];
  filter: GuideFilter;
  onSelectDate(date: WibDate): void;
};

/**
 * The channel column and the blocks share one vertical scroll view, so they cannot drift apart.
 * Only the blocks are inside the horizontal one.
 */
export function GuideGrid({ date, listings, filter, onSelectDate }: Props): ReactElement {
  const today = useToday();
  const fontScale = useSystemValue('fontScale');
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [height, setHeight] = useState(window.height - SURROUNDING_HEIGHT);
  const { rowHeight, rulerHeight, columnWidth } = getGridMetrics(fontScale);
  const viewportWidth = width - columnWidth;
  const dateRange = useMemo(() => getDateRange(date), [date]);
  const nextDate = useMemo(
    () => listGuideDates(today).find((other) => other > date),
    [today, date]
  );

  const timeScroll = useTimeScroll({ date, today, filter, listings, viewportWidth });
  const { scrollViewRef, scrollX, initialOffset, handleScroll } = timeScroll;
  const timeWindow = useTimeWindow(scrollX, initialOffset.x, viewportWidth);
  const context = useGridContext(scrollX, fontScale, viewportWidth);

  const verticalScrollViewRef = useRef<ScrollView>(null);
  const scrollY = useSharedValue(0);
  const handleVerticalScroll = useOffsetHandler(scrollY, 'y');
  const rowWindow = useRowWindow(scrollY, rowHeight, height - rulerHeight);
  useLayoutEffect(() => {
    scrollY.set(0);
    verticalScrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [filter, scrollY]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size, and must keep its rows for when it returns.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  function showDateStart(targetDate: WibDate): void {
    timeScroll.jumpToOffset(0);
    onSelectDate(targetDate);
  }

  const rows = listings
    .slice(rowWindow.start, rowWindow.end)
    .map((listing, index) => ({ ...listing, top: (rowWindow.start + index) * rowHeight }));
  // The extra row lets the last channel scroll clear of the floating buttons.
  const canvasHeight = (listings.length + 1) * rowHeight;

  return (
    <View className="flex-1" style={{ paddingTop: rulerHeight }} onLayout={handleLayout}>
      <Animated.ScrollView
        testID="grid-vertical-scroll"
        ref={verticalScrollViewRef}
        onScroll={handleVerticalScroll}
        contentContainerStyle={{ flexGrow: 1, flexDirection: 'row', minHeight: canvasHeight }}>
        <View style={{ width: columnWidth }}>
          {rows.map(({ channel, isFavourite, top }) => (
            <ChannelCell
              key={channel.id}
              context={context}
              top={top}
              channel={channel}
              isFavourite={isFavourite}
            />
          ))}
        </View>
        <Animated.ScrollView
          testID="grid-horizontal-scroll"
          horizontal
          ref={scrollViewRef}
          onScroll={handleScroll}
          contentOffset={initialOffset}
          showsHorizontalScrollIndicator={false}
          // Android's stretch effect would need a layer as tall as all the rows.
          overScrollMode="never">
          <LeftEdgeContext value={timeWindow.leftEdge}>
            <View style={{ width: CANVAS_WIDTH, overflow: 'hidden' }}>
              {rows.map(({ channel, schedule, top }) => (
                <GridRow
                  key={channel.id}
                  context={context}
                  top={top}
                  channelName={channel.name}
                  schedule={schedule}
                  dateRange={dateRange}
                  mountedSpan={timeWindow.mounted}
                  filter={filter}
                />
              ))}
            </View>
          </LeftEdgeContext>
        </Animated.ScrollView>
      </Animated.ScrollView>
      <View
        className="pointer-events-none absolute inset-y-0 right-0 overflow-hidden"
        style={{ left: columnWidth }}>
        <TimeRuler
          context={context}
          dateRange={dateRange}
          mountedSpan={timeWindow.mounted}
          height={height}
        />
      </View>
      <JumpButtons
        context={context}
        dateRange={dateRange}
        onJumpToNow={date === today ? timeScroll.scrollToNow : () => onSelectDate(today)}
        onJump={timeScroll.scrollToOffset}
        onJumpToNextDate={nextDate ? () => showDateStart(nextDate) : null}
      />
    </View>
  );
}
