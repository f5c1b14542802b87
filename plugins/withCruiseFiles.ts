import type { ExpoConfig } from 'expo/config';

export function withCruiseFiles(config: ExpoConfig): ExpoConfig {
  return config;
}
