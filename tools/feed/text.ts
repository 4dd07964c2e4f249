const UNICODE_ESCAPE = /\\u([0-9a-fA-F]{4})/g;
/** Matches any run of whitespace or control characters except a single space. */
const IRREGULAR_WHITESPACE = /[\s\0-\x1f\x7f-\x9f]{2,}|[^\S ]|[\0-\x1f\x7f-\x9f]/g;

/** Decodes the `\uXXXX` escapes that grabbers copy from JSON, and collapses whitespace. */
export function cleanText(text: string): string {
  return text
    .replace(UNICODE_ESCAPE, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(IRREGULAR_WHITESPACE, ' ')
    .trim();
}
