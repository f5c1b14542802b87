import type { StopRow } from '../../lib/itinerary/rows';
import { AS_SEA_DAY, isUnmatched } from '../../lib/itinerary/stopDraft';
import { currentWording } from '../../store/device';
import { type Choice, showMenu } from '../../ui/sheets/questions';
import { isOwnPort } from '../ports/PortRow';
import { namedStop } from '../ports/namedStop';
import { editOwnPort } from '../ports/ownPortSheet';
import { addCall, addStop, changePort, moveUp, patchStop, removeRow } from './actions';
import type { Desk } from './desk';

type MenuItem = Choice<() => unknown> | false;

function seaDayItems(desk: Desk, row: StopRow): MenuItem[] {
  const { t } = currentWording();
  return [
    { icon: 'label-outline', label: t('itinerary.menu.label'), value: () => desk.open(row.key) },
    { icon: 'anchor', label: t('itinerary.menu.toPort'), value: () => changePort(desk, row) },
  ];
}

function callItems(desk: Desk, row: StopRow, aloneThatDay: boolean): MenuItem[] {
  const { t } = currentWording();
  const { id, missed } = row.stop;
  const { port } = namedStop(row.stop, desk.known);
  return [
    { icon: 'schedule', label: t('itinerary.menu.times'), value: () => desk.open(row.key) },
    {
      icon: 'anchor',
      label: t(isUnmatched(row.stop) ? 'itinerary.menu.match' : 'itinerary.menu.changePort'),
      detail: t('itinerary.menu.keepsAll'),
      value: () => changePort(desk, row),
    },
    port !== null &&
      isOwnPort(port) && { icon: 'edit', label: t('itinerary.ownPort.edit'), value: () => editOwnPort(port) },
    {
      icon: missed ? 'event-available' : 'event-busy',
      label: t(missed ? 'itinerary.menu.unmarkMissed' : 'itinerary.menu.markMissed'),
      value: () => patchStop(desk, id, { missed: !missed }),
    },
    missed && aloneThatDay
      ? {
          icon: 'waves',
          label: t('itinerary.menu.seaInstead'),
          value: () => addStop(desk, row.day, AS_SEA_DAY),
        }
      : { icon: 'waves', label: t('itinerary.menu.toSea'), value: () => patchStop(desk, id, AS_SEA_DAY) },
  ];
}

export function showStopMenu(desk: Desk, row: StopRow): Promise<void> {
  const { t, day, stopName } = currentWording();
  const thatDay = desk.rows.flatMap((each) =>
    each.kind === 'stop' && each.day === row.day ? each.stop : [],
  );
  const earlier = thatDay[row.place - 1];
  desk.open();
  return showMenu(`${stopName(namedStop(row.stop, desk.known))} · ${day(row.day, 'weekdayDayMonth')}`, [
    ...(row.stop.kind === 'sea' ? seaDayItems(desk, row) : callItems(desk, row, thatDay.length === 1)),
    { icon: 'add', label: t('itinerary.menu.anotherCall'), value: () => addCall(desk, row) },
    earlier !== undefined && {
      icon: 'arrow-upward',
      label: t('itinerary.menu.moveUp', { name: stopName(namedStop(earlier, desk.known)) }),
      value: () => moveUp(desk, row),
    },
    {
      icon: 'delete',
      label: t('itinerary.menu.remove'),
      destructive: true,
      value: () => removeRow(desk, row),
    },
  ]);
}
