import { HOUR_MS } from '~/domain/time';
import type { Instant } from '~/domain/types';

import type { SourceProgramme } from '../types';
import { fillMissingEnd } from './programmeTimes';

/** In a longer interval between two programmes, a placeholder marks a real gap in the schedule. */
const MAX_INFERRED_DURATION_MS = 4 * HOUR_MS;

function indexNextStarts(programmes: SourceProgramme[]): Map<Instant, Instant | undefined> {
  const starts = [...new Set(programmes.map(({ start }) => start))];
  return new Map(starts.map((start, index) => [start, starts[index + 1]]));
}

/**
 * Sets each missing end to the next start in `programmes`. When none is near, it uses the next
 * start in `records`, which is the same source with its placeholders. Both are in start order.
 */
export function fillMissingEnds(
  programmes: SourceProgramme[],
  records: SourceProgramme[]
): SourceProgramme[] {
  if (programmes.every(({ end }) => end !== null)) return programmes;
  const nextProgrammeStarts = indexNextStarts(programmes);
  const nextRecordStarts = indexNextStarts(records);
  return programmes.map((programme) => {
    const nextStart = nextProgrammeStarts.get(programme.start) ?? Infinity;
    const isNear = nextStart - programme.start <= MAX_INFERRED_DURATION_MS;
    return fillMissingEnd(programme, isNear ? nextStart : nextRecordStarts.get(programme.start));
  });
}
