import Constants from 'expo-constants';

import { DEFAULT_EXTRACT_PORT } from '../../lib/booking/booking';

/** The address of `POST /extract`. A development build falls back on the computer that serves its code. */
export function extractAddress(): string | null {
  const developmentHost = __DEV__ && Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return (
    process.env.EXPO_PUBLIC_EXTRACT_URL ||
    (developmentHost ? `http://${developmentHost}:${DEFAULT_EXTRACT_PORT}/extract` : null)
  );
}
