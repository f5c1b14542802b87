// Lets `npm start` and `npm test` work on a fresh clone. Plain JavaScript, since nothing is installed yet.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const hasLock = existsSync('package-lock.json');
const installed = statSync('node_modules/.package-lock.json', { throwIfNoEntry: false });
const wanted = statSync(hasLock ? 'package-lock.json' : 'package.json');

if (!installed || installed.mtimeMs + 2000 < wanted.mtimeMs) {
  // To standard error, so that `inspect` prints nothing but its JSON.
  execSync(`npm ${hasLock ? 'ci' : 'install'} --include=dev --no-audit --no-fund`, {
    stdio: ['ignore', 2, 2],
  });
}
