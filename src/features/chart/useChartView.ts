import { useEffect, useRef, useState } from 'react';

import { type Size, type Viewport, partWay, stillServes, stretchBetween } from '../../lib/chart/viewport';

export const DRAWN_MARGIN = 160;
const GLIDE_MS = 260;
const REST_MS = 120;

export interface ChartView {
  /** What the picture was drawn for. It is only stretched while the view moves, and redrawn at rest. */
  drawn: Viewport;
  stretch: Viewport;
  /** The view on screen, and where a glide is taking it. For handlers, which may run between renders. */
  current: () => Viewport;
  destination: () => Viewport;
  jumpTo: (view: Viewport) => void;
  glideTo: (view: Viewport) => void;
}

/** Follows `fitted` until the user moves the chart. */
export function useChartView(fitted: Viewport, frame: Size): ChartView {
  const [moved, setMoved] = useState<{ view: Viewport; drawn: Viewport }>();
  const motion = useRef<{ view?: Viewport; target?: Viewport; nextFrame: number }>({ nextFrame: 0 });
  const { view, drawn } = moved ?? { view: fitted, drawn: fitted };

  useEffect(() => {
    if (view === drawn) return;
    const rest = setTimeout(() => setMoved((last) => last && { ...last, drawn: last.view }), REST_MS);
    return () => clearTimeout(rest);
  }, [view, drawn]);
  useEffect(() => () => cancelAnimationFrame(motion.current.nextFrame), []);

  const current = (): Viewport => motion.current.view ?? fitted;

  function show(next: Viewport, target: Viewport): void {
    cancelAnimationFrame(motion.current.nextFrame);
    motion.current = { view: next, target, nextFrame: 0 };
    setMoved((last) => {
      const picture = last?.drawn ?? fitted;
      return {
        view: next,
        drawn: stillServes(stretchBetween(picture, next), frame, DRAWN_MARGIN) ? picture : next,
      };
    });
  }

  function glideTo(target: Viewport): void {
    const from = current();
    const start = performance.now();
    const step = (): void => {
      const left = Math.max(0, 1 - (performance.now() - start) / GLIDE_MS);
      show(left ? partWay(from, target, 1 - left ** 3) : target, target);
      if (left) motion.current.nextFrame = requestAnimationFrame(step);
    };
    step();
  }

  return {
    drawn,
    stretch: stretchBetween(drawn, view),
    current,
    destination: () => motion.current.target ?? fitted,
    jumpTo: (next) => show(next, next),
    glideTo,
  };
}
