import { screen } from '@testing-library/react-native';

import { installFakeClock, jumpClockTo } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp, seedReminders } from '../renderApp';
import { createRecord, PROGRAMMES, TOMORROW } from '../sampleFeed';
import {
  openUrl,
  pressControl,
  pullToRefresh,
  resumeApp,
  selectSegment,
  suspendCalls,
  typeQuery,
} from '../screenActions';
import { openScreen, PROGRAMME_SCREENS, renderGrid, renderPopulatedApp } from '../screenCases';
import {
  getText,
  listLabels,
  listProgrammes,
  listScreenStrings,
  measureNowLine,
} from '../screenQueries';
import { setDeviceTimeZone } from '../timeZone';

const createServices = (...programmes) => createFakeServices({ programmes });

test.each(['2027-01-07T12:00:00Z', '2027-01-07T19:00:00+07:00', '2027-01-07T12:00:00'])(
  'the start %s shows as 20:00 in Makassar',
  async (start) => {
    setDeviceTimeZone('Asia/Makassar');

    await renderApp(
      '/programme/quiz',
      createServices({ id: 'quiz', channelId: 'rcti', title: 'Kuis', start })
    );

    expect(screen.getByText(/^20:00–20:30 WITA/)).toBeOnTheScreen();
  }
);

test('on a first launch at 00:10, a film listed only under yesterday is on now', async () => {
  installFakeClock(`${TOMORROW} 00:10`);
  const services = createFakeServices();
  services.guideSource.listsOnlyUnderStartDate = true;

  await renderApp('/', services);
  expect(screen.getByLabelText('RCTI, Sinema Malam')).toBeOnTheScreen();

  await pressControl('Guide');
  expect(screen.getByLabelText(/^Sinema Malam, 23:30–01:30.*On now$/)).toBeOnTheScreen();
  await selectSegment('Grid');
  expect(screen.getByLabelText('RCTI, Sinema Malam, 23:30–01:30, On now')).toBeOnTheScreen();
});

test('a film listed under both of its dates has one search result and one bell', async () => {
  const { services } = await renderApp('/search');
  await typeQuery('sinema');
  expect(listProgrammes()).toEqual(['Sinema Malam, Today']);

  await pressControl('Set reminder for Sinema Malam at 23:30');

  await pressControl('Guide');
  expect(screen.getByLabelText('Cancel reminder for Sinema Malam at 23:30')).toBeChecked();
  await pressControl('Tomorrow');
  expect(screen.getByLabelText('Cancel reminder for Sinema Malam at 23:30')).toBeChecked();
  expect(services.reminderScheduler.pending.size).toBe(1);
});

describe('a refetch gives the id of a reminder to another title', () => {
  const REMINDER = 'Preman Pensiun, RCTI · Today 21:15, Schedule changed';

  beforeEach(async () => {
    const app = await renderApp();
    await seedReminders(app, ['comedy']);
    app.services.guideSource.updateProgramme('comedy', { title: 'Debat Publik' });
    await pullToRefresh();
  });

  test('Home keeps the snapshot and says "Schedule changed"', () => {
    expect(screen.getByLabelText(REMINDER)).toHaveTextContent(/Preman Pensiun.*Schedule changed/);
  });

  test('programme detail names the title that is no longer listed', async () => {
    await pressControl(REMINDER);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Preman Pensiun is no longer listed at 21:15/
    );
  });
});

