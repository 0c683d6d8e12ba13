import { TextInput, type View } from "react-native";

export const focusedField = (): Pick<View, "measureInWindow"> | null =>
  TextInput.State.currentlyFocusedInput();
