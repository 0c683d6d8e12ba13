import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  patch,
  place,
  shine,
  solid,
  through,
  times,
  towards,
  tube,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { smallCar } from "../scenes/outings/streetProps";
import { folds, texture } from "./details";

const { red, yellow, teal, blue, navy, white, steel, grey, charcoal } = COLOURS;

const wheel = (x: number, radius: number): Art => [
  solid(charcoal, circle(x, -radius, radius)),
  solid(steel, circle(x, -radius, radius * 0.58)),
  texture(
    steel,
    ...times(6, (index) => through([x, -radius], towards([x, -radius], index * 60, radius * 0.56))),
  ),
  patch(charcoal, circle(x, -radius, 2)),
];

export const TRAVEL: Drawings = {
  "car-seat": () => [
    groundShadow(0, 80),
    solid(charcoal, box(-30, -12, 60, 12, 4)),
    blank(
      solid(
        darker(grey, 0.3),
        "M-18-104H18Q31-104 31-90V-78Q37-72 36-58L35-42Q41-38 40-22Q40-8 28-8H-28Q-40-8-40-22Q-41-38-35-42L-36-58Q-37-72-31-78V-90Q-31-104-18-104Z",
      ),
    ),
    fine(solid(red, box(-23, -80, 46, 54, 8))),
    solid(red, box(-19, -99, 38, 23, 8)),
    mirrored(
      fine(
        solid(
          darker(red, 0.2),
          capsule([23, -95], [23, -82], 6),
          capsule([29, -68], [27, -48], 5.4),
        ),
      ),
    ),
    solid(lighter(red, 0.14), box(-28, -32, 56, 20, 8)),
    mirrored([
      inked(solid(darker(red, 0.2), capsule([32, -36], [33, -20], 6))),
      line(charcoal, 4, "M11-73Q12-52 2-38L22-32"),
      solid(charcoal, capsule([11, -70], [9.6, -56], 3.8)),
      folds(red, "M18-72V-42M14-26v10"),
    ]),
    line(charcoal, 5, "M0-38V-22"),
    solid(steel, circle(0, -39, 6.4)),
    patch(red, circle(0, -39, 3.2)),
    place(smallCar(), [62, -84], { scale: 0.58 }),
  ],

  pushchair: () => [
    groundShadow(2, 92),
    fine(solid(steel, "M-9-28H19L28-17H-21Z")),
    tube(grey, 4, "M-42-92L34-12M6-42L-26-13"),
    tube(charcoal, 6, "M-40-90l-5-5h-9"),
    solid(navy, "M-30-80L-16-84L0-54H24Q30-54 32-48L38-30H46q3 3 0 6H33L24-42H-8Q-14-42-16-48Z"),
    tube(charcoal, 3.4, "M-6-54Q0-66 20-65"),
    solid(teal, "M-17-66L-40-84C-30-108 6-112 22-90Z"),
    line(darker(teal, 0.3), 1.5, "M-17-66L-22-101M-17-66L3-102"),
    line(yellow, 3, "M-17-66L22-90"),
    shine(2, "M-33-86q3-6 8-10"),
    solid(white, circle(-17, -66, 3.6)),
    wheel(-26, 13),
    wheel(34, 10.5),
  ],

  "bike-helmet": () => {
    const shell = "M-48 6C-56-26-26-46 4-45C30-44 46-28 48-6Q10-10-20 4Q-38 11-48 6Z";
    return [
      line(charcoal, 3.6, "M-28 4L-4 30L20-4M-4 30Q-2 46 14 46"),
      solid(grey, box(9, 41, 14, 10, 3)),
      inked(solid(red, circle(-4, 29, 4.4))),
      solid(charcoal, "M-46 2L46-10V-2Q10-4-18 10Q-38 17-45 10Z"),
      solid(blue, shell),
      within(shell, fine(line(yellow, 4.4, "M-52-3Q-38 3-20-4Q10-18 50-14"))),
      patch(
        darker(navy, 0.45),
        "M-40-12Q-38-26-24-32Q-21-31-22-28Q-31-22-34-12Q-38-9-40-12Z",
        "M-21-16Q-16-32 0-38Q5-38 3-34Q-9-28-14-17Q-19-13-21-16Z",
        "M0-22Q6-32 18-36Q23-35 20-31Q11-28 7-22Q2-19 0-22Z",
        "M21-24Q26-29 32-29Q36-26 33-24Q26-20 21-24Z",
      ),
      solid(charcoal, "M28-12L47-15L60-3Q46-1 28-7Z"),
      shine(2, "M-26-36q8-5 17-6"),
    ];
  },
};
