import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Edge to edge, Android no longer shrinks the window. A scrolling view that shrinks reveals its focus. */
export function KeyboardClearance(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
