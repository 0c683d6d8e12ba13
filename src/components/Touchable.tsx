import type { KeyboardEvent, ReactElement, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { tick } from "@/platform/haptics";

/** The base of the builder's controls: it shrinks slightly when pressed, and ticks. */
export function Touchable({
  role = "button",
  disabled,
  style,
  onPress,
  ...rest
}: Omit<PressableProps, "style" | "onPress"> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}): ReactElement {
  const press = (): void => {
    tick();
    onPress?.();
  };
  // react-native-web answers Space only on buttons, but it is the key for radios and switches.
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " " || role === "button" || disabled) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keyboard}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
