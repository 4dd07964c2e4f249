/** Metro writes each source as a path from the project root, with a leading slash. */
export type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) =>
    /^\/(dev|test|tools|bench|e2e)\/|^\/src\/.*\.test\.tsx?$/.test(source)
  );
}

/** Returns the innermost package of `source`, or `(app)` for a file outside node_modules. */
function getPackageName(source: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? '(app)';
}

/** Returns the bytes of source text per package, largest first. */
export function measurePackages({ sources, sourcesContent }: SourceMap): [string, number][] {
  const byteCounts = new Map<string, number>();
  sources.forEach((source, index) => {
    const packageName = getPackageName(source);
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? '');
    byteCounts.set(packageName, (byteCounts.get(packageName) ?? 0) + byteCount);
  });
  return [...byteCounts].sort(([, left], [, right]) => right - left);
}
