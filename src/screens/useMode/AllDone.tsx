import { memo, type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";

import { useSoonAfter } from "@/hooks/useSoonAfter";
import { builtinPicture } from "@/lib/boards/lookup";
import { planFace } from "@/lib/useMode/face";
import type { Rect } from "@/lib/useMode/geometry";
import { measureLabel } from "@/lib/useMode/labelFit";
import { quietPalette } from "@/styles/theme";

import { Face } from "./Face";
import type { Stage } from "./stage";
import { CARD_RADIUS } from "./StepCard";

const BORDER = 5;

/** Mount it when one step is left, and its picture is ready by the time it is `shown`. */
export const AllDone = memo(function AllDone({
  stage,
  rect,
  shown,
}: {
  stage: Stage;
  rect: Rect;
  shown: boolean;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const label = t("useMode.allDone");
  const readied = useSoonAfter(true);
  const face = useMemo(
    () => ({
      // These words are in the app's language, whatever the board's.
      stage: { ...stage, board: { ...stage.board, language: i18n.language }, rightToLeft: false },
      step: { label, picture: builtinPicture("all-done", stage.board.style) },
      plan: planFace(
        [measureLabel(label)],
        { width: rect.width - 2 * BORDER, height: rect.height - 2 * BORDER },
        stage.fontScale,
      ),
    }),
    [i18n.language, label, rect, stage],
  );
  useEffect(() => {
    // iOS has no live regions.
    if (shown && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(label);
  }, [label, shown]);

  return (
    <View aria-live="polite" style={[styles.place, rect, shown && styles.card]}>
      {(shown || readied) && <Face {...face} state="plain" show={shown ? "all" : "nothing"} />}
    </View>
  );
});

const styles = StyleSheet.create({
  place: { position: "absolute", pointerEvents: "none" },
  card: {
    borderRadius: CARD_RADIUS,
    borderWidth: BORDER,
    borderColor: quietPalette.check,
    backgroundColor: quietPalette.card,
  },
});
