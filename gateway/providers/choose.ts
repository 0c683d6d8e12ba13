import type { Config } from "../config";
import { standInProviders } from "../standIn";
import { builtInLabels, builtInPictures } from "./builtIn";
import type { Providers } from "./types";

export function chooseProviders(config: Config): Providers {
  if (config.GATEWAY_STAND_IN) {
    return standInProviders(config.GATEWAY_STAND_IN, config.GATEWAY_STAND_IN_DELAY_MS);
  }
  return { labels: builtInLabels, picture: builtInPictures };
}
