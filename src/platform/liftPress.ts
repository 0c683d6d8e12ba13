import type { ViewProps } from "react-native";

import type { Point } from "@/lib/repeatTaps";

/** A phone's Pressable already answers as the finger lifts. */
export function pressOnLift(_onPress: (point: Point) => void): ViewProps {
  return {};
}
