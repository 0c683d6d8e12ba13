import {
  arrow,
  blank,
  box,
  circle,
  COLOURS,
  inked,
  line,
  oval,
  patch,
  place,
  solid,
  speechBubble,
  times,
  type Art,
} from "../../kit";

const { white, blue, charcoal, navy, orange } = COLOURS;

export const pauseSign = (): Art => [
  inked(solid(blue, circle(0, 0, 20))),
  blank(patch(white, box(-9.5, -10, 7, 20, 2), box(2.5, -10, 7, 20, 2))),
];

/** A disc that sets a symbol apart from the scene, centred on the origin. */
export const roundSign = (radius: number, ...symbol: Art[]): Art => [
  solid(white, circle(0, 0, radius)),
  symbol,
];

/** A voice turned down: a speech bubble with a loudspeaker and an arrow. */
export const quietSign = (): Art => [
  place(speechBubble(), [0, 0], { scale: 1.2 }),
  patch(navy, "M-22-5H-16L-6-13V13L-16 5H-22Z"),
  line(navy, 2.4, "M-1-5q4 5 0 10"),
  arrow([15, -12], [15, 12], COLOURS.green, 0, 4.6),
];

/** An open eye above a shut one, with an arrow on the origin between them. */
export const eyeClosing = (): Art => [
  solid(white, "M-19-36Q0-56 19-36Q0-18-19-36Z"),
  patch(blue, circle(0, -36.5, 7.4)),
  patch(charcoal, circle(0, -36.5, 3.8)),
  blank(patch(white, circle(2.4, -39, 1.8))),
  line(charcoal, 2.4, "M-19-36Q0-56 19-36M0-46v-6M-10-43.5l-3-5M10-43.5l3-5"),
  arrow([0, -19], [0, 2], COLOURS.green, 0, 4.4),
  line(charcoal, 3, "M-18 9Q0 27 18 9M0 18v8M-9 16l-3.4 7M9 16l3.4 7M-16 11l-5 5M16 11l5 5"),
];

/** The number and its ten counters in a speech bubble, centred on the origin, 68 by 56. */
export const tenBubble = (): Art => [
  solid(white, box(-34, -28, 68, 56, 14), "M-26 22L-34 41L-10 26Z"),
  line(navy, 5, "M-19-12l7-5.5V5", oval(9, -6.4, 8.6, 11.4)),
  patch(
    orange,
    ...times(10, (index) => circle((index % 5) * 10 - 20, 13 + Math.floor(index / 5) * 7, 2.7)),
  ),
];

/** A weight with a ring, centred on the origin. */
export const weightSign = (): Art => [
  line(charcoal, 3, circle(0, -12, 4.6)),
  solid(charcoal, "M-9-8H9Q11-8 11.5-6L15 10Q15.5 13 12 13H-12Q-15.5 13-15 10L-11.5-6Q-11-8-9-8Z"),
  blank(arrow([0, -3], [0, 9], white, 0, 3)),
];
