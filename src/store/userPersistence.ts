import { type Observable, observable } from '@legendapp/state';
import * as v from 'valibot';

import type { KeyValueStorage } from '~/services/keyValueStorage';

import { parseStoredJson } from './storedJson';

const FORMAT_VERSION = '1';

/** These fields are instants in memory and ISO 8601 text in storage. */
const INSTANT_FIELDS = new Set(['addedAt', 'createdAt', 'fireAt', 'startSnapshot', 'endSnapshot']);

/** `isComplete` is false when part of the stored value could not be read. */
type Decoded<Value> = { value: Value; isComplete: boolean };

export type UserPersistence = {
  /** Reads `key`. `decode` receives undefined when the value is absent or is not JSON. */
  loadValue<Value>(key: string, decode: (json: unknown) => Decoded<Value>): Value;
  saveValue(key: string, value: unknown): void;
  /** Repeats the writes that failed. */
  flushWrites(): void;
};

function encodeInstant(key: string, value: unknown): unknown {
  return INSTANT_FIELDS.has(key) && typeof value === 'number' ? new Date(value).toJSON() : value;
}

export function createUserPersistence(
  storage: KeyValueStorage,
  reportWriteFailure: () => void
): UserPersistence {
  const pendingWrites = new Map<string, string>();

  // Writes run in order and stop at a failure, so a value is never replaced before its backup.
  function flushWrites(): void {
    try {
      for (const [key, text] of pendingWrites) {
        if (storage.getString(key) !== text) storage.set(key, text);
        pendingWrites.delete(key);
      }
    } catch {
      reportWriteFailure();
    }
  }

  function writeText(key: string, text: string): void {
    pendingWrites.set(key, text);
    flushWrites();
  }

  function writeBackup(key: string, text: string): void {
    const prefix = `backup:${key}:`;
    const backupKeys = storage.getAllKeys().filter((storedKey) => storedKey.startsWith(prefix));
    if (backupKeys.some((backupKey) => storage.getString(backupKey) === text)) return;
    writeText(`${prefix}${backupKeys.length}`, text);
  }

  if (storage.getString('formatVersion') === undefined) writeText('formatVersion', FORMAT_VERSION);

  return {
    loadValue(key, decode) {
      const text = storage.getString(key);
      const { value, isComplete } = decode(parseStoredJson(text));
      if (text !== undefined && !isComplete) writeBackup(key, text);
      return value;
    },
    saveValue: (key, value) => writeText(key, JSON.stringify(value, encodeInstant)),
    flushWrites,
  };
}

/** Returns an observable list that is written on each change. An invalid entry is left out. */
export function createPersistedList<Item>(
  persistence: UserPersistence,
  key: string,
  itemSchema: v.GenericSchema<unknown, Item>
): Observable<Item[]> {
  const items = persistence.loadValue(key, (json) => {
    if (!Array.isArray(json)) return { value: [], isComplete: false };
    const value = json.flatMap((entry) => {
      const result = v.safeParse(itemSchema, entry);
      return result.success ? [result.output] : [];
    });
    return { value, isComplete: value.length === json.length };
  });
  const items$ = observable(items);
  items$.onChange(({ value }) => persistence.saveValue(key, value), { immediate: true });
  return items$;
}
