import * as z from "zod";

import { imageKind } from "@/lib/imageKind";
import { matchInAnyLanguage } from "@/pictures/search";

import { GatewayError } from "../errors";
import { picturePrompt } from "../prompts/pictures";
import type { Service } from "./service";
import { squareImage } from "./square";
import type { Picture, PictureProvider } from "./types";

const generationSchema = z.object({
  data: z.array(z.object({ b64_json: z.string().nullish(), url: z.string().nullish() })),
});

/** Pictures from any image-generations service. A setting of "none" is left out of the request. */
export function imageModel(
  service: Service,
  settings: { size: string; response_format: string },
): PictureProvider {
  const options = Object.entries(settings).filter(([, value]) => value !== "none");

  async function imageIn(reply: unknown, signal: AbortSignal): Promise<Uint8Array> {
    const { b64_json, url } = generationSchema.safeParse(reply).data?.data[0] ?? {};
    const inline = b64_json || (url?.startsWith("data:") && url);
    // A data address has its base64 after the comma.
    if (inline) return Buffer.from(inline.slice(inline.indexOf(",") + 1), "base64");
    if (url) return service.download(url, signal);
    throw service.failure("sent no picture");
  }

  function reencode(image: Uint8Array): Promise<Picture> {
    // Sharp would also open SVG and other formats that no service has reason to send.
    if (!imageKind(image)) throw service.failure("sent something other than a PNG, JPEG or WebP");
    return squareImage(image).catch(() => {
      throw service.failure("sent a damaged or oversize picture");
    });
  }

  return {
    description: `the model ${service.model}`,
    async suggest(request, signal) {
      const match = await matchInAnyLanguage(request.label);
      const prompt = picturePrompt(request, match?.key ?? null);
      if (!prompt) throw new GatewayError("nothing_to_suggest");

      const body = { model: service.model, prompt, n: 1, ...Object.fromEntries(options) };
      return service.post("/images/generations", body, signal, (reply) =>
        imageIn(reply, signal).then(reencode),
      );
    },
  };
}
