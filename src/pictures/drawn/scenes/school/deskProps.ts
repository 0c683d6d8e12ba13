import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  glow,
  groundShadow,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  rich,
  shine,
  solid,
  times,
  tube,
  warp,
  type Art,
} from "../../kit";

const { white, red, blue, green, yellow, navy, steel, charcoal, wood, cream, sky } = COLOURS;

/** From the side, standing on the origin, with room for knees under its left end. */
export const schoolDesk = (height: number): Art => [
  groundShadow(12, 100),
  tube(COLOURS.grey, 5, `M2 ${8 - height}V-2M54 ${8 - height}V-2`),
  solid(darker(wood, 0.16), box(0, 4 - height, 56, 20, 3)),
  patch(charcoal, box(21, 14 - height, 14, 3, 1.5)),
  solid(wood, box(-46, -height, 110, 8, 3)),
  rich(faint(0.35, line(darker(wood, 0.5), 0.6, `M-40 ${3 - height}h44m8 2h40`))),
];

/** Shapes to trace, propped up on a slope that stands on the origin. Tick boxes read as a test. */
export function worksheet(): Art {
  const sheet = [
    solid(blue, box(-25, -60, 50, 64, 4)),
    solid(white, box(-21, -55, 42, 55, 1.5)),
    patch(red, circle(-10, -43, 6.5)),
    patch(green, "M3-36.5L10.5-50L18-36.5Z"),
    line(COLOURS.orange, 2, "M-16-23l5-7 5 7 5-7 5 7 5-7 5 7"),
    line(COLOURS.purple, 2, "M-13-11q3-6 6 0t6 0t6 0t6 0"),
  ];
  return warp(sheet, ([x, y]) => [x - y * 0.1, y]);
}

/** An exercise book lying open on a table, centred on the origin. */
export const openBook = (): Art => [
  fine(solid(red, "M-31-9H31L37 11H-37Z")),
  solid(white, "M0-9Q-12-14-28-11L-33 8Q-14 5 0 9Q14 5 33 8L28-11Q12-14 0-9Z"),
  line(steel, 1.1, "M0-9V9"),
  fine(line(navy, 1, "M-23-6q9-2 18 0M-25-2q10-2 20 0M-26 2q10-2 21 0M5-6q9-2 18 0")),
];

/** Three closed books, standing on the origin. */
export const bookStack = (): Art =>
  [blue, yellow, green].map((colour, index) => {
    const [x, y] = [(index % 2) * 3 - 17, -9 * (index + 1)];
    return [
      solid(colour, box(x, y, 32, 9, 2.5)),
      fine(patch(white, box(x + 5, y + 2.4, 27, 4.2, 1))),
    ];
  });

/** Standing on the origin and shining down to the right. */
export const deskLamp = (): Art => [
  glow(yellow, 0.7, circle(14, -40, 20)),
  tube(COLOURS.grey, 3, "M0-3L-9-32L2-54"),
  solid(blue, "M-12 1Q-12-6 0-6T12 1Z"),
  place(
    [solid(yellow, circle(0, 15, 5)), solid(blue, "M-13 15Q-12 3-5 1V-4H5V1Q12 3 13 15Z")],
    [2, -56],
    { angle: -35 },
  ),
];

/** A house with its front open, standing on the origin, big enough for a close-up. */
export const houseFrame = (): Art => [
  solid(darker(red, 0.25), box(44, -186, 20, 44, 2)),
  solid(cream, "M-86 0V-118L0-178L86-118V0Z"),
  solid(
    red,
    "M0-196L102-124Q106-120 103-116L99-111Q96-108 92-111L0-175L-92-111Q-96-108-99-111L-103-116Q-106-120-102-124Z",
  ),
  rich(
    mirrored(
      faint(
        0.4,
        line(
          darker(red, 0.5),
          0.9,
          ...times(7, (index) => `M${13 + index * 13} ${-185 + index * 9.1}l-8 13`),
        ),
      ),
    ),
  ),
  fine(
    solid(sky, box(49, -106, 26, 28, 2)),
    line(white, 2.4, "M62-106v28M49-92h26", box(49, -106, 26, 28, 2)),
  ),
];

/** A monitor standing on the origin. */
export const computer = (): Art => [
  solid(steel, box(-6, -24, 12, 22), box(-18, -5, 36, 6, 3)),
  solid(charcoal, box(-39, -80, 78, 60, 5)),
  blank(patch(sky, box(-34.5, -75.5, 69, 48, 2))),
  fine(
    patch(white, box(-28, -70, 42, 33, 2)),
    patch(blue, box(-28, -70, 42, 7, 2)),
    patch(COLOURS.orange, box(-24, -59, 13, 13, 2)),
  ),
  line(steel, 2.2, "M-6-57H9M-6-49H3"),
  pictogramOnly(patch(charcoal, box(-26, -62, 13, 16, 2))),
  patch(charcoal, "M15-56V-36l5-4l3.5 7.5l4-2l-3.5-7h6.5Z"),
  shine(1.6, "M22-71h8v7"),
];

/** Lying on a table, centred on the origin. */
export const keyboard = (): Art => [
  solid(COLOURS.china, "M-34-9H34L39 8H-39Z"),
  patch(
    COLOURS.grey,
    ...times(16, (index) => box((index % 8) * 8 - 31, index < 8 ? -7 : -2.4, 6, 3.2, 1)),
    box(-17, 2.4, 34, 3.2, 1),
  ),
];

export const mouse = (): Art =>
  fine(solid(white, oval(0, 0, 8, 5)), line(steel, 0.9, "M-8 0h6M-2-4.5v9"));
