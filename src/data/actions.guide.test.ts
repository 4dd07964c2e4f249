import { listGuideDates } from '~/domain/time';

import { advanceClockTo, finishAction, flushTasks, jumpClockTo } from '../../test/clock';
import { createFakeServices } from '../../test/fakes/fakeServices';
import {
  getFetchRecord,
  getProgramme,
  launchApp,
  listRequestedDates,
  refetchGuide,
  setReminder,
} from '../../test/launchApp';
import { TODAY, TOMORROW } from '../../test/sampleFeed';

const VERSION = { etag: '"1"', lastModified: null };

let app, services, source;

beforeEach(() => {
  services = createFakeServices();
  source = services.guideSource;
});

async function relaunchAt(time) {
  jumpClockTo(services, time);
  source.fetchDay.mockClear();
  app = await launchApp(services);
}

/** Makes the source reply `unchanged` to each request that has a version. */
async function enableRevalidation() {
  const fetchDay = source.fetchDay.getMockImplementation();
  source.fetchDay.mockImplementation(async (date, cachedVersion) => {
    const reply = await fetchDay(date);
    return cachedVersion ? { status: 'unchanged' } : { ...reply, version: VERSION };
  });
  await refetchGuide(app);
}

test('the first launch fetches today, then the next six dates', async () => {
  const sendReply = source.deferReply(TODAY);
  app = await launchApp(services);
  expect(listRequestedDates(services)).toEqual([TODAY]);
  await finishAction(sendReply());
  expect(listRequestedDates(services)).toEqual(listGuideDates(TODAY));
  expect(getFetchRecord(app, TODAY)).toMatchObject({ status: 'ok', itemCount: 7 });
  expect(getFetchRecord(app, '2027-01-13')).toMatchObject({ status: 'ok', itemCount: 0 });
});

test.each([
  ['05:59', true],
  ['06:00', false],
])('a first launch at %s WIB fetches yesterday: %s', async (time, expected) => {
  await relaunchAt(`${TOMORROW} ${time}`);
  expect(listRequestedDates(services).includes(TODAY)).toBe(expected);
});

describe('with a cache from 20:15', () => {
  beforeEach(async () => {
    app = await launchApp(services);
    jest.clearAllMocks();
  });

  test.each([
    ['just under 6 h later', `${TOMORROW} 02:14`, ['2027-01-14']],
    ['over 6 h later', `${TOMORROW} 02:16`, listGuideDates(TOMORROW)],
    ['after the clock is set backwards', '19:00', listGuideDates(TODAY)],
  ])('a launch %s fetches only the missing and stale dates', async (_name, time, expectedDates) => {
    await relaunchAt(time);
    expect(listRequestedDates(services)).toEqual(expectedDates);
  });

  test('an open app fetches the new seventh date at midnight', async () => {
    await advanceClockTo(services, `${TOMORROW} 00:01`);
    expect(listRequestedDates(services)).toEqual(['2027-01-14']);
  });

  test('pull to refresh fetches fresh dates', async () => {
    await refetchGuide(app);
    expect(listRequestedDates(services)).toEqual(listGuideDates(TODAY));
  });

  test('concurrent refreshes of a date share one request', async () => {
    source.deferReply(TODAY);
    void app.actions.refreshGuide('all');
    void app.actions.refreshGuide('all');
    await flushTasks();
    expect(listRequestedDates(services)).toEqual([TODAY]);
  });

  test('a failed date keeps its programmes and does not affect the others', async () => {
    const { lastSuccessAt } = getFetchRecord(app, TODAY);
    source.failingResources = [TODAY];
    source.updateProgramme('race', { title: 'Moto2' });
    await refetchGuide(app);
    expect(getFetchRecord(app, TODAY)).toMatchObject({ status: 'failed', lastSuccessAt });
    expect(getProgramme(app, 'match').title).toBe('Liga 1');
    expect(getProgramme(app, 'race').title).toBe('Moto2');
  });

  test.each([
    ['at launch', () => launchApp(services)],
    ['on resume', () => services.device.resumeApp()],
    ['when the network returns', () => [false, true].forEach(services.networkMonitor.setIsOnline)],
  ])('a failed date is refetched %s, and not on each minute', async (_name, triggerRefetch) => {
    source.failingResources = [TOMORROW];
    await refetchGuide(app);
    source.fetchDay.mockClear();
    await advanceClockTo(services, '20:20');
    await triggerRefetch();
    await flushTasks();
    expect(listRequestedDates(services)).toEqual([TOMORROW]);
  });

  test('an empty channel list counts as a failed fetch', async () => {
    source.channels = [];
    await refetchGuide(app);
    expect(app.stores.guideStore.getGuide().channels.size).toBe(3);
    expect(getFetchRecord(app, 'channels').status).toBe('failed');
  });

  test('a programme is pruned 24 h after its end', async () => {
    await relaunchAt(`${TOMORROW} 21:00`);
    expect(['concert', 'series'].filter((id) => getProgramme(app, id))).toEqual(['series']);
    await relaunchAt('2027-01-09 12:00');
    expect(services.guideStorage.getAllKeys().join()).not.toContain(TODAY);
  });

  test('programmes pruned under a wrong clock return when the clock is corrected', async () => {
    await enableRevalidation();
    await relaunchAt(`${TOMORROW} 23:00`);
    await relaunchAt('20:20');
    await refetchGuide(app);
    expect(getProgramme(app, 'match')).toBeDefined();
  });

  test('clearing the cache refetches every date and keeps the user data', async () => {
    app.actions.toggleFavourite('rcti');
    await setReminder(app, 'match');
    const userValues = new Map(services.userStorage.values);
    const clearing = app.actions.clearGuideCache();
    expect([getProgramme(app, 'match'), getFetchRecord(app, TODAY)]).toEqual([
      undefined,
      undefined,
    ]);
    await finishAction(clearing);
    expect(listRequestedDates(services)).toEqual(listGuideDates(TODAY));
    expect(services.userStorage.values).toEqual(userValues);
  });

  test.each(['modified', 'unchanged'])(
    'a reply of status %s that arrives after a clear stores programmes with a fetch record',
    async (status) => {
      if (status === 'unchanged') await enableRevalidation();
      const sendReply = source.deferReply(TODAY);
      void app.actions.refreshGuide('all');
      void app.actions.clearGuideCache();
      await finishAction(sendReply());
      await relaunchAt('20:20');
      expect(listRequestedDates(services)).toEqual([]);
      expect(getProgramme(app, 'match')).toBeDefined();
    }
  );
});
