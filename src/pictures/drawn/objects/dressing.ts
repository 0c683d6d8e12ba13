import {
  box,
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
  mirrored,
  patch,
  place,
  puff,
  shine,
  solid,
  times,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { folds, grid, panel, seam, texture } from "./details";

const { red, orange, yellow, green, blue, navy, purple, lilac, pink, wood, white, steel } = COLOURS;

/** Hanging from the origin, 56 wide and 48 long. */
const top = (colour: string): Art =>
  solid(colour, "M-8 0Q0 7 8 0L19 3L29 16L20 23L16 18V48H-16V18L-20 23L-29 16L-19 3Z");

/** Standing on the origin with the toe to the right. */
const plimsoll = (): Art => [
  greyed(solid(blue, "M-20-4V-22Q-12-16-4-23L8-14Q22-13 22-4Z")),
  line(white, 1.8, "M-4-15l3-3M1-12l3-3"),
  solid(white, box(-21, -6, 44, 6, 3)),
];

const drawer = (y: number, half: number): Art => [
  edged(solid(lighter(wood, 0.25), box(-half, y, half * 2, 22, 2))),
  texture(wood, `M${6 - half} ${y + 5}h24M${half - 30} ${y + 17}h24`),
  mirrored(inked(solid(darker(wood, 0.5), circle(half / 2, y + 11, 3)))),
];

export const DRESSING_THINGS: Drawings = {
  tights: () => {
    const legs =
      "M-19-60H19Q25-42 21-22Q17-2 19 12Q19 30 17 42L33 52Q38 60 29 60L10 55Q5 53 7 43Q4 20 5 4L0-30L-5 4Q-4 20-7 43Q-5 53-10 55L-29 60Q-38 60-33 52L-17 42Q-19 30-19 12Q-17-2-21-22Q-25-42-19-60Z";
    return [
      greyed(solid(purple, legs)),
      fine(
        within(
          legs,
          patch(lilac, ...times(8, (row) => box(-30, -42 + row * 11, 60, 3.6))),
          patch(pink, circle(-33, 57, 9), circle(33, 57, 9)),
        ),
      ),
      mirrored(folds(purple, "M12-20Q10 10 13 38")),
      solid(pink, box(-20, -63, 40, 9, 3)),
    ];
  },

  "pe-kit": () => [
    place([top(red), line(white, 3, "M-17 7L-23 15M17 7L23 15")], [-20, -56], { scale: 1.25 }),
    solid(white, circle(-20, -24, 11)),
    line(COLOURS.charcoal, 1.3, "M-31-24H-9M-20-35V-13M-27-32Q-21-24-27-16M-13-32Q-19-24-13-16"),
    greyed(solid(navy, "M-40 9H0L5 46H-16L-20 27L-24 46H-45Z")),
    line(white, 2, "M-37 15L-40.5 43M-3 15L.5 43"),
    folds(navy, "M-20 12V26"),
    place(plimsoll(), [38, 16]),
    place(plimsoll(), [35, 46]),
  ],

  "woolly-hat": () => {
    const crown = "M-40 14C-44-52 44-52 40 14Z";
    return [
      solid(yellow, puff(0, -44, 13, 13, 9)),
      solid(red, crown),
      within(crown, line(white, 3.4, `M-48-6${"l8-8l8 8".repeat(6)}`)),
      texture(red, ...times(7, (index) => `M${index * 10 - 30} 10v-12`)),
      edged(solid(darker(red, 0.12), box(-45, 8, 90, 26, 9))),
      line(darker(red, 0.4), 1.4, ...times(8, (index) => `M${index * 10 - 35} 13v16`)),
    ];
  },

  wardrobe: () => [
    groundShadow(0, 100),
    mirrored(solid(darker(wood, 0.25), box(24, -8, 8, 8, 2))),
    solid(wood, box(-36, -112, 72, 106, 3)),
    panel(darker(wood, 0.45), box(-31, -105, 62, 92)),
    line(steel, 2.4, "M-31-96H31"),
    [-14, 14].map((x) => line(steel, 1.6, `M${x}-97v8l-10 6h20l-10-6`)),
    greyed(solid(yellow, "M9-85Q14-81 19-85L24-82L20-66L29-32H-1L8-66L4-82Z")),
    place(top(blue), [-14, -85], { scale: 0.6 }),
    solid(green, box(-26, -22, 24, 8, 3)),
    solid(red, box(-25, -30, 22, 8, 3)),
    mirrored([
      edged(solid(lighter(wood, 0.25), "M34-106L55-113V-4L34-12Z")),
      texture(wood, "M41-98V-70M48-44V-16"),
      inked(solid(darker(wood, 0.5), circle(49, -58, 2.4))),
    ]),
  ],

  drawers: () => [
    groundShadow(0, 104),
    mirrored(solid(darker(wood, 0.25), box(32, -10, 9, 10, 2))),
    solid(wood, box(-46, -98, 92, 90, 3)),
    solid(darker(wood, 0.14), box(-50, -102, 100, 8, 3)),
    drawer(-56, 40),
    drawer(-33, 40),
    solid(darker(wood, 0.45), "M-40-90H40L51-74H-51Z"),
    [red, blue, green].map((colour, index) => [
      solid(colour, box(-40 + index * 27, -89, 26, 18, 5)),
      seam(colour, `M${-35 + index * 27}-82h16`),
    ]),
    drawer(-79, 52),
  ],

  perfume: () => [
    groundShadow(0, 80),
    solid(yellow, box(-10, -70, 20, 14, 2)),
    solid(darker(yellow, 0.1), box(-7, -84, 14, 14, 3)),
    patch(COLOURS.charcoal, circle(3, -78, 1.6)),
    solid(lighter(lilac, 0.5), "M-20-58H20L36-42V-14L24 0H-24L-36-14V-42Z"),
    fine(patch(lighter(orange, 0.25), "M-31-38H31V-16L22-5H-22L-31-16Z")),
    panel(white, box(-15, -36, 30, 22, 3)),
    patch(pink, puff(0, -25, 5.5, 5.5, 5)),
    shine(2.2, "M-30-41L-18-53"),
    patch(
      purple,
      ...grid(4, 3, (step, ray) => circle(18 + step * 9, -78 + (ray - 1) * (4 + step * 4), 1.7)),
    ),
  ],
};
