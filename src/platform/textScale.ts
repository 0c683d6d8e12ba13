import { useWindowDimensions } from "react-native";

/** How many times larger than usual the reader wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
