import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { version } from './package.json';

const { env: settings, argv } = process as unknown as {
  env: Record<string, string | undefined>;
  argv: string[];
};

const appId = settings.APP_ID ?? 'org.pestwork.app';

const locationPurpose = {
  en: 'While Work mode is open, your position is shown on the map, shared with the project’s members and saved with the work you record.',
  ko: '작업 모드가 열려 있는 동안 내 위치를 지도에 표시하고, 프로젝트 팀원에게 공유하며, 작업 기록에 함께 저장합니다.',
};

/** Android's default of 6 MB would not hold one large project. */
const withRoomForParcels: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });

function requireSetting(name: string, pattern: RegExp, wanted: string) {
  if (!pattern.test(settings[name] ?? ''))
    throw new Error(`Set ${name} to ${wanted}. See docs/phone-builds.md.`);
}

const requireHttpsServer = () =>
  requireSetting('EXPO_PUBLIC_API_URL', /^https:\/\/\S+$/, 'your server’s https:// address');

/** Stops a phone build that would fail only in the field. These run when the native project is generated. */
const withRequiredSettings: ConfigPlugin = (config) => {
  const needing =
    (key: string) =>
    <Mod>(mod: Mod) => {
      requireSetting(key, /\S/, 'a Google Maps key');
      if (settings.APP_VARIANT !== 'development') requireHttpsServer();
      return mod;
    };
  return withInfoPlist(
    withAndroidManifest(config, needing('GOOGLE_MAPS_ANDROID_KEY')),
    needing('GOOGLE_MAPS_IOS_KEY'),
  );
};

// The address is fixed only when Gradle or Xcode bundles a release, perhaps from a project made for development.
if (argv.includes('export:embed') && settings.NODE_ENV === 'production') requireHttpsServer();

const app = {
  name: 'Pest Control Work Manager',
  slug: 'pestwork',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    // A restored backup would bring back waiting changes without the token that goes with them.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png' },
    // Expo's template asks for these. Files come through the system's picker and leave through its share sheet.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  locales: {
    en: {
      ios: { CFBundleDisplayName: 'Pest Work', NSLocationWhenInUseUsageDescription: locationPurpose.en },
    },
    ko: {
      ios: { CFBundleDisplayName: '방제 작업 관리', NSLocationWhenInUseUsageDescription: locationPurpose.ko },
      android: { app_name: '방제 작업 관리' },
    },
  },
  plugins: [
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPurpose.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // iOS 27 ends an app at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
  ],
} satisfies ExpoConfig;

export default withRequiredSettings(withRoomForParcels(app));
