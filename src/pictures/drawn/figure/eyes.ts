import { mirrored, place } from "../paint/arrange";
import { darker, mix, PAPER } from "../paint/colours";
import { box, circle, oval } from "../paint/paths";
import type { Point } from "../paint/points";
import {
  blank,
  fine,
  glow,
  line,
  patch,
  restyle,
  shine,
  within,
  type Art,
  type Shape,
} from "../paint/shapes";
import type { Brows, Expression, Eyes } from "./expressions";
import { skinShade, type Look } from "./looks";

const LASH = "#1E1012";
const FRAMES = "#D93A4A";
const GOLD_FRAMES = "#F2B63C";

export const eyeCentre = ({ style }: Look): Point =>
  style === "realistic" ? [11.6, 3] : [12.5, 3];

/** Eyes and brows are drawn for the right of the picture, with the nose towards -x. */
const SHUT: Partial<Record<Eyes, string>> = {
  closed: "M-4.8 0Q0 4.8 4.8 0",
  smiling: "M-4.8 2Q0-4.6 4.8 2",
  squeezed: "M4.5-3L-4 .6L4.5 3.4",
};
const SCREWED_UP = "M-5 1.6Q0-1.6 5.4 .6M-3 3.4Q1 2 4.6 3M5.6-1.4l1.6-1";
const BROWS: Record<Exclude<Brows, "uneven">, string> = {
  level: "M-3.6-9.2Q.8-11 4.8-8.4",
  raised: "M-3.6-11Q1.2-12.8 5-9.4",
  worried: "M-5.5-11Q-1-7.6 5.5-7",
  cross: "M-6.5-4.6L5.5-10",
};

function simpleEye(look: Look, eyes: Eyes, [x, y]: Point): Art {
  const pupil = (rx: number, ry: number): Art => [
    patch(LASH, oval(x * 1.5, y * 1.5, rx, ry)),
    fine(patch(PAPER, circle(x * 1.5 + rx * 0.3, y * 1.5 - ry * 0.38, rx * 0.36))),
  ];
  if (eyes === "wide") {
    return [
      line(LASH, 1.2, oval(0, 0, 5.6, 6.3)),
      blank(patch(PAPER, oval(0, 0, 5.4, 6.1))),
      pupil(2.6, 2.9),
    ];
  }
  // Dark skin needs the whites to show. A lid that touches the iris keeps the look gentle.
  const lid = "M-5.6 1.6C-5.4-5.6 5.4-5.6 5.6 1.6";
  const white = `${lid}C4 5 -4 5 -5.6 1.6Z`;
  const open = look.deepSkin
    ? [blank(patch(PAPER, white)), within(white, pupil(3.6, 4.3)), line(LASH, 1.3, lid)]
    : pupil(3.4, 4.3);
  if (eyes !== "heavy") return open;
  const lowered = "M-5.4-.6L5.4 0C4 5.4-4 5.4-5.4-.6Z";
  return [
    look.deepSkin && blank(patch(PAPER, lowered)),
    within(lowered, patch(LASH, oval(x, 0, 3.4, 4.3))),
    line(LASH, 1.9, "M-5.2-.8L5.2 0"),
  ];
}

function naturalEye(look: Look, eyes: Eyes, [x, y]: Point): Art {
  const top = eyes === "wide" ? -6.2 : eyes === "heavy" ? -1.6 : -5 + Math.max(0, y) * 1.8;
  const lid = `M-5.4 .8C-3.4 ${top} 3.4 ${top} 5.8 .4`;
  const opening = `${lid}C3.6 ${eyes === "wide" ? "5 -3 5" : "3.8 -3 3.8"} -5.4 .8Z`;
  const [irisX, irisY] = [x * 1.8, y * 1.3 - 0.2];
  return [
    patch("#FBF6F2", opening),
    within(
      opening,
      patch("#6B4022", circle(irisX, irisY, 3.4)),
      patch("#170E0C", circle(irisX, irisY, 1.9)),
    ),
    patch(PAPER, circle(irisX + 1.1, irisY - (eyes === "heavy" ? -0.6 : 1.1), 0.75)),
    line(LASH, 0.9, lid),
    line(skinShade(look, 0.2), 0.45, "M-4.6-2.6Q0-6.6 5.2-2.6"),
  ];
}

/** About the eye's centre. Glasses push the brows up, so that the frame never hides a feeling. */
export function drawBrow(look: Look, brows: Brows, side: number): Shape[] {
  const natural = look.style === "realistic";
  const shape = brows === "uneven" ? (side > 0 ? BROWS.raised : "M-5-6.8L5-7.8") : BROWS[brows];
  const colour = look.deepSkin ? LASH : mix(darker(look.hair, 0.3), LASH, 0.25);
  const lift = !look.glasses ? 0 : brows === "level" || brows === "raised" ? 1.4 : 3.2;
  const brow = restyle(line(colour, natural ? 1.4 : 1.8, shape), { print: look.featurePrint });
  return place(brow, [0, (natural ? 1 : 0) - lift]);
}

export function drawEyes(look: Look, { eyes, brows, gaze = [0, 0] }: Expression): Art {
  const natural = look.style === "realistic";
  const [x, y] = eyeCentre(look);
  const resting = brows === "level" || (brows === "raised" && eyes !== "wide");

  return [-1, 1].map((side) => {
    const shut = SHUT[eyes];
    const brow = drawBrow(look, brows, side);
    const eye = [
      glow(skinShade(look), 0.28, oval(-1.4, -1.8, 9.4, 6.5)),
      shut
        ? restyle(
            line(LASH, natural ? 1.2 : 2.2, natural && eyes === "squeezed" ? SCREWED_UP : shut),
            { print: look.featurePrint },
          )
        : (natural ? naturalEye : simpleEye)(look, eyes, [gaze[0] * side, gaze[1]]),
      resting ? fine(brow) : brow,
    ];
    return place(eye, [x * side, y], { flip: side < 0 });
  });
}

/** About the eye's centre, and low on it. */
export const lensOf = ({ style }: Look): string =>
  style === "realistic" ? box(-8.4, -5, 17, 12, 5) : box(-9.2, -6.4, 18.4, 15.4, 7.4);

export function drawGlasses(look: Look): Art {
  const [x, y] = eyeCentre(look);
  const natural = look.style === "realistic";
  const [half, temple] = natural ? [8.4, 27] : [9.2, 30];
  const arms = `M${-x}-1.4Q${2 - x}-1.4 ${-half} 0M${half} 0L${temple - x}-2`;
  const frame = line(look.deepSkin ? GOLD_FRAMES : FRAMES, natural ? 1.2 : 1.8, lensOf(look), arms);
  return mirrored(
    place(
      [shine(0.7, "M4 5.4l2.6-3"), restyle(frame, { print: look.featurePrint, thin: true })],
      [x, y],
    ),
  );
}
