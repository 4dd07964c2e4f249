import { normalizeText } from './text';

export type SearchableText = {
  /** Normalized words. Fields are separated by " | ", which no query word can span. */
  words: string;
  /** The same without spaces. */
  compact: string;
};

export type TextMatcher = (text: SearchableText) => boolean;

export function createSearchableText(title: string, subtitle: string | null): SearchableText {
  const words = normalizeText(title) + (subtitle ? ` | ${normalizeText(subtitle)}` : '');
  return { words, compact: words.replaceAll(' ', '') };
}

/** The words hold only letters and digits, so they need no escaping in a pattern. */
function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Returns a pattern for `word` from the start of a word, with any spacing inside it. */
function createSpacedPattern(word: string): string {
  return `(?:^| )${[...word].join(' ?')}`;
}

function createWordMatcher(word: string): TextMatcher {
  const pattern = new RegExp(createSpacedPattern(word));
  return (text) =>
    text.compact.includes(word) && (text.words.includes(word) || pattern.test(text.words));
}

function combineMatchers(first: TextMatcher, second: TextMatcher): TextMatcher {
  return (text) => first(text) && second(text);
}

/**
 * Every word of `query` must occur, in any order. A match that spans words must begin where a
 * word begins: "motogp" finds "Moto GP", and "psm" does not find "Tips Memasak".
 */
export function createSubstringMatcher(query: string): TextMatcher {
  const words = splitWords(query);
  if (words.length === 0) return () => false;
  return words.map(createWordMatcher).reduce(combineMatchers);
}

/** Like the substring matcher, but "persi" does not match "Persija". */
export function createWholeWordMatcher(query: string): TextMatcher {
  const words = splitWords(query);
  const isSubstringMatch = createSubstringMatcher(query);
  // A word also counts when joined to its neighbour, so that "moto gp" matches "MotoGP".
  const patterns = words.map((word, index) => {
    const spellings = [word, (words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')];
    return new RegExp(`(?:${spellings.map(createSpacedPattern).join('|')})(?: |$)`);
  });
  return (text) => isSubstringMatch(text) && patterns.every((pattern) => pattern.test(text.words));
}

/** Matches the whole title, with any episode title. */
export function createTitleMatcher(title: string): TextMatcher {
  const { compact } = createSearchableText(title, null);
  const prefix = `${compact}|`;
  return (text) => text.compact === compact || text.compact.startsWith(prefix);
}

/** True when one title has all the words of the other, as after a source has added to it. */
export function isTitleVariant(first: string, second: string): boolean {
  const firstWords = splitWords(first);
  const secondWords = splitWords(second);
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}
