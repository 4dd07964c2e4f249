import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, PixelRatio, Platform } from 'react-native';

import type { Device } from '../services';

function playLightHaptic(): Promise<void> {
  // On Android, impactAsync drives the vibrator and ignores the touch feedback setting.
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function createDevice(): Device {
  return {
    // On Android, `languageCode` can be the obsolete code `in` for Indonesian. The tag has `id`.
    getLanguageCode: () => getLocales()[0].languageTag.split('-')[0] ?? null,

    getFontScale: () => PixelRatio.getFontScale(),

    subscribeToResume(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },

    playHaptic() {
      // A device without haptics must not fail the action that asked for one.
      playLightHaptic().catch(() => {});
    },
  };
}
