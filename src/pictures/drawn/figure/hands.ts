import { COLOURS } from "../paint/colours";
import { box, capsule, circle } from "../paint/paths";
import { edged, line, solid, type Art, type Shape } from "../paint/shapes";
import { skinShade, skinShape, type Look } from "./looks";

export type HandName =
  "open" | "flat" | "relaxed" | "grip" | "fist" | "point" | "pinch" | "thumbs-up";

/** From the wrist to the middle of the palm. */
export const PALM_REACH = 6;

const PALM = box(-5.7, -5, 11.4, 11.5, 4.6);
/** The palm's edge, left open at the wrist. */
export const PALM_RIM = "M-5.2 3.6L-5.7 1V-1Q-5.7-5-1-5H1Q5.7-5 5.7-1V1L5.2 3.6";
const KNUCKLES = [-4.2, -1.4, 1.4, 4.2].map((x) =>
  capsule([x, 0], [x, -5.6 + Math.abs(x) * 0.2], 1.9),
);
const CURLED = "M-2.8-6.2v4M0-6.6v4.4M2.8-6.2v4";

/** Each hand has its palm on the origin, its fingers up and its thumb towards -x. */
export const HANDS: Record<
  HandName,
  { parts: [palm: string, ...digits: string[]]; creases: string }
> = {
  open: {
    parts: [
      PALM,
      capsule([-3.8, -3], [-7, -12.2], 1.8, 1.6),
      capsule([-1.1, -3], [-1.7, -14.4], 1.8, 1.6),
      capsule([1.5, -3], [3.7, -13.4], 1.8, 1.6),
      capsule([3.9, -1.5], [8.4, -9.4], 1.7, 1.5),
      capsule([-3, 3.4], [-10.6, -1.4], 2.6, 1.8),
    ],
    creases: "",
  },
  flat: {
    parts: [
      PALM,
      capsule([-4, -3], [-4.1, -11.2], 1.7),
      capsule([-1.3, -3], [-1.3, -12.6], 1.7),
      capsule([1.4, -3], [1.5, -11.8], 1.7),
      capsule([4, -2], [4.2, -9.4], 1.6),
      capsule([-3, 3], [-7.6, -3], 2.6, 1.8),
    ],
    creases: "M-5.8-4.4v2.6M-2.7-11.4v6M.1-11.8v6.4M2.9-10v5",
  },
  relaxed: {
    parts: [
      box(-5, -4, 10, 10.5, 4.4),
      capsule([-3.2, -2], [-3.4, -8.4], 1.75),
      capsule([-0.8, -2], [-1, -9.6], 1.75),
      capsule([1.4, -2], [1.3, -9], 1.75),
      capsule([3.4, -1], [3.4, -7], 1.6),
      capsule([-2.6, 2.6], [-7, -2.6], 2.4, 1.8),
    ],
    creases: "M-2.2-9v4M.2-9.6v4.6M2.5-8.2v3.4",
  },
  grip: {
    parts: [PALM, ...KNUCKLES, capsule([-3.5, 3], [-7.6, -2], 2.6, 2)],
    creases: `${CURLED}M-5.6-3Q-5.4-.4-3.8.8`,
  },
  fist: {
    parts: [PALM, ...KNUCKLES, circle(-4.6, 1, 2.9)],
    creases: `${CURLED}M-5.6-1.6H0Q1.6.4-1 1.6`,
  },
  point: {
    parts: [
      PALM,
      ...KNUCKLES.slice(1),
      capsule([-4, -2], [-4.3, -14], 1.9, 1.7),
      circle(-3.4, 2, 2.9),
    ],
    creases: "M-2.2-6v3.6M.4-6.6v4M3-6.2v3.6M-5.6-.6H-.6Q1 1.2-1.4 2.4",
  },
  pinch: {
    parts: [
      PALM,
      ...KNUCKLES.slice(1),
      capsule([-2.4, -3], [-4.6, -11], 2, 1.7),
      capsule([-4, 2], [-8, -4], 2.5, 2),
      capsule([-8, -4], [-7, -9.4], 2, 1.7),
    ],
    creases: "M-1.2-6v3.4M1.2-6.4v4M3.4-6v3.6",
  },
  "thumbs-up": {
    parts: [PALM, ...KNUCKLES, capsule([-3, 2], [-12.5, 1], 3, 2.2)],
    creases: "M-2.8-6.2v5.4M0-6.6v5.8M2.8-6.2v5.4",
  },
};

export const handCreases = (look: Look, name: HandName): Shape => ({
  ...line(skinShade(look, 0.34), look.style === "realistic" ? 0.5 : 0.75, HANDS[name].creases),
  thin: true,
});

/** A hand and wrist with no body, for pictures of objects. The palm is on the origin. */
export const looseHand = (look: Look, name: HandName): Art => [
  edged(skinShape(look, ...HANDS[name].parts, box(-4, 2, 8, 12))),
  handCreases(look, name),
  solid(COLOURS.teal, box(-5.6, 11, 11.2, 7, 1.6)),
];
