import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type RowLabelProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
};

/** The leading icon and text of a settings row. */
export function RowLabel({ icon, title, subtitle, isDestructive }: RowLabelProps): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Icon name={icon} color={isDestructive ? 'live' : 'primary'} />
      <View className="shrink">
        <AppText color={isDestructive ? 'live' : 'text'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}
