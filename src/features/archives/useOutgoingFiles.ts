import { useEffect, useRef, useState } from 'react';

import { CRUISE_FILE, EXPORT_MIME_TYPE } from '../../lib/archive/fileNames';
import type { ManifestHead } from '../../lib/archive/manifest';
import type { Outbox, OutgoingFile } from '../../services/archives/fileTransfer';
import type { Job } from '../../services/archives/job';
import { transfer } from '../../services/archives/transfer';
import type { Exported } from '../../services/archives/writeArchives';
import { mintId } from '../../services/device/ids';
import { attempt } from '../../ui/toasts';
import { type Progress, reportingTo } from './progress';

type OutgoingState =
  | { phase: 'idle' }
  | { phase: 'writing'; progress: Progress }
  | { phase: 'failed'; error: unknown }
  | ({ phase: 'written'; sent: readonly OutgoingFile[] } & Exported);

export interface OutgoingFiles {
  state: OutgoingState;
  /** A single file goes straight to the share sheet. Parts wait to be sent one by one. */
  write(make: (outbox: Outbox, job: Job) => Promise<Exported>): Promise<void>;
  send(file: OutgoingFile): Promise<void>;
  cancel(): void;
}

/** Writes a cruise file or an export and hands it over. Leaving the screen cancels. */
export function useOutgoingFiles(kind: ManifestHead['kind'], onAllSent?: () => void): OutgoingFiles {
  const [state, setState] = useState<OutgoingState>({ phase: 'idle' });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function sendOf(written: OutgoingState, file: OutgoingFile): Promise<void> {
    if (written.phase !== 'written') return;
    if (!(await attempt(() => file.send(kind === 'cruise' ? CRUISE_FILE.mimeType : EXPORT_MIME_TYPE))))
      return;
    const sent = [...written.sent, file];
    setState((current) => (current === written ? { ...written, sent } : current));
    if (written.files.every((part) => sent.includes(part))) onAllSent?.();
  }

  const write: OutgoingFiles['write'] = async (make) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const onProgress = reportingTo((progress) => setState({ phase: 'writing', progress }));
    onProgress(0, 0);
    let next: OutgoingState;
    try {
      const exported = await make(await transfer.openOutbox(kind), { mintId, signal, onProgress });
      next = { phase: 'written', sent: [], ...exported };
    } catch (error) {
      next = signal.aborted ? { phase: 'idle' } : { phase: 'failed', error };
    }
    running.current = null;
    setState(next);
    if (next.phase === 'written' && next.files.length === 1) await sendOf(next, next.files[0]!);
  };

  return { state, write, send: (file) => sendOf(state, file), cancel: () => running.current?.abort() };
}
