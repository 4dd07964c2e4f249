import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useApp } from '~/data/appContext';
import { useSystemValue } from '~/data/query.settings';

import { renderWithScreenClock } from './ScreenClock';
import { openProgramme, SHEET_NAMES } from '../common/navigation';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: 24,
  sheetGrabberVisible: true,
};

/** Opens the programme of a pressed notification, also when the press started the app. */
function useNotificationNavigation(): void {
  const { system$ } = useApp().stores;
  const programmeId = useSystemValue('requestedProgrammeId');
  useEffect(() => {
    if (programmeId === null) return;
    system$.requestedProgrammeId.set(null);
    openProgramme(programmeId);
  }, [programmeId, system$]);
}

export function RootStack(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  useNotificationNavigation();
  return (
    <Stack screenLayout={renderWithScreenClock} screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="(tabs)" />
      {[...SHEET_NAMES, 'programme/[programmeId]'].map((name) => (
        <Stack.Screen key={name} name={`sheets/${name}`} options={SHEET_OPTIONS} />
      ))}
    </Stack>
  );
}
