import {
  arrow,
  blank,
  box,
  circle,
  COLOURS,
  darker,
  drop,
  fine,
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
  within,
  xy,
  type Art,
  type Drawings,
  type Stage,
} from "../kit";
import { tiledRoom, toilet } from "./bathroomProps";
import { folds, scatter, seam, texture } from "./details";

const { orange, yellow, green, leaf, teal, blue, navy, sky, water, purple, white, china, steel } =
  COLOURS;

const DENIM = lighter(navy, 0.12);
const STRAIGHT_LEGS = "M-22 5H22Q26 30 27 80H6L0 32L-6 80H-27Q-26 30-22 5Z";
const BUNCHED_LEGS =
  "M-23 5H23L25 22Q33 29 27 35Q34 42 28 47Q33 53 27 58H7Q2 52 6 47Q1 41 5 35L0 24L-5 35Q-1 41-6 47Q-2 52-7 58H-27Q-33 53-28 47Q-34 42-27 35Q-33 29-25 22Z";

/** Held by the waistband, whose middle is on the origin. */
const heldJeans = (look: Stage["look"], bunched: boolean): Art => [
  solid(DENIM, bunched ? BUNCHED_LEGS : STRAIGHT_LEGS),
  line(darker(DENIM, 0.4), 1.3, "M0 7V21"),
  mirrored([
    bunched
      ? line(darker(DENIM, 0.4), 1.5, "M27 35q-7 3-14 1M28 47q-8 3-15 0")
      : folds(DENIM, "M12 50q5 3 10 1M13 56q4 2 8 0M4 30l8-4"),
    fine(line(yellow, 0.9, "M11 8q1 10 11 11")),
    solid(sky, box(4.5, bunched ? 55 : 77, 24, 8, 2.5)),
  ]),
  inked(solid(darker(DENIM, 0.22), box(-24, -1, 48, 8, 2.5))),
  blank(patch(yellow, circle(0, 3, 2.3))),
  mirrored(place(looseHand(look, "grip"), [25, -2], { angle: -150, scale: 1.15, flip: true })),
];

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
    tiledRoom(),
    toilet(),
    fine(patch(blue, oval(11, -49, 28, 8.8))),
    line(white, 2, "M12-49c-7 1.4-8-2.6 0-3c14 0 14 6.4-1 6.6c-24 0-23-10 2-10q12 0 19 4"),
    place(looseHand(look, "flat"), [3, -90], { angle: -108, scale: 1.6, flip: true }),
    arrow([44, -98], [44, -68], orange, 0, 6),
  ],

  "pants-down": ({ look }) => [
    place(heldJeans(look, true), [0, 22]),
    mirrored(arrow([47, 30], [47, 86], orange, 0, 7)),
  ],

  "pants-up": ({ look }) => [
    heldJeans(look, false),
    mirrored(arrow([46, 82], [46, 16], green, 0, 7)),
  ],

  nappy: () => {
    const front =
      "M-44-26Q0-18 44-26Q47-12 45 0C28 2 22 16 19 32Q0 44-19 32C-22 16-28 2-45 0Q-47-12-44-26Z";
    return [
      fine(
        { ...solid(purple, box(-56, -50, 112, 104, 16)), smooth: true },
        patch(lighter(purple, 0.25), box(-50, -44, 100, 92, 11)),
      ),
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
