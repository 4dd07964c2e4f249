import { parseChannels, parseProgrammes } from '~/domain/feedRecords';
import { createGuideCache } from '~/store/guideCache';
import { createGuideStore } from '~/store/store-guide';

import { createFakeStorage } from './fakeStorage';
import { CHANNELS } from '../sampleFeed';

/** Returns the guide that a launch reads after the feed records in `recordsByDate` were cached. */
export function createFakeGuide(recordsByDate) {
  const cache = createGuideCache(createFakeStorage(), jest.fn());
  const store = createGuideStore(cache);
  store.saveChannels(parseChannels(CHANNELS), {});
  for (const [date, records] of Object.entries(recordsByDate)) {
    store.saveDay(date, parseProgrammes(records), {});
  }
  return createGuideStore(cache).getGuide();
}
