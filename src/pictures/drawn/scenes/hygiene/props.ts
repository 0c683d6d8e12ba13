import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  drop,
  edged,
  faint,
  fine,
  inked,
  lighter,
  line,
  mix,
  oval,
  patch,
  pictogramOnly,
  place,
  restyle,
  rich,
  shine,
  solid,
  tap,
  through,
  times,
  towards,
  towel,
  tube,
  within,
  type Art,
  type Point,
  type Stage,
} from "../../kit";

const { white, steel, sky, water, blue, red, purple, yellow, orange, charcoal } = COLOURS;

export const droplets = (...points: Point[]): Art =>
  solid(water, ...points.map(([x, y]) => drop(x, y, 3.2)));

/** A basin sunk in a ledge that carries its tap. The middle of the water is the origin. */
export const washstand = (tapScale: number): Art => [
  solid(COLOURS.china, "M-48 10C-46 30-28 35 0 35S46 30 48 10Z"),
  solid(COLOURS.china, box(-70, 6, 140, 12, 4)),
  solid(white, "M-60-10H60Q63-10 64-7L70 8Q71 11 67 11H-67Q-71 11-70 8L-64-7Q-63-10-60-10Z"),
  solid(lighter(water, 0.45), oval(0, 0.5, 40, 6.4)),
  shine(2, "M-38 23Q-32 29-20 31"),
  solid(darker(steel, 0.1), oval(-54, 1.5, 9 * tapScale, 3)),
  place(tap(), [-54, 1], { scale: tapScale }),
];

/** Standing on the origin, 34 tall. */
export function glassOfWater(): Art {
  const glass = "M-13-34H13L10.4-3Q10 0 7 0H-7Q-10 0-10.4-3Z";
  return [
    edged(solid(lighter(sky, 0.55), glass)),
    fine(patch(water, "M-10.6-24Q-5-27 0-24T10.6-24L8.6-4Q8.4-2 6-2H-6Q-8.4-2-8.6-4Z")),
    pictogramOnly(line(water, 1, "M-12-24Q-5-28 0-24T12-24")),
    fine(line(white, 1.6, "M-7-20L-6-8")),
    rich(line(darker(sky, 0.3), 0.6, oval(0, -34, 13, 1.8))),
  ];
}

/** Standing on the origin, 28 tall. */
export const flossBox = (): Art => [
  solid(blue, box(-15, -28, 30, 28, 8)),
  fine(line(darker(blue), 1, "M-14-22H14")),
  patch(white, "M0-18C9-23 9-12 6-7Q4-1 2-7Q0-12-2-7Q-4-1-6-7C-9-12-9-23 0-18Z"),
  shine(1.4, "M-12-18V-8"),
];

/** Centred on the origin, 32 square. */
export function flannel(colour: string): Art {
  const cloth = "M-14-16Q-7-19 0-16T16-17Q19-9 16-2T18 16Q9 20 1 17T-17 18Q-20 9-17 1T-14-16Z";
  return [
    edged(solid(colour, cloth)),
    fine(
      line(
        lighter(colour, 0.65),
        1.2,
        "M-11-12Q-6-14 0-12T12-12Q14-7 12-1T13 12Q7 15 1 13T-13 13Q-15 7-13 1T-11-12Z",
      ),
    ),
    rich(
      faint(
        0.4,
        line(
          darker(colour, 0.4),
          0.5,
          ...times(20, (index) => `M${((index * 11) % 26) - 14} ${index - 9}q1-1.4 2 0`),
        ),
      ),
    ),
  ];
}

/** Standing on the origin, 38 wide. */
export const tissueBox = (): Art => [
  solid(white, "M-7-18Q-9-28-14-35Q-5-34-1-42Q4-35 13-36Q8-28 7-18Z"),
  fine(line(steel, 0.8, "M0-21Q-1-28-2-33")),
  solid(purple, box(-19, -20, 38, 20, 3)),
  fine(patch(COLOURS.lilac, circle(-10, -8, 3), circle(0, -12, 3), circle(10, -8, 3))),
  shine(1.2, "M-15-17H-6"),
];

