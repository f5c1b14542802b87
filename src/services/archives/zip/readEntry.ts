import JSZip from 'jszip';

import { shortened } from '../../../lib/archive/fieldFaults';
import { Fault } from '../../../lib/fault';
import {
  type ByteSource,
  DEFLATED,
  LOCAL_HEADER,
  LONE_ENTRY_NAME,
  STORED,
  type ZipEntry,
  loneEntryZip,
  viewOf,
} from './layout';

/** jszip documents this method, but its types leave it out. */
interface Streamable {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** Stops at the size that the index states, however much more the data would unpack to. */
async function inflate(entry: ZipEntry, packed: Uint8Array): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(loneEntryZip(entry, DEFLATED, packed));
  const stream = (zip.file(LONE_ENTRY_NAME) as unknown as Streamable).internalStream('uint8array');
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  return new Promise((resolve, reject) => {
    stream
      .on('data', (chunk) => {
        if (filled + chunk.length > bytes.length) {
          stream.pause();
          reject(new RangeError('The entry is larger than its index says'));
        } else bytes.set(chunk, filled);
        filled += chunk.length;
      })
      .on('error', reject)
      .on('end', () => resolve(bytes))
      .resume();
  });
}

/** Refuses, from the index alone, an entry that cannot be unpacked. */
export function requireReadable({ isEncrypted, method }: ZipEntry): void {
  if (isEncrypted) throw new Fault('files.faults.encrypted');
  if (method !== STORED && method !== DEFLATED) throw new Fault('files.faults.compression');
}

export function damagedEntry(name: string, cause?: unknown): Fault {
  return new Fault('files.faults.damagedEntry', { name: shortened(name) }, { cause });
}

async function readHeader(
  source: ByteSource,
  entry: ZipEntry,
): Promise<{ nameLength: number; start: number }> {
  const header = viewOf(await source.read(entry.headerOffset, LOCAL_HEADER.length));
  const nameLength = header.getUint16(26, true);
  const start = entry.headerOffset + LOCAL_HEADER.length + nameLength + header.getUint16(28, true);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature || start + entry.packedSize > source.size) {
    throw damagedEntry(entry.name);
  }
  return { nameLength, start };
}

/** The second copy of an entry's name, which stands before its data. */
export async function readHeaderName(source: ByteSource, entry: ZipEntry): Promise<string> {
  const { nameLength } = await readHeader(source, entry);
  return new TextDecoder().decode(await source.read(entry.headerOffset + LOCAL_HEADER.length, nameLength));
}

/** An entry's bytes, checked against its CRC. The caller has checked its size. */
export async function readEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { start } = await readHeader(source, entry);
  const packed = await source.read(start, entry.packedSize);
  try {
    const bytes = entry.method === DEFLATED ? await inflate(entry, packed) : packed;
    if (bytes.length !== entry.size) throw new RangeError('The entry is not as long as its index says');
    await JSZip.loadAsync(loneEntryZip(entry, STORED, bytes), { checkCRC32: true });
    return bytes;
  } catch (error) {
    throw damagedEntry(entry.name, error);
  }
}
