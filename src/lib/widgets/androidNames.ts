/** Android keeps placed widgets under these class names, so they never change. */
export const ANDROID_WIDGETS = {
  small: 'VoyageSmall',
  medium: 'VoyageMedium',
  large: 'VoyageLarge',
  round: 'VoyageRound',
} as const;
