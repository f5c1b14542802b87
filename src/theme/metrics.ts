export const gap = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const corner = { s: 12, m: 16, l: 20, round: 999 } as const;

export const TOUCH_TARGET = 48;
/** From here the tabs become a rail and the Logbook shows list and detail. */
export const WIDE_WINDOW = 840;
/** Pages stop growing here, so that nothing stretches into a thin, wide line. */
export const READING_WIDTH = 720;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

/** `maxScale` caps how far large-text settings grow a style that is large already. */
export const textStyles = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 36, maxScale: 1.3 },
  readout: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27, maxScale: 1.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23, maxScale: 1.8 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23, maxScale: 2 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15, maxScale: 2 },
} as const;

export type TextKind = keyof typeof textStyles;
