import { createNavigationContainerRef } from '@react-navigation/native';

/** For work that starts outside a screen, such as a file arriving. */
export const navigationRef = createNavigationContainerRef<ReactNavigation.RootParamList>();
