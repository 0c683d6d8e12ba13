import type { ReactElement } from "react";
import { Pressable, type PressableProps, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import type { Rect } from "@/lib/useMode/geometry";
import { quietPalette, radius } from "@/styles/theme";

/** A round button that neither shrinks nor ticks. */
export function Control({
  label,
  icon,
  rect,
  ...rest
}: PressableProps & { label: string; icon: IconName; rect: Rect }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.control,
        rect,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    >
      <Icon name={icon} size={Math.round(rect.width * 0.45)} colour={quietPalette.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: quietPalette.control,
    backgroundColor: quietPalette.control,
  },
  pressed: { borderColor: quietPalette.text },
  disabled: { opacity: 0.35 },
});
