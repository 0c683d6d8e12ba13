import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  glow,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  puff,
  shine,
  solid,
  times,
  tube,
  type Drawings,
} from "../kit";
import { folds, seam, texture } from "./details";

const {
  red,
  orange,
  yellow,
  blue,
  navy,
  sky,
  water,
  pink,
  wood,
  white,
  china,
  steel,
  grey,
  charcoal,
} = COLOURS;

export const HOUSEHOLD: Drawings = {
  "phone-off": () => [
    solid(grey, box(-32, -58, 64, 116, 11)),
    inked(patch(darker(charcoal, 0.3), box(-27, -47, 54, 90, 4))),
    line(charcoal, 2.4, "M-6-52.5H6M-8 50.5H8"),
    blank(line(white, 4.4, "M-9-22A15 15 0 1 0 9-22M0-29V-12")),
    shine(2, "M-21-30V-41H-12"),
    blank(solid(white, circle(30, 34, 26))),
    inked(solid(red, circle(30, 34, 23))),
    blank(line(white, 6, "M21 25L39 43M39 25L21 43")),
  ],

  lamp: () => [
    groundShadow(0, 64),
    glow(yellow, 0.6, oval(0, -76, 58, 48)),
    inked(solid(grey, box(-4, -62, 8, 18))),
    solid(blue, "M-8-48H8C30-34 26-10 14-5H-14C-26-10-30-34-8-48Z"),
    inked(solid(darker(blue), box(-20, -6, 40, 6, 3))),
    fine(line(grey, 1.2, "M25-60V-45"), patch(grey, circle(25, -43, 2.6))),
    solid(yellow, "M-22-108H22L40-62Q0-55-40-62Z"),
    fine(line(orange, 3, "M-38-63Q0-56 38-63")),
    texture(yellow, "M-15-106L-26-63M-7-106L-12-61M0-106V-61M7-106L12-61M15-106L26-63"),
    mirrored(line(orange, 3.4, "M36-104l10-7M43-88l12-2M47-53l9 6")),
    shine(2.4, "M-14-20q-2-11 6-18"),
  ],

  mop: () => [
    groundShadow(4, 124),
    solid(water, "M-58-2C-58-10-40-10-26-10S10-9 8-2S-14 6-28 6S-58 5-58-2Z"),
    tube(grey, 2.6, "M17-44C17-76 61-76 61-44"),
    solid(blue, "M15-44H63L57-2Q39 3 21-2Z"),
    solid(white, puff(39, -51, 18, 6, 7)),
    solid(lighter(blue, 0.25), box(12, -46, 54, 7, 3)),
    tube(wood, 6, "M-20-42L2-120"),
    [
      "M-29-36C-38-24-30-12-48-5",
      "M-13-36C-6-24-16-12 2-6",
      "M-25-36C-32-20-22-10-37-1",
      "M-17-36C-12-22-22-10-9-1",
      "M-21-36C-26-22-16-14-24 1",
    ].map((strand) => tube(white, 6.4, strand)),
    inked(solid(red, "M-33-35Q-31-48-19-48Q-9-46-9-34Z")),
    shine(2, "M24-33l3 22"),
  ],

  robe: () => {
    const belt = darker(pink, 0.25);
    return [
      mirrored([
        solid(darker(pink, 0.06), "M20-54Q34-52 39-38L55 4L38 11L24-22Z"),
        solid(white, "M35 7L55-1L58 8L39 16Z"),
      ]),
      edged(solid(pink, "M-14-58H14L27-51L24-4L36 58Q0 64-36 58L-24-4L-27-51Z")),
      fine(patch(darker(pink, 0.35), "M-13-56H13L0-28Z")),
      line(belt, 1.4, "M-9-2L-12 60"),
      folds(pink, "M8 34L11 57M-20 38L-23 56M30-36L41-6M-30-36L-41-6"),
      mirrored(solid(lighter(pink, 0.5), "M15 21H27L28 35Q22 39 16 35Z")),
      solid(white, "M-11-60Q-22-58-19-46L0-18L5-28Z"),
      solid(white, "M11-60Q22-58 19-46L-8-4H-18Z"),
      solid(
        belt,
        box(-26, -7, 52, 8, 3),
        capsule([1, -2], [-4, 26], 3),
        capsule([3, -2], [8, 18], 3),
      ),
      edged(solid(belt, circle(2, -3, 5.4))),
      // Slippers tell it from a coat or a judo suit.
      mirrored([
        solid(belt, "M3 74Q3 70 8 70H18C26 62 42 68 42 78Q42 82 36 82H7Q3 82 3 78Z"),
        solid(white, puff(23, 69, 4, 4, 6)),
      ]),
    ];
  },

  vest: () => {
    const cotton = lighter(sky, 0.35);
    const body =
      "M-27-54H-16C-16-22 16-22 16-54H27C26-30 30-18 37-14Q33 16 37 50Q0 57-37 50Q-33 16-37-14C-30-18-26-30-27-54Z";
    return [
      fine(solid(darker(cotton), "M-17-52Q0-41 17-52V-24H-17Z")),
      edged(solid(cotton, body)),
      texture(cotton, ...times(15, (index) => `M${index * 4 - 28}-16V48`)),
      fine(
        line(blue, 3, "M-16-53C-16-22 16-22 16-53"),
        mirrored(line(blue, 3, "M27-53C26-30 30-18 36-14")),
      ),
      line(darker(cotton), 1.2, "M-35 44Q0 51 35 44"),
      folds(cotton, "M-26 18q8 8 20 9M28 4q-4 10-14 14"),
    ];
  },

  spoon: () =>
    place(
      [
        edged(
          solid(
            steel,
            oval(0, -38, 19, 28),
            "M-7-14Q-2-4-3.4 10L-8 56C-8 68 8 68 8 56L3.4 10Q2-4 7-14Z",
          ),
        ),
        fine(
          patch(darker(steel, 0.14), oval(0, -39, 15, 23)),
          patch(lighter(steel, 0.45), oval(1.6, -37, 13, 21)),
        ),
        line(white, 2.6, "M8-50Q13-38 7-26"),
        seam(steel, "M0 26V56"),
        shine(1.6, "M-2 16L-4.6 54"),
      ],
      [0, 0],
      { angle: 40 },
    ),

  "x-ray": () => {
    const ribs = [20, 27, 29, 25].map(
      (reach, index) => `M0 ${index * 12 - 26}q${reach * 0.8} -7 ${reach} 8`,
    );
    return [
      solid(steel, box(-50, -58, 100, 116, 8)),
      inked(patch(darker(navy, 0.6), box(-45, -53, 90, 106, 4))),
      fine(
        patch(
          navy,
          "M-9-53H9Q9-43 30-40Q41-37 40-20L33 30L36 53H-36L-33 30L-40-20Q-41-37-30-40Q-9-43-9-53Z",
        ),
      ),
      glow(sky, 0.5, oval(0, -6, 36, 40)),
      blank(
        mirrored([
          line(china, 4.6, ...ribs, "M3-36L30-35"),
          patch(china, "M2 38C8 24 30 24 27 36Q24 47 8 49Z"),
        ]),
        patch(china, ...times(9, (index) => box(-4.4, index * 10.4 - 48, 8.8, 8.6, 2.6))),
      ),
    ];
  },
};
