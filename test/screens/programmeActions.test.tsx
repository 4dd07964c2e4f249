import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { installFakeClock } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders } from '../renderApp';
import { createRecord, PROGRAMMES, TOMORROW } from '../sampleFeed';
import {
  openUrl,
  pressControl,
  sendEvent,
  suspendCalls,
  typeQuery,
  waitUntil,
} from '../screenActions';
import { openScreen, PROGRAMME_SCREENS } from '../screenCases';
import { listHeadings } from '../screenQueries';

const BELL_OFF = 'Set reminder for Preman Pensiun at 21:15';
const BELL_ON = 'Cancel reminder for Preman Pensiun at 21:15';
const CALENDAR_OFF = 'Add Preman Pensiun at 21:15 to calendar';
const CALENDAR_ON = 'Preman Pensiun at 21:15 is in calendar';

const ICON_LABELS = { bell: [BELL_OFF, BELL_ON], calendar: [CALENDAR_OFF, CALENDAR_ON] };
const PILL_LABELS = {
  bell: ['Remind me 10 min before', 'Cancel reminder'],
  calendar: ['Add to calendar', 'In calendar'],
};

describe.each([
  ['Guide list', ICON_LABELS],
  ['Search results', ICON_LABELS],
  ['Channel detail', ICON_LABELS],
  ['Programme detail', PILL_LABELS],
  ['Block sheet', PILL_LABELS],
])('%s', (screenName, labels) => {
  const screenCase = PROGRAMME_SCREENS.find(({ name }) => name === screenName);

  test.each(['bell', 'calendar'])(
    'has a %s button that agrees with the Guide list',
    async (action) => {
      const [offLabel, onLabel] = labels[action];
      const [, listOnLabel] = ICON_LABELS[action];
      const app = await renderApp('/guide');
      await openScreen(app, screenCase);

      await pressControl(offLabel);

      await openUrl('/guide');
      expect(screen.getByLabelText(listOnLabel)).toBeOnTheScreen();
      await openScreen(app, screenCase);
      expect(screen.getByLabelText(onLabel)).toBeOnTheScreen();
    }
  );
});

