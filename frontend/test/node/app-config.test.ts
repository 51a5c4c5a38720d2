import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The native files that a build would get, worked out by Expo with no SDK installed. */
async function introspect(apiUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expo, 'config', '--type', 'introspect', '--json'],
    {
      cwd: fileURLToPath(new URL('../..', import.meta.url)),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', MILLWRIGHT_API_URL: apiUrl },
    },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (removed: boolean) =>
    (manifest['uses-permission'] as { $: Record<string, string> }[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort();
  return {
    ios,
    gradle: android.gradleProperties,
    application: manifest.application[0].$,
    asked: permissions(false),
    removed: permissions(true),
  };
}

describe('the phone builds', () => {
  let secure: Awaited<ReturnType<typeof introspect>>;
  let plain: typeof secure;
  beforeAll(async () => {
    [secure, plain] = await Promise.all([
      introspect('https://cmms.example/api'),
      introspect('http://cmms.example:3000/api'),
    ]);
  }, 120_000);

  test('iOS explains each permission in the app’s own words, and asks for no others', () => {
    const texts = Object.entries(secure.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(texts.map(([key]) => key.replace('UsageDescription', '')).sort()).toEqual([
      'NFCReader',
      'NSCamera',
      'NSFaceID',
      'NSLocalNetwork',
      'NSPhotoLibrary',
    ]);
    for (const [, text] of texts) expect(text).toMatch(/^Millwright /);
  });

  test('iOS is entitled to NFC tags, and not to push', () => {
    expect(secure.ios.entitlements).toEqual({ 'com.apple.developer.nfc.readersession.formats': ['TAG'] });
  });

  test('Android asks for what the app uses, and drops the template’s defaults', () => {
    expect(secure.asked).toEqual([
      'ACCESS_LOCAL_NETWORK',
      'CAMERA',
      'INTERNET',
      'NFC',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
    expect(secure.removed).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']));
    expect(secure.application['android:allowBackup']).toBe('false');
  });

  test('Android’s storage cap is raised', () => {
    expect(secure.gradle).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('plain HTTP is allowed only in a build made for such a server', () => {
    expect(secure.application['android:usesCleartextTraffic']).toBe('false');
    expect(secure.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    expect(plain.application['android:usesCleartextTraffic']).toBe('true');
    expect(Object.keys(plain.ios.infoPlist.NSAppTransportSecurity.NSExceptionDomains)).toEqual([
      'cmms.example',
    ]);
  });
});
