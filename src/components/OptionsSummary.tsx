import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { palette, radius, size, space, textSize, type } from "@/styles/theme";

import { DetailedTouchable } from "./DetailedTouchable";
import { Icon } from "./Icon";

/** The options in force, on the button that opens their sheet. */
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
    <DetailedTouchable aria-label={label} detail={summary} onPress={onPress} style={styles.summary}>
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        <Text numberOfLines={1} style={styles.values}>
          {summary}
        </Text>
      </View>
      <Icon name="options-outline" size={20} />
    </DetailedTouchable>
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
  words: { flex: 1, paddingVertical: space.xs },
  label: { ...type.strong, fontSize: textSize(14) },
  values: { ...type.quiet, fontSize: textSize(13) },
});
