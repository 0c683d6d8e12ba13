import { gatewayBefore, gatewayWith } from "../../test/gateway/harness";
import { json, labelsCompletion } from "../../test/gateway/mockService";
import { clientKey } from "./limits";

const from = (address: string) => ({ headers: { "X-Forwarded-For": address } });

it("lets a class of 30 on one address each make a 20-step draft", async () => {
  const suggest = async () => ({ bytes: Buffer.alloc(1), mediaType: "image/png" });
  const providers = { picture: { description: "", suggest } };
  const gateway = await gatewayWith({ GATEWAY_STAND_IN: "ok" }, { providers });
  const statuses = new Set();
  const draft = async () => {
    statuses.add((await gateway.labels()).status);
    for (let step = 0; step < 20; step++) statuses.add((await gateway.picture()).status);
  };
  await Promise.all(Array.from({ length: 30 }, draft));
  expect([...statuses]).toEqual([200]);
});

it("answers 429 past the limit, whatever address a client claims", async () => {
  const gateway = await gatewayWith({ GATEWAY_STAND_IN: "ok", GATEWAY_RATE_LIMIT: "1" });
  expect((await gateway.labels({}, from("192.0.2.1"))).status).toBe(200);
  const { status, json, headers } = await gateway.picture({}, from("192.0.2.2"));
  expect([status, json.error.code]).toEqual([429, "rate_limited"]);
  expect(headers["retry-after"]).toMatch(/^[1-9]\d?$/);
  expect((await gateway.send("/healthz")).status).toBe(200);
});

it("counts forwarded addresses apart once a proxy is trusted", async () => {
  const gateway = await gatewayWith({
    GATEWAY_STAND_IN: "ok",
    GATEWAY_RATE_LIMIT: "1",
    GATEWAY_TRUSTED_PROXIES: "1",
  });
  expect((await gateway.labels({}, from("192.0.2.1"))).status).toBe(200);
  expect((await gateway.labels({}, from("192.0.2.2"))).status).toBe(200);
  expect((await gateway.labels({}, from("192.0.2.3, 192.0.2.1"))).status).toBe(429);
});

it.each([
  ["192.0.2.1, 192.0.2.2, 192.0.2.3", 2, "192.0.2.2"],
  ["192.0.2.1:5000", 1, "192.0.2.1"],
  ["::ffff:192.0.2.1", 1, "192.0.2.1"],
  ["2001:DB8::1", 1, "2001:0db8:0000:0000"],
  ["[2001:db8::ffff:2]:5000", 1, "2001:0db8:0000:0000"],
  ["unknown", 1, "127.0.0.1"],
  ["192.0.2.1", 2, "127.0.0.1"],
  ["", 1, "127.0.0.1"],
])("counts %j behind %i proxies against %s", (forwarded, proxies, key) => {
  expect(clientKey("::ffff:127.0.0.1", forwarded, proxies)).toBe(key);
});

describe("the daily cap", () => {
  it("holds across both services and simultaneous calls", async () => {
    const answer = labelsCompletion(["Homework"]);
    const { gateway, service } = await gatewayBefore(answer, { GATEWAY_DAILY_CAP: "3" });
    const replies = await Promise.all(Array.from({ length: 8 }, () => gateway.labels()));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);

    const { status, json, headers } = await gateway.picture();
    expect([status, json.error.code]).toEqual([429, "daily_cap"]);
    expect(Number(headers["retry-after"])).toBeGreaterThan(80_000);
    expect(service.calls).toHaveLength(3);
  });

  it("is not spent by invalid, built-in or busy calls", async () => {
    const { gateway } = await gatewayBefore(json({}, 503), {
      GATEWAY_DAILY_CAP: "1",
      GATEWAY_IMAGE_URL: "",
      GATEWAY_IMAGE_MODEL: "",
      GATEWAY_IMAGE_KEY: "",
    });
    await gateway.labels({ sentence: "" });
    expect((await gateway.picture({ label: "Toilet" })).status).toBe(200);
    expect((await gateway.labels()).json.error.code).toBe("service_busy");
    expect((await gateway.labels()).json.error.code).toBe("service_busy");
  });
});
