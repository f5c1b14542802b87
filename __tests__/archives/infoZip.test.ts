import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readVoyagesOfFile } from '../../scripts/inspect/logbookFile';
import { PART_CAPACITY } from '../../src/lib/archive/limits';
import { deviceWith, exportedZips, importZips, sharedZip, substanceOf } from '../support/archives';
import { infoZipMissing } from '../support/infoZip';
import { westernMed } from '../support/westernMed';

if (infoZipMissing) console.warn(infoZipMissing);

(infoZipMissing ? describe.skip : describe)('with Info-ZIP', () => {
  let folder: string;
  let source: Awaited<ReturnType<typeof deviceWith>>;
  const run = (tool: string, ...args: string[]) =>
    execFileSync(tool, args, { cwd: folder, encoding: 'utf8' });

  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'archives-'));
    source = await deviceWith(westernMed());
    writeFileSync(join(folder, 'export.zip'), (await exportedZips(source.logbook))[0]);
    run('unzip', '-q', 'export.zip', '-d', 'Rückblick 2027');
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  function zippedAgain(...options: string[]) {
    mkdirSync(join(folder, '__MACOSX/Rückblick 2027'), { recursive: true });
    writeFileSync(join(folder, '__MACOSX/Rückblick 2027/._manifest.json'), 'Mac OS X');
    writeFileSync(join(folder, 'Rückblick 2027/.DS_Store'), 'Bud1');
    run('zip', '-qr', ...options, 'again.zip', 'Rückblick 2027', '__MACOSX');
    return readFileSync(join(folder, 'again.zip'));
  }

  it('unzip -t accepts a cruise file and every part of an export', async () => {
    const parts = await exportedZips(source.logbook, { ...PART_CAPACITY, photos: 4 });
    for (const zip of [await sharedZip(source.logbook, 'med'), ...parts]) {
      writeFileSync(join(folder, 'ours.zip'), zip);
      expect(run('unzip', '-t', 'ours.zip')).toContain('No errors detected');
    }
  });

  it.each([
    ['deflated', '-9'],
    ['with data descriptors', '-fd'],
    ['as ZIP64', '-fz'],
  ])('a folder that was zipped again %s imports the same', async (_, option) => {
    const { logbook } = await deviceWith();
    await importZips(logbook, [zippedAgain(option)], 'replace');
    expect(await substanceOf(logbook)).toEqual(await substanceOf(source.logbook));
  });

  it('a ZIP with a password gets its own message', async () => {
    await expect(importZips(source.logbook, [zippedAgain('-P', 'secret')], 'merge')).rejects.toThrow(
      'encrypted',
    );
  });

  it('inspect reads an archive as it reads its manifest', async () => {
    const voyages = await readVoyagesOfFile(join(folder, 'export.zip'));
    expect(voyages[0].stops.map(({ port }) => port?.id).slice(0, 3)).toEqual(['ESBCN', undefined, 'ITNAP']);
    expect(await readVoyagesOfFile(join(folder, 'Rückblick 2027/manifest.json'))).toEqual(voyages);
  });
});
