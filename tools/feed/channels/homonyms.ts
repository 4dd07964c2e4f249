import { compactText } from '~/domain/text';

import type { Source, SourceProgramme } from '../types';

/** Fewer distinct titles, as in a source of placeholders, are no evidence of another channel. */
const MIN_TITLE_COUNT = 5;

function countConcurrentTitles(programmes: SourceProgramme[], others: SourceProgramme[]): number {
  const firstStart = others.reduce((minimum, { start }) => Math.min(minimum, start), Infinity);
  const lastStart = others.reduce((maximum, { start }) => Math.max(maximum, start), -Infinity);
  const concurrent = programmes.filter(({ start }) => start >= firstStart && start <= lastStart);
  return new Set(concurrent.map(({ title }) => title)).size;
}

/** Sources add prefixes to one programme's title, as in "Dunia Anak - Entong" for "Entong". */
function isSimilarTitle(first: string, second: string): boolean {
  const firstKey = compactText(first);
  const secondKey = compactText(second);
  return firstKey.includes(secondKey) || secondKey.includes(firstKey);
}

/** Returns true when the schedules cover the same hours and agree on no programme. */
function areSchedulesUnrelated(first: SourceProgramme[], second: SourceProgramme[]): boolean {
  const titleCount = Math.min(
    countConcurrentTitles(first, second),
    countConcurrentTitles(second, first)
  );
  if (titleCount < MIN_TITLE_COUNT) return false;
  const titlesByStart = new Map(first.map(({ start, title }) => [start, title]));
  return !second.some(({ start, title }) => {
    const otherTitle = titlesByStart.get(start);
    return otherTitle !== undefined && isSimilarTitle(title, otherTitle);
  });
}

/**
 * Partitions sources that have the same name into channels. The first partition has the
 * `confirmed` sources. Each other source joins the first partition that it does not contradict.
 */
export function partitionHomonyms(confirmed: Source[], unconfirmed: Source[]): Source[][] {
  const partitions = [[...confirmed]];
  for (const source of unconfirmed) {
    const partition = partitions.find((members) =>
      members.every((member) => !areSchedulesUnrelated(member.programmes, source.programmes))
    );
    if (partition) partition.push(source);
    else partitions.push([source]);
  }
  return partitions;
}
