import type { ExpoConfig } from 'expo/config';

export function withMaps(config: ExpoConfig): ExpoConfig {
  return config;
}
