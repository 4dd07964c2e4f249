import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size = 44 }: { name: IconName; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-tint"
      style={{ width: size, height: size }}>
      <Icon name={name} size={size / 2} color="primary" />
    </View>
  );
}
