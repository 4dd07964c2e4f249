import { DEFAULT_SETTINGS } from '~/domain/settings';
import { createStores } from '~/store/stores';

import { finishAction, flushTasks } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { getProgramme, launchApp, refetchGuide, setReminder } from '../launchApp';
import { PROGRAMMES, TODAY } from '../sampleFeed';

const LIST_KEYS = ['favourites', 'reminders', 'calendarLinks', 'follows'];

let services, userStorage, guideStorage;

beforeEach(() => {
  services = createFakeServices();
  ({ userStorage, guideStorage } = services);
});

const listBackups = () =>
  [...userStorage.values].filter(([key]) => key.startsWith('backup:')).map(([, text]) => text);

describe('the guide cache', () => {
  test.each(['[[{"id":', 'null', '[[null]]', '{}', '[]'])(
    'is refetched when any one value is %s',
    async (text) => {
      await launchApp(services);
      for (const key of guideStorage.getAllKeys()) {
        guideStorage.values.set(key, text);
        const app = await launchApp(services);
        const listTitles = () => ['match', 'race'].map((id) => getProgramme(app, id)?.title);
        // The first read of a date detects the corruption.
        listTitles();
        await flushTasks();
        expect([key, ...listTitles()]).toEqual([key, 'Liga 1', 'MotoGP Mandalika']);
        expect(app.stores.guideStore.getGuide().channels.size).toBe(3);
      }
    }
  );

  test('reports a failed write, serves from memory and is refetched at the next launch', async () => {
    guideStorage.isFull = true;
    const app = await launchApp(services);
    expect(app.stores.system$.hasWriteFailure.peek()).toBe(true);
    expect(getProgramme(app, 'match')).toBeDefined();
    guideStorage.isFull = false;
    expect(getProgramme(await launchApp(services), 'match')).toBeDefined();
  });

  test('shows a date whose programmes were written without their fetch record', async () => {
    services.guideSource.programmes = [];
    let app = await launchApp(services);
    const emptyRecord = guideStorage.values.get(`fetch:${TODAY}`);
    services.guideSource.programmes = PROGRAMMES;
    await refetchGuide(app);
    guideStorage.values.set(`fetch:${TODAY}`, emptyRecord);

    app = await launchApp(services);
    await refetchGuide(app);
    expect(getProgramme(app, 'match')).toBeDefined();
  });
});

describe('user data', () => {
  test.each([...LIST_KEYS, 'settings'])(
    'a corrupt %s value gets one backup and is not overwritten at launch',
    async (key) => {
      userStorage.values.set(key, '[{"channelId":"rc');
      await launchApp(services);
      await launchApp(services);
      expect(listBackups()).toEqual(['[{"channelId":"rc']);
      expect(userStorage.values.get(key)).toBe('[{"channelId":"rc');
    }
  );

  test.each(LIST_KEYS)('invalid entries in %s do not affect the others', async (key) => {
    const app = await launchApp(services);
    app.actions.toggleFavourite('rcti');
    await app.actions.addFollow({ kind: 'query', text: 'persija' });
    await app.actions.addToCalendar(getProgramme(app, 'match'), 'Indosiar');
    const text = JSON.stringify([null, { id: 7 }, ...JSON.parse(userStorage.values.get(key))]);
    userStorage.values.set(key, text);

    expect(createStores(services)[`${key}$`].peek()).toHaveLength(1);
    expect(listBackups()).toEqual([text]);
  });

  test('an invalid setting takes its default and does not affect the others', () => {
    userStorage.values.set('settings', '{"leadMinutes":7,"detailWindowHours":13,"clock24":false}');
    expect(createStores(services).settings$.peek()).toEqual({
      ...DEFAULT_SETTINGS,
      clock24: false,
    });
  });

  test('a corrupt value is not replaced while its backup cannot be written', async () => {
    userStorage.values.set('favourites', 'corrupt');
    userStorage.set.mockImplementation((key, text) => {
      if (key.startsWith('backup:')) throw new Error(`Failed to set the value of ${key}`);
      userStorage.values.set(key, text);
    });
    (await launchApp(services)).actions.toggleFavourite('rcti');
    expect(userStorage.values.get('favourites')).toBe('corrupt');
  });

  test('a change is written synchronously', async () => {
    const { actions } = await launchApp(services);
    void actions.updateSettings({ defaultView: 'grid' });
    expect(createStores(services).settings$.defaultView.peek()).toBe('grid');
  });

  test('a failed write is reported, and repeated on resume', async () => {
    const app = await launchApp(services);
    userStorage.isFull = true;
    await setReminder(app, 'match');
    expect(app.stores.system$.hasWriteFailure.peek()).toBe(true);
    userStorage.isFull = false;
    await finishAction(services.device.resumeApp());
    expect(createStores(services).reminders$.peek()).toMatchObject([{ programmeId: 'match' }]);
  });
});
