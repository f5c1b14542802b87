import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Point } from '../../lib/chart/mercator';
import { type Size, moveViewport } from '../../lib/chart/viewport';
import type { ChartView } from './useChartView';

/** The fingers on the chart: their middle in the frame, and how far the first two are apart. */
interface Grip extends Point {
  fingers: number;
  spread: number;
  time: number;
}

interface Gesture {
  /** The frame's corner on the page. */
  origin: Point;
  grip: Grip;
  isTap: boolean;
  /** Points a millisecond. */
  speed: Point;
}

interface Handlers {
  /** Says whether the tap hit something. Two that hit nothing zoom in. */
  onTap: (at: Point) => boolean;
  onHold: (held: boolean) => void;
}

const STILL = { x: 0, y: 0 };
const TAP_SLOP = 8;
const DOUBLE_TAP_MS = 320;
/** A drag let go within this time of its last move coasts on for about as long. */
const COAST_MS = 80;

function gripOf({ nativeEvent }: GestureResponderEvent, origin: Point): Grip {
  const { touches, timestamp } = nativeEvent;
  const [first = nativeEvent, second = first] = touches;
  return {
    x: (first.pageX + second.pageX) / 2 - origin.x,
    y: (first.pageY + second.pageY) / 2 - origin.y,
    fingers: touches.length,
    spread: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
    time: timestamp,
  };
}

/** Drag, pinch, tap and double tap, by finger or mouse. The view that takes these must have no touchable child. */
export function useChartTouch(chart: ChartView, frame: Size, { onTap, onHold }: Handlers): ViewProps {
  const gesture = useRef<Gesture>(null);
  const lastIdleTap = useRef(-Infinity);
  // Google Maps may take the chart's place under a finger.
  useEffect(() => () => onHold(false), [onHold]);

  function begin(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const origin = { x: pageX - locationX, y: pageY - locationY };
    gesture.current = { origin, grip: gripOf(event, origin), isTap: true, speed: STILL };
    onHold(true);
    // Keeps Android's scroll view from taking the touch.
    return true;
  }

  /** A finger came or went, which shifts the middle without moving the chart. */
  function regrip(event: GestureResponderEvent): void {
    const held = gesture.current;
    if (!held || !event.nativeEvent.touches.length) return;
    const grip = gripOf(event, held.origin);
    gesture.current = { ...held, grip, isTap: held.isTap && grip.fingers === 1, speed: STILL };
  }

  function move(event: GestureResponderEvent): void {
    if (!gesture.current) return;
    const { origin, grip: from, isTap } = gesture.current;
    const to = gripOf(event, origin);
    if (to.fingers !== from.fingers) return regrip(event);
    if (isTap && Math.hypot(to.x - from.x, to.y - from.y) < TAP_SLOP) return;
    const elapsed = Math.max(8, to.time - from.time);
    const speed = { x: (to.x - from.x) / elapsed, y: (to.y - from.y) / elapsed };
    gesture.current = { origin, grip: to, isTap: false, speed };
    chart.jumpTo(moveViewport(chart.current(), frame, from, to, to.spread / from.spread));
  }

  function letGo(): void {
    gesture.current = null;
    onHold(false);
  }

  function release(event: GestureResponderEvent): void {
    if (!gesture.current) return;
    // A browser follows a touch with a click, which would land on whatever the tap has just opened.
    event.preventDefault();
    const { timestamp } = event.nativeEvent;
    const { grip, isTap, speed } = gesture.current;
    letGo();
    if (!isTap) {
      const coasted = { x: speed.x * COAST_MS, y: speed.y * COAST_MS };
      if (timestamp - grip.time < COAST_MS)
        chart.glideTo(moveViewport(chart.current(), frame, STILL, coasted, 1));
    } else if (timestamp - lastIdleTap.current < DOUBLE_TAP_MS) {
      chart.glideTo(moveViewport(chart.destination(), frame, grip, grip, 2));
    } else if (!onTap(grip)) {
      lastIdleTap.current = timestamp;
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: begin,
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove: move,
    onResponderRelease: release,
    onResponderTerminate: letGo,
  };
}
