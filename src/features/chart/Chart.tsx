import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { pinsAt } from '../../lib/chart/marks';
import { nearestCopy } from '../../lib/chart/mercator';
import type { Pin, Plot } from '../../lib/chart/plot';
import { GREATEST_SCALE, type Size, type Viewport, moveViewport } from '../../lib/chart/viewport';
import { useWording } from '../../store/device';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Row } from '../../ui/layout';
import { dragSurfaceStyle, movingLayerStyle, useWheelZoom } from '../../ui/platform/dragSurface';
import { ChartButton } from './ChartButton';
import { ChartPicture } from './ChartPicture';
import { useChartTouch } from './useChartTouch';
import { DRAWN_MARGIN, useChartView } from './useChartView';

interface Props {
  plot: Plot;
  frame: Size;
  fitted: Viewport;
  /** More than one where a tap fell among several. */
  onPinsPress: (pins: Pin[]) => void;
  onHold: (held: boolean) => void;
}

const BUTTONS = { width: 3 * TOUCH_TARGET, height: TOUCH_TARGET };
/** A tap among more pins than this zooms in on them. */
const MOST_CHOICES = 6;

/** The offline chart, which pans and zooms. */
export function Chart({ plot, frame, fitted, onPinsPress, onHold }: Props): ReactElement {
  const { t } = useWording();
  const surface = useRef<View>(null);
  const chart = useChartView(fitted, frame);
  const middle = { x: frame.width / 2, y: frame.height / 2 };
  const covered = useMemo(
    () => [{ ...BUTTONS, x: frame.width - BUTTONS.width, y: frame.height - BUTTONS.height }],
    [frame],
  );

  const zoomBy = (factor: number, about = middle): void =>
    chart.glideTo(moveViewport(chart.destination(), frame, about, middle, factor));
  useWheelZoom(surface, (at, factor) => chart.jumpTo(moveViewport(chart.current(), frame, at, at, factor)));
  const touch = useChartTouch(chart, frame, {
    onHold,
    onTap(at) {
      const pins = pinsAt(at, plot.pins, chart.current(), frame);
      if (pins.length > MOST_CHOICES && chart.current().scale < GREATEST_SCALE) zoomBy(3, at);
      else if (pins.length) onPinsPress(pins);
      return pins.length > 0;
    },
  });

  const { x, y, scale } = chart.stretch;
  return (
    <>
      <View
        ref={surface}
        accessible
        role="img"
        aria-label={t('atlas.chart.label', { ports: t('common.ports', { count: plot.pins.length }) })}
        style={[StyleSheet.absoluteFill, dragSurfaceStyle]}
        {...touch}
      >
        <View
          aria-hidden
          style={[styles.picture, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
        >
          <ChartPicture
            plot={plot}
            view={chart.drawn}
            frame={frame}
            margin={DRAWN_MARGIN}
            covered={covered}
          />
        </View>
      </View>
      <Row space="none" style={styles.buttons}>
        <ChartButton
          icon="center-focus-weak"
          label={t('atlas.chart.fit')}
          onPress={() => chart.glideTo({ ...fitted, x: nearestCopy(fitted.x, chart.current().x) })}
        />
        <ChartButton icon="remove" label={t('atlas.chart.zoomOut')} onPress={() => zoomBy(1 / 2)} />
        <ChartButton icon="add" label={t('atlas.chart.zoomIn')} onPress={() => zoomBy(2)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    left: -DRAWN_MARGIN,
    top: -DRAWN_MARGIN,
    pointerEvents: 'none',
    ...movingLayerStyle,
  },
  buttons: { position: 'absolute', right: 0, bottom: 0 },
});
