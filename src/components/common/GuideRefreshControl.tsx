import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '~/theme/ThemeProvider';

import { useGuideRefresh } from './useGuideRefresh';

/** Pull to refresh. On Android, `props` holds the scroll view that the control must wrap. */
export function GuideRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const colors = useColors();
  const { isRefreshing, startRefresh } = useGuideRefresh('all');
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
