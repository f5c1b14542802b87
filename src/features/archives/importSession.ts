import { create } from 'zustand';

import type { Contents } from '../../lib/archive/contents';
import type { Arrival, IncomingFile } from '../../services/archives/fileTransfer';
import type { ImportMode } from '../../services/archives/importPlans';
import { type PendingImport, openImport } from '../../services/archives/openImport';
import { type ImportPreview, previewImport } from '../../services/archives/previewImport';
import { runImport } from '../../services/archives/runImport';
import { transfer } from '../../services/archives/transfer';
import { mintId } from '../../services/device/ids';
import { appLogbook } from '../../services/logbook/appLogbook';
import { currentWording } from '../../store/device';
import { attempt, showToast } from '../../ui/toasts';
import { type Progress, reportingTo } from './progress';

export interface ReadyImport {
  pending: PendingImport;
  preview: ImportPreview;
}

/** It lives outside its screen, since a file can arrive before any screen stands. */
type ImportSession =
  | { phase: 'idle' | 'opening' }
  | { phase: 'refused'; error: unknown }
  | ({ phase: 'ready'; error?: unknown } & ReadyImport)
  | ({ phase: 'importing'; progress: Progress } & ReadyImport);

export const useImportSession = create<ImportSession>(() => ({ phase: 'idle' }));

let session = new AbortController();

function show(state: ImportSession, { aborted }: AbortSignal): void {
  if (!aborted) useImportSession.setState(state, true);
}

/** Stops whatever runs, and clears away the app's copies of the files. */
export function endImport(): void {
  session.abort();
  session = new AbortController();
  show({ phase: 'idle' }, session.signal);
}

async function open(arrivals: readonly Arrival[], signal: AbortSignal): Promise<ImportSession> {
  const files: IncomingFile[] = [];
  for (const arrival of arrivals) {
    const file = await arrival();
    files.push(file);
    if (signal.aborted) file.release();
    else signal.addEventListener('abort', () => file.release());
  }
  const pending = await openImport(files);
  return { phase: 'ready', pending, preview: await appLogbook().read((db) => previewImport(db, pending)) };
}

export function beginImport(arrivals: readonly Arrival[]): void {
  if (useImportSession.getState().phase === 'importing') {
    showToast(currentWording().t('files.import.busy'), true);
    for (const arrival of arrivals) void attempt(async () => (await arrival()).release());
    return;
  }
  endImport();
  const { signal } = session;
  show({ phase: 'opening' }, signal);
  open(arrivals, signal).then(
    (state) => show(state, signal),
    (error: unknown) => show({ phase: 'refused', error }, signal),
  );
}

/** False if the user picks nothing. */
export async function pickImport(): Promise<boolean> {
  let arrivals: Arrival[] = [];
  await attempt(async () => (arrivals = await transfer.pick()));
  if (arrivals.length) beginImport(arrivals);
  return arrivals.length > 0;
}

/** Gives what was stored, or null if nothing was. `ready` is what the user saw and agreed to. */
export async function confirmImport(
  { pending, preview }: ReadyImport,
  mode: ImportMode,
): Promise<Contents | null> {
  const shown = useImportSession.getState();
  // Another file may have arrived while a question was open.
  if (shown.phase !== 'ready' || shown.pending !== pending) return null;
  const { signal } = session;
  const onProgress = reportingTo((progress) =>
    show({ phase: 'importing', pending, preview, progress }, signal),
  );
  onProgress(0, 0);
  try {
    return await runImport(appLogbook(), pending, mode, { mintId, signal, onProgress });
  } catch (error) {
    show({ phase: 'ready', pending, preview, error }, signal);
    return null;
  }
}
