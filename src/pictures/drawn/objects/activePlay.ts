import {
  arrow,
  box,
  circle,
  COLOURS,
  cone,
  darker,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  ripples,
  shine,
  solid,
  times,
  tube,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { grid, seam } from "./details";

const { red, orange, yellow, green, leaf, blue, purple, pink, white, steel, charcoal } = COLOURS;

const BRIGHT = [red, yellow, green, purple, orange, pink];
const bright = (index: number): string => BRIGHT[index % BRIGHT.length]!;

/** Strokes about the origin, since a drawing has no text. */
const DIGITS = [
  "M-3-4L1-7V7",
  "M-4-4C-3-9 5-8 4-3Q3 1-4 7H5",
  "M-4-6C4-10 7-1 0-1C8 0 4 11-4 6",
  "M2 7V-7L-5 3H5",
  "M4-7H-3L-4-1C6-4 7 10-4 6",
  "M3-7C-6-5-6 7 0 7C6 7 6-2-4 1",
];
/** Each square of the hopscotch, in the order of its number. */
const SQUARES: Point[] = [
  [0, 39],
  [-14, 13],
  [14, 13],
  [0, -13],
  [-14, -39],
  [14, -39],
];

/** One end of the monkey bars, standing on the origin. */
const ladder = (): Art => [
  tube(yellow, 3.6, ...times(4, (rung) => `M-12 ${-12 - rung * 17}l24-12`)),
  tube(red, 5, "M12-10V-104", "M-12 2V-82"),
];

export const ACTIVE_PLAY_THINGS: Drawings = {
  "obstacle-course": () => [
    fine(solid(lighter(leaf, 0.45), box(-66, -56, 132, 116, 16))),
    tube(red, 3.6, oval(-42, 44, 16, 7)),
    tube(blue, 3.6, oval(-6, 44, 16, 7)),
    place(cone(), [40, 52], { scale: 0.8 }),
    tube(purple, 4, "M14 10V-14M50 10V-14"),
    tube(yellow, 5, "M11-12H53"),
    place(cone(), [-18, 14], { scale: 0.68 }),
    solid(blue, "M-52-20C-52-52-24-52-14-48L4-44Q16-38 14-26L-20-20Z"),
    seam(blue, "M-18-48Q-4-40-6-23M-6-46Q6-38 4-25"),
    patch(darker(blue, 0.75), "M-47-20C-47-46-23-46-23-20Z"),
    arrow([-40, 28], [26, 24], green, -3, 3.6),
    arrow([58, -20], [22, -36], green, -14, 3.6),
  ],

  hopscotch: () => [
    fine(solid(lighter(steel, 0.35), box(-52, -58, 104, 116, 10))),
    SQUARES.map(([x, y], index) =>
      place(
        [
          solid(lighter(bright(index), 0.25), box(-14, -13, 28, 26, 1)),
          fine(line(white, 2, box(-14, -13, 28, 26, 1))),
          line(charcoal, 2.4, DIGITS[index]!),
        ],
        [x, y],
      ),
    ),
    inked(solid(COLOURS.grey, oval(34, 42, 7, 5))),
    arrow([-24, 46], [-36, 8], blue, 14, 3.4),
  ],

  "hula-hoop": () => [
    place(
      [
        tube(pink, 7, oval(0, 0, 50, 36)),
        line(yellow, 5, "M-7-35.7H7M-7 35.7H7M-49.6-5V5M49.6-5V5"),
        line(purple, 5, "M-39-22.5l8-5.7M39-22.5l-8-5.7M-39 22.5l8 5.7M39 22.5l-8 5.7"),
      ],
      [0, 0],
      { angle: -22 },
    ),
    ripples([0, 0], -35, 48, blue),
    ripples([0, 0], 145, 48, blue),
  ],

  "climbing-frame": () => [
    fine(solid(leaf, box(-68, -18, 136, 28, 9))),
    place(ladder(), [-46, 0]),
    place(ladder(), [46, 0]),
    tube(yellow, 3.6, ...times(6, (bar) => `M${bar * 18.4 - 58}-82l24-22`)),
    tube(blue, 5, "M-34-104H58", "M-58-82H34"),
  ],

  "ball-pit": () => [
    groundShadow(0, 124),
    solid(darker(blue, 0.15), oval(0, -46, 58, 24)),
    grid(7, 3, (column, row) => {
      if (row === 0 && (column === 0 || column === 6)) return null;
      const [x, y] = [column * 14.5 - 43.5 + (row === 1 ? 2 : 0), row * 12 - 60];
      const ball = solid(bright(column + row * 4), circle(x, y + (column % 2) * 3, 9));
      return (column + row) % 3 ? ball : greyed(ball);
    }),
    solid(blue, "M-58-46C-54-20 54-20 58-46V-18C54 8-54 8-58-18Z"),
    seam(blue, "M-30-28V-3M0-25V0M30-28V-3"),
    shine(2, "M-50-29v11"),
    mirrored(solid(yellow, circle(28, -88, 8))),
    greyed(solid(red, circle(0, -98, 8))),
    fine(patch(white, circle(-3, -101, 2))),
  ],
};
