import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import type { ToastAction } from '../common/toast';

const TAB_BAR_CLEARANCE = 76;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function renderToast({
  isVisible,
  text1,
  props: { action },
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  // The library keeps a hidden toast mounted, where a screen reader could still reach it.
  if (!isVisible) return null;
  return (
    <View className="w-full max-w-content px-4">
      <View className="flex-row flex-wrap items-center gap-x-3 rounded-card bg-text px-4 py-1">
        <AppText role="alert" color="onPrimary" className="shrink grow basis-3/5 py-2.5">
          {text1}
        </AppText>
        {action && (
          <TextButton
            text={action.text}
            color="onPrimary"
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={{ message: renderToast }}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
      animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
    />
  );
}
