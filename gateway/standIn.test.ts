import sharp from "sharp";

import { gatewayWith, LABELS_BODY, PICTURE_BODY } from "../test/gateway/harness";

it("gives fixed labels and a square placeholder", async () => {
  const gateway = await gatewayWith({ GATEWAY_STAND_IN: "ok" });
  expect((await gateway.labels()).json).toEqual({
    labels: ["Wake up", "Get dressed", "Breakfast", "Brush teeth"],
  });
  const metadata = await sharp((await gateway.picture()).bytes).metadata();
  expect(metadata).toMatchObject({ format: "png", width: 512, height: 512 });
});

it.each([
  ["ok", 200],
  ["slow", 200],
  ["refusing", 422],
  ["unreachable", "ECONNRESET"],
])("when %s, ends a call with %s and logs every request as sent", async (mode, outcome) => {
  const gateway = await gatewayWith({ GATEWAY_STAND_IN: mode, GATEWAY_STAND_IN_DELAY_MS: "1" });
  expect((await gateway.send("/stand-in/log")).json).toEqual([]);
  const reply = await gateway.labels().catch((error) => ({ status: error.code }));
  expect(reply.status).toBe(outcome);
  await gateway.picture({ name: "Sam" }).catch(() => {});

  const requests = [
    { path: "/v1/labels", body: LABELS_BODY },
    { path: "/v1/picture", body: { ...PICTURE_BODY, name: "Sam" } },
  ];
  expect((await gateway.send("/stand-in/log")).json).toEqual(requests);
  expect(gateway.lines.map((line) => JSON.parse(line))).toEqual(requests);
});

it("when slow, holds its answer for the set delay", async () => {
  const gateway = await gatewayWith({
    GATEWAY_STAND_IN: "slow",
    GATEWAY_STAND_IN_DELAY_MS: "600000",
    GATEWAY_TIMEOUT_SECONDS: "1",
  });
  expect((await gateway.picture()).status).toBe(504);
});

it("keeps its log from a rebound name", async () => {
  const gateway = await gatewayWith({ GATEWAY_STAND_IN: "ok" });
  const reply = await gateway.send("/stand-in/log", { headers: { Host: "other.example" } });
  expect(reply.status).toBe(403);
});
