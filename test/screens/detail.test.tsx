import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders, settleScreen } from '../renderApp';
import { CHANNELS, createRecord, createTimes, PROGRAMMES, TOMORROW } from '../sampleFeed';
import { pressControl, setIsOnline, waitUntil } from '../screenActions';
import { listHeadings, listProgrammes, listScreenStrings } from '../screenQueries';
import { setDeviceTimeZone } from '../timeZone';

describe('channel detail', () => {
  const programmes = [
    ...PROGRAMMES,
    createRecord('night', 'rcti', 'Lintas Malam', `${TOMORROW} 02:00`),
    createRecord('morning', 'rcti', 'Dahsyat', `${TOMORROW} 08:00`),
    createRecord('outside', 'rcti', 'Silet', `${TOMORROW} 08:30`),
  ];

  test('lists the current programme and the next 12 hours, past midnight', async () => {
    await renderApp('/channel/rcti', createFakeServices({ programmes }));

    expect(listHeadings()).toEqual(['RCTI', 'On now', 'Next 12 hours', 'Tomorrow']);
    expect(listProgrammes()).toEqual([
      'Ikatan Cinta',
      'Preman Pensiun',
      'Sinema Malam',
      'Lintas Malam',
      'Dahsyat',
    ]);
  });

  test('gives the remaining time of the current programme', async () => {
    await renderApp('/channel/rcti');

    expect(screen.getByText('1 h left')).toBeOnTheScreen();
  });

  test('a 6-hour window ends earlier', async () => {
    const { actions } = await renderApp('/channel/rcti', createFakeServices({ programmes }));

    await settleScreen(() => actions.updateSettings({ detailWindowHours: 6 }));

    expect(listProgrammes().at(-1)).toBe('Lintas Malam');
  });

  test('the window moves with the clock', async () => {
    const { services } = await renderApp('/channel/rcti', createFakeServices({ programmes }));

    await waitUntil(services, '21:15');

    expect(listProgrammes()).toEqual([
      'Preman Pensiun',
      'Sinema Malam',
      'Lintas Malam',
      'Dahsyat',
      'Silet',
    ]);
  });

  test('in a gap, says what is next and when', async () => {
    await renderApp('/channel/trans7');

    expect(screen.getByText('Next at 21:30: Lapor Pak')).toBeOnTheScreen();
  });

  test('in a gap that lasts until tomorrow, names the day', async () => {
    installFakeClock('10:00');
    const services = createFakeServices();
    services.guideSource.updateProgramme('quiz', createTimes('07:00', '08:00'));

    await renderApp('/channel/trans7', services);

    expect(screen.getByText(/MotoGP Mandalika/)).toHaveTextContent(/tomorrow.*14:00/i);
  });

  test('a channel with no listings keeps its live link', async () => {
    const channels = [...CHANNELS, { id: 'moji', name: 'Moji', liveUrl: 'https://moji.example' }];
    await renderApp('/channel/moji', createFakeServices({ channels }));

    expect(screen.getByText('Schedule not available yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open live')).toBeEnabled();
  });

  test.each([null, 'http://www.rcti.tv', 'https://'])(
    '"Open live" is disabled for the URL %p',
    async (liveUrl) => {
      const channels = [{ id: 'rcti', name: 'RCTI', liveUrl }];
      await renderApp('/channel/rcti', createFakeServices({ channels }));

      expect(screen.getByLabelText('Open live')).toBeDisabled();
    }
  );

  test('the star adds the channel to Home, and survives a restart', async () => {
    const { services } = await renderApp('/channel/rcti');

    await pressControl('Add RCTI to favourites');
    await renderApp('/', services);

    expect(listProgrammes()).toEqual(['Ikatan Cinta']);
  });
});

describe('programme detail', () => {
  test('shows the title, channel, date, times, duration, description and category', async () => {
    await renderApp('/programme/match');

    expect(listScreenStrings()).toEqual(
      expect.arrayContaining([
        'Liga 1',
        'Persija vs PSM',
        'LIVE',
        'Indosiar',
        'Thursday, 7 January',
        '20:45–22:45 WIB · 2 h',
        'Laga pekan ke-17.',
        'Category: Sports',
      ])
    );
  });

  test('omits the parts that a programme lacks', async () => {
    await renderApp('/programme/comedy');

    expect(listHeadings()).toEqual(['Preman Pensiun']);
    expect(screen.queryByText(/Category|null|undefined/)).toBeNull();
  });

  test.each([
    ['Asia/Makassar', 'Friday, 8 January', '00:30–02:30 WITA · 2 h'],
    ['Asia/Jayapura', 'Friday, 8 January', '01:30–03:30 WIT · 2 h'],
    ['America/New_York', 'Thursday, 7 January', '11:30–13:30 UTC-05:00 · 2 h'],
  ])("in %s, shows the device's day, times and zone", async (zone, expectedDay, expectedTimes) => {
    setDeviceTimeZone(zone);
    await renderApp('/programme/film');

    expect(screen.getByText(expectedDay)).toBeOnTheScreen();
    expect(screen.getByText(expectedTimes)).toBeOnTheScreen();
  });

  test('offers "Open live" once the programme is on', async () => {
    const { services } = await renderApp('/programme/match');
    expect(screen.queryByLabelText('Open live')).toBeNull();

    await waitUntil(services, '20:45');
    await pressControl('Open live');

    expect(listHeadings()).toEqual(['indosiar.com']);
  });

  test('an ended programme says so and takes no reminder', async () => {
    await renderApp('/programme/news');

    expect(screen.getAllByText('Ended')).toHaveLength(2);
    expect(screen.getByLabelText('Ended')).toBeDisabled();
  });

  test('the channel row opens channel detail', async () => {
    await renderApp('/programme/comedy');

    await pressControl('RCTI');

    expect(listHeadings()[0]).toBe('RCTI');
  });

  test('another airing opens, and its Back returns to the first', async () => {
    const rerun = createRecord('rerun', 'trans7', 'Preman Pensiun (R)', `${TOMORROW} 09:00`);
    await renderApp(
      '/programme/comedy',
      createFakeServices({ programmes: [...PROGRAMMES, rerun] })
    );
    expect(listHeadings()).toEqual(['Preman Pensiun', 'Other airings']);

    await pressControl('Preman Pensiun, Tomorrow, 09:00–09:30, Trans7, Replay');
    expect(screen.getByText('Friday, 8 January')).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByText('Thursday, 7 January')).toBeOnTheScreen();
  });

  test('a reminder opens from its snapshot, unmarked, after the cache is cleared offline', async () => {
    const app = await renderApp('/settings');
    await seedReminders(app, ['comedy']);
    await setIsOnline(app.services, false);
    await pressControl(/^Clear guide cache/);
    await renderApp('/', app.services);

    await pressControl('Preman Pensiun, RCTI · Today 21:15');

    expect(screen.getByText('21:15–23:30 WIB · 2 h 15 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cancel reminder')).toBeOnTheScreen();
    expect(screen.queryByText(/Schedule changed/)).toBeNull();
  });
});
