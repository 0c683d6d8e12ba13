import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import type { BoardType } from "@/constants/boards";
import { palette } from "@/styles/theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

export const BOARD_TYPE_ICONS: Record<BoardType, IconName> = {
  firstThen: "arrow-forward",
  routine: "list",
  choice: "grid-outline",
  calm: "leaf-outline",
};

export function Icon({
  name,
  size = 22,
  colour = palette.text,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}): ReactElement {
  // The box keeps its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: "center" }}>
      <Ionicons name={name} size={size} color={colour} />
    </View>
  );
}
