import { delay } from 'es-toolkit/promise';

const BUSY_MS = 50;

let lastBreath = 0;

/** Awaited between the steps of long work, so that the screen and Cancel get a turn now and then. */
export async function breathe(): Promise<void> {
  if (Math.abs(Date.now() - lastBreath) < BUSY_MS) return;
  await delay(0);
  lastBreath = Date.now();
}
