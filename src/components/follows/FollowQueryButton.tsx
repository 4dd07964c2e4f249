import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowToggle } from './useFollowToggle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function FollowQueryButton({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { follow, toggleFollow } = useFollowToggle({ kind: 'query', text: query });
  const text = t(follow ? 'follow.active' : 'follow.query', { text: query });
  return (
    <Touchable
      role="switch"
      aria-checked={follow !== undefined}
      label={text}
      className="max-w-full justify-center"
      onPress={toggleFollow}>
      <View className="flex-row items-center gap-1 rounded-full bg-tint px-3 py-2">
        <Icon name={follow ? 'checkmark' : 'add'} size={16} color="primary" />
        <AppText variant="smallLabel" color="primary" numberOfLines={1} className="shrink">
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}
