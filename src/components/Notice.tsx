import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";

import { palette, space, type } from "@/styles/theme";

import { Icon } from "./Icon";

/** A message that screen readers also speak. It shows nothing without `text`. */
export function Notice({
  text,
  tone = "error",
}: {
  text: string | null | undefined | false;
  tone?: "error" | "info";
}): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;

  const error = tone === "error";
  return (
    <View role={error ? "alert" : "status"} style={styles.notice}>
      <Icon
        name={error ? "alert-circle" : "information-circle-outline"}
        size={18}
        colour={error ? palette.danger : palette.quietText}
      />
      <Text style={[error ? type.error : type.quiet, styles.text]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.xs },
  text: { flex: 1 },
});
