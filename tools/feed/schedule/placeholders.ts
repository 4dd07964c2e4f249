import { memoize } from '~/domain/collections';
import { HOUR_MS } from '~/domain/time';

import { isNationalChannel, listCatalogKeys } from '../channels/catalog';
import { getNameKey, getSourceName } from '../channels/names';
import type { ChannelGroup } from '../channels/types';
import type { SourceProgramme } from '../types';

/** Returns the programmes that are not placeholders. Its input is one source in start order. */
export type PlaceholderFilter = (programmes: SourceProgramme[]) => SourceProgramme[];

type TitleKind = 'placeholder' | 'channelName' | 'regular';

/** Only a whole title matches: "Theater: TBA" and "Song Fillers" are programmes. */
const PLACEHOLDER_KEYS = new Set(
  [
    'Jadwal belum tersedia',
    'Jadwal tidak tersedia',
    'Tidak ada informasi',
    'Tidak ada jadwal',
    'To Be Announced',
    'To Be Advised',
    'To Be Confirmed',
    'TBA',
    'TBC',
    'TBD',
    'Filler',
    'Fillers',
    'No Information',
    'No Information Available',
    'No Program Information',
    'No Programme Information',
    'No Data',
    'No EPG',
    'Programming will resume shortly',
  ].map(getNameKey)
);
const GENERIC_PREFIX = /^(?:programmes?|program|acara)\s/i;
const MAX_BULLETIN_DURATION_MS = 2 * HOUR_MS;

export function classifyTitle(title: string, nameKeys: Set<string>): TitleKind {
  const key = getNameKey(title);
  if (PLACEHOLDER_KEYS.has(key)) return 'placeholder';
  const keyVariants = [key, `the${key}`, key.replace(/^the/, '')];
  if (keyVariants.some((variant) => nameKeys.has(variant))) return 'channelName';
  const isGenericTitle =
    GENERIC_PREFIX.test(title) && nameKeys.has(getNameKey(title.replace(GENERIC_PREFIX, '')));
  return isGenericTitle ? 'placeholder' : 'regular';
}

/**
 * Finds the programmes that have the channel's name and fit a short interval between two regular
 * programmes, as a news bulletin does. Placeholders run for hours or overlap.
 */
function findBulletins(
  programmes: SourceProgramme[],
  getTitleKind: (title: string) => TitleKind
): Set<SourceProgramme> {
  const bulletins = new Set<SourceProgramme>();
  let intervalStart = -Infinity;
  let candidates: SourceProgramme[] = [];
  for (const [index, programme] of programmes.entries()) {
    if (getTitleKind(programme.title) !== 'regular') {
      candidates.push(programme);
      continue;
    }
    if (programme.start - intervalStart <= MAX_BULLETIN_DURATION_MS) {
      candidates
        .filter(({ start, end }) => start >= intervalStart && (end ?? start) <= programme.start)
        .forEach((candidate) => bulletins.add(candidate));
    }
    const programmeEnd = programme.end ?? programmes[index + 1]?.start ?? programme.start;
    intervalStart = Math.max(intervalStart, programmeEnd);
    candidates = [];
  }
  return bulletins;
}

export function createPlaceholderFilter({
  catalogEntry,
  sources,
}: ChannelGroup): PlaceholderFilter {
  const nameKeys = new Set([
    ...(catalogEntry ? listCatalogKeys(catalogEntry) : []),
    ...sources.map((source) => getNameKey(getSourceName(source))),
  ]);
  const isNational = isNationalChannel(catalogEntry);
  const getTitleKind = memoize((title: string) => classifyTitle(title, nameKeys));

  return (programmes) => {
    const bulletins = findBulletins(programmes, getTitleKind);
    return programmes.filter((programme) => {
      const kind = getTitleKind(programme.title);
      if (kind !== 'channelName') return kind === 'regular';
      if (programme.episodeTitle !== null || catalogEntry?.hasEponymousProgramme) return true;
      // No national channel has a series or a bulletin with exactly its own name.
      return !isNational && (programme.hasProductionDetails || bulletins.has(programme));
    });
  };
}
