import { type Observable, observable } from '@legendapp/state';

import type { Settings } from '~/domain/settings';
import type { CalendarLink, Favourite, Follow, Instant, Reminder } from '~/domain/types';
import type { Services } from '~/services/services';

import { createGuideCache } from './guideCache';
import { createCalendarStore } from './store-calendar';
import { createFavouritesStore } from './store-favourites';
import { createFollowsStore } from './store-follows';
import { createGuideStore, type GuideStore } from './store-guide';
import { createRemindersStore } from './store-reminders';
import { createSettingsStore } from './store-settings';
import { createSystemStore, type SystemState } from './store-system';
import { createUserPersistence } from './userPersistence';

export type Stores = {
  /** The app's one clock. It is set on each minute and on resume. */
  now$: Observable<Instant>;
  system$: Observable<SystemState>;
  settings$: Observable<Settings>;
  favourites$: Observable<Favourite[]>;
  reminders$: Observable<Reminder[]>;
  follows$: Observable<Follow[]>;
  calendarLinks$: Observable<CalendarLink[]>;
  guideStore: GuideStore;
  retryFailedWrites(): void;
};

export function createStores(
  services: Pick<Services, 'device' | 'userStorage' | 'guideStorage'>
): Stores {
  const system$ = createSystemStore(services.device);
  const reportWriteFailure = (): void => system$.hasWriteFailure.set(true);
  const persistence = createUserPersistence(services.userStorage, reportWriteFailure);
  return {
    now$: observable(Date.now()),
    system$,
    settings$: createSettingsStore(persistence),
    favourites$: createFavouritesStore(persistence),
    reminders$: createRemindersStore(persistence),
    follows$: createFollowsStore(persistence),
    calendarLinks$: createCalendarStore(persistence),
    guideStore: createGuideStore(createGuideCache(services.guideStorage, reportWriteFailure)),
    retryFailedWrites: persistence.flushWrites,
  };
}
