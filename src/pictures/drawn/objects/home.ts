import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  drop,
  faint,
  fine,
  glow,
  groundShadow,
  heart,
  inked,
  lighter,
  line,
  looseHand,
  mirrored,
  moon,
  musicNote,
  patch,
  pictogramOnly,
  pillow,
  place,
  restyle,
  rich,
  shine,
  solid,
  sparkle,
  star,
  tableTop,
  through,
  times,
  towards,
  tube,
  warp,
  type Art,
  type Drawings,
  type Stage,
} from "../kit";
import { panel, texture } from "./details";

const {
  red,
  orange,
  yellow,
  green,
  leaf,
  teal,
  blue,
  navy,
  sky,
  purple,
  pink,
  wood,
  white,
  china,
  steel,
  grey,
  charcoal,
} = COLOURS;

const GLASS = "M-11 22C-11 10-25 6-25-12A25 25 0 0 1 25-12C25 6 11 10 11 22Z";

const bulbCap = (): Art => [
  solid(grey, circle(0, 35, 6)),
  solid(steel, box(-12, 21, 24, 15, 4)),
  line(grey, 1.4, "M-11 26.5H11M-11 31H11"),
];

const filament = (colour: string): Art => line(colour, 2, "M-4 20L-9-4q4.5 7 9 0q4.5 7 9 0L4 20");

/** A wall switch centred on the origin, with a finger on the half that is pressed. */
const lightSwitch = (look: Stage["look"], on: boolean): Art => [
  solid(white, box(-16, -21, 32, 42, 5)),
  panel(lighter(steel, 0.3), box(-8, -13, 16, 26, 2.5)),
  patch(on ? green : charcoal, box(-8, on ? -13 : 0, 16, 13, 2.5)),
  place(looseHand(look, "point"), [15, on ? 6 : 19], { angle: -28, scale: 1.15 }),
];

export const HOME: Drawings = {
  "lights-on": ({ look }) => [
    glow(yellow, 0.7, circle(0, -12, 46)),
    line(
      darker(yellow, 0.05),
      4.4,
      ...times(7, (index) =>
        through(towards([0, -12], index * 36 - 108, 33), towards([0, -12], index * 36 - 108, 44)),
      ),
    ),
    { ...solid("#FFD643", GLASS), smooth: true, trueColour: true },
    glow(white, 0.95, circle(0, -10, 20)),
    filament(orange),
    fine(line(white, 3, "M-17-15q1-11 11-14")),
    bulbCap(),
    place(lightSwitch(look, true), [37, 30], { scale: 0.72 }),
  ],

  "lights-off": ({ look }) => [
    { ...solid("#2B3360", box(-46, -52, 92, 100, 14)), smooth: true },
    fine(solid("#7D86A3", GLASS)),
    pictogramOnly(blank(line(white, 2.6, GLASS))),
    blank(filament("#4B5378")),
    shine(2.4, "M-17-15q1-11 11-14"),
    bulbCap(),
    place(moon(), [-32, -38], { scale: 0.55 }),
    blank(sparkle(33, -39, 5), sparkle(-32, 22, 4)),
    place(lightSwitch(look, false), [37, 30], { scale: 0.72 }),
  ],

  pillow: () => [
    place(inked(restyle(pillow(), { colour: navy })), [5, -9], { angle: 5, scale: 1.35 }),
    place(
      [
        pillow(),
        pictogramOnly(mirrored(line(grey, 1, "M30-13l-7 5M30 13l-7-5"))),
        fine(
          line(sky, 3, ...times(5, (index) => `M${index * 11 - 22}-17q${(index - 2) * 2} 17 0 34`)),
        ),
      ],
      [-3, 12],
      { angle: -6, scale: 1.4 },
    ),
    place(moon(), [-28, -54], { scale: 0.8 }),
    patch(yellow, star(-2, -54, 6), star(16, -58, 4)),
  ],

  table: () => [
    groundShadow(0, 108, -3),
    mirrored(solid(darker(wood, 0.36), "M27-50h7L33-13h-5Z")),
    mirrored(solid(darker(wood, 0.2), "M38-50H48L46-1q-3 2-6 0Z")),
    texture(wood, "M43-40V-8M-43-40V-12"),
    warp(tableTop(110), ([x, y]) => [x, y * 1.2 - 66]),
  ],

  tablet: () => [
    solid(charcoal, box(-41, -54, 82, 108, 9)),
    { ...solid(lighter(sky, 0.1), box(-35, -45, 70, 87, 3)), smooth: true },
    [red, yellow, green, purple, orange, blue, teal, pink, red].map((colour, index) =>
      patch(colour, box((index % 3) * 21 - 29, Math.floor(index / 3) * 23 - 37, 16, 16, 4.5)),
    ),
    blank(
      patch(
        white,
        "M-24-33.5l8 4.5l-8 4.5Z",
        star(0, -28.6, 5.6),
        circle(21, -29, 4),
        star(21, -5.6, 5.6, 4),
        circle(-21, 17, 4),
      ),
    ),
    blank(
      place(musicNote(white), [-22, -5.6], { scale: 0.46 }),
      place(heart(white), [0, 17], { scale: 0.5 }),
      patch(white, drop(0, -4.6, 3.4)),
      line(white, 2, "M17 14h8M17 20h8"),
    ),
    fine(patch(white, circle(-6, 35, 1.5), circle(0, 35, 1.5), circle(6, 35, 1.5))),
    blank(patch(steel, circle(0, 48, 3.2), circle(0, -49.5, 1.4))),
    rich(faint(0.2, patch(white, "M-35-45H14L-35 20Z"))),
  ],

  charger: () => [
    tube(grey, 3.6, "M-32 16V34C-32 62 22 64 22 42"),
    solid(grey, box(-42, -30, 5, 16, 2), box(-27, -30, 5, 16, 2)),
    solid(grey, box(-37, 10, 10, 12, 2.5), box(16.5, 32, 11, 12, 2.5)),
    solid(blue, box(-48, -17, 32, 30, 7)),
    place(patch(yellow, "M3-10L-6 2H-1L-3 10L6-2H1Z"), [-32, -2]),
    solid(charcoal, box(-3, -50, 50, 84, 8)),
    blank(patch(china, box(1.5, -44, 41, 72, 4))),
    patch(charcoal, box(17, -34, 10, 6, 1.5)),
    solid(leaf, box(9, -29, 26, 46, 4)),
    patch(green, "M9-16H35V13q0 4-4 4H13q-4 0-4-4Z"),
    place(blank(patch(white, "M3-10L-6 2H-1L-3 10L6-2H1Z")), [22, 0], { scale: 1.35 }),
    rich(faint(0.25, patch(white, "M1.5-44H34L1.5 0Z"))),
  ],
};
