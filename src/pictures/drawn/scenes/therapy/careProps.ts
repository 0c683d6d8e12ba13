import {
  blank,
  box,
  circle,
  COLOURS,
  greyed,
  heart,
  inked,
  lighter,
  line,
  mix,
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
} from "../../kit";

const { red, yellow, green, navy, purple, sky, wood, cream, white, china, steel, charcoal } =
  COLOURS;

/** A ruler on the wall, standing on the origin, 34 wide. */
export const heightChart = (height: number): Art => [
  solid(yellow, box(-17, -height, 34, height, 4)),
  line(
    charcoal,
    2,
    ...times(Math.floor(height / 14), (index) => `M16 ${-10 - index * 14}h${index % 2 ? -9 : -17}`),
  ),
];

/** A pressure gauge with a heart on its face, centred on the origin. */
export const pressureGauge = (): Art => [
  solid(steel, circle(0, 0, 26)),
  solid(white, circle(0, 0, 21)),
  {
    ...line(
      charcoal,
      1.4,
      ...times(7, (index) =>
        through(towards([0, 0], index * 32 - 96, 15), towards([0, 0], index * 32 - 96, 19)),
      ),
    ),
    thin: true,
  },
  line(charcoal, 2.2, "M0-1L9-13"),
  place(heart(), [0, 9], { scale: 0.8 }),
];

/** Wrapped round an arm that runs up and down through the origin. */
export const pressureCuff = (): Art => [
  inked(solid(navy, box(-12, -11, 24, 22, 4))),
  blank(line(sky, 1.4, "M-8-6H8M-8 6H8")),
];

/** A bag of feed over its pump, on a pole that stands on the origin. The tube leaves at (-18, -24). */
export function feedingPump(): Art {
  const bag =
    "M-16-112H16Q20-112 20-108V-74Q20-62 6-60V-55H-6V-60Q-20-62-20-74V-108Q-20-112-16-112Z";
  return [
    tube(steel, 4, "M0-2V-122M-18-2H18M-12-122H12"),
    line(purple, 2.8, "M2-57Q12-54 10-42"),
    solid(china, bag),
    within(bag, greyed(patch(mix(cream, wood, 0.4), box(-17.5, -96, 35, 33, 8)))),
    { ...line(navy, 1.2, "M-15-102h8M-15-92h5M-15-82h8"), thin: true },
    shine(2, "M13-106v24"),
    solid(purple, box(-19, -44, 38, 32, 6)),
    solid(sky, box(-13, -39, 26, 12, 2)),
    patch(green, circle(-7, -19, 3)),
    patch(red, circle(7, -19, 3)),
  ];
}

/** A knobbly rubber ring, centred on the origin. */
export const chewRing = (): Art => [
  inked(tube(purple, 7, circle(0, 0, 10))),
  blank(
    patch(
      lighter(purple, 0.5),
      ...times(8, (index) => circle(...towards([0, 0], index * 45, 10), 1.5)),
    ),
  ),
];

/** The whole necklace, centred on the origin. */
export const chewNecklace = (): Art => [
  line(COLOURS.orange, 2.4, "M0 5C-12-4-19-12-16-20C-12-31 12-31 16-20C19-12 12-4 0 5"),
  place(chewRing(), [0, 15], { scale: 0.85 }),
];
