import type { Settings } from '~/domain/settings';
import type { SystemState } from '~/store/store-system';

import { useStoreValue } from './appContext';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoreValue(({ settings$ }) => settings$.get()[key]);
}

export function useSystemValue<Key extends keyof SystemState>(key: Key): SystemState[Key] {
  return useStoreValue(({ system$ }) => system$.get()[key]);
}
