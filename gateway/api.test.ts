import { gatewayBefore, gatewayWith, KEY, LABELS_BODY } from "../test/gateway/harness";
import { completion, json, labelsCompletion, silent } from "../test/gateway/mockService";

describe("a request", () => {
  it.each([
    ["labels", { profileName: "Sam" }],
    ["labels", { sentence: "ab" }],
    ["labels", { sentence: "     " }],
    ["labels", { sentence: "a".repeat(201) }],
    ["labels", { sentence: undefined }],
    ["labels", { language: "en. Sam" }],
    ["labels", { boardType: "Sam" }],
    ["picture", { Sam: 1 }],
    ["picture", { label: "" }],
    ["picture", { label: "a".repeat(41) }],
    ["picture", { style: "Sam" }],
    ["picture", { likeness: { photo: "Sam" } }],
    ["picture", { likeness: { skinTone: "Sam" } }],
    ["picture", { likeness: { glasses: null } }],
  ] as const)("to %s with %j gets 400, and is neither passed on nor echoed", async (call, body) => {
    const { gateway, service } = await gatewayBefore(silent);
    const reply = await gateway[call](body);
    expect(reply.status).toBe(400);
    expect(reply.json).toEqual({ error: { code: "invalid_request", message: expect.any(String) } });
    expect(reply.json.error.message).not.toContain("Sam");
    expect(service.calls).toEqual([]);
  });

  it.each(["", "{", "null", "[]"])("whose body is %j gets 400", async (body) => {
    const { json } = await (await gatewayWith()).labels({}, { body });
    expect(json.error.message).toBe("The body must be a JSON object.");
  });

  it("is measured in characters as people see them", async () => {
    const { gateway } = await gatewayBefore(labelsCompletion(["Family"]));
    expect((await gateway.labels({ sentence: "👩‍👩‍👧".repeat(200) })).status).toBe(200);
  });

  it.each([{}, { "Transfer-Encoding": "chunked" }])("past 16 kB gets 413 (%j)", async (headers) => {
    const { gateway } = await gatewayBefore(labelsCompletion(["Homework"]));
    const ofSize = (size: number) => ({ headers, body: JSON.stringify(LABELS_BODY).padEnd(size) });
    expect((await gateway.labels({}, ofSize(16_384))).status).toBe(200);
    for (const size of [16_385, 1_000_000]) {
      const { status, json } = await gateway.labels({}, ofSize(size));
      expect([status, json.error.code]).toEqual([413, "too_large"]);
    }
    expect((await gateway.labels()).status).toBe(200);
  });

  it("for anything else gets a JSON 404", async () => {
    const gateway = await gatewayWith();
    expect((await gateway.send("/healthz")).status).toBe(200);
    for (const path of ["/", "/v1/labels", "/stand-in/log"]) {
      expect((await gateway.send(path)).json.error.code).toBe("not_found");
    }
  });
});

describe.each(["labels", "picture"] as const)("a %s call", (call) => {
  it.each([{}, { "Transfer-Encoding": "chunked" }])(
    "is aborted upstream when the client leaves (%j)",
    async (headers) => {
      const { gateway, service } = await gatewayBefore(silent, { GATEWAY_TIMEOUT_SECONDS: "600" });
      const client = new AbortController();
      gateway[call]({}, { headers, signal: client.signal }).catch(() => {});
      const upstream = await service.nextCall();
      client.abort();
      await upstream.closed;
      expect(gateway.lines).toEqual([]);
    },
  );

  it("gets 504, and is aborted upstream, when the service stalls part-way", async () => {
    const stall = (reply) => reply.write("{");
    const { gateway, service } = await gatewayBefore(stall, { GATEWAY_TIMEOUT_SECONDS: "1" });
    const { status, json } = await gateway[call]();
    expect([status, json.error.code]).toEqual([504, "service_timeout"]);
    await Promise.all(service.calls.map(({ closed }) => closed));
  });
});

describe("privacy", () => {
  const SENSITIVE = new RegExp(`zebra|headscarf|${KEY}`, "i");
  const echo = (status: number) => (reply, call) =>
    json({ error: { message: JSON.stringify([call.body, call.headers]) } }, status)(reply, call);

  it.each([
    ["succeeds", labelsCompletion(["Zebra"])],
    ["answers in prose", completion("zebra, you say?")],
    ["sends broken JSON", (reply) => reply.end("zebra {")],
    ["points elsewhere", json({ data: [{ url: "zebra://zebra" }] })],
    ...[400, 401, 429, 500].map((status) => [`quotes the call in a ${status}`, echo(status)]),
  ])("keeps words and keys out of logs and errors when a service %s", async (_name, handler) => {
    const { gateway } = await gatewayBefore(handler);
    const replies = [
      await gateway.labels({ sentence: "feed the zebra" }),
      await gateway.picture({ label: "Zebra", likeness: { hairStyle: "headscarf" } }),
    ];
    const errors = replies.filter(({ status }) => status !== 200);
    const seen = [gateway.lines, errors.map(({ json, headers }) => [json, headers])];
    expect(JSON.stringify(seen)).not.toMatch(SENSITIVE);
    expect(gateway.lines).not.toEqual([]);
  });

  it("logs only the place of an unexpected error", async () => {
    const suggest = ({ sentence }) => Promise.reject(new TypeError(`bad\n at ${sentence}`));
    const gateway = await gatewayWith({}, { providers: { labels: { description: "", suggest } } });
    const { status, json } = await gateway.labels({ sentence: "feed the zebra" });
    expect([status, json.error.message]).toEqual([500, "The gateway failed."]);
    expect(gateway.lines).toEqual([expect.stringMatching(/internal: TypeError at .*api\.test/)]);
  });

  it("passes none of the client's headers to the service", async () => {
    const { gateway, service } = await gatewayBefore(labelsCompletion(["Homework"]));
    const headers = { Cookie: "zebra", "User-Agent": "zebra", "X-Forwarded-For": "zebra" };
    expect((await gateway.labels({}, { headers })).headers["cache-control"]).toBe("no-store");
    expect(JSON.stringify(service.calls[0].headers)).not.toContain("zebra");
  });
});
