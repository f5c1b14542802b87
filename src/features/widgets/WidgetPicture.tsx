import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { DESIGN_SIZES, type Family, layOut } from '../../lib/widgets/drawing/layOut';
import { type Face, spokenLabel } from '../../lib/widgets/face';
import { useWording } from '../../store/device';
import { usePalette } from '../../theme/usePalette';
import { SceneMarks } from './SceneMarks';

interface Props {
  face: Face;
  family: Family;
  /** Of the size that a large phone gives. */
  scale: number;
}

export function WidgetPicture({ face, family, scale }: Props): ReactElement {
  const { t } = useWording();
  const { surface, border } = usePalette();
  const design = DESIGN_SIZES[family];
  const scene = layOut(face, family, { width: design.width * scale, height: design.height * scale });
  const { width, height, cornerRadius } = scene;
  return (
    <View accessible role="img" aria-label={`${t(`widgets.gallery.${family}`)}: ${spokenLabel(face)}`}>
      <Svg width={width} height={height}>
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={height - 1}
          rx={cornerRadius}
          fill={surface}
          stroke={border}
        />
        <SceneMarks marks={scene} />
      </Svg>
    </View>
  );
}
