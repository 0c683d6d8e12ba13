import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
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

const { red, blue, yellow, steel, charcoal, wood } = COLOURS;

/** From the front, standing on the origin, with its bar at `top`. */
export const swingFrame = (top: number): Art => [
  groundShadow(0, 214),
  inked(
    mirrored([
      fine(tube(darker(red, 0.2), 6, `M78 ${top}L88-8`)),
      tube(red, 7, `M78 ${top}L106-2`),
    ]),
    tube(blue, 8, `M-84 ${top}H84`),
  ),
];

/** The high back of a supportive swing seat, with the hips on the origin. */
export const seatShell = (): Art => [
  solid(yellow, "M-37 10L-35-66Q-34-100 0-100T35-66L37 10Z"),
  fine(line(darker(yellow, 0.18), 1.4, "M-30 4L-29-60M30 4L29-60")),
];

/** Shoulder straps that meet at a buckle on the origin. */
export const harness = (): Art => [
  line(charcoal, 4, "M-12-34L0 0L12-34M-20 6L0 0L20 6"),
  solid(red, circle(0, 0, 4.6)),
];

/** The middle of its bed is on the origin, and its feet are 38 below. */
export const trampoline = (): Art => [
  groundShadow(0, 170, 38),
  mirrored(tube(steel, 5, "M72 6V29Q72 35 66 36L50 39Q44 40 44 34V14")),
  solid(blue, oval(0, 1, 86, 20)),
  solid(charcoal, oval(0, 0, 68, 12.5)),
  fine(
    line(
      lighter(blue, 0.55),
      1.4,
      ...times(18, (index) => {
        const [dx, dy] = towards([0, 0], index * 20, 1);
        return through([dx * 70, dy * 13.5], [dx * 81, 1 + dy * 18]);
      }),
    ),
  ),
  shine(1.2, "M-48-3Q-30-8-8-8"),
];

/** A cartoon landscape that fills a screen centred on the origin. */
export function cartoon(width: number, height: number): Art {
  const screen = box(-width / 2, -height / 2, width, height, 2.5);
  const scene = [
    fine(patch(COLOURS.leaf, oval(-16, 30, 46, 18), oval(30, 30, 36, 14))),
    fine(patch(yellow, circle(25, -15, 7))),
    inked(solid(red, circle(0, 0, 15))),
    blank(patch(COLOURS.white, "M-5-8L9 0L-5 8Z")),
  ];
  return [
    blank(patch(COLOURS.sky, screen)),
    within(screen, place(scene, [0, 0], { scale: height / 54 })),
    shine(1.4, `M${-width / 2 + 4} ${-height / 2 + 12}l8-8`),
  ];
}

/** On a low cabinet that stands on the origin, 96 wide and 150 tall. */
export const television = (): Art => [
  groundShadow(0, 96),
  solid(darker(wood, 0.14), box(-36, -10, 7, 10, 2), box(29, -10, 7, 10, 2)),
  solid(wood, box(-44, -42, 88, 34, 4)),
  line(darker(wood, 0.35), 1.4, "M0-38V-12M-7-28v6M7-28v6"),
  line(charcoal, 2.4, "M-16-141L0-120L18-143"),
  solid(
    charcoal,
    box(-50, -122, 100, 70, 6),
    box(-6, -54, 12, 10),
    box(-22, -47, 44, 5, 2.5),
    circle(-16, -141, 3),
    circle(18, -143, 3),
  ),
  place(cartoon(88, 58), [0, -87]),
];

/** Held at the origin, pointing up. */
export const remoteControl = (): Art => [
  solid(charcoal, box(-4.5, -22, 9, 28, 3)),
  blank(patch(red, circle(0, -17.5, 2)), patch(steel, circle(0, -12, 1.6))),
];

/** Playing a video, centred on the origin, 74 by 52. */
export const videoTablet = (): Art => [
  solid(charcoal, box(-37, -26, 74, 52, 6)),
  place(cartoon(58, 43), [0, 0]),
  blank(patch(steel, circle(-33, -10, 1.2), box(31.6, -16, 2.4, 9, 1.2))),
];
