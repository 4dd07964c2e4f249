import { createStore, del, entries, set } from 'idb-keyval';

import type { KeyValueStorage } from '~/services/keyValueStorage';

/** In a browser MMKV uses localStorage, whose 5 MB cannot hold a week of real listings. */
export async function loadBrowserGuideStorage(id: string): Promise<KeyValueStorage> {
  const store = createStore(id, 'values');
  const values = new Map(await entries<string, string>(store));
  return {
    getString: (key) => values.get(key),
    set(key, value) {
      values.set(key, value);
      void set(key, value, store);
    },
    remove(key) {
      values.delete(key);
      void del(key, store);
    },
    getAllKeys: () => [...values.keys()],
    // IndexedDB reclaims space by itself.
    trim: () => undefined,
  };
}
