import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '../time/zones';

/** A cloud file of records that this device has written or merged. */
export interface KnownFile {
  name: string;
  /** A spoiled file may hold deleted content. A replaced one only waits to be removed. */
  standing: 'current' | 'spoiled' | 'replaced';
  mergedAt: Instant;
}

const MAX_FILES_PER_SHELF = 16;

/**
 * Whether to put one whole file in place of a shelf's files: at once after a deletion, when edits
 * have piled up, and a day after the last edit, which clears earlier wordings out of the cloud.
 */
export function needsRewriting(files: readonly KnownFile[], now: Instant): boolean {
  const inUse = files.filter(({ standing }) => standing !== 'replaced');
  return (
    inUse.some(({ standing }) => standing === 'spoiled') ||
    inUse.length > MAX_FILES_PER_SHELF ||
    (inUse.length > 1 && inUse.every(({ mergedAt }) => Math.abs(now - mergedAt) > millisecondsInDay))
  );
}
