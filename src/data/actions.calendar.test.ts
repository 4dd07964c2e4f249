import { finishAction, flushTasks } from '../../test/clock';
import { getProgramme, launchApp, refetchGuide } from '../../test/launchApp';
import { createTimes, parseWib, TOMORROW } from '../../test/sampleFeed';

let app, calendar, source;

beforeEach(async () => {
  app = await launchApp();
  ({ calendarGateway: calendar, guideSource: source } = app.services);
});

const addToCalendar = (id = 'match') =>
  app.actions.addToCalendar(getProgramme(app, id), 'Indosiar');
const listEvents = () => [...calendar.events.values()];
const listLinks = () => app.stores.calendarLinks$.peek();

test('the first add asks for permission, writes the event and stores the link', async () => {
  expect(calendar.requestPermission).not.toHaveBeenCalled();
  expect(await addToCalendar()).toBe('added');
  expect(listEvents()).toEqual([
    {
      title: 'Liga 1: Persija vs PSM',
      location: 'Indosiar',
      start: parseWib('20:45'),
      end: parseWib('22:45'),
      notes: 'Laga pekan ke-17.',
    },
  ]);
  expect(listLinks()).toMatchObject([{ programmeId: 'match', calendarEventId: 'event-1' }]);
});

test('a denied permission is never requested again', async () => {
  calendar.permission.promptAnswer = 'denied';
  expect(await addToCalendar()).toBe('denied');
  app = await launchApp(app.services);
  expect(await addToCalendar()).toBe('denied');
  expect(calendar.requestPermission).toHaveBeenCalledTimes(1);
});

test('a permission granted in system settings takes effect', async () => {
  calendar.permission.promptAnswer = 'denied';
  await addToCalendar();
  calendar.permission.status = 'granted';
  expect(await addToCalendar()).toBe('added');
});

test('a double tap makes one event', async () => {
  await Promise.all([addToCalendar(), addToCalendar()]);
  expect(listEvents()).toHaveLength(1);
});

test('a failed write stores no link, and a retry succeeds', async () => {
  calendar.createEvent.mockRejectedValueOnce(new Error('The calendar is read-only'));
  expect(await addToCalendar()).toBe('failed');
  expect(listLinks()).toEqual([]);
  expect(await addToCalendar()).toBe('added');
});

describe('with a linked programme', () => {
  beforeEach(() => addToCalendar());

  function moveProgramme(changes = {}) {
    source.updateProgramme('match', { ...createTimes('21:00', '23:00'), ...changes });
    return refetchGuide(app);
  }

  test('a second add is refused after a cache clear and a restart', async () => {
    await finishAction(app.actions.clearGuideCache());
    app = await launchApp(app.services);
    expect(await addToCalendar()).toBe('alreadyAdded');
    expect(listEvents()).toHaveLength(1);
  });

  test('a second add under a changed id is refused while the refresh waits for another date', async () => {
    source.updateProgramme('match', { id: 'match-2' });
    source.deferReply(TOMORROW);
    void app.actions.refreshGuide('all');
    await flushTasks();
    expect(await addToCalendar('match-2')).toBe('alreadyAdded');
  });

  test('a deleted event can be added again', async () => {
    calendar.events.clear();
    expect(await addToCalendar()).toBe('added');
    expect(listLinks()).toMatchObject([{ calendarEventId: 'event-2' }]);
  });

  test.each(['match', 'match-2'])(
    'the event moves with the programme, now with id %s',
    async (id) => {
      await moveProgramme({ id });
      expect(listEvents()).toMatchObject([{ start: parseWib('21:00'), end: parseWib('23:00') }]);
      expect(listLinks()).toMatchObject([{ programmeId: id }]);
    }
  );

  test('an event whose time the viewer edited does not move', async () => {
    listEvents()[0].start = parseWib('20:30');
    await moveProgramme();
    expect(listEvents()).toMatchObject([{ start: parseWib('20:30'), end: parseWib('22:45') }]);
    expect(await addToCalendar()).toBe('alreadyAdded');
  });

  test('another title under the same id gets its own event', async () => {
    await moveProgramme({ title: 'Mega Film' });
    await addToCalendar();
    expect(listEvents()).toMatchObject([
      { start: parseWib('20:45') },
      { start: parseWib('21:00') },
    ]);
  });

  test('a failed move is repeated on resume', async () => {
    calendar.moveEvent.mockRejectedValueOnce(new Error('The calendar is locked'));
    await moveProgramme();
    await finishAction(app.services.device.resumeApp());
    expect(listEvents()).toMatchObject([{ start: parseWib('21:00') }]);
  });

  test('a move without permission keeps the link and does not prompt', async () => {
    calendar.permission.status = 'denied';
    await moveProgramme();
    expect(listLinks()).toMatchObject([{ startSnapshot: parseWib('20:45') }]);
    expect(calendar.requestPermission).toHaveBeenCalledTimes(1);
  });
});
