import { parseProgrammes } from '~/domain/feedRecords';
import { FEED_LIMITS } from '~/domain/limits';

import { serializeChannels, serializeDay } from './serializeFeed';
import { createProgramme } from '../testing/sources';

function createSchedule(programmes, id = 'rcti') {
  return { channel: { id, name: 'RCTI', logoUrl: null, liveUrl: null }, programmes };
}

function listRecords(schedule, date = '2027-01-07') {
  return JSON.parse(serializeDay([schedule], date).content.toString());
}

function getProgrammeId(row, channelId) {
  return listRecords(createSchedule([createProgramme(row)], channelId))[0].id;
}

test('writes UTC times and omits null fields', () => {
  expect(listRecords(createSchedule([createProgramme('12:00- Liga 1')]))).toEqual([
    { id: 'jfLvBn9lb3', channelId: 'rcti', title: 'Liga 1', start: '2027-01-07T12:00:00Z' },
  ]);
});

test('the app reads every field', () => {
  const fields = {
    episodeTitle: 'Final',
    description: 'Laga penentu.',
    category: 'Sports',
    iconUrl: 'https://img.example/a.png',
  };
  const programme = createProgramme('12:00-14:00 Liga 1 (L)', fields);
  expect(parseProgrammes(listRecords(createSchedule([programme])))).toMatchObject([
    { ...fields, title: 'Liga 1', mark: 'live', start: programme.start, end: programme.end },
  ]);
});

test('an id survives a change of end', () => {
  expect(getProgrammeId('12:00-13:00 A')).toBe(getProgrammeId('12:00-14:00 A'));
});

test.each([
  ['12:00- A', 'sctv'],
  ['12:05- A', 'rcti'],
  ['12:00- B', 'rcti'],
])('%s on %s has its own id', (row, channelId) => {
  expect(getProgrammeId(row, channelId)).not.toBe(getProgrammeId('12:00- A', 'rcti'));
});

test.each([
  ['16:30-18:30 A', 1],
  ['16:45- A', 1],
  ['16:00-17:00 A', 0],
])('%s UTC has %i records on the next WIB date', (row, expected) => {
  expect(listRecords(createSchedule([createProgramme(row)]), '2027-01-08')).toHaveLength(expected);
});

test('truncates a long title between characters', () => {
  const [{ title }] = listRecords(createSchedule([createProgramme(`12:00- ${'📺'.repeat(300)}`)]));
  expect(title).toBe(`${'📺'.repeat(FEED_LIMITS.titleLength / 2 - 1)}…`);
});

test('refuses more channels than the app accepts', () => {
  const schedules = Array(FEED_LIMITS.channelCount + 1).fill(createSchedule([]));
  expect(() => serializeChannels(schedules)).toThrow(/^channels.json would exceed .* records/);
});

test('refuses a day file with more brackets than the app accepts', () => {
  const description = '{['.repeat(FEED_LIMITS.descriptionLength / 2);
  const programmeCount = FEED_LIMITS.bracketCount / description.length;
  const programmes = Array(programmeCount).fill(createProgramme('12:00- A', { description }));
  expect(() => listRecords(createSchedule(programmes))).toThrow(
    `limit of ${FEED_LIMITS.bracketCount} "{" and "[" characters`
  );
});

test('refuses a day file larger than the app accepts', () => {
  const description = 'a'.repeat(FEED_LIMITS.descriptionLength);
  const programmeCount = Math.ceil(FEED_LIMITS.replyBytes / description.length);
  const programmes = Array(programmeCount).fill(createProgramme('12:00- A', { description }));
  expect(() => listRecords(createSchedule(programmes))).toThrow(
    /2027-01-07.json would exceed .* bytes/
  );
});
