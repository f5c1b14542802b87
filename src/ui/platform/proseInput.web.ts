import type * as phone from './proseInput';

/** A browser without `field-sizing` scrolls the text inside the frame. */
export const proseInputStyle = { flexGrow: 1, fieldSizing: 'content' } as typeof phone.proseInputStyle;
