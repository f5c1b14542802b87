import { parseArgs } from 'node:util';

import * as z from 'zod';

import { plainLocales } from '../../src/i18n/locale';
import { createWording } from '../../src/i18n/wording';
import { isKnownZone } from '../../src/lib/time/zones';
import { mediumText } from '../../src/lib/widgets/face';
import { type Feed, faceAt } from '../../src/lib/widgets/feed';
import { buildFeed } from '../../src/services/widgets/buildFeed';
import { readVoyagesOfFile } from './logbookFile';

function instantFrom(text: string): number {
  const isInstant = [null, -1].some(
    (precision) => z.iso.datetime({ offset: true, precision }).safeParse(text).success,
  );
  if (!isInstant)
    throw new Error(`--at needs an instant with its offset, such as 2027-05-17T10:00Z, not "${text}".`);
  return Date.parse(text);
}

export async function run(args: string[]): Promise<void> {
  const { values, tokens } = parseArgs({
    args,
    tokens: true,
    allowPositionals: true,
    options: {
      at: { type: 'string', multiple: true, default: [] },
      zone: { type: 'string', default: '' },
      lang: { type: 'string', default: 'en' },
    },
  });
  const { zone: phoneZone, lang } = values;
  // `--at` may repeat, or be followed by several instants.
  const [file, ...moreInstants] = tokens.filter((token) => token.kind === 'positional');
  const given = tokens.filter((token) =>
    token.kind === 'option' ? token.name === 'at' : moreInstants.includes(token as never),
  );
  if (!file || !given.length) throw new Error('Usage: widget FILE --at INSTANT… --zone PHONE_ZONE --lang en');
  if (!isKnownZone(phoneZone))
    throw new Error(`--zone needs a time zone such as Europe/Berlin, not "${phoneZone}".`);
  if (lang !== 'en' && lang !== 'de') throw new Error(`--lang is en or de, not "${lang}".`);
  const instants = given.map((token) => instantFrom('value' in token ? String(token.value) : ''));
  const voyages = await readVoyagesOfFile(file.value);
  const wording = createWording(plainLocales[lang]);

  // As on a phone whose app was last opened at the earliest instant, and again whenever the feed ran out.
  const lines = new Map<number, string>();
  let feed: Feed | undefined;
  for (const now of [...instants].sort((a, b) => a - b)) {
    if (!feed || now >= feed.frames.at(-1)!.at) feed = buildFeed(voyages, { now, phoneZone }, wording);
    const face = faceAt(feed, { now, phoneZone });
    const { state, port, next } = face.panel;
    lines.set(now, JSON.stringify({ state, port, next, text: mediumText(face) }));
  }
  console.log(instants.map((now) => lines.get(now)).join('\n'));
}
