import {
  blank,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  inked,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  ripples,
  shift,
  solid,
  sparkle,
  star,
  type Art,
  type Drawings,
} from "../../kit";
import { besideHead, bothArms } from "./gestures";
import { droplet } from "./moodMarks";

const { red, yellow, pink, purple, orange } = COLOURS;

/** Hanging from the origin. */
const tongue = (): Art => [
  blank(solid(pink, "M-6 0H6V7A6 6 0 0 1-6 7Z")),
  { ...line(darker(pink, 0.3), 1, "M0 1V7"), thin: true },
];

/** Worn round a neck on the origin. */
const medal = (): Art => [
  inked(solid(red, "M-12 0L-3 22H3L12 0H6L0 14L-6 0Z")),
  solid(yellow, circle(0, 29, 11)),
  patch(darker(yellow, 0.3), star(0, 29.5, 7)),
];

/** Round a face on the origin. */
const blush = (): Art =>
  mirrored([
    faint(0.65, patch(red, oval(17, 14, 9, 6))),
    fine(line(darker(red, 0.3), 1, "M13 16l2-4M17 16l2-4M21 16l2-4")),
    pictogramOnly({ ...line(red, 1.4, "M12 17l2-5M17 17l2-5M22 16l2-5"), thin: true }),
  ]);

export const SELF_CONSCIOUS: Drawings = {
  silly: ({ child, style }) => {
    const face = { eyes: "smiling", brows: "uneven", mouth: "laugh" } as const;
    const kid = child({ pose: "close-up", face, tilt: 3 });
    const arms = bothArms(kid, (shoulder, side) => ({
      to: shift(side < 0 ? kid.leftEar : kid.rightEar, side * 15, 5),
      elbow: shift(shoulder, side * 26, -5),
      hand: "open",
      angle: side * 25,
    }));
    return [
      kid.draw(arms),
      place(tongue(), shift(kid.mouth, 0, 1), {
        angle: -4,
        scale: style === "realistic" ? 0.7 : 1,
      }),
      ripples(arms.left.to, -40, 21, purple),
      ripples(arms.right.to, 40, 21, orange),
    ];
  },

  proud: ({ child }) => {
    const face = { eyes: "smiling", brows: "raised", mouth: "smile" } as const;
    const kid = child({ pose: "close-up", face, tilt: -5 });
    return [
      kid.draw({
        worn: place(medal(), shift(kid.neck, 0, 1)),
        ...bothArms(kid, (shoulder, side) => ({
          to: [side * 23, kid.base - 11],
          elbow: shift(shoulder, side * 26, 16),
          hand: "fist",
          angle: side * -120,
        })),
      }),
      inked(solid(yellow, star(...besideHead(kid, 24, -20), 13))),
      sparkle(...besideHead(kid, -20, -14), 8),
    ];
  },

  embarrassed: ({ child }) => {
    const face = { eyes: "open", brows: "worried", mouth: "slant" } as const;
    const kid = child({ pose: "close-up", face, tilt: -10, gaze: [-1, 0.9] });
    return [
      kid.draw({
        between: kid.onHead(blush()),
        ...bothArms(kid, (shoulder, side) => ({
          to: shift(kid.chest, side * 15, 7),
          elbow: shift(shoulder, side * 14, 27),
          hand: "point",
          angle: side * -75,
        })),
      }),
      place(droplet(4.4), besideHead(kid, 17, -20)),
    ];
  },
};
