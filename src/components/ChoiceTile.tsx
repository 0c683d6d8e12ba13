import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";

import { palette, radius, size, space, textSize, type } from "@/styles/theme";

import { DetailedTouchable } from "./DetailedTouchable";
import { Icon } from "./Icon";

/** A radio with a picture above its name. The chosen one has a frame and a check. */
export function ChoiceTile({
  label,
  detail,
  checked,
  style,
  onPress,
  children,
}: {
  label: string;
  detail?: string;
  checked: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <DetailedTouchable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      detail={detail}
      onPress={onPress}
      style={[styles.tile, checked && styles.checked, style]}
    >
      {children}
      <Text style={detail ? type.strong : styles.label}>{label}</Text>
      {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
      {checked && (
        <View style={styles.check}>
          <Icon name="checkmark" size={14} colour={palette.onPrimary} />
        </View>
      )}
    </DetailedTouchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.target,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.primary },
  label: { ...type.strong, fontSize: textSize(13), textAlign: "center" },
  detail: { ...type.quiet, textAlign: "center", paddingHorizontal: space.xs },
  check: {
    position: "absolute",
    top: -7,
    right: -5,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.ground,
    backgroundColor: palette.primary,
  },
});
