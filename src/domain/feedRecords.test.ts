import { parseChannels, parseProgrammes } from './feedRecords';
import { FEED_LIMITS } from './limits';
import { createRecord, parseWib } from '../../test/sampleFeed';

const RECORD = createRecord('valid', 'rcti', 'Berita', '19:00', '20:00');
const parseWith = (changes) => parseProgrammes([{ ...RECORD, ...changes }])[0];

test.each([
  '2027-01-07T12:00:00Z',
  '2027-01-07T12:00:00.000Z',
  '2027-01-07T19:00:00+07:00',
  '2027-01-07T08:30-0330',
  '2027-01-07T12:00:00',
])('the start %s is 12:00 UTC', (start) => {
  expect(parseWith({ start }).start).toBe(Date.UTC(2027, 0, 7, 12));
});

test.each([undefined, null])('with the end %s, a 19:00 programme ends at 19:30', (end) => {
  expect(parseWith({ end }).end).toBe(parseWib('19:30'));
});

test.each([
  { id: '' },
  { id: 7 },
  { id: 'x'.repeat(FEED_LIMITS.idLength + 1) },
  { channelId: null },
  { title: '  ' },
  { start: 'besok' },
  { start: 1799323200000 },
  { start: '2026-02-30T12:00:00Z' },
  { start: '2026-02-30T12:00:00.000Z' },
  { start: '2027-01-06' },
  { end: RECORD.start },
  { end: '2027-01-07T25:00:00Z' },
])('invalid record %# is dropped alone', (changes) => {
  expect(parseProgrammes([{ ...RECORD, id: 'invalid', ...changes }, null, RECORD])).toMatchObject([
    { id: 'valid' },
  ]);
});

test('unknown fields and unusable optional fields are ignored', () => {
  expect(parseWith({ rating: 'SU', description: 7, iconUrl: 'http://example.com/a.png' })).toEqual(
    parseWith({})
  );
});

test('text over its limit is truncated, and a URL over its limit is dropped', () => {
  const text = 'x'.repeat(20_000);
  const programme = parseWith({
    title: text,
    description: text,
    iconUrl: `https://example.com/${text}`,
  });
  expect(programme.title).toHaveLength(FEED_LIMITS.titleLength);
  expect(programme.description).toHaveLength(FEED_LIMITS.descriptionLength);
  expect(programme.iconUrl).toBeNull();
});

test.each([
  undefined,
  'http://rcti.tv',
  'https://',
  'https:///live',
  'https://?live',
  'rcti.tv',
  'https://rcti.tv@example.com',
])('the live URL %s is treated as absent', (liveUrl) => {
  expect(parseChannels([{ id: 'rcti', name: 'RCTI', liveUrl }])).toMatchObject([{ liveUrl: null }]);
});
