import { GAP, isWide, type Rect, type Size } from "./geometry";

export type Insets = { top: number; right: number; bottom: number; left: number };

export type Frame = Record<
  "stage" | "exit" | "reset" | "speak" | "bottomLeft" | "bottomRight",
  Rect
>;

/**
 * Controls lie along the short edges, and the cards get the rest. Each has a place of its own, so
 * nothing moves when a voice turns up late.
 */
export function planFrame(window: Size, insets: Insets, target: number, paged: boolean): Frame {
  const roomy = Math.min(window.width, window.height) >= 600;
  const margin = roomy ? 2 * GAP : GAP;
  const side = roomy ? target * 1.25 : target;
  const left = Math.max(insets.left, margin);
  const top = Math.max(insets.top, margin);
  const width = window.width - left - Math.max(insets.right, margin);
  const height = window.height - top - Math.max(insets.bottom, margin);
  const bar = side + margin;

  const control = (across: number, down: number): Rect => ({
    left: left + (width - side) * across,
    top: top + (height - side) * down,
    width: side,
    height: side,
  });
  const corners = {
    exit: control(0, 0),
    reset: control(1, 0),
    bottomLeft: control(0, 1),
    bottomRight: control(1, 1),
  };

  if (isWide(window)) {
    const stage = { left: left + bar, top, width: width - 2 * bar, height };
    return { ...corners, speak: control(1, 0.5), stage };
  }
  const stage = { left, top: top + bar, width, height: height - (paged ? 2 : 1) * bar };
  return { ...corners, speak: control(0.5, paged ? 1 : 0), stage };
}
