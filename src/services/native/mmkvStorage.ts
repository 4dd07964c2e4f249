import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../keyValueStorage';

export function createMmkvStorage(id: string): KeyValueStorage {
  // The default strategy discards the whole file after a checksum error.
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}
