import { useMemo } from 'react';

import type { Genre } from '~/domain/genre';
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

export function useOtherAirings(programme: Programme): Programme[] {
  const guide = useGuide();
  const now = useNow();
  return useMemo(() => listOtherAirings(guide, programme, now), [guide, programme, now]);
}
