import { isOverlapping } from '~/domain/time';
import type { TimeRange } from '~/domain/types';

import type { ChannelGroup } from '../channels/types';
import type { DropCounts } from '../dropCounts';
import type { SourceProgramme } from '../types';
import { cleanSource } from './cleanSource';
import { fillGaps } from './fillGaps';
import { fillMissingEnds } from './missingEnds';
import { removeNestedProgrammes } from './nestedProgrammes';
import { createPlaceholderFilter } from './placeholders';
import { fillMissingEnd, getProgrammeRange } from './programmeTimes';
import { type Sequence, splitSequences } from './sequences';

type RankedSequence = {
  sequence: Sequence;
  fileIndex: number;
  programmeCount: number;
  durationMs: number;
};

/** Measures only the programmes in `range`, so that expired ones give no precedence. */
function rankSequence(sequence: Sequence, fileIndex: number, range: TimeRange): RankedSequence {
  const ranges = sequence.map(getProgrammeRange).filter((other) => isOverlapping(other, range));
  const durationMs = ranges.reduce((sum, { start, end }) => sum + end - start, 0);
  return { sequence, fileIndex, programmeCount: ranges.length, durationMs };
}

function comparePrecedence(first: RankedSequence, second: RankedSequence): number {
  return (
    first.fileIndex - second.fileIndex ||
    second.programmeCount - first.programmeCount ||
    second.durationMs - first.durationMs
  );
}

/** Merges the sources of one channel into its schedule for `range`: sorted, with no overlap. */
export function buildSchedule(
  group: ChannelGroup,
  range: TimeRange,
  dropCounts: DropCounts
): SourceProgramme[] {
  const removePlaceholders = createPlaceholderFilter(group);
  const rankedSequences = group.sources.flatMap((source) => {
    const cleaned = cleanSource(source.programmes, dropCounts);
    const programmes = fillMissingEnds(removePlaceholders(cleaned), cleaned);
    dropCounts.placeholder += cleaned.length - programmes.length;
    const sequences = splitSequences(removeNestedProgrammes(programmes, dropCounts), dropCounts);
    return sequences.map((sequence) => rankSequence(sequence, source.fileIndex, range));
  });

  let merged: SourceProgramme[] = [];
  for (const { sequence } of rankedSequences.sort(comparePrecedence)) {
    merged = fillGaps(merged, sequence, dropCounts);
  }

  const schedule = merged
    .map((programme, index) => fillMissingEnd(programme, merged[index + 1]?.start))
    .filter((programme) => isOverlapping(getProgrammeRange(programme), range));
  dropCounts.outsideRange += merged.length - schedule.length;
  return schedule;
}
