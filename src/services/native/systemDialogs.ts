import { openSettings, openURL } from 'expo-linking';
import { Alert, Share } from 'react-native';

import type { Confirmation, SystemDialogs } from '../services';

function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) }
    );
  });
}

export function createSystemDialogs(): SystemDialogs {
  return {
    confirmAction,
    openAppSettings: () => openSettings(),

    async shareText(text) {
      await Share.share({ message: text });
    },

    async openExternalUrl(url) {
      await openURL(url);
    },
  };
}
