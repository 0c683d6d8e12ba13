import {
  box,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  groundShadow,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  pillow,
  place,
  rich,
  shine,
  solid,
  star,
  sun,
  times,
  towards,
  within,
  type Art,
} from "../../kit";

const { red, white, yellow, charcoal, wood, sky, leaf, purple } = COLOURS;

/** Ringing, and centred on the origin. */
export const alarmClock = (): Art => [
  mirrored([
    line(charcoal, 2.6, "M8 12l4 6"),
    solid(yellow, "M2.6-16C7-25 21-17 16-7Z"),
    line(COLOURS.orange, 1.8, "M16-24q7 2 9 10"),
  ]),
  solid(red, circle(0, 0, 15.5)),
  fine(solid(white, circle(0, 0, 11.6))),
  line(charcoal, 1.8, "M0-8V0L-4.4 5"),
  rich(patch(charcoal, ...times(12, (index) => circle(...towards([0, 0], index * 30, 9.6), 0.55)))),
];

/** From the side and a little above, standing on the origin, with its pillow to the right. */
export const bedSide = (): Art => [
  groundShadow(0, 180),
  solid(sky, box(-80, -68, 160, 42, 6)),
  fine(line(darker(sky, 0.14), 1.2, "M-78-44H78")),
  place(pillow(), [53, -62], { scale: 0.64 }),
  solid(wood, box(-80, -30, 160, 13, 2)),
  solid(
    darker(wood, 0.14),
    box(78, -96, 9, 96, 3),
    circle(82.5, -97, 7),
    box(-87, -70, 9, 70, 3),
    circle(-82.5, -71, 6),
  ),
  rich(faint(0.35, line(darker(wood, 0.5), 0.6, "M-66-22h56m12 2h60"))),
];

/** For `bedSide`: lying flat and hanging over the side, with its top end turned back. */
export const duvet = (): Art => [
  // Navy would merge with the trousers in front of it.
  solid(purple, "M-77-62Q-77-71-68-71H8V-25Q-3-20-14-24T-35-24T-56-24T-77-24Z"),
  patch(yellow, star(-60, -52, 6), star(-40, -37, 6), star(-19, -48, 6)),
  rich(faint(0.5, line(darker(purple, 0.5), 1, "M-74-46Q-36-42 4-46"))),
  solid(white, "M-2-71Q6-80 17-80Q23-62 20-46V-25Q10-21 1-25V-46Q2-60-2-71Z"),
];

/** Centred on the origin, 104 by 112. */
export function sunnyWindow(): Art {
  const pane = box(-46, -50, 92, 100);
  return [
    solid(white, box(-52, -56, 104, 112, 3)),
    fine(
      patch(sky, pane),
      within(pane, patch(leaf, oval(-22, 54, 44, 22)), patch(COLOURS.green, oval(30, 56, 40, 20))),
    ),
    place(sun(), [0, -8], { scale: 1.2 }),
    shine(2.4, "M-30 22l10-10M16 28l12-12"),
    solid(wood, box(-56, 50, 112, 8, 3)),
  ];
}

/** Hanging from its outer top corner on the origin, and gathered to the left. */
export const curtain = (): Art => [
  solid(red, "M0 0H52C50 40 38 70 22 88Q30 108 30 134Q22 139 15 134Q7 139 0 134Z"),
  line(darker(red, 0.28), 1.4, "M17 4Q17 50 9 84M34 4Q33 50 16 84M13 96L15 132"),
  rich(faint(0.4, line(lighter(red, 0.5), 2, "M8 6V70M25 6Q25 44 17 68M43 6Q41 40 30 62"))),
  solid(yellow, box(-1, 85, 25, 7, 3)),
];

/** Standing on the origin, 52 tall. */
export const bedsideTable = (): Art => [
  solid(
    darker(wood, 0.14),
    box(-19, -48, 38, 36, 2),
    box(-19, -16, 6, 16, 2),
    box(13, -16, 6, 16, 2),
  ),
  solid(wood, box(-22, -52, 44, 7, 3)),
  fine(solid(wood, box(-13, -39, 26, 20, 2))),
  patch(darker(wood, 0.5), circle(0, -29, 2.4)),
];
