import { UNSET_LIKENESS, type Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";

import { COLOURS, INK, PAPER } from "../paint/colours";
import type { Art } from "../paint/shapes";
import { BUILDS } from "./builds";
import { OUTFITS, type Outfit } from "./clothes";
import { makeFigure, type Figure, type Stance } from "./figure";
import { makeFlippedFigure } from "./flipped";
import { lookOf, type Look } from "./looks";

/** What a drawing is given. */
export type Stage = {
  style: PictureStyle;
  /** Whether the child uses a wheelchair. */
  wheelchair: boolean;
  /** The colours of the child, for a hand shown on its own. */
  look: Look;
  child: (stance: Stance) => Figure;
  adult: (stance: Stance) => Figure;
  friend: (stance: Stance) => Figure;
};

export type Drawings = Record<string, (stage: Stage) => Art>;

const ADULT_OUTFIT: Outfit = {
  cut: "jumper",
  top: COLOURS.purple,
  trousers: "#566079",
  shoes: COLOURS.brown,
};
const FRIEND_OUTFIT: Outfit = {
  cut: "t-shirt",
  top: COLOURS.orange,
  trousers: "#3F8F62",
  shoes: COLOURS.blue,
};

export function makeStage(style: PictureStyle, likeness: Likeness): Stage {
  const proportions = style === "realistic" ? "natural" : "rounded";
  const wheelchair = likeness.mobilityAid === "wheelchair";
  const look = lookOf(likeness, style);
  // Companions stay black and white in the pictogram, so that the child stands out.
  const companion = (details: Partial<Likeness>): Look => ({
    ...lookOf({ ...UNSET_LIKENESS, ...details }, style),
    skinPrint: PAPER,
    hairPrint: INK,
  });
  const cast =
    (looks: Look, age: keyof typeof BUILDS, outfit: Outfit, usesWheelchair = false) =>
    (stance: Stance): Figure =>
      (stance.flip ? makeFlippedFigure : makeFigure)(
        { look: looks, build: BUILDS[age][proportions], outfit, usesWheelchair },
        stance,
      );

  return {
    style,
    wheelchair,
    look,
    child: cast(look, "child", OUTFITS.day, wheelchair),
    adult: cast(
      { ...companion({ skinTone: "medium", hairColour: "brown" }), hairStyle: "bun" },
      "adult",
      ADULT_OUTFIT,
    ),
    friend: cast(
      companion({ skinTone: "tan", hairColour: "black", hairStyle: "short" }),
      "child",
      FRIEND_OUTFIT,
    ),
  };
}
