import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, Text, type ViewStyle } from "react-native";

import { palette, radius, size, space, textSize, type } from "@/styles/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const INK = {
  primary: palette.onPrimary,
  secondary: palette.text,
  plain: palette.text,
  danger: palette.danger,
};

export function Button({
  label,
  icon,
  kind = "primary",
  role,
  compact = false,
  disabled,
  style,
  onPress,
}: {
  label: string;
  icon?: IconName;
  kind?: keyof typeof INK;
  role?: "link";
  compact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}): ReactElement {
  const color = INK[kind];
  return (
    <Touchable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
    >
      {icon && <Icon name={icon} size={20} colour={color} />}
      <Text style={[styles.label, compact && styles.compactLabel, { color }]}>{label}</Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  filled = false,
  onPress,
}: {
  label: string;
  icon: IconName;
  filled?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.round, filled && styles.filled]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const bordered = { backgroundColor: palette.surface, borderColor: palette.line, borderWidth: 1 };

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  primary: { backgroundColor: palette.primary },
  secondary: bordered,
  danger: bordered,
  plain: {},
  label: { ...type.strong, flexShrink: 1, textAlign: "center" },
  compactLabel: { fontSize: textSize(15) },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: palette.surface },
});
