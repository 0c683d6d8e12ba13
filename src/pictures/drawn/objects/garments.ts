import {
  box,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  greyed,
  lighter,
  line,
  looseHand,
  mirrored,
  patch,
  place,
  solid,
  times,
  towards,
  tube,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { folds, seam, texture } from "./details";

const { red, yellow, blue, lilac, brown, white, steel, charcoal } = COLOURS;

const button = (x: number, y: number, radius: number): Art => [
  edged(solid(yellow, circle(x, y, radius))),
  seam(yellow, circle(x, y, radius * 0.74)),
  patch(
    darker(yellow, 0.7),
    ...times(4, (index) =>
      circle(...towards([x, y], 45 + index * 90, radius * 0.36), radius * 0.13),
    ),
  ),
];

export const GARMENTS: Drawings = {
  bra: () => [
    mirrored(tube(darker(lilac, 0.15), 4, "M33-14L29-52Q27-58 24-52L20-12")),
    solid(darker(lilac, 0.12), "M-50-2Q0 8 50-2V16H-50Z"),
    mirrored([
      solid(lilac, "M1 10Q14-4 33-22Q48-6 46 14H1Z"),
      seam(lilac, "M32-17Q24-2 24 12"),
      fine(solid(steel, box(27.5, -36, 7, 3.4, 1))),
    ]),
    solid(darker(lilac, 0.2), box(-51, 12, 102, 10, 3)),
    texture(lilac, "M-48 15H48M-48 19H48"),
  ],

  buttons: ({ look }) => [
    solid(blue, "M-16-52H16L42-42Q48-39 48-32V50H-48V-32Q-48-39-42-42Z"),
    folds(blue, "M-38-20q4 20 0 50M38-24q-3 10-1 22"),
    solid(lighter(blue, 0.25), box(-14, -40, 28, 90)),
    patch(darker(blue, 0.5), "M-16-52H16L0-36Z"),
    mirrored(solid(white, "M0-36L16-55L28-46L17-26Z")),
    button(0, -17, 9.5),
    button(0, 36, 9.5),
    place(looseHand(look, "pinch"), [30, 4], { angle: -72, scale: 1.9 }),
    button(0, 9, 11),
    place(looseHand(look, "pinch"), [-30, 4], { angle: 72, scale: 1.9, flip: true }),
  ],

  belt: () => [
    solid(darker(brown, 0.3), "M-52-14C-52-44 52-44 52-14V4C52-24-52-24-52 4Z"),
    greyed(solid(brown, "M-52-14C-52 14 52 14 52-14V6C52 36-52 36-52 6Z")),
    texture(brown, "M-50 7C-42 31 42 31 50 7M-50-3C-36 14 36 14 50-3"),
    edged(greyed(solid(lighter(brown, 0.12), "M-8 7Q24 8 46 16L56 30L40 35Q20 27-8 27Z"))),
    patch(charcoal, circle(20, 19, 2), circle(30, 21, 2), circle(40, 24, 2)),
    tube(yellow, 5, box(-22, 2, 28, 30, 6)),
    tube(yellow, 3.2, "M-8 17H9"),
  ],

  apron: () => {
    const cloth = "M-18-34H18Q20-8 36-4V48Q36 54 30 54H-30Q-36 54-36 48V-4Q-20-8-18-34Z";
    return [
      tube(darker(red, 0.2), 3.6, "M-14-32C-20-68 20-68 14-32"),
      mirrored(tube(darker(red, 0.2), 3.4, "M34-1C52-6 44 16 56 26")),
      solid(red, cloth),
      fine(
        within(
          cloth,
          patch(lighter(red, 0.25), ...times(7, (index) => box(-35 + index * 11, -36, 4, 92))),
        ),
      ),
      folds(red, "M-27 10V48M27 10V48"),
      solid(white, "M-19 12H19V26Q19 38 7 38H-7Q-19 38-19 26Z"),
      line(steel, 1.2, "M0 13V37"),
    ];
  },
};
