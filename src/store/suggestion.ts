import pLimit from "p-limit";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import type { PictureSource } from "@/lib/schema";
import { createSuggestionClient } from "@/lib/suggestions/client";
import {
  type SuggestionClient,
  SuggestionError,
  type SuggestionFailure,
} from "@/lib/suggestions/contract";
import { advance, IDLE_JOB, type Job, type JobEvent, type Slot } from "@/lib/suggestions/job";
import { pictureRequest, type Plan } from "@/lib/suggestions/plan";
import { gatewayAddress } from "@/platform/gatewayAddress";
import { newId } from "@/platform/ids";
import { writePictureFile } from "@/platform/pictureFiles";

import { releaseFiles, savedData } from "./saved";

const PICTURES_AT_ONCE = 3;

export type JobRunner = {
  useJob: UseBoundStore<StoreApi<Job>>;
  /** Shows the consent sheet. Nothing is sent until `confirm`. */
  ask(plan: Plan, slots?: Slot[]): void;
  confirm(): void;
  /** Sends the same request that was agreed to. */
  retry(stepId: string): void;
  finishEarly(): void;
  cancel(): void;
};

function gateway(): SuggestionClient {
  const address = gatewayAddress();
  if (address === null) throw new SuggestionError("unavailable");
  return createSuggestionClient(address);
}

function failureFrom(error: unknown): SuggestionFailure {
  return error instanceof SuggestionError ? error.failure : "unavailable";
}

/** The only code that calls the gateway. Each call follows a transition out of "consent". */
export function createJobRunner(results: {
  onLabels?: (slots: Slot[]) => void;
  /** Returns false when the picture is no longer wanted, and its file is then deleted. */
  onPicture: (stepId: string, picture: PictureSource) => boolean;
}): JobRunner {
  const useJob = create<Job>(() => IDLE_JOB);
  const inTurn = pLimit(PICTURES_AT_ONCE);
  let requests = new AbortController();

  function apply(event: JobEvent): boolean {
    const job = useJob.getState();
    const next = advance(job, event);
    useJob.setState(next, true);
    return next !== job;
  }

  function stopAnd(event: JobEvent): void {
    requests.abort();
    requests = new AbortController();
    apply(event);
  }

  async function fetchPicture(
    plan: Plan,
    slot: Slot,
    signal: AbortSignal,
  ): Promise<Exclude<Slot["status"], "waiting">> {
    const request = pictureRequest(plan, slot.label, savedData().profiles);
    if (!request || signal.aborted) return "refused";
    const { bytes, extension } = await gateway().picture(request, signal);
    const localPath = await writePictureFile(bytes, extension).catch(() => null);
    if (localPath === null) return "storage";
    const picture: PictureSource = {
      kind: "generated",
      style: plan.style,
      localPath,
      builtinKey: null,
    };
    if (signal.aborted || !results.onPicture(slot.stepId, picture)) await releaseFiles([localPath]);
    return "ready";
  }

  function fetchPictures(only?: string): void {
    const { plan, slots } = useJob.getState();
    const { signal } = requests;
    for (const slot of slots) {
      if (!plan || (only && slot.stepId !== only)) continue;
      void inTurn(async () => {
        const status = await fetchPicture(plan, slot, signal).catch(failureFrom);
        if (!signal.aborted) apply({ type: "pictureSettled", stepId: slot.stepId, status });
      });
    }
  }

  async function run(): Promise<void> {
    const request = useJob.getState().plan?.labelsRequest;
    if (!request) return fetchPictures();
    const { signal } = requests;
    try {
      const { labels, dropped = 0 } = await gateway().labels(request, signal);
      if (signal.aborted) return;
      const slots = labels.map((label): Slot => ({ stepId: newId(), label, status: "waiting" }));
      if (slots.length > 0) results.onLabels?.(slots);
      apply({ type: "labelsArrived", slots, dropped });
      fetchPictures();
    } catch (error) {
      if (!signal.aborted) apply({ type: "labelsFailed", failure: failureFrom(error) });
    }
  }

  return {
    useJob,
    ask: (plan, slots = []) => stopAnd({ type: "ask", plan, slots }),
    confirm() {
      if (apply({ type: "confirm" })) void run();
    },
    retry(stepId) {
      if (apply({ type: "retry", stepId })) fetchPictures(stepId);
    },
    finishEarly: () => stopAnd({ type: "useBuiltIn" }),
    cancel: () => stopAnd({ type: "cancel" }),
  };
}
