import type { RecordInput } from '../../lib/records/types';
import type { Database } from '../db/database';
import { selectRecord } from '../db/records';

/**
 * The entries to store when an editor saves. Sync may have brought another text since the editor
 * opened with `openedText`. That text stays: in place if the user left theirs alone, else as a second entry.
 */
export async function keepingSyncedText(
  db: Database,
  entry: RecordInput<'entry'>,
  openedText: string,
  mintId: () => string,
): Promise<RecordInput<'entry'>[]> {
  const stored = await selectRecord(db, 'entry', entry.id);
  if (!stored || [openedText, entry.text].includes(stored.text)) return [entry];
  if (entry.text === openedText) return [{ ...entry, text: stored.text }];
  return stored.text ? [entry, { ...stored, id: mintId() }] : [entry];
}
