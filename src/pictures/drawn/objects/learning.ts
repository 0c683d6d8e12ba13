import {
  ball,
  box,
  circle,
  COLOURS,
  fine,
  inked,
  line,
  place,
  shine,
  solid,
  sun,
  type Art,
  type Drawings,
} from "../kit";

const { red, yellow, green, blue, white, brown, charcoal } = COLOURS;

/** Standing on the origin. */
const card = (colour: string, face: Art): Art => [
  solid(white, box(-25, -72, 50, 68, 5)),
  fine(line(colour, 2, box(-21.5, -68.5, 43, 61, 3))),
  face,
];

const apple = (): Art => [
  line(brown, 1.8, "M0-56q0-4 2-7"),
  inked(solid(red, "M0-56C14-63 17-40 5-37Q0-39-5-37C-17-40-14-63 0-56Z")),
  fine(solid(green, "M2-59q4-7 10-4q-3 6-10 4Z")),
  shine(1.4, "M-8-48q0-4 3-5"),
];

export const LEARNING: Drawings = {
  flashcards: () => [
    place(card(yellow, [place(sun(), [-3, -48], { scale: 0.7 })]), [-20, 2], { angle: -22 }),
    place(card(green, [place(ball(12), [4, -48])]), [20, 2], { angle: 22 }),
    place(
      card(blue, [
        apple(),
        line(charcoal, 3, "M-13-14L-7-30L-1-14M-11-19H-3M14-24V-14", circle(9, -19, 4.8)),
      ]),
      [0, 12],
    ),
  ],
};
