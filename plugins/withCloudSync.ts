import type { ExpoConfig } from 'expo/config';

/** Entitles the iOS app to its iCloud Drive container. Google's sign-in on Android needs no setting here. */
export function withCloudSync(config: ExpoConfig): ExpoConfig {
  const containers = [process.env.ICLOUD_CONTAINER ?? `iCloud.${config.ios?.bundleIdentifier}`];
  const entitlements = {
    ...config.ios?.entitlements,
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.ubiquity-container-identifiers': containers,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
  };
  return { ...config, ios: { ...config.ios, entitlements } };
}
