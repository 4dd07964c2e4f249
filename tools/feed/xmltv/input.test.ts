import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { INPUT_LIMITS } from '../limits';
import { readInput } from './input';
import { createTemporaryDirectory, formatProgrammeElement, formatXmltv } from '../testing/files';

const PROGRAMME = formatProgrammeElement('<title>Café</title>');
const XMLTV = formatXmltv(PROGRAMME);
const OVERSIZED_TEXT = 'a'.repeat(2 * INPUT_LIMITS.recordLength);

const directory = createTemporaryDirectory();
afterAll(directory.removeDirectory);

test.each([
  ['undeclared.xml', XMLTV],
  ['bom.xml', `\ufeff${XMLTV}`],
  ['utf16.xml', Buffer.from(`\ufeff${XMLTV}`, 'utf16le')],
  ['latin1.xml', Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${XMLTV}`, 'latin1')],
  ['compressed.xml.gz', gzipSync(XMLTV)],
])('decodes %s', async (name, content) => {
  const { sources } = await readInput([directory.writeFile(name, content)]);
  expect(sources[0].programmes[0].title).toBe('Café');
});

test('skips and counts invalid records, and keeps the others', async () => {
  const path = directory.writeFile(
    'guide.xml',
    formatXmltv('<channel/>', formatProgrammeElement(''), PROGRAMME)
  );
  expect(await readInput([path])).toMatchObject({
    sources: [{ programmes: [{ title: 'Café' }] }],
    invalidChannelCount: 1,
    invalidProgrammeCount: 1,
    recordErrors: [
      `${path}:2: <channel> skipped: missing id attribute`,
      `${path}:3: <programme> skipped: missing <title>`,
    ],
  });
});

test('applies a <channel> that follows its programmes', async () => {
  const channel = '<channel id="RCTI.id"><display-name>RCTI HD</display-name></channel>';
  const { sources } = await readInput([
    directory.writeFile('guide.xml', formatXmltv(PROGRAMME, channel)),
  ]);
  expect(sources).toMatchObject([{ displayNames: ['RCTI HD'], programmes: [{ title: 'Café' }] }]);
});

test.each([
  ['cut-in-tag.xml', `<tv>\n${PROGRAMME}\n<programme sta`, ':3: truncated file'],
  ['cut-after-record.xml', `<tv>\n${PROGRAMME}`, ':2: truncated file'],
  ['cut.xml.gz', gzipSync(XMLTV).subarray(0, 40), ': invalid gzip data: unexpected end of file'],
  ['cut-in-cdata.xml', '<tv>\n<channel><![CDATA[A\nB', ':3: truncated file'],
  ['gzip.xml', gzipSync(XMLTV), ': the file is gzip-compressed; add ".gz" to its name'],
  ['empty.xml', '', ':1: not an XMLTV file'],
  ['json.xml', '{"error":404}', ':1: not an XMLTV file'],
  ['html.xml', '<!DOCTYPE html>\n<html></html>', ':2: not an XMLTV file: the root is <html>'],
  ['mismatched.xml', formatXmltv(formatProgrammeElement('<title>A</desc>')), ':2: malformed XML'],
  ['concatenated.xml', `${XMLTV}\n${XMLTV}`, ':4: malformed XML'],
  [
    'entity.xml',
    `<!DOCTYPE tv [<!ENTITY a "b"><!ENTITY c "&a;&a;">]>${XMLTV}`,
    ':1: entity declarations',
  ],
  ['long-text.xml', formatXmltv(formatProgrammeElement(OVERSIZED_TEXT)), ':2: a record exceeds'],
  ['long-attribute.xml', formatXmltv(`<channel id="${OVERSIZED_TEXT}"/>`), ':2: a record exceeds'],
  ['long-comment.xml', formatXmltv(`<!--${OVERSIZED_TEXT}-->`), ':2: a record exceeds'],
])('refuses %s with its path and the cause', async (name, content, expected) => {
  const path = directory.writeFile(name, content);
  await expect(readInput([path])).rejects.toThrow(`${path}${expected}`);
});

test('reads an unescaped ampersand as text', async () => {
  const content = formatXmltv(formatProgrammeElement('<title>Tom & Jerry</title>'), PROGRAMME);
  const { sources } = await readInput([directory.writeFile('guide.xml', content)]);
  expect(sources[0].programmes).toMatchObject([{ title: 'Tom & Jerry' }, { title: 'Café' }]);
});

test('refuses a missing file', async () => {
  await expect(readInput([`${directory.path}/missing.xml`])).rejects.toThrow('missing.xml: ENOENT');
});

test('refuses a gzip bomb', async () => {
  const memberBytes = 1024 * 1024;
  const members = Array(INPUT_LIMITS.byteCount / memberBytes + 1).fill(
    gzipSync(Buffer.alloc(memberBytes))
  );
  const path = directory.writeFile('bomb.xml.gz', Buffer.concat(members));
  await expect(readInput([path])).rejects.toThrow(
    `limit of ${INPUT_LIMITS.byteCount} uncompressed bytes`
  );
});

test('applies the size limit to the total of all files', async () => {
  const path = directory.writeFile('sparse.xml', '');
  truncateSync(path, INPUT_LIMITS.byteCount / 2 + 1);
  await expect(readInput([path, path])).rejects.toThrow('uncompressed bytes');
});

test.each(['utf8', 'utf16le'])(
  'refuses too many programmes in %s before parsing',
  async (encoding) => {
    // The parser would refuse this content for its missing root element.
    const content = `\ufeff${'<programme/>'.repeat(INPUT_LIMITS.programmeCount + 1)}`;
    const path = directory.writeFile('guide.xml', Buffer.from(content, encoding));
    await expect(readInput([path])).rejects.toThrow(
      `${path}: the input exceeds the limit of ${INPUT_LIMITS.programmeCount} programmes`
    );
  }
);

test('refuses a partly read gzip file without an unhandled stream error', async () => {
  const content = `<html>${randomBytes(1024 * 1024).toString('hex')}`;
  const path = directory.writeFile('html.xml.gz', gzipSync(content));
  await expect(readInput([path])).rejects.toThrow('not an XMLTV file');
});

test('refuses too many channel ids', async () => {
  const channels = Array.from(
    { length: INPUT_LIMITS.sourceCount + 1 },
    (_, index) => `<channel id="${index}"/>`
  );
  const path = directory.writeFile('guide.xml', formatXmltv(...channels));
  await expect(readInput([path])).rejects.toThrow(
    `limit of ${INPUT_LIMITS.sourceCount} channel ids`
  );
});
