import type { GestureResponderEvent } from "react-native";

import { fallThroughFilter, type Point } from "@/lib/repeatTaps";

export type Press = {
  /** Null when a key or a screen reader pressed. */
  point: Point | null;
  /** Which click of a run this is. Only browsers count them. */
  clicks?: number;
};

type TouchOrClick = {
  pageX?: number;
  pageY?: number;
  detail?: number;
  buttons?: number;
  pointerType?: string;
};

export function readPress(event?: GestureResponderEvent): Press {
  const { pageX: x, pageY: y, detail, buttons }: TouchOrClick = event?.nativeEvent ?? {};
  // TalkBack's click is the only one that arrives with its button still down.
  const virtual = x === undefined || y === undefined || detail === 0 || buttons === 1;
  return { point: virtual ? null : { x, y }, clicks: detail };
}

const fallsThrough = fallThroughFilter();

/** True when a double tap's second half hit `control`, such as a Delete that its first opened. */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  const { point, clicks } = readPress(event);
  // A mouse's clicks are counted at its user's own pace. A finger's count misses slow double taps.
  const { pointerType }: TouchOrClick = event?.nativeEvent ?? {};
  const isFirst = pointerType === "mouse" && clicks === 1;
  return fallsThrough({ place: control, point, time: performance.now() }, isFirst);
}
