import type { RecordFields } from '../../lib/records/types';
import { notesToSave } from '../../lib/sync/texts';
import { selectRecord } from '../db/records';
import type { ChangePlan } from './change';

/** Keeps what sync or an import has put in the notes since the editor opened. */
export function planExcursion(excursion: RecordFields<'excursion'>, openedNotes: string): ChangePlan {
  return async (db) => {
    const stored = await selectRecord(db, 'excursion', excursion.id);
    const notes = notesToSave(excursion.notes, openedNotes, stored?.notes);
    return { put: { excursion: [{ ...excursion, notes }] } };
  };
}
