function within(typed: string, i: number, key: string, j: number, slips: number, whole: boolean): boolean {
  while (i < typed.length && typed[i] === key[j]) {
    i++;
    j++;
  }
  if (i >= typed.length) return !whole || key.length - j <= slips;
  if (slips === 0) return false;
  const swapped = typed[i] === key[j + 1] && typed[i + 1] === key[j];
  return (
    within(typed, i + 1, key, j + 1, slips - 1, whole) ||
    within(typed, i + 1, key, j, slips - 1, whole) ||
    within(typed, i, key, j + 1, slips - 1, whole) ||
    (swapped && within(typed, i + 2, key, j + 2, slips - 1, whole))
  );
}

/** Whether so many wrong, extra, missing or swapped letters turn what was typed into the key. */
export function isSlipOf(typed: string, key: string, slips: number): boolean {
  return Math.abs(typed.length - key.length) <= slips && within(typed, 0, key, 0, slips, true);
}

/** Whether what was typed is, but for one slip, how the key starts. */
export function isSlipOfStart(typed: string, key: string): boolean {
  return key.length > typed.length && within(typed, 0, key, 0, 1, false);
}
