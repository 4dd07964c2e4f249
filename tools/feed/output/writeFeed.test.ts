import { readdirSync, readFileSync, statSync, utimesSync } from 'node:fs';

import { writeFeed } from './writeFeed';
import { createTemporaryDirectory } from '../testing/files';

const FILES = [
  { relativePath: 'channels.json', content: Buffer.from('new') },
  { relativePath: 'days/2027-01-07.json', content: Buffer.from('new') },
];

let directory;
beforeEach(() => {
  directory = createTemporaryDirectory();
});
afterEach(() => directory.removeDirectory());

test('replaces a changed file by a rename', async () => {
  const path = directory.writeFile('channels.json', 'old');
  const previousInode = statSync(path).ino;
  await writeFeed(directory.path, FILES);
  expect(readFileSync(path, 'utf8')).toBe('new');
  expect(statSync(path).ino).not.toBe(previousInode);
});

test('keeps the mtime of an unchanged file', async () => {
  const path = directory.writeFile('channels.json', 'new');
  utimesSync(path, 1, 1);
  expect(await writeFeed(directory.path, FILES)).toBe(1);
  expect(statSync(path).mtimeMs).toBe(1000);
});

test('keeps the files that it did not write', async () => {
  directory.writeFile('index.html', '');
  await writeFeed(directory.path, FILES);
  expect(readdirSync(directory.path)).toEqual(['channels.json', 'days', 'index.html']);
});

test('a failed write changes no file and leaves no temporary file', async () => {
  const path = directory.writeFile('channels.json', 'old');
  directory.writeFile('days', 'not a directory');
  await expect(writeFeed(directory.path, FILES)).rejects.toThrow('2027-01-07.json');
  expect(readFileSync(path, 'utf8')).toBe('old');
  expect(readdirSync(directory.path)).toEqual(['channels.json', 'days']);
});
