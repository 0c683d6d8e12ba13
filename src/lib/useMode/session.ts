import type { Board, Step } from "../schema";

/** How a board is shown, which also decides what a tap means. */
export type Format = "firstThen" | "strip" | "oneStep" | "choice" | "calm";

export type Session = {
  doneStepIds: string[];
  chosenStepId: string | null;
  /** The card that shows where one shows at a time. One past the last is "All done". */
  page: number;
};

export type Move = { kind: "tap"; index: number } | { kind: "previous" | "next" | "reset" };

type Steps = Pick<Step, "id">[];

export const FRESH_SESSION: Session = { doneStepIds: [], chosenStepId: null, page: 0 };

export function formatOf(board: Pick<Board, "type" | "oneStepMode">, stepCount: number): Format {
  if (board.type === "routine") return board.oneStepMode ? "oneStep" : "strip";
  return board.type === "firstThen" && stepCount !== 2 ? "strip" : board.type;
}

export function isPaged(format: Format): boolean {
  return format === "oneStep" || format === "calm";
}

/** The step to attend to, or `steps.length` once "All done" shows. */
export function currentIndex(format: Format, steps: Steps, session: Session): number {
  return isPaged(format) ? session.page : nextToDo(steps, session.doneStepIds, 0);
}

export function canGoNext(steps: Steps, { page, doneStepIds }: Session): boolean {
  return page + 1 < steps.length + (doneStepIds.length === steps.length ? 1 : 0);
}

export function play(format: Format, steps: Steps, session: Session, move: Move): Session {
  switch (move.kind) {
    case "tap":
      return tap(format, steps, session, move.index);
    case "next":
      return canGoNext(steps, session) ? { ...session, page: session.page + 1 } : session;
    case "previous": {
      const page = Math.max(0, session.page - 1);
      // Calm cards are only browsed. In one-step mode, going back is the undo.
      if (format === "calm") return { ...session, page };
      return { ...session, page, doneStepIds: session.doneStepIds.slice(0, page) };
    }
    case "reset":
      return { ...FRESH_SESSION };
  }
}

/** What Speak says: the current step, or the choice, or every option until one is chosen. */
export function wordsToSpeak(
  format: Format,
  steps: Pick<Step, "id" | "label" | "speechText">[],
  session: Session,
): string {
  const current = currentIndex(format, steps, session);
  return steps
    .filter(({ id }, index) =>
      format === "choice" ? id === (session.chosenStepId ?? id) : index === current,
    )
    .map(({ speechText, label }) => speechText?.trim() || label)
    .join(". ");
}

function tap(format: Format, steps: Steps, session: Session, index: number): Session {
  const id = steps[index]?.id;
  if (id === undefined || (isPaged(format) && index !== session.page)) return session;
  if (format === "choice") return { ...session, chosenStepId: id };
  if (session.doneStepIds.includes(id)) {
    return { ...session, doneStepIds: session.doneStepIds.filter((done) => done !== id) };
  }
  const doneStepIds = [...session.doneStepIds, id];
  const page = isPaged(format) ? nextToDo(steps, doneStepIds, index) : 0;
  return { ...session, doneStepIds, page };
}

/** Searches onwards from `start`, then from the beginning. */
function nextToDo(steps: Steps, doneStepIds: string[], start: number): number {
  const waiting = steps.flatMap(({ id }, index) => (doneStepIds.includes(id) ? [] : [index]));
  return waiting.find((index) => index >= start) ?? waiting[0] ?? steps.length;
}
