import { useState } from 'react';

import { useApp } from '~/data/appContext';
import type { RefreshScope } from '~/domain/cachePolicy';

type GuideRefresh = { isRefreshing: boolean; startRefresh(): void };

/** A refresh that the viewer starts, with its progress. */
export function useGuideRefresh(scope: RefreshScope): GuideRefresh {
  const { actions } = useApp();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    startRefresh() {
      setIsRefreshing(true);
      void actions.refreshGuide(scope).finally(() => setIsRefreshing(false));
    },
  };
}
