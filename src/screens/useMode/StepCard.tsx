import { type KeyboardEvent, memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { isStrayTap, readPress } from "@/components/press";
import type { FacePlan } from "@/lib/useMode/face";
import type { Rect } from "@/lib/useMode/geometry";
import { pressOnLift } from "@/platform/liftPress";
import { quietPalette } from "@/styles/theme";

import { Face } from "./Face";
import type { CardState } from "./Mark";
import type { Stage } from "./stage";

export const CARD_RADIUS = 22;
const RING = 7;

export const StepCard = memo(function StepCard({
  stage,
  index,
  plan,
  state,
  rect,
  offScreen = false,
  upcoming,
}: {
  stage: Stage;
  index: number;
  plan: FacePlan;
  state: CardState;
  /** Without one, the card fills the rest of its parent. */
  rect?: Rect;
  offScreen?: boolean;
  /** The step that will replace this one, whose picture is drawn ahead of the tap. */
  upcoming?: { index: number; plan: FacePlan };
}): ReactElement | null {
  const step = stage.steps[index];
  const next = upcoming && stage.steps[upcoming.index];
  if (!step) return null;

  const move = { kind: "tap", index } as const;
  const web = {
    "aria-current": state === "current" ? "step" : undefined,
    // react-native-web answers Space only on buttons.
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) stage.onMove(move, { point: null });
    },
  };
  const show = offScreen ? "label" : "all";
  return (
    <Pressable
      role={stage.board.type === "choice" ? "radio" : "checkbox"}
      aria-label={step.label}
      aria-checked={state === "done" || state === "chosen"}
      accessibilityLanguage={stage.board.language}
      onPress={(event) => isStrayTap("step", event) || stage.onMove(move, readPress(event))}
      style={[
        styles.card,
        rect ? [styles.placed, rect] : styles.filling,
        state === "done" && styles.done,
      ]}
      {...web}
      {...pressOnLift((point) => stage.onMove(move, { point, clicks: 1 }))}
    >
      {[
        <Face key={step.id} stage={stage} step={step} plan={plan} state={state} show={show} />,
        next && (
          <Face
            key={next.id}
            stage={stage}
            step={next}
            plan={upcoming.plan}
            state="plain"
            show="nothing"
          />
        ),
      ]}
      {state === "current" && <View style={styles.ring} />}
      {state === "chosen" && <View style={[styles.ring, styles.chosenRing]} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, backgroundColor: quietPalette.card },
  placed: { position: "absolute" },
  filling: { flex: 1 },
  done: { backgroundColor: quietPalette.doneCard },
  ring: {
    position: "absolute",
    inset: -RING,
    pointerEvents: "none",
    borderRadius: CARD_RADIUS + RING,
    borderWidth: 4,
    borderColor: quietPalette.card,
  },
  chosenRing: { borderWidth: RING + 3, borderColor: quietPalette.check },
});
