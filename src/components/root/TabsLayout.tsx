import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSystemValue } from '~/data/query.settings';
import { useColors } from '~/theme/ThemeProvider';
import { FONT_FAMILIES } from '~/theme/typography';

import { renderWithScreenClock } from './ScreenClock';
import { Icon } from '../common/Icon';

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'guide', name: 'guide', icon: 'tv' },
  { route: 'search', name: 'search', icon: 'search' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

const TAB_BAR_HEIGHT = 58;
/** Above this scale "Pengaturan" is wider than its tab on a 320 dp screen. */
const MAX_LABEL_SCALE = 1.1;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fontSize = 11 * Math.min(useSystemValue('fontScale'), MAX_LABEL_SCALE);
  return (
    <Tabs
      screenLayout={renderWithScreenClock}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}>
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
