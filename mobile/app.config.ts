import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const settings = process.env as Record<string, string | undefined>;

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

export default withRoomForParcels({
  name: 'Pest Control Work Manager',
  slug: 'pestwork',
  version: '0.1.0',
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
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
  ],
} satisfies ExpoConfig);
