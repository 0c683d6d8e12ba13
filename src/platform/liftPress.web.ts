import type { TouchEvent } from "react";

import { distance, type Point, REPEAT_TAP_MS } from "@/lib/repeatTaps";

const STILL_PIXELS = 8;
/** Shorter than any long press. */
const QUICK_MS = 350;
/** A finger that lands this soon after a scroll may only be stopping it. */
const AFTER_SCROLL_MS = 200;

let scrolledAt = -Infinity;
let liftedAt = -Infinity;
window.addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true });
window.addEventListener("touchend", ({ timeStamp, defaultPrevented }) => {
  liftedAt = timeStamp;
  // After a touch, react-native-web ignores the mouse until it has seen this.
  if (defaultPrevented) document.dispatchEvent(new MouseEvent("mouseup"));
});

let landed: { point: Point; time: number } | null = null;

function pointOf({ changedTouches }: TouchEvent): Point {
  const { pageX = NaN, pageY = NaN } = changedTouches[0] ?? {};
  return { x: pageX, y: pageY };
}

/**
 * Answers a plain, single tap as the finger lifts, ahead of the focus and mouse events that a browser
 * sends before its click. Any touch in doubt is left to become a click, or not, as usual.
 */
export function pressOnLift(
  onPress: (point: Point) => void,
): Record<"onTouchStart" | "onTouchEnd", (event: TouchEvent) => void> {
  return {
    onTouchStart(event) {
      const alone = event.touches.length === 1;
      landed = alone ? { point: pointOf(event), time: event.timeStamp } : null;
    },
    onTouchEnd(event) {
      const point = pointOf(event);
      const isPlainTap =
        landed &&
        event.cancelable &&
        event.touches.length === 0 &&
        event.timeStamp - landed.time < QUICK_MS &&
        landed.time - liftedAt > REPEAT_TAP_MS &&
        landed.time - scrolledAt > AFTER_SCROLL_MS &&
        distance(landed.point, point) <= STILL_PIXELS;
      if (!isPlainTap) return;
      event.preventDefault();
      onPress(point);
    },
  };
}
