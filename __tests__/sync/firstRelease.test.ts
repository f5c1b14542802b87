import files from '../fixtures/cloud-v1/files.json';
import logbook from '../fixtures/cloud-v1/logbook.json';
import { aCruise } from '../support/records';
import { IN_STEP, bytesOf, device, memoryCloud } from './devices';

// The fixture is a cloud as the first release left it, by file name. It is never made again.
it('reads version-1 cloud files, obeys their tombstones and finds nothing to send back', async () => {
  const cloud = memoryCloud();
  for (const [name, text] of Object.entries(files)) cloud.files.set(name, bytesOf(text));
  const fresh = await device(cloud);
  expect(await fresh.sync()).toEqual(IN_STEP);
  expect(await fresh.contents()).toMatchObject(logbook);
  expect(cloud.requests.filter(({ kind }) => kind === 'put')).toEqual([]);

  const stale = await device(cloud);
  await stale.write('07:00', { put: { cruise: [aCruise({ id: 'cancelled' })] } });
  await stale.sync();
  expect(await stale.contents()).toMatchObject(logbook);
});
