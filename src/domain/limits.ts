import { countOccurrences } from './text';

/** Limits of the JSON feed. The app enforces them, and the converter writes within them. */
export const FEED_LIMITS = {
  replyBytes: 32 * 1024 * 1024,
  /** The `{` and `[` characters of a reply. It bounds the memory that `JSON.parse` allocates. */
  bracketCount: 500_000,
  channelCount: 5_000,
  programmesPerDate: 100_000,
  /** A record with a longer id is invalid. */
  idLength: 256,
  /** A longer name, title, episode title or category is truncated. */
  titleLength: 500,
  /** A longer description is truncated. */
  descriptionLength: 10_000,
  /** A longer URL is treated as absent. */
  urlLength: 2_048,
} as const;

/** Counts the characters that `FEED_LIMITS.bracketCount` limits. */
export function countBrackets(text: string): number {
  return countOccurrences(text, '{') + countOccurrences(text, '[');
}
