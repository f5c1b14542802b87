// The few ZIP records (APPNOTE.TXT, section 4.3) needed to hand jszip one entry at a time.
// jszip itself can only load or build an archive that fits in memory.

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const INDEX_RECORD = { signature: 0x02014b50, length: 46 };
export const END_RECORD = { signature: 0x06054b50, length: 22 };
export const END_LOCATOR_64 = { signature: 0x07064b50, length: 20 };
export const END_RECORD_64 = { signature: 0x06064b50, length: 56 };

export const STORED = 0;
export const DEFLATED = 8;

/** A file that is read in pieces. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function endRecord(entries: number, indexSize: number, indexOffset: number): Uint8Array {
  const record = new Uint8Array(END_RECORD.length);
  const view = viewOf(record);
  view.setUint32(0, END_RECORD.signature, true);
  view.setUint16(8, entries, true);
  view.setUint16(10, entries, true);
  view.setUint32(12, indexSize, true);
  view.setUint32(16, indexOffset, true);
  return record;
}

export const LONE_ENTRY_NAME = 'e';

/** A whole ZIP around one entry's packed bytes. */
export function loneEntryZip({ crc, size }: ZipEntry, method: number, packed: Uint8Array): Uint8Array {
  const name = LONE_ENTRY_NAME.charCodeAt(0);
  const indexOffset = LOCAL_HEADER.length + 1 + packed.length;
  const indexSize = INDEX_RECORD.length + 1;
  const zip = new Uint8Array(indexOffset + indexSize + END_RECORD.length);
  const view = viewOf(zip);

  view.setUint32(0, LOCAL_HEADER.signature, true);
  view.setUint16(26, 1, true);
  zip[LOCAL_HEADER.length] = name;
  zip.set(packed, LOCAL_HEADER.length + 1);

  view.setUint32(indexOffset, INDEX_RECORD.signature, true);
  view.setUint16(indexOffset + 10, method, true);
  view.setUint32(indexOffset + 16, crc, true);
  view.setUint32(indexOffset + 20, packed.length, true);
  view.setUint32(indexOffset + 24, size, true);
  view.setUint16(indexOffset + 28, 1, true);
  zip[indexOffset + INDEX_RECORD.length] = name;

  zip.set(endRecord(1, indexSize, indexOffset), indexOffset + indexSize);
  return zip;
}
