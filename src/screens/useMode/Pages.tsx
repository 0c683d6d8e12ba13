import { type ReactElement, useMemo } from "react";

import { useSoonAfter } from "@/hooks/useSoonAfter";
import { planFace } from "@/lib/useMode/face";
import { planPage } from "@/lib/useMode/layouts";
import type { Session } from "@/lib/useMode/session";

import { AllDone } from "./AllDone";
import { Dots } from "./Dots";
import type { Stage } from "./stage";
import { StepCard } from "./StepCard";

/** One card at a time. The card itself stays mounted, so keyboard focus stays on it. */
export function Pages({ stage, session }: { stage: Stage; session: Session }): ReactElement {
  const { steps, labels, size, fontScale } = stage;
  const { page, doneStepIds } = session;
  const { card, dots, pitch } = useMemo(() => planPage(size, steps.length), [size, steps]);
  const faceOf = (index: number): ReturnType<typeof planFace> =>
    planFace(labels.slice(index, index + 1), card, fontScale);
  const done = steps.map(({ id }) => doneStepIds.includes(id));
  const settled = useSoonAfter(page) === page;

  return (
    <>
      {page < steps.length && (
        <StepCard
          stage={stage}
          index={page}
          plan={faceOf(page)}
          rect={card}
          state={done[page] ? "done" : "plain"}
          upcoming={settled ? { index: page + 1, plan: faceOf(page + 1) } : undefined}
        />
      )}
      {doneStepIds.length >= steps.length - 1 && (
        <AllDone stage={stage} rect={card} shown={page === steps.length} />
      )}
      <Dots done={done} page={page} rect={dots} pitch={pitch} rightToLeft={stage.rightToLeft} />
    </>
  );
}
