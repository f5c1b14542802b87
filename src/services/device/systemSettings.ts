import { Linking } from 'react-native';

/** Opens the app's page in the system settings. Null where there is none. */
export const showPermissionSettings: (() => Promise<void>) | null = () => Linking.openSettings();
