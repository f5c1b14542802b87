import { sumBy } from 'es-toolkit/math';
import JSZip from 'jszip';

import { END_RECORD, endRecord, viewOf } from './layout';

export interface ZipWriter {
  add(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes the index, without which no tool takes the file for a ZIP. */
  finish(): Promise<void>;
}

/** jszip packs each entry as a ZIP of its own. Its body goes out at once and only its index record is kept. */
export function createZipWriter(append: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const records: Uint8Array[] = [];
  let written = 0;

  return {
    async add(name, bytes) {
      const zip = await new JSZip()
        .file(name, bytes, { createFolders: false })
        .generateAsync({ type: 'uint8array', compression: 'STORE' });
      const endAt = zip.length - END_RECORD.length;
      const indexAt = viewOf(zip).getUint32(endAt + 16, true);
      const record = zip.slice(indexAt, endAt);
      viewOf(record).setUint32(42, written, true);
      records.push(record);
      written += indexAt;
      await append(zip.subarray(0, indexAt));
    },
    async finish() {
      const indexSize = sumBy(records, ({ length }) => length);
      const tail = new Uint8Array(indexSize + END_RECORD.length);
      let at = 0;
      for (const record of [...records, endRecord(records.length, indexSize, written)]) {
        tail.set(record, at);
        at += record.length;
      }
      await append(tail);
    },
  };
}
