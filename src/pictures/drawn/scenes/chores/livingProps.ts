import {
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  edged,
  faint,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  puff,
  rich,
  shine,
  solid,
  tube,
  type Art,
  type Point,
} from "../../kit";

const { white, orange, red, blue, yellow, green, brown, wood, cream, charcoal, pink } = COLOURS;

/** Sitting on the origin, 78 tall. */
export function cat(): Art {
  const stripe = darker(orange, 0.25);
  return [
    groundShadow(4, 54),
    tube(orange, 7, "M16-5C36-4 34-22 30-30Q27-38 33-42"),
    solid(orange, "M-13-44H9C18-34 24-18 21-6Q20 0 13 0H-15Q-20 0-18-6Q-19-28-13-44Z"),
    fine(patch(cream, oval(-5, -29, 8, 12)), line(stripe, 2, "M11-31l5-2M14-23l6-1")),
    line(stripe, 1.3, "M-6-17V-1M5-17V-1"),
    place(
      [
        edged(solid(orange, oval(0, 0, 19, 15.5), "M-18-4L-17-24L-4-14Z", "M18-4L17-24L4-14Z")),
        mirrored([
          fine(patch(pink, "M15-11L14.6-19L9-14Z")),
          patch(charcoal, oval(7.4, -1, 2.2, 2.8)),
          { ...line(charcoal, 0.9, "M13 5l12-2M13 8l12 2M0 6q2 5 5.4 2"), thin: true },
          rich(patch(white, circle(6.8, -2, 0.7))),
        ]),
        fine(line(stripe, 1.8, "M0-14v5M-5-13l1 4M5-13l-1 4")),
        patch(darker(pink, 0.2), "M-2.6 3H2.6L0 6.4Z"),
      ],
      [-4, -54],
      { angle: -8 },
    ),
  ];
}

/** Trotting right on the origin, with its collar at (15, -54). */
export function dog(): Art {
  const fur = lighter(wood, 0.05);
  const leg = (hip: Point, paw: Point): string[] => [
    capsule(hip, paw, 6.4, 4),
    oval(paw[0] + 2, -3.6, 6.4, 3.6),
  ];
  return [
    solid(darker(fur, 0.16), ...leg([-18, -30], [-12, -5]), ...leg([14, -30], [9, -5])),
    solid(
      fur,
      "M-28-42Q-42-48-39-64Q-32-52-21-49Z",
      capsule([-19, -37], [13, -37], 13, 14),
      capsule([15, -42], [25, -62], 10),
      ...leg([-23, -32], [-32, -5]),
      ...leg([18, -32], [28, -5]),
      circle(27, -67, 14),
      capsule([30, -63], [44, -62], 7.4, 6.4),
    ),
    fine(patch(brown, oval(-10, -43, 10, 6.4)), patch(pink, capsule([40, -56], [40, -52], 2.6))),
    inked(solid(brown, "M21-80C10-80 8-62 14-59C21-57 25-70 24-78Z")),
    line(red, 4, "M13-54Q21-47 31-50"),
    patch(charcoal, circle(32, -70, 2.2), oval(49, -65, 3.6, 3)),
    line(darker(fur, 0.55), 1.2, "M34-60q4 4 12 2"),
    rich(
      faint(
        0.5,
        line(darker(fur, 0.5), 0.6, "M-24-36l-3 4M-6-30l-3 3M2-31l-3 3M20-42l2 5M24-43l2 5"),
      ),
    ),
  ];
}

/** Full, and standing on the origin. */
export const petBowl = (): Art => [
  inked(solid(brown, puff(0, -16, 14, 5, 9))),
  solid(red, "M-18-15H18L23-3Q24 0 20 0H-20Q-24 0-23-3Z"),
  fine(patch(white, oval(-2, -7.4, 6, 3.4), "M2-7.4l7-3.6v7.2Z")),
  shine(1.2, "M-16-12l-3 8"),
];

/** A box with a paw print, centred on the origin and open at the top. */
export const petFood = (): Art => [
  solid(yellow, box(-14, -21, 28, 40, 3)),
  place(
    patch(
      brown,
      oval(0, 3, 5.4, 4.4),
      circle(-7, -2.6, 2.3),
      circle(-2.6, -6.4, 2.3),
      circle(2.6, -6.4, 2.3),
      circle(7, -2.6, 2.3),
    ),
    [-1, -6],
    { angle: -90 },
  ),
  rich(line(darker(yellow, 0.3), 0.7, "M-14-17H14M10-17V19")),
];

/** Held by the top of its handle at the origin, with the face of its rose at (55, 6). */
export const wateringCan = (): Art => [
  tube(darker(blue, 0.15), 5, "M-11 16C-13-5 15-5 15 16"),
  solid(blue, "M-15 14H19L22 47Q22 50 19 50H-15Q-18 50-18 47Z", "M19 46L50 16L44 10L18 30Z"),
  solid(yellow, "M41 12L47-3Q49-5 51-3L63 10Q65 12 62 14L48 19Z"),
  fine(
    patch(darker(blue, 0.35), oval(2, 15, 16, 2.4)),
    line(lighter(blue, 0.5), 1.6, "M-16 42H20"),
    line(darker(yellow, 0.35), 1.2, "M48 1L59 12"),
  ),
  shine(1.8, "M-10 22L-11 37"),
];

/** Standing on the origin, 70 tall. */
export const pottedFlower = (): Art => [
  line(darker(green, 0.1), 3, "M0-24V-52"),
  mirrored([
    solid(green, "M1-28Q4-44 22-42Q19-27 1-28Z"),
    rich(line(darker(green, 0.4), 0.6, "M3-29L17-39")),
  ]),
  solid(pink, puff(0, -56, 10, 10, 6)),
  patch(yellow, circle(0, -56, 5)),
  solid(darker(orange, 0.15), "M-15-20H15L11 0H-11Z"),
  solid(darker(orange, 0.05), box(-18, -26, 36, 8, 2.4)),
];
