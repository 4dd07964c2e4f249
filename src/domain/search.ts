import { groupBy, memoizeByReference, removeDuplicateIds } from './collections';
import { classifyGenre, type Genre } from './genre';
import { getPhase, type Guide, listAllProgrammes } from './guide';
import { compareText } from './text';
import {
  createSearchableText,
  createSubstringMatcher,
  createTitleMatcher,
  type SearchableText,
  type TextMatcher,
} from './textMatch';
import type { Channel, Instant, Programme } from './types';

/** The programmes that share a title, episode title and category, and therefore a genre. */
type TitleEntry = { text: SearchableText; programmes: [Programme, ...Programme[]] };

/** A week repeats most titles, so each distinct title is normalized, matched and classified once. */
const indexTitles = memoizeByReference((guide: Guide): TitleEntry[] => {
  const groups = groupBy(listAllProgrammes(guide), ({ title, episodeTitle, category }) =>
    episodeTitle || category ? `${title}\n${episodeTitle ?? ''}\n${category ?? ''}` : title
  );
  return [...groups.values()].map((programmes) => ({
    text: createSearchableText(programmes[0].title, programmes[0].episodeTitle),
    programmes,
  }));
});

const getChannelText = memoizeByReference((channel: Channel) =>
  createSearchableText(channel.name, null)
);

export const getGenre = memoizeByReference((programme: Programme) => classifyGenre(programme));

/** Returns the current and upcoming programmes of `entries`, each once, in start order. */
function listRemainingProgrammes(
  guide: Guide,
  entries: readonly TitleEntry[],
  now: Instant
): Programme[] {
  const remaining: Programme[] = [];
  for (const { programmes } of entries) {
    for (const programme of programmes) {
      if (getPhase(guide, programme, now) !== 'ended') remaining.push(programme);
    }
  }
  return removeDuplicateIds(remaining).sort(
    (first, second) => first.start - second.start || compareText(first.channelId, second.channelId)
  );
}

export function listMatchingProgrammes(
  guide: Guide,
  isMatch: TextMatcher,
  now: Instant
): Programme[] {
  const entries = indexTitles(guide).filter((entry) => isMatch(entry.text));
  return listRemainingProgrammes(guide, entries, now);
}

export function searchProgrammes(guide: Guide, query: string, now: Instant): Programme[] {
  return listMatchingProgrammes(guide, createSubstringMatcher(query), now);
}

export function searchChannels(guide: Guide, query: string): Channel[] {
  const isMatch = createSubstringMatcher(query);
  return [...guide.channels.values()].filter((channel) => isMatch(getChannelText(channel)));
}

export function listGenreProgrammes(guide: Guide, genre: Genre, now: Instant): Programme[] {
  const entries = indexTitles(guide).filter((entry) => getGenre(entry.programmes[0]) === genre);
  return listRemainingProgrammes(guide, entries, now);
}

export function listOtherAirings(guide: Guide, programme: Programme, now: Instant): Programme[] {
  return listMatchingProgrammes(guide, createTitleMatcher(programme.title), now).filter(
    (airing) => airing.id !== programme.id
  );
}
