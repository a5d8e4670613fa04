import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

/** Without these, Android 12 and later may deliver a reminder an hour late. */
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const names = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return mod;
  });

const withoutFirebaseRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Makes local reminders punctual and turns off the remote push that expo-notifications sets up. */
const withLocalNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [withExactAlarms, withoutFirebaseRegistration, withoutPushEntitlement]);

export default withLocalNotifications;
