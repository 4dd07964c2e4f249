import { useValue } from '@legendapp/state/react';
import { createContext, use } from 'react';

import type { Stores } from '~/store/stores';

import type { App } from './createApp';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called outside an AppContext provider');
  return app;
}

/** Renders again only when `select` returns another value. */
export function useStoreValue<Value>(select: (stores: Stores) => Value): Value {
  const { stores } = useApp();
  return useValue(() => select(stores));
}
