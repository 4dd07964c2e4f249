import { assert, property, shuffledSubarray } from 'fast-check';

import { INPUT_LIMITS } from '../limits';
import { groupSources } from './groupSources';
import { createProgramme, createSource } from '../testing/sources';

const TITLES = ['Satu', 'Dua', 'Tiga', 'Empat', 'Lima'];
const OTHER_TITLES = ['One', 'Two', 'Three', 'Four', 'Five'];

function createNamedSource(xmltvId, name, titles = []) {
  const programmes = titles.map((title, index) => createProgramme(`1${index}:00- ${title}`));
  return createSource(xmltvId, { displayNames: [name], programmes });
}

function listChannels(...sources) {
  return groupSources(sources)
    .filter((group) => group.sources.length > 0)
    .map((group) => group.channel);
}

test.each([
  ['RCTI.id@SD', 'RCTI', 'rcti', 'RCTI'],
  ['RCTI.HD.id', 'RCTI HD', 'rcti', 'RCTI'],
  ['RCTI HD - [Channel 430].id', 'RCTI HD - [Channel 430].id', 'rcti', 'RCTI'],
  ['80', 'rcti (HD)', 'rcti', 'RCTI'],
  ['kompas.tv', 'kompas.tv', 'kompastv', 'Kompas TV'],
  ['RajawaliTV.id', 'Rajawali TV', 'rtv', 'RTV'],
  ['Net..id', 'Net.', 'mdtv', 'MDTV'],
  ['KIX.id', 'FMN', 'kix', 'KIX'],
  ['CNN.id', 'CNN', 'cnninternational', 'CNN International'],
  ['CNN.id', 'CNN Indonesia HD', 'cnnindonesia', 'CNN Indonesia'],
  ['CNN.tr', 'CNN Türk', 'cnn-tr', 'CNN Türk'],
  ['SPOTV.id', 'SPOTV', 'spotv', 'SPOTV'],
  ['SPOTV2.id', 'SPOTV2', 'spotv2', 'SPOTV 2'],
  ['MNCSports.id', 'MNC Sports', 'mncsports', 'MNC Sports'],
  ['MNCSports2.id', 'MNC Sports 2', 'mncsports2', 'MNC Sports 2'],
  ['RCTIWorld', 'RCTI World', 'rctiworld', 'RCTI World'],
  ['RCTI+.id', 'RCTI+', 'rctiplus', 'RCTI+'],
  ['101', 'RCTI', 'rcti', 'RCTI'],
  ['FW78', 'RCTI', 'rcti', 'RCTI'],
  ['46', 'Kids TV', 'kidstv', 'Kids TV'],
  ['GALAXY', 'GALAXY', 'galaxy', 'Galaxy'],
  ['HBOAsia.sg@SD', 'HBO', 'hbo', 'HBO'],
  ['HBO.us', 'HBO', 'hbo-us', 'HBO'],
  ['KidsTV.ru', 'Kids TV', 'kidstv-ru', 'Kids TV'],
  ['TVOne.us', 'TV One', 'tvone-us', 'TV One'],
  ['TVRI.id@Aceh', 'TVRI', 'tvriaceh', 'TVRI Aceh'],
  ['AXN HD - [Channel 447].id', 'AXN HD - [Channel 447].id', 'axn', 'AXN'],
])('id %j with name %j is channel %s', (xmltvId, displayName, id, name) => {
  expect(listChannels(createNamedSource(xmltvId, displayName))).toMatchObject([{ id, name }]);
});

test('merges the SD and HD ids of a channel outside the catalog', () => {
  const channels = listChannels(
    createNamedSource('AXN.HD.id', 'AXN HD', TITLES),
    createNamedSource('AXN.id', 'AXN', OTHER_TITLES)
  );
  expect(channels).toMatchObject([{ id: 'axn', name: 'AXN', liveUrl: null }]);
});

test('merges one id that two files name differently', () => {
  expect(
    listChannels(
      createNamedSource('OKTV.id', 'OK TV'),
      createNamedSource('OKTV.id@SD', 'Food Travel')
    )
  ).toMatchObject([{ id: 'oktv' }]);
});

test('separates the channels that two files give the same number', () => {
  expect(
    listChannels(createNamedSource('1', 'AXN'), createNamedSource('1', 'Animax'))
  ).toHaveLength(2);
});

