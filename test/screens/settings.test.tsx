import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from '../renderApp';
import {
  openUrl,
  pressControl,
  pressHardwareBack,
  resumeApp,
  selectSegment,
  setIsOnline,
} from '../screenActions';
import { ALL_SCREENS, openScreen, renderPopulatedApp } from '../screenCases';
import { getLabel, listHeadings, listLabels, listScreenStrings } from '../screenQueries';

describe('choices', () => {
  test.each([
    [
      'Reminder lead time',
      '10 minutes',
      ['At the start', ...[5, 10, 15, 30, 60].map((minutes) => `${minutes} minutes`)],
    ],
    [
      'Channel detail window',
      '12 hours',
      [6, 7, 8, 9, 10, 11, 12].map((hours) => `${hours} hours`),
    ],
    ['Language', 'Same as phone', ['Same as phone', 'Bahasa Indonesia', 'English']],
  ])('%s lists its options, with "%s" as the default', async (title, defaultOption, options) => {
    await renderApp('/settings');

    await pressControl(`${title}, ${defaultOption}`);

    expect(screen.getAllByRole('radio').map(getLabel)).toEqual(options);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(defaultOption);
  });

  test.each([
    {
      row: /^Reminder lead/,
      option: 'At the start',
      url: '/programme/quiz',
      text: 'Remind me when it starts',
    },
    { row: /^Channel detail/, option: '6 hours', url: '/channel/rcti', text: 'Next 6 hours' },
    { row: /^Language/, option: 'Bahasa Indonesia', url: '/', text: 'Semua saluran' },
    { option: '12h', url: '/guide', text: '9:15 pm' },
    { option: 'Grid', url: '/guide', text: 'Now, 20:15' },
  ])('$option takes effect at once and survives a restart', async ({ row, option, url, text }) => {
    const { services } = await renderApp(url);
    expect(listScreenStrings()).not.toContain(text);

    await openUrl('/settings');
    if (row) await pressControl(row);
    await (row ? pressControl(option) : selectSegment(option));
    await openUrl(url);
    expect(listScreenStrings()).toContain(text);

    await renderApp(url, services);
    expect(listScreenStrings()).toContain(text);
  });

  test('dismissing a sheet keeps the value', async () => {
    await renderApp('/settings');
    await pressControl(/^Reminder lead time/);

    await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Close'));

    expect(screen.getByLabelText('Reminder lead time, 10 minutes')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('the permission row leads to the system settings, and is read again on resume', async () => {
    const services = createFakeServices();
    services.reminderScheduler.permission.status = 'denied';
    await renderApp('/settings', services);

    await pressControl('Notification permission, Not allowed');
    expect(services.reminderScheduler.openSystemSettings).toHaveBeenCalledWith('notifications');

    services.reminderScheduler.permission.status = 'granted';
    await resumeApp(services);
    expect(screen.getByLabelText('Notification permission, Allowed')).toBeOnTheScreen();
  });

  test('the permission row prompts when the app has never asked', async () => {
    await renderApp('/settings');

    await pressControl('Notification permission, Not asked yet');

    expect(screen.getByLabelText('Notification permission, Allowed')).toBeOnTheScreen();
  });

  test.each([
    ['exactAlarms', 'On-time alarms, Not allowed', 'On-time alarms, Allowed'],
    ['battery', 'Battery use, Restricted', 'Battery use, Unrestricted'],
  ])('the %s row warns until the restriction is lifted', async (systemScreen, before, after) => {
    const services = createFakeServices();
    const { reminderScheduler } = services;
    reminderScheduler.restrictions = { isExactAlarmDenied: true, isBatteryRestricted: true };
    await renderApp('/settings', services);

    await pressControl(`${before}, Reminders may arrive late`);
    expect(reminderScheduler.openSystemSettings).toHaveBeenCalledWith(systemScreen);

    reminderScheduler.restrictions = { isExactAlarmDenied: false, isBatteryRestricted: false };
    await resumeApp(services);
    expect(screen.getByLabelText(after)).toBeOnTheScreen();
  });

  test('a platform without delivery restrictions has no rows for them', async () => {
    await renderApp('/settings');

    expect(listLabels(/^(On-time alarms|Battery use)/)).toEqual([]);
  });

  test('the test notification is delivered at once', async () => {
    const { reminderScheduler } = (await renderApp('/settings')).services;

    await pressControl('Send a test notification');

    expect(reminderScheduler.delivered).toMatchObject([{ title: 'Test notification' }]);
    expect(screen.getByText('Test notification sent')).toBeOnTheScreen();
  });

  test('the test notification explains a denied permission', async () => {
    const { reminderScheduler } = (await renderApp('/settings')).services;
    reminderScheduler.permission.promptAnswer = 'denied';

    await pressControl('Send a test notification');

    expect(listHeadings()).toEqual(['Turn on notifications']);
  });
});

describe('data', () => {
  test('declining the confirmation keeps the cache', async () => {
    const { dialogs, guideSource } = (await renderApp('/settings')).services;
    dialogs.confirmAction.mockResolvedValue(false);
    guideSource.fetchDay.mockClear();

    await pressControl(/^Clear guide cache/);

    expect(screen.getByText('Updated at 20:15')).toBeOnTheScreen();
    expect(guideSource.fetchDay).not.toHaveBeenCalled();
  });

  test('clearing the cache offline leaves no schedule', async () => {
    const { services } = await renderApp('/settings');
    await setIsOnline(services, false);

    await pressControl(/^Clear guide cache/);
    expect(screen.getByText('No schedule saved for today')).toBeOnTheScreen();

    await pressControl('Guide');
    expect(screen.getByText('Could not load the schedule')).toBeOnTheScreen();
  });

  test('About has the disclaimer', async () => {
    await renderApp('/settings');

    await pressControl('About');

    expect(listHeadings()).toEqual(['Jam Tayang', 'Disclaimer', 'Privacy', 'Credits']);
    expect(screen.getByText(/streams no content/)).toBeOnTheScreen();
  });
});

describe('an Indonesian device', () => {
  const ENGLISH_WORDS =
    /\b(the|to|at|for|now|next|back|close|today|tomorrow|thursday|january|sat|hours|minutes|reminders?|settings)\b/i;

  function createIndonesianServices() {
    const services = createFakeServices();
    services.device.getLanguageCode.mockReturnValue('id');
    return services;
  }

  test('has Indonesian tabs, headings and dates', async () => {
    await renderApp('/programme/comedy', createIndonesianServices());
    expect(screen.getByText('Kamis, 7 Januari')).toBeOnTheScreen();

    await pressControl('Kembali');

    expect(listScreenStrings()).toEqual(
      expect.arrayContaining(['Beranda', 'Jadwal', 'Cari', 'Pengaturan', 'Pengingat aktif'])
    );
  });

  test.each(ALL_SCREENS)('has no English on $name', async (screenCase) => {
    await openScreen(await renderPopulatedApp(createIndonesianServices()), screenCase);

    expect(listScreenStrings().filter((text) => ENGLISH_WORDS.test(text))).toEqual([]);
  });

  test('can be set to English', async () => {
    await renderApp('/settings', createIndonesianServices());

    await pressControl('Bahasa, Ikuti ponsel');
    await pressControl('English');

    expect(screen.getByLabelText('Language, English')).toBeOnTheScreen();
  });
});
