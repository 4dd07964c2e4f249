import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useApp } from '~/data/appContext';

import { AppFrame } from './AppFrame';
import { MessageView } from '../common/MessageView';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useApp().localization.i18n;
  return (
    <AppFrame>
      <Screen>
        <MessageView
          icon="warning-outline"
          title={t('status.crashTitle')}
          body={t('status.crashBody')}>
          <PillButton icon="refresh" text={t('common.retry')} onPress={() => void retry()} />
        </MessageView>
      </Screen>
    </AppFrame>
  );
}
