import type { ViewProps } from "react-native";

/** A phone's own navigation decides where focus goes. */
export function useFocusReturn(): ViewProps {
  return {};
}
