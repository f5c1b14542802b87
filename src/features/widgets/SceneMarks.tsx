import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { type Marks, anchorOf } from '../../lib/widgets/drawing/scene';
import { paintOf } from '../../services/widgets/sceneSvg';
import { fontFamilies } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

export function SceneMarks({ marks: { shapes, texts } }: { marks: Marks }): ReactElement {
  const palette = usePalette();
  return (
    <G>
      {shapes.map((shape, index) => (
        <Path key={index} d={shape.path} strokeLinecap="round" {...paintOf(shape, palette)} />
      ))}
      {texts.map((line, index) => (
        <Text
          key={index}
          {...anchorOf(line)}
          y={line.baseline}
          fontSize={line.size}
          fontFamily={fontFamilies[line.weight]}
          fill={palette[line.ink]}
        >
          {line.text}
        </Text>
      ))}
    </G>
  );
}
