import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  patch,
  pictogramOnly,
  place,
  rich,
  shine,
  solid,
  star,
  times,
  type Art,
  type Drawings,
} from "../kit";
import { glueBottle } from "../scenes/school/artProps";
import { seam, texture } from "./details";

const {
  red,
  orange,
  yellow,
  green,
  teal,
  blue,
  navy,
  purple,
  pink,
  cream,
  wood,
  white,
  china,
  steel,
  grey,
  charcoal,
} = COLOURS;

const SPINES = [red, blue, yellow, green, purple, orange, teal];

/** Books standing on the origin, 80 wide. Each shelf starts on a different colour. */
const shelfOfBooks = (shelf: number): Art =>
  times(5, (index) => {
    const colour = SPINES[(index + shelf * 4) % SPINES.length]!;
    const height = 30 + ((index * 2 + shelf) % 3) * 3;
    const spine = [
      solid(colour, box(-14, -height, 14, height, 1.6)),
      line(lighter(colour, 0.75), 1.8, `M-10.5 ${7 - height}h7`),
      fine(line(lighter(colour, 0.75), 1.8, "M-10.5-6h7")),
    ];
    const leans = index === 4;
    return place(spine, [index * 14.6 - 26 + (leans ? 8 : 0), leans ? -3.6 : 0], {
      angle: leans ? -15 : 0,
    });
  });

/** From behind with its chair, standing on the origin. */
const pupilsDesk = (colour: string): Art => [
  line(grey, 2.8, "M-20-26V-3M20-26V-3"),
  solid(wood, "M-19-37H19L24-28V-24H-24V-28Z"),
  fine(patch(white, "M-8-35.5H8L10-30H-10Z")),
  line(charcoal, 2.4, "M-9-20V3M9-20V3"),
  solid(colour, box(-12, -28, 24, 12, 4), box(-12, -12, 24, 4.4, 2)),
];

export const SCHOOL: Drawings = {
  library: () => [
    groundShadow(0, 104),
    solid(wood, box(-48, -102, 96, 102, 4)),
    pictogramOnly(line(wood, 2.4, "M-48-54H48")),
    times(2, (shelf) => [
      fine(patch(darker(wood, 0.5), box(-42, shelf * 48 - 96, 84, 42, 1))),
      place(shelfOfBooks(shelf), [0, shelf * 48 - 54]),
    ]),
    texture(wood, "M-45-92v40m0 8v34M45-88v60M-30-51h40"),
    place(
      [
        inked(solid(navy, "M-29-15H29V17H5q-5 4-10 0H-29Z")),
        mirrored([
          solid(white, "M0-14Q11-23 26-19V13Q11 9 0 16Z"),
          line(steel, 1.4, "M6-9q7-4 15-3M6-2q7-4 15-3M6 5q7-4 15-3"),
        ]),
      ],
      [28, -13],
      { angle: -6 },
    ),
  ],

  classroom: () => [
    fine(
      solid(cream, box(-58, -104, 116, 108, 8)),
      patch(lighter(wood, 0.45), "M-58-32H58V-4q0 8-8 8H-50q-8 0-8-8Z"),
    ),
    solid(wood, box(-46, -97, 92, 52, 3)),
    inked(solid("#2F7558", box(-42, -93, 84, 44, 1.5))),
    blank(line(white, 2, circle(-25, -73, 8), "M-9-65L0-81L9-65Z", box(18, -81, 16, 16))),
    fine(line(yellow, 1.6, "M-30-57q5-4 10 0t10 0t10 0")),
    rich(faint(0.15, line(white, 5, "M8-56l22-2M-34-88h20"))),
    fine(patch(white, box(14, -51.5, 8, 2.5, 1)), patch(red, box(26, -53, 10, 4, 1))),
    place(pupilsDesk(red), [-27, -3]),
    place(pupilsDesk(blue), [27, -3]),
  ],

  glue: () => [
    groundShadow(0, 90),
    place(glueBottle(), [-20, 0], { scale: 1.6 }),
    solid(white, box(14, -68, 19, 16, 5)),
    solid(china, box(12, -58, 23, 6, 1.5)),
    solid(yellow, box(10.5, -53, 26, 42, 2)),
    patch(red, "M10.5-36L36.5-45V-29L10.5-20Z"),
    inked(solid(red, box(10.5, -11, 26, 11, 2.5))),
    seam(red, ...times(5, (index) => `M${index * 4.4 + 14.7}-8.5v6`)),
    shine(1.6, "M14.5-49V-15"),
  ],

  "sticker-chart": () => [
    solid(white, box(-46, -50, 92, 100, 6)),
    inked(solid(purple, "M-46-30V-44q0-6 6-6H40q6 0 6 6V-30Z")),
    blank(
      patch(white, star(-20, -39.5, 4), star(20, -39.5, 4)),
      patch(yellow, star(0, -39.5, 7.5)),
    ),
    line(steel, 1.2, "M-45-3.5H45M-45 23H45M-15-30V49M15-30V49"),
    [yellow, red, blue, green, yellow, pink, orange].map((colour, index) =>
      inked(solid(colour, star((index % 3) * 30 - 30, Math.floor(index / 3) * 26.5 - 15.5, 11))),
    ),
    place(
      [
        solid(yellow, star(0, 0, 22, 5, 0.58)),
        patch(charcoal, circle(-4.6, -2, 1.7), circle(4.6, -2, 1.7)),
        line(charcoal, 1.5, "M-5 4q5 5 10 0"),
        shine(1.4, "M-4-10l3-6"),
      ],
      [36, 40],
      { angle: 14 },
    ),
  ],
};
