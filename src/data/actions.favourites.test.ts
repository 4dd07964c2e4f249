import { partitionByFavourite } from '~/domain/channels';

import { launchApp, refetchGuide } from '../../test/launchApp';
import { CHANNELS } from '../../test/sampleFeed';

function listVisibleFavourites({ stores: { guideStore, favourites$ } }) {
  return partitionByFavourite(guideStore.getGuide().channels.values(), favourites$.peek())
    .favouriteChannels;
}

test('favourites toggle, have no limit and survive a restart', async () => {
  const { actions, services } = await launchApp();
  const channelIds = Array.from({ length: 200 }, (_, index) => `channel-${index}`);
  [...channelIds, 'channel-0'].forEach(actions.toggleFavourite);
  const { stores } = await launchApp(services);
  expect(stores.favourites$.peek().map(({ channelId }) => channelId)).toEqual(channelIds.slice(1));
});

test('a favourite is hidden while its channel is absent from the feed', async () => {
  const app = await launchApp();
  app.actions.toggleFavourite('rcti');
  app.services.guideSource.channels = CHANNELS.filter(({ id }) => id !== 'rcti');
  await refetchGuide(app);
  expect(listVisibleFavourites(app)).toEqual([]);
  app.services.guideSource.channels = CHANNELS;
  await refetchGuide(app);
  expect(listVisibleFavourites(app)).toMatchObject([{ id: 'rcti' }]);
});
