import { mirrored, place, warp } from "../paint/arrange";
import { COLOURS, lighter } from "../paint/colours";
import { drop, oval } from "../paint/paths";
import type { Point } from "../paint/points";
import { faint, fine, glow, line, patch, rich, solid, within, type Art } from "../paint/shapes";
import type { Expression } from "./expressions";
import { drawEyes, drawGlasses, eyeCentre } from "./eyes";
import { hairOf } from "./hair";
import { skinShade, skinShape, type Look } from "./looks";
import { drawMouth } from "./mouths";

const ROUND_JAW = "C31 19 17 30 0 30S-31 19-30 0Z";
const NATURAL_JAW = "C30 9 29 15 25 21C20 28 10 32 0 32S-20 28-25 21C-29 15-30 9-30 0Z";
/** A natural head is narrower than it is tall. */
const NATURAL_WIDTH = 0.9;
const CHEEKS = { hot: "#F03A2E", cold: "#5AA9F0", queasy: "#74B83C" };

export type HeadLandmark =
  | "face"
  | "crown"
  | "forehead"
  | "nose"
  | "mouth"
  | "chin"
  | `${"left" | "right"}${"Ear" | "Eye" | "Cheek"}`;

/** Slides a point across the face as if round a ball, which turns the head. */
const turned =
  (turn: number, half: number) =>
  ([x, y]: Point): Point => [x + turn * half * 0.24 * Math.max(0, 1 - (x / half) ** 2), y];

export function headLandmarks(look: Look, turn: number): Record<HeadLandmark, Point> {
  const natural = look.style === "realistic";
  const half = natural ? 30 * NATURAL_WIDTH : 30;
  const on = turned(turn, half);
  const [eyeX, eyeY] = eyeCentre(look);
  return {
    face: [0, 0],
    crown: [0, look.hairStyle === "coily" ? -50 : look.hairStyle === "bald" ? -34 : -39],
    forehead: on([0, -12]),
    nose: on([0, 10]),
    mouth: on([0, natural ? 21 : 18]),
    chin: on([0, natural ? 32 : 30]),
    leftEar: [-half - 1, 5],
    rightEar: [half + 1, 5],
    leftEye: on([-eyeX, eyeY]),
    rightEye: on([eyeX, eyeY]),
    leftCheek: on([-half * 0.66, 14]),
    rightCheek: on([half * 0.66, 14]),
  };
}

function features(look: Look, expression: Expression): Art {
  const natural = look.style === "realistic";
  const { cheeks, tears, mouth } = expression;
  const blush = cheeks ? CHEEKS[cheeks] : "#F5566B";
  const shade = skinShade(look);
  return [
    natural
      ? [
          glow(lighter(look.skin, 0.4), 0.5, oval(-4, -9, 14, 6)),
          mirrored(glow(blush, cheeks ? 0.6 : 0.22, oval(15, 14, 10, 8))),
          glow(shade, 0.45, oval(3.4, 8, 3, 8)),
          glow(shade, 0.5, oval(0.6, 14.6, 6.4, 2.6)),
          glow(lighter(look.skin, 0.4), 0.7, oval(-0.8, 8.4, 2.8, 6)),
          glow(lighter(look.skin, 0.4), 0.45, oval(-14, 10.6, 7, 3.6)),
          line(
            skinShade(look, 0.36),
            0.7,
            "M-3.8 11.2Q-5.2 13.6-2.6 13.6Q0 15 2.6 13.6Q5.2 13.6 3.8 11.2",
          ),
          glow(shade, 0.4, oval(0.4, 27, 6.4, 2)),
        ]
      : [
          faint(
            cheeks ? 0.55 : look.deepSkin ? 0.16 : 0.28,
            mirrored(patch(blush, oval(19.5, 14, cheeks ? 6.5 : 5.2, cheeks ? 5 : 3.8))),
          ),
          fine(line(shade, 1.7, "M-2.4 9.8Q0 12 2.4 9.8")),
        ],
    place(drawMouth(look, mouth), [0, natural ? 20.5 : 17.5], { scale: natural ? 0.88 : 1 }),
    drawEyes(look, expression),
    tears && mirrored(solid(COLOURS.water, drop(natural ? 14 : 17, 16, 3))),
    look.glasses && drawGlasses(look),
  ];
}

/** The head about its centre, in the layer behind the body and the layer in front of it. */
export function drawHead(
  look: Look,
  expression: Expression,
  turn: number,
): { back: Art; front: Art } {
  const natural = look.style === "realistic";
  const width = natural ? NATURAL_WIDTH : 1;
  const narrow = (art: Art, dx = 0): Art => warp(art, ([x, y]) => [(x + dx) * width, y]);
  const hair = hairOf(look);
  const hairline = `M-30 0${hair.hairline}`;
  const outline = hairline + (natural ? NATURAL_JAW : ROUND_JAW);
  const ear = [
    skinShape(look, oval(30.5, 5, natural ? 4.8 : 5.6, 6.6)),
    fine(line(skinShade(look, 0.25), natural ? 0.9 : 1.4, "M31.5 2.2Q34.6 3.6 32 8")),
  ];
  const fringeShadow = faint(0.3, line(skinShade(look, 0.5), 4.5, hairline));
  const face = [
    skinShape(look, outline),
    look.hairStyle !== "bald" && rich(within(outline, fringeShadow)),
    within(outline, glow(skinShade(look), 0.7, oval(31, 14, 17, 32))),
  ];
  // The chin follows a turn only half as far as the features do.
  const turnedFace = warp(face, turned(turn * 0.5, 30));
  return {
    back: narrow(hair.back, -turn * 1.5),
    front: [
      narrow(hair.front),
      !hair.hidesEars &&
        [-1, 1].map((side) =>
          narrow(place(ear, [side * turn > 0 ? -turn * 4 : 0, 0], { flip: side < 0 })),
        ),
      narrow(turnedFace),
      warp(features(look, expression), turned(turn, 30 * width)),
    ],
  };
}
