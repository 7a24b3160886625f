import { APP_SCHEME, linkPrefixes } from '@samobranka/core/contract/links';
import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';
import { brand } from './src/theme/colors';

const WHY = {
  camera: 'Камера нужна, чтобы считать QR-код счёта на столе.',
  location: 'Геопозиция нужна, чтобы показать места рядом и сколько до них идти.',
  photos: 'Доступ к фото нужен, чтобы добавить снимки заведения и блюд.',
};

/** Expo's template and libraries ask for these by default. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** The stores want a number that grows with each release: 1.2.3 becomes 1002003. */
const BUILD_NUMBER = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);

interface Build {
  name: string;
  /** The iOS bundle identifier and the Android package. */
  id: string;
  /** The way from the Expo project to `mobile/assets`. */
  assets: string;
  /** The server whose https links open the app. */
  linkHost?: string;
}

function plugins(assets: string): ExpoConfig['plugins'] {
  return [
    [
      'expo-splash-screen',
      { image: `${assets}/splash.png`, imageWidth: 128, backgroundColor: brand.green },
    ],
    [
      'expo-camera',
      { cameraPermission: WHY.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      { photosPermission: WHY.photos, cameraPermission: WHY.camera, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: brand.amber }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ];
}

/** Without its key the map crashes the app, so a native project is not generated without one. */
function requiring(name: string, key: string | undefined): <Project>(project: Project) => Project {
  return (project) => {
    if (!key) throw new Error(`Set ${name} to a Google Maps key. See docs/phones.md.`);
    return project;
  };
}

/** What the release and the development build have in common. */
export function expoConfig({ name, id, assets, linkHost }: Build): ExpoConfig {
  const hosts = linkHost ? [linkHost] : [];
  const config: ExpoConfig = {
    name,
    slug: 'samobranka',
    version,
    scheme: APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: brand.green,
    icon: `${assets}/icon.png`,
    ios: {
      bundleIdentifier: id,
      buildNumber: String(BUILD_NUMBER),
      associatedDomains: hosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ru' },
    },
    android: {
      package: id,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: brand.green,
      },
      blockedPermissions: UNUSED_PERMISSIONS.map((unused) => `android.permission.${unused}`),
      intentFilters: hosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: Object.values(linkPrefixes).map((pathPrefix) => ({
          scheme: 'https',
          host,
          pathPrefix,
        })),
      })),
    },
    plugins: plugins(assets),
  };

  return withAndroidManifest(
    withInfoPlist(config, requiring('GOOGLE_MAPS_IOS_KEY', process.env.GOOGLE_MAPS_IOS_KEY)),
    requiring('GOOGLE_MAPS_ANDROID_KEY', process.env.GOOGLE_MAPS_ANDROID_KEY),
  );
}
