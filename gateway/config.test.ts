import { readConfig } from "./config";

it("listens on loopback, trusts no proxy and names no vendor by default", () => {
  const config = readConfig({ PORT: "", GATEWAY_TEXT_URL: " " });
  expect(config).toMatchObject({ HOST: "127.0.0.1", PORT: 8080, GATEWAY_TRUSTED_PROXIES: 0 });
  expect(JSON.stringify(config)).not.toContain("http");
});

it.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535."],
  [{ GATEWAY_DAILY_CAP: "-1" }, "GATEWAY_DAILY_CAP must be a whole number"],
  [{ GATEWAY_STAND_IN: "yes" }, "must be one of ok, slow, unreachable, refusing"],
  [{ GATEWAY_TEXT_URL: "localhost:9000" }, "GATEWAY_TEXT_URL must be an http(s) URL"],
  [{ GATEWAY_TEXT_URL: "http://a:secret@localhost" }, "GATEWAY_TEXT_URL must be an http(s) URL"],
  [{ GATEWAY_TEXT_URL: "http://localhost" }, "GATEWAY_TEXT_MODEL must be set"],
  [{ GATEWAY_IMAGE_KEY: "secret" }, "GATEWAY_IMAGE_URL must be set"],
  [{ GATEWAY_IMAGE_KEY: "secret\nkey" }, "GATEWAY_IMAGE_KEY must be printable"],
  [{ GATEWAY_IMAGE_SIZE: "large" }, "GATEWAY_IMAGE_SIZE must be a size"],
  [{ GATEWAY_ALLOWED_ORIGINS: "*" }, "GATEWAY_ALLOWED_ORIGINS must be origins"],
  [{ GATEWAY_ALLOWED_ORIGINS: "https://*.example" }, "GATEWAY_ALLOWED_ORIGINS must be origins"],
])("refuses %j, naming the variable and not its value", (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
  expect(() => readConfig(environment)).not.toThrow("secret");
});
