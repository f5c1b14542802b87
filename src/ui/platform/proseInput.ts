import type { TextStyle } from 'react-native';

/**
 * For a text input in a tall frame. On a phone it is only as tall as its text, since iOS lifts the foot of an
 * empty input above the keyboard, which would push a tall one's caret out of sight.
 */
export const proseInputStyle: TextStyle = {};
