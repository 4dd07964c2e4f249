import { compactText } from './text';
import type { Programme } from './types';

const EPISODE_LABEL = /^(?:S\d+ E|Episode )(\d+)$/;

/** Returns null when the episode title only repeats part of the title, as many sources do. */
export function getDistinctEpisodeTitle({ title, episodeTitle }: Programme): string | null {
  if (!episodeTitle) return null;
  const episodeNumber = EPISODE_LABEL.exec(episodeTitle)?.[1];
  const isRepeated = episodeNumber
    ? new RegExp(`(?:\\b|\\d)e(?:p|ps|pisode)?\\W*0*${episodeNumber}\\b`, 'i').test(title)
    : compactText(title).includes(compactText(episodeTitle));
  return isRepeated ? null : episodeTitle;
}

/** "Liga 1: Persija vs PSM", for places that have one line for both titles. */
export function getFullTitle(programme: Programme): string {
  const episodeTitle = getDistinctEpisodeTitle(programme);
  return episodeTitle ? `${programme.title}: ${episodeTitle}` : programme.title;
}
