import type { CruiseProposal } from '../../lib/voyage/proposal';

/** Leaves the proposal as the draft that `CruiseEditor` opens with `{ from: 'booking' }`. */
export async function proposeCruise(_proposal: CruiseProposal): Promise<void> {}
