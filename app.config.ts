import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.kerbline';
const NAVY = '#141C2E';

const config: ExpoConfig = {
  name: 'Kerbline',
  slug: 'kerbline',
  scheme: 'kerbline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // The server is the backup. A restored copy would hold a team's data without its sign-in.
    allowBackup: false,
    // Libraries ask for these on behalf of features that the app doesn't use.
    blockedPermissions: [
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.CHANGE_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Kerbline uses your location to find the circuit you are at.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kerbline attaches the photos you pick to your team’s records.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withHttpsServer.ts',
    './plugins/withLoggerNetwork.ts',
    './plugins/withOpenWith.ts',
    './plugins/withRoomForRecords.ts',
    './plugins/withoutIosBackup.ts',
  ],
};

export default config;