describe('bell', () => {
  test('asks for the permission on the first tap, and confirms the reminder', async () => {
    const { reminderScheduler, device } = (await renderApp('/guide')).services;
    expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();

    await pressControl(BELL_OFF);

    expect(reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
    expect(device.playHaptic).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Reminder set for 10 min before the start')).toBeOnTheScreen();
  });

  test('does not promise a lead time that has passed', async () => {
    installFakeClock('21:10');
    await renderApp('/guide');

    await pressControl(BELL_OFF);

    expect(screen.getByText('Reminder set. It starts soon.')).toBeOnTheScreen();
  });

  test('a double tap during the permission prompt sets one reminder', async () => {
    const { reminderScheduler } = (await renderApp('/guide')).services;
    const answerPrompt = suspendCalls(reminderScheduler.requestPermission);

    await pressControl(BELL_OFF);
    await pressControl(BELL_OFF);
    await answerPrompt();

    expect(screen.getByLabelText(BELL_ON)).toBeChecked();
    expect(reminderScheduler.pending.size).toBe(1);
  });

  test('is disabled once the programme has started', async () => {
    installFakeClock('21:14');
    const { services } = await renderApp('/guide');
    expect(screen.getByLabelText(BELL_OFF)).toBeEnabled();

    await waitUntil(services, '21:15');

    expect(screen.getByLabelText(BELL_OFF)).toBeDisabled();
  });

  test('stays off and reports the failure when the scheduler throws', async () => {
    const { reminderScheduler } = (await renderApp('/guide')).services;
    reminderScheduler.scheduleNotification.mockRejectedValue(new Error('The alarm was refused'));

    await pressControl(BELL_OFF);

    expect(screen.getByText('Could not set the reminder. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText(BELL_OFF)).not.toBeChecked();
  });

  test('closes the keyboard, which would cover its toast', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderApp('/search');
    await typeQuery('preman');

    await pressControl(BELL_OFF);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('names an overlapping reminder without blocking', async () => {
    await seedReminders(await renderApp('/guide'), ['quiz']);

    await pressControl(BELL_OFF);

    expect(screen.getByText('Reminder set. It overlaps Lapor Pak at 21:30.')).toBeOnTheScreen();
    expect(screen.getByLabelText(BELL_ON)).toBeChecked();
  });

  test('refuses the 61st reminder', async () => {
    const ids = Array.from({ length: 60 }, (_, index) => String(index).padStart(2, '0'));
    const quizzes = ids.map((id) => createRecord(id, 'trans7', 'Kuis', `${TOMORROW} 08:${id}`));
    const services = createFakeServices({ programmes: [...PROGRAMMES, ...quizzes] });
    await seedReminders(await renderApp('/channel/rcti', services), ids);

    await pressControl(BELL_OFF);

    expect(screen.getByText('Reminder limit reached')).toBeOnTheScreen();
    expect(screen.getByLabelText(BELL_OFF)).not.toBeChecked();
    expect(services.reminderScheduler.pending.size).toBe(60);
  });

  test('after a denial, the sheet leads to the system settings', async () => {
    const { reminderScheduler } = (await renderApp('/guide')).services;
    reminderScheduler.permission.promptAnswer = 'denied';

    await pressControl(BELL_OFF);
    await pressControl('Open settings');

    expect(reminderScheduler.openSystemSettings).toHaveBeenCalledWith('notifications');
    expect(screen.getByLabelText(BELL_OFF)).not.toBeChecked();
  });

  test('explains withheld exact alarms at the first reminder only, also after a restart', async () => {
    const services = createFakeServices();
    services.reminderScheduler.restrictions = {
      isExactAlarmDenied: true,
      isBatteryRestricted: false,
    };
    await renderApp('/guide', services);

    await pressControl(BELL_OFF);
    expect(listHeadings()).toEqual(['Get reminders on time']);
    await pressControl('Open settings');
    expect(services.reminderScheduler.openSystemSettings).toHaveBeenCalledWith('exactAlarms');

    await renderApp('/guide', services);
    await pressControl('Set reminder for Sinema Malam at 23:30');
    expect(screen.queryByText('Get reminders on time')).toBeNull();
    expect(services.reminderScheduler.pending.size).toBe(2);
  });
});

describe('calendar button', () => {
  test('a denial shows a toast with a Settings link, and no second prompt', async () => {
    const { calendarGateway, dialogs } = (await renderApp('/guide')).services;
    calendarGateway.permission.promptAnswer = 'denied';

    await pressControl(CALENDAR_OFF);
    await pressControl(CALENDAR_OFF);
    const toast = within(screen.getByText('Jam Tayang has no access to your calendar').parent);
    await sendEvent(toast.getByLabelText('Settings'), 'press');

    expect(dialogs.openAppSettings).toHaveBeenCalledTimes(1);
    expect(calendarGateway.requestPermission).toHaveBeenCalledTimes(1);
    expect(calendarGateway.events.size).toBe(0);
  });

  test('stays off and reports a failed write', async () => {
    const { calendarGateway } = (await renderApp('/guide')).services;
    calendarGateway.createEvent.mockRejectedValue(new Error('The calendar is read-only'));

    await pressControl(CALENDAR_OFF);

    expect(screen.getByText('Could not add to calendar. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText(CALENDAR_OFF)).toBeOnTheScreen();
  });
});

describe('share button', () => {
  test.each([
    ['/programme/match', 'Liga 1: Persija vs PSM – Indosiar, Thursday 20:45–22:45'],
    ['/programme/race', 'MotoGP Mandalika – Trans7, Friday 14:00–16:00'],
    ['/channel/rcti', 'RCTI – on now: Ikatan Cinta, 19:45–21:15\nhttps://www.rcti.tv/live'],
    ['/channel/trans7', 'Trans7'],
  ])('on %s shares %j', async (url, expectedText) => {
    const { dialogs } = (await renderApp(url)).services;

    await pressControl('Share');

    expect(dialogs.shareText).toHaveBeenCalledWith(expectedText);
  });

  test('reports a share sheet that does not open', async () => {
    const { dialogs } = (await renderApp('/programme/comedy')).services;
    dialogs.shareText.mockRejectedValue(new Error('No activity handles the intent'));

    await pressControl('Share');

    expect(screen.getByText('Could not open the share sheet')).toBeOnTheScreen();
  });
});
