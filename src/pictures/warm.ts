import { loadPicture, type PictureRequest } from "./draw";

const START_AFTER_MS = 300;
const WORK_MS = 4;

/**
 * Loads and draws pictures before they are asked for, a few at a time so that a tap never waits
 * long. The result stops it. One that fails is tried again when it is shown.
 */
export function warmPictures(requests: PictureRequest[]): () => void {
  const waiting = [...requests].reverse();
  const work = async (): Promise<void> => {
    const until = performance.now() + WORK_MS;
    while (waiting.length > 0 && performance.now() < until) {
      await loadPicture(waiting.pop()!).catch(() => null);
    }
    if (waiting.length > 0) timer = setTimeout(work);
  };
  let timer = setTimeout(work, START_AFTER_MS);
  return () => {
    waiting.length = 0;
    clearTimeout(timer);
  };
}
