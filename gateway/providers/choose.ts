import { type Config, serviceConfig } from "../config";
import { dailyCap } from "../guards/limits";
import { standInProviders } from "../standIn";
import { builtInLabels, builtInPictures } from "./builtIn";
import { imageModel } from "./imageModel";
import { createService } from "./service";
import { textModel } from "./textModel";
import type { Providers } from "./types";

/** Text and pictures are chosen separately. There is no default vendor. */
export function chooseProviders(config: Config): Providers {
  if (config.GATEWAY_STAND_IN) {
    return standInProviders(config.GATEWAY_STAND_IN, config.GATEWAY_STAND_IN_DELAY_MS);
  }

  const providers = { labels: builtInLabels, picture: builtInPictures };
  const cap = dailyCap(config.GATEWAY_DAILY_CAP);
  const text = serviceConfig(config, "TEXT");
  if (text) {
    providers.labels = textModel(createService("text", text, cap), config.GATEWAY_TEXT_MAX_TOKENS);
  }
  const image = serviceConfig(config, "IMAGE");
  if (image) {
    providers.picture = imageModel(createService("image", image, cap), {
      size: config.GATEWAY_IMAGE_SIZE,
      response_format: config.GATEWAY_IMAGE_RESPONSE_FORMAT,
    });
  }
  return providers;
}
