import { randomUUID } from 'expo-crypto';

export function mintId(): string {
  return randomUUID();
}
