import { imageKind } from "../imageKind";
import {
  fitLabels,
  LABELS_PATH,
  labelsReplySchema,
  type LabelsRequest,
  PICTURE_PATH,
  type PictureRequestBody,
  setLikeness,
  type SuggestionClient,
  SuggestionError,
  type SuggestionFailure,
} from "./contract";
import { parseJson, readBody } from "./readBody";

const TIMEOUT_MS = 60_000;
const MAX_LABELS_BYTES = 64 * 1024;
const MAX_PICTURE_BYTES = 4 * 1024 * 1024;

const FAILURE_BY_STATUS: Partial<Record<number, SuggestionFailure>> = {
  422: "refused",
  429: "busy",
  504: "timeout",
};

/** `baseUrl` is the gateway's address, or "" for the page's own origin. */
export function createSuggestionClient(baseUrl: string): SuggestionClient {
  const base = baseUrl.replace(/\/+$/, "");
  // Each body is rebuilt field by field, so nothing else on a caller's object can leave.
  return {
    async labels({ sentence, language, style, boardType }, signal) {
      const body = { sentence, language, style, boardType };
      const bytes = await post(base + LABELS_PATH, body, MAX_LABELS_BYTES, signal);
      const reply = labelsReplySchema.safeParse(parseJson(bytes));
      if (!reply.success) throw new SuggestionError("unavailable");

      const fitted = fitLabels(reply.data.labels, boardType);
      if (fitted.labels.length === 0) throw new SuggestionError("refused");
      const dropped = (reply.data.dropped ?? 0) + (fitted.dropped ?? 0);
      return dropped > 0 ? { ...fitted, dropped } : fitted;
    },

    async picture({ label, style, likeness }, signal) {
      const body = { label, style, likeness: setLikeness(likeness ?? null) };
      const bytes = await post(base + PICTURE_PATH, body, MAX_PICTURE_BYTES, signal);
      const extension = imageKind(bytes);
      if (!extension) throw new SuggestionError("unavailable");
      return { bytes, extension };
    },
  };
}

async function post(
  url: string,
  body: LabelsRequest | PictureRequestBody,
  maxBytes: number,
  cancel: AbortSignal,
): Promise<Uint8Array> {
  if (cancel.aborted) throw cancelled();
  const call = new AbortController();
  const abort = (): void => call.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  cancel.addEventListener("abort", abort);
  try {
    const response = await fetch(url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
      credentials: "omit",
      // Consent covers this gateway, not wherever a redirect points.
      redirect: "manual",
      signal: call.signal,
    });
    const bytes = await readBody(response, maxBytes);
    if (call.signal.aborted) throw cancelled();
    if (response.ok && bytes) return bytes;
    throw new SuggestionError(FAILURE_BY_STATUS[response.status] ?? "unavailable");
  } catch (error) {
    // Platforms name an abort differently, so only the signals say what happened.
    if (cancel.aborted) throw cancelled();
    if (call.signal.aborted) throw new SuggestionError("timeout");
    throw error instanceof SuggestionError ? error : new SuggestionError("offline");
  } finally {
    clearTimeout(timer);
    cancel.removeEventListener("abort", abort);
  }
}

function cancelled(): Error {
  return Object.assign(new Error("The suggestion was cancelled"), { name: "AbortError" });
}
