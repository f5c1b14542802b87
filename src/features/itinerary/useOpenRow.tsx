import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import type { ItineraryRow } from '../../lib/itinerary/rows';
import { useWording } from '../../store/device';
import { useTextScale } from '../../ui/platform/textScale';

interface OpenRow {
  openKey?: string;
  open: (rowKey?: string) => void;
  list: RefObject<FlashListRef<ItineraryRow> | null>;
  /** Belongs beside the list. */
  keyboardHolder: ReactElement;
}

// What a keyboard leaves of the window, and what must fit in there, decide how many rows stay above.
const SHARE_ABOVE_KEYBOARD = 0.58;
const TOP_OF_LIST = 104;
const OPEN_ROW_HEIGHT = 290;
const ROW_HEIGHT = 64;

async function reveal(list: FlashListRef<ItineraryRow>, index: number, rowsAbove: number): Promise<void> {
  const top = Math.max(0, index - rowsAbove);
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // Rows far off have to be measured first. This alone stops at the last row, short of the room below it.
  if (top < startIndex - 1 || top > endIndex + 1) await list.scrollToIndex({ index: top });
  const offset = top && list.getFirstItemOffset() + (list.getLayout(top)?.y ?? 0);
  list.scrollToOffset({ offset, animated: true, skipFirstItemOffset: true });
}

/** The one row that is open for typing, kept in view above the keyboard. An empty itinerary opens its first. */
export function useOpenRow(rows: readonly ItineraryRow[]): OpenRow {
  const [openKey, setOpenKey] = useState(() =>
    rows.every(({ kind }) => kind === 'empty') ? rows[0]?.key : undefined,
  );
  const list = useRef<FlashListRef<ItineraryRow>>(null);
  const holder = useRef<TextInput>(null);
  const { hour12 } = useWording().locale;
  const room = (useWindowDimensions().height * SHARE_ABOVE_KEYBOARD - TOP_OF_LIST) / useTextScale();
  const rowsAbove = Math.max(0, Math.floor((room - OPEN_ROW_HEIGHT) / ROW_HEIGHT));
  const index = rows.findIndex(({ key }) => key === openKey);
  const row = rows[index];

  useEffect(() => {
    if (list.current && index >= 0) void reveal(list.current, index, rowsAbove);
  }, [index, openKey, rowsAbove]);

  function open(rowKey?: string): void {
    if (!rowKey) Keyboard.dismiss();
    // A field that goes while it has the focus takes the keyboard with it, before the next one is there.
    else if (rowKey !== openKey) holder.current?.focus();
    setOpenKey(rowKey);
  }

  const typesTimes = row?.kind === 'stop' && row.stop.kind === 'port';
  const keyboardHolder = (
    <TextInput
      ref={holder}
      value=""
      aria-hidden
      tabIndex={-1}
      autoCorrect={false}
      keyboardType={typesTimes ? (hour12 ? 'numbers-and-punctuation' : 'numeric') : 'default'}
      style={styles.holder}
    />
  );
  return { openKey: row?.key, open, list, keyboardHolder };
}

const styles = StyleSheet.create({
  holder: { position: 'absolute', top: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
