import {
  aim,
  between,
  blank,
  box,
  bubble,
  capsule,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  foam,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  puff,
  shift,
  shine,
  skinShape,
  solid,
  sparkle,
  star,
  times,
  towel,
  tube,
  within,
  xy,
  type Art,
  type Drawings,
  type Point,
  type Stage,
} from "../kit";
import { grid, panel, seam, texture } from "./details";

const {
  white,
  china,
  steel,
  grey,
  sky,
  water,
  blue,
  red,
  pink,
  purple,
  lilac,
  teal,
  green,
  cream,
  charcoal,
} = COLOURS;

const TOOTH = "M0-7C10-14 13-2 9 5Q6 16 3 7Q0 0-3 7Q-6 16-9 5C-13-2-10-14 0-7Z";

/** With its nozzle on the origin, pointing left. */
function pasteTube(): Art {
  const body = "M7-7Q9-13 15-13L66-17V17L15 13Q9 13 7 7Z";
  return [
    solid(china, box(0, -5, 10, 10, 1.5)),
    seam(china, "M2.6-5V5M5-5V5"),
    solid(blue, body),
    fine(
      within(
        body,
        patch(red, "M54-18H70V18H47Q56 2 54-18Z"),
        line(white, 2.4, "M53-18Q55 2 46 18"),
      ),
    ),
    place(patch(white, TOOTH), [31, -1], { angle: 32, scale: 0.88 }),
    solid(china, box(65, -18, 7, 36, 1.5)),
    texture(china, ...times(11, (index) => `M66 ${index * 3 - 15}h5`)),
    shine(1.8, "M16-10L48-12.6"),
  ];
}

/** The picture on the label, which tells shampoo from hand soap. */
const latheredHead = (): Art => [
  inked(
    solid(
      COLOURS.brown,
      "M-15-6C-15-22 15-22 15-6Q15 4 18 11Q14 15 9 13H-9Q-14 15-18 11Q-15 4-15-6Z",
    ),
  ),
  blank(patch("#F6C79B", "M-11 0Q-2-1 3-7Q6-2 11 0C12 19-12 19-11 0Z")),
  line(charcoal, 1.1, "M-7 3.5q2 2 4 0M3 3.5q2 2 4 0M-3 9q3 2.6 6 0"),
  solid(lighter(sky, 0.5), puff(0, -18, 13, 6, 7)),
];

const handWithNails = (look: Stage["look"]): Art => {
  const tips: [Point, Point][] = [
    [
      [-10, -6],
      [-15, -39],
    ],
    [
      [0, -8],
      [-1, -44],
    ],
    [
      [9, -6],
      [12, -39],
    ],
    [
      [15, 2],
      [24, -26],
    ],
    [
      [-10, 14],
      [-29, -8],
    ],
  ];
  return [
    edged(
      skinShape(
        look,
        box(-16, -13, 36, 38, 14),
        box(-10, 14, 25, 20),
        ...tips.map(([from, to]) => capsule(from, to, 5.8, 5)),
      ),
    ),
    tips.map(([from, to]) =>
      aim(edged(blank(solid("#FFE3DE", box(-3.2, -4.4, 6.4, 8.4, 3)))), to, between(from, to, 2)),
    ),
    solid(teal, box(-13, 30, 31, 10, 3)),
  ];
};

