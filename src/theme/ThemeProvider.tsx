import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { type Palette, PALETTES } from './colors';

const PaletteContext = createContext<Palette>(PALETTES.light);

/** For components that ignore `className`. The others use classes such as `bg-card`. */
export function useColors(): Palette {
  return use(PaletteContext);
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { palette, variables, navigationTheme } = useMemo(() => {
    const colors = isDark ? PALETTES.dark : PALETTES.light;
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const entries = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
    return {
      palette: colors,
      variables: vars(Object.fromEntries(entries)),
      navigationTheme: { ...baseTheme, colors: { ...baseTheme.colors, ...colors } },
    };
  }, [isDark]);

  return (
    <PaletteContext value={palette}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <View className="flex-1 bg-background" style={variables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </PaletteContext>
  );
}
