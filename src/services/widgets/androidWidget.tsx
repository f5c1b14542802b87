'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { ANDROID_WIDGETS } from '../../lib/widgets/androidNames';
import { FONT_TOP } from '../../lib/widgets/drawing/fitText';
import { DESIGN_SIZES, families, familyFitting, layOut } from '../../lib/widgets/drawing/layOut';
import type { Scene, TextLine } from '../../lib/widgets/drawing/scene';
import { type Face, spokenLabel } from '../../lib/widgets/face';
import { fontFamilies } from '../../theme/metrics';
import { type Palette, palettes } from '../../theme/palettes';
import { shapesSvg } from './sceneSvg';

// The library calls these as plain functions: no hooks, no fragments.

const FONT_WEIGHTS = { regular: '400', semiBold: '600', extraBold: '800' } as const;
/** Android rounds each glyph's width at small sizes, so a box gets a little room on its open sides. */
const SPARE = 4;

function textWidget(line: TextLine, palette: Palette, key: number): ReactElement {
  const { text, left, width, align, baseline, size, weight, ink } = line;
  const [before, after] = [align === 'left' ? 0 : SPARE, align === 'right' ? 0 : SPARE];
  return (
    <TextWidget
      key={key}
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        marginLeft: left - before,
        marginTop: baseline - FONT_TOP * size,
        width: before + width + after,
        textAlign: align,
        fontSize: size,
        fontFamily: fontFamilies[weight],
        fontWeight: FONT_WEIGHTS[weight],
        color: palette[ink] as HexColor,
      }}
    />
  );
}

/** Words lie over the picture, since its SVG renderer has none of the app's fonts. */
function painted(face: Face, scene: Scene, palette: Palette): ReactElement {
  const size = { width: scene.width, height: scene.height };
  return (
    <FlexWidget
      accessibilityLabel={spokenLabel(face)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.panel.link }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <OverlapWidget style={size}>
        <SvgWidget svg={shapesSvg(scene, palette)} style={size} />
        {scene.texts.map((line, index) => textWidget(line, palette, index))}
      </OverlapWidget>
    </FlexWidget>
  );
}

export function androidWidget(face: Face, { widgetName, width, height }: WidgetInfo): WidgetRepresentation {
  const added = families.find((family) => ANDROID_WIDGETS[family] === widgetName) ?? 'small';
  // A launcher may report no size until the widget has been placed.
  const size = width > 0 && height > 0 ? { width, height } : DESIGN_SIZES[added];
  const scene = layOut(face, added === 'round' ? added : familyFitting(size), size);
  return { light: painted(face, scene, palettes.light), dark: painted(face, scene, palettes.dark) };
}
