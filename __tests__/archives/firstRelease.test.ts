import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import expected from '../fixtures/first-release/expected.json';
import { apartFromIds, deviceWith, importZips, substanceOf } from '../support/archives';
import { testLogbook } from '../support/testLogbook';

// Every release must pass these with the fixtures as they are. New fields may join what is expected.

const fixture = (name: string) => join(__dirname, '../fixtures/first-release', name);

it('imports an export of format version 1', async () => {
  const { logbook } = await deviceWith();
  await importZips(logbook, [readFileSync(fixture('export.zip'))], 'replace');
  expect(await substanceOf(logbook)).toMatchObject(expected);
});

it('imports a cruise file of format version 1', async () => {
  const { logbook } = await deviceWith();
  await importZips(logbook, [readFileSync(fixture('shared.cruise'))], 'copy');
  expect(apartFromIds(await substanceOf(logbook))).toMatchObject(apartFromIds(expected));
});

it("opens the first release's database with its records and deletions, and writes to it", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'first-release-'));
  copyFileSync(fixture('logbook.db'), join(folder, 'logbook.db'));
  const { logbook, db } = await testLogbook(join(folder, 'logbook.db'));
  try {
    const photo = expected.photo.map(({ bytes: _, ...record }) => record);
    expect(await substanceOf(logbook)).toMatchObject({ ...expected, photo });
    expect(await db.getAllAsync('SELECT recordId FROM tombstones', [])).toEqual([{ recordId: 'deleted' }]);
    await logbook.write({ put: { entry: [{ ...expected.entry[0], text: 'Years later.' }] } });
    expect((await substanceOf(logbook)).entry).toMatchObject([{ text: 'Years later.' }]);
  } finally {
    db.close();
    rmSync(folder, { recursive: true });
  }
});
