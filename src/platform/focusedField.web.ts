import type { View } from "react-native";

export function focusedField(): Pick<View, "measureInWindow"> | null {
  // react-native-web gives each of its elements the phone's measuring methods.
  return document.querySelector("input:focus, textarea:focus") as View | null;
}
