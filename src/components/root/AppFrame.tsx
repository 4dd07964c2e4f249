import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useApp } from '~/data/appContext';
import { ThemeProvider } from '~/theme/ThemeProvider';
import { useAppFonts } from '~/theme/useAppFonts';

/** The fonts, theme and strings that the navigator and the error screen both need. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const { i18n } = useApp().localization;
  const areFontsReady = useAppFonts();
  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <ThemeProvider>{children}</ThemeProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
