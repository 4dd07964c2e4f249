import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useClockValue } from '~/data/query.clock';
import { type GridBlock, layOutBlocks } from '~/domain/gridLayout';
import { type GuideFilter, isFilterMatch } from '~/domain/guideFilter';
import { findCurrentProgramme, type Schedule } from '~/domain/schedule';
import type { TimeRange } from '~/domain/types';

import type { GridContext } from './gridContext';
import { CANVAS_WIDTH, TICK_WIDTH } from './gridMetrics';
import { GridText } from './GridText';
import { ProgrammeBlock } from './ProgrammeBlock';
import { StickyLabel } from './StickyLabel';
import type { Span } from './useGridWindow';

/** Listings that end less than two hours before midnight leave an ordinary gap. */
const MIN_UNLISTED_WIDTH = 4 * TICK_WIDTH;

type Props = {
  context: GridContext;
  top: number;
  channelName: string;
  schedule: Schedule;
  dateRange: TimeRange;
  mountedSpan: Span;
  filter: GuideFilter;
};

function isInSpan(block: GridBlock, span: Span): boolean {
  return block.left < span.end && block.left + block.width > span.start;
}

export const GridRow = memo(function GridRow({
  context,
  top,
  channelName,
  schedule,
  dateRange,
  mountedSpan,
  filter,
}: Props): ReactElement {
  const { t, styles, viewportWidth } = context;
  const blocks = useMemo(() => layOutBlocks(schedule, dateRange), [schedule, dateRange]);
  const currentProgramme = useClockValue((now) => findCurrentProgramme(schedule, now));
  const lastBlock = blocks.at(-1);
  const listedWidth = lastBlock ? lastBlock.left + lastBlock.width : 0;
  const unlistedWidth = CANVAS_WIDTH - listedWidth;
  return (
    <View testID="grid-row" style={[styles.row, { top }]}>
      {unlistedWidth >= MIN_UNLISTED_WIDTH && listedWidth < mountedSpan.end && (
        <StickyLabel context={context} left={listedWidth} width={unlistedWidth}>
          <GridText
            numberOfLines={2}
            style={[
              styles.detail,
              styles.label,
              { left: listedWidth, width: viewportWidth * 0.9 },
            ]}>
            {t(lastBlock ? 'guide.noMoreListings' : 'status.noSchedule')}
          </GridText>
        </StickyLabel>
      )}
      {blocks
        .filter((block) => isInSpan(block, mountedSpan))
        .map((block) => (
          <ProgrammeBlock
            key={block.programme.id}
            {...block}
            context={context}
            channelName={channelName}
            isCurrent={block.programme === currentProgramme}
            isDimmed={!isFilterMatch(block.programme, filter)}
          />
        ))}
    </View>
  );
});
