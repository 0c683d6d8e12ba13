import { gatewayBefore, KEY, mockService } from "../../test/gateway/harness";
import {
  endless,
  json,
  labelsCompletion,
  type MockHandler,
  silent,
} from "../../test/gateway/mockService";

describe.each(["labels", "picture"] as const)("the service behind %s", (call) => {
  it.each<[string, number, string, MockHandler]>([
    ["a 429", 429, "service_busy", json({ error: { message: "Slow down" } }, 429)],
    ["a 503 in HTML", 429, "service_busy", (reply) => reply.writeHead(503).end("<h1>Busy</h1>")],
    ["a 401", 502, "service_failed", json({ error: "Bad key" }, 401)],
    ["a 400", 502, "service_failed", json({ detail: [{ msg: "Unknown size" }] }, 400)],
    ["an empty 500", 502, "service_failed", (reply) => reply.writeHead(500).end()],
    ["a 504", 504, "service_timeout", json({}, 504)],
    ["a moderation 400", 422, "refused", json({ error: { code: "moderation_blocked" } }, 400)],
    ["an error in a 200", 502, "service_failed", json({ error: { message: "No model" } })],
    ["empty lists", 502, "service_failed", json({ choices: [], data: [] })],
    ["HTML in a 200", 502, "service_failed", (reply) => reply.end("<html>")],
    ["an endless body", 502, "service_failed", endless],
    ["a dropped connection", 502, "service_failed", (reply) => reply.destroy()],
  ])("turns %s into %i %s, after one try", async (_name, status, code, handler) => {
    const { gateway, service } = await gatewayBefore(handler);
    const reply = await gateway[call]();
    expect([reply.status, reply.json.error.code]).toEqual([status, code]);
    expect(service.calls).toHaveLength(1);
  });

  it("is never followed to another origin", async () => {
    const other = await mockService(silent);
    const { gateway } = await gatewayBefore(json({}, 307, { Location: other.url }));
    expect((await gateway[call]()).status).toBe(502);
    expect(other.calls).toEqual([]);
  });
});

it.each([
  ["7", "7"],
  ["999999", "3600"],
  ["soon", "10"],
  ["Mon, 01 Jan 2001 00:00:00 GMT", "10"],
])("passes on Retry-After %j as %s", async (given, passed) => {
  const { gateway } = await gatewayBefore(json({}, 429, { "Retry-After": given }));
  expect((await gateway.labels()).headers["retry-after"]).toBe(passed);
});

it("follows a redirect on the service's origin, but not for ever", async () => {
  const redirect = json({}, 308, { Location: "/moved" });
  const moved = await gatewayBefore((reply, call) =>
    (call.path === "/moved" ? labelsCompletion(["TV"]) : redirect)(reply, call),
  );
  expect((await moved.gateway.labels()).json).toEqual({ labels: ["TV"] });

  const looping = await gatewayBefore(redirect);
  expect((await looping.gateway.labels()).status).toBe(502);
  expect(looping.service.calls).toHaveLength(4);
});

it("gives each service its own key, or none", async () => {
  const { gateway, service } = await gatewayBefore(json({}), { GATEWAY_IMAGE_KEY: "" });
  await gateway.labels();
  await gateway.picture();
  expect(service.calls.map(({ path, headers }) => [path, headers.authorization])).toEqual([
    ["/v1/chat/completions", `Bearer ${KEY}`],
    ["/v1/images/generations", undefined],
  ]);
});
