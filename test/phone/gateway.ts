/** The smallest bytes that pass as a PNG. */
export const PNG = Uint8Array.from(
  Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
  ),
);

export const GATEWAY_URL = "https://gateway.test";

type Call = {
  url: string;
  body: any;
  signal: AbortSignal;
  open: boolean;
  reply(body: object | Uint8Array, status?: number): void;
};

/** Replaces fetch. Each call stays open until the test replies to it or the app aborts it. */
export function fakeGateway(): Call[] {
  const calls: Call[] = [];
  process.env.EXPO_PUBLIC_GATEWAY_URL = GATEWAY_URL;
  globalThis.fetch = ((url: string, { body, signal }) =>
    new Promise((resolve, reject) => {
      const call: Call = {
        url,
        body: JSON.parse(body),
        signal,
        open: true,
        reply(content, status = 200) {
          call.open = false;
          const chunks = [
            content instanceof Uint8Array ? content : Buffer.from(JSON.stringify(content)),
          ];
          const read = async () => ({ done: chunks.length === 0, value: chunks.pop() });
          resolve({ ok: status === 200, status, body: { getReader: () => ({ read }) } });
        },
      };
      signal.addEventListener("abort", () => {
        call.open = false;
        reject(new Error("Aborted"));
      });
      calls.push(call);
    })) as typeof fetch;
  return calls;
}

/** Lets every promise that can settle do so, without moving Jest's clock. */
export async function drain(): Promise<void> {
  for (let turn = 0; turn < 200; turn++) await Promise.resolve();
}
