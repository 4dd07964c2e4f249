import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources, measurePackages, type SourceMap } from './bundleSources';

type PlatformFiles = { bundle: string; assets: { path: string; ext: string }[] };
type ExportMetadata = { fileMetadata: Record<string, PlatformFiles> };

const BUNDLE_DIRECTORY = 'dist/bundles';
const PRINTED_PACKAGE_COUNT = 10;
const FONT_EXTENSIONS = ['ttf', 'otf', 'woff', 'woff2'];
const EXPECTED_FONTS = [
  'Ionicons.ttf',
  'PlusJakartaSans_400Regular.ttf',
  'PlusJakartaSans_600SemiBold.ttf',
  'PlusJakartaSans_800ExtraBold.ttf',
];

function readExportedJson<Value>(relativePath: string): Value {
  const filePath = path.join(BUNDLE_DIRECTORY, relativePath);
  assert(existsSync(filePath), `${filePath} does not exist: run "npm run build:bundles" first`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** An export names each asset after the MD5 hash of its contents. */
function indexInstalledFonts(): Map<string, string> {
  const fontPaths = globSync(`node_modules/{@expo/vector-icons,@expo-google-fonts}/**/*.ttf`);
  return new Map(
    fontPaths.map((fontPath) => [hash('md5', readFileSync(fontPath)), path.basename(fontPath)])
  );
}

function findUnexpectedFonts({ assets }: PlatformFiles): string[] {
  const fontNamesByHash = indexInstalledFonts();
  return assets
    .filter((asset) => FONT_EXTENSIONS.includes(asset.ext))
    .map((asset) => fontNamesByHash.get(path.basename(asset.path)) ?? asset.path)
    .filter((fontName) => !EXPECTED_FONTS.includes(fontName));
}

function formatSize(byteCount: number): string {
  return `${Math.round(byteCount / 1024)} KiB`;
}

function printSizes(platform: string, files: PlatformFiles, sourceMap: SourceMap): void {
  const bundleSize = formatSize(statSync(path.join(BUNDLE_DIRECTORY, files.bundle)).size);
  console.log(`${platform}: the Hermes bundle is ${bundleSize}. Largest packages by source size:`);
  for (const [name, byteCount] of measurePackages(sourceMap).slice(0, PRINTED_PACKAGE_COUNT)) {
    console.log(`${formatSize(byteCount).padStart(10)}  ${name}`);
  }
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const platform of ['android', 'ios']) {
  const files = fileMetadata[platform];
  assert(files, `metadata.json lists no ${platform} bundle`);
  const sourceMap = readExportedJson<SourceMap>(`${files.bundle}.map`);
  // With another path format, findDevelopmentSources would match nothing and the check would pass.
  assert(sourceMap.sources.includes('/index.ts'), `The ${platform} source map lacks /index.ts`);

  printSizes(platform, files, sourceMap);
  for (const file of [
    ...findDevelopmentSources(sourceMap.sources),
    ...findUnexpectedFonts(files),
  ]) {
    console.error(`The ${platform} bundle must not contain ${file}`);
    process.exitCode = 1;
  }
}
