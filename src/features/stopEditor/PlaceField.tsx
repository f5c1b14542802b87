import type { ReactElement } from 'react';

import type { Day } from '../../lib/time/days';
import type { PlacedStop } from '../../lib/voyage/voyage';
import { useWording } from '../../store/device';
import { PickField } from '../../ui/fields/PickField';
import { askToChoose } from '../../ui/sheets/questions';

interface Props {
  stops: readonly PlacedStop[];
  stopId: string;
  day: Day;
  /** Null until the user chooses one. */
  place: number | null;
  onChange: (place: number | null) => void;
}

/** Where a stop stands among the others of its day. A day's only stop needs no such field. */
export function PlaceField({ stops, stopId, day, place, onChange }: Props): ReactElement | null {
  const { t, stopName } = useWording();
  const thatDay = stops.filter(({ dayDate }) => dayDate === day);
  const others = thatDay.filter(({ id }) => id !== stopId).map(stopName);
  if (!others[0]) return null;

  const storedPlace = thatDay.findIndex(({ id }) => id === stopId);
  const usualPlace = storedPlace < 0 ? others.length : storedPlace;
  const shownPlace = Math.min(place ?? usualPlace, others.length);
  const title = t('itinerary.editor.place');
  const labels = [
    t('itinerary.editor.first', { name: others[0] }),
    ...others.map((name) => t('itinerary.editor.after', { name })),
  ];

  async function pick(): Promise<void> {
    const choices = labels.map((label, value) => ({ label, value, selected: value === shownPlace }));
    const picked = await askToChoose({ title, choices });
    if (picked !== undefined) onChange(picked === usualPlace ? null : picked);
  }

  return <PickField label={title} value={labels[shownPlace]!} onPress={pick} />;
}
