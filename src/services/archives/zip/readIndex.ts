import { READ_LIMITS } from '../../../lib/archive/limits';
import { Fault } from '../../../lib/fault';
import {
  type ByteSource,
  END_LOCATOR_64,
  END_RECORD,
  END_RECORD_64,
  INDEX_RECORD,
  LOCAL_HEADER,
  type ZipEntry,
  viewOf,
} from './layout';

const MAX_COMMENT_LENGTH = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;

interface IndexSpan {
  entries: number;
  size: number;
  offset: number;
}

function damaged(): Fault {
  return new Fault('files.faults.damagedIndex');
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

async function readSpan64(source: ByteSource, offset: number): Promise<IndexSpan> {
  if (offset + END_RECORD_64.length > source.size) throw damaged();
  const view = viewOf(await source.read(offset, END_RECORD_64.length));
  if (view.getUint32(0, true) !== END_RECORD_64.signature) throw damaged();
  return { entries: uint64(view, 32), size: uint64(view, 40), offset: uint64(view, 48) };
}

async function findIndex(source: ByteSource): Promise<IndexSpan> {
  const tailLength = Math.min(source.size, END_LOCATOR_64.length + END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = viewOf(await source.read(source.size - tailLength, tailLength));
  for (let at = tailLength - END_RECORD.length; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END_RECORD.signature) continue;
    const locator = at - END_LOCATOR_64.length;
    if (locator >= 0 && tail.getUint32(locator, true) === END_LOCATOR_64.signature) {
      return readSpan64(source, uint64(tail, locator + 8));
    }
    const [size, offset] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
    // The signature also turns up inside photos, but only the real record follows its index.
    if (offset + size === source.size - tailLength + at) {
      return { entries: tail.getUint16(at + 10, true), size, offset };
    }
    if (at === tailLength - END_RECORD.length) throw damaged();
  }
  throw new Fault('files.faults.truncated');
}

/** Some tools write ZIP64 sizes even for small files. */
function applyZip64(entry: ZipEntry, extra: DataView): void {
  for (let at = 0; at + 4 <= extra.byteLength; at += 4 + extra.getUint16(at + 2, true)) {
    if (extra.getUint16(at, true) !== ZIP64_FIELD) continue;
    let next = at + 4;
    for (const field of ['size', 'packedSize', 'headerOffset'] as const) {
      if (entry[field] !== SEE_ZIP64) continue;
      if (next + 8 > extra.byteLength) throw damaged();
      entry[field] = uint64(extra, next);
      next += 8;
    }
  }
}

/** Lists a ZIP's entries from the index at its end, without reading any of them. */
export async function readIndex(source: ByteSource): Promise<ZipEntry[]> {
  const span = await findIndex(source);
  if (span.offset + span.size > source.size) throw damaged();
  if (span.entries > READ_LIMITS.entries || span.size > READ_LIMITS.indexBytes) {
    throw new Fault('files.faults.tooManyEntries', { count: READ_LIMITS.entries });
  }

  const index = await source.read(span.offset, span.size);
  const view = viewOf(index);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0; at < index.length;) {
    const nameAt = at + INDEX_RECORD.length;
    if (nameAt > index.length || view.getUint32(at, true) !== INDEX_RECORD.signature) throw damaged();
    const extraAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extraAt + view.getUint16(at + 30, true);
    const entry: ZipEntry = {
      name: decoder.decode(index.subarray(nameAt, extraAt)),
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
    };
    applyZip64(entry, viewOf(index.subarray(extraAt, commentAt)));
    at = commentAt + view.getUint16(at + 32, true);
    const liesBeforeIndex = entry.headerOffset + LOCAL_HEADER.length + entry.packedSize <= span.offset;
    if (at > index.length || !liesBeforeIndex || entries.length === span.entries) throw damaged();
    entries.push(entry);
  }
  if (entries.length !== span.entries) throw damaged();
  return entries;
}
