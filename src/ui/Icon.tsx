import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'muted' }: Props): ReactElement {
  return <MaterialIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
