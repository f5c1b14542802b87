import type { ExpoConfig } from 'expo/config';

/** A map without its key crashes on Android, so the app is told which platforms have one. */
export function withMaps(config: ExpoConfig): ExpoConfig {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim();
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      ...config.extra,
      hasMapsKey: { ios: !!iosGoogleMapsApiKey, android: !!androidGoogleMapsApiKey },
    },
  };
}
