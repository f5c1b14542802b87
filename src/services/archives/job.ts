import { Fault } from '../../lib/fault';

/** What an export or import needs of its caller, and how that follows and cancels it. */
export interface Job {
  mintId(): string;
  signal?: AbortSignal;
  onProgress?(photosDone: number, photos: number): void;
}

// React Native's AbortSignal has no `throwIfAborted`.
export function stopIfCancelled({ signal }: Job): void {
  if (signal?.aborted) throw new Fault('files.faults.cancelled');
}
