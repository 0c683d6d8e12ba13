import type { GestureResponderEvent } from "react-native";

import type { Point } from "@/lib/useMode/repeatTaps";

export type Press = {
  /** Null when a key or a screen reader pressed. */
  point: Point | null;
  /** Which click of a run this is. Only browsers count them. */
  clicks?: number;
};

type TouchOrClick = { pageX?: number; pageY?: number; detail?: number; buttons?: number };

export function readPress(event?: GestureResponderEvent): Press {
  const { pageX: x, pageY: y, detail, buttons }: TouchOrClick = event?.nativeEvent ?? {};
  // TalkBack's click is the only one that arrives with its button still down.
  const virtual = x === undefined || y === undefined || detail === 0 || buttons === 1;
  return { point: virtual ? null : { x, y }, clicks: detail };
}
