import type { ExpoConfig } from 'expo/config';

/** Never shown. Google's SDK can ask for the location, so the App Store refuses it without a text. */
const LOCATION_USAGE = { NSLocationWhenInUseUsageDescription: 'Cruise Journal does not use your location.' };

/** A map without its key crashes on Android, so the app is told which platforms have one. */
export function withMaps(config: ExpoConfig): ExpoConfig {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim();
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios?.infoPlist, ...(iosGoogleMapsApiKey && LOCATION_USAGE) },
    },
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
