import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.mitsuba';
const PRIMARY_COLOR = '#437251';
const FACE_ID_TEXT = {
  en: 'Mitsuba uses Face ID to unlock the app.',
  ja: 'アプリのロック解除にFace IDを使用します。',
};

/** Libraries and the project template declare these, but the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** `repositoryPath` leads from the Expo project root, against which Expo resolves paths, to this directory. */
export function createAppConfig(repositoryPath: string): ExpoConfig {
  const getAssetPath = (name: string): string => `${repositoryPath}/assets/${name}.png`;

  return {
    name: 'Mitsuba',
    slug: 'mitsuba',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    icon: getAssetPath('icon'),
    locales: {
      en: { ios: { NSFaceIDUsageDescription: FACE_ID_TEXT.en } },
      ja: { ios: { NSFaceIDUsageDescription: FACE_ID_TEXT.ja } },
    },
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon-foreground'),
        backgroundImage: getAssetPath('adaptive-icon-background'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome'),
      },
    },
    plugins: [
      `${repositoryPath}/plugins/with-local-storage`,
      // Expo runs the mods of an earlier plugin later, and this one edits the output of expo-notifications.
      `${repositoryPath}/plugins/with-local-notifications`,
      ['expo-notifications', { icon: getAssetPath('notification-icon'), color: PRIMARY_COLOR }],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_TEXT.en }],
      ['expo-localization', { supportedLocales: Object.keys(FACE_ID_TEXT) }],
      // An app built with Xcode 27 does not launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-light'),
          imageWidth: 160,
          backgroundColor: '#F8FAF7',
          dark: { image: getAssetPath('splash-dark'), backgroundColor: '#0D1B2A' },
        },
      ],
    ],
  };
}

export default createAppConfig('.');
