import * as v from 'valibot';

import { parseBroadcastMark } from './broadcastMark';
import { memoize } from './collections';
import { parseIsoInstant } from './isoInstant';
import { FEED_LIMITS } from './limits';
import { isOpenableLiveUrl } from './liveNavigation';
import { normalizeText, truncateText } from './text';
import { MINUTE_MS } from './time';
import type { Channel, Programme } from './types';

/** The duration of a programme that has no end. */
export const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

/** An optional field of the wrong type is treated as absent, and its record is kept. */
const optionalFieldSchema = v.optional(v.unknown());

// The schemas check only the types. A pipe would add several calls to each field of each record.
const channelSchema = v.object({
  id: v.string(),
  name: v.string(),
  logoUrl: optionalFieldSchema,
  liveUrl: optionalFieldSchema,
  sortName: optionalFieldSchema,
  sourceNetworkId: optionalFieldSchema,
});

const programmeSchema = v.object({
  id: v.string(),
  channelId: v.string(),
  title: v.string(),
  start: v.string(),
  end: v.nullish(v.string()),
  episodeTitle: optionalFieldSchema,
  description: optionalFieldSchema,
  iconUrl: optionalFieldSchema,
  category: optionalFieldSchema,
});

/** Returns null for an invalid record. */
type ReadRecord<Item> = (record: unknown) => Item | null;

function readChannel(record: unknown): Channel | null {
  if (!v.is(channelSchema, record)) return null;
  const name = readText(record.name, FEED_LIMITS.titleLength);
  if (name === null || !isValidId(record.id)) return null;

  const liveUrl = readHttpsUrl(record.liveUrl);
  return {
    id: record.id,
    name,
    logoUrl: readHttpsUrl(record.logoUrl),
    liveUrl: liveUrl && isOpenableLiveUrl(liveUrl) ? liveUrl : null,
    sortName: normalizeText(readText(record.sortName, FEED_LIMITS.titleLength) ?? name),
    sourceNetworkId: typeof record.sourceNetworkId === 'number' ? record.sourceNetworkId : null,
  };
}

/** A reply repeats most of its times and titles, so the reader parses each distinct one once. */
function createProgrammeReader(): ReadRecord<Programme> {
  const parseInstant = memoize(parseIsoInstant);
  const parseTitle = memoize((field: unknown) => {
    const text = readText(field, FEED_LIMITS.titleLength);
    return text === null ? null : parseBroadcastMark(text);
  });

  return (record) => {
    if (!v.is(programmeSchema, record)) return null;
    const series = parseTitle(record.title);
    const start = parseInstant(record.start);
    const end =
      typeof record.end === 'string' ? parseInstant(record.end) : start + DEFAULT_DURATION_MS;
    // An invalid time is NaN, which fails the comparison.
    const isValid = series && end > start && isValidId(record.id) && isValidId(record.channelId);
    if (!isValid) return null;

    const episode = parseTitle(record.episodeTitle);
    return {
      id: record.id,
      channelId: record.channelId,
      title: series.title,
      episodeTitle: episode?.title ?? null,
      description: readText(record.description, FEED_LIMITS.descriptionLength),
      iconUrl: readHttpsUrl(record.iconUrl),
      category: readText(record.category, FEED_LIMITS.titleLength),
      mark: series.mark ?? episode?.mark ?? null,
      start,
      end,
    };
  };
}

function isValidId(id: string): boolean {
  return id.length > 0 && id.length <= FEED_LIMITS.idLength;
}

function readText(field: unknown, maxLength: number): string | null {
  if (typeof field !== 'string') return null;
  return truncateText(field.trim(), maxLength) || null;
}

/** Release builds load no http content, so only an https URL is kept. */
function readHttpsUrl(field: unknown): string | null {
  if (typeof field !== 'string') return null;
  const url = field.trim();
  return url.length <= FEED_LIMITS.urlLength && /^https:\/\/[^/]/i.test(url) ? url : null;
}

function parseRecords<Item>(
  json: unknown,
  readRecord: ReadRecord<Item>,
  maxRecordCount: number
): Item[] {
  if (!Array.isArray(json)) throw new Error('The feed reply is not a JSON array');
  if (json.length > maxRecordCount) {
    throw new Error(`The feed reply has ${json.length} records; the limit is ${maxRecordCount}`);
  }
  const records = json.map(readRecord).filter((record) => record !== null);
  if (json.length > 0 && records.length === 0) {
    throw new Error(`None of the ${json.length} records in the feed reply is valid`);
  }
  return records;
}

/** Drops each invalid record. Throws when `json` is not a list of channels. */
export function parseChannels(json: unknown): Channel[] {
  return parseRecords(json, readChannel, FEED_LIMITS.channelCount);
}

/** Drops each invalid record. Throws when `json` is not a list of programmes. */
export function parseProgrammes(json: unknown): Programme[] {
  return parseRecords(json, createProgrammeReader(), FEED_LIMITS.programmesPerDate);
}
