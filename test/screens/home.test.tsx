import { screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders } from '../renderApp';
import { CHANNELS, createRecord, parseWib } from '../sampleFeed';
import {
  pressControl,
  pullToRefresh,
  resumeApp,
  runAccessibilityAction,
  sendEvent,
  suspendCalls,
  waitUntil,
} from '../screenActions';
import { renderPopulatedApp } from '../screenCases';
import { listHeadings, listLabels, listProgrammes } from '../screenQueries';

// Jest cannot run the native pan gesture, so the swipe test fires the component's event.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

const COMEDY_REMINDER = 'Preman Pensiun, RCTI · Today 21:15';
const listReminders = () => listLabels(/ · /);

describe('states', () => {
  test('shows the three sections and their empty messages', async () => {
    await renderApp();

    expect(listHeadings()).toEqual([
      'Jam Tayang',
      'Now on favourites',
      'Active reminders',
      'All channels',
    ]);
    expect(screen.getByText('Tap the star on any channel to see it here')).toBeOnTheScreen();
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  test('pull to refresh reloads a fresh guide, and spins until it has finished', async () => {
    const { guideSource } = (await renderApp()).services;
    guideSource.updateProgramme('series', { title: 'Cinta Baru' });
    const finishFetches = suspendCalls(guideSource.fetchDay);

    await pullToRefresh();
    expect(RefreshControl.latestRef.props.refreshing).toBe(true);
    expect(screen.getByLabelText('RCTI, Ikatan Cinta')).toBeOnTheScreen();

    await finishFetches();
    expect(RefreshControl.latestRef.props.refreshing).toBe(false);
    expect(screen.getByLabelText('RCTI, Cinta Baru')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the schedule and shows the banner', async () => {
    const { services } = await renderApp();
    await waitUntil(services, '20:20');
    services.guideSource.isReachable = false;

    await pullToRefresh();

    expect(screen.getByText('Offline – showing schedule saved at 20:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('RCTI, Ikatan Cinta')).toBeOnTheScreen();
  });
});

describe('channels', () => {
  test('each row, in alphabetical order, says what is on, what is next, or that nothing is listed', async () => {
    await renderApp(
      '/',
      createFakeServices({ channels: [...CHANNELS, { id: 'moji', name: 'moji' }] })
    );

    expect(listLabels(/^\w+, /)).toEqual([
      'Indosiar, Konser Dangdut',
      'moji, Schedule not available yet',
      'RCTI, Ikatan Cinta',
      'Trans7, Next at 21:30: Lapor Pak',
    ]);
  });

  test.each([
    ['a channel row', 'RCTI, Ikatan Cinta', 'RCTI'],
    ["a favourite's name", 'RCTI', 'RCTI'],
    ["a favourite's programme", /^Ikatan Cinta, 19:45/, 'Ikatan Cinta'],
    ['a reminder', COMEDY_REMINDER, 'Preman Pensiun'],
  ])('a tap on %s opens its detail screen', async (_name, label, expectedTitle) => {
    await renderPopulatedApp();

    await pressControl(label);

    expect(listHeadings()[0]).toBe(expectedTitle);
  });
});

describe('favourites', () => {
  test('a second tap on the star removes the card', async () => {
    const { services } = await renderApp();

    await pressControl('Add RCTI to favourites');
    await pressControl('Remove RCTI from favourites');

    expect(screen.getByText('Tap the star on any channel to see it here')).toBeOnTheScreen();
    expect(services.device.playHaptic).toHaveBeenCalledTimes(2);
  });

  test('a card follows the clock', async () => {
    const { services } = await renderApp();
    await pressControl('Add RCTI to favourites');

    await waitUntil(services, '20:30');
    expect(screen.getByLabelText('Ikatan Cinta')).toHaveAccessibilityValue({ now: 50 });
    expect(screen.getByText('45 min left')).toBeOnTheScreen();

    await waitUntil(services, '21:15');
    expect(listProgrammes()).toEqual(['Preman Pensiun']);
  });

  test('in a gap, a card says what is next and when', async () => {
    await renderApp();

    await pressControl('Add Trans7 to favourites');

    const card = within(screen.getByLabelText('Trans7').parent);
    expect(card.getByText('Next at 21:30: Lapor Pak')).toBeOnTheScreen();
  });

  test('a favourite is hidden while its channel is missing from the feed', async () => {
    const { guideSource } = (await renderApp()).services;
    await pressControl('Add RCTI to favourites');

    guideSource.channels = CHANNELS.filter(({ id }) => id !== 'rcti');
    await pullToRefresh();
    expect(listLabels(/RCTI/)).toEqual([]);

    guideSource.channels = CHANNELS;
    await pullToRefresh();
    expect(listProgrammes()).toEqual(['Ikatan Cinta']);
  });
});

describe('reminders', () => {
  test('are listed in start order', async () => {
    await seedReminders(await renderApp(), ['race', 'comedy', 'quiz']);

    expect(listReminders()).toEqual([
      COMEDY_REMINDER,
      'Lapor Pak, Trans7 · Today 21:30',
      'MotoGP Mandalika, Trans7 · Tomorrow 14:00',
    ]);
  });

  test.each([
    ['the bell', () => pressControl('Cancel reminder for Preman Pensiun at 21:15')],
    ['a swipe', () => sendEvent(screen.getByLabelText(COMEDY_REMINDER), 'swipeableOpen')],
    ['the screen reader action', () => runAccessibilityAction(COMEDY_REMINDER, 'Cancel reminder')],
  ])('%s cancels one, and Undo restores it', async (_name, cancelReminder) => {
    const app = await renderApp();
    const { pending } = app.services.reminderScheduler;
    await seedReminders(app, ['comedy']);

    await cancelReminder();
    expect(screen.getByText('Reminder cancelled')).toBeOnTheScreen();
    expect(listReminders()).toEqual([]);
    expect(pending.size).toBe(0);

    await pressControl('Undo');
    expect(listReminders()).toEqual([COMEDY_REMINDER]);
    expect([...pending.values()]).toMatchObject([{ fireAt: parseWib('21:05') }]);
  });

  test('a fired reminder stays until its programme starts', async () => {
    const app = await renderApp();
    await seedReminders(app, ['comedy']);

    await waitUntil(app.services, '21:14');
    expect(screen.getByLabelText('Cancel reminder for Preman Pensiun at 21:15')).toBeChecked();

    await waitUntil(app.services, '21:15');
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  test('a notice leads to the system settings while notifications are off', async () => {
    const { services } = await renderPopulatedApp();
    services.reminderScheduler.permission.status = 'denied';

    await resumeApp(services);
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(services.reminderScheduler.openSystemSettings).toHaveBeenCalledWith('notifications');

    services.reminderScheduler.permission.status = 'granted';
    await resumeApp(services);
    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });

  test('a reminder whose programme has left the feed says "Schedule changed"', async () => {
    const app = await renderApp();
    await seedReminders(app, ['comedy']);
    app.services.guideSource.removeProgramme('comedy');

    await pullToRefresh();

    expect(screen.getByText('Schedule changed')).toBeOnTheScreen();
    expect(listReminders()).toEqual([`${COMEDY_REMINDER}, Schedule changed`]);
  });

  test('more than five are collapsed behind a row', async () => {
    const ids = ['0', '1', '2', '3', '4', '5'];
    const programmes = ids.map((id) => createRecord(id, 'rcti', `Kuis ${id}`, `22:${id}0`));
    await seedReminders(await renderApp('/', createFakeServices({ programmes })), ids);
    expect(listReminders()).toHaveLength(5);

    await pressControl('Show all 6 reminders');
    expect(listReminders()).toHaveLength(6);

    await pressControl('Show fewer');
    expect(listReminders()).toHaveLength(5);
  });
});
