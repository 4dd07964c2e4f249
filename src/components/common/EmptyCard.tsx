import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export function EmptyCard({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="grow flex-row items-center gap-3 rounded-card bg-card p-4">
      <IconDisc name={icon} />
      <AppText color="muted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