describe('at 20:45, with Kuis A at 19:00–21:00 and Kuis B at 20:30–22:00', () => {
  let services;

  beforeEach(() => {
    installFakeClock('20:45');
    services = createServices(
      createRecord('a', 'rcti', 'Kuis A', '19:00', '21:00'),
      createRecord('b', 'rcti', 'Kuis B', '20:30', '22:00')
    );
  });

  test('Home shows B alone', async () => {
    await renderApp('/', services);
    await pressControl('Add RCTI to favourites');

    expect(screen.getAllByText(/Kuis/).map(getText)).toEqual(['Kuis B', 'Kuis B']);
  });

  test.each(PROGRAMME_SCREENS.filter(({ name }) => /Guide|Search|Channel/.test(name)))(
    '$name marks B alone as current',
    async (screenCase) => {
      await openScreen(await renderApp('/', services), screenCase);

      expect(listLabels(/On now/)).toEqual([expect.stringContaining('Kuis B')]);
    }
  );

  test('the grid block of A ends at 20:30', async () => {
    await renderGrid(services);

    expect(screen.getByLabelText(/^RCTI, Kuis A/)).toHaveStyle({ width: 90 * 4 });
  });

  test('the detail screen of A keeps the published end, and is not live', async () => {
    await renderApp('/programme/a', services);

    expect(screen.getByText('19:00–21:00 WIB · 2 h')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Open live')).toBeNull();
  });
});

test('a 19:00 programme with no end ends at 19:30', async () => {
  await renderApp('/programme/quiz', createServices(createRecord('quiz', 'rcti', 'Kuis', '19:00')));

  expect(screen.getByText('19:00–19:30 WIB · 30 min')).toBeOnTheScreen();
});

describe('a resume after 9 hours, past midnight', () => {
  const DAWN_PROGRAMME = createRecord('dawn', 'rcti', 'Kuis Subuh', `${TOMORROW} 05:00`);
  let services;

  /** The fetches stay pending until the returned function is called. */
  async function resumeAfterMidnight() {
    const finishFetches = suspendCalls(services.guideSource.fetchDay);
    jumpClockTo(services, `${TOMORROW} 05:15`);
    await resumeApp(services);
    return finishFetches;
  }

  beforeEach(() => {
    services = createServices(...PROGRAMMES, DAWN_PROGRAMME);
  });

  test('updates the current programmes and reminders at once', async () => {
    await seedReminders(await renderApp('/', services), ['comedy', 'race']);

    await resumeAfterMidnight();

    expect(screen.getByLabelText('RCTI, Kuis Subuh')).toBeOnTheScreen();
    expect(listLabels(/ · /)).toEqual(['MotoGP Mandalika, Trans7 · Today 14:00']);
  });

  test('updates the chips and the now-line at once', async () => {
    await renderGrid(services);

    await resumeAfterMidnight();

    expect(screen.getByLabelText('Today')).toBeChecked();
    expect(listLabels(/^\w{3} \d+$/)).toEqual(['Sun 10', 'Mon 11', 'Tue 12', 'Wed 13', 'Thu 14']);
    expect(measureNowLine('05:00')).toBe(60);
    expect(listLabels(/On now/)).toEqual(['RCTI, Kuis Subuh, 05:00–05:30, On now']);
  });

  test('refetches the stale dates', async () => {
    await renderApp('/guide', services);
    services.guideSource.updateProgramme('dawn', { title: 'Kabar Subuh' });

    const finishFetches = await resumeAfterMidnight();
    await finishFetches();

    expect(listProgrammes()).toEqual(['Kabar Subuh', 'MotoGP Mandalika']);
  });
});

describe('a title with markup and placeholders stays text', () => {
  const TITLE = '<b>{{count}}</b> $t(home.title) 100%';

  function createServicesWithTitle(title) {
    const services = createFakeServices();
    for (const id of ['series', 'comedy', 'quiz'])
      services.guideSource.updateProgramme(id, { title });
    return services;
  }

  test.each(PROGRAMME_SCREENS)('on $name', async (screenCase) => {
    await openScreen(await renderPopulatedApp(createServicesWithTitle(TITLE)), screenCase);

    const remainders = listScreenStrings().map((text) => text.replaceAll(TITLE, ''));
    expect(screen.queryAllByText(TITLE)).not.toEqual([]);
    expect(remainders.filter((text) => /100%|[<{$]/.test(text))).toEqual([]);
  });

  test('as a query with no match', async () => {
    await renderApp('/search');

    await typeQuery(TITLE);

    expect(screen.getByText(`No channel or programme matches '${TITLE}'`)).toBeOnTheScreen();
  });

  test.each([TITLE, "{{time}} {{times}} $& $'"])(
    'in the labels, notification, calendar event and share text of %s',
    async (title) => {
      const { services } = await renderApp('/channel/rcti', createServicesWithTitle(title));

      await pressControl(`Set reminder for ${title} at 21:15`);
      await pressControl(`Add ${title} at 21:15 to calendar`);
      await pressControl('Share');
      await openUrl('/programme/comedy');
      await pressControl('Share');

      expect([...services.reminderScheduler.pending.values()]).toMatchObject([{ title }]);
      expect([...services.calendarGateway.events.values()]).toMatchObject([{ title }]);
      expect(services.dialogs.shareText.mock.calls).toEqual([
        [`RCTI – on now: ${title}, 19:45–21:15\nhttps://www.rcti.tv/live`],
        [`${title} – RCTI, Thursday 21:15–23:30`],
      ]);
    }
  );
});
