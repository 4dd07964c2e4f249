import { DEFAULT_DURATION_MS } from '~/domain/feedRecords';
import type { Instant, TimeRange } from '~/domain/types';

import type { SourceProgramme } from '../types';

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
