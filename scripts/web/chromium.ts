import { existsSync } from 'node:fs';

import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export const chromiumArgs = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];

export function findChromium(): string {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }));
  const found = [process.env.CHROMIUM_PATH, ...onPath, MAC_CHROME].find((path) => path && existsSync(path));
  if (found) return found;
  throw new Error(
    'Chromium was not found. Install it (Debian: apt-get install chromium; macOS: brew install --cask google-chrome), ' +
      'or set CHROMIUM_PATH to a Chromium or Chrome program.',
  );
}
