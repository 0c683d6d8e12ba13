import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  finger,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  mix,
  patch,
  pictogramOnly,
  place,
  puff,
  rich,
  shift,
  shine,
  solid,
  through,
  times,
  tube,
  xy,
  type Art,
  type Point,
} from "../../kit";

const { red, green, yellow, orange, charcoal, steel, grey, white, sky, wood, blue } = COLOURS;

/** From the side, for a child sitting on the origin and facing right. */
export const passengerSeat = (): Art => [
  groundShadow(-4, 110),
  solid(darker(steel, 0.45), "M-34-24H16L22 0H-40Z"),
  greyed(
    solid(darker(steel, 0.25), capsule([-48, -156], [-44, -132], 15)),
    solid(steel, capsule([-38, -106], [-26, -40], 16, 18)),
    solid(darker(steel, 0.25), box(-46, -44, 76, 25, 12)),
  ),
  rich(faint(0.5, line(white, 0.8, "M-46-106L-36-50M-36-27H20"))),
];

/** Straps over the far shoulder and the lap, buckled to the seat beside the near hip. */
export function seatBelt(shoulder: Point, hips: Point): Art {
  const buckle = shift(hips, -10, 1);
  const top = shift(shoulder, -1, -9);
  const lap = `M${xy(buckle)}Q${xy(shift(hips, 12, 4))} ${xy(shift(hips, 19, -7))}`;
  return [
    patch(charcoal, `${finger(top, buckle, 4.6)}Z`),
    line(charcoal, 8, lap),
    rich(line(grey, 0.6, through(top, buckle))),
    place(
      [
        patch(charcoal, box(-4.5, 10, 9, 20), box(-9, 26, 18, 6, 2)),
        solid(COLOURS.china, box(-7.5, -10, 15, 12, 3)),
        blank(solid(charcoal, box(-10, -1, 20, 18, 5))),
        patch(red, box(-6.5, 2, 13, 9, 2)),
      ],
      buckle,
      { angle: 32, scale: 0.8 },
    ),
  ];
}

/** From the side, standing on the origin, 76 long. */
export const smallCar = (): Art => [
  solid(
    red,
    "M-38-12V-20Q-38-27-29-28L-22-42Q-20-45-16-45H8Q12-45 14-42L23-29Q38-27 38-18V-12Q38-8 34-8H-34Q-38-8-38-12Z",
  ),
  patch(sky, "M-22-29L-17-40H-6V-29ZM-2-29V-40H9L16-29Z"),
  solid(charcoal, circle(-21, -8, 8.5), circle(21, -8, 8.5)),
  blank(patch(steel, circle(-21, -8, 3.4), circle(21, -8, 3.4))),
  shine(1.4, "M-31-22H24"),
];

/** Black and white stripes across a road, about the origin, with the pavement from x = 90 on. */
export const zebraCrossing = (): Art => [
  // Black shoes would vanish on a black road.
  greyed(solid(charcoal, "M-116-24H84L98 30H-136Z")),
  blank(
    patch(
      white,
      ...times(4, (index) => {
        const x = index * 46 - 105;
        return `M${x} -19h26L${(x + 26) * 1.16} 25h-30Z`;
      }),
    ),
  ),
  solid(grey, "M82-30H132L152 24V30H96L82-24Z"),
  solid(lighter(steel, 0.3), "M82-30H132L152 23H96Z"),
  fine(line(steel, 1, "M89-29L104 22")),
];

/** A crossing's signal showing the green figure, standing on the origin. */
export const crossingLight = (): Art => [
  tube(grey, 7, "M0 0V-140"),
  solid(charcoal, box(-25, -224, 50, 94, 10)),
  blank(
    fine(patch(mix(red, charcoal, 0.55), circle(0, -200, 18))),
    pictogramOnly(line(white, 2, circle(0, -200, 15))),
  ),
  blank(patch(green, circle(0, -155, 19))),
  inked(
    patch(white, circle(1, -166, 3.4)),
    line(white, 3.2, "M0-160L-1-152L-7-143M-1-152L6-143M-7-154L0-160L7-155"),
  ),
];

const groceries = (): Art => [
  solid(wood, capsule([20, -70], [12, -118], 8)),
  line(darker(wood, 0.35), 1.4, "M9-114l7-3M11-105l7-3"),
  solid(white, "M30-70V-108L36-117V-122H48V-117L54-108V-70Z"),
  fine(patch(blue, box(30, -106, 24, 11), box(36, -122, 12, 4))),
  fine(solid(green, puff(74, -106, 11, 10, 7))),
  line(COLOURS.brown, 2, "M63-107l2-5"),
  solid(red, circle(62, -96, 11)),
  fine(solid(orange, circle(76, -88, 9)), solid(yellow, box(18, -82, 50, 24, 4))),
];

/** Facing right on the origin, with its handle at (-14, -98). `reach` takes the handle further back. */
export function trolley(reach = 0): Art {
  const basket = "M0-90H92L82-48H10Z";
  return [
    groundShadow(46, 100),
    groceries(),
    pictogramOnly(solid(white, basket)),
    line(
      grey,
      1.8,
      "M3-76H88M7-62H85",
      ...times(4, (index) => `M${18 + index * 18.6} -90L${24 + index * 14.6} -48`),
    ),
    tube(grey, 3.8, basket, `M${-14 - reach} -98H-8Q-2-98 0-90M10-48L16-32L8-18H84`),
    tube(red, 7, `M${-19 - reach} -98h11`),
    solid(charcoal, circle(14, -8, 8), circle(76, -8, 8)),
    blank(patch(steel, circle(14, -8, 3), circle(76, -8, 3))),
  ];
}

/** A chequered flag on a pole that stands on the origin, 170 tall. */
export const finishFlag = (): Art => [
  solid(white, box(0, -168, 44, 33)),
  patch(
    charcoal,
    ...times(6, (index) => {
      const row = Math.floor(index / 2);
      return box((index % 2) * 22 + (row % 2) * 11, row * 11 - 168, 11, 11);
    }),
  ),
  tube(grey, 4, "M0 0V-170"),
];
