import type { Contents } from '../../lib/archive/contents';
import type { PartCapacity } from '../../lib/archive/limits';
import { MANIFEST_NAME, type ManifestHead } from '../../lib/archive/manifest';
import { type Part, createPacking } from '../../lib/archive/packing';
import { writeManifest } from '../../lib/archive/writeManifest';
import { Fault } from '../../lib/fault';
import { photoPath } from '../../lib/records/photoPaths';
import type { FileStore } from '../files/fileStore';
import { type Job, stopIfCancelled } from './job';
import type { FileInProgress, Outbox, OutgoingFile } from './fileTransfer';
import { type ZipWriter, createZipWriter } from './zip/zipWriter';

export interface Exported {
  /** One file, or the numbered parts of a logbook that one ZIP cannot hold. */
  files: OutgoingFile[];
  /** Photos whose file is not on this device. Their records are in the archive all the same. */
  missingPhotos: number;
}

interface Order {
  kind: ManifestHead['kind'];
  contents: Contents;
  capacity: PartCapacity;
  nameOf(part: ManifestHead['part']): string;
}

interface OpenPart {
  part: Part;
  file: FileInProgress;
  zip: ZipWriter;
}

/** Writes a photo at a time. After a failure or Cancel no file is left, not even a finished part. */
export async function writeArchives(
  order: Order,
  photos: FileStore,
  outbox: Outbox,
  job: Job,
): Promise<Exported> {
  const { kind, contents } = order;
  const packing = createPacking(contents, order.capacity);
  const exportId = job.mintId();
  const started: FileInProgress[] = [];
  const exported: Exported = { files: [], missingPhotos: 0 };

  async function openPart(): Promise<OpenPart> {
    const file = await outbox.create();
    started.push(file);
    return { part: packing.newPart(), file, zip: createZipWriter((bytes) => file.append(bytes)) };
  }

  // The manifest goes last, since the photos' sizes decide what the part holds.
  async function closePart(
    { part: { contents: packed }, file, zip }: OpenPart,
    isLast: boolean,
  ): Promise<void> {
    const part = isLast && started.length === 1 ? undefined : { exportId, number: started.length, isLast };
    if (part && kind === 'cruise') throw new Fault('files.faults.cruiseTooLarge');
    await zip.add(MANIFEST_NAME, writeManifest({ kind, part }, packed));
    await zip.finish();
    exported.files.push(await file.finish(order.nameOf(part)));
  }

  try {
    let open = await openPart();
    let photosDone = 0;
    for (const item of packing.items) {
      stopIfCancelled(job);
      const photo = 'localUri' in item.record ? item.record : null;
      const bytes = photo && (await photos.read(photo.localUri));
      while (!open.part.tryAdd(item, bytes?.length ?? 0)) {
        await closePart(open, false);
        open = await openPart();
      }
      if (!photo) continue;
      if (bytes?.length) await open.zip.add(photoPath(photo.id), bytes);
      else exported.missingPhotos++;
      job.onProgress?.(++photosDone, contents.photo.length);
    }
    await closePart(open, true);
    stopIfCancelled(job);
    return exported;
  } catch (error) {
    await Promise.allSettled(started.map((file) => file.discard()));
    throw error;
  }
}
