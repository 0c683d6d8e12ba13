import { mockService } from "../../../test/gateway/harness";
import { endless, json, type MockHandler, silent } from "../../../test/gateway/mockService";
import { createSuggestionClient } from "./client";

const LABELS = {
  sentence: "bedtime",
  language: "en",
  style: "pictogram",
  boardType: "firstThen",
} as const;
const PICTURE = { label: "Bath", style: "pictogram" } as const;
const PNG = Buffer.from("\x89PNG\r\n\x1a\n....", "latin1");
const never = new AbortController().signal;

async function clientOf(handler: MockHandler) {
  const gateway = await mockService(handler);
  return { gateway, client: createSuggestionClient(`${gateway.url}/`) };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("sends only the contract's fields, whatever else the caller's objects hold", async () => {
  const { client, gateway } = await clientOf((reply, call) =>
    call.path === "/v1/labels" ? json({ labels: ["Bath"] })(reply, call) : reply.end(PNG),
  );
  const likeness = { skinTone: "tan", hairStyle: null, name: "Sam" };
  await client.labels({ ...LABELS, profile: "Sam" } as never, never);
  const picture = await client.picture({ ...PICTURE, photo: "me.jpg", likeness } as never, never);

  expect(gateway.calls.map(({ path, body }) => [path, body])).toEqual([
    ["/v1/labels", LABELS],
    ["/v1/picture", { ...PICTURE, likeness: { skinTone: "tan" } }],
  ]);
  expect(picture).toEqual({ bytes: new Uint8Array(PNG), extension: "png" });
});

it("calls its own origin without credentials when it has no address", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response(PNG));
  await createSuggestionClient("").picture(PICTURE, never);
  expect(fetch).toHaveBeenCalledWith(
    "/v1/picture",
    expect.objectContaining({ credentials: "omit" }),
  );
});

it("fits the labels itself, and adds what it drops to the gateway's count", async () => {
  const { client } = await clientOf(json({ labels: ["a".repeat(50), " b ", "c"], dropped: 2 }));
  expect(await client.labels(LABELS, never)).toEqual({ labels: ["a".repeat(40), "b"], dropped: 3 });
});

it("takes an empty list as a refusal", async () => {
  const { client } = await clientOf(json({ labels: [" "] }));
  await expect(client.labels(LABELS, never)).rejects.toMatchObject({ failure: "refused" });
});

it.each<[string, string, MockHandler]>([
  ["422", "refused", json({}, 422)],
  ["429", "busy", json({}, 429)],
  ["504", "timeout", json({}, 504)],
  ["502", "unavailable", json({}, 502)],
  ["400", "unavailable", json({}, 400)],
  ["a captive portal's page", "unavailable", (reply) => reply.end("<html>Sign in</html>")],
  ["the wrong JSON", "unavailable", json({ labels: [1] })],
  ["an empty reply", "unavailable", (reply) => reply.writeHead(204).end()],
  ["an endless reply", "unavailable", endless],
  ["a redirect", "unavailable", json({}, 307, { Location: "/elsewhere" })],
  ["a dropped connection", "offline", (reply) => reply.destroy()],
])("reports %s as %s", async (_name, failure, handler) => {
  const { client, gateway } = await clientOf(handler);
  await expect(client.labels(LABELS, never)).rejects.toMatchObject({ failure });
  await expect(client.picture(PICTURE, never)).rejects.toMatchObject({ failure });
  expect(gateway.calls).toHaveLength(2);
});

it("hangs up when cancelled, and does not call that a failure", async () => {
  const { client, gateway } = await clientOf(silent);
  const cancel = new AbortController();
  const outcome = client.picture(PICTURE, cancel.signal).catch((error) => error);
  const call = await gateway.nextCall();
  cancel.abort();
  await call.closed;
  expect(await outcome).toMatchObject({ name: "AbortError" });

  await expect(client.labels(LABELS, cancel.signal)).rejects.toMatchObject({ name: "AbortError" });
  expect(gateway.calls).toHaveLength(1);
});

it("gives each call its own 60 seconds, which cover a body that stalls", async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, "fetch").mockImplementation(async (_url, init) => {
    const stalled = new ReadableStream({
      start: (stream) => init?.signal?.addEventListener("abort", () => stream.error(new Error())),
    });
    return new Response(stalled);
  });
  const client = createSuggestionClient("");
  const failures: string[] = [];
  const record = (error) => failures.push(error.failure);

  client.labels(LABELS, never).catch(record);
  await jest.advanceTimersByTimeAsync(59_999);
  client.picture(PICTURE, never).catch(record);
  expect(failures).toEqual([]);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(failures).toEqual(["timeout"]);
  await jest.advanceTimersByTimeAsync(1);
  expect(failures).toEqual(["timeout", "timeout"]);
});
