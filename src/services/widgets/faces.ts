import { memoize, once } from 'es-toolkit/function';

import type { Wording } from '../../i18n/wording';
import type { Instant } from '../../lib/time/zones';
import type { Schedule } from '../../lib/voyage/schedule';
import type { Whereabouts } from '../../lib/voyage/whereabouts';
import type { Dial, Face } from '../../lib/widgets/face';
import { type Standing, arcOf, progressAt } from '../../lib/widgets/standing';
import { dialWriter } from './dials';
import { phrasesOf } from './phrases';
import { voyagePanels } from './voyagePanels';
import { voyageRows } from './voyageRows';

export type Surround = Pick<Face, 'panel' | 'rows'>;
type CruiseStanding = Exclude<Standing, { kind: 'none' }>;

/** Standings that read the same get the very same objects, which the feed then stores once. */
interface FaceWriter {
  dial(standing: Standing): Dial;
  surround(standing: CruiseStanding): Surround;
}

export function faceWriter(wording: Wording): FaceWriter {
  const phrases = phrasesOf(wording);
  const writerOf = memoize((schedule: Schedule) => {
    const panels = voyagePanels(schedule, phrases);
    const rows = voyageRows(schedule.voyage, phrases);
    return {
      countdown: once((): Surround => ({ panel: panels.countdown(), rows: rows(null) })),
      aboard: memoize(
        (where: Whereabouts): Surround => ({ panel: panels.aboard(where), rows: rows(where) }),
        {
          getCacheKey: ({ state, date, call, next }) => `${state} ${date} ${call?.stop.id} ${next?.stop.id}`,
        },
      ),
    };
  });
  return {
    dial: dialWriter(phrases),
    surround(standing) {
      const writer = writerOf(standing.schedule);
      return standing.kind === 'countdown' ? writer.countdown() : writer.aboard(standing.whereabouts);
    },
  };
}

/** One face on its own, for the app's screens. */
export function faceOf(standing: CruiseStanding, now: Instant, wording: Wording): Face {
  const { dial, surround } = faceWriter(wording);
  return { dial: dial(standing), ...surround(standing), progress: progressAt(arcOf(standing), now) };
}
