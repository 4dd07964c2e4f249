import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type TemporaryDirectory = {
  path: string;
  /** Returns the path of the written file. */
  writeFile(name: string, content: string | Buffer): string;
  removeDirectory(): void;
};

export function createTemporaryDirectory(): TemporaryDirectory {
  const path = mkdtempSync(join(tmpdir(), 'feed-test-'));
  return {
    path,
    writeFile(name, content) {
      writeFileSync(join(path, name), content);
      return join(path, name);
    },
    removeDirectory: () => rmSync(path, { recursive: true }),
  };
}

/** The first record is on line 2. */
export function formatXmltv(...records: string[]): string {
  return ['<tv>', ...records, '</tv>'].join('\n');
}

/** Defaults to RCTI at 19:00–20:00 WIB on 7 January 2027. */
export function formatProgrammeElement(
  children: string,
  { channel = 'RCTI.id', start = '202701071900 +0700', stop = '202701072000 +0700' } = {}
): string {
  return `<programme channel="${channel}" start="${start}" stop="${stop}">${children}</programme>`;
}
