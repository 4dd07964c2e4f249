import type { DropCounts } from '../dropCounts';
import type { SourceProgramme } from '../types';

/** Programmes in start order with no overlap. Only the last can lack an end. */
export type Sequence = SourceProgramme[];

/** Keeps the split linear in time when thousands of programmes overlap. */
const MAX_SEQUENCE_COUNT = 8;

/**
 * Ends a programme where an overlapping successor starts. An overlap stays when either boundary
 * adjoins a third programme, since the two then belong to different sequences.
 */
function trimOverruns(programmes: SourceProgramme[]): SourceProgramme[] {
  const starts = new Set(programmes.map(({ start }) => start));
  const ends = new Set(programmes.map(({ end }) => end));
  return programmes.map((programme, index) => {
    const { start, end } = programme;
    const nextStart = programmes[index + 1]?.start ?? Infinity;
    const isOverrun =
      end !== null &&
      start < nextStart &&
      nextStart < end &&
      !starts.has(end) &&
      !ends.has(nextStart);
    return isOverrun ? { ...programme, end: nextStart } : programme;
  });
}

function getSequenceEnd(sequence: Sequence): number {
  return sequence.at(-1)?.end ?? Infinity;
}

/**
 * Separates the schedules that an aggregator interleaved under one channel id. A programme
 * continues the sequence that ends at its start, or else the first one that has ended.
 */
export function splitSequences(programmes: SourceProgramme[], dropCounts: DropCounts): Sequence[] {
  const sequences: Sequence[] = [];
  for (const programme of trimOverruns(programmes)) {
    const sequence =
      sequences.find((candidate) => getSequenceEnd(candidate) === programme.start) ??
      sequences.find((candidate) => getSequenceEnd(candidate) < programme.start);
    if (sequence) sequence.push(programme);
    else if (sequences.length < MAX_SEQUENCE_COUNT) sequences.push([programme]);
    else dropCounts.overlap += 1;
  }
  return sequences;
}
