export function startWidgets(): () => void {
  return () => undefined;
}
