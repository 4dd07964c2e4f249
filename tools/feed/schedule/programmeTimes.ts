import { MINUTE_MS } from '~/domain/time';
import type { Instant, TimeRange } from '~/domain/types';

import type { SourceProgramme } from '../types';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

/** Returns the range in which the app shows the programme. */
export function getProgrammeRange({ start, end }: SourceProgramme): TimeRange {
  return { start, end: end ?? start + DEFAULT_DURATION_MS };
}

export function fillMissingEnd(
  programme: SourceProgramme,
  nextStart: Instant | undefined
): SourceProgramme {
  return programme.end === null ? { ...programme, end: nextStart ?? null } : programme;
}
