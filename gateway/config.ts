import * as z from "zod";

import { SetupError } from "./errors";

function whole(min: number, max: number, fallback: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, error)
    .default(fallback);
}

function oneOf<const T extends readonly string[]>(values: T) {
  return z.enum(values, { error: `must be one of ${values.join(", ")}` });
}

function httpUrl(text: string): URL | null {
  const url = URL.canParse(text) ? new URL(text) : null;
  return url && /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null;
}

const serviceUrl = z
  .string()
  .refine(httpUrl, "must be an http(s) URL with no password, such as http://127.0.0.1:9000/v1")
  .optional();
const serviceKey = z
  .string()
  .regex(/^[!-~]+$/, "must be printable ASCII with no spaces")
  .optional();
const origins = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    (list) => list.every((text) => httpUrl(text)?.pathname === "/" && !text.includes("*")),
    "must be origins separated by commas, such as https://boards.example.org",
  )
  .transform((list) => list.map((text) => new URL(text).origin))
  .default([]);

const environmentSchema = z.object({
  PORT: whole(0, 65_535, 8080),
  HOST: z.string().default("127.0.0.1"),
  GATEWAY_TEXT_URL: serviceUrl,
  GATEWAY_TEXT_MODEL: z.string().optional(),
  GATEWAY_TEXT_KEY: serviceKey,
  GATEWAY_TEXT_CONCURRENCY: whole(1, 1000, 64),
  GATEWAY_TEXT_MAX_TOKENS: whole(0, 1_000_000, 1024),
  GATEWAY_IMAGE_URL: serviceUrl,
  GATEWAY_IMAGE_MODEL: z.string().optional(),
  GATEWAY_IMAGE_KEY: serviceKey,
  GATEWAY_IMAGE_CONCURRENCY: whole(1, 1000, 32),
  GATEWAY_IMAGE_SIZE: z
    .string()
    .regex(/^(none|\d{2,4}x\d{2,4})$/, "must be a size such as 512x512, or none")
    .default("1024x1024"),
  GATEWAY_IMAGE_RESPONSE_FORMAT: oneOf(["none", "b64_json", "url"]).default("none"),
  GATEWAY_TIMEOUT_SECONDS: whole(1, 600, 55),
  GATEWAY_RATE_LIMIT: whole(1, 1_000_000_000, 1200),
  GATEWAY_DAILY_CAP: whole(1, 1_000_000_000, 2000),
  GATEWAY_TRUSTED_PROXIES: whole(0, 10, 0),
  GATEWAY_ALLOWED_ORIGINS: origins,
  GATEWAY_STAND_IN: oneOf(["ok", "slow", "unreachable", "refusing"]).optional(),
  GATEWAY_STAND_IN_DELAY_MS: whole(0, 600_000, 3000),
});

export type Config = z.infer<typeof environmentSchema>;
export type StandInMode = NonNullable<Config["GATEWAY_STAND_IN"]>;
export type ServiceConfig = { url: string; model: string; key?: string; concurrency: number };

/** Problems name the variable and never its value, which may be a key. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  const problems = parsed.success
    ? halfSetServices(parsed.data)
    : parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
  if (!parsed.success || problems.length > 0) throw new SetupError(problems.join("\n"));
  return parsed.data;
}

function halfSetServices(config: Config): string[] {
  return (["GATEWAY_TEXT", "GATEWAY_IMAGE"] as const).flatMap((prefix) => {
    const [url, model, key] = [`${prefix}_URL`, `${prefix}_MODEL`, `${prefix}_KEY`] as const;
    if (config[url]) return config[model] ? [] : [`${model} must be set along with ${url}.`];
    const stray = [model, key].find((name) => config[name]);
    return stray ? [`${url} must be set along with ${stray}.`] : [];
  });
}

/** Null where the built-in provider answers instead. */
export function serviceConfig(config: Config, kind: "TEXT" | "IMAGE"): ServiceConfig | null {
  const url = config[`GATEWAY_${kind}_URL`];
  const model = config[`GATEWAY_${kind}_MODEL`];
  if (!url || !model) return null;
  const key = config[`GATEWAY_${kind}_KEY`];
  return { url, model, key, concurrency: config[`GATEWAY_${kind}_CONCURRENCY`] };
}
