import {
  between,
  blank,
  box,
  circle,
  COLOURS,
  cup,
  darker,
  fine,
  glow,
  groundShadow,
  heart,
  inked,
  lighter,
  line,
  patch,
  place,
  shift,
  shine,
  solid,
  star,
  tick,
  times,
  tube,
  xy,
  type Art,
  type Figure,
  type Outfit,
  type Point,
} from "../../kit";

const { red, blue, green, yellow, orange, purple, white, wood, charcoal, sky } = COLOURS;

/** A communication aid from the front, centred on the origin, with a handle and six symbols. */
export function talker(): Art {
  const symbols: Art[] = [
    place(heart(), [0, 0], { scale: 0.62 }),
    place(inked(cup(blue)), [0, 7], { scale: 0.55 }),
    place(tick(), [0, 0], { scale: 0.5 }),
    patch(orange, star(0, 0.5, 7.5)),
    patch(purple, "M0-7L8 0H5.5V7H-5.5V0H-8Z"),
    patch(red, circle(0, 0, 6)),
  ];
  const keys = [COLOURS.pink, sky, COLOURS.leaf, yellow, COLOURS.lilac, sky];
  return [
    tube(darker(blue, 0.15), 6, "M-17-28V-34Q-17-39-12-39H12Q17-39 17-34V-28"),
    inked(solid(blue, box(-44, -31, 88, 62, 10))),
    fine(patch(charcoal, box(-38, -25.5, 76, 51, 4))),
    symbols.map((symbol, index) =>
      place(
        [blank(patch(lighter(keys[index]!, 0.6), box(-10.8, -10.8, 21.6, 21.6, 3))), symbol],
        [(index % 3) * 24 - 24, index < 3 ? -12 : 12],
      ),
    ),
    shine(1.6, "M-41-12V-22q0-6 7-6"),
  ];
}

/** Standing on the origin, 120 tall. */
export const hourglass = (): Art => [
  groundShadow(0, 76),
  solid(
    lighter(sky, 0.55),
    "M-28-112C-30-78-6-70-5-60C-6-50-30-42-28-8H28C30-42 6-50 5-60C6-70 30-78 28-112Z",
  ),
  patch(
    orange,
    "M-21-92H21C16-77 3-72 0-61C-3-72-16-77-21-92Z",
    "M-25-10Q-20-24 0-33Q20-24 25-10Z",
  ),
  line(orange, 2, "M0-62V-32"),
  shine(2.4, "M-22-107q0 6 1 10M-21-28q3-9 10-16"),
  solid(purple, box(-36, -120, 72, 11, 5), box(-36, -11, 72, 11, 5)),
];

const BEAD_COLOURS = [red, yellow, blue, green];

/** Beads are round and square by turns. */
export function bead([x, y]: Point, index: number): Art {
  const colour = BEAD_COLOURS[index]!;
  return [
    index % 2
      ? solid(colour, box(x - 7, y - 6, 14, 12, 3))
      : inked(solid(colour, circle(x, y, 7.4))),
    shine(1.4, `M${x - 4} ${y - 1}q0-3 3-3`),
  ];
}

/** Big beads on a lace that hangs from a hand. */
export const beadString = (from: Point, to: Point): Art => [
  line(charcoal, 2, `M${xy(from)}L${xy(to)}q0 7-12 5t-14 0`),
  times(BEAD_COLOURS.length, (index) => bead(between(from, to, 0.26 + index * 0.22), index)),
];

export const TUNIC: Outfit = { cut: "jumper", top: sky, trousers: COLOURS.navy, shoes: charcoal };

/** A health worker's badge, which tells a therapist from a parent. */
export const therapistBadge = ({ chest }: Figure): Art =>
  place(
    [
      fine(solid(white, circle(0, 0, 10))),
      patch(green, box(-2.4, -7, 4.8, 14, 1), box(-7, -2.4, 14, 4.8, 1)),
    ],
    shift(chest, 0, 2),
  );

/** A board of pegs, standing on the origin. */
export const pegBoard = (): Art => [
  [red, yellow, green].map((colour, index) =>
    solid(colour, box(index * 14 - 17, -17, 6, 13, 1), circle(index * 14 - 14, -18, 5)),
  ),
  solid(darker(wood, 0.25), box(-24, -7, 48, 8, 2.5)),
];

/** A ribbed exercise ball, centred on the origin. */
export const gymBall = (radius: number): Art => [
  solid(yellow, circle(0, 0, radius)),
  line(
    darker(yellow, 0.2),
    1.4,
    ...[-0.3, 0.1, 0.5].map((level) => {
      const half = radius * Math.sqrt(1 - level ** 2) - 1.5;
      return `M${-half} ${level * radius}q${half} ${radius * 0.34} ${2 * half} 0`;
    }),
  ),
  shine(3.4, `M${-radius * 0.75} ${-radius * 0.4}q4-10 14-14`),
];

/** Lit, centred on the origin, 34 tall. */
export const lightBulb = (): Art => [
  glow(yellow, 0.6, circle(0, -4, 20)),
  inked(solid(COLOURS.grey, box(-4.6, 8, 9.2, 8, 2.6))),
  solid(yellow, "M-5 8C-5 3-11 1-11-6A11 11 0 0 1 11-6C11 1 5 3 5 8Z"),
  fine(
    line(orange, 1.3, "M-3-4L0 0L3-4M0 0V7"),
    line(orange, 2, "M-16-5h-4M16-5h4M-13-16l-3-2M13-16l3-2"),
  ),
];