/** Standing on the origin, 58 tall, with room for a hand below its label. */
export const sunCream = (): Art => [
  inked(solid(blue, box(-7, -58, 14, 10, 2.4))),
  solid(orange, "M-8-50H8Q15-49 15-40L12-4Q12 0 7 0H-7Q-12 0-12-4L-15-40Q-15-49-8-50Z"),
  fine(patch(white, circle(0, -34, 11.6))),
  patch(darker(yellow, 0.06), circle(0, -34, 4.6)),
  line(
    orange,
    1.4,
    ...times(8, (index) =>
      through(towards([0, -34], index * 45, 7.4), towards([0, -34], index * 45, 9.4)),
    ),
  ),
  shine(1.4, "M-11-20L-9.6-6"),
];

/** Standing on the origin, 52 tall. */
export const shampoo = (): Art => [
  tube(steel, 3.4, "M0-42V-51H-10"),
  solid(white, box(-5, -45, 10, 7, 1.5)),
  solid(COLOURS.pink, "M-5-40H5Q13-38 13-29V-4Q13 0 9 0H-9Q-13 0-13-4V-29Q-13-38-5-40Z"),
  fine(patch(white, box(-9, -31, 18, 20, 5))),
  patch(water, circle(-2, -18, 4), circle(3.6, -25, 2.8)),
  shine(1.4, "M-10.6-9V-4M-9-34q1-2 4-3"),
];

/** Held at the origin, blowing left from (-34, -25). */
export const hairDryer = (): Art => [
  line(charcoal, 1.8, "M0 19q0 8 6 9t3 8"),
  solid(darker(red, 0.15), capsule([0, 15], [2, -18], 5.6, 6.4)),
  solid(charcoal, "M-22-31L-33-34V-16L-22-19Z"),
  solid(red, "M-23-33L4-39A14 14 0 0 1 4-11L-23-17Z"),
  solid(white, circle(5, -25, 6.6)),
  fine(line(COLOURS.grey, 0.9, "M1-28h8M0-25h10M1-22h8")),
  shine(1.6, "M-18-30.6L-2-34"),
];

/** A head of hair with no face, centred on the origin. */
export const hairFromBehind = ({ hair, hairPrint }: Stage["look"]): Art => [
  solid(COLOURS.teal, "M-24 22Q-22 10-8 9H8Q22 10 24 22Q0 42-24 22Z"),
  restyle(
    solid(
      hair,
      "M0-27C14-27 19-16 18-5C17 4 12 8 13 16Q9 14 7 21Q2 17 0 23Q-3 17-8 21Q-9 14-14 16C-12 8-17 4-18-5C-19-16-14-27 0-27Z",
    ),
    { print: hairPrint, trueColour: true, edged: true },
  ),
  blank(
    line(
      mix(hair, COLOURS.cream, 0.35),
      1.2,
      "M-3-21C-16-12-6 2-7 13M3-21C16-12 6 2 7 13M0-14Q-2 2 0 15",
    ),
  ),
];

/** Draped over a head, for `onHead`. */
export function headTowel(): Art {
  const drape = "M-48 36C-46-16-34-42 0-42S42-20 42 8L28 6Q26-16 0-19Q-28-18-28 40Z";
  return [
    line(darker(blue), 1.6, ...times(5, (index) => `M${-46 + index * 4} ${36 + index * 0.8}v7`)),
    solid(blue, drape),
    within(drape, line(white, 3, "M-50 27L-26 32")),
    line(darker(blue, 0.28), 1.2, "M-37 14Q-36-14-20-27M-6-33Q10-34 20-26"),
  ];
}

/** A towel on a rail that is fixed to a tiled wall. The middle of the rail is the origin. */
export const towelRail = (): Art => [
  solid(lighter(COLOURS.sky, 0.5), box(-48, -32, 96, 100, 5)),
  fine(line(white, 1.4, "M-24-31V67M0-31V67M24-31V67M-47-7H47M-47 18H47M-47 43H47")),
  tube(COLOURS.grey, 4, "M-37 0H37"),
  solid(COLOURS.grey, circle(-37, 0, 5.4), circle(37, 0, 5.4)),
  place(towel(), [0, 0], { scale: 0.86 }),
];
