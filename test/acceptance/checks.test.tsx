import { screen, within } from '@testing-library/react-native';

import { jumpClockTo } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from '../renderApp';
import { parseWib } from '../sampleFeed';
import {
  pressControl,
  selectSegment,
  sendEvent,
  setIsOnline,
  typeQuery,
  waitUntil,
} from '../screenActions';
import { listHeadings, listLabels, listProgrammes, measureNowLine } from '../screenQueries';

/** The match starts at 20:45, which is 30 minutes after the tests' clock. */
const MATCH = 'Liga 1: Persija vs PSM';
const MATCH_BELL = `Set reminder for ${MATCH} at 20:45`;
const MATCH_REMINDER = `${MATCH}, Indosiar · Today 20:45`;

test('1. First launch with network', async () => {
  await renderApp();

  expect(listLabels(/to favourites$/)).toEqual([
    'Add Indosiar to favourites',
    'Add RCTI to favourites',
    'Add Trans7 to favourites',
  ]);
  expect(screen.getByText('Tap the star on any channel to see it here')).toBeOnTheScreen();
  expect(screen.queryByText(/sign.?in|log.?in|account/i)).toBeNull();
});

test('2. Favourite on Home', async () => {
  await renderApp();

  await pressControl('Add RCTI to favourites');

  const card = within(screen.getByLabelText('RCTI').parent);
  expect(card.getByText('Ikatan Cinta')).toBeOnTheScreen();
  expect(card.getByText('19:45–21:15')).toBeOnTheScreen();
  expect(card.getByLabelText('Ikatan Cinta')).toHaveAccessibilityValue({ now: 33, max: 100 });
  expect(screen.queryByText('Tap the star on any channel to see it here')).toBeNull();
});

test('3. Grid red line', async () => {
  const { services } = await renderApp('/guide');

  await selectSegment('Grid');
  expect(screen.getByLabelText('Now, 20:15')).toBeOnTheScreen();
  expect(measureNowLine('20:00')).toBe(60);

  await waitUntil(services, '20:16');
  expect(screen.getByLabelText('Now, 20:16')).toBeOnTheScreen();
  expect(measureNowLine('20:00')).toBe(64);
});

test('4. Reminder lead time', async () => {
  const { services } = await renderApp('/guide');

  await pressControl(MATCH_BELL);
  await pressControl('Home');
  expect(screen.getByLabelText(MATCH_REMINDER)).toBeOnTheScreen();

  await waitUntil(services, '20:34');
  expect(services.reminderScheduler.delivered).toEqual([]);
  await waitUntil(services, '20:35');
  expect(services.reminderScheduler.delivered).toMatchObject([
    { title: MATCH, body: 'Starts at 20:45 on Indosiar' },
  ]);
});

test('5. Lead time change', async () => {
  const { services } = await renderApp('/guide');
  await pressControl('Set reminder for Preman Pensiun at 21:15');

  await pressControl('Settings');
  await pressControl('Reminder lead time, 10 minutes');
  await pressControl('30 minutes');

  expect([...services.reminderScheduler.pending.values()]).toMatchObject([
    { title: 'Preman Pensiun', fireAt: parseWib('20:45') },
  ]);
});

test('6. Denied notifications', async () => {
  const services = createFakeServices();
  services.reminderScheduler.permission.status = 'denied';
  await renderApp('/guide', services);

  await pressControl(MATCH_BELL);
  expect(listHeadings()).toEqual(['Turn on notifications']);

  await pressControl('Not now');
  expect(screen.getByLabelText(MATCH_BELL)).not.toBeChecked();
  await pressControl('Home');
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(services.reminderScheduler.pending.size).toBe(0);
});

test('7. Add to calendar', async () => {
  const { calendarGateway } = (await renderApp('/guide')).services;
  expect(calendarGateway.requestPermission).not.toHaveBeenCalled();

  await pressControl(`Add ${MATCH} at 20:45 to calendar`);
  expect(screen.getByText('Added to calendar')).toBeOnTheScreen();
  await pressControl(`${MATCH} at 20:45 is in calendar`);

  expect(screen.getByText('Already in calendar')).toBeOnTheScreen();
  expect(calendarGateway.requestPermission).toHaveBeenCalledTimes(1);
  expect([...calendarGateway.events.values()]).toEqual([
    {
      title: MATCH,
      location: 'Indosiar',
      start: parseWib('20:45'),
      end: parseWib('22:45'),
      notes: 'Laga pekan ke-17.',
    },
  ]);
});

test('8. Offline cache', async () => {
  const { services } = await renderApp();
  await setIsOnline(services, false);
  jumpClockTo(services, '20:30');

  await renderApp('/guide', services);
  expect(screen.getByText('Offline – showing schedule saved at 20:15')).toBeOnTheScreen();
  expect(listProgrammes()).toContain('Ikatan Cinta');

  await pressControl('Search');
  await typeQuery('motogp');
  expect(listProgrammes()).toEqual(['MotoGP Mandalika, Tomorrow']);
});

test('9. Clear cache', async () => {
  const { services } = await renderApp();
  await pressControl('Add RCTI to favourites');
  await pressControl('Guide');
  await pressControl(MATCH_BELL);
  services.guideSource.updateProgramme('series', { title: 'Cinta Baru' });
  services.guideSource.fetchDay.mockClear();

  await pressControl('Settings');
  await pressControl(/^Clear guide cache/);
  await pressControl('Home');

  expect(services.dialogs.confirmAction).toHaveBeenCalledTimes(1);
  expect(services.guideSource.fetchDay).toHaveBeenCalledTimes(7);
  expect(listProgrammes()).toEqual(['Cinta Baru']);
  expect(screen.getByLabelText('Remove RCTI from favourites')).toBeChecked();
  expect(screen.getByLabelText(MATCH_REMINDER)).toBeOnTheScreen();
  expect(services.reminderScheduler.pending.size).toBe(1);
});

describe('10. Open live', () => {
  test('loads the official site in the app', async () => {
    await renderApp('/channel/rcti');

    await pressControl('Open live');

    expect(screen.getByTestId('web-view')).toHaveProp('source', {
      uri: 'https://www.rcti.tv/live',
    });
    expect(listHeadings()).toEqual(['rcti.tv']);
  });

  test('shows the error and Retry with the network off', async () => {
    const { services } = await renderApp('/channel/rcti');
    await setIsOnline(services, false);

    await pressControl('Open live');
    await sendEvent(screen.getByTestId('web-view'), 'error');

    expect(screen.getByText('Could not open the channel site')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

test('11. Share', async () => {
  const { services } = await renderApp('/programme/comedy');

  await pressControl('Share');

  expect(services.dialogs.shareText.mock.calls).toEqual([
    ['Preman Pensiun – RCTI, Thursday 21:15–23:30'],
  ]);
});
