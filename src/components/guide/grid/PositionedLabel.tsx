import { createContext, type ReactElement, use, useMemo } from 'react';

import { BlockLabel, type BlockLabelProps } from './BlockLabel';
import { MIN_VISIBLE_WIDTH, StickyLabel } from './StickyLabel';
import { TIME_STEP } from './useGridWindow';

/** The time window's `leftEdge`. A change renders the labels and not the blocks. */
export const LeftEdgeContext = createContext(0);

/** Fits the label of the block at `left` to the most of that block that can be in view. */
export function PositionedLabel(props: BlockLabelProps & { left: number }): ReactElement {
  const { context, left, width } = props;
  // A block that has left the viewport keeps its last label, for a scroll in the other direction.
  const lastLeftEdge = (Math.ceil((left + width) / TIME_STEP) - 1) * TIME_STEP;
  const leftEdge = Math.min(use(LeftEdgeContext), lastLeftEdge);
  const visibleWidth = Math.min(context.viewportWidth, width - Math.max(0, leftEdge - left));
  const canMove = width > MIN_VISIBLE_WIDTH && left < leftEdge + TIME_STEP;

  return useMemo(() => {
    const label = <BlockLabel {...props} width={visibleWidth} />;
    return canMove ? <StickyLabel {...props}>{label}</StickyLabel> : label;
  }, [props, visibleWidth, canMove]);
}
