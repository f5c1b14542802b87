import type JSZip from 'jszip';

/** Loads the library on first use, so that start-up does not pay for it. */
export function newZip(): JSZip {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const Zip = require('jszip') as typeof JSZip;
  return new Zip();
}
