import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { currentWording } from '../store/device';

interface Toast {
  message: string;
  failed: boolean;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, failed = false): void {
  useToast.setState({ toast: { message, failed } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Runs what the user asked for. A failure is explained on screen, and gives false. */
export async function attempt(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    showToast(currentWording().explain(error), true);
    return false;
  }
}
