import {
  arrow,
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  drop,
  fine,
  flatten,
  groundShadow,
  inked,
  lighter,
  line,
  looseHand,
  mirrored,
  oval,
  patch,
  place,
  shine,
  solid,
  star,
  times,
  within,
  xy,
  type Art,
  type Drawings,
} from "../kit";
import { folds, panel, scatter, seam, texture } from "./details";

const { white, china, steel, sky, water, blue, green, leaf, yellow, orange, teal, navy } = COLOURS;

/** With the middle of the waistband on the origin, 84 long, or rumpled and `length` long. */
function jeans(length: number): Art {
  const rumpled = length < 84;
  const leg = rumpled
    ? `M0 5H24Q31 12 26 18Q33 25 27 30Q32 37 27 ${length}H5Q1 36 4 31Q0 26 0 20Z`
    : "M0 5H22Q26 30 27 84H6L0 32Z";
  const denim = lighter(navy, 0.12);
  const legs = flatten(mirrored(solid(denim, leg)));
  return [
    { ...legs[0]!, contours: legs.flatMap(({ contours }) => contours) },
    mirrored([
      line(
        darker(denim, 0.35),
        1.3,
        rumpled ? "M26 18q-6 4-15 2M27 30q-8 3-15 1" : "M12 7q1 10 11 11",
      ),
      solid(sky, box(4, length - 5, 25, 8, 2.5)),
      !rumpled && folds(denim, "M12 50q5 3 10 1M13 56q4 2 8 0M4 30l8-4"),
    ]),
    line(darker(denim, 0.35), 1.3, `M0 7V${rumpled ? 18 : 24}`),
    inked(solid(darker(denim, 0.22), box(-24, -1, 48, 8, 2.5))),
    blank(patch(yellow, circle(0, 3, 2.3))),
  ];
}

export const TOILETING: Drawings = {
  potty: () => [
    groundShadow(0, 104),
    solid(darker(leaf, 0.12), "M-41-42C-44-88 44-88 41-42Z"),
    solid(leaf, "M-43-42H43Q44-20 51-5Q52 1 45 1H24Q20-8 0-8T-24 1H-45Q-52 1-51-5Q-44-20-43-42Z"),
    solid(lighter(leaf, 0.5), oval(0, -43, 46, 17)),
    inked(solid(darker(green, 0.35), oval(0, -44, 30, 9.5))),
    solid(lighter(leaf, 0.5), "M-13-30C-11-47 11-47 13-30Q0-27-13-30Z"),
    fine(patch(white, star(-28, -16, 5), star(28, -16, 5), star(0, -67, 5))),
    shine(2.2, "M-40-26L-44-9M-31-62q5-7 14-9"),
  ],

  flush: ({ look }) => [
    groundShadow(0, 60),
    solid(china, box(-30, -98, 60, 50, 6)),
    solid(white, box(-33, -103, 66, 9, 4)),
    solid(china, "M-17-22H17L22-3Q22 0 18 0H-18Q-22 0-22-3Z"),
    solid(white, "M-38-46C-38-22-20-15 0-15S38-22 38-46Z"),
    solid(white, oval(0, -47, 41, 18)),
    panel(blue, oval(0, -47, 32, 12.5)),
    line(white, 2.4, "M1-47c-9 2-10-4 0-4.5c17 0 17 9-1 9.5c-28 0-27-14 2-14q14 0 22 5"),
    solid(water, drop(-46, -58, 4), drop(-41, -74, 3)),
    inked(solid(COLOURS.grey, circle(8, -82, 5), capsule([8, -82], [31, -76], 2.6, 3.6))),
    place(looseHand(look, "flat"), [41, -90], { angle: -112, scale: 1.6, flip: true }),
    arrow([54, -74], [54, -46], green, 0, 6),
    shine(2, "M-24-88V-70M-29-30q6 8 15 10"),
  ],

  "pants-down": () => [
    line(
      steel,
      1.8,
      ...times(6, (index) => `M-24 ${index * 7 + 4}v3M24 ${index * 7 + 4}v3`),
      ...times(6, (index) => `M${index * 8.4 - 23} 0h4`),
    ),
    place(jeans(44), [0, 46]),
    arrow([52, 4], [52, 88], orange, 0, 11),
  ],

  "pants-up": () => [jeans(84), arrow([52, 82], [52, 0], green, 0, 11)],

  nappy: () => {
    const front =
      "M-44-26Q0-18 44-26Q47-12 45 0C28 2 22 16 19 32Q0 44-19 32C-22 16-28 2-45 0Q-47-12-44-26Z";
    return [
      solid(darker(china, 0.1), "M-44-25Q0-44 44-25Q0-10-44-25Z"),
      mirrored(solid(sky, "M44-2Q50 4 44 8Q45 15 38 17Q38 25 30 26Q27 35 17 32L10 0Z")),
      solid(
        white,
        "M-44-26Q0-18 44-26Q47-12 45-2Q36 22 19 33Q0 44-19 33Q-36 22-45-2Q-47-12-44-26Z",
      ),
      fine(within(front, patch(lighter(sky, 0.3), "M-50-28Q0-18 50-28V-8Q0 2-50-8Z"))),
      mirrored([
        line(steel, 1.3, "M41 0Q22 6 17 29"),
        seam(china, "M35 5l3 4M29 10l4 4M24 17l5 3M21 24l4 2"),
        place(
          [inked(solid(teal, box(-26, -6, 27, 12, 5))), texture(teal, "M-21-4v8M-18-4v8M-15-4v8")],
          [46, -15],
          { angle: -7 },
        ),
      ]),
      patch(yellow, star(0, -11, 6.5)),
      fine(patch(sky, circle(-8, 10, 2.4), circle(8, 10, 2.4), circle(0, 20, 2.4))),
      folds(china, "M-10 28q10 6 20 0"),
    ];
  },

  "wet-wipes": () => [
    groundShadow(0, 100),
    mirrored([
      solid(darker(teal, 0.1), "M40-40L54-43Q51-22 54-1L40-4Z"),
      texture(teal, "M49-39V-5M51-39V-5"),
    ]),
    solid(teal, box(-47, -48, 94, 48, 14)),
    fine(
      within(
        box(-47, -48, 94, 48, 14),
        patch(lighter(teal, 0.4), "M-48-14q12-8 24-2t24 0t24 0t24-2V2H-48Z"),
      ),
    ),
    solid(china, box(-29, -46, 58, 20, 9)),
    patch(darker(teal, 0.4), oval(0, -36, 20, 4.6)),
    solid(white, "M-13-35C-13-50-22-58-28-68Q-12-68-4-84Q8-74 26-76C18-62 14-50 13-35Q0-32-13-35Z"),
    line(steel, 1.1, "M-4-39Q-5-54-10-63M5-39Q5-54 9-65"),
    texture(china, ...scatter(26, [0, -62], 15, 11).map((at) => `M${xy(at)}h.6`)),
    patch(white, drop(0, -10, 5.4)),
    solid(water, drop(37, -63, 5.4), drop(-39, -58, 4.4)),
    shine(2, "M-41-34q1-7 7-9"),
  ],
};
