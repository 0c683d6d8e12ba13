import {
  COLOURS,
  cup,
  drop,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  place,
  shift,
  solid,
  tube,
  xy,
  type Art,
  type Drawings,
} from "../../kit";

const { red, orange, yellow, navy, water, brown, white } = COLOURS;

/** Afloat on the origin, 44 tall. */
const toyBoat = (): Art => [
  line(brown, 2, "M0-8V-43"),
  solid(white, "M1-42L20-14H1Z"),
  inked(solid(yellow, "M-21-10H23L15 2H-14Z")),
];

/** Stands on legs, so that it is not taken for a bath. The middle of its surface is the origin. */
const waterTray = (): Art => [
  groundShadow(0, 140, 80),
  mirrored(solid(navy, "M46 26H57L60 80H50Z")),
  solid(lighter(red, 0.2), oval(0, 0, 76, 16)),
  solid(water, oval(0, 1, 69, 12)),
  solid(red, "M-76 0C-70 19 70 19 76 0L70 26C60 40-60 40-70 26Z"),
  line(white, 2.6, "M-48 24q6 6 12 1t12 1t12 1t12 0t12 0t12-1t12-1t12-1"),
  fine(line(lighter(water, 0.6), 1.6, "M-10 3q5 4 10 0t10 0")),
];

export const WATER_PLAY: Drawings = {
  "water-play": ({ child }) => {
    const kid = child({ pose: "stand-side", face: "happy", gaze: [1, 0.7] });
    const level = -60;
    const hand = shift(kid.rightShoulder, 43, -2);
    const pouring = [
      tube(water, 7, `M${xy(shift(hand, 19, -1))}q10 8 6 ${level - hand[1] + 2}`),
      place(cup(orange, water), shift(hand, -5, -12), { angle: 108, scale: 1.2 }),
    ];
    return [
      place(waterTray(), [104, level], { scale: 0.75 }),
      kid.draw({ right: { to: hand, hand: "grip", angle: 25, holds: pouring } }),
      place(toyBoat(), [128, level + 4], { scale: 1.05 }),
      inked(solid(water, drop(100, level - 22, 4.4), drop(66, level - 17, 4))),
    ];
  },
};
