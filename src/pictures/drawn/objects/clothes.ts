import {
  backpack,
  between,
  blank,
  box,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  fine,
  inked,
  lighter,
  line,
  mirrored,
  moon,
  oval,
  patch,
  place,
  puff,
  shift,
  shine,
  solid,
  star,
  through,
  times,
  tube,
  within,
  xy,
  type Art,
  type Drawings,
  type Point,
} from "../kit";
import { folds, grid, scatter, seam, texture } from "./details";

const { white, red, blue, navy, yellow, pink, purple, orange, grey, cream } = COLOURS;

/** A long-sleeved top with its neck on the origin, 74 long. */
const TOP =
  "M-12 0H12L29 6Q37 9 40 20L51 62L38 66L28 32V72H-28V32L-38 66L-51 62L-40 20Q-37 9-29 6Z";
const NIGHT = "#8FA6F5";

const cuffs = (colour: string): Art =>
  mirrored(
    place(
      [solid(colour, box(-7, -3, 14, 9, 2.5)), seam(colour, "M-3.5-1v5M0-1v5M3.5-1v5")],
      [45, 65],
      { angle: -16 },
    ),
  );

/** Standing on the origin with its toe to the right. */
const welly = (colour: string): Art => [
  solid(colour, "M-18-72H14L12-36Q12-28 24-25C36-23 39-16 39-6H-18Q-20-20-16-34Z"),
  inked(solid(navy, "M-19-8H39Q42 0 36 0H6L3-3H-4V0H-17Q-20 0-19-8Z", box(-20, -76, 36, 8, 3))),
  seam(colour, "M22-25Q15-19 17-9M-17-24q11 2 12 15"),
  shine(2.6, "M-11-62L-10-38M26-20q6 2 8 6"),
];

/** Seen from above with its toe up, centred on the origin. */
const slipper = (): Art => [
  solid(darker(pink, 0.12), "M0-44C25-44 23-10 19 8S20 46 0 46S-15 26-19 8S-25-44 0-44Z"),
  fine(patch(lighter(pink, 0.7), "M-15 0H15Q13 14 13 26C13 46-13 46-13 26Q-13 14-15 0Z")),
  solid(pink, "M0-46C26-46 24-14 21 4Q0-4-21 4C-24-14-26-46 0-46Z"),
  texture(pink, ...scatter(30, [0, -22], 16, 18).map((at) => `M${xy(at)}q1-1.6 2 0`)),
  solid(white, puff(0, 2, 21, 5, 10)),
  inked(solid(cream, puff(0, -23, 7.5, 7.5, 8))),
];

/** Hanging from the middle of its waistband on the origin, 66 long. */
function pleatedSkirt(colour: string): Art {
  const hem = (index: number): Point => [index * 20 - 50, 66 - (index - 2.5) ** 2 * 1.5];
  const waist = (index: number): Point => [index * 9.2 - 23, 6];
  return [
    // Backs the pleats, so that no hairline of card shows between them.
    patch(colour, `${through(waist(0), waist(5), ...times(6, (index) => hem(5 - index)))}Z`),
    times(5, (index) =>
      solid(
        index % 2 ? darker(colour, 0.14) : colour,
        `${through(waist(index + 1), waist(index), hem(index))}Q${xy(shift(between(hem(index), hem(index + 1)), 0, 7))} ${xy(hem(index + 1))}Z`,
      ),
    ),
    inked(solid(darker(colour, 0.3), box(-25, -2, 50, 11, 3))),
  ];
}

