import { compactText } from '~/domain/text';

import type { DropCounts } from '../dropCounts';
import type { SourceProgramme } from '../types';

function joinTexts(texts: (string | null)[]): string {
  return [...new Set(texts)].filter((text) => text !== null).join(' / ');
}

/** Of two records with one title, prefers the one that has a `stop`, and then the earlier one. */
function removeDuplicates(slot: SourceProgramme[]): SourceProgramme[] {
  const programmesByKey = new Map<string, SourceProgramme>();
  for (const programme of slot) {
    const key = `${programme.clumpIndex}:${compactText(programme.title)}`;
    const existing = programmesByKey.get(key);
    if (!existing || (existing.end === null && programme.end !== null)) {
      programmesByKey.set(key, programme);
    }
  }
  return [...programmesByKey.values()];
}

/** The members of a clump have no times of their own, so they become one programme. */
function joinClump(slot: SourceProgramme[]): SourceProgramme[] {
  const members = slot
    .filter(({ clumpIndex }) => clumpIndex !== null)
    .sort((first, second) => Number(first.clumpIndex) - Number(second.clumpIndex));
  const [firstMember] = members;
  if (!firstMember) return slot;
  const joined = {
    ...firstMember,
    title: joinTexts(members.map(({ title }) => title)),
    episodeTitle: joinTexts(members.map(({ episodeTitle }) => episodeTitle)) || null,
    description: joinTexts(members.map(({ description }) => description)) || null,
  };
  return [joined, ...slot.filter(({ clumpIndex }) => clumpIndex === null)];
}

/** `slot` holds the programmes that have one start. */
function cleanSlot(slot: SourceProgramme[], dropCounts: DropCounts): SourceProgramme[] {
  if (slot.length === 1) return slot;
  const distinct = removeDuplicates(slot);
  const joined = joinClump(distinct);
  dropCounts.duplicate += slot.length - distinct.length;
  dropCounts.clump += distinct.length - joined.length;
  return joined;
}

/** Sorts one source by start, drops zero-length programmes and duplicates, and joins clumps. */
export function cleanSource(
  programmes: SourceProgramme[],
  dropCounts: DropCounts
): SourceProgramme[] {
  const sorted = programmes
    .filter(({ start, end }) => start !== end)
    .sort((first, second) => first.start - second.start);
  dropCounts.zeroLength += programmes.length - sorted.length;

  const slotsByStart = Map.groupBy(sorted, ({ start }) => start);
  return [...slotsByStart.values()].flatMap((slot) => cleanSlot(slot, dropCounts));
}
