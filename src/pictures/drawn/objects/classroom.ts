import {
  box,
  backpack,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  looseHand,
  patch,
  place,
  shine,
  solid,
  star,
  teddy,
  tick,
  tube,
  type Art,
  type Drawings,
} from "../kit";
import { grid, panel, texture } from "./details";

const { red, orange, yellow, green, blue, purple, wood, brown, white, steel, charcoal } = COLOURS;

const PUPILS = [
  ["#DFA675", "#6A4029"],
  ["#9A603A", "#2A2228"],
  ["#F5C7A3", "#CF5A26"],
] as const;

/** Centred on the origin. */
const pupil = (skin: string, hair: string): Art => [
  solid(skin, circle(0, 0, 10)),
  patch(hair, "M-10.5 0C-12-15 12-15 10.5 0Q4-3 1-6Q-4-2-10.5 0Z"),
  patch(charcoal, circle(-3.5, 1.5, 1.1), circle(3.5, 1.5, 1.1)),
  fine(line(charcoal, 0.9, "M-3 5Q0 7.5 3 5")),
];

/** Its top left corner is the origin. */
const lockerDoor = (): Art => [
  edged(solid(blue, box(0, 0, 34, 102, 2))),
  line(darker(blue, 0.45), 2, "M9 10H25M9 16H25M9 22H25"),
  inked(solid(charcoal, box(24, 44, 5, 15, 2))),
  shine(1.4, "M5 30V70"),
];

/** Centred on the origin. */
const card = (picture: Art): Art => [solid(white, box(-20, -20, 40, 40, 5)), picture];

const bead = (colour: string, shape: string): Art => [
  solid(colour, shape),
  shine(1.6, "M-6-2q1-4 5-5"),
];

/** Where each bead lies on the lace, and its angle. */
const STRUNG = [
  [-52, -22, 0],
  [-52, -2, -8],
  [-44, 17, 0],
  [-29, 31, 32],
  [-9, 38, 0],
  [11, 34, -28],
  [25, 19, 0],
] as const;

export const CLASSROOM: Drawings = {
  locker: () => [
    groundShadow(0, 122),
    solid(darker(blue, 0.25), box(-56, -112, 112, 112, 3)),
    place(lockerDoor(), [-53, -108]),
    place(lockerDoor(), [-17, -108]),
    panel(darker(blue, 0.7), box(20, -108, 33, 102)),
    line(steel, 2.4, "M20-78H53M36-78v20"),
    [yellow, green, orange].map((colour, index) =>
      solid(colour, box(24 + index * 8, -100, 7, 21, 1)),
    ),
    place(backpack(), [36, -42], { scale: 0.72 }),
    edged(solid(lighter(blue, 0.2), "M53-108L72-114V2L53-6Z")),
    line(darker(blue, 0.45), 2, "M58-99l9-2M58-93l9-2M58-87l9-2"),
  ],

  cubby: () => [
    groundShadow(0, 118),
    solid(wood, box(-55, -110, 110, 110, 4)),
    texture(wood, "M-44-107h36M8-55h38M-40-3h50"),
    grid(2, 2, (column, row) =>
      panel(darker(wood, 0.42), box(-49 + column * 52, -104 + row * 52, 46, 46, 2)),
    ),
    place(backpack(), [-26, -78], { scale: 0.84 }),
    place(teddy(), [26, -6], { scale: 0.88 }),
    tube(darker(green, 0.3), 2.4, "M19-83v-6h14v6"),
    solid(green, box(9, -83, 34, 24, 4)),
    line(darker(green, 0.4), 1.4, "M9-74H43"),
    greyed(solid(blue, "M-46-36H-6L-9-7H-43Z")),
    panel(white, box(-35, -28, 18, 10, 2)),
  ],

  register: () => [
    solid(brown, box(-46, -54, 92, 112, 7)),
    solid(white, box(-39, -45, 78, 96, 2)),
    inked(solid(steel, box(-17, -58, 34, 14, 4), circle(0, -58, 6))),
    PUPILS.map(([skin, hair], row) =>
      place(
        [
          place(pupil(skin, hair), [-22, 0], { scale: 1.15 }),
          line(steel, 2.4, "M-4-3H9M-4 4H5"),
          place(tick(), [24, 0], { scale: 0.72 }),
        ],
        [0, row * 29 - 24],
      ),
    ),
  ],

  matching: () => {
    const [gold, round] = [inked(solid(yellow, star(0, 1, 15))), solid(red, circle(0, 0, 12))];
    return [
      line(green, 4, "M-16-26L16 26"),
      line(blue, 4, "M-16 26L16-26"),
      place(card(gold), [-36, -28]),
      place(card(gold), [36, 28]),
      place(card(round), [-36, 28]),
      place(card(round), [36, -28]),
    ];
  },

  beads: ({ look }) => [
    line(charcoal, 2.6, "M-50-36L-52-2Q-40 38-9 38T25 19Q36-10 18-40"),
    patch(charcoal, circle(-50, -36, 3.6)),
    STRUNG.map(([x, y, angle], index) => {
      const colour = [red, blue, yellow, green, orange, purple][index % 6]!;
      const art =
        index % 2 ? greyed(bead(colour, box(-9, -9, 18, 18, 4))) : bead(colour, circle(0, 0, 11));
      return place(art, [x, y], { angle });
    }),
    place(looseHand(look, "pinch"), [43, -44], { angle: -95, scale: 1.9 }),
  ],
};
