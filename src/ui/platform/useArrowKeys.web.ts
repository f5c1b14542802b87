import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSheetStack } from '../sheets/sheetStack';
import type * as phone from './useArrowKeys';

const KEYS = new Map([
  ['ArrowLeft', 'previous'],
  ['ArrowRight', 'next'],
  ['Escape', 'close'],
] as const);

export const useArrowKeys: typeof phone.useArrowKeys = (onKey) => {
  const inFront = useIsFocused();
  const covered = useSheetStack(({ sheets }) => sheets.length > 0);
  useEffect(() => {
    if (!inFront || covered) return;
    const listen = ({ key, altKey, metaKey }: KeyboardEvent): void => {
      const meaning = KEYS.get(key as never);
      // With these keys, an arrow goes through the browser's history.
      if (meaning && !altKey && !metaKey) onKey(meaning);
    };
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [covered, inFront, onKey]);
};
