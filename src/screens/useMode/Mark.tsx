import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { quietPalette, radius } from "@/styles/theme";

/** "current" and "coming" belong to the strip. Elsewhere a card that waits is "plain". */
export type CardState = "plain" | "current" | "coming" | "done" | "chosen";

/** A shape for each state, so that none depends on colour: check, arrow or empty ring. */
export function Mark({
  state,
  size,
  rightToLeft,
}: {
  state: CardState;
  size: number;
  rightToLeft: boolean;
}): ReactElement {
  const arrow = rightToLeft ? "arrow-back" : "arrow-forward";
  const glyph = Math.round(size * 0.7);
  return (
    <View style={[styles.mark, styles[state], { width: size, height: size }]}>
      {state === "current" && <Icon name={arrow} size={glyph} colour={quietPalette.card} />}
      {(state === "done" || state === "chosen") && (
        <Icon name="checkmark-sharp" size={glyph} colour={quietPalette.onCard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  plain: {},
  current: { backgroundColor: quietPalette.onCard },
  coming: { borderWidth: 2, borderColor: quietPalette.doneCard, transform: [{ scale: 0.75 }] },
  done: { backgroundColor: quietPalette.check },
  chosen: { backgroundColor: quietPalette.check, borderWidth: 2, borderColor: quietPalette.onCard },
});
