import { plainLocales } from '../../src/i18n/locale';
import { createWording } from '../../src/i18n/wording';
import { createFeedKeeper } from '../../src/services/widgets/feedKeeper';
import { aCall, aCruise } from '../support/records';
import { testLogbook } from '../support/testLogbook';

async function keeperOnADevice() {
  const { logbook, clock } = await testLogbook();
  const [publish, onFailure] = [jest.fn(async (_feed) => {}), jest.fn()];
  const wording = createWording(plainLocales.en);
  const present = () => ({ moment: { now: clock.now, phoneZone: 'Europe/Berlin' }, wording });
  const keeper = createFeedKeeper({ logbook, present, publish, onFailure });
  logbook.subscribe(keeper.refresh);
  const save = (name: string) => logbook.write({ put: { cruise: [aCruise({ id: 'one', name })] } });
  const titles = () => publish.mock.calls.map(([feed]) => feed.pages[0].panel.title);
  return { logbook, keeper, publish, onFailure, save, titles };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of saves costs one build, of the last state', async () => {
  const { save, titles } = await keeperOnADevice();
  for (let count = 1; count <= 20; count++) {
    await save(`Draft ${count}`);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();
  expect(titles()).toEqual(['Draft 20']);
});

test('a save during a build is not missed', async () => {
  const { save, titles, publish } = await keeperOnADevice();
  publish.mockImplementationOnce(() => save('Second'));
  await save('First');
  await jest.runAllTimersAsync();
  expect(titles()).toEqual(['First', 'Second']);
});

test('leaving the app right after a save publishes without any timer', async () => {
  const { keeper, save, publish, titles } = await keeperOnADevice();
  const published = new Promise((resolve) => publish.mockImplementation(async () => resolve(null)));
  await save('Fjords');
  keeper.setHidden(true);
  await published;
  expect(titles()).toEqual(['Fjords']);
});

test('a failure is reported, blocks no save and does not stop the next refresh', async () => {
  const { save, titles, publish, onFailure } = await keeperOnADevice();
  publish.mockRejectedValueOnce(new Error('No room'));
  for (const name of ['First', 'Second']) {
    await save(name);
    await jest.runAllTimersAsync();
  }
  expect(onFailure.mock.calls).toEqual([[new Error('No room')]]);
  expect(titles()).toEqual(['First', 'Second']);
});

test('once stopped it leaves no timer and publishes nothing', async () => {
  const { keeper, save, titles } = await keeperOnADevice();
  await save('Fjords');
  keeper.stop();
  expect(jest.getTimerCount()).toBe(0);
  await jest.runAllTimersAsync();
  expect(titles()).toEqual([]);
});

test('a later build sees a new stop, a renamed own port and a deleted cruise', async () => {
  const { logbook, publish } = await keeperOnADevice();
  const cruise = aCruise();
  const port = { id: 'own', name: 'Cala Una', countryCode: 'ES', lat: 39, lon: 3, timezone: 'Europe/Madrid' };
  const feedAfter = async (change) => {
    await logbook.write(change);
    await jest.runAllTimersAsync();
    return JSON.stringify(publish.mock.lastCall);
  };
  expect(await feedAfter({ put: { cruise: [cruise], port: [port] } })).not.toContain('Cala');
  expect(await feedAfter({ put: { stop: [aCall(cruise, cruise.startDate, 'own')] } })).toContain('Cala Una');
  expect(await feedAfter({ put: { port: [{ ...port, name: 'Cala Dos' }] } })).toContain('Cala Dos');
  expect(await feedAfter({ remove: { cruise: [cruise.id] } })).not.toContain('Western Med');
});
