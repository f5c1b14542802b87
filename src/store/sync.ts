import { create } from 'zustand';

import { mintId } from '../services/device/ids';
import { appLogbook } from '../services/logbook/appLogbook';
import { sha256 } from '../services/sync/digest';
import { platformCloud } from '../services/sync/platformCloud';
import { acceptAccount, syncRound } from '../services/sync/syncRound';
import { type SyncStatus, createSyncRunner } from '../services/sync/syncRunner';
import { usePreferences } from './preferences';

export const useSyncStatus = create<SyncStatus>(() => ({ state: 'off' }));

let repairAsked = false;

export const syncRunner = createSyncRunner(
  (shouldStop) => {
    const removesDamaged = repairAsked;
    repairAsked = false;
    return syncRound(
      {
        logbook: appLogbook(),
        cloud: platformCloud!,
        digest: sha256,
        mintId,
        clock: Date.now,
        removesDamaged,
      },
      shouldStop,
    );
  },
  (status) => useSyncStatus.setState(status, true),
  platformCloud?.listsLate,
);

/** Asks for an account where the app can. If the user cancels, nothing changes. */
export async function turnSyncOn(): Promise<void> {
  if (platformCloud?.signIn && !(await platformCloud.signIn())) return;
  usePreferences.setState({ syncEnabled: true });
  syncRunner.request();
}

export function turnSyncOff(): void {
  usePreferences.setState({ syncEnabled: false });
}

/** The next round, and no other, removes the damaged files that it meets. */
export function repairCloud(): void {
  repairAsked = true;
  syncRunner.request();
}

export async function syncWithNewAccount(): Promise<void> {
  await acceptAccount(appLogbook());
  syncRunner.request();
}
