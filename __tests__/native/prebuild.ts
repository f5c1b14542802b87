import { cpSync, existsSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { runExpo } from '../../scripts/web/expo';
import { PREBUILT } from './prebuilt';

const COPIED = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'plugins',
  'targets',
  'modules',
  'src',
];

/** Generates both native projects in a scratch folder, once for all the tests here. */
export default function prebuild() {
  rmSync(PREBUILT, { recursive: true, force: true });
  for (const path of COPIED.filter(existsSync)) cpSync(path, join(PREBUILT, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(PREBUILT, 'node_modules'), 'junction');
  // The tests expect a build without a map key, whatever the shell holds.
  delete process.env.GOOGLE_MAPS_IOS_KEY;
  runExpo(['prebuild', '--no-install'], PREBUILT);
}
