export interface Progress {
  photosDone: number;
  photos: number;
}

const REDRAW_MS = 100;

/** Passes on a job's first and last step, and between them only as many as an eye can follow. */
export function reportingTo(
  show: (progress: Progress) => void,
): (photosDone: number, photos: number) => void {
  let shownAt = -Infinity;
  return (photosDone, photos) => {
    if (photosDone < photos && performance.now() - shownAt < REDRAW_MS) return;
    shownAt = performance.now();
    show({ photosDone, photos });
  };
}