export const WASHING: Drawings = {
  toothpaste: () => [
    solid(white, box(-48, -15, 36, 17, 2)),
    line(steel, 1.2, ...times(5, (index) => `M${index * 6 - 42}-13V0`)),
    solid(
      red,
      "M-47 0H-10C4 0 8 5 20 4L52 3a6.5 6.5 0 0 1 0 13H22C6 16 2 8-10 8H-47a4 4 0 0 1 0-8Z",
    ),
    fine(line(white, 3, "M27 9.8H48")),
    shine(1.4, "M-45 2.6H-12"),
    solid("#62D9C6", "M-45-14C-54-16-52-29-42-28C-32-27-28-26-21-35L-13-29C-14-19-20-14-28-14Z"),
    fine(line(white, 2.4, "M-46-21C-34-20-25-19-17-32")),
    place(pasteTube(), [-18, -31], { angle: -32 }),
  ],

  towel: () => [tube(steel, 4.5, "M-40 0H40"), mirrored(solid(grey, circle(41, 0, 5))), towel()],

  sink: () => [
    groundShadow(0, 56),
    solid(china, "M-13-36H13L15-8Q21-6 21 0H-21Q-21-6-15-8Z"),
    solid(white, "M-50-54C-48-34-28-28 0-28S48-34 50-54Z"),
    solid(white, oval(0, -56, 53, 13)),
    panel(lighter(water, 0.45), oval(0, -54, 43, 7.6)),
    [[-30, red] as const, [24, blue] as const].map(([x, colour]) => [
      solid(steel, box(x - 3, -74, 6, 10, 1.5)),
      inked(solid(colour, box(x - 7, -79, 14, 7, 3.5))),
    ]),
    fine(
      patch(water, "M2-86h7l1.5 32q-5 3-10 0Z"),
      line(white, 1.2, "M5-80v18"),
      line(water, 1.4, oval(5.5, -54, 13, 3.4)),
    ),
    pictogramOnly(patch(water, drop(5.5, -73, 3.4), drop(5.5, -57, 3.4))),
    tube(steel, 7, "M-15-68V-92C-15-106 5.5-106 5.5-92V-89"),
    solid(grey, box(-21, -70, 12, 5, 2), box(0.8, -90, 9.4, 5, 1.5)),
    shine(2.2, "M-40-43Q-33-35-20-33M-8-22V-10"),
  ],

  shampoo: () => [
    groundShadow(-18, 52),
    tube(steel, 5, "M-18-78V-93"),
    inked(
      solid(
        purple,
        "M-28-99H-8Q4-99 6-92L2-91Q0-93-8-92H-28q-2-3.5 0-7Z",
        box(-26, -84, 16, 10, 2),
      ),
    ),
    solid(pink, "M-26-76H-10C4-74 7-62 7-50V-8Q7 0-1 0H-35Q-43 0-43-8V-50C-43-62-40-74-26-76Z"),
    fine(patch(white, box(-38, -59, 40, 50, 12))),
    place(latheredHead(), [-18, -28]),
    shine(2.2, "M-37-62q2-7 9-10"),
    foam(24, -11, 17, 9),
    bubble(28, -40, 10),
    bubble(20, -64, 6.5),
    bubble(35, -78, 8),
  ],

  hairbrush: () => {
    const pins = grid(4, 6, (column, row): Point => [column * 8 - 12, row * 8 - 64]).filter(
      ([x, y]) => Math.abs(x) < 10 || Math.abs(y + 44) < 15,
    );
    return place(
      [
        line(
          charcoal,
          1.6,
          ...times(7, (index) => `M-12 ${index * 7 - 65}h${Math.abs(index - 3) ** 2 * 0.6 - 19}`),
        ),
        patch(
          charcoal,
          ...times(7, (index) => circle(Math.abs(index - 3) ** 2 * 0.6 - 31, index * 7 - 65, 1.9)),
        ),
        solid(
          pink,
          "M0-78C30-78 29-30 15-16Q5-7 5 3L8 36C8 48-8 48-8 36L-5 3Q-5-7-15-16C-29-30-30-78 0-78Z",
        ),
        panel(cream, oval(0, -45, 18.5, 27)),
        fine(line(grey, 1.3, ...pins.map((pin) => `M${xy(shift(pin, 2.4, 0))}h-4`))),
        patch(charcoal, ...pins.map(([x, y]) => circle(x - 1.4, y, 1.9))),
        patch(darker(pink, 0.35), circle(0, 37, 2.4)),
        shine(1.8, "M-2 4L-4 28M-12-72q5-4 11-4"),
      ],
      [0, 0],
      { angle: 42 },
    );
  },

  deodorant: () => {
    const can = box(-42, -72, 36, 72, 4);
    return [
      groundShadow(-24, 46),
      inked(solid(charcoal, box(-30, -95, 13, 13, 2.5))),
      solid(steel, "M-41-71C-41-91-7-91-7-71Z"),
      solid(teal, can),
      fine(within(can, patch(COLOURS.navy, "M-44-14Q-24-10-4-26V2H-44Z"))),
      // A raised arm tells it from paint or fly spray.
      patch(white, circle(-29, -53, 5), "M-36-45H-23V-24H-36Z"),
      line(white, 4.4, "M-25-43L-16-51L-18-63"),
      fine(patch(COLOURS.yellow, star(-15, -38, 6, 4, 0.4))),
      pictogramOnly(line(white, 1.4, "M-18-40l6 1M-19-36l5 4")),
      solid(steel, box(-43, -74, 38, 4, 2), box(-43, -3, 38, 4, 2)),
      shine(2, "M-39-66V-10M-34-78q2-4 6-5"),
      solid(lighter(sky, 0.2), puff(30, -84, 13, 17, 7)),
      line(water, 2.2, "M-10-92L9-99M-9-88H10M-9-84L9-75"),
      sparkle(26, -48, 8, lilac),
      sparkle(11, -34, 5, green),
    ];
  },

  "nail-clippers": ({ look }) => [
    place(handWithNails(look), [-15, 14], { angle: 8, scale: 0.8 }),
    place(
      [
        solid(grey, "M0 2.5Q1 12 11 12L68 5V0L14 6.5Q7 7 5 2.5Z"),
        solid(darker(steel, 0.12), "M0-2.5Q1-12 11-12L68-3Q73 1 68 5L14-6Q7-7 5-2.5Z"),
        inked(solid(grey, box(12, -17, 4.6, 31, 2))),
        solid(blue, "M9-17Q8-12 14-12H24L66-36Q70-43 61-43L22-20Z"),
        patch(charcoal, circle(64, 0.5, 1.6)),
        texture(steel, "M48-33l3 4M52-35.5l3 4M56-38l3 4"),
        shine(1.3, "M24-18L44-30M22-8L56-3"),
      ],
      [1, -20],
      { angle: -20 },
    ),
  ],
};
