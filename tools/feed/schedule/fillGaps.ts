import { isSameTitle } from '~/domain/text';
import type { Instant, TimeRange } from '~/domain/types';

import type { DropCounts } from '../dropCounts';
import type { SourceProgramme } from '../types';
import { getProgrammeRange } from './programmeTimes';

function coversHalf(cover: TimeRange, { start, end }: TimeRange): boolean {
  return Math.min(cover.end, end) - Math.max(cover.start, start) >= (end - start) / 2;
}

/** Sources disagree by some minutes on the times of one programme. */
function isDuplicate(candidate: SourceProgramme, scheduled: SourceProgramme): boolean {
  return (
    isSameTitle(candidate.title, scheduled.title) &&
    (candidate.start === scheduled.start ||
      coversHalf(getProgrammeRange(candidate), getProgrammeRange(scheduled)))
  );
}

/** Returns the free parts of `range`. A neighbour with no end lasts until a later start. */
function listGaps(range: TimeRange, neighbours: SourceProgramme[]): TimeRange[] {
  const gaps: TimeRange[] = [];
  let gapStart = range.start;
  for (const { start, end } of neighbours) {
    gaps.push({ start: gapStart, end: start });
    gapStart = Math.max(gapStart, end ?? (start < range.start ? start : range.end));
  }
  return [...gaps, { start: gapStart, end: range.end }].filter(({ start, end }) => start < end);
}

/** Returns `candidate` cut to the gap that holds at least half of it, or else null. */
function fitCandidate(
  candidate: SourceProgramme,
  neighbours: SourceProgramme[]
): SourceProgramme | null {
  if (neighbours.length === 0) return candidate;
  const range = getProgrammeRange(candidate);
  const gap = listGaps(range, neighbours).find((other) => coversHalf(other, range));
  if (!gap) return null;
  return { ...candidate, start: gap.start, end: candidate.end === null ? null : gap.end };
}

/**
 * Adds the `candidates` that fit the gaps of `schedule`. Both are in start order. A programme with
 * no end takes the end of its duplicate.
 */
export function fillGaps(
  schedule: SourceProgramme[],
  candidates: SourceProgramme[],
  dropCounts: DropCounts
): SourceProgramme[] {
  const additions: SourceProgramme[] = [];
  const duplicateEnds = new Map<SourceProgramme, Instant | null>();
  let firstIndex = 0;
  let endIndex = 0;
  for (const candidate of candidates) {
    const { start, end } = getProgrammeRange(candidate);
    while ((schedule[firstIndex + 1]?.start ?? Infinity) <= start) firstIndex += 1;
    while ((schedule[endIndex]?.start ?? Infinity) < end) endIndex += 1;
    const neighbours = schedule.slice(firstIndex, endIndex);

    const original = neighbours.find((neighbour) => isDuplicate(candidate, neighbour));
    if (original) {
      if (original.end === null) duplicateEnds.set(original, candidate.end);
      dropCounts.duplicate += 1;
      continue;
    }
    const fitted = fitCandidate(candidate, neighbours);
    if (fitted) additions.push(fitted);
    else dropCounts.overlap += 1;
  }

  const merged = schedule.concat(additions).sort((first, second) => first.start - second.start);
  return merged.map((programme, index) => {
    const end = duplicateEnds.get(programme);
    const nextStart = merged[index + 1]?.start ?? Infinity;
    return end ? { ...programme, end: Math.min(end, nextStart) } : programme;
  });
}
