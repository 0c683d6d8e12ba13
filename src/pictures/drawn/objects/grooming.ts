import {
  aim,
  between,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  groundShadow,
  hairbrush,
  inked,
  lighter,
  line,
  patch,
  place,
  shine,
  skinShape,
  solid,
  sparkle,
  times,
  tube,
  xy,
  type Art,
  type Drawings,
  type Point,
  type Stage,
} from "../kit";
import { seam } from "./details";

const {
  orange,
  teal,
  blue,
  navy,
  sky,
  water,
  purple,
  lilac,
  pink,
  brown,
  white,
  steel,
  grey,
  charcoal,
} = COLOURS;

/** Each finger from its knuckle to its tip, ending with the thumb. */
const FINGERS: [Point, Point][] = [
  [
    [-11, -6],
    [-17, -36],
  ],
  [
    [0, -8],
    [-2, -42],
  ],
  [
    [10, -6],
    [13, -38],
  ],
  [
    [16, 3],
    [27, -25],
  ],
  [
    [-10, 15],
    [-30, -5],
  ],
];

/** On a fingertip at the origin, grown out past it. */
const longNail = (): Art => [
  edged(solid(white, box(-3.6, -8.6, 7.2, 12, 3.4))),
  fine(patch("#F9B4B0", box(-3.6, -4.6, 7.2, 8, 3))),
];

const handWithNails = (look: Stage["look"]): Art => [
  edged(
    skinShape(
      look,
      box(-17, -13, 38, 38, 14),
      box(-10, 14, 25, 16),
      ...FINGERS.map(([from, to]) => capsule(from, to, 6.2, 5.6)),
    ),
  ),
  FINGERS.map(([from, to]) => aim(longNail(), to, between(from, to, 2))),
  solid(teal, box(-13, 27, 31, 9, 3)),
];

/** From above and to one side, with its jaws on the origin and facing left. */
const clippers = (): Art => [
  inked(solid(darker(grey, 0.2), "M0 4Q5 8 3 16Q7 20 16 18L70 7Q75 4 72-2L20 2Q10 10 0 4Z")),
  edged(solid(steel, "M-3-8Q1-17 12-17L66-9C77-7 77 3 67 3L16 4Q8 4 4 9Q5-2-3-8Z")),
  patch(charcoal, circle(67, -3, 2.2)),
  edged(solid(blue, "M10-11Q14-15 24-17L52-42C64-50 76-36 64-28L28-5Q12 0 10-11Z")),
  patch(charcoal, circle(17, -8.6, 2.8)),
  fine(line(lighter(blue, 0.6), 1.4, "M48-33l6 6M52-36.5l6 6M56-40l6 6")),
  shine(1.4, "M27-16L44-31M2-9q2-4 7-5M42-1l16-1"),
];

/** The picture on the label, which tells deodorant from glue or paint. */
const raisedArm = (): Art => [
  tube("#F0B98A", 6, "M8-4L15-14L12-28"),
  inked(solid(orange, "M-18 22V6Q-18-2-10-2H1L8-10L16-4L7 8V22Z")),
  solid("#F0B98A", circle(-7, -13, 9)),
  patch(brown, "M-16.4-13C-18-27 4-27 2.4-13Q-2-15-4-19Q-9-14-16.4-13Z"),
  fine(line(charcoal, 1.2, "M-10.5-12.5v.4M-3.5-12.5v.4M-10-8.6q3 2.6 6 0")),
  sparkle(16, 9, 7.5, blue),
];

export const GROOMING: Drawings = {
  hairbrush: () => {
    const bristles = times(6, (index): Point => [
      Math.abs(index - 2.5) ** 2 * 0.4 - 17,
      index * 4.4 - 38.5,
    ]);
    return place(
      [
        line(charcoal, 1, ...bristles.map((tip) => `M${xy(tip)}H0`)),
        patch(charcoal, ...bristles.map((tip) => circle(...tip, 1.2))),
        hairbrush(),
        patch(darker(pink, 0.35), circle(0, 14, 1.3)),
      ],
      [0, 0],
      { angle: 42 },
    );
  },

  deodorant: () => [
    groundShadow(0, 96),
    inked(solid(charcoal, box(25, -88, 12, 11, 2.5))),
    solid(steel, "M17-67C17-85 45-85 45-67Z"),
    solid(purple, box(16, -69, 30, 69, 3)),
    fine(patch(lilac, "M16-30Q31-30 46-46V-32Q31-18 16-18Z")),
    line(water, 2.2, "M41-88l9-7M42-83h11M41-78l9 6"),
    shine(1.8, "M40-62V-50"),
    solid(lighter(sky, 0.2), "M-41-74V-82C-41-100 5-100 5-82V-74Z"),
    inked(solid(navy, box(-33, -9, 30, 9, 2))),
    seam(navy, ...times(6, (index) => `M${index * 4.4 - 29}-6v4`)),
    solid(teal, "M-42-78H6Q10-78 10-74V-18Q10-8 0-8H-36Q-46-8-46-18V-74Q-46-78-42-78Z"),
    fine(patch(white, box(-42, -72, 48, 58, 8))),
    place(raisedArm(), [-19, -37], { scale: 0.98 }),
    shine(2, "M-35-84q2-6 11-8"),
  ],

  "nail-clippers": ({ look }) => [
    place(handWithNails(look), [-16, 30], { angle: 22 }),
    place(clippers(), [1, -25], { angle: -14, scale: 0.85 }),
    edged(solid(white, "M40 8q9-3 12 6q-6-4-12-6Z", "M42 28q10 1 9 11q-3-7-9-11Z")),
  ],
};
