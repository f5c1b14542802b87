import { mapValues, pick } from 'es-toolkit/object';

import { fontFamilies } from '../src/theme/metrics';

/** The files of the weights that widgets use, from the project's root. Android finds a font by its file's name. */
export const widgetFonts = mapValues(
  pick(fontFamilies, ['regular', 'semiBold', 'extraBold']),
  (family) =>
    `./node_modules/@expo-google-fonts/inter/${family.replace('Inter_', '')}/${family}.ttf` as const,
);
