import { create } from "zustand";

import type { InvalidBackup } from "@/lib/backup/InvalidBackup";
import type { BackupPart } from "@/lib/backup/plan";
import type { CheckedBackup } from "@/lib/backup/read";
import type { ReportProgress } from "@/lib/backup/zipStream";

export type TaskName = "packing" | "checking" | "restoring" | "erasing";
type Failure = "packFailed" | "openFailed" | "restoreFailed" | "eraseFailed";

export type Outcome =
  | { kind: "packed"; lostPictures: number }
  | { kind: "refused"; reason: InvalidBackup }
  | { kind: "replaced" | "merged" | "erased" | Failure };

type BackupState = {
  task: { name: TaskName; progress: number } | null;
  outcome: Outcome | null;
  /** A valid backup that waits for Replace or Merge. */
  checked: CheckedBackup | null;
  /** The files on offer when everything together is too large for one. */
  parts: BackupPart[] | null;
};

export const useBackup = create<BackupState>(() => ({
  task: null,
  outcome: null,
  checked: null,
  parts: null,
}));

const FAILURES: Record<TaskName, Failure> = {
  packing: "packFailed",
  checking: "openFailed",
  restoring: "restoreFailed",
  erasing: "eraseFailed",
};
const REDRAW_MS = 100;

let cancelled = false;

/** Runs one task at a time. Once it is cancelled, its next report of progress throws. */
export async function runTask(
  name: TaskName,
  work: (report: ReportProgress) => Promise<Partial<BackupState>>,
): Promise<void> {
  if (useBackup.getState().task) return;
  cancelled = false;
  useBackup.setState({ task: { name, progress: 0 }, outcome: null, checked: null });

  let drawnAt = Date.now();
  const report: ReportProgress = (progress) => {
    if (cancelled) throw new Error("Cancelled");
    if (Date.now() - drawnAt < REDRAW_MS) return;
    drawnAt = Date.now();
    useBackup.setState({ task: { name, progress } });
    // On a phone jszip runs on microtasks, so only a timer lets the screen draw and take a tap.
    return new Promise((resolve) => setTimeout(resolve, 0));
  };

  const result = await work(report).catch(() => ({ outcome: { kind: FAILURES[name] } }));
  useBackup.setState({ ...(cancelled ? {} : result), task: null });
}

export function cancelTask(): void {
  cancelled = true;
}

/** Stops any task and lets go of a checked file, which can be large. */
export function dismissBackup(): void {
  cancelTask();
  useBackup.setState({ outcome: null, checked: null, parts: null });
}
