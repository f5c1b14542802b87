export function extractAddress(): string | null {
  return process.env.EXPO_PUBLIC_EXTRACT_URL || `${location.origin}/extract`;
}
