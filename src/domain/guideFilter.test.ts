import { filterListings, listChannelListings } from './guideFilter';
import { createFakeGuide } from '../../test/fakes/fakeGuide';
import { PROGRAMMES, TODAY } from '../../test/sampleFeed';

test.each([
  ['all', ['trans7', 'indosiar', 'rcti']],
  ['favourites', ['trans7']],
  ['football', ['indosiar']],
  ['badminton', []],
])('with Trans7 as a favourite, the filter %s lists %j', (filter, expectedIds) => {
  const guide = createFakeGuide({ [TODAY]: PROGRAMMES });
  const listings = listChannelListings(guide, [{ channelId: 'trans7', addedAt: 0 }], TODAY);
  expect(filterListings(listings, filter).map(({ channel }) => channel.id)).toEqual(expectedIds);
});
