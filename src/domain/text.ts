const NON_ASCII = /[^ -~]/;

/** Returns lower-case words without accents or punctuation, separated by one space. */
export function normalizeText(text: string): string {
  // Nearly all titles are ASCII, and on Android each `normalize` call crosses into Java.
  const words = NON_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/\p{M}+/gu, '')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
    : text.toLowerCase().replace(/[^a-z0-9]+/g, ' ');
  return words.trim();
}

/** Returns the normalized text without spaces, so that "Moto GP" equals "MotoGP". */
export function compactText(text: string): string {
  return normalizeText(text).replaceAll(' ', '');
}

export function isSameTitle(first: string, second: string): boolean {
  return first === second || compactText(first) === compactText(second);
}

export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function countOccurrences(text: string, substring: string): number {
  return text.split(substring).length - 1;
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
