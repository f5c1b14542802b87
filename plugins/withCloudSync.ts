import type { ExpoConfig } from 'expo/config';

export function withCloudSync(config: ExpoConfig): ExpoConfig {
  return config;
}
