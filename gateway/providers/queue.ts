import pLimit from "p-limit";

import { GatewayError } from "../errors";

const SLOW_DOWN_MS = 30_000;
const LONGEST_TURN_MS = 500;

export const isBusy = (error: unknown): boolean =>
  error instanceof GatewayError && error.code === "service_busy";

export type Queue = <Result>(call: () => Promise<Result>, signal: AbortSignal) => Promise<Result>;

/**
 * Runs up to `concurrency` calls at once. A service that draws one picture at a time answers
 * "busy" to the rest, so a call that had company is queued again and fewer run at once for a
 * while. Each retry lowers the number, and a call that is busy alone fails: retries always end.
 */
export function createQueue(concurrency: number): Queue {
  const limit = pLimit(concurrency);
  let slowedAt = -Infinity;
  let running = 0;
  let started = 0;

  return async (call, signal) => {
    if (performance.now() - slowedAt > SLOW_DOWN_MS) limit.concurrency = concurrency;
    for (;;) {
      const outcome = await limit(async () => {
        signal.throwIfAborted();
        const startedAlone = ++running === 1;
        const turn = ++started;
        try {
          return { result: await call() };
        } catch (error) {
          if (!isBusy(error) || (startedAlone && turn === started)) throw error;
          limit.concurrency = Math.max(1, Math.min(limit.concurrency, running) - 1);
          slowedAt = performance.now();
          return null;
        } finally {
          running--;
        }
      });
      if (outcome) return outcome.result;
    }
  };
}

/** Runs a few jobs at a time. A slow one goes on without its turn, so it holds nobody up for long. */
export function createTurns(
  atOnce: number,
): <Result>(job: () => Promise<Result>) => Promise<Result> {
  const limit = pLimit(atOnce);
  return (job) =>
    new Promise((resolve, reject) => {
      void limit(() => {
        let timer: ReturnType<typeof setTimeout>;
        return new Promise((endTurn) => {
          timer = setTimeout(endTurn, LONGEST_TURN_MS);
          job().then(resolve, reject).then(endTurn);
        }).then(() => clearTimeout(timer));
      });
    });
}
