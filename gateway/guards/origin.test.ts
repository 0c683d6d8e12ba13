import { gatewayWith } from "../../test/gateway/harness";

const standIn = (settings = {}) => gatewayWith({ GATEWAY_STAND_IN: "ok", ...settings });

it.each([
  ["a native app", {}],
  ["a native app behind a proxy", { Host: "boards.example.org" }],
  ["its own page on loopback", { Origin: "http://127.0.0.1:8080", Host: "127.0.0.1:8080" }],
  ["its own page on localhost", { Origin: "http://localhost:8080", Host: "localhost:8080" }],
  ["its own page on IPv6", { Origin: "http://[::1]:8080", Host: "[::1]:8080" }],
  ["its own page on a local network", { Origin: "http://class.local", Host: "class.local" }],
  ["its own page behind TLS", { Origin: "https://boards.example.org", Host: "boards.example.org" }],
  [
    "its own page behind a TLS proxy that rewrites Host",
    { Origin: "https://boards.example.org", "Sec-Fetch-Site": "same-origin" },
  ],
])("lets in %s", async (_name, headers) => {
  const reply = await (await standIn()).labels({}, { headers });
  expect(reply.status).toBe(200);
  expect(reply.headers["access-control-allow-origin"]).toBeUndefined();
});

it.each([
  ["another site", { Origin: "https://other.example", "Sec-Fetch-Site": "cross-site" }],
  ["a sibling site", { Origin: "https://a.example.org", Host: "b.example.org" }],
  ["another local port", { Origin: "http://localhost:3000", Host: "localhost:8080" }],
  ["a sandboxed page", { Origin: "null" }],
  ["a rebound name", { Origin: "http://other.example:8080", Host: "other.example:8080" }],
  [
    "a rebound name that claims to be proxied",
    { Origin: "http://other.example", Host: "other.example", "X-Forwarded-Proto": "https" },
  ],
])("keeps out %s", async (_name, headers) => {
  const gateway = await standIn();
  const { status, json } = await gateway.labels({}, { headers });
  expect([status, json.error.code]).toEqual([403, "forbidden_origin"]);
  expect((await gateway.send("/v1/labels", { method: "OPTIONS", headers })).status).toBe(403);
});

it("shares replies, errors included, with a listed origin", async () => {
  const gateway = await standIn({
    GATEWAY_ALLOWED_ORIGINS: "https://a.example, http://localhost:8081/",
  });
  const headers = { Origin: "http://localhost:8081" };
  const replies = [
    await gateway.send("/v1/picture", { method: "OPTIONS", headers }),
    await gateway.picture({}, { headers }),
    await gateway.picture({ label: "" }, { headers }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([204, 200, 400]);
  for (const reply of replies) {
    expect(reply.headers["access-control-allow-origin"]).toBe(headers.Origin);
  }
});
