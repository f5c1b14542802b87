/** The browser's left and right arrow keys, and Escape. */
export function useArrowKeys(_onKey: (key: 'previous' | 'next' | 'close') => void): void {}
