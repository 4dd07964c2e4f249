import { parseBroadcastMark } from './broadcastMark';

test.each([
  'Liga 1 (L)',
  'Liga 1(L)',
  'Liga 1 [L]',
  'Liga 1 (Live)',
  '[LIVE] Liga 1',
  'Liga 1 - Live',
  'Liga 1 – Live',
  'LIVE - Liga 1',
  'Live: Liga 1',
  'Siaran Langsung Liga 1',
  'Siaran Langsung: Liga 1',
  'Liga 1 Siaran Langsung',
  'Liga 1 (Siaran Langsung)',
  'LIVE - Liga 1 (L)',
])('"%s" is live', (publishedTitle) => {
  expect(parseBroadcastMark(publishedTitle)).toEqual({ title: 'Liga 1', mark: 'live' });
});

test.each([
  'Liga 1 (R)',
  'Liga 1 [R]',
  'Liga 1 (Rr)',
  'Liga 1 (Rerun)',
  'Liga 1 Rerun',
  'Rerun: Liga 1',
  'Liga 1 (Delay)',
  'Liga 1 - Delay',
  'Replay: Liga 1',
  'Siaran Ulang Liga 1',
  'Liga 1 (Siaran Ulang)',
  'Liga 1 - Tayangan Ulang',
  'Siaran Tunda: Liga 1',
])('"%s" is a replay', (publishedTitle) => {
  expect(parseBroadcastMark(publishedTitle)).toEqual({ title: 'Liga 1', mark: 'replay' });
});

test.each(['Liga 1 (L) (R)', 'Liga 1 (R) (L)', 'Liga 1 - Live (R)', 'Liga 1 Rerun (L)'])(
  'the replay mark takes precedence in "%s"',
  (publishedTitle) => {
    expect(parseBroadcastMark(publishedTitle)).toEqual({ title: 'Liga 1', mark: 'replay' });
  }
);

test.each([
  ['Roma vs Lazio : [LIVE] Serie A', 'Roma vs Lazio : Serie A'],
  ['Serie A (LIVE) Roma vs Lazio', 'Serie A Roma vs Lazio'],
  ['Serie A (LIVE) - Roma vs Lazio', 'Serie A - Roma vs Lazio'],
  ['Serie A (L): Roma vs Lazio', 'Serie A: Roma vs Lazio'],
  ['NBA 2024/25 Live', 'NBA 2024/25'],
  ['Premier League LIVE', 'Premier League'],
  ['Comedy Night Live (L)', 'Comedy Night Live'],
])('only the mark is removed from "%s"', (publishedTitle, title) => {
  expect(parseBroadcastMark(publishedTitle)).toEqual({ title, mark: 'live' });
});

test.each([
  'Ikatan Cinta',
  'Live With My Ketos',
  'A Reason To Live',
  'Comedy Night Live',
  'Langsung Deal',
  'Liverpool',
  'Everton - Liverpool',
  'Live-Action Heroes',
  'Noah: Live in Bandung',
  'Selamat Ulang Tahun',
  'Instant Replay',
  'Bocah Ngapa(K) Ya',
  'Dilan (2018)',
])('"%s" has no mark', (title) => {
  expect(parseBroadcastMark(title)).toEqual({ title, mark: null });
});

test.each([
  ['(L)', 'live'],
  ['Siaran Langsung', 'live'],
  ['- Rerun', 'replay'],
])('"%s" is kept, because the title would be empty', (title, mark) => {
  expect(parseBroadcastMark(title)).toEqual({ title, mark });
});
