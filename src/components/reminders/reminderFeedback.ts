import type { App } from '~/data/createApp';
import { getFireAt } from '~/domain/reminders';
import type { Programme, Reminder } from '~/domain/types';

import { openSheet } from '../common/navigation';
import { showToast } from '../common/toast';

function getConfirmationText(
  { stores, localization }: App,
  { start }: Programme,
  overlappingReminder: Reminder | undefined
): string {
  const { t } = localization.i18n;
  if (overlappingReminder) {
    const time = localization.getFormatter().formatTime(overlappingReminder.startSnapshot);
    return t('reminder.overlaps', { title: overlappingReminder.titleSnapshot, time });
  }
  const minutes = stores.settings$.leadMinutes.peek();
  if (getFireAt(start, minutes) <= Date.now()) return t('reminder.setStartingSoon');
  return minutes === 0 ? t('reminder.setAtStart') : t('reminder.setBefore', { minutes });
}

export async function setReminderWithFeedback(app: App, programme: Programme): Promise<void> {
  const result = await app.actions.setReminder(programme);
  if (result.status === 'denied') openSheet('notification-permission');
  else if (result.status !== 'set') showToast(app.localization.i18n.t(`reminder.${result.status}`));
  else if (app.actions.claimExactAlarmNotice()) openSheet('exact-alarm');
  else showToast(getConfirmationText(app, programme, result.overlappingReminder));
}

export async function cancelReminderWithUndo(
  { actions, localization }: App,
  programmeId: string
): Promise<void> {
  const { t } = localization.i18n;
  const reminder = await actions.cancelReminder(programmeId);
  if (!reminder) return;
  showToast(t('reminder.cancelled'), {
    text: t('common.undo'),
    onPress: () => void actions.restoreReminder(reminder),
  });
}
