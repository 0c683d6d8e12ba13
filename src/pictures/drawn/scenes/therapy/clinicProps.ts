import {
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  groundShadow,
  lighter,
  line,
  looseHand,
  patch,
  place,
  restyle,
  rich,
  shine,
  solid,
  through,
  times,
  towards,
  type Art,
  type Figure,
  type Stage,
} from "../../kit";
import { scissors } from "../school/artProps";

const { red, blue, white, steel, grey, charcoal, sky, china } = COLOURS;

/** Held at the origin, with the middle of its glass 40 above. */
export const dentalMirror = (): Art => [
  solid(steel, capsule([0, 14], [0, -34], 2.4, 1.4)),
  solid(grey, circle(0, -40, 6.6)),
  fine(patch(lighter(sky, 0.4), circle(0, -40, 5))),
  shine(1.2, "M-2.6-39l3.6-3.6"),
];

/** A clinician's hand in a glove, gripping at the origin. */
export const glovedHand = (look: Stage["look"]): Art => [
  looseHand({ ...look, skin: sky, skinPrint: white, deepSkin: false }, "grip"),
  solid(white, box(-7, 10, 14, 12, 2.5)),
];

/** Centred on the origin, 32 tall. */
export const tooth = (): Art => [
  solid(
    white,
    "M0-13C8-19 17-14 15-3C14 3 12 5 11 12C10 19 5 18 4 12Q3 5 0 5T-4 12C-5 18-10 19-11 12C-12 5-14 3-15-3C-17-14-8-19 0-13Z",
  ),
  fine(line(steel, 1.2, "M-4-11Q1-8 6-10")),
];

/** With its tip on the origin, 70 long and pointing down. */
export const thermometer = (): Art => [
  solid(white, capsule([0, -4], [0, -64], 2.6, 7)),
  line(red, 3, "M0-3V-48"),
  { ...line(charcoal, 1, ...times(6, (index) => `M2 ${-28 - index * 7}h3`)), thin: true },
];

/** The weather-style thermometer that stands for temperature, centred on the origin. */
export const temperatureSign = (): Art => [
  solid(white, box(-8, -36, 16, 56, 8), circle(0, 22, 14)),
  patch(red, box(-3.4, -20, 6.8, 40, 3.4), circle(0, 22, 9.4)),
  line(charcoal, 2, "M14-26h8M14-16h5M14-6h8"),
  shine(1.8, "M-6 22q0-5 4-6"),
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

const ownHair = ({ hair, hairPrint }: Stage["look"], path: string): Art =>
  restyle(solid(hair, path), { print: hairPrint, trueColour: true });

/** A cut lock of the child's own hair, centred on the origin. */
export const lock = (look: Stage["look"]): Art =>
  ownHair(look, "M-3-9C7-7 9 5-1 10C2 5 1 3-1 2Q-2 5-6 6C-3 1-3-4-7-6Z");

/** A tuft trimmed above the crown, which is the origin, with the blades well away from the face. */
export const cutting = (look: Stage["look"]): Art => [
  ownHair(look, "M-9 8Q-3-14-20-28Q-11-30-6-23Q-8-33-13-38Q-2-35 1-25Q3-31 2-36Q13-16 8 8Z"),
  place(scissors(), [27, -18], { angle: -86 }),
];

/** The cut shown apart from the child, so that a headscarf stays on and untouched. */
export const haircutSign = (look: Stage["look"]): Art => [
  solid(white, circle(0, 0, 44)),
  ownHair(look, "M-22-29Q-12-36-2-32C-10-16 0 0-8 14L-13 9L-17 16L-21 9L-27 13C-20-2-31-14-22-29Z"),
  fine(line(lighter(look.hair, 0.25), 1.2, "M-17-27C-23-14-14-4-18 6M-10-28C-15-16-8-6-11 4")),
  place(lock(look), [-12, 27], { scale: 0.8 }),
  place(scissors(), [11, 0], { angle: -90, scale: 0.85 }),
];

/** An adult's hand in their own sleeve, gripping at the origin. */
export const hairdresserHand = ({ look, outfit }: Figure): Art => [
  looseHand(look, "grip"),
  solid(outfit.top, box(-7, 10, 14, 10, 2.5)),
];
