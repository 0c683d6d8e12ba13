import type { LabelsRequest, PictureRequestBody } from "@/lib/suggestions/contract";

/** `signal` aborts when the client leaves or time is up. A failure is a GatewayError. */
export type Provider<Request, Reply> = {
  /** What the start-up line calls it. */
  description: string;
  suggest(request: Request, signal: AbortSignal): Promise<Reply>;
};

export type Picture = { bytes: Buffer; mediaType: string };
export type LabelsProvider = Provider<LabelsRequest, string[]>;
export type PictureProvider = Provider<PictureRequestBody, Picture>;
export type Providers = { labels: LabelsProvider; picture: PictureProvider };
