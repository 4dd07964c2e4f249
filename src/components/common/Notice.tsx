import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; text: string; className?: string; children?: ReactNode };

/** A banner. The screen reader announces it when it appears on the focused screen. */
export function Notice({ icon, text, className = '', children }: Props): ReactElement {
  useFocusEffect(useCallback(() => AccessibilityInfo.announceForAccessibility(text), [text]));
  return (
    <View className={`rounded-xl bg-tint px-3 ${className}`}>
      <View className="flex-row items-center gap-3 py-2">
        <Icon name={icon} size={20} color="text" />
        <AppText isScaleLimited role="alert" variant="caption" className="flex-1">
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}
