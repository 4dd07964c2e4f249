import { parseBroadcastMark } from './broadcastMark';
import { GENRE_RULES, type Genre, type TermField } from './genreTerms';
import { normalizeText } from './text';

export { GENRES, type Genre } from './genreTerms';

type GenreInput = { title: string; episodeTitle?: string | null; category?: string | null };

/** A trie over words. `ruleIndex` is the first rule with a term that ends at this node. */
type TermNode = { ruleIndex: number; children: Map<string, TermNode> };

const NO_RULE_INDEX = GENRE_RULES.length;

const TITLE_TRIE = buildTrie(['title', 'titleOrEpisode']);
const EPISODE_TITLE_TRIE = buildTrie(['titleOrEpisode']);
const FIXTURE_TRIE = buildTrie(['fixture']);
const CATEGORY_TRIE = buildTrie(['category']);

const VERSUS_PATTERN = / (?:vs?|lwn)\.? /i;

/** Returns the genre of the first rule in `GENRE_RULES` that matches, or null if none does. */
export function classifyGenre({ title, episodeTitle, category }: GenreInput): Genre | null {
  const fullTitle = `${title} ${episodeTitle ?? ''}`;
  const ruleIndex = Math.min(
    findRuleIndex(TITLE_TRIE, parseBroadcastMark(title).title),
    findRuleIndex(EPISODE_TITLE_TRIE, episodeTitle),
    findRuleIndex(FIXTURE_TRIE, VERSUS_PATTERN.test(fullTitle) ? fullTitle : null),
    findRuleIndex(CATEGORY_TRIE, category)
  );
  return GENRE_RULES[ruleIndex]?.genre ?? null;
}

function findRuleIndex(trie: TermNode, text: string | null | undefined): number {
  if (!text) return NO_RULE_INDEX;

  const words = `^ ${normalizeText(text)}`.split(' ');
  let ruleIndex = NO_RULE_INDEX;
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    let node: TermNode | undefined = trie;
    for (let wordIndex = startIndex; node; wordIndex += 1) {
      if (node.ruleIndex < ruleIndex) ruleIndex = node.ruleIndex;
      node = node.children.get(words[wordIndex] ?? '');
    }
  }
  return ruleIndex;
}

function buildTrie(fields: TermField[]): TermNode {
  const trie = createNode();
  GENRE_RULES.forEach((rule, ruleIndex) => {
    const terms = fields.flatMap((field) => rule[field]?.split(',') ?? []);
    for (const term of terms) insertTerm(trie, term.trim(), ruleIndex);
  });
  return trie;
}

function insertTerm(trie: TermNode, term: string, ruleIndex: number): void {
  let node = trie;
  for (const word of term.split(' ')) {
    const child = node.children.get(word) ?? createNode();
    node.children.set(word, child);
    node = child;
  }
  node.ruleIndex = Math.min(node.ruleIndex, ruleIndex);
}

function createNode(): TermNode {
  return { ruleIndex: NO_RULE_INDEX, children: new Map() };
}
