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
  ['CNN.tr', 'CNN Türk', 'cnnturk', 'CNN Türk'],
  ['SPOTV.id', 'SPOTV', 'spotv', 'SPOTV'],
  ['SPOTV2.id', 'SPOTV2', 'spotv2', 'SPOTV 2'],
  ['MNCSports.id', 'MNC Sports', 'mncsports', 'MNC Sports'],
  ['MNCSports2.id', 'MNC Sports 2', 'mncsports2', 'MNC Sports 2'],
  ['201', 'RCTI World', 'rctiworld', 'RCTI World'],
  ['202', 'RCTI+', 'rctiplus', 'RCTI+'],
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

test.each([
  ['agree on a programme', ['Serial: Satu', ...OTHER_TITLES.slice(1)]],
  ['differ only by placeholders', TITLES.map(() => 'AXN')],
])('merges same-named sources that %s', (_, titles) => {
  expect(
    listChannels(
      createNamedSource('AXN.id', 'AXN', titles),
      createNamedSource('154', 'AXN', TITLES)
    )
  ).toHaveLength(1);
});

test('gives distinct URL-safe ids to names with no Latin letters', () => {
  const expected = { id: expect.stringMatching(/^[\w-]{10}$/) };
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
