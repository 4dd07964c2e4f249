import * as v from 'valibot';

import type { FetchRecord } from '~/domain/cachePolicy';
import type { Schedule } from '~/domain/schedule';
import type { Channel, Programme, WibDate } from '~/domain/types';
import type { KeyValueStorage } from '~/services/keyValueStorage';

import { parseStoredJson } from './storedJson';

const FORMAT_VERSION = '1';
const CONTENT_PREFIX = 'content:';
const RECORD_PREFIX = 'fetch:';

export const CHANNELS_RESOURCE = 'channels';

/** One file of the feed: `CHANNELS_RESOURCE` or a date. */
export type Resource = string;

/** The stored form of the guide: one content key and one fetch record key for each resource. */
export type GuideCache = {
  readFetchRecords(): Record<Resource, FetchRecord>;
  /** Returns null when the value is absent or corrupt. */
  readChannels(): Channel[] | null;
  /** Returns null when the value is absent or corrupt. */
  readSchedules(date: WibDate): Map<string, Schedule> | null;
  /** Returns false, and writes nothing, when `content` is already stored. */
  writeContent(resource: Resource, content: readonly Channel[] | readonly Schedule[]): boolean;
  writeFetchRecord(resource: Resource, record: FetchRecord): void;
  /** Removes the fetch records of `resources`, and the programmes of the dates among them. */
  removeResources(resources: readonly Resource[]): void;
};

const fetchRecordSchema = v.object({
  fetchedAt: v.number(),
  status: v.picklist(['ok', 'failed']),
  itemCount: v.number(),
  lastSuccessAt: v.nullable(v.number()),
  lastEnd: v.number(),
  version: v.nullable(
    v.object({ etag: v.nullable(v.string()), lastModified: v.nullable(v.string()) })
  ),
});

function isOptionalText(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

// Content was validated when it was fetched. These checks only detect a damaged value.
function isChannel(value: Partial<Channel> | null): value is Channel {
  return (
    typeof value?.id === 'string' && typeof value.name === 'string' && isOptionalText(value.liveUrl)
  );
}

function isProgramme(value: Partial<Programme> | null): value is Programme {
  return (
    typeof value?.id === 'string' &&
    typeof value.channelId === 'string' &&
    typeof value.title === 'string' &&
    typeof value.start === 'number' &&
    typeof value.end === 'number' &&
    isOptionalText(value.episodeTitle) &&
    isOptionalText(value.description) &&
    isOptionalText(value.category)
  );
}

function isSchedule(value: unknown): value is [Programme, ...Programme[]] {
  return Array.isArray(value) && value.length > 0 && value.every(isProgramme);
}

export function createGuideCache(
  storage: KeyValueStorage,
  reportWriteFailure: () => void
): GuideCache {
  /** Resources whose content in memory is newer than in storage. */
  const unsavedResources = new Set<Resource>();

  const readJson = (key: string): unknown => parseStoredJson(storage.getString(key));

  function writeText(key: string, text: string): boolean {
    try {
      storage.set(key, text);
      return true;
    } catch {
      reportWriteFailure();
      return false;
    }
  }

  function listResources(prefix: string): Resource[] {
    const keys = storage.getAllKeys().filter((key) => key.startsWith(prefix));
    return keys.map((key) => key.slice(prefix.length));
  }

  function removeResources(resources: readonly Resource[]): void {
    for (const resource of resources) {
      storage.remove(RECORD_PREFIX + resource);
      if (resource !== CHANNELS_RESOURCE) storage.remove(CONTENT_PREFIX + resource);
    }
    if (resources.length > 0) storage.trim();
  }

  // The cache can be refetched, so another format is discarded instead of migrated.
  if (storage.getString('formatVersion') !== FORMAT_VERSION) {
    storage.getAllKeys().forEach((key) => storage.remove(key));
    writeText('formatVersion', FORMAT_VERSION);
  }

  return {
    readFetchRecords() {
      const records: Record<Resource, FetchRecord> = {};
      for (const resource of listResources(RECORD_PREFIX)) {
        const json = readJson(RECORD_PREFIX + resource);
        if (v.is(fetchRecordSchema, json)) records[resource] = json;
      }
      // Programmes without a fetch record would never be pruned.
      removeResources(listResources(CONTENT_PREFIX).filter((resource) => !records[resource]));
      return records;
    },
    readChannels() {
      const json = readJson(CONTENT_PREFIX + CHANNELS_RESOURCE);
      return Array.isArray(json) && json.length > 0 && json.every(isChannel) ? json : null;
    },
    readSchedules(date) {
      const json = readJson(CONTENT_PREFIX + date);
      if (!Array.isArray(json) || json.length === 0 || !json.every(isSchedule)) return null;
      return new Map(json.map((schedule) => [schedule[0].channelId, schedule]));
    },
    writeContent(resource, content) {
      const key = CONTENT_PREFIX + resource;
      const text = JSON.stringify(content);
      if (!unsavedResources.has(resource) && storage.getString(key) === text) return false;
      if (writeText(key, text)) unsavedResources.delete(resource);
      else unsavedResources.add(resource);
      return true;
    },
    writeFetchRecord(resource, record) {
      if (unsavedResources.has(resource)) return;
      writeText(RECORD_PREFIX + resource, JSON.stringify(record));
    },
    removeResources,
  };
}
