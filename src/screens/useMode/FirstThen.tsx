import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { planFace } from "@/lib/useMode/face";
import { inReadingOrder } from "@/lib/useMode/geometry";
import { lineHeightOf } from "@/lib/useMode/labelFit";
import { type Panel, planFirstThen } from "@/lib/useMode/layouts";
import type { Session } from "@/lib/useMode/session";
import { quietPalette, space } from "@/styles/theme";

import { AllDone } from "./AllDone";
import type { Stage } from "./stage";
import { StepCard } from "./StepCard";

export function FirstThen({ stage, session }: { stage: Stage; session: Session }): ReactElement {
  const done = stage.steps.map(({ id }) => session.doneStepIds.includes(id));
  const phase = done[0] ? (done[1] ? "finished" : "then") : "start";
  const { panels, allDone } = useMemo(
    () => planFirstThen(stage.size, phase, stage.fontScale),
    [phase, stage],
  );
  return (
    <>
      {panels.map((panel, index) => (
        <StepPanel key={index} stage={stage} index={index} panel={panel} done={done[index]} />
      ))}
      {done.includes(true) && (
        <AllDone
          stage={stage}
          rect={inReadingOrder(allDone, stage.size, stage.rightToLeft)}
          shown={phase === "finished"}
        />
      )}
    </>
  );
}

/** A late first frame is given a time below zero, which would show as a small bounce. */
function slowingDown(time: number): number {
  "worklet";
  return 1 - (1 - Math.max(0, time)) ** 2;
}

function StepPanel({
  stage,
  index,
  panel,
  done,
}: {
  stage: Stage;
  index: number;
  panel: Panel;
  done?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const plan = useMemo(
    () => planFace(stage.labels.slice(index, index + 1), panel.card, stage.fontScale),
    [index, panel, stage],
  );
  const { left, top, width, height } = inReadingOrder(panel.area, stage.size, stage.rightToLeft);
  // Reanimated goes straight to the end when the device asks for reduced motion.
  const place = useAnimatedStyle(() => {
    const timing = { duration: 260, easing: slowingDown };
    return {
      left: withTiming(left, timing),
      top: withTiming(top, timing),
      width: withTiming(width, timing),
      height: withTiming(height, timing),
    };
  });

  return (
    <Animated.View style={[styles.panel, place]}>
      <Text
        role="heading"
        aria-level={2}
        allowFontScaling={false}
        style={[
          styles.heading,
          stage.rightToLeft && styles.fromRight,
          {
            height: panel.headingHeight,
            fontSize: panel.headingSize,
            lineHeight: lineHeightOf(panel.headingSize),
          },
        ]}
      >
        {t(index === 0 ? "useMode.first" : "useMode.then")}
      </Text>
      <StepCard stage={stage} index={index} plan={plan} state={done ? "done" : "plain"} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute" },
  heading: {
    paddingHorizontal: space.sm,
    fontWeight: "700",
    color: quietPalette.text,
    userSelect: "none",
  },
  fromRight: { textAlign: "right" },
});
