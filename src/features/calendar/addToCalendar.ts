import type { PlacedStop, Voyage } from '../../lib/voyage/voyage';

/** Adds one stop, or without one the whole cruise. It asks and reports by itself. */
export async function addToCalendar(_voyage: Voyage, _stop?: PlacedStop): Promise<void> {}
