import { FEED_LIMITS } from '~/domain/limits';

import { cleanText } from '../text';
import type { XmltvRecord } from './records';

const INDONESIAN_LANGUAGE = /^(?:id|ind?)(?:$|[-_])/i;

/** Returns the non-empty texts of the fields called `name`, the Indonesian ones first. */
export function listFieldTexts(record: XmltvRecord, name: string): string[] {
  const indonesianTexts: string[] = [];
  const otherTexts: string[] = [];
  for (const field of record.fields) {
    if (field.name !== name) continue;
    const text = cleanText(field.text);
    const isIndonesian = INDONESIAN_LANGUAGE.test(field.attributes.lang ?? '');
    if (text) (isIndonesian ? indonesianTexts : otherTexts).push(text);
  }
  return otherTexts.length === 0 ? indonesianTexts : indonesianTexts.concat(otherTexts);
}

/** Returns the first https `<icon>` or `<image>` URL. Release builds cannot load http images. */
export function findImageUrl(record: XmltvRecord): string | null {
  for (const { name, attributes, text } of record.fields) {
    if (name !== 'icon' && name !== 'image') continue;
    const url = URL.parse(cleanText(attributes.src ?? text));
    if (url?.protocol === 'https:' && url.href.length <= FEED_LIMITS.urlLength) return url.href;
  }
  return null;
}
