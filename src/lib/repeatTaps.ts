export const REPEAT_TAP_MS = 500;

/** How far a finger may stray and still be tapping the same place. */
const FINGER_WIDTH = 32;

export type Point = { x: number; y: number };

export type Tap = {
  /** The control that was hit. Cards that replace one another share a name. */
  place: string;
  /** Null for a key or a screen reader. */
  point: Point | null;
  time: number;
};

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/**
 * Makes a function that says whether a tap counts. A repeat is known by its control, or by its
 * point when the first tap moved something else under the finger.
 */
export function repeatTapFilter(): (tap: Tap) => boolean {
  let recent: Tap[] = [];
  return (tap) => {
    recent = recent.filter(({ time }) => tap.time - time < REPEAT_TAP_MS);
    const repeats = recent.some(
      ({ place, point }) =>
        place === tap.place || (point && tap.point && distance(point, tap.point) <= FINGER_WIDTH),
    );
    if (!repeats) recent.push(tap);
    return !repeats;
  };
}

/**
 * Makes a function that says whether a tap is the second half of a double tap whose first half
 * put another control under the finger. Tapping one control twice is left alone, and so is a tap
 * that is known to be the first of a run.
 */
export function fallThroughFilter(): (tap: Tap, isFirst?: boolean) => boolean {
  let last: Tap | undefined;
  return (tap, isFirst = false) => {
    const fallsThrough =
      !isFirst &&
      !!last?.point &&
      !!tap.point &&
      tap.place !== last.place &&
      tap.time - last.time < REPEAT_TAP_MS &&
      distance(last.point, tap.point) <= FINGER_WIDTH;
    if (!fallsThrough) last = tap;
    return fallsThrough;
  };
}
