import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { ConversionError, runFileOperation } from '../errors';
import { INPUT_LIMITS } from '../limits';

const CHUNK_BYTES = 64 * 1024;

function isGzipPath(path: string): boolean {
  return path.toLowerCase().endsWith('.gz');
}

/** Returns a stream of the file's bytes, decompressed when `path` ends in `.gz`. */
export function openInputFile(path: string): Readable {
  const stream = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  return isGzipPath(path) ? stream.compose(createGunzip({ chunkSize: CHUNK_BYTES })) : stream;
}

/** Returns the decompressed size, and stops counting once it exceeds `maxByteCount`. */
async function measureInputFile(path: string, maxByteCount: number): Promise<number> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new ConversionError(`${path}: not a regular file`);
  if (!isGzipPath(path)) return stats.size;

  let byteCount = 0;
  for await (const chunk of openInputFile(path)) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) break;
  }
  return byteCount;
}

/** Runs before parsing, so that a gzip bomb is refused quickly and in constant memory. */
export async function checkInputSize(paths: string[]): Promise<void> {
  let remainingBytes: number = INPUT_LIMITS.byteCount;
  for (const path of paths) {
    remainingBytes -= await runFileOperation(path, () => measureInputFile(path, remainingBytes));
    if (remainingBytes < 0) {
      throw new ConversionError(
        `${path}: the input exceeds the limit of ${INPUT_LIMITS.byteCount} uncompressed bytes`
      );
    }
  }
}
