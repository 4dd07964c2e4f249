import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { NOTIFICATION_ICON_NAME, USER_STORAGE_ID } from '~/services/native/resourceNames';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
].map((name) => `android.permission.${name}`);

const EXPECTED_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that removes it from a release. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

/** The QR code of `npm run dev` opens a development build through the second scheme. */
const EXPECTED_SCHEMES = ['jamtayang', 'exp+jamtayang'];

function runExpo(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function assertFileIncludes(filePath: string, expectedText: string): void {
  assert(
    readFileSync(filePath, 'utf8').includes(expectedText),
    `${filePath} lacks ${expectedText}`
  );
}

function readMatches(filePath: string, pattern: RegExp): string[] {
  return readFileSync(filePath, 'utf8').match(pattern) ?? [];
}

/** Gradle merges these into the app's manifest. Manifests inside Maven artifacts are not covered. */
function listLibraryPermissions(): string[] {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap(
    (manifestPath) => readMatches(manifestPath, /(?<=<uses-permission[^>]*android:name=")[^"]+/g)
  );
}

function checkPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function checkNotifeeRepository(androidDirectory: string): void {
  const propertiesPath = path.join(androidDirectory, 'gradle.properties');
  const repositoryPaths = readMatches(propertiesPath, /(?<=extraMavenRepos=.*"url":")[^"]+/g);
  assert(
    repositoryPaths.some((repositoryPath) =>
      existsSync(path.resolve(androidDirectory, 'app', repositoryPath, 'app/notifee/core'))
    ),
    'No repository in android.extraMavenRepos contains app.notifee:core'
  );
}

function checkAndroidResources(resourceDirectory: string): void {
  const iconPath = path.join(resourceDirectory, `drawable-xxxhdpi/${NOTIFICATION_ICON_NAME}.png`);
  assert(existsSync(iconPath), `${iconPath} does not exist`);
  assertFileIncludes(
    path.join(resourceDirectory, 'raw/notification_icon_keep.xml'),
    `tools:keep="@drawable/${NOTIFICATION_ICON_NAME}"`
  );
  for (const rulesPath of ['xml/backup_rules.xml', 'xml/data_extraction_rules.xml']) {
    assertFileIncludes(path.join(resourceDirectory, rulesPath), `path="mmkv/${USER_STORAGE_ID}"`);
  }
}

async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const manifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  checkPermissions(await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  for (const scheme of EXPECTED_SCHEMES) assertFileIncludes(manifestPath, `scheme="${scheme}"`);
  assertFileIncludes(manifestPath, 'fullBackupContent="@xml/backup_rules"');
  assertFileIncludes(manifestPath, 'dataExtractionRules="@xml/data_extraction_rules"');
  checkNotifeeRepository(androidDirectory);
  checkAndroidResources(path.join(androidDirectory, 'app/src/main/res'));
}

function checkUsageTranslations(targetDirectory: string, usageKey: string): void {
  const [english, indonesian] = ['en', 'id'].map((language) => {
    const stringsPath = path.join(
      targetDirectory,
      `Supporting/${language}.lproj/InfoPlist.strings`
    );
    return readMatches(stringsPath, new RegExp(`(?<="${usageKey}" = ")[^"]+`))[0];
  });
  assert(
    english && indonesian && english !== indonesian,
    `${usageKey} needs a text in en and in id`
  );
}

function checkIosProject(targetDirectory: string): void {
  const plistPath = path.join(targetDirectory, 'Info.plist');
  const usageKeys = readMatches(plistPath, /NS\w+UsageDescription/g).filter(
    (key) => key !== DEV_CLIENT_USAGE_KEY
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const usageKey of usageKeys) checkUsageTranslations(targetDirectory, usageKey);
  for (const scheme of EXPECTED_SCHEMES)
    assertFileIncludes(plistPath, `<string>${scheme}</string>`);
  assertFileIncludes(plistPath, '<string>processing</string>');
  assertFileIncludes(plistPath, '<string>com.expo.modules.backgroundtask.processing</string>');
}

async function checkNativeProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'jamtayang-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction'
    );
    runExpo(['prebuild', '--no-install'], projectDirectory);
    await checkAndroidProject(path.join(projectDirectory, 'android'));
    checkIosProject(path.join(projectDirectory, 'ios/JamTayang'));
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  console.log('The Android and iOS projects have the expected configuration.');
  runExpo(['install', '--check'], '.');
}

checkNativeProjects().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
