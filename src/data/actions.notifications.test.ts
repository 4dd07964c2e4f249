import { finishAction } from '../../test/clock';
import { launchApp, setReminder } from '../../test/launchApp';

test.each([
  ['granted', 'sent', 1],
  ['denied', 'denied', 0],
])(
  'the test notification with permission %s resolves to %s',
  async (promptAnswer, result, deliveredCount) => {
    const { actions, services } = await launchApp();
    services.reminderScheduler.permission.promptAnswer = promptAnswer;
    expect(await actions.sendTestNotification()).toBe(result);
    expect(services.reminderScheduler.delivered).toHaveLength(deliveredCount);
  }
);

test('the permission is read again on resume', async () => {
  const { stores, services } = await launchApp();
  services.reminderScheduler.permission.status = 'denied';
  await finishAction(services.device.resumeApp());
  expect(stores.system$.notificationPermission.peek()).toBe('denied');
});

test('the exact alarm notice is claimed once, across restarts', async () => {
  const app = await launchApp();
  expect(app.actions.claimExactAlarmNotice()).toBe(false);
  app.services.reminderScheduler.restrictions = {
    isExactAlarmDenied: true,
    isBatteryRestricted: false,
  };
  await setReminder(app, 'match');
  expect(app.actions.claimExactAlarmNotice()).toBe(true);
  expect((await launchApp(app.services)).actions.claimExactAlarmNotice()).toBe(false);
});

test('a missing system screen falls back to the app settings', async () => {
  const { actions, services } = await launchApp();
  services.reminderScheduler.openSystemSettings.mockRejectedValue(new Error('Activity not found'));
  await actions.openSystemSettings('battery');
  expect(services.dialogs.openAppSettings).toHaveBeenCalledTimes(1);
});