test('separates a channel that has a catalog name and an unrelated schedule', () => {
  const channels = listChannels(
    createNamedSource('FW77', 'Kids TV', OTHER_TITLES),
    createNamedSource('KidsTV.id', 'Kids TV', TITLES)
  );
  expect(channels).toMatchObject([
    { id: 'kidstv' },
    { id: expect.stringMatching(/^kidstv-/), liveUrl: null },
  ]);
});

test('an empty catalog source does not pass its id to a source with the same name', () => {
  const channels = listChannels(
    createNamedSource('KidsTV.id', 'Kids TV'),
    createNamedSource('FW77', 'Kids TV', TITLES)
  );
  expect(channels).toMatchObject([{ id: 'kidstv' }, { liveUrl: null }]);
});

test('a channel id depends on neither the order nor the presence of unrelated sources', async () => {
  const sources = ['Kids TV', 'TV3']
    .flatMap((name) =>
      [`${name}.id`, `${name}.my`, `${name}.es`, 'FW77', 'FW78', '1', '2'].map((id) => [id, name])
    )
    .map(([id, name], index) => createNamedSource(id, name, [`Acara ${index} Pagi`]));
  await assert(
    property(shuffledSubarray(sources), (subset) => {
      for (const group of groupSources(subset)) {
        group.sources.forEach((source) =>
          expect(group.channel.id).toBe(listChannels(source)[0].id)
        );
      }
    }),
    { seed: 20270107 }
  );
});

test.each([
  ['154', 'AXN.id', 'AXN', 'axn'],
  ['FW77', 'KidsTV.id', 'Kids TV', 'kidstv'],
])('merges %s into %s when they have a programme in common', (opaqueId, namedId, name, id) => {
  const sources = [
    createNamedSource(opaqueId, name, ['Serial: Satu', 'Two']),
    createNamedSource(namedId, name, TITLES),
  ];
  expect(listChannels(...sources)).toMatchObject([{ id }]);
  expect(listChannels(...sources.toReversed())).toMatchObject([{ id }]);
});

test.each([
  ['Rio Bravo', 'Shane'],
  ['TBA', 'TBA'],
  ['Westerns', 'Westerns'],
  ['?', 'Shane'],
])('separates same-named sources that list only %j and %j', (firstTitle, secondTitle) => {
  expect(
    listChannels(
      createNamedSource('5b4e', 'Westerns', [firstTitle]),
      createNamedSource('5d4b', 'Westerns', [secondTitle])
    )
  ).toHaveLength(2);
});

test('never merges two countries', () => {
  const sources = ['TV3.my', '7', 'TV3.es'].map((id) => createNamedSource(id, 'TV3', TITLES));
  expect(listChannels(...sources)).toMatchObject([{ id: 'tv3-es' }, { id: 'tv3-my' }]);
});

test.each([
  ['RCTI.id', '101', 'RCTI'],
  ['HBO.id', 'HBOAsia.sg', 'HBO'],
])('merges the catalog sources %s and %s although they disagree', (firstId, secondId, name) => {
  expect(
    listChannels(
      createNamedSource(firstId, name, TITLES),
      createNamedSource(secondId, name, OTHER_TITLES)
    )
  ).toHaveLength(1);
});

test('gives distinct URL-safe ids to names with no Latin letters', () => {
  const expected = { id: expect.stringMatching(/^[\w-]{10}-[\w-]{10}$/) };
  expect(
    listChannels(createNamedSource('1', '湖南卫视'), createNamedSource('2', '浙江卫视'))
  ).toMatchObject([expected, expected]);
});

test('takes a logo from the sources only when the catalog has none', () => {
  const logoUrl = 'https://img.example/logo.png';
  const [hbo, rcti] = listChannels(
    createSource('HBO.id', { logoUrl }),
    createSource('RCTI.id', { logoUrl })
  );
  expect(hbo.logoUrl).toBe(logoUrl);
  expect(rcti.logoUrl).not.toBe(logoUrl);
});

test('refuses too many sources of one name', () => {
  const sources = Array.from({ length: INPUT_LIMITS.sourcesPerChannelName + 1 }, (_, index) =>
    createNamedSource(`${index}`, 'AXN')
  );
  expect(() => groupSources(sources)).toThrow('channel "axn" exceeds the limit');
});
