import { useMemo } from 'react';

import { compareReminders, findActiveReminder, isActive } from '~/domain/reminders';
import type { Reminder } from '~/domain/types';

import { useStoreValue } from './appContext';

export function useHasReminder(programmeId: string): boolean {
  return useStoreValue(({ reminders$ }) =>
    Boolean(findActiveReminder(reminders$.get(), programmeId))
  );
}

export function useReminder(programmeId: string): Reminder | undefined {
  return useStoreValue(({ reminders$ }) => findActiveReminder(reminders$.get(), programmeId));
}

/** Returns the active reminders in start order. */
export function useActiveReminders(): Reminder[] {
  const reminders = useStoreValue(({ reminders$ }) => reminders$.get());
  return useMemo(() => reminders.filter(isActive).sort(compareReminders), [reminders]);
}
