import * as v from 'valibot';

import { parseBroadcastMark } from './broadcastMark';
import { isoInstantSchema } from './isoInstant';
import { FEED_LIMITS } from './limits';
import { isOpenableLiveUrl } from './liveNavigation';
import { normalizeText } from './text';
import { MINUTE_MS } from './time';
import type { Channel, Programme } from './types';

/** The duration of a programme that has no end. */
export const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(FEED_LIMITS.idLength));
const requiredTextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
/** An optional field of the wrong type is treated as absent, and its record is kept. */
const optionalTextSchema = v.fallback(v.nullish(v.string()), null);

const channelSchema = v.pipe(
  v.object({
    id: idSchema,
    name: requiredTextSchema,
    logoUrl: optionalTextSchema,
    liveUrl: optionalTextSchema,
    sortName: optionalTextSchema,
    sourceNetworkId: v.fallback(v.nullish(v.number()), null),
  }),
  v.transform((record): Channel => {
    const name = record.name.slice(0, FEED_LIMITS.titleLength);
    const liveUrl = readHttpsUrl(record.liveUrl);
    return {
      id: record.id,
      name,
      logoUrl: readHttpsUrl(record.logoUrl),
      liveUrl: liveUrl && isOpenableLiveUrl(liveUrl) ? liveUrl : null,
      sortName: normalizeText(readText(record.sortName, FEED_LIMITS.titleLength) ?? name),
      sourceNetworkId: record.sourceNetworkId ?? null,
    };
  })
);

const programmeSchema = v.pipe(
  v.object({
    id: idSchema,
    channelId: idSchema,
    title: requiredTextSchema,
    start: isoInstantSchema,
    end: v.nullish(isoInstantSchema),
    episodeTitle: optionalTextSchema,
    description: optionalTextSchema,
    iconUrl: optionalTextSchema,
    category: optionalTextSchema,
  }),
  v.transform((record): Programme => {
    const { title, mark } = parseBroadcastMark(record.title.slice(0, FEED_LIMITS.titleLength));
    const episodeText = readText(record.episodeTitle, FEED_LIMITS.titleLength);
    const episode = episodeText === null ? null : parseBroadcastMark(episodeText);
    return {
      id: record.id,
      channelId: record.channelId,
      title,
      episodeTitle: episode?.title ?? null,
      description: readText(record.description, FEED_LIMITS.descriptionLength),
      iconUrl: readHttpsUrl(record.iconUrl),
      category: readText(record.category, FEED_LIMITS.titleLength),
      mark: mark ?? episode?.mark ?? null,
      start: record.start,
      end: record.end ?? record.start + DEFAULT_DURATION_MS,
    };
  }),
  v.check((programme) => programme.end > programme.start)
);

function readText(text: string | null | undefined, maxLength: number): string | null {
  return text?.trim().slice(0, maxLength) || null;
}

/** Release builds load no http content, so only an https URL is kept. */
function readHttpsUrl(text: string | null | undefined): string | null {
  const url = text?.trim();
  return url && url.length <= FEED_LIMITS.urlLength && /^https:\/\/[^/]/i.test(url) ? url : null;
}

function parseRecords<Item>(
  json: unknown,
  schema: v.GenericSchema<unknown, Item>,
  maxRecordCount: number
): Item[] {
  if (!Array.isArray(json)) throw new Error('The feed reply is not a JSON array');
  if (json.length > maxRecordCount) {
    throw new Error(`The feed reply has ${json.length} records; the limit is ${maxRecordCount}`);
  }
  const records: Item[] = [];
  for (const candidate of json) {
    const result = v.safeParse(schema, candidate);
    if (result.success) records.push(result.output);
  }
  if (json.length > 0 && records.length === 0) {
    throw new Error(`None of the ${json.length} records in the feed reply is valid`);
  }
  return records;
}

/** Drops each invalid record. Throws when `json` is not a list of channels. */
export function parseChannels(json: unknown): Channel[] {
  return parseRecords(json, channelSchema, FEED_LIMITS.channelCount);
}

/** Drops each invalid record. Throws when `json` is not a list of programmes. */
export function parseProgrammes(json: unknown): Programme[] {
  return parseRecords(json, programmeSchema, FEED_LIMITS.programmesPerDate);
}
