import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BroadcastMark } from '~/domain/types';

import { AppText } from '../common/AppText';

export function MarkBadge({ mark }: { mark: BroadcastMark }): ReactElement {
  const { t } = useTranslation();
  const isLive = mark === 'live';
  return (
    <View
      className={`rounded-[5px] border px-1 ${isLive ? 'border-live bg-live' : 'border-muted'}`}>
      <AppText variant="badge" color={isLive ? 'onPrimary' : 'muted'} numberOfLines={1}>
        {t(`programme.mark.${mark}`)}
      </AppText>
    </View>
  );
}
