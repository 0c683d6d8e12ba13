import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { PictureArt } from "@/components/PictureCard";
import { usePictureContent } from "@/hooks/usePictureContent";
import type { ShownStep } from "@/lib/boards/lookup";
import { type FacePlan, wordsFontSize } from "@/lib/useMode/face";
import { lineHeightOf, measureLabel } from "@/lib/useMode/labelFit";
import { quietPalette, radius } from "@/styles/theme";

import { type CardState, Mark } from "./Mark";
import type { Stage } from "./stage";

const Art = memo(PictureArt);

/** What is on a card. `show` leaves out off-screen art, or readies the next card's unseen. */
export const Face = memo(function Face({
  stage: { board, likeness, rightToLeft },
  step,
  plan,
  state,
  show = "all",
}: {
  stage: Stage;
  step: Pick<ShownStep, "label" | "picture">;
  plan: FacePlan;
  state: CardState;
  show?: "all" | "label" | "nothing";
}): ReactElement {
  const content = usePictureContent(step.picture, likeness);
  const { beside, padding, picture } = plan;
  const wordsOnly = content.kind === "words";
  const fontSize = wordsOnly ? wordsFontSize(measureLabel(step.label), plan) : plan.fontSize;
  const done = state === "done";
  const row = rightToLeft ? styles.rowFromRight : styles.row;
  const corner = rightToLeft ? { top: padding, left: padding } : { top: padding, right: padding };
  const edge = rightToLeft ? { marginLeft: padding } : { marginRight: padding };
  const language = { lang: board.language, dir: rightToLeft ? "rtl" : "ltr" };

  return (
    <View
      aria-hidden={show === "nothing"}
      style={[
        styles.face,
        beside && row,
        { padding, gap: beside ? padding : padding / 2 },
        show === "nothing" && styles.unseen,
      ]}
    >
      {!wordsOnly && (
        <View aria-hidden style={[styles.picture, { width: picture, height: picture }]}>
          {show !== "label" && <Art content={content} />}
          {done && <View style={styles.veil} />}
        </View>
      )}
      {show !== "nothing" && (
        <View
          style={[
            styles.label,
            beside ? styles.labelBeside : { width: plan.label.width, minHeight: plan.label.height },
            beside && { paddingHorizontal: padding / 2 },
          ]}
        >
          <Text
            {...language}
            // The plan has already applied the reader's text size, as far as the card allows.
            allowFontScaling={false}
            textBreakStrategy="simple"
            style={[
              styles.text,
              { fontSize, lineHeight: lineHeightOf(fontSize) },
              rightToLeft && styles.fromRight,
              beside && !wordsOnly && { textAlign: rightToLeft ? "right" : "left" },
              done && styles.doneText,
            ]}
          >
            {step.label}
          </Text>
        </View>
      )}
      <View style={beside ? edge : [styles.corner, corner]}>
        <Mark state={state} size={plan.mark} rightToLeft={rightToLeft} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  face: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  row: { flexDirection: "row" },
  rowFromRight: { flexDirection: "row-reverse" },
  unseen: { opacity: 0 },
  // It gives way if a font is wider than planned, and keeps a light ground for dark ink.
  picture: {
    flexShrink: 1,
    maxWidth: "100%",
    maxHeight: "100%",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: quietPalette.card,
  },
  veil: { ...StyleSheet.absoluteFill, backgroundColor: quietPalette.doneCard, opacity: 0.5 },
  label: { justifyContent: "center" },
  labelBeside: { flex: 1 },
  text: { color: quietPalette.onCard, fontWeight: "700", textAlign: "center", userSelect: "none" },
  fromRight: { writingDirection: "rtl" },
  doneText: { color: quietPalette.text },
  corner: { position: "absolute" },
});
