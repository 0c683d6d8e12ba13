import {
  arrow,
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  oval,
  patch,
  pictogramOnly,
  place,
  puff,
  restyle,
  rich,
  shine,
  solid,
  through,
  times,
  towards,
  warp,
  within,
  type Art,
  type Stage,
} from "../../kit";
import { roundSign } from "../calm/signs";
import { hasFullHair } from "../feelings/gestures";
import { scissors } from "../school/artProps";

const { red, blue, white, steel, grey, charcoal, china } = COLOURS;

/** A wide-open mouth, centred on the origin, with arrows that pull it up and down. */
export function openMouth(): Art {
  const inside = oval(0, 0, 17, 21);
  return [
    solid(red, "M0-25C14-32 22-16 22 0C22 16 13 27 0 27S-22 16-22 0C-22-16-14-32 0-25Z"),
    patch(darker(red, 0.8), inside),
    within(
      inside,
      blank(patch(COLOURS.pink, oval(0, 17, 12, 11)), patch(white, box(-18, -22, 36, 11))),
      line(steel, 1, "M0-21V-11M-7.5-20V-11M7.5-20V-11"),
    ),
    pictogramOnly(line(charcoal, 1.6, inside)),
    [-1, 1].map((way) => arrow([0, way * 35], [0, way * 54])),
  ];
}

/** With its tip on the origin, 70 long and pointing down. */
export const thermometer = (): Art => [
  solid(white, capsule([0, -4], [0, -64], 2.6, 7)),
  line(red, 3, "M0-3V-48"),
  { ...line(charcoal, 1, ...times(6, (index) => `M2 ${-28 - index * 7}h3`)), thin: true },
];

/** A scale's dial, centred on the origin. */
const dial = (): Art => [
  solid(blue, circle(0, 0, 36)),
  solid(white, circle(0, 0, 29)),
  line(
    charcoal,
    2,
    ...times(9, (index) =>
      through(towards([0, 0], index * 30 - 120, 20), towards([0, 0], index * 30 - 120, 25)),
    ),
  ),
  patch(red, "M-3.4-2L13-19L3 2.6Z", circle(0, 0, 4.4)),
  patch(grey, "M-6 14H6L8 23H-8Z"),
  line(grey, 1.8, circle(0, 11.5, 2.6)),
  shine(2, "M-31-10q4-14 18-20"),
];

/** A platform from `left` to `right` whose top is y = 0, with a column and dial at its right end. */
export const weighingScale = (left: number, right: number, ramp: boolean): Art => [
  groundShadow((left + right) / 2, right - left + 16, 18),
  ramp && solid(steel, `M${left + 4} 1L${left - 34} 18H${left + 4}Z`),
  solid(china, box(right - 20, -100, 13, 108, 2)),
  solid(blue, box(left, 2, right - left, 16, 5)),
  solid(charcoal, box(left + 3, -1, right - left - 28, 5, 2)),
  place(dial(), [right - 13.5, -122]),
];

/** A hairdresser's cape, hanging from the origin. */
export const cape = (): Art => {
  const cloth = "M-9 0Q-30 3-38 16Q-50 34-55 55Q0 63 55 55Q50 34 38 16Q30 3 9 0Z";
  return [
    solid(blue, cloth),
    line(darker(blue, 0.25), 1.4, "M-20 20Q-27 36-28 50M20 20Q27 36 28 50"),
    rich(faint(0.4, line(lighter(blue, 0.6), 2, "M-31 17Q-41 32-44 46M-3 22V50"))),
    solid(white, "M-11-2Q0 5 11-2V4Q0 11-11 4Z"),
  ];
};

/** The cape gathered in at the sides, so that a wheelchair's back, handles and tyres still show. */
export const tuckedCape = (): Art => warp(cape(), ([x, y]) => [34 * Math.tanh(x / 32), y]);

const ownHair = ({ hair, hairPrint }: Stage["look"], path: string): Art =>
  restyle(solid(hair, path), { print: hairPrint, trueColour: true });

/** A cut lock of the child's own hair, centred on the origin. */
export const lock = (look: Stage["look"]): Art =>
  ownHair(look, "M-3-9C7-7 9 5-1 10C2 5 1 3-1 2Q-2 5-6 6C-3 1-3-4-7-6Z");

/** A tuft trimmed above the crown, which is the origin, with the blades well away from the face. */
export const cutting = (look: Stage["look"]): Art => [
  // In the pictogram a tuft and the blades would be one black shape, so the scissors stand clear.
  fine(
    ownHair(
      look,
      hasFullHair(look)
        ? puff(-1, -10, 10, 20, 9)
        : "M-9 8Q-3-14-20-28Q-11-30-6-23Q-8-33-13-38Q-2-35 1-25Q3-31 2-36Q13-16 8 8Z",
    ),
    place(scissors(), [30, -18], { angle: -86 }),
  ),
  pictogramOnly(place(scissors(), [29, -28], { angle: -90, scale: 1.15 })),
];

/** Held at the origin, pointing up, with its teeth towards -x. */
export const comb = (): Art => [
  line(COLOURS.orange, 1.8, ...times(6, (index) => `M0 ${-14 - index * 4.6}h-9`)),
  inked(solid(COLOURS.orange, box(-2, -39, 6, 48, 3))),
];

/** The cut shown apart from the child, so that a headscarf stays on and untouched. */
export function haircutSign(look: Stage["look"]): Art {
  const tress = "M-22-29Q-12-36-2-32C-10-16 0 0-8 14L-13 9L-17 16L-21 9L-27 13C-20-2-31-14-22-29Z";
  const strands = "M-17-27C-23-14-14-4-18 6M-10-28C-15-16-8-6-11 4";
  return roundSign(
    44,
    fine(ownHair(look, tress), line(lighter(look.hair, 0.25), 1.2, strands)),
    // Black blades would be lost on dark hair.
    pictogramOnly(greyed(patch(look.hair, tress)), blank(line(white, 1.2, strands))),
    place(lock(look), [-12, 27], { scale: 0.8 }),
    place(scissors(), [11, 0], { angle: -90, scale: 0.85 }),
  );
}
