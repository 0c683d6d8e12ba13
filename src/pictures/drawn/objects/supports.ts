import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  drop,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  looseHand,
  mirrored,
  patch,
  place,
  shine,
  solid,
  sparkle,
  star,
  tube,
  type Art,
  type Drawings,
} from "../kit";
import { folds, panel } from "./details";

const { red, yellow, green, blue, navy, purple, sky, water, white, china, steel, charcoal } =
  COLOURS;

/** On a socked leg, standing on the origin with the toe to the right. */
const ankleBrace = (): Art => [
  solid(white, "M-13-92H15Q16-60 12-30Q16-20 38-15Q47-12 45-4H-10Z"),
  fine(line(red, 2, "M-12-87H14")),
  greyed(
    solid(
      purple,
      "M-18-76Q-8-80 0-76C3-56-3-44 0-28Q4-12 20-9L46-5Q49 0 44 0H-8Q-19 0-16-16C-11-34-22-54-18-76Z",
    ),
  ),
  fine(patch(yellow, star(-9, -54, 4), star(-7, -40, 3), star(-7, -11, 4))),
  inked(solid(navy, box(-6, -73, 23, 10, 3), capsule([-1, -17], [14, -27], 4.6))),
  blank(patch(steel, circle(-2, -68, 1.8), circle(0, -17.6, 1.8))),
  shine(1.5, "M-15-71q-1 8 1 14"),
];

const castor = (x: number, y: number): Art => [
  solid(charcoal, circle(x, y, 9)),
  solid(china, circle(x, y, 3.6)),
];

/** One side of a walking frame, standing on the origin and facing right. */
const frameSide = (colour: string): Art => [
  tube(colour, 5, "M-26-4L-20-74Q-19-82-11-82H10Q18-82 19-74L27-9M-23-38H23"),
  inked(solid(charcoal, box(-13, -87, 25, 10, 4.5), box(-31, -7, 10, 8, 2.5))),
  castor(27, -8),
];

export const SUPPORTS: Drawings = {
  "ankle-braces": () => [
    groundShadow(36, 120),
    place(ankleBrace(), [56, -7]),
    place(ankleBrace(), [0, 0]),
  ],

  "walking-frame": () => [
    groundShadow(18, 110, -3),
    place(frameSide(darker(blue, 0.15)), [34, -14]),
    tube(steel, 4.4, "M20-68L54-82M23-40L57-54"),
    frameSide(blue),
  ],

  "face-mask": () => [
    mirrored(tube(steel, 2.6, "M34-18C66-36 66 30 34 16")),
    solid(sky, "M-37-21Q0-34 37-21V18Q0 40-37 18Z"),
    mirrored(solid(white, box(33, -22, 6, 42, 2))),
    line(darker(sky, 0.25), 1.6, "M-28-9Q0-12 28-9M-28 1Q0 4 28 1M-28 11Q0 21 28 11"),
    fine(line(white, 2.4, "M-13-22Q0-25 13-22")),
    folds(sky, "M-28-7Q0-10 28-7M-28 3Q0 6 28 3"),
  ],

  "hand-sanitiser": ({ look }) => [
    groundShadow(-26, 56),
    solid(white, box(-30, -82, 8, 16), "M-38-90H2Q8-90 8-84V-80H1V-82H-38Z"),
    solid(white, box(-35, -70, 18, 10, 2)),
    solid(
      lighter(water, 0.35),
      "M-48-8V-44Q-48-62-32-62H-20Q-4-62-4-44V-8Q-4 0-12 0H-40Q-48 0-48-8Z",
    ),
    panel(white, box(-42, -44, 32, 34, 4)),
    patch(green, box(-29.5, -38, 7, 22, 1), box(-37, -30.5, 22, 7, 1)),
    shine(2, "M-43-48q2-8 9-9"),
    place(looseHand(look, "open"), [30, -26], { angle: -40, scale: 2.5 }),
    inked(solid(water, drop(7, -66, 4.4))),
    solid(lighter(water, 0.2), "M21-26Q20-33 27-34Q29-39 32-33Q39-31 37-24Q30-19 21-26Z"),
    sparkle(48, -68, 8),
  ],
};
