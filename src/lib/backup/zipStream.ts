import type JSZip from "jszip";

/** Told how much is done, from 0 to 1. Work waits for a returned promise, so a screen can draw. */
export type ReportProgress = (fraction: number) => void | Promise<void>;

/** jszip is large and rarely needed, so it loads on first use. */
export async function newZip(): Promise<JSZip> {
  return new (await import("jszip")).default();
}

/** Runs a jszip stream to its end. It stops when `onChunk` throws, and waits for a promise. */
export function drain(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onChunk: (chunk: Uint8Array, entry: string | null) => void | Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let failed = false;
    const fail = (error: unknown): void => {
      failed = true;
      stream.pause();
      reject(error);
    };
    const carryOn = (): void => {
      if (!failed) stream.resume();
    };
    stream
      .on("data", (chunk, { currentFile }) => {
        if (failed) return;
        try {
          const waiting = onChunk(chunk, currentFile);
          if (!waiting) return;
          stream.pause();
          waiting.then(carryOn, fail);
        } catch (error) {
          fail(error);
        }
      })
      .on("error", fail)
      .on("end", resolve)
      .resume();
  });
}
