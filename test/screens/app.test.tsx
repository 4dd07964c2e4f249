import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../clock';
import { takeConsoleMessages } from '../consoleGuard';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders, settleScreen } from '../renderApp';
import { createRecord } from '../sampleFeed';
import { pressControl, sendEvent, suspendCalls, typeQuery, waitUntil } from '../screenActions';
import { PROGRAMME_SCREENS, renderGrid, renderPopulatedApp } from '../screenCases';
import { listHeadings, listScreenStrings } from '../screenQueries';

const HOME_HEADING = 'Now on favourites';

describe.each(PROGRAMME_SCREENS.filter(({ name }) => !['Block sheet', 'Follows'].includes(name)))(
  '$name with an empty cache',
  ({ url, settings = {}, query }) => {
    async function launchScreen(services) {
      services.userStorage.set('settings', JSON.stringify(settings));
      await renderApp(url, services);
      if (query) await typeQuery(query);
    }

    test('shows the loading state until the guide arrives', async () => {
      const services = createFakeServices();
      const finishChannels = suspendCalls(services.guideSource.fetchChannels);
      const finishDays = suspendCalls(services.guideSource.fetchDay);
      await launchScreen(services);
      expect(screen.getByText('Loading the schedule…')).toBeOnTheScreen();

      await finishChannels();
      await finishDays();

      expect(screen.queryByText('Loading the schedule…')).toBeNull();
      expect(listScreenStrings()).toContain('RCTI');
    });

    test('offline, shows a message whose Retry loads the guide', async () => {
      const services = createFakeServices();
      services.networkMonitor.setIsOnline(false);
      await launchScreen(services);
      expect(screen.getByText('Could not load the schedule')).toBeOnTheScreen();

      services.guideSource.isReachable = true;
      await pressControl('Retry');

      expect(listScreenStrings()).toContain('RCTI');
    });
  }
);

describe('routes', () => {
  test.each([
    ['/channel/rcti', 'Back'],
    ['/programme/comedy', 'Back'],
    ['/follows', 'Back'],
    ['/about', 'Back'],
    ['/live/rcti', 'Close'],
    ['/sheets/lead-time', 'Close'],
  ])('%s opened cold has a %s button that leads Home', async (url, label) => {
    await renderApp(url);

    await pressControl(label);

    expect(listHeadings()).toContain(HOME_HEADING);
  });

  test.each([
    ['/channel/unknown', 'Channel not available', 'Go to Home'],
    ['/live/unknown', 'Channel not available', 'Go to Home'],
    ['/live/trans7', 'No official live link', 'Go to Home'],
    ['/programme/unknown', 'Programme not available', 'Go to Home'],
    ['/sheets/programme/unknown', 'Programme not available', 'Close'],
    ['/unknown/page', 'Page not available', 'Go to Home'],
  ])('%s says "%s" and leads Home', async (url, expectedTitle, label) => {
    await renderApp(url);
    expect(listHeadings()).toEqual([expectedTitle]);

    await pressControl(label);

    expect(listHeadings()).toContain(HOME_HEADING);
  });

  describe.each(['a/b', 'a?b=c', '100%', 'a#b', 'a b', 'a%20b'])('the id %j', (id) => {
    const createServices = () =>
      createFakeServices({
        channels: [{ id, name: 'Moji', liveUrl: 'https://moji.example' }],
        programmes: [createRecord(id, id, 'Kuis', '20:00', '21:00')],
      });

    test('opens by tap', async () => {
      await renderGrid(createServices());

      await sendEvent(screen.getByLabelText(/^Moji, Kuis/), 'longPress');
      expect(listHeadings()).toEqual(['Kuis']);
      await pressControl('Close');
      await pressControl(/^Moji, Kuis/);
      expect(listHeadings()).toEqual(['Kuis']);
      await pressControl('Moji');
      expect(listHeadings()[0]).toBe('Moji');
      await pressControl('Open live');
      expect(listHeadings()).toEqual(['moji.example']);
    });

    test.each([
      ['channel', 'Moji'],
      ['programme', 'Kuis'],
      ['live', 'moji.example'],
    ])('opens by a %s URL', async (route, expectedTitle) => {
      await renderApp(`/${route}/${encodeURIComponent(id)}`, createServices());

      expect(listHeadings()[0]).toBe(expectedTitle);
    });
  });
});

describe('notification tap', () => {
  async function deliverReminder(url) {
    installFakeClock('21:04');
    const app = await renderApp(url);
    await seedReminders(app, ['comedy']);
    await waitUntil(app.services, '21:05');
    return { services: app.services, request: app.services.reminderScheduler.delivered[0] };
  }

  test.each([
    ['/search', 'Search'],
    ['/programme/quiz', 'Lapor Pak'],
  ])('opens the programme on top of %s', async (url, previousTitle) => {
    const { services, request } = await deliverReminder(url);

    await settleScreen(() => services.reminderScheduler.pressNotification(request));
    expect(listHeadings()).toEqual(['Preman Pensiun']);

    await pressControl('Back');
    expect(listHeadings()[0]).toBe(previousTitle);
  });

  test('opens the programme from a cold start, with Home beneath it', async () => {
    const { services, request } = await deliverReminder('/');
    services.reminderScheduler.launchEvent = {
      type: 'pressed',
      notificationId: request.id,
      programmeId: request.programmeId,
    };

    await renderApp('/', services);
    expect(listHeadings()).toEqual(['Preman Pensiun']);

    await pressControl('Back');
    expect(listHeadings()).toContain(HOME_HEADING);
  });
});

describe('failures', () => {
  test('a failed write shows a banner until it is closed, and keeps the change', async () => {
    const { services } = await renderApp();
    services.userStorage.isFull = true;

    await pressControl('Add RCTI to favourites');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save to this phone/);

    await pressControl('Close');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByLabelText('Remove RCTI from favourites')).toBeChecked();
  });

  test('a render error shows the error screen, whose Retry restores the app', async () => {
    const { stores, services } = await renderPopulatedApp();
    const getGuide = jest.spyOn(stores.guideStore, 'getGuide').mockImplementation(() => {
      throw new Error('Injected render error');
    });

    await pressControl('Guide');
    expect(listHeadings()).toEqual(['Something went wrong']);
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('Injected render error')]);

    getGuide.mockRestore();
    await pressControl('Retry');
    await pressControl('Home');
    await waitUntil(services, '20:16');
    expect(screen.getByText('59 min left')).toBeOnTheScreen();
  });
});
