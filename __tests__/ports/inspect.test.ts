import { spawnSync } from 'node:child_process';

import { allPlaces } from '../../src/lib/ports/catalogue';

const inspect = (args, input = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/inspect/main.ts', 'ports', ...args], {
    input,
    encoding: 'utf8',
    maxBuffer: 1e8,
  });

test('each line of input gets one line of at most five ports', () => {
  const { stdout, status } = inspect([], '\ufeffLissabon\r\n\nqqqq\nNorway');
  const [lisbon, blank, nonsense, norway, ...rest] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(Object.keys(lisbon[0])).toEqual(['id', 'name', 'countryCode', 'lat', 'lon', 'timezone']);
  expect([status, lisbon[0].id, blank, nonsense, norway.length, rest]).toEqual([0, 'PTLIS', [], [], 5, []]);
});

test('--all prints the whole catalogue', () => {
  expect(JSON.parse(inspect(['--all']).stdout)).toHaveLength(allPlaces().length);
});

test('an unknown option gets a one-line reason', () => {
  expect(inspect(['--every'])).toMatchObject({ status: 1, stderr: expect.stringMatching(/^.*--every.*\n$/) });
});
