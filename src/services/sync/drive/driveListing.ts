import { RECORDS_GROUP, groupOf } from '../../../lib/sync/fileNames';
import { type DriveAccess, askDrive, jsonOf } from './driveRequests';

/** File names by Drive's id. */
export type Listing = Map<string, string>;

/** The files of records, and the place in Drive's log of changes up to which they are known. */
export interface RecordsListing {
  files: Listing;
  pageToken: string;
}

interface FilesPage {
  nextPageToken?: string;
  files: { id: string; name: string }[];
}

interface ChangesPage {
  nextPageToken?: string;
  newStartPageToken?: string;
  changes: { fileId: string; removed?: boolean; file?: { name: string } }[];
}

async function page<T>(access: DriveAccess, path: string, query: Record<string, string>): Promise<T> {
  const parameters = new URLSearchParams({ spaces: 'appDataFolder', pageSize: '1000', ...query });
  return jsonOf<T>(await askDrive(access, { url: `${access.origin}/drive/v3/${path}?${parameters}` }));
}

export async function listGroup(access: DriveAccess, group: string): Promise<Listing> {
  const listing: Listing = new Map();
  let pageToken: string | undefined;
  do {
    const { files, nextPageToken } = await page<FilesPage>(access, 'files', {
      q: `appProperties has { key='group' and value='${group}' }`,
      fields: 'nextPageToken,files(id,name)',
      ...(pageToken && { pageToken }),
    });
    for (const { id, name } of files) listing.set(id, name);
    pageToken = nextPageToken;
  } while (pageToken);
  return listing;
}

export async function listRecords(access: DriveAccess): Promise<RecordsListing> {
  // The place in the log is taken first, so that no change falls between the two.
  const start = await askDrive(access, { url: `${access.origin}/drive/v3/changes/startPageToken` });
  return {
    pageToken: jsonOf<{ startPageToken: string }>(start).startPageToken,
    files: await listGroup(access, RECORDS_GROUP),
  };
}

/** Brings a listing up to date at a cost that does not grow with the logbook. */
export async function followChanges(access: DriveAccess, listing: RecordsListing): Promise<RecordsListing> {
  const { changes, nextPageToken, newStartPageToken } = await page<ChangesPage>(access, 'changes', {
    pageToken: listing.pageToken,
    fields: 'nextPageToken,newStartPageToken,changes(fileId,removed,file(name))',
  });
  for (const { fileId, removed, file } of changes) {
    if (removed) listing.files.delete(fileId);
    else if (file && groupOf(file.name) === RECORDS_GROUP) listing.files.set(fileId, file.name);
  }
  const followed = { ...listing, pageToken: nextPageToken ?? newStartPageToken! };
  return nextPageToken ? followChanges(access, followed) : followed;
}
