import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT = path.join(__dirname, '..');

function expoTool(script: string, ...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [require.resolve(script), ...args, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: PROJECT, env }).toString());
}

const config = expoTool('expo/bin/cli', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

/** The permissions that Android's build merges in from the linked libraries. */
function libraryPermissions(): string[] {
  const linking = (command: string) =>
    expoTool('expo/bin/autolinking', command, '--platform', 'android');
  const folders: string[] = [
    ...Object.values<{ path: string }>(linking('search')).map((linked) => linked.path),
    ...Object.values<{ root: string }>(linking('react-native-config').dependencies).map(
      (linked) => linked.root
    ),
  ];
  return folders
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

const declared = (isBlocked: boolean): string[] =>
  (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name']);
const shortNames = (names: string[]): string[] =>
  [...new Set(names)].map((name) => name.replace('android.permission.', '')).sort();

describe('Android', () => {
  test('backup is off', () => {
    expect(application['android:allowBackup']).toBe('false');
    expect(application['android:fullBackupContent']).toBeUndefined();
  });

  test('unused permissions are blocked', () => {
    expect(shortNames(declared(true))).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('only the network and haptics permissions remain', () => {
    const asked = [...declared(false), ...libraryPermissions()];
    const remaining = asked.filter((name) => !declared(true).includes(name));
    expect(shortNames(remaining)).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']);
  });

  test('the database may grow to 512 MB', () => {
    const key = 'AsyncStorage_db_size_in_MB';
    const sizes = android.gradleProperties.filter((line: { key?: string }) => line.key === key);
    expect(sizes).toEqual([{ type: 'property', key, value: '512' }]);
  });
});

describe('iOS', () => {
  test('the app adopts the scene life cycle, without which a build by Xcode 27 does not launch', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('the file chooser adds no iCloud entitlement', () => {
    expect(ios.entitlements ?? {}).toEqual({});
  });

  test('storage is excluded from backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('there is no Face ID text, nor any other permission text', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      []
    );
  });
});
