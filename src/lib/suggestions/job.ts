import type { SuggestionFailure } from "./contract";
import type { Plan } from "./plan";

export type JobState = "idle" | "consent" | "labels" | "images" | "done" | "failed" | "cancelled";
export type PictureFailure = SuggestionFailure | "storage";

/** One step's picture. */
export type Slot = { stepId: string; label: string; status: "waiting" | "ready" | PictureFailure };

export type Job = {
  state: JobState;
  plan: Plan | null;
  slots: Slot[];
  /** Labels left out because the board is full. */
  dropped: number;
  /** Why no labels came. */
  error: SuggestionFailure | null;
};

export type JobEvent =
  | { type: "ask"; plan: Plan; slots: Slot[] }
  | { type: "confirm" }
  | { type: "labelsArrived"; slots: Slot[]; dropped: number }
  | { type: "labelsFailed"; failure: SuggestionFailure }
  | { type: "pictureSettled"; stepId: string; status: "ready" | PictureFailure }
  | { type: "retry"; stepId: string }
  | { type: "useBuiltIn" }
  | { type: "cancel" };

export const IDLE_JOB: Job = { state: "idle", plan: null, slots: [], dropped: 0, error: null };

export function failureOf(slot: Slot | undefined): PictureFailure | null {
  return !slot || slot.status === "waiting" || slot.status === "ready" ? null : slot.status;
}

/** A failed picture does not stop the others, so the job fails only once all have settled. */
function withSlots(job: Job, slots: Slot[]): Job {
  if (slots.some(({ status }) => status === "waiting")) return { ...job, slots, state: "images" };
  return { ...job, slots, state: slots.some(failureOf) ? "failed" : "done" };
}

function withStatus(job: Job, target: Slot, status: Slot["status"]): Job {
  return withSlots(
    job,
    job.slots.map((slot) => (slot === target ? { ...slot, status } : slot)),
  );
}

/** An event that does not apply, such as a late reply, returns the same job. */
export function advance(job: Job, event: JobEvent): Job {
  const { state } = job;
  const slot =
    "stepId" in event ? job.slots.find(({ stepId }) => stepId === event.stepId) : undefined;
  switch (event.type) {
    case "ask":
      return { ...IDLE_JOB, state: "consent", plan: event.plan, slots: event.slots };
    case "confirm":
      if (state !== "consent") return job;
      return job.plan?.labelsRequest ? { ...job, state: "labels" } : withSlots(job, job.slots);
    case "labelsArrived":
      if (state !== "labels") return job;
      if (event.slots.length === 0) return { ...job, state: "failed", error: "refused" };
      return withSlots({ ...job, dropped: event.dropped }, event.slots);
    case "labelsFailed":
      return state === "labels" ? { ...job, state: "failed", error: event.failure } : job;
    case "pictureSettled":
      return state === "images" && slot?.status === "waiting"
        ? withStatus(job, slot, event.status)
        : job;
    case "retry":
      return slot && failureOf(slot) ? withStatus(job, slot, "waiting") : job;
    case "useBuiltIn":
      if (state !== "labels" && state !== "images" && state !== "failed") return job;
      return withSlots(
        { ...job, error: null },
        job.slots.map((each) => ({ ...each, status: "ready" })),
      );
    case "cancel":
      return { ...IDLE_JOB, state: "cancelled" };
  }
}
