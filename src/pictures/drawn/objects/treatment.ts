import {
  box,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  patch,
  place,
  shine,
  solid,
  through,
  times,
  towards,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { panel } from "./details";

const { red, orange, green, blue, sky, water, purple, brown, white, china, steel, charcoal } =
  COLOURS;

/** Centred on the origin. */
const cross = (colour: string): Art => patch(colour, box(-3, -9, 6, 18, 1), box(-9, -3, 18, 6, 1));

/** Pointing down, with the tip of its needle on the origin. */
const syringe = (): Art => [
  line(steel, 1.8, "M0 0V-20"),
  solid(steel, box(-2.5, -98, 5, 20), box(-10, -101, 20, 5, 2), box(-4, -26, 8, 8, 1)),
  solid(china, box(-9, -80, 18, 56, 3), box(-15, -83, 30, 5, 2)),
  patch(red, box(-6, -54, 12, 27, 2)),
  line(charcoal, 1.2, "M1-72h7M1-63h7"),
];

export const TREATMENT: Drawings = {
  "blood-test": () => [
    place(syringe(), [-36, 50]),
    solid(china, "M-10-40H14V38A12 12 0 0 1-10 38Z"),
    patch(red, "M-7-8H11V38A9 9 0 0 1-7 38Z"),
    panel(white, box(-10, 2, 24, 18)),
    fine(line(steel, 1.4, "M-5 8H9M-5 14H5")),
    greyed(solid(purple, box(-13, -51, 30, 16, 3))),
    shine(1.8, "M-5-28V-12"),
    inked(solid(red, drop(42, 8, 16))),
    shine(2.4, "M32 8q0 8 6 11"),
  ],

  scan: () => [
    groundShadow(0, 124),
    solid(china, box(-54, -112, 108, 102, 28)),
    solid(sky, circle(0, -62, 38)),
    patch(darker(blue, 0.55), circle(0, -62, 27)),
    fine(patch(darker(blue, 0.2), circle(0, -60, 15))),
    place(cross(green), [38, -96], { scale: 0.7 }),
    shine(2.4, "M-46-82q2-18 18-22"),
    solid(steel, box(-22, -10, 44, 14, 2)),
    solid(white, "M-15-52H15L36-12V-5H-36V-12Z"),
    greyed(solid(blue, "M-12-50H12L30-14H-30Z")),
    solid(white, box(-12, -53, 24, 9, 4)),
  ],

  "ice-pack": () =>
    place(
      [
        solid(lighter(water, 0.55), box(-52, -38, 104, 76, 12)),
        edged(solid(water, "M-44-30Q0-36 44-30Q49 0 44 30Q0 36-44 30Q-49 0-44-30Z")),
        line(
          white,
          3.4,
          ...times(6, (arm) => {
            const fork = towards([0, 0], arm * 60, 15);
            const twig = (turn: number) => towards(fork, arm * 60 + turn, 8);
            return `${through([0, 0], towards([0, 0], arm * 60, 24))}${through(twig(-50), fork, twig(50))}`;
          }),
        ),
        shine(2.6, "M-38-8q0-14 10-16"),
      ],
      [0, 0],
      { angle: -14 },
    ),

  "eye-drops": () => {
    const eye = "M-46 34Q-8-4 30 34Q-8 68-46 34Z";
    return [
      line(charcoal, 2.4, "M-36 25l-6-7M-24 18l-4-8M8 18l4-8M20 25l6-7"),
      solid(white, eye),
      within(eye, greyed(solid(brown, circle(-8, 32, 14))), patch(charcoal, circle(-8, 32, 7))),
      line(charcoal, 2.6, "M-46 34Q-8-4 30 34"),
      inked(solid(water, drop(-8, -2, 6))),
      place(
        [
          solid(white, "M-2 0H2L6-16H-6Z", box(-9, -22, 18, 8, 2)),
          solid(sky, box(-16, -60, 32, 40, 8)),
          place(cross(green), [0, -40]),
          shine(2, "M-11-52v20"),
        ],
        [-4, -20],
        { angle: 52 },
      ),
    ];
  },

  pharmacy: () => [
    groundShadow(0, 120),
    solid(china, box(-52, -82, 104, 82)),
    solid(green, box(-56, -88, 112, 20, 4)),
    solid(white, circle(0, -90, 21)),
    place(cross(green), [0, -90], { scale: 1.6 }),
    panel(sky, box(-45, -60, 56, 48, 2)),
    solid(orange, box(-39, -44, 20, 28, 3)),
    solid(white, box(-41, -51, 24, 8, 2), box(-35, -36, 12, 12)),
    place(
      [solid(white, box(-6, -13, 12, 26, 6)), inked(solid(red, "M-6 0V-7A6 6 0 0 1 6-7V0Z"))],
      [-4, -32],
      { angle: 28 },
    ),
    greyed(solid(darker(green, 0.15), box(18, -60, 27, 60, 2))),
    panel(sky, box(22, -55, 19, 24, 2)),
    patch(white, circle(23, -24, 1.8)),
  ],
};
