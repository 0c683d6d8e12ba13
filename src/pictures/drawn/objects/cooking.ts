import {
  arrow,
  box,
  capsule,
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
  oval,
  patch,
  place,
  shine,
  solid,
  tube,
  type Art,
  type Drawings,
} from "../kit";
import { panel, seam, steam, texture } from "./details";

const { red, orange, yellow, green, blue, sky, cream, wood, brown, white, steel, charcoal } =
  COLOURS;

const carrotSlice = (x: number, y: number): Art => [
  edged(solid(orange, oval(x, y, 7, 8))),
  fine(patch(lighter(orange, 0.4), oval(x, y, 3, 3.6))),
];

/** Each is centred on the origin. */
const DISHES: Art[] = [
  [
    solid(wood, "M-11-1C-11-13 11-13 11-1Z", box(-11, 4, 22, 5, 2.5)),
    patch(brown, box(-12, -1, 24, 5, 2.5)),
  ],
  [solid(yellow, "M-10-8Q0-13 10-8L0 11Z"), patch(red, circle(-3, -5, 2), circle(2, 0, 2))],
  [line(red, 1.8, "M1-5L3-12H8"), solid(blue, "M-7-6H7L5 11H-5Z")],
];

export const COOKING: Drawings = {
  chop: ({ look }) => [
    solid(wood, box(-56, -6, 104, 52, 9), box(40, 11, 24, 18, 9)),
    texture(wood, "M-46 40h44M4 2h34M10 42h26"),
    patch(darker(wood, 0.5), circle(55, 20, 3)),
    solid(green, capsule([-42, 20], [-56, 10], 3.6), capsule([-42, 22], [-58, 26], 3.6)),
    greyed(solid(orange, "M-40 10L-4 14V30L-40 33Q-48 21-40 10Z")),
    seam(orange, "M-32 12v7M-22 31v-7M-14 14v6"),
    carrotSlice(12, 26),
    carrotSlice(28, 30),
    place(
      [
        solid(lighter(steel, 0.4), "M0-5V14H-30Q-48 12-56-5Z"),
        shine(1.6, "M-42 1H-8"),
        inked(solid(charcoal, box(0, -6, 42, 11, 4))),
      ],
      [22, -20],
      { angle: -36 },
    ),
    place(looseHand(look, "grip"), [39, -35], { angle: 160, scale: 1.7 }),
    arrow([-24, -48], [-24, -14], green),
  ],

  stir: ({ look }) => [
    groundShadow(0, 80),
    solid(lighter(blue, 0.55), oval(0, -48, 52, 17)),
    fine(patch(cream, oval(0, -45, 45, 12))),
    line(darker(yellow, 0.1), 2, "M-26-44C-22-54 22-54 26-45M-14-41Q-18-47-4-48"),
    solid(red, capsule([30, -112], [8, -48], 3.6), oval(6, -42, 9, 10)),
    greyed(solid(blue, "M-52-48C-48-26 48-26 52-48C52-20 36-6 22-4V0H-22V-4C-36-6-52-20-52-48Z")),
    shine(2.4, "M-42-28Q-36-15-24-11"),
    place(looseHand(look, "grip"), [27, -94], { angle: -70, scale: 1.8 }),
    line(green, 4.4, "M-22-74C-54-74-54-98-24-98"),
    arrow([-24, -98], [-2, -80], green, 11, 4.4),
  ],

  kettle: () => [
    groundShadow(0, 88),
    tube(charcoal, 8, "M20-68C58-74 56-26 30-22"),
    solid(red, "M-24-50L-46-68Q-34-73-20-70Z"),
    solid(red, "M-22-72H22Q32-40 34-8H-34Q-32-40-22-72Z"),
    inked(solid(charcoal, "M-21-72Q0-84 21-72Z", box(-5, -84, 10, 8, 3), box(-37, -9, 74, 9, 3))),
    panel(sky, box(6, -58, 11, 38, 5)),
    line(blue, 1.4, "M8-48h5M8-39h5M8-30h5"),
    shine(2.6, "M-17-58Q-23-40-24-20"),
    place(steam(), [-42, -78], { scale: 0.8 }),
  ],

  menu: () => [
    solid(darker(red, 0.15), box(-44, -58, 88, 116, 6)),
    solid(white, box(-38, -52, 76, 104, 3)),
    line(
      charcoal,
      2,
      "M-18-29V-38M-22-46v5q4 6 8 0v-5M-18-46v7M18-29V-46q5 4 0 10",
      circle(0, -38, 8),
    ),
    DISHES.map((dish, row) =>
      place([place(dish, [-19, 0]), line(steel, 2.6, "M0-3H28M0 4H17")], [0, row * 24 - 11]),
    ),
  ],
};
