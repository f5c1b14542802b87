const USUAL_FONT_SIZE = 16;

/** Sizes are in pixels here, so the browser's font size setting has to be applied to them. */
export const STYLE_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function useTextScale(): number {
  return STYLE_TEXT_SCALE;
}
