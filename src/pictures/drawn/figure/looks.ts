import type { HairColour, HairStyle, Likeness, SkinTone } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";

import { brightness, darker, INK, PAPER } from "../paint/colours";
import { restyle, solid, type Shape } from "../paint/shapes";

const SKINS: Record<SkinTone, string> = {
  pale: "#FCDFCB",
  light: "#F5C7A3",
  medium: "#DFA675",
  tan: "#C48650",
  brown: "#9A603A",
  dark: "#774A33",
};
const HAIRS: Record<HairColour, string> = {
  black: "#2A2228",
  brown: "#6A4029",
  blonde: "#E6B040",
  red: "#CF5A26",
  grey: "#9A9BA5",
  white: "#EEEDF0",
};
const UNSET_SKIN = "#EDB684";
const UNSET_HAIR = "#54352A";

/** A likeness worked out for one style. */
export type Look = {
  style: PictureStyle;
  skin: string;
  skinPrint: string;
  hair: string;
  hairPrint: string;
  hairStyle: HairStyle | "tousled" | "bun";
  glasses: boolean;
  /** The pictogram's colour for lines on the skin: white where ink would be lost. */
  featurePrint: string;
  deepSkin: boolean;
};

export function lookOf(likeness: Likeness, style: PictureStyle): Look {
  const skin = likeness.skinTone && SKINS[likeness.skinTone];
  const hair = likeness.hairColour && HAIRS[likeness.hairColour];
  const deepSkin = brightness(skin ?? UNSET_SKIN) < 0.5;
  return {
    style,
    skin: skin ?? UNSET_SKIN,
    skinPrint: skin ?? PAPER,
    hair: hair ?? (deepSkin ? darker(UNSET_HAIR, 0.55) : UNSET_HAIR),
    hairPrint: hair ?? INK,
    hairStyle: likeness.hairStyle ?? "tousled",
    glasses: likeness.glasses === true,
    featurePrint: likeness.skinTone === "dark" ? PAPER : INK,
    deepSkin,
  };
}

export const skinShape = (look: Look, ...paths: string[]): Shape[] =>
  restyle(solid(look.skin, ...paths), { print: look.skinPrint, smooth: true, trueColour: true });

/** The colour of creases and shadows on the skin. */
export const skinShade = ({ skin, deepSkin }: Look, share = 0.3): string =>
  darker(skin, deepSkin ? share * 1.5 : share);
