import { photoPath } from '../../lib/records/photoPaths';
import { type StoredRecords, recordTypes } from '../../lib/records/types';
import type { Shelf } from '../../lib/sync/fileNames';
import { type Version, livingOf } from '../../lib/sync/versions';
import type { Database } from '../db/database';
import { selectByIds } from '../db/records';
import type { Change } from '../logbook/change';

/** The change that stores merged versions. A photo keeps its file here, and a new one gets a fresh place. */
export async function receivedChange(
  db: Database,
  shelf: Shelf,
  versions: readonly Version[],
  mintId: () => string,
): Promise<Change> {
  const photos = await selectByIds(
    db,
    'photo',
    livingOf(versions, 'photo').map(({ id }) => id),
  );
  const places = new Map(photos.map(({ id, localUri }) => [id, localUri]));
  const records = recordTypes.map((type) => [
    type,
    livingOf(versions, type).map(({ id, fields, stamp }) => ({
      ...fields,
      ...(type === 'photo' && { localUri: places.get(id) ?? photoPath(mintId()) }),
      updatedAt: stamp,
    })),
  ]);
  const tombstones = versions
    .filter(({ fields }) => !fields)
    .map(({ type, id, stamp }) => ({
      recordType: type,
      recordId: id,
      cruiseId: type === 'port' ? null : shelf,
      deletedAt: stamp,
    }));
  return { received: { records: Object.fromEntries(records) as StoredRecords, tombstones } };
}
