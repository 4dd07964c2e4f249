import { DecodeStream } from 'encoding-sniffer';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type Readable, type Transform } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { countOccurrences } from '~/domain/text';

import { ConversionError, runFileOperation } from '../errors';
import { INPUT_LIMITS } from '../limits';

/** May stop counting once the count exceeds `maxCount`. */
type CountInFile = (path: string, maxCount: number) => Promise<number>;

const CHUNK_BYTES = 64 * 1024;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const PROGRAMME_TAG = '<programme';

function isGzipPath(path: string): boolean {
  return path.toLowerCase().endsWith('.gz');
}

function pipeStream(source: Readable, transform: Transform): Readable {
  // An error also destroys `transform`, so its reader receives the error.
  return pipeline(source, transform, () => {});
}

function openByteStream(path: string): Readable {
  const stream = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  return isGzipPath(path) ? pipeStream(stream, createGunzip({ chunkSize: CHUNK_BYTES })) : stream;
}

/** Returns the file's text in chunks, decompressed when `path` ends in `.gz`. */
export function openTextStream(path: string): AsyncIterable<string> {
  const decoder = new DecodeStream({ defaultEncoding: 'utf-8' });
  return pipeStream(openByteStream(path), decoder).setEncoding('utf8');
}

async function checkFileType(path: string): Promise<void> {
  if (!(await stat(path)).isFile()) throw new ConversionError(`${path}: not a regular file`);
  const header = await buffer(createReadStream(path, { end: GZIP_SIGNATURE.length - 1 }));
  if (header.equals(GZIP_SIGNATURE) && !isGzipPath(path)) {
    throw new ConversionError(`${path}: the file is gzip-compressed; add ".gz" to its name`);
  }
}

async function countBytes(path: string, maxCount: number): Promise<number> {
  if (!isGzipPath(path)) return (await stat(path)).size;
  let byteCount = 0;
  for await (const chunk of openByteStream(path)) {
    byteCount += chunk.length;
    if (byteCount > maxCount) break;
  }
  return byteCount;
}

async function countProgrammeTags(path: string, maxCount: number): Promise<number> {
  let tagCount = 0;
  let previousSuffix = '';
  for await (const chunk of openTextStream(path)) {
    const text = previousSuffix + chunk;
    tagCount += countOccurrences(text, PROGRAMME_TAG);
    if (tagCount > maxCount) break;
    previousSuffix = text.slice(1 - PROGRAMME_TAG.length);
  }
  return tagCount;
}

async function checkTotal(
  paths: string[],
  countInFile: CountInFile,
  limit: number,
  unit: string
): Promise<void> {
  let remainingCount = limit;
  for (const path of paths) {
    remainingCount -= await runFileOperation(path, () => countInFile(path, remainingCount));
    if (remainingCount < 0) {
      throw new ConversionError(`${path}: the input exceeds the limit of ${limit} ${unit}`);
    }
  }
}

/** Runs before parsing, so that oversized input is refused quickly and in constant memory. */
export async function checkInputFiles(paths: string[]): Promise<void> {
  for (const path of paths) await runFileOperation(path, () => checkFileType(path));
  await checkTotal(paths, countBytes, INPUT_LIMITS.byteCount, 'uncompressed bytes');
  await checkTotal(paths, countProgrammeTags, INPUT_LIMITS.programmeCount, 'programmes');
}
