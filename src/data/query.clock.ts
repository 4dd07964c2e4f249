import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import { getWibDate } from '~/domain/time';
import type { Instant, WibDate } from '~/domain/types';
import type { TimeFormatter } from '~/i18n/timeFormatter';
import type { Stores } from '~/store/stores';

import { useApp, useStoreValue } from './appContext';

/** A copy of the app's clock that stops while its screen is not focused. */
export const ScreenClockContext = createContext<Observable<Instant> | null>(null);

/** Runs `select` on each minute, and renders again only when it returns another value. */
export function useClockValue<Value>(select: (now: Instant, stores: Stores) => Value): Value {
  const screenClock$ = use(ScreenClockContext);
  return useStoreValue((stores) => select((screenClock$ ?? stores.now$).get(), stores));
}

export function useNow(): Instant {
  return useClockValue((now) => now);
}

/** Calls `listener` when the screen returns after more than `minElapsedMs` out of view. */
export function useRefocusListener(minElapsedMs: number, listener: () => void): void {
  const screenClock$ = use(ScreenClockContext);
  const handleChange = useEffectEvent((elapsedMs: number) => {
    if (elapsedMs > minElapsedMs) listener();
  });
  useEffect(
    () => screenClock$?.onChange(({ value, getPrevious }) => handleChange(value - getPrevious())),
    [screenClock$]
  );
}

export function useToday(): WibDate {
  return useClockValue(getWibDate);
}

export function useTimeFormatter(): TimeFormatter {
  return useValue(useApp().localization.getFormatter);
}

/** Returns "Today", "Tomorrow" or "Sat 9" for `instant`. */
export function useDayLabel(instant: Instant): string {
  const { formatDay } = useTimeFormatter();
  return useClockValue((now) => formatDay(instant, now));
}
