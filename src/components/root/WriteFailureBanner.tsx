import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '~/data/appContext';
import { useSystemValue } from '~/data/query.settings';

import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

/** It is not a toast, because the toast of the action that failed to save would replace it. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system$ } = useApp().stores;
  const insets = useSafeAreaInsets();
  if (!useSystemValue('hasWriteFailure')) return null;
  return (
    <View className="absolute w-full max-w-content self-center p-2" style={{ top: insets.top }}>
      <Notice icon="warning-outline" text={t('status.writeFailed')} className="border border-live">
        <TextButton text={t('common.close')} onPress={() => system$.hasWriteFailure.set(false)} />
      </Notice>
    </View>
  );
}
