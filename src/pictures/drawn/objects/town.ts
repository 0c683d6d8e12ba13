import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  fine,
  groundShadow,
  inked,
  line,
  mirrored,
  patch,
  pictogramOnly,
  place,
  puff,
  shine,
  solid,
  sun,
  times,
  type Art,
  type Drawings,
} from "../kit";
import { healthSign } from "../scenes/therapy/checkUpProps";
import { panel, seam, texture } from "./details";

const {
  red,
  yellow,
  green,
  leaf,
  blue,
  navy,
  sky,
  purple,
  pink,
  cream,
  brown,
  white,
  china,
  steel,
  grey,
  charcoal,
} = COLOURS;

/** Growing from the origin, 36 tall. */
const flower = (colour: string): Art => [
  line(darker(green, 0.3), 2.4, "M0 0V-24"),
  fine(mirrored(patch(darker(green, 0.3), "M0-3Q1-13 10-13Q9-4 0-3Z"))),
  solid(colour, puff(0, -28, 7, 7, 6)),
  patch(colour === yellow ? brown : yellow, circle(0, -28, 3.6)),
];

export const TOWN: Drawings = {
  garden: () => [
    fine(solid(cream, box(4, -84, 50, 60)), patch(blue, box(20, -78, 18, 16, 2))),
    fine(solid(red, "M-3-83L29-112L61-83Z")),
    pictogramOnly(place(sun(), [36, -94])),
    fine(
      solid(
        white,
        ...times(8, (index) => `M${index * 15 - 58}-16V-50l5.5-7l5.5 7V-16Z`),
        box(-60, -44, 120, 5),
      ),
    ),
    pictogramOnly(times(6, (index) => solid(white, `M${index * 20 - 60}-16V-50l10-9l10 9V-16Z`))),
    solid(leaf, "M-62-20Q0-28 62-20V2Q62 10 54 10H-54Q-62 10-62 2Z"),
    inked(solid(brown, "M-39-72H-29L-27-10H-41Z")),
    solid(green, puff(-34, -88, 24, 23, 8)),
    fine(patch(red, circle(-45, -90, 3.4), circle(-30, -100, 3.4), circle(-23, -81, 3.4))),
    texture(leaf, "M-54 0l1-5l2 5l2-4M-26 4l1-5l2 5l2-4M2 5l1-5l2 5M28 6l1-5l2 5"),
    [pink, yellow, purple].map((colour, index) =>
      place(flower(colour), [index * 26 - 7, index % 2 ? 5 : 1]),
    ),
  ],

  restaurant: () => [
    groundShadow(0, 126),
    solid(cream, box(-54, -84, 108, 84, 2)),
    panel(sky, box(-47, -52, 60, 42, 2)),
    patch(brown, box(-29, -29, 24, 3.4, 1), box(-18.6, -28, 3.2, 18)),
    mirrored(line(brown, 2.4, "M-41-36V-12M-41-21H-32V-12"), -17),
    fine(patch(white, "M-23-29a6 6 0 0 1 12 0Z")),
    inked(solid(brown, box(22, -50, 25, 50, 2))),
    blank(patch(sky, box(27, -44, 15, 18, 1.4))),
    times(7, (index) => {
      const strip = `M${index * 16 - 56}-76h16l${index - 2} 14a8.5 7 0 0 1-17 0Z`;
      return index % 2 ? solid(white, strip) : inked(solid(red, strip));
    }),
    solid(darker(green, 0.2), box(-42, -120, 84, 42, 7)),
    solid(white, circle(0, -99, 15)),
    seam(steel, circle(0, -99, 10)),
    line(white, 2.6, "M-28-85V-113M-33-113v7q0 5 5 5t5-5v-7M27-85V-113"),
    patch(white, "M26-114Q36-110 34-97H26Z"),
    shine(1.6, "M2-46l6-4"),
  ],

  hospital: () => [
    groundShadow(0, 132),
    mirrored([
      solid(darker(china, 0.04), box(26, -72, 34, 72, 2)),
      fine(solid(blue, box(26, -76, 37, 6, 2))),
      patch(blue, ...times(3, (index) => box(38, index * 19 - 62, 15, 12, 1.4))),
    ]),
    solid(white, box(-31, -108, 62, 108, 2)),
    inked(solid(blue, box(-35, -113, 70, 7, 2))),
    place(healthSign(), [0, -81]),
    patch(blue, ...times(3, (index) => box(index * 17 - 23, -54, 12, 12, 1.4))),
    panel(sky, box(-15, -28, 30, 28)),
    line(navy, 1.6, "M0-28V-1"),
    inked(solid(red, box(-21, -33, 42, 6, 2))),
    shine(1.4, "M-11-12l7-10M4-12l7-10"),
  ],

  train: () => [
    fine(line(brown, 4, "M-36 8H36M-45 18H45")),
    pictogramOnly(line(brown, 3, "M-36 9H36M-45 19H45")),
    mirrored(line(grey, 4.4, "M19-6L39 26")),
    line(grey, 2.6, "M-15-116H15M-9-116L0-104L9-116"),
    solid(charcoal, box(-31, -16, 62, 14, 4)),
    solid(red, "M-40-22V-80Q-40-106-14-106H14Q40-106 40-80V-22Q40-12 30-12H-30Q-40-12-40-22Z"),
    fine(patch(yellow, "M-40-44H40V-22Q40-12 30-12H-30Q-40-12-40-22Z")),
    patch(charcoal, box(-32, -88, 64, 37, 8)),
    fine(mirrored(patch(sky, box(1.5, -85, 27.5, 31, 5)))),
    mirrored(solid(white, circle(24, -30, 6.4))),
    fine(patch(cream, circle(0, -97, 4))),
    seam(yellow, "M-8-34H8M-8-29H8M-8-24H8"),
    shine(2, "M-23-62l10-16M8-62l10-16"),
  ],
};
