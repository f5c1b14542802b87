import { exportedZips, importZips, substanceOf } from '../support/archives';
import { aSeaDay, anEntry } from '../support/records';
import { device, lisbon, memoryCloud, syncAll, twoDevices } from './devices';

describe.each(['merge', 'replace'] as const)('check 12 with sync on, by %s', (mode) => {
  it.each(['both devices', 'only the cloud', 'nobody'])(
    'restores everything after a deletion that reached %s',
    async (reached) => {
      const { phone, tablet, agreed, cruise } = await twoDevices();
      const second = lisbon();
      await phone.write('08:30', { put: second.put });
      await syncAll(phone, tablet);
      const [before, zips] = [await substanceOf(phone.logbook), await exportedZips(phone.logbook)];

      await phone.write('09:00', { remove: { cruise: [cruise.id, second.cruise.id] } });
      if (reached !== 'nobody') await phone.sync();
      if (reached === 'both devices') {
        await tablet.sync();
        expect((await tablet.contents()).cruise).toEqual([]);
      }
      // Even a clock that was set back must not let the tombstones win.
      phone.clock.now = Date.parse('2020-01-01');
      await importZips(phone.logbook, zips, mode);
      await agreed();
      expect(await substanceOf(tablet.logbook)).toEqual(before);
    },
  );
});

it('lets Replace reach the other devices, without sending any photo again', async () => {
  const { phone, tablet, cloud, agreed, stop, entry } = await twoDevices();
  const [before, zips] = [await substanceOf(phone.logbook), await exportedZips(phone.logbook)];
  await tablet.write('09:00', {
    put: { ...lisbon().put, entry: [{ ...entry, text: 'Changed' }, anEntry(stop)], photo: [] },
  });
  await syncAll(tablet, phone);
  cloud.requests.length = 0;
  await importZips(phone.logbook, zips, 'replace');
  await syncAll(phone, tablet);
  expect(cloud.requests.filter(({ name }) => name.endsWith('.jpg'))).toEqual([]);
  await agreed();
  expect(await substanceOf(tablet.logbook)).toEqual(before);
});

it('leaves deleted what a restored export did not hold', async () => {
  const { phone, tablet, agreed, cruise, stop, entry } = await twoDevices();
  const zips = await exportedZips(phone.logbook);
  await phone.write('08:30', { put: { entry: [anEntry(stop, { text: 'After the export' })] } });
  await syncAll(phone, tablet);
  await phone.write('09:00', { remove: { cruise: [cruise.id] } });
  await phone.sync();
  await importZips(phone.logbook, zips, 'merge');
  expect((await agreed()).entry).toMatchObject([{ id: entry.id }]);
});

it('exports a logbook that imports, after a merge had to mend it', async () => {
  const { phone, tablet, agreed, cruise, stop } = await twoDevices();
  await phone.write('09:00', {
    put: { cruise: [{ ...cruise, endDate: '2027-05-17' }] },
    remove: { stop: [stop.id] },
  });
  await tablet.write('10:00', { put: { stop: [aSeaDay(cruise, '2027-05-21')], entry: [anEntry(stop)] } });
  await agreed();
  const clean = await device(memoryCloud());
  await importZips(clean.logbook, await exportedZips(phone.logbook), 'replace');
  expect(await substanceOf(clean.logbook)).toEqual(await substanceOf(phone.logbook));
});
