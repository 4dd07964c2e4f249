import { layOutBlocks } from '~/domain/gridLayout';
import { getChannelSchedule, getPhase } from '~/domain/guide';
import { searchProgrammes } from '~/domain/search';
import { getDateRange, getWibDate, listGuideDates } from '~/domain/time';

import { flushTasks, installFakeClock, jumpClockTo } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import {
  getFetchRecord,
  getProgramme,
  getCurrentProgramme,
  launchApp,
  listActiveReminders,
  listRequestedDates,
  refetchGuide,
  setReminder,
} from '../launchApp';
import { createRecord, createTimes, parseWib, PROGRAMMES, TODAY, TOMORROW } from '../sampleFeed';

test('a first launch at 00:10 shows a film that is listed only under yesterday', async () => {
  installFakeClock(`${TOMORROW} 00:10`);
  const services = createFakeServices();
  services.guideSource.listsOnlyUnderStartDate = true;
  expect(getCurrentProgramme(await launchApp(services), 'rcti').id).toBe('film');
});

test('a film listed under both of its dates is found and reminded of once', async () => {
  const app = await launchApp();
  await app.actions.addFollow({ kind: 'query', text: 'sinema' });
  await setReminder(app, 'film');
  expect(searchProgrammes(app.stores.guideStore.getGuide(), 'sinema', Date.now())).toHaveLength(1);
  expect(listActiveReminders(app)).toHaveLength(1);
});

test('an empty reply for a date that has programmes keeps them and counts as failed', async () => {
  const app = await launchApp();
  app.services.guideSource.programmes = [];
  await refetchGuide(app);
  expect(getCurrentProgramme(app, 'rcti').id).toBe('series');
  expect(getFetchRecord(app, TODAY).status).toBe('failed');
});

describe('when B at 20:30–22:00 overlaps A at 19:00–21:00', () => {
  let app, guide;

  beforeEach(async () => {
    installFakeClock('20:45');
    const programmes = [
      createRecord('a', 'rcti', 'Acara A', '19:00', '21:00'),
      createRecord('b', 'rcti', 'Acara B', '20:30', '22:00'),
    ];
    app = await launchApp(createFakeServices({ programmes }));
    guide = app.stores.guideStore.getGuide();
  });

  test('B alone is current at 20:45', () => {
    expect(getCurrentProgramme(app, 'rcti').id).toBe('b');
    expect(getPhase(guide, getProgramme(app, 'a'), Date.now())).toBe('ended');
    expect(searchProgrammes(guide, 'acara', Date.now())).toMatchObject([{ id: 'b' }]);
  });

  test('the grid block of A ends at 20:30', () => {
    const range = getDateRange(TODAY);
    expect(layOutBlocks(getChannelSchedule(guide, 'rcti', range), range)).toMatchObject([
      { left: 4560, width: 360 },
      { left: 4920, width: 360 },
    ]);
  });

  test('share text and the calendar event keep the published end of A', async () => {
    await app.actions.shareProgramme(getProgramme(app, 'a'), 'RCTI');
    await app.actions.addToCalendar(getProgramme(app, 'a'), 'RCTI');
    expect(app.services.dialogs.shareText).toHaveBeenCalledWith(
      'Acara A – RCTI, Thursday 19:00–21:00'
    );
    expect([...app.services.calendarGateway.events.values()]).toMatchObject([
      { end: parseWib('21:00') },
    ]);
  });
});

test('a resume after 9 hours updates the clock at once, then the reminders and stale dates', async () => {
  const morningNews = createRecord('morning', 'rcti', 'Berita Pagi', `${TOMORROW} 05:00`);
  const services = createFakeServices({ programmes: [...PROGRAMMES, morningNews] });
  const app = await launchApp(services);
  await setReminder(app, 'match');
  await setReminder(app, 'race');
  jest.clearAllMocks();

  jumpClockTo(services, `${TOMORROW} 05:15`);
  services.device.resumeApp();
  expect(getWibDate(app.stores.now$.peek())).toBe(TOMORROW);
  expect(getCurrentProgramme(app, 'rcti').id).toBe('morning');
  await flushTasks();
  expect(listActiveReminders(app)).toMatchObject([{ programmeId: 'race' }]);
  expect(listRequestedDates(services)).toEqual(listGuideDates(TOMORROW));
});

test("a refresh after midnight replaces yesterday's record of a running film", async () => {
  const { services } = await launchApp();
  jumpClockTo(services, `${TOMORROW} 00:20`);
  const app = await launchApp(services);
  services.guideSource.updateProgramme(
    'film',
    createTimes(`${TOMORROW} 00:45`, `${TOMORROW} 02:45`)
  );

  await refetchGuide(app);

  expect(getCurrentProgramme(app, 'rcti')).toBeUndefined();
});
