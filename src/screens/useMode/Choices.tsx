import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { inReadingOrder } from "@/lib/useMode/geometry";
import { planChoices } from "@/lib/useMode/layouts";
import type { Session } from "@/lib/useMode/session";

import type { Stage } from "./stage";
import { StepCard } from "./StepCard";

export function Choices({ stage, session }: { stage: Stage; session: Session }): ReactElement {
  const { cards, face } = useMemo(() => {
    const plan = planChoices(stage.labels, stage.size, stage.fontScale);
    const placed = plan.cards.map((card) => inReadingOrder(card, stage.size, stage.rightToLeft));
    return { ...plan, cards: placed };
  }, [stage]);

  return (
    <View role="radiogroup" aria-label={stage.board.title} style={StyleSheet.absoluteFill}>
      {stage.steps.map(({ id }, index) => (
        <StepCard
          key={id}
          stage={stage}
          index={index}
          plan={face}
          rect={cards[index]}
          state={id === session.chosenStepId ? "chosen" : "plain"}
        />
      ))}
    </View>
  );
}
