import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useClockValue } from '~/data/query.clock';
import { type GridBlock, layOutBlocks } from '~/domain/gridLayout';
import { type GuideFilter, isFilterMatch } from '~/domain/guideFilter';
import { findCurrentProgramme, type Schedule } from '~/domain/schedule';
import type { TimeRange } from '~/domain/types';

import type { GridContext } from './gridContext';
import { CANVAS_WIDTH } from './gridMetrics';
import { GridText } from './GridText';
import { ProgrammeBlock } from './ProgrammeBlock';
import { StickyLabel } from './StickyLabel';
import type { Span } from './useGridWindow';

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
  return (
    <View testID="grid-row" style={[styles.row, { top }]}>
      {blocks.length === 0 && (
        <StickyLabel context={context} left={0} width={CANVAS_WIDTH}>
          <GridText
            numberOfLines={2}
            style={[styles.detail, styles.label, { width: viewportWidth * 0.9 }]}>
            {t('status.noSchedule')}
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
