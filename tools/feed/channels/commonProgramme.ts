import { memoizeByReference } from '~/domain/collections';
import { compactText } from '~/domain/text';

import { classifyTitle } from '../schedule/placeholders';
import type { Source } from '../types';
import { getNameKey, getSourceName } from './names';

/** Omits placeholders and the channel's own name, which unrelated sources have in common. */
const indexTitleKeysByStart = memoizeByReference((source: Source) => {
  const nameKeys = new Set([getNameKey(getSourceName(source))]);
  return new Map(
    source.programmes
      .filter(({ title }) => classifyTitle(title, nameKeys) === 'regular')
      .map(({ start, title }) => [start, compactText(title)])
  );
});

/**
 * Returns true when both sources list one title at one start. Either may extend the title, as in
 * "Dunia Anak - Entong" for "Entong".
 */
export function hasCommonProgramme(first: Source, second: Source): boolean {
  const secondKeys = indexTitleKeysByStart(second);
  for (const [start, key] of indexTitleKeysByStart(first)) {
    const otherKey = secondKeys.get(start);
    if (key && otherKey && (key.includes(otherKey) || otherKey.includes(key))) return true;
  }
  return false;
}
