import { compactText } from './text';
import type { Programme } from './types';

/** Returns null when the episode title only repeats part of the title, as many sources do. */
export function getDistinctEpisodeTitle({ title, episodeTitle }: Programme): string | null {
  return episodeTitle && !compactText(title).includes(compactText(episodeTitle))
    ? episodeTitle
    : null;
}

/** "Liga 1: Persija vs PSM", for places that have one line for both titles. */
export function getFullTitle(programme: Programme): string {
  const episodeTitle = getDistinctEpisodeTitle(programme);
  return episodeTitle ? `${programme.title}: ${episodeTitle}` : programme.title;
}
