export function startIncomingFiles(): () => void {
  return () => undefined;
}
