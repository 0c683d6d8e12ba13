import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { palette, radius, size, space, type } from "@/styles/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The options in force, as one line that opens their sheet. */
export function OptionsSummary({
  label,
  summary,
  onPress,
}: {
  label: string;
  summary: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={summary}
      onPress={onPress}
      style={styles.summary}
    >
      <Text numberOfLines={1} style={styles.text}>
        {summary}
      </Text>
      <Icon name="options-outline" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.field,
  },
  text: { ...type.strong, flex: 1, fontSize: 14 },
});
