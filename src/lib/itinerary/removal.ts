/** How much hangs on a stop. */
export interface Belongings {
  photos: number;
  excursions: number;
  entries: number;
}

export interface StopRemoval {
  id: string;
  withEntries: boolean;
  /** What the user was told of when they agreed. */
  told: Belongings;
}

export const NO_BELONGINGS: Belongings = { photos: 0, excursions: 0, entries: 0 };

export function holdsMore(now: Belongings, told: Belongings): boolean {
  return now.photos > told.photos || now.excursions > told.excursions || now.entries > told.entries;
}
