import { digestIn, groupOf } from '../../../lib/sync/fileNames';
import { type DriveAccess, type DriveAnswer, askDrive, jsonOf } from './driveRequests';

const MAX_MULTIPART_BYTES = 5_000_000;
const JSON_TYPE = 'application/json; charset=UTF-8';
const BYTES_TYPE = 'application/octet-stream';

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

function inOneRequest(
  access: DriveAccess,
  url: string,
  metadata: string,
  bytes: Uint8Array,
  boundary: string,
): Promise<DriveAnswer> {
  const part = (type: string): string => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
  const head = utf8(`${part(JSON_TYPE)}${metadata}\r\n${part(BYTES_TYPE)}`);
  const tail = utf8(`\r\n--${boundary}--`);
  const body = new Uint8Array(head.length + bytes.length + tail.length);
  body.set(head);
  body.set(bytes, head.length);
  body.set(tail, head.length + bytes.length);
  const contentType = `multipart/related; boundary=${boundary}`;
  return askDrive(access, { method: 'POST', url: `${url}&uploadType=multipart`, contentType, body });
}

async function inSession(
  access: DriveAccess,
  url: string,
  metadata: string,
  bytes: Uint8Array,
): Promise<DriveAnswer> {
  const { location } = await askDrive(access, {
    method: 'POST',
    url: `${url}&uploadType=resumable`,
    contentType: JSON_TYPE,
    body: utf8(metadata),
  });
  return askDrive(access, { method: 'PUT', url: location!, contentType: BYTES_TYPE, body: bytes });
}

/** Creates a file, which appears whole or not at all, and gives its id. */
export async function upload(access: DriveAccess, name: string, bytes: Uint8Array): Promise<string> {
  const url = `${access.origin}/upload/drive/v3/files?fields=id`;
  const metadata = JSON.stringify({
    name,
    parents: ['appDataFolder'],
    appProperties: { group: groupOf(name) },
  });
  // No file contains its own digest, which makes that a safe boundary.
  const answer = await (bytes.length > MAX_MULTIPART_BYTES
    ? inSession(access, url, metadata, bytes)
    : inOneRequest(access, url, metadata, bytes, digestIn(name)!));
  return jsonOf<{ id: string }>(answer).id;
}
