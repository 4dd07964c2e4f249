import type { Settings } from '~/domain/settings';

import type { ActionContext } from './actionContext';
import type { ReminderSync } from './reminderSync';

export type SettingsActions = { updateSettings(changes: Partial<Settings>): Promise<void> };

export function createSettingsActions(
  { stores: { settings$ } }: ActionContext,
  reminderSync: ReminderSync
): SettingsActions {
  return {
    async updateSettings(changes) {
      settings$.assign(changes);
      if (changes.leadMinutes !== undefined) await reminderSync.reconcileAll();
    },
  };
}
