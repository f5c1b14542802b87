import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import { type EntryWithPhotos, type JournalRow, journalRows, rowNear } from '../../lib/journal/journalRows';
import { presentOf } from '../../lib/journal/placement';
import type { Voyage } from '../../lib/voyage/voyage';
import { currentMoment, useWording } from '../../store/device';
import { useJustSaved } from '../../store/journal';
import { SectionTitle } from '../../ui/SectionTitle';
import { LongList } from '../../ui/scrolling';
import { EntryCard } from './EntryCard';
import { placeTitle } from './placeTitle';

interface Props {
  voyage: Voyage;
  entries: readonly EntryWithPhotos[];
}

export function JournalList({ voyage, entries }: Props): ReactElement {
  const wording = useWording();
  const list = useRef<FlashListRef<JournalRow>>(null);
  const rows = useMemo(() => journalRows(entries), [entries]);
  const [opensAt] = useState(() => {
    const { aboard, day } = presentOf(voyage, currentMoment());
    return aboard ? rowNear(rows, day) : 0;
  });

  // A new entry takes its place by its time, which may be far from what is in view.
  const known = useRef(rows);
  useEffect(() => {
    const { entryId } = useJustSaved.getState();
    const index = rows.findIndex(({ key }) => key === entryId);
    const isNew = index >= 0 && !known.current.some(({ key }) => key === entryId);
    known.current = rows;
    if (isNew) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [rows]);

  return (
    <LongList
      ref={list}
      data={rows}
      extraData={voyage}
      initialScrollIndex={opensAt}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'entry' ? (
          <EntryCard entry={item.entry} photos={item.photos} />
        ) : (
          <SectionTitle
            title={placeTitle(wording, voyage, item.day, item.stopId)}
            aside={wording.day(item.day, 'weekdayDayMonth')}
          />
        )
      }
    />
  );
}
