import { memo, type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { GestureResponderEvent } from "react-native";

import { readPress } from "@/components/press";
import type { Rect } from "@/lib/useMode/geometry";
import { distance } from "@/lib/repeatTaps";
import { ignoreRestOfPress } from "@/platform/heldPress";

import { Control } from "./Control";
import { ExitHint, HOLD_MS } from "./ExitHint";

const HINT_MS = 2500;

/** A finger or mouse has to hold it. A key or a screen reader leaves at once. */
export const ExitButton = memo(function ExitButton({
  rect,
  onExit,
}: {
  rect: Rect;
  onExit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<"idle" | "held" | "released">("idle");
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const enter = (next: typeof phase, wait: number, then: () => void): void => {
    setPhase(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(then, wait);
  };
  const hold = (): void =>
    enter("held", HOLD_MS, () => {
      ignoreRestOfPress();
      onExit();
    });
  const release = (): void => enter("released", HINT_MS, () => setPhase("idle"));
  // A trembling finger keeps its hold. One that slides away loses it.
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const centre = { x: rect.left + rect.width / 2, y: rect.top + rect.height / 2 };
    if (phase === "held" && distance(centre, { x: pageX, y: pageY }) > rect.width) release();
  };

  return (
    <>
      <Control
        label={t("useMode.exit")}
        icon="close"
        rect={rect}
        accessibilityActions={[{ name: "activate", label: t("useMode.exit") }]}
        onAccessibilityAction={onExit}
        onPressIn={hold}
        onPressMove={move}
        onPressOut={release}
        // With a handler here, a browser's long-press menu does not end the hold.
        onLongPress={() => {}}
        onPress={(event) => (event && !readPress(event).point ? onExit() : release())}
      />
      {phase !== "idle" && <ExitHint beside={rect} filling={phase === "held"} />}
    </>
  );
});
