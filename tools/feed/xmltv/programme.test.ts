import { parseProgramme } from './programme';
import { readRecords } from './records';
import { createTemporaryDirectory, formatProgrammeElement, formatXmltv } from '../testing/files';

const directory = createTemporaryDirectory();
afterAll(directory.removeDirectory);

async function parseElement(element) {
  const records = [];
  await readRecords(directory.writeFile('guide.xml', formatXmltv(element)), (record) =>
    records.push(record)
  );
  return parseProgramme(records[0]);
}

test.each([
  ['<title>Persib vs Persija (L)</title>', 'Persib vs Persija (L)'],
  ['<title>Upin \\u0026 Ipin</title>', 'Upin & Ipin'],
  ['<title>\n  Kabar\u00a0 Pagi\t</title>', 'Kabar Pagi'],
  ['<title>Tom &amp;amp; Jerry &#233;</title>', 'Tom &amp; Jerry é'],
  [
    '<title><![CDATA[<b>{{count}}</b>]]> $t(home.title) 100%</title>',
    '<b>{{count}}</b> $t(home.title) 100%',
  ],
  ['<title lang="en">News</title><title lang="id">Berita</title>', 'Berita'],
  ['<title lang="id"/><title lang="en">News</title>', 'News'],
])('reads the title of %j', async (children, expected) => {
  const { programme } = await parseElement(formatProgrammeElement(children));
  expect(programme.title).toBe(expected);
});

test.each([
  ['description', '<desc>Kisah dua sahabat.(n)</desc>', 'Kisah dua sahabat.'],
  ['description', '<desc>(n)</desc>', null],
  ['description', '<desc>NA</desc>', null],
  ['description', '<desc>Sinema</desc>', null],
  ['episodeTitle', '<sub-title>Pulang</sub-title><episode-num>E4</episode-num>', 'Pulang'],
  ['episodeTitle', '<sub-title>Sinema</sub-title>', null],
  ['episodeTitle', '<episode-num system="onscreen">S02E06</episode-num>', 'S2 E6'],
  ['episodeTitle', '<episode-num>E253</episode-num>', 'Episode 253'],
  ['episodeTitle', '<episode-num system="xmltv_ns">0 . 9/12 . 0/1</episode-num>', 'S1 E10'],
  ['episodeTitle', '<episode-num system="xmltv_ns">.0.</episode-num>', 'Episode 1'],
  ['episodeTitle', '<episode-num system="dd_progid">EP0123</episode-num>', null],
  ['category', '<category>Sports</category><category>Football</category>', 'Sports, Football'],
  ['iconUrl', '<icon src="https://img.example/a b.png"/>', 'https://img.example/a%20b.png'],
  [
    'iconUrl',
    '<icon src="http://img.example/a"/><image>https://img.example/b</image>',
    'https://img.example/b',
  ],
  ['iconUrl', '<rating><icon src="https://img.example/pg.png"/></rating>', null],
])('reads the %s of %s', async (fieldName, children, expected) => {
  const { programme } = await parseElement(
    formatProgrammeElement(`<title>Sinema</title>${children}`)
  );
  expect(programme[fieldName]).toBe(expected);
});

test.each([
  ['1/2', 1],
  ['0/1', null],
])('reads clumpidx="%s"', async (clumpidx, expected) => {
  const { programme } = await parseElement(
    `<programme channel="a" start="2027" clumpidx="${clumpidx}"><title>A</title></programme>`
  );
  expect(programme.clumpIndex).toBe(expected);
});

test.each([
  ['missing <title>', '<title> </title>', {}],
  ['missing channel attribute', '<title>A</title>', { channel: '' }],
  ['invalid start "19:00"', '<title>A</title>', { start: '19:00' }],
  ['invalid stop "20270230"', '<title>A</title>', { stop: '20270230' }],
  ['stop "20270106" is before start', '<title>A</title>', { stop: '20270106' }],
  ['malformed character entity', '<title>A&#0;</title>', {}],
  ['disallowed character', '<title>A\u0003</title>', {}],
])('reports %s', async (expected, children, attributes) => {
  const { error } = await parseElement(formatProgrammeElement(children, attributes));
  expect(error).toContain(expected);
});
