export function startSync(): () => void {
  return () => undefined;
}
