import type { ReactElement } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { Section } from "@/components/Group";
import { PictureCard } from "@/components/PictureCard";
import type { ShownBoard } from "@/lib/boards/lookup";
import { size, space, type } from "@/styles/theme";

const SMALLEST_CARD = 96;

/** The board's cards in the order in which they print. */
export function BoardPreview({ shown }: { shown: ShownBoard }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width - 2 * space.lg, size.column) + space.sm;
  const columns = Math.max(2, Math.floor(room / (SMALLEST_CARD * fontScale)));
  const side = Math.floor(room / columns) - space.sm;

  return (
    <Section heading={shown.board.title}>
      <View style={styles.grid}>
        {shown.steps.map(({ id, label, picture }) => (
          <View key={id} style={[styles.step, { width: side }]}>
            <PictureCard picture={picture} label={label} likeness={shown.likeness} size={side} />
            <Text style={styles.label}>{label}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.md },
  step: { gap: space.xs },
  label: { ...type.quiet, textAlign: "center" },
});
