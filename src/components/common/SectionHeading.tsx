import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionHeading({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2 pt-5">
      <AppText variant="heading" className="shrink">
        {text}
      </AppText>
      {children}
    </View>
  );
}

export function GroupHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="smallLabel" color="muted" className="px-3 pb-2 pt-4">
      {text}
    </AppText>
  );
}
