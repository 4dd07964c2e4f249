import { isSameTitle } from '~/domain/text';

import type { DropCounts } from '../dropCounts';
import type { SourceProgramme } from '../types';

/**
 * Returns `candidate` cut to the gap between two programmes, or null when it starts outside the
 * gap or would lose more than half its duration. A start never moves: reminders depend on it.
 */
function fitCandidate(
  candidate: SourceProgramme,
  previous: SourceProgramme | undefined,
  next: SourceProgramme | undefined
): SourceProgramme | null {
  const { start, end } = candidate;
  if (previous && (start === previous.start || start < (previous.end ?? start))) return null;
  if (!next || end === null || end <= next.start) return candidate;
  return next.start - start >= (end - start) / 2 ? { ...candidate, end: next.start } : null;
}

function isDuplicate(first: SourceProgramme, second: SourceProgramme): boolean {
  return first.start === second.start && isSameTitle(first.title, second.title);
}

/** Adds the `candidates` that fit the gaps of `schedule`. Both are in start order. */
export function fillGaps(
  schedule: SourceProgramme[],
  candidates: SourceProgramme[],
  dropCounts: DropCounts
): SourceProgramme[] {
  const additions: SourceProgramme[] = [];
  let nextIndex = 0;
  for (const candidate of candidates) {
    while ((schedule[nextIndex]?.start ?? Infinity) <= candidate.start) nextIndex += 1;
    const previous = schedule[nextIndex - 1];
    const fitted = fitCandidate(candidate, previous, schedule[nextIndex]);
    if (fitted) additions.push(fitted);
    else if (previous && isDuplicate(previous, candidate)) dropCounts.duplicate += 1;
    else dropCounts.overlap += 1;
  }
  return schedule.concat(additions).sort((first, second) => first.start - second.start);
}
