import { HOUR_MS, MINUTE_MS } from '~/domain/time';

import type { DropCounts } from '../dropCounts';
import type { SourceProgramme } from '../types';
import { getProgrammeRange } from './programmeTimes';

/** A longer programme that contains others has a wrong `stop`, or is an all-day block. */
const MAX_OUTER_DURATION_MS = 12 * HOUR_MS;
const MAX_INTERRUPTION_MS = 30 * MINUTE_MS;
/** Keeps the search linear in time when thousands of programmes overlap. */
const MAX_NESTED_COUNT = 24;

/** Returns the successors inside `outer` when they are short and would leave a longer blank. */
function findInterruptions(
  outer: SourceProgramme,
  successors: SourceProgramme[]
): SourceProgramme[] {
  const { start, end } = getProgrammeRange(outer);
  const nested = successors.filter(
    (other) => other.start > start && other.end !== null && other.end <= end
  );
  const [firstNested] = nested;
  if (!firstNested || end - start > MAX_OUTER_DURATION_MS) return [];
  const filledMs = successors
    .map(getProgrammeRange)
    .reduce((sum, other) => sum + Math.max(0, Math.min(other.end, end) - other.start), 0);
  const blankMs = end - firstNested.start - filledMs;
  return filledMs <= MAX_INTERRUPTION_MS && filledMs < blankMs ? nested : [];
}

/**
 * Drops the short programmes inside a long one, such as a call to prayer during a match, so that
 * they do not end it. `programmes` is one source in start order.
 */
export function removeNestedProgrammes(
  programmes: SourceProgramme[],
  dropCounts: DropCounts
): SourceProgramme[] {
  const nested = new Set(
    programmes.flatMap((outer, index) => {
      const hasOverlap = (programmes[index + 1]?.start ?? Infinity) < (outer.end ?? outer.start);
      if (!hasOverlap) return [];
      return findInterruptions(outer, programmes.slice(index + 1, index + 1 + MAX_NESTED_COUNT));
    })
  );
  dropCounts.overlap += nested.size;
  return programmes.filter((programme) => !nested.has(programme));
}
