import type { Point } from "../paint/points";

export type Eyes = "open" | "wide" | "heavy" | "closed" | "smiling" | "squeezed";
export type Brows = "level" | "raised" | "worried" | "cross" | "uneven";
export type Mouth =
  | "smile"
  | "soft"
  | "laugh"
  | "teeth"
  | "talk"
  | "flat"
  | "slant"
  | "frown"
  | "wobble"
  | "grimace"
  | "wail"
  | "round"
  | "wide"
  | "blow";

export type Expression = {
  eyes: Eyes;
  brows: Brows;
  mouth: Mouth;
  /** Where the eyes look, from -1 to 1 each way: [1, 0] is right and [0, 1] is down. */
  gaze?: Point;
  cheeks?: "hot" | "cold" | "queasy";
  tears?: boolean;
};

export const FACES = {
  smile: { eyes: "open", brows: "level", mouth: "smile" },
  content: { eyes: "open", brows: "level", mouth: "soft" },
  happy: { eyes: "open", brows: "raised", mouth: "laugh" },
  excited: { eyes: "smiling", brows: "raised", mouth: "laugh" },
  teeth: { eyes: "open", brows: "level", mouth: "teeth" },
  talking: { eyes: "open", brows: "level", mouth: "talk" },
  singing: { eyes: "smiling", brows: "raised", mouth: "round" },
  "open-wide": { eyes: "open", brows: "raised", mouth: "wide" },
  blowing: { eyes: "closed", brows: "level", mouth: "blow" },
  busy: { eyes: "open", brows: "level", mouth: "soft", gaze: [0, 1] },
  calm: { eyes: "closed", brows: "level", mouth: "soft" },
  sad: { eyes: "open", brows: "worried", mouth: "frown", tears: true },
  angry: { eyes: "open", brows: "cross", mouth: "grimace", cheeks: "hot" },
  scared: { eyes: "wide", brows: "worried", mouth: "wail" },
  worried: { eyes: "open", brows: "worried", mouth: "wobble", gaze: [-0.8, 0] },
  tired: { eyes: "heavy", brows: "worried", mouth: "round" },
  surprised: { eyes: "wide", brows: "raised", mouth: "round" },
  confused: { eyes: "open", brows: "uneven", mouth: "slant", gaze: [0.8, -0.8] },
  wincing: { eyes: "squeezed", brows: "worried", mouth: "grimace" },
  sick: { eyes: "heavy", brows: "worried", mouth: "wobble", cheeks: "queasy" },
  hot: { eyes: "heavy", brows: "worried", mouth: "talk", cheeks: "hot" },
  cold: { eyes: "open", brows: "worried", mouth: "grimace", cheeks: "cold" },
} as const satisfies Record<string, Expression>;

export type FaceName = keyof typeof FACES;
