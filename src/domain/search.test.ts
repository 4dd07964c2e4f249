import { listGenreProgrammes, listOtherAirings, searchChannels, searchProgrammes } from './search';
import { createFakeGuide } from '../../test/fakes/fakeGuide';
import { createRecord, parseWib, TODAY } from '../../test/sampleFeed';

const NOW = parseWib('20:15');
const guide = createFakeGuide({
  [TODAY]: [
    createRecord('ended', 'trans7', 'MotoGP', '19:00', '20:15'),
    createRecord('current', 'trans7', 'MotoGP', '20:15'),
    createRecord('match', 'indosiar', 'Liga 1', '21:00', '23:00', {
      episodeTitle: 'Persija vs PSM',
    }),
    createRecord('cooking', 'rcti', 'Tips Memasak', '21:00'),
    createRecord('cartoon', 'rcti', 'Pokémon', '22:00'),
    createRecord('sermon', 'rcti', "Khotbah Jum'at", '23:00'),
  ],
  '2027-01-13': [createRecord('seventhDay', 'rcti', 'Moto GP', '2027-01-13 14:00')],
});
const listIds = (items) => items.map(({ id }) => id);

test.each([
  ['moto gp', ['current', 'seventhDay']],
  ['motogp', ['current', 'seventhDay']],
  ['psm persija', ['match']],
  ['  LIGA   persi ', ['match']],
  ['sija', ['match']],
  ['psm', ['match']],
  ['persija arema', []],
  ['pokemon', ['cartoon']],
  ['mémasak', ['cooking']],
  ['jumat', ['sermon']],
  ['(liga* \\', ['match']],
  ...['(', '*', '\\', '.*', '[a-z]+', '|', ' ', ''].map((query) => [query, []]),
])('the query %j finds the programmes %j', (query, expectedIds) => {
  expect(listIds(searchProgrammes(guide, query, NOW))).toEqual(expectedIds);
});

test.each([
  ['trans 7', ['trans7']],
  ['TRANS-7', ['trans7']],
  ['i', ['indosiar', 'rcti']],
  ['*', []],
])('the query %j finds the channels %j', (query, expectedIds) => {
  expect(listIds(searchChannels(guide, query))).toEqual(expectedIds);
});

test('a genre lists its current and upcoming programmes in start order', () => {
  expect(listIds(listGenreProgrammes(guide, 'motorsport', NOW))).toEqual(['current', 'seventhDay']);
});

test('other airings exclude the programme itself and ended ones', () => {
  const [programme] = searchProgrammes(guide, 'motogp', NOW);
  expect(listIds(listOtherAirings(guide, programme, NOW))).toEqual(['seventhDay']);
});
