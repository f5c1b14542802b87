import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** On iOS, scrolling views keep the field in use above the keyboard by their own insets. */
export function KeyboardClearance(props: ViewProps): ReactElement {
  return <View {...props} />;
}
