import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { LoadStatus } from '~/data/query.cache';
import { useColors } from '~/theme/ThemeProvider';

import { AppText } from './AppText';
import { MessageView } from './MessageView';
import { PillButton } from './PillButton';
import { useGuideRefresh } from './useGuideRefresh';

/** Fills a screen that has no cached data to show. */
export function LoadStatusView({ status }: { status: Exclude<LoadStatus, 'ready'> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isRefreshing, startRefresh } = useGuideRefresh('staleOrFailed');

  if (status === 'loading' || isRefreshing) {
    return (
      <View className="flex-1 items-center justify-center gap-3 p-6">
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText color="muted" className="text-center">
          {t('status.loading')}
        </AppText>
      </View>
    );
  }
  return (
    <MessageView
      icon="cloud-offline-outline"
      title={t('status.unavailableTitle')}
      body={t('status.unavailableBody')}>
      <PillButton icon="refresh" text={t('common.retry')} onPress={startRefresh} />
    </MessageView>
  );
}
