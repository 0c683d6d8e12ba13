import { mirrored } from "../paint/arrange";
import { COLOURS, darker, lighter } from "../paint/colours";
import { box, capsule, circle, oval } from "../paint/paths";
import { times } from "../paint/points";
import {
  faint,
  fine,
  inked,
  line,
  patch,
  rich,
  shine,
  solid,
  tube,
  within,
  type Art,
} from "../paint/shapes";

const { white, steel, red, blue, yellow, brown, cream, charcoal } = COLOURS;

/** Standing on the origin, 24 tall. */
export const cup = (colour: string = blue, drink: string = COLOURS.sky): Art => [
  solid(colour, "M-10-23H10L8-3Q8 0 5 0H-5Q-8 0-8-3Z"),
  solid(lighter(colour, 0.4), oval(0, -23, 10, 2.8)),
  fine(patch(drink, oval(0, -22.8, 8, 1.7))),
  shine(1.6, "M-6-17L-5-5"),
];

/** Standing on the origin, 46 wide, with `contents` drawn about the middle of its rim at y = -19. */
export const bowl = (colour: string = blue, contents?: Art): Art => [
  solid(lighter(colour, 0.55), oval(0, -19, 23, 5.5)),
  contents,
  solid(colour, "M-23-19Q0-10 23-19C23-9 17-4 10-2V0H-10V-2C-17-4-23-9-23-19Z"),
  shine(1.6, "M-18-12Q-15-7-10-5"),
];

/** Lying on a table, centred on the origin. */
export const plate = (): Art => [
  solid(white, oval(0, 0, 27, 8.5)),
  line(steel, 0.9, oval(0, 0, 19, 5.2)),
];

/** Held at the origin, with its bowl 24 above. */
export const spoon = (): Art => [
  solid(steel, capsule([0, 9], [0, -18], 2, 1.4), oval(0, -24, 5, 7)),
  shine(1.1, "M-2-27q-1 3 0 5"),
];

/** Held at the origin, with its point 17 above. */
export const pencil = (colour: string = yellow): Art => [
  solid(cream, "M-3.2-9L0-17L3.2-9Z"),
  patch(charcoal, "M-1.4-13.6L0-17.6L1.4-13.6Z"),
  solid(COLOURS.pink, box(-3.2, 18, 6.4, 8, 2.4)),
  solid(colour, box(-3.2, -9, 6.4, 30)),
  fine(line(darker(colour, 0.2), 0.7, "M-1-9V21M1.2-9V21")),
];

/** Open with its cover to the viewer, centred on the origin, 60 by 40. */
export const book = (colour: string = red): Art => [
  solid(white, "M0-14Q-12-23-27-21V10H27V-21Q12-23 0-14Z"),
  solid(colour, "M0-11L-30-17V16L0 22L30 16V-17Z"),
  line(darker(colour, 0.3), 1.6, "M0-11V21"),
  fine(
    patch(yellow, circle(15, -1, 5)),
    line(lighter(colour, 0.7), 1.6, "M8 11L23 8M-23-6L-8-3M-23 1L-12 3"),
  ),
];

/** Centred on the origin. */
export function ball(radius = 16): Art {
  const round = circle(0, 0, radius);
  const band = oval(0, 0, radius * 0.5, radius);
  return [
    solid(red, round),
    solid(yellow, band),
    inked(solid(blue, oval(0, 0, radius * 0.16, radius))),
    shine(
      radius / 8,
      `M${-radius * 0.75} ${-radius * 0.2}q1 ${-radius * 0.35} ${radius * 0.3} ${-radius * 0.5}`,
    ),
  ];
}

/** Sitting on the origin, 46 tall. */
export function teddy(): Art {
  const fur = lighter(brown, 0.22);
  return [
    solid(
      fur,
      oval(0, -13, 11, 13),
      capsule([-8, -20], [-15, -12], 4),
      capsule([8, -20], [15, -12], 4),
    ),
    fine(patch(cream, oval(0, -11, 6, 7))),
    mirrored([
      solid(darker(fur, 0.1), circle(10, -5, 5.4), circle(9.5, -42, 4.6)),
      fine(patch(cream, circle(10, -5, 2.6))),
    ]),
    solid(fur, oval(0, -33, 12.5, 11)),
    fine(patch(cream, oval(0, -29.5, 5.4, 4.2))),
    patch(charcoal, circle(-5, -35, 1.4), circle(5, -35, 1.4), oval(0, -31, 2.1, 1.5)),
  ];
}

/** Centred on the origin, 40 by 46. */
export const backpack = (colour: string = red): Art => [
  tube(darker(colour, 0.25), 3, "M-7-21C-7-31 7-31 7-21"),
  solid(colour, "M-20 16V-4C-20-29 20-29 20-4V16Q20 23 13 23H-13Q-20 23-20 16Z"),
  solid(yellow, box(-13, 2, 26, 16, 4)),
  line(darker(yellow, 0.4), 1.2, "M-9 7H9m-3 0v4"),
  rich(line(darker(colour, 0.4), 0.8, "M-16-3C-15-23 15-23 16-3")),
];

/** Held at the origin, with its bristles 34 above and facing -x. */
export const toothbrush = (colour: string = red): Art => [
  solid(COLOURS.sky, box(-7, -40, 6, 12, 1.2)),
  { ...line(blue, 0.8, "M-6.6-36h5M-6.6-32h5"), thin: true },
  solid(colour, capsule([0, 17], [0, -14], 2.8, 2.3), capsule([0, -14], [0, -39.5], 1.6, 1.8)),
  shine(0.9, "M-.8-10V-24"),
];

/** Held at the origin, with the middle of its head 27 above. */
export const hairbrush = (colour: string = COLOURS.pink): Art => [
  solid(colour, capsule([0, 15], [0, -14], 3.4, 2.6), box(-10, -43, 20, 31, 9.6)),
  fine(patch(cream, box(-7, -40, 14, 25, 7))),
  patch(
    charcoal,
    ...times(12, (index) => circle((index % 3) * 4 - 4, Math.floor(index / 3) * 5 - 35, 1.15)),
  ),
  shine(1, "M-.8-10V-6"),
];

/** Hanging from the origin, 56 wide and 70 long. */
export function towel(colour: string = blue): Art {
  const front = "M-28 2Q-28-5-21-5H19Q25-5 25 2V56Q25 60 21 60H-24Q-28 60-28 56Z";
  return [
    line(darker(colour, 0.2), 1.6, ...times(11, (index) => `M${-20 + index * 4.6} 68v6`)),
    solid(darker(colour, 0.2), box(-23, -5, 52, 74, 5)),
    solid(colour, front),
    within(front, patch(white, box(-30, 41, 60, 5), box(-30, 49.5, 60, 2.4))),
    rich(faint(0.3, line(darker(colour, 0.5), 1.6, "M-13-2Q-16 18-13 38M8-2Q11 14 9 32"))),
    rich(
      faint(
        0.45,
        line(
          lighter(colour, 0.5),
          0.6,
          ...times(40, (index) => `M${-24 + ((index * 17) % 45)} ${1 + index * 0.95}q1-1.6 2 0`),
        ),
      ),
    ),
  ];
}

/** Standing on the origin, 38 tall. */
export const cone = (): Art => [
  solid(COLOURS.orange, "M-13-3L-3.5-36Q0-39 3.5-36L13-3Z", box(-18, -5, 36, 5, 2)),
  patch(white, "M-9.6-15L-7-24H7L9.6-15Z"),
];
