import { selectionAsync } from 'expo-haptics';

/** A light tick for a choice. Not every device can give one. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