export const CLOTHES: Drawings = {
  underwear: () => {
    const briefs = "M-45-22H45L48 2C28 4 16 18 12 36Q0 39-12 36C-16 18-28 4-48 2Z";
    return [
      solid(darker(blue, 0.3), "M-47 2Q-38 28-11 35H11Q38 28 47 2Z"),
      solid(blue, briefs),
      mirrored([tube(white, 3.6, "M47 2C28 4 16 18 12 35"), line(white, 2, "M13-20Q14 6 7 20")]),
      folds(blue, "M-38-14l2 8M-27-16l1 9M38-14l-2 8M27-16l-1 9"),
      solid(white, "M-44-31Q0-27 44-31Q47-26 46-19Q0-15-46-19Q-47-26-44-31Z"),
      line(red, 2.4, "M-43-25Q0-21 43-25"),
    ];
  },

  sweater: () => [
    solid(red, TOP),
    texture(
      red,
      ...grid(10, 11, (column, row) => `M${column * 5.2 - 25} ${row * 5 + 13}l1.6 2l1.6-2`),
    ),
    within(
      box(-28, 0, 56, 72),
      fine(patch(cream, box(-30, 26, 60, 16))),
      line(darker(red, 0.1), 2.6, `M-30 38${"l6-8l6 8".repeat(5)}`),
    ),
    mirrored([seam(red, "M28 7Q25 20 28 32"), folds(red, "M35 38l7-1M37 45l7-1")]),
    cuffs(darker(red, 0.18)),
    solid(darker(red, 0.18), box(-27, 69, 54, 10, 3)),
    seam(darker(red, 0.18), ...times(11, (index) => `M${index * 4.6 - 23} 71.5v5`)),
    patch(darker(red, 0.5), oval(0, 1, 12, 6)),
    tube(darker(red, 0.18), 5, "M-13 0C-11 12 11 12 13 0Q0-4-13 0"),
  ],

  "rain-boots": () => [
    solid(lighter(COLOURS.water, 0.3), oval(6, 1, 54, 9)),
    place(welly(darker(yellow, 0.1)), [18, -5]),
    place(edged(welly(yellow)), [-20, 3]),
    solid(COLOURS.water, drop(48, -68, 4.4), drop(55, -47, 4.4), drop(-49, -44, 4)),
  ],

  pyjamas: () => [
    solid(darker(NIGHT, 0.08), "M-25 60H25L30 124H6L0 82L-6 124H-30Z"),
    mirrored(solid(white, box(5, 120, 26, 7, 2.5))),
    edged(solid(NIGHT, TOP)),
    cuffs(white),
    mirrored([
      patch(yellow, star(16, 28, 5.5), star(15, 56, 5.5), star(17, 88, 5.5), star(18, 108, 5.5)),
      fine(patch(yellow, star(39, 42, 4))),
      folds(NIGHT, "M27 12Q24 24 28 34M10 76l5 5"),
    ]),
    patch(darker(NIGHT, 0.4), "M-11 0H11L0 15Z"),
    line(darker(NIGHT, 0.3), 1.2, "M0 15V72"),
    fine(patch(white, ...times(4, (index) => circle(0, index * 13 + 25, 2.2)))),
    mirrored(solid(white, "M11-2L20 3Q19 14 12 19L0 14Z")),
    place(moon(), [56, 104], { scale: 1.1 }),
  ],

  slippers: () => [
    place(slipper(), [-25, 3], { angle: -9 }),
    place(slipper(), [25, -3], { angle: 9 }),
  ],

  skirt: () => [
    pleatedSkirt(lighter(purple, 0.1)),
    folds(purple, "M-21 16L-38 56M0 16V62M21 16L38 56"),
    fine(line(white, 2, "M-46 52Q0 69 46 52")),
    blank(patch(yellow, circle(0, 3.5, 2.8))),
  ],

  "school-uniform": () => [
    solid(grey, "M-25 60H25L29 112H5L0 84L-5 112H-29Z"),
    mirrored(folds(grey, "M15 76L17 108")),
    cuffs(white),
    blank(solid(navy, TOP)),
    solid(white, "M-13-1H13L11 22L0 46L-11 22Z"),
    inked(solid(red, "M-4 6H4L2.5 13L6 33L0 44L-6 33L-2.5 13Z")),
    fine(line(yellow, 1.5, "M-2.8 20l5.4-3M-4 27l8-4.5M-4.5 34l9.5-5")),
    mirrored([
      solid(white, "M11-3L14 3L8 13L0 5Z"),
      blank(solid(darker(navy, 0.25), "M13 0L21 4L20 14L16 16L18 21L0 48Q11 22 13 0Z")),
      seam(navy, "M28 8Q25 20 28 32M12 60h12"),
    ]),
    line(darker(navy, 0.4), 1.2, "M0 48V72"),
    patch(
      yellow,
      circle(-3.6, 53, 1.8),
      circle(-3.6, 63, 1.8),
      "M14 32H25V39Q25 44 19.5 46Q14 44 14 39Z",
    ),
    place(backpack(orange), [50, 94], { scale: 0.85 }),
  ],
};
