import { getChannelInitials, sortChannels } from './channels';
import { parseChannels } from './feedRecords';

test('channels are sorted without regard to case, each id once', () => {
  const channels = parseChannels(
    ['TVRI', 'tvOne', 'iNews', 'RCTI', 'TVRI'].map((name) => ({ id: name, name }))
  );
  expect(sortChannels(channels).map(({ name }) => name)).toEqual([
    'iNews',
    'RCTI',
    'tvOne',
    'TVRI',
  ]);
});

test.each([
  ['RCTI', 'RCTI'],
  ['Indosiar', 'IND'],
  ['Trans7', 'T7'],
  ['MNC Sports 2', 'MS2'],
  ['+', ''],
])('the initials of %s are %j', (name, expected) => {
  expect(getChannelInitials(name)).toBe(expected);
});
