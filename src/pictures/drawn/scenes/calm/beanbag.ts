import {
  COLOURS,
  darker,
  fine,
  greyed,
  groundShadow,
  line,
  patch,
  place,
  shift,
  shine,
  solid,
  type Art,
  type Drawings,
} from "../../kit";

const { purple, lilac } = COLOURS;

/** Standing on the origin, with its back to the left. */
const panelledBeanbag = (): Art => [
  groundShadow(0, 116),
  greyed(
    solid(
      purple,
      "M-22-84C-44-84-60-48-58-22C-57-4-36 1-2 1S58-4 58-22C58-38 42-44 30-50C14-58 4-84-22-84Z",
    ),
  ),
  fine(
    patch(darker(purple, 0.17), "M-28-60C-10-62 10-46 38-38C16-22-32-26-28-60Z"),
    patch(
      lilac,
      "M-58-24Q-58-40-52-54C-44-34-38-18-30 0C-48-2-57-8-58-24Z",
      "M-6-26Q8-23 22-26Q34-14 30-1Q14 1-2 1Q2-12-6-26Z",
    ),
  ),
  line(
    darker(purple, 0.35),
    1.2,
    "M-30-64C-36-24 14-18 44-38M-52-54C-44-34-38-18-30 0M-6-26Q2-12-2 1M22-27Q34-14 30-1",
  ),
  shine(2, "M-44-58q5-14 14-20"),
];

export const BEANBAG: Drawings = {
  beanbag: ({ child }) => {
    const kid = child({
      pose: "sit-side",
      lean: -16,
      tilt: 10,
      turn: 0.4,
      at: [-6, -6],
      ownSeat: true,
      transferred: true,
      feet: [
        [42, -28],
        [52, -36],
      ],
    });
    return [
      place(panelledBeanbag(), [0, 0], { scale: 1.7 }),
      kid.draw({
        left: { to: shift(kid.leftShoulder, -16, 44), hand: "relaxed" },
        right: { to: shift(kid.rightKnee, -6, -10), hand: "flat", behind: true },
      }),
    ];
  },
};
