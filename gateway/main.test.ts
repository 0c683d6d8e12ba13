import { spawnGateway } from "../test/gateway/gatewayProcess";
import { gatewayBefore, gatewayWith, LABELS_BODY, mockService } from "../test/gateway/harness";
import { labelsCompletion, silent } from "../test/gateway/mockService";

it("says where it listens, logs no words, and finishes its calls before it exits", async () => {
  const service = await mockService((reply, call) => {
    gateway.child.kill("SIGTERM");
    setTimeout(() => labelsCompletion(["Homework"])(reply, call), 200);
  });
  const gateway = await spawnGateway({ GATEWAY_TEXT_URL: service.url, GATEWAY_TEXT_MODEL: "m" });
  try {
    const body = JSON.stringify(LABELS_BODY);
    const reply = await fetch(`${gateway.url}/v1/labels`, { method: "POST", body });
    expect(await reply.json()).toEqual({ labels: ["Homework"] });
    expect(await gateway.exitCode).toBe(0);
    expect(gateway.output()).toMatch(
      /^Gateway listening on http:\/\/127\.0\.0\.1:\d+ \(labels: the model m; pictures: built-in drawings, not a model\)\n$/,
    );
  } finally {
    gateway.child.kill();
  }
});

it("stops at start-up on a bad setting, with no stack trace", async () => {
  const gateway = await spawnGateway({ GATEWAY_IMAGE_MODEL: "m" });
  expect(await gateway.exitCode).toBe(1);
  expect(gateway.output()).toBe(
    "The gateway cannot start.\nGATEWAY_IMAGE_URL must be set along with GATEWAY_IMAGE_MODEL.\n",
  );
});

it("says when its port is taken", async () => {
  const { port } = new URL((await gatewayWith()).url);
  await expect(gatewayWith({ PORT: port })).rejects.toThrow("the port is in use");
});

it("cuts off a call that outlasts the shutdown, upstream too", async () => {
  const { gateway, service } = await gatewayBefore(silent, { GATEWAY_TIMEOUT_SECONDS: "600" });
  const outcome = gateway.labels().catch((error) => error.code);
  const upstream = await service.nextCall();
  await gateway.close(0);
  await upstream.closed;
  expect(await outcome).toBe("ECONNRESET");
});
