import { type Observable, observable } from '@legendapp/state';
import * as v from 'valibot';

import {
  DEFAULT_SETTINGS,
  DETAIL_WINDOW_OPTIONS,
  GUIDE_VIEWS,
  LANGUAGE_OPTIONS,
  LEAD_MINUTES_OPTIONS,
  type Settings,
} from '~/domain/settings';

import type { UserPersistence } from './userPersistence';

const partialSettingsSchema = v.partial(
  v.strictObject({
    leadMinutes: v.picklist(LEAD_MINUTES_OPTIONS),
    clock24: v.boolean(),
    defaultView: v.picklist(GUIDE_VIEWS),
    detailWindowHours: v.picklist(DETAIL_WINDOW_OPTIONS),
    language: v.picklist(LANGUAGE_OPTIONS),
    calendarAsked: v.boolean(),
    exactAlarmExplained: v.boolean(),
  })
);

export function createSettingsStore(persistence: UserPersistence): Observable<Settings> {
  const settings = persistence.loadValue<Settings>('settings', (json) => {
    const isObject = typeof json === 'object' && json !== null;
    const entries = isObject ? Object.entries(json) : [];
    const validEntries = entries.filter(([key, value]) =>
      v.is(partialSettingsSchema, { [key]: value })
    );
    return {
      value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) },
      isComplete: isObject && validEntries.length === entries.length,
    };
  });
  const settings$ = observable(settings);
  settings$.onChange(({ value }) => persistence.saveValue('settings', value), { immediate: true });
  return settings$;
}
