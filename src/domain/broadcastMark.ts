import type { BroadcastMark } from './types';

type ParsedTitle = { title: string; mark: BroadcastMark | null };

/** Each of `MARK_PATTERNS` requires one of these, so most titles never reach the regex engine. */
const MARK_SUBSTRINGS = ['(', '[', 'live', 'siaran ', ' ulang', 'rerun', 'replay', 'delay'];

/** Bracketed marks come first, because removing one can move another mark to the title's edge. */
const MARK_PATTERNS: [BroadcastMark, RegExp][] = [
  ['live', /[([](?:l|live|(?:siaran )?langsung)[)\]]/gi],
  ['replay', /[([](?:rr?|re-?run|replay|repeat|delay|delayed)[)\]]/gi],
  ['replay', /[([](?:siaran |tayangan )?(?:ulang|tunda)[)\]]/gi],

  // These phrases are marks at either edge.
  ['live', /^siaran langsung\b|\bsiaran langsung$/gi],
  ['replay', /^(?:rerun|siaran tunda|siaran ulang|tayangan ulang)\b/i],
  ['replay', /\b(?:rerun|siaran tunda|siaran ulang|tayangan ulang)$/i],

  // These words also occur in names ("Comedy Night Live"), so they require a separator.
  ['live', /^live(?: ?[:|]| [-–])|(?:[:|]| [-–]) ?live$/gi],
  ['replay', /^(?:replay|delay)(?: ?[:|]| [-–])|(?:[:|]| [-–]) ?(?:replay|delay)$/gi],

  // After a season or a competition, "Live" is a mark without a separator.
  ['live', /(?<=\b(?:20\d\d\/\d\d|league|match|cup)) live$/i],
];

const SEPARATORS = ' :|-–';

/**
 * Splits the live or replay mark from `publishedTitle`. A replay mark takes precedence over a live
 * mark. A title that consists only of a mark is returned unchanged, with that mark.
 */
export function parseBroadcastMark(publishedTitle: string): ParsedTitle {
  const lowerCaseTitle = publishedTitle.toLowerCase();
  if (!MARK_SUBSTRINGS.some((substring) => lowerCaseTitle.includes(substring))) {
    return { title: publishedTitle, mark: null };
  }

  let title = publishedTitle;
  let mark: BroadcastMark | null = null;
  for (const [patternMark, pattern] of MARK_PATTERNS) {
    const remainder = title.replace(pattern, ' ');
    if (remainder === title) continue;
    title = trimSeparators(remainder.replace(/ {2,}(:?) ?/g, '$1 '));
    if (mark !== 'replay') mark = patternMark;
  }
  return { title: title || publishedTitle, mark };
}

function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && SEPARATORS.includes(text.charAt(start))) start += 1;
  while (start < end && SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}
