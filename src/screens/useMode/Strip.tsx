import { type ReactElement, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useSoonAfter } from "@/hooks/useSoonAfter";
import { inReadingOrder } from "@/lib/useMode/geometry";
import { currentIndex, type Session } from "@/lib/useMode/session";
import { planStrip } from "@/lib/useMode/strip";

import { AllDone } from "./AllDone";
import type { CardState } from "./Mark";
import type { Stage } from "./stage";
import { StepCard } from "./StepCard";
import { useStripScroll } from "./useStripScroll";

/** Every step of a routine. They stay beside "All done", where a second tap still undoes. */
export function Strip({ stage, session }: { stage: Stage; session: Session }): ReactElement {
  const { steps, labels, size, fontScale, rightToLeft } = stage;
  const current = currentIndex("strip", steps, session);
  const finished = current === steps.length;
  const plan = useMemo(() => {
    const planned = planStrip(labels, size, finished, fontScale);
    return {
      ...planned,
      window: inReadingOrder(planned.window, size, rightToLeft),
      allDone: inReadingOrder(planned.allDone, size, rightToLeft),
      cards: planned.cards.map((card) => inReadingOrder(card, planned.content, rightToLeft)),
    };
  }, [finished, fontScale, labels, rightToLeft, size]);
  const { reached, scrolling } = useStripScroll(plan, session, current, rightToLeft);

  // Opening waits only for the cards in sight.
  const opened = useSoonAfter(true);

  const stateOf = (id: string, index: number): CardState => {
    if (session.doneStepIds.includes(id)) return "done";
    return index === current ? "current" : "coming";
  };

  return (
    <>
      <View style={[styles.window, plan.window]}>
        <ScrollView
          {...scrolling}
          horizontal={plan.horizontal}
          contentContainerStyle={plan.content}
          bounces={false}
          overScrollMode="never"
          scrollEventThrottle={50}
          showsVerticalScrollIndicator={false}
          showsHorizontalScrollIndicator={false}
        >
          {steps.slice(0, opened ? steps.length : reached).map(({ id }, index) => (
            <StepCard
              key={id}
              stage={stage}
              index={index}
              plan={plan.face}
              rect={plan.cards[index]}
              state={stateOf(id, index)}
              offScreen={index >= reached}
            />
          ))}
        </ScrollView>
      </View>
      {session.doneStepIds.length >= steps.length - 1 && (
        <AllDone stage={stage} rect={plan.allDone} shown={finished} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ window: { position: "absolute" } });
