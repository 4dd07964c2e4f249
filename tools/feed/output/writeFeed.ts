import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { isSystemError, runFileOperation } from '../errors';
import type { FeedFile } from './serializeFeed';

async function hasContent(path: string, content: Buffer): Promise<boolean> {
  try {
    return content.equals(await readFile(path));
  } catch (error) {
    if (isSystemError(error) && error.code === 'ENOENT') return false;
    throw error;
  }
}

/**
 * Writes every changed file under a temporary name before it renames any, so that a failed write
 * leaves the whole previous feed. An unchanged file keeps its mtime, and therefore its ETag.
 * Returns the number of changed files.
 */
export async function writeFeed(outputDirectory: string, files: FeedFile[]): Promise<number> {
  const stagedFiles: { path: string; temporaryPath: string }[] = [];
  try {
    for (const { relativePath, content } of files) {
      const path = join(outputDirectory, relativePath);
      await runFileOperation(path, async () => {
        if (await hasContent(path, content)) return;
        await mkdir(dirname(path), { recursive: true });
        const temporaryPath = join(dirname(path), `.${randomUUID()}.tmp`);
        stagedFiles.push({ path, temporaryPath });
        await writeFile(temporaryPath, content, { flush: true });
      });
    }
    for (const { path, temporaryPath } of stagedFiles) {
      await runFileOperation(path, () => rename(temporaryPath, path));
    }
    return stagedFiles.length;
  } finally {
    await Promise.all(stagedFiles.map(({ temporaryPath }) => rm(temporaryPath, { force: true })));
  }
}
