import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

interface NativeConfig {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    strings: AndroidConfig.Resources.ResourceXML;
  };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

/** Runs the config plugins as a prebuild does. Gradle merges the libraries' own manifests later. */
function introspectNativeConfig(): NativeConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectNativeConfig();

describe('Android', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const permissions = (android.manifest.manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const listPermissionNames = (isRemoved: boolean): string[] =>
    permissions
      .filter((attributes) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''))
      .sort();

  it('turns off cloud backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('declares only the permissions that the app uses', () => {
    expect(listPermissionNames(false)).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('removes the permissions that libraries add for unused features', () => {
    expect(listPermissionNames(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('asks for the revocable alarm permission only before Android 13', () => {
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
    });
  });

  it('does not register with Firebase', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  it('raises the database limit to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  it('is named Mitsuba', () => {
    expect(android.strings.resources.string).toContainEqual({ $: { name: 'app_name' }, _: 'Mitsuba' });
  });
});

describe('iOS', () => {
  it('is named Mitsuba', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Mitsuba');
  });

  it('explains its use of Face ID', () => {
    expect(ios.infoPlist.NSFaceIDUsageDescription).toBe('Mitsuba uses Face ID to unlock the app.');
  });

  it('leaves storage excluded from backups', () => {
    expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  it('has no push or iCloud entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('follows the language and appearance of the phone', () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleLocalizations: ['en', 'ja'],
      UIUserInterfaceStyle: 'Automatic',
    });
  });

  it('uses the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});
