import {
  Animated,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  PanResponder,
} from 'react-native';

import type { PixelSize } from '../../lib/photos/sizes';
import {
  type Grip,
  type Point,
  type Swipe,
  WHOLE,
  type Zoom,
  followGrip,
  gripOf,
  swipeOf,
  toggleZoom,
} from '../../lib/photos/zoom';

const SETTLE_MS = 180;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 10;

/** What the pager shows, as of its last render. */
interface Stage {
  index: number;
  photo: PixelSize;
  frame: PixelSize;
  onSwipe: (swipe: Swipe) => void;
  onZoomed: (zoomed: boolean) => void;
}

interface PagerMotion {
  /** The page in the middle of the frame. It has a fraction during a swipe. */
  page: Animated.Value;
  zoom: Record<keyof Zoom, Animated.Value>;
  handlers: GestureResponderHandlers;
  show(stage: Stage): void;
  toggleZoom(at?: Point): void;
}

/** Driven from script, as the fingers are, since pages mount and unmount while it runs. */
function settle(value: Animated.Value, toValue: number): void {
  Animated.timing(value, { toValue, duration: SETTLE_MS, useNativeDriver: false }).start();
}

/** Swipe, pinch and double tap. Only iOS's scroll view can zoom, so the pager follows the fingers itself. */
export function createPagerMotion(stage: Stage): PagerMotion {
  const page = new Animated.Value(stage.index);
  const values = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  let zoom = WHOLE;
  /** Renewed whenever a finger joins or leaves. */
  let held: { grip: Grip; zoom: Zoom; fingers: number } | undefined;
  let middle: Point = WHOLE;
  let pinched = false;
  let lastTap = 0;

  function zoomTo(next: Zoom, move: typeof settle = (value, to) => value.setValue(to)): void {
    if (next.scale > 1 !== zoom.scale > 1) stage.onZoomed(next.scale > 1);
    zoom = next;
    for (const key of ['scale', 'x', 'y'] as const) move(values[key], next[key]);
  }

  function toggle(at: Point = WHOLE): void {
    zoomTo(toggleZoom(zoom, at, stage.photo, stage.frame), settle);
  }

  function hold({ nativeEvent: { touches } }: GestureResponderEvent): Grip | undefined {
    const [first, second] = touches.map(({ pageX, pageY }) => ({ x: pageX - middle.x, y: pageY - middle.y }));
    if (!first) return undefined;
    const grip = gripOf([first, second]);
    if (held?.fingers !== touches.length) held = { grip, zoom, fingers: touches.length };
    pinched ||= touches.length > 1;
    return grip;
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      middle = {
        x: pageX - locationX + stage.frame.width / 2,
        y: pageY - locationY + stage.frame.height / 2,
      };
      held = undefined;
      pinched = false;
    },
    onPanResponderStart: hold,
    onPanResponderEnd: hold,
    onPanResponderMove(event, { dx }) {
      const grip = hold(event);
      if (!pinched && zoom.scale === 1) return page.setValue(stage.index - dx / stage.frame.width);
      page.setValue(stage.index);
      if (grip && held) zoomTo(followGrip(held.zoom, held.grip, grip, stage.photo, stage.frame));
    },
    onPanResponderRelease(_, gesture) {
      settle(page, stage.index);
      if (pinched) return;
      if (Math.hypot(gesture.dx, gesture.dy) < TAP_SLOP) {
        const twice = performance.now() - lastTap < DOUBLE_TAP_MS;
        lastTap = twice ? 0 : performance.now();
        if (twice) toggle(held?.grip);
        return;
      }
      const swipe = zoom.scale === 1 && swipeOf(gesture);
      if (swipe) stage.onSwipe(swipe);
    },
    onPanResponderTerminate: () => settle(page, stage.index),
  });

  return {
    page,
    zoom: values,
    handlers: panHandlers,
    toggleZoom: toggle,
    show(next) {
      const before = stage;
      stage = next;
      if (next.photo !== before.photo || next.frame !== before.frame) zoomTo(WHOLE);
      const distance = Math.abs(next.index - before.index);
      // Only a neighbour is drawn, so only it can slide in.
      if (distance === 1 && next.photo !== before.photo) settle(page, next.index);
      else if (distance) page.setValue(next.index);
    },
  };
}
