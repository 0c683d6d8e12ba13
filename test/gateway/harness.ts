import { type IncomingHttpHeaders, type IncomingMessage, request } from "node:http";
import { buffer } from "node:stream/consumers";

import { parseJson } from "@/lib/suggestions/readBody";

import { readConfig } from "../../gateway/config";
import { chooseProviders } from "../../gateway/providers/choose";
import type { Providers } from "../../gateway/providers/types";
import { startGateway } from "../../gateway/server";
import { type MockHandler, startMockService } from "./mockService";

export const KEY = "test-key-7f3a";
export const LABELS_BODY = {
  sentence: "first homework then TV",
  language: "en-GB",
  style: "illustration",
  boardType: "routine",
};
export const PICTURE_BODY = { label: "Brush teeth", style: "illustration" };

const running: { close(graceMs: number): Promise<void> }[] = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.close(0))));

type Reply = { status?: number; headers: IncomingHttpHeaders; bytes: Buffer; json: any };
type Sent = { method?: string; headers?: object; body?: string; signal?: AbortSignal };

/** On node:http, since fetch would tidy paths and will not send Host. */
async function send(url: string, path: string, { body, headers, ...rest }: Sent): Promise<Reply> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = { path, headers: { ...headers }, ...rest };
    request(url, options, resolve).on("error", reject).end(body);
  });
  const bytes = await buffer(response);
  return { status: response.statusCode, headers: response.headers, bytes, json: parseJson(bytes) };
}

/** A real gateway on a loopback port, in this process, closed after the test. */
export async function gatewayWith(
  settings: Record<string, string> = {},
  { appDirectory, providers }: { appDirectory?: string; providers?: Partial<Providers> } = {},
) {
  const config = readConfig({ PORT: "0", ...settings });
  const lines: string[] = [];
  const gateway = await startGateway({
    config,
    providers: { ...chooseProviders(config), ...providers },
    appDirectory,
    log: (line) => lines.push(line),
  });
  running.push(gateway);
  const post = (path: string, body: object, sent?: Sent) =>
    send(gateway.url, path, { method: "POST", body: JSON.stringify(body), ...sent });
  return {
    ...gateway,
    lines,
    send: (path: string, sent: Sent = {}) => send(gateway.url, path, sent),
    labels: (body = {}, sent?: Sent) => post("/v1/labels", { ...LABELS_BODY, ...body }, sent),
    picture: (body = {}, sent?: Sent) => post("/v1/picture", { ...PICTURE_BODY, ...body }, sent),
  };
}

export async function mockService(handler: MockHandler) {
  const service = await startMockService(handler);
  running.push(service);
  return service;
}

/** A gateway whose text and image services are both one mock. */
export async function gatewayBefore(handler: MockHandler, settings: Record<string, string> = {}) {
  const service = await mockService(handler);
  const gateway = await gatewayWith({
    GATEWAY_TEXT_URL: `${service.url}/v1`,
    GATEWAY_TEXT_MODEL: "text-model",
    GATEWAY_TEXT_KEY: KEY,
    GATEWAY_IMAGE_URL: `${service.url}/v1/`,
    GATEWAY_IMAGE_MODEL: "image-model",
    GATEWAY_IMAGE_KEY: KEY,
    ...settings,
  });
  return { gateway, service };
}
