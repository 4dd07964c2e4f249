import type { BroadcastMark } from './types';

type ParsedTitle = { title: string; mark: BroadcastMark | null };

/** Every pattern below needs one of these substrings, so most titles never reach a pattern. */
const MARK_SUBSTRINGS = ['(', '[', 'live', 'siaran ', ' ulang', 'rerun', 'replay', 'delay'];

const LIVE_PATTERNS = [
  /[([] ?(?:l|live|(?:siaran )?langsung) ?[)\]]/gi,
  /^live(?: ?[:|]| [-–])|(?:[:|]|\s[-–]) ?live$/gi,
  /^siaran langsung\b|\bsiaran langsung$/gi,
  // A bare "Live" is part of a name ("Comedy Night Live") unless it follows a season or contest.
  /\blive$(?<=\b(?:20\d\d(?:\/\d\d)?|league|match|cup) live)/gi,
];

const REPLAY_PATTERNS = [
  /[([] ?(?:rr?|re-?run|replay|repeat|delay(?:ed)?|(?:siaran |tayangan )?(?:ulang|tunda)) ?[)\]]/gi,
  /^(?:replay|delay)(?: ?[:|]| [-–])|(?:[:|]|\s[-–]) ?(?:replay|delay)$/gi,
  /^(?:rerun|siaran tunda|(?:siaran|tayang(?:an)?) ulang)\b/gi,
  /\b(?:rerun|siaran tunda|(?:siaran|tayang(?:an)?) ulang)$/gi,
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

  const withoutReplayMark = REPLAY_PATTERNS.reduce(removeMatches, publishedTitle);
  const withoutLiveMark = LIVE_PATTERNS.reduce(removeMatches, withoutReplayMark);
  // Removing a live mark can move a replay mark to the edge, as in "Liga 1 Rerun (L)".
  const title = REPLAY_PATTERNS.reduce(removeMatches, withoutLiveMark);
  if (title === publishedTitle) return { title, mark: null };

  const isReplay = withoutReplayMark !== publishedTitle || title !== withoutLiveMark;
  return { title: title || publishedTitle, mark: isReplay ? 'replay' : 'live' };
}

function removeMatches(title: string, pattern: RegExp): string {
  const remainder = title.replace(pattern, ' ');
  return remainder === title ? title : trimSeparators(remainder.replace(/ {2,}(:?) ?/g, '$1 '));
}

function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && SEPARATORS.includes(text.charAt(start))) start += 1;
  while (start < end && SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}
