import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from '../workspace/expo';
import { ROOT } from '../workspace/folders';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (pattern: string) => readFileSync(join(project, globSync(pattern, { cwd: project })[0]!), 'utf8');
const readManifest = AndroidConfig.Manifest.readAndroidManifestAsync;
const appManifest = () => readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));
const permissionsOf = ({ manifest }) =>
  [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(({ $ }) => $);

beforeAll(async () => {
  // Prebuild edits package.json, so it runs on a copy.
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  const env = { APP_ID: 'org.example.fans', EXPO_PUBLIC_WEB_ORIGIN: 'https://fans.example' };
  await runExpo(['prebuild', '--no-install'], { cwd: project, env });
});

afterAll(() => rmSync(project, { recursive: true }));

test("Android's merged manifest asks only for network access and state", async () => {
  const libraries = globSync('node_modules/{*,@*/*}/android/src/{main,release}/AndroidManifest*.xml', { cwd: ROOT });
  const manifests = [
    await appManifest(),
    ...(await Promise.all(libraries.map((path) => readManifest(join(ROOT, path))))),
  ];
  const declared = manifests.flatMap(permissionsOf);
  const removed = permissionsOf(manifests[0])
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  const granted = new Set(
    declared.map((permission) => permission['android:name']).filter((name) => !removed.includes(name)),
  );

  expect([...granted].sort()).toEqual(['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET']);
});

test('Android neither backs the data up nor copies it to a new phone', async () => {
  const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(await appManifest());
  expect(application['android:allowBackup']).toBe('false');

  const rules = read(`android/app/src/main/res/${application['android:dataExtractionRules']!.slice(1)}.xml`);
  const { 'data-extraction-rules': sections } = await XML.parseXMLAsync(rules);
  for (const section of ['cloud-backup', 'device-transfer']) {
    expect(sections[section][0].exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  }
});

test('iOS has no usage key, and keeps Documents out of backups from launch', () => {
  const settings = read('ios/*/Info.plist');
  expect(settings).toContain('CFBundleIdentifier');
  expect(settings).not.toMatch(/UsageDescription|UIFileSharingEnabled|UIBackgroundModes/);
  expect(read('ios/*/AppDelegate.swift')).toMatch(
    /\.documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*return super\.application/,
  );
});

test('both apps open the scheme and the links of the web origin', async () => {
  expect(read('ios/*/Info.plist')).toContain('<string>creature-reference</string>');
  expect(read('ios/*/*.entitlements')).toContain('applinks:fans.example');
  const filters = AndroidConfig.Manifest.getMainActivityOrThrow(await appManifest())['intent-filter']!;
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'creature-reference' },
      { 'android:scheme': 'https', 'android:host': 'fans.example' },
    ]),
  );
});

test('a web origin with a path is refused by name', async () => {
  const env = { EXPO_PUBLIC_WEB_ORIGIN: 'fans.example/dex' };
  await expect(runExpo(['config'], { cwd: project, env })).rejects.toThrow('EXPO_PUBLIC_WEB_ORIGIN must be an origin');
});
