import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet } from 'react-native';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Not a Modal: iOS refuses to show a picker or share sheet while a Modal is still closing. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={StyleSheet.absoluteFill}
      // A View ignores `aria-modal`.
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
