import { memoize } from '~/domain/collections';
import { truncateText } from '~/domain/text';

import type { SourceProgramme } from '../types';
import { findEpisodeLabel } from './episode';
import { findImageUrl, listFieldTexts } from './fields';
import type { XmltvRecord } from './records';
import { parseXmltvTime } from './time';

type ProgrammeResult = { xmltvId: string; programme: SourceProgramme } | { error: string };

/** WebGrab+Plus appends its update status to a description: new, changed, gap or repaired. */
const GRABBER_SUFFIX = / ?\([ncgr]\)$/;
const EMPTY_DESCRIPTION = /^(?:n\/?a|no information|no description|[-.]*)$/i;
const CLUMP_INDEX_PATTERN = /^\s*(\d+)\s*\/\s*(\d+)\s*$/;
const PRODUCTION_FIELDS = ['episode-num', 'date', 'credits', 'rating'];
const MAX_CATEGORY_COUNT = 3;
const MAX_QUOTED_LENGTH = 40;

/** Channels share nearly all their start and stop times. */
const parseTime = memoize(parseXmltvTime);

function findDescription(record: XmltvRecord, title: string): string | null {
  const description = listFieldTexts(record, 'desc')
    .map((text) => text.replace(GRABBER_SUFFIX, ''))
    .find((text) => text !== title && !EMPTY_DESCRIPTION.test(text));
  return description ?? null;
}

function joinCategories(record: XmltvRecord): string | null {
  const categories = listFieldTexts(record, 'category');
  if (categories.length === 0) return null;
  return [...new Set(categories)].slice(0, MAX_CATEGORY_COUNT).join(', ');
}

function parseClumpIndex(text: string): number | null {
  const match = CLUMP_INDEX_PATTERN.exec(text);
  return match && Number(match[2]) > 1 ? Number(match[1]) : null;
}

function quoteValue(value: string): string {
  return JSON.stringify(truncateText(value, MAX_QUOTED_LENGTH));
}

function describeInvalidTime(attributeName: string, value: string): string {
  return `invalid ${attributeName} ${quoteValue(value)}, expected "YYYYMMDDhhmmss +hhmm"`;
}

export function parseProgramme(record: XmltvRecord): ProgrammeResult {
  const { channel = '', start: startText = '', stop: stopText = '' } = record.attributes;
  const xmltvId = channel.trim();
  const [title] = listFieldTexts(record, 'title');
  const start = parseTime(startText);
  const end = parseTime(stopText);

  if (record.syntaxError) return { error: record.syntaxError };
  if (!xmltvId) return { error: 'missing channel attribute' };
  if (!title) return { error: 'missing <title>' };
  if (start === null) return { error: describeInvalidTime('start', startText) };
  if (end === null && stopText.trim()) return { error: describeInvalidTime('stop', stopText) };
  if (end !== null && end < start) {
    return { error: `stop ${quoteValue(stopText)} is before start ${quoteValue(startText)}` };
  }

  const subtitle = listFieldTexts(record, 'sub-title').find((text) => text !== title);
  return {
    xmltvId,
    programme: {
      title,
      start,
      end,
      episodeTitle: subtitle ?? findEpisodeLabel(record),
      description: findDescription(record, title),
      iconUrl: findImageUrl(record),
      category: joinCategories(record),
      clumpIndex: parseClumpIndex(record.attributes.clumpidx ?? ''),
      hasProductionDetails: record.fields.some(({ name }) => PRODUCTION_FIELDS.includes(name)),
    },
  };
}
