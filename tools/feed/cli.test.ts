import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CATALOG } from './channels/catalog';
import { runCli } from './cli';
import { createTemporaryDirectory, formatProgrammeElement, formatXmltv } from './testing/files';

const NOW = Date.parse('2027-01-07T00:10:00+07:00');
const CATALOG_IDS = CATALOG.map(({ id }) => id);
const XMLTV = formatXmltv(
  '<channel id="RCTI.id"><url>https://aggregator.example/</url></channel>',
  '<channel id="AXN.id"><url>https://aggregator.example/</url></channel>',
  '<channel id="Empty.id"/>',
  formatProgrammeElement('<title>Sinetron</title>'),
  formatProgrammeElement('<title>Sinetron</title>', { channel: 'RCTI.HD.id' }),
  formatProgrammeElement('<title>Serial</title>', { channel: 'AXN.id' }),
  formatProgrammeElement('')
);

let directory;
beforeEach(() => {
  directory = createTemporaryDirectory();
});
afterEach(() => directory.removeDirectory());

function convertText(xmltv, ...options) {
  return runCli(
    [directory.writeFile('guide.xml', xmltv), '--output', directory.path, ...options],
    NOW
  );
}

function readFeedFile(relativePath) {
  return JSON.parse(readFileSync(join(directory.path, relativePath), 'utf8'));
}

test('writes yesterday in WIB through 13 days after today', async () => {
  await convertText(XMLTV);
  const names = readdirSync(join(directory.path, 'days'));
  expect([names.length, names[0], names.at(-1)]).toEqual([
    15,
    '2027-01-06.json',
    '2027-01-20.json',
  ]);
  expect(readFeedFile('days/2027-01-20.json')).toEqual([]);
});

test('writes one schedule for each channel', async () => {
  await convertText(XMLTV);
  expect(readFeedFile('days/2027-01-07.json')).toMatchObject([
    { channelId: 'axn', title: 'Serial' },
    {
      channelId: 'rcti',
      title: 'Sinetron',
      start: '2027-01-07T12:00:00Z',
      end: '2027-01-07T13:00:00Z',
    },
  ]);
});

test.each([
  ['the catalog and the channels with programmes', [], [...CATALOG_IDS, 'axn']],
  ['only the catalog with --catalog-only', ['--catalog-only'], CATALOG_IDS],
])('lists %s', async (_, options, expected) => {
  await convertText(XMLTV, ...options);
  expect(readFeedFile('channels.json').map(({ id }) => id)).toEqual(expected.toSorted());
});

test('takes a live URL from the catalog alone', async () => {
  await convertText(XMLTV);
  const channels = readFeedFile('channels.json');
  expect(channels).toContainEqual({ id: 'axn', name: 'AXN' });
  expect(channels.find(({ id }) => id === 'rcti').liveUrl).toBe('https://www.rcti.tv/');
});

test("the channel's name does not end a programme with no stop", async () => {
  await convertText(
    formatXmltv(
      formatProgrammeElement('<title>Berita</title>', { start: '202701071730 +0700', stop: '' }),
      formatProgrammeElement('<title>RCTI</title>', { start: '202701071800 +0700', stop: '' }),
      formatProgrammeElement('<title>Sinetron</title>')
    )
  );
  expect(readFeedFile('days/2027-01-07.json')).toMatchObject([
    { title: 'Berita', end: '2027-01-07T12:00:00Z' },
    { title: 'Sinetron' },
  ]);
});

test('a second run produces the same bytes', async () => {
  await convertText(XMLTV);
  expect((await convertText(XMLTV)).message).toContain('0 of 16 files changed');
});

test('summarizes channels, dates and drops', async () => {
  const { exitCode, message } = await convertText(XMLTV);
  expect(exitCode).toBe(0);
  expect(message).toContain(' 2  written with programmes');
  expect(message).toContain(' 2  days/2027-01-07.json');
  expect(message).toContain(' 1  duplicate');
  expect(message).toContain(' 1  invalid record');
  expect(message).toContain('guide.xml:8: <programme> skipped: missing <title>');
});

test.each([
  [
    'a truncated file',
    XMLTV.replaceAll('Sinetron', 'Berita').slice(0, -20),
    /guide.xml:8: truncated/,
  ],
  [
    'expired programmes',
    XMLTV.replaceAll('2027', '2026'),
    /guide.xml: no programme in the range.*\n.*covers 2026-01-07/,
  ],
  [
    'only placeholders',
    formatXmltv(formatProgrammeElement('<title>RCTI</title>')),
    /1 {2}placeholder/,
  ],
])('fails on %s and keeps the previous feed', async (_, xmltv, expected) => {
  await convertText(XMLTV);
  const previousDay = readFeedFile('days/2027-01-07.json');
  expect(await convertText(xmltv)).toEqual({
    exitCode: 1,
    message: expect.stringMatching(expected),
  });
  expect(readFeedFile('days/2027-01-07.json')).toEqual(previousDay);
});

test.each([
  ['--output feed', 'at least one FILE is required'],
  ['guide.xml', '--output is required'],
  ['guide.xml --output feed --start-date 2027-02-30', 'invalid --start-date "2027-02-30"'],
  ['guide.xml --output feed --start-date 07/01/2027', 'invalid --start-date "07/01/2027"'],
  ['guide.xml --outptu feed', "Unknown option '--outptu'"],
])('rejects the arguments %j', async (args, expected) => {
  expect(await runCli(args.split(' '), NOW)).toEqual({
    exitCode: 2,
    message: expect.stringContaining(expected),
  });
});

test('prints the usage for --help', async () => {
  expect(await runCli(['--help'], NOW)).toEqual({
    exitCode: 0,
    message: expect.stringMatching(/^Usage:/),
  });
});
