import { inTransaction } from '../db/database';
import type { Logbook } from '../logbook/logbook';
import { Obstacle } from './cloud';
import { forgetCloud, readAccount, saveAccount } from './ledger';
import { syncPhotos } from './syncPhotos';
import { syncRecords } from './syncRecords';
import type { Outcome, Round, SyncParts } from './transfers';

/** A logbook must not flow into somebody else's cloud unasked. */
async function requireSameAccount({ cloud, logbook }: SyncParts): Promise<void> {
  const account = await cloud.account();
  const last = await logbook.read(readAccount);
  if (last === undefined) await logbook.read((db) => saveAccount(db, account));
  else if (last !== account) throw new Obstacle('accountChanged');
}

/** Lets the next round use whichever account is signed in, and send it everything. */
export function acceptAccount(logbook: Logbook): Promise<void> {
  return logbook.read((db) => inTransaction(db, () => forgetCloud(db)));
}

/**
 * One pass over records, then photos. It may fail or be killed at any point, and the next carries on.
 * Rounds of one logbook must not overlap.
 */
export async function syncRound(parts: SyncParts, shouldStop = (): boolean => false): Promise<Outcome> {
  const round: Round = { ...parts, shouldStop, outcome: { waiting: false, missingPhotos: 0, faults: [] } };
  await requireSameAccount(parts);
  await syncPhotos(round, await syncRecords(round));
  return round.outcome;
}
