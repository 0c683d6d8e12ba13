import { type KeyboardEvent, type ReactElement, type ReactNode, useId } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { tick } from "@/platform/haptics";

import { isStrayTap } from "./press";

export type TouchableProps = Omit<PressableProps, "style" | "onPress" | "children"> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?: () => void;
};

/** The base of the builder's controls: it shrinks slightly when pressed, and ticks. */
export function Touchable({
  role = "button",
  disabled,
  style,
  onPress,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const id = useId();
  // react-native-web drops the hint, so a hidden element holds it.
  const hint = Platform.OS === "web" ? rest.accessibilityHint : undefined;
  const press = (event?: GestureResponderEvent): void => {
    if (isStrayTap(id, event)) return;
    tick();
    onPress?.();
  };
  const web = {
    "aria-describedby": hint && id,
    // react-native-web answers Space only on buttons, but it is the key for radios and switches.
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
      style={({ pressed }) => [
        style,
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
      {...web}
      {...rest}
    >
      {children}
      {hint ? <View id={id} aria-label={hint} style={styles.hint} /> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({ hint: { display: "none" } });

export const touchStyles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
