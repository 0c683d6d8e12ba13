import { usableGatewayUrl } from "./gatewayUrl";

it.each([
  ["https://boards.example.org", "https://boards.example.org"],
  [" HTTPS://Boards.example.org:8443/gateway/ ", "https://boards.example.org:8443/gateway"],
])("takes %j in any build", (configured, expected) => {
  expect(usableGatewayUrl(configured, false)).toBe(expected);
  expect(usableGatewayUrl(configured, true)).toBe(expected);
});

it.each([
  "http://localhost:8080",
  "http://127.0.0.1:8080",
  "http://10.0.2.2:8080",
  "http://192.168.1.20:8080",
  "http://172.20.0.5",
  "http://laptop.local:8080",
  "http://[::1]:8080",
])("takes %s only in development", (configured) => {
  expect(usableGatewayUrl(configured, true)).toBe(configured);
  expect(usableGatewayUrl(configured, false)).toBeNull();
});

it.each([
  undefined,
  "",
  "boards.example.org",
  "http://boards.example.org",
  "http://localhost.example.org",
  "http://10.0.0.1.example.org",
  "http://localhost@example.org",
  "http://172.32.0.1",
  "https://user:password@example.org",
  "https://example.org/?key=1",
  "ftp://localhost",
])("never takes %j", (configured) => {
  expect(usableGatewayUrl(configured, true)).toBeNull();
});
