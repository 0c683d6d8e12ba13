import { UNSET_LIKENESS } from "@/constants/likeness";
import { suggestLabels } from "@/lib/sentences/suggestLabels";
import { loadPicture } from "@/pictures/draw";
import { matchInAnyLanguage } from "@/pictures/search";

import { GatewayError } from "../errors";
import { squareDrawing } from "./square";
import type { LabelsProvider, PictureProvider } from "./types";

export const builtInLabels: LabelsProvider = {
  description: "built-in rules, not a model",
  async suggest({ sentence, language, boardType }) {
    return (await suggestLabels({ sentence, language, boardType })) ?? [];
  },
};

export const builtInPictures: PictureProvider = {
  description: "built-in drawings, not a model",
  async suggest({ label, style, likeness }) {
    const match = await matchInAnyLanguage(label);
    const child = likeness ? { ...UNSET_LIKENESS, ...likeness } : null;
    const svg = match && (await loadPicture({ key: match.key, style, likeness: child }));
    if (!svg) throw new GatewayError("nothing_to_suggest");
    return squareDrawing(svg);
  },
};
