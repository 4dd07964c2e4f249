import { installFakeClock } from '../clock';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeStorage } from '../fakes/fakeStorage';
import snapshot from '../fixtures/storageFormat1.json';
import {
  getProgramme,
  launchApp,
  listPendingNotifications,
  listRequestedDates,
} from '../launchApp';
import { parseWib, TOMORROW } from '../sampleFeed';

// Installed apps hold this format, so a format change needs a migration instead of a new snapshot.
describe('a launch on storage of format 1', () => {
  let app;

  beforeEach(async () => {
    installFakeClock('20:20');
    const services = createFakeServices();
    services.reminderScheduler.permission.status = 'granted';
    app = await launchApp({
      ...services,
      userStorage: createFakeStorage(snapshot.user),
      guideStorage: createFakeStorage(snapshot.guide),
    });
  });

  test('reads all user data', () => {
    const { settings$, favourites$, reminders$, calendarLinks$, follows$ } = app.stores;
    expect(settings$.peek()).toMatchObject(JSON.parse(snapshot.user.settings));
    expect(favourites$.peek()).toMatchObject([{ channelId: 'rcti' }]);
    expect(calendarLinks$.peek()).toMatchObject([
      { calendarEventId: 'event-1', startSnapshot: parseWib('20:45') },
    ]);
    expect(follows$.peek()).toMatchObject([
      { kind: 'query', text: 'persija', liveOnly: true },
      { kind: 'title', text: 'Lapor Pak', channelId: 'trans7' },
    ]);
    expect(reminders$.peek()).toMatchObject([
      { programmeId: 'match', state: 'scheduled', followId: 'query:persija' },
      { programmeId: 'quiz', state: 'cancelled' },
      { programmeId: 'race', state: 'scheduled', followId: null },
    ]);
  });

  test('changes no user value and makes no backup', () => {
    expect(app.services.userStorage.set).not.toHaveBeenCalled();
  });

  test('restores the notifications', () => {
    expect(listPendingNotifications(app)).toMatchObject([
      { fireAt: parseWib('20:30') },
      { fireAt: parseWib(`${TOMORROW} 13:45`) },
    ]);
  });

  test('reads the guide without a request', () => {
    expect(app.stores.guideStore.getGuide().channels.size).toBe(3);
    expect(getProgramme(app, 'match')).toMatchObject({
      title: 'Liga 1',
      episodeTitle: 'Persija vs PSM',
      mark: 'live',
      start: parseWib('20:45'),
    });
    expect(getProgramme(app, 'race').title).toBe('MotoGP Mandalika');
    expect(listRequestedDates(app.services)).toEqual([]);
  });
});
