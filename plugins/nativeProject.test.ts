import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const PROJECT = path.join(__dirname, '..');
const copy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const generated = (file: string): string => readFileSync(path.join(copy, file), 'utf8');

// Prebuild only writes text from Expo's template, so it needs neither platform's SDK.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(PROJECT, name), path.join(copy, name), { recursive: true });
  symlinkSync(path.join(PROJECT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(copy, { recursive: true }));

// Expo writes no iOS project on Windows.
(process.platform === 'win32' ? test.skip : test)('on iOS a scene opens the window', () => {
  const folder = 'ios/MemeCoinTradingSimulator';
  expect(generated(`${folder}/Info.plist`)).toContain('EXExpoAppSceneDelegate');
  expect(generated(`${folder}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
  expect(generated(`${folder}/AppDelegate.swift`)).not.toContain('UIWindow(frame:');
});

test('the rules that Android’s manifest names keep everything from backup and transfer', async () => {
  const main = 'android/app/src/main';
  const [, rules] = /dataExtractionRules="@([^"]+)"/.exec(
    generated(`${main}/AndroidManifest.xml`)
  )!;
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  expect(await XML.parseXMLAsync(generated(`${main}/res/${rules}.xml`))).toEqual({
    'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
  });
});
