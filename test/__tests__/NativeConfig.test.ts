import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../..');
const ALLOWED = /^android\.permission\.(INTERNET|ACCESS_NETWORK_STATE|VIBRATE)$/;

describe.each(['.', 'dev'])('the native projects configured from %s', (entry) => {
  let android;
  let ios;

  beforeAll(() => {
    const printed = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: join(ROOT, entry),
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      }
    );
    ({ android, ios } = JSON.parse(printed)._internal.modResults);
  });

  test('turn backup and device transfer off', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('ask Android for nothing beyond the network and vibration', () => {
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(asked).toContain('android.permission.INTERNET');
    expect(asked.filter((name) => !ALLOWED.test(name))).toEqual([]);
  });

  test('ask iOS for no permission, entitlement or background mode', () => {
    expect(
      Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))
    ).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });
});

// Introspection skips the steps that write files, so this one is run by itself.
test('the extraction rules exclude the database from cloud backup and device transfer', async () => {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'casefork-android-'));
  const config = jest.requireActual(join(ROOT, 'plugins/withoutBackup'))({
    name: 'Casefork',
    slug: 'casefork',
  });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  const rules = readFileSync(
    join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
    'utf8'
  );
  rmSync(platformProjectRoot, { recursive: true });

  expect(rules).not.toContain('<include');
  for (const section of ['cloud-backup', 'device-transfer']) {
    expect(rules.split(section)[1]).toContain('<exclude domain="database" path="." />');
  }
});
