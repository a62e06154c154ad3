import type { ExpoConfig } from 'expo/config';

const { env } = process;
const googleKey = env.MARINE_GOOGLE_MAPS_KEY ?? '';

const config: ExpoConfig = {
  name: 'Offline Marine Navigation',
  slug: 'offline-marine-navigation',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.offlinemarine.navigation', supportsTablet: true },
  android: { package: 'org.offlinemarine.navigation' },
  web: { output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    // A chart host on the boat's own network speaks plain HTTP.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['react-native-maps', googleKey ? { androidGoogleMapsApiKey: googleKey, iosGoogleMapsApiKey: googleKey } : {}],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your position shows your boat on the chart, and gives speed, course and ETA.' },
    ],
  ],
  extra: {
    hasGoogleKey: googleKey !== '',
    chartUrl: env.MARINE_CHART_URL ?? '',
  },
};

export default config;
