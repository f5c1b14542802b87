import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface SheetOptions {
  title: string;
  /** Takes most of the screen's height, for a search whose results come and go. It scrolls by itself. */
  tall?: boolean;
}

export interface OpenSheet extends SheetOptions {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

export const useSheetStack = create<{ sheets: readonly OpenSheet[] }>(() => ({ sheets: [] }));

let nextSheetId = 0;

/** Shows a bottom sheet, and gives what its content closes it with, or `undefined` if it is dismissed. */
export function showSheet<T>(
  options: SheetOptions,
  render: (close: (answer?: T) => void) => ReactNode,
): Promise<T | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextSheetId++;
    const close = (answer?: T): void => {
      useSheetStack.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
      resolve(answer);
    };
    const sheet = { ...options, id, content: render(close), dismiss: () => close() };
    useSheetStack.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}
