import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { goBack } from '../common/navigation';

export function LiveTitleBar({
  domain,
  onReload,
}: {
  domain: string;
  onReload(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-border p-1">
      <IconButton icon="close" color="primary" label={t('common.close')} onPress={goBack} />
      <View className="flex-1 flex-row items-center justify-center gap-1.5">
        <Icon name="lock-closed" size={14} />
        <AppText
          role="heading"
          variant="label"
          numberOfLines={1}
          ellipsizeMode="head"
          className="shrink">
          {domain}
        </AppText>
      </View>
      <IconButton icon="refresh" color="primary" label={t('live.reload')} onPress={onReload} />
    </View>
  );
}
