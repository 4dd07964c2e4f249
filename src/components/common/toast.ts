import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastAction = { text: string; onPress(): void };

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

export function showToast(message: string, action?: ToastAction): void {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
