import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type Props = { icon: IconName; title: string; body: string; children?: ReactNode };

/** An empty or error state that fills the screen. `children` is the action to take next. */
export function MessageView({ icon, title, body, children }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-6">
      <View className="w-full max-w-[420px] items-center gap-3">
        <IconDisc name={icon} size={72} />
        <AppText variant="heading" className="max-w-full text-center">
          {title}
        </AppText>
        <AppText color="muted" className="pb-2 text-center">
          {body}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}
