import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { type Palette, type Scheme, palettes } from './palettes';

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener for the app. `useColorScheme` would add one for every piece of text.
export const useScheme = create<Scheme>((set) => {
  Appearance.addChangeListener(() => set(systemScheme(), true));
  return systemScheme();
});

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Makes a hook that gives the styles for the system's scheme. Each scheme's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  const stylesFor = (scheme: Scheme): T => (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return stylesFor(useScheme());
  };
}
