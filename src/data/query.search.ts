import { useDeferredValue, useMemo } from 'react';

import type { Genre } from '~/domain/genre';
import type { Guide } from '~/domain/guide';
import {
  listGenreProgrammes,
  listOtherAirings,
  searchChannels,
  searchProgrammes,
} from '~/domain/search';
import type { Channel, Programme } from '~/domain/types';

import { useNow } from './query.clock';
import { useGuide } from './query.guide';

export type SearchResults = { channels: Channel[]; programmes: Programme[] };

export function useSearchResults(query: string): SearchResults {
  const guide = useGuide();
  const now = useNow();
  return useMemo(
    () => ({
      channels: searchChannels(guide, query),
      programmes: searchProgrammes(guide, query, now),
    }),
    [guide, query, now]
  );
}

export function useGenreProgrammes(genre: Genre): Programme[] {
  const guide = useGuide();
  const now = useNow();
  return useMemo(() => listGenreProgrammes(guide, genre, now), [guide, genre, now]);
}

/** The first render returns no airing, so that the screen opens before the week is parsed. */
export function useOtherAirings(programme: Programme): Programme[] {
  const guide = useDeferredValue<Guide | null>(useGuide(), null);
  const now = useNow();
  return useMemo(
    () => (guide ? listOtherAirings(guide, programme, now) : []),
    [guide, programme, now]
  );
}
