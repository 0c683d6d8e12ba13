import {
  aim,
  arrow,
  basin,
  bubble,
  COLOURS,
  fine,
  foam,
  hairbrush,
  line,
  place,
  shift,
  sparkle,
  tap,
  toothbrush,
  type Drawings,
} from "../../kit";

export const HYGIENE: Drawings = {
  "brush-teeth": ({ child }) => {
    const kid = child({ pose: "bust", face: "teeth", tilt: -3 });
    const hand = shift(kid.mouth, 39, 9);
    return [
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: -8,
          holds: aim(toothbrush(), hand, shift(kid.mouth, 0, 5), { flip: true }),
        },
        between: fine(foam(...shift(kid.mouth, -9, 5), 3, 2.4)),
      }),
      bubble(...shift(kid.leftEar, -16, -2), 4.5),
      fine(bubble(...shift(kid.leftEar, -20, -14), 2.8)),
      sparkle(...shift(kid.rightEar, 19, -14), 7),
    ];
  },

  "brush-hair": ({ child }) => {
    const kid = child({ pose: "bust", tilt: -6, gaze: [0.6, -0.4] });
    const hand = shift(kid.rightEar, 17, -8);
    return [
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          elbow: "out",
          holds: place(hairbrush(), hand, { angle: -40 }),
        },
      }),
      arrow(shift(kid.crown, 32, -6), shift(hand, 17, -12), COLOURS.green, 12, 3.4),
    ];
  },

  "wash-hands": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [-0.6, 1], turn: -0.3, at: [6, 0] });
    const rim = kid.base + 6;
    const hands = shift([0, rim], -25, -19);
    return [
      kid.draw({
        between: [
          place(basin(), [-22, rim], { scale: 1.15 }),
          line(COLOURS.water, 2.6, `M-40 ${rim - 40}v39M-35 ${rim - 40}v39`),
          place(tap(), [-70, rim - 1], { scale: 1.16 }),
        ],
        left: {
          to: shift(hands, -1, 1),
          hand: "flat",
          angle: -125,
          elbow: shift(kid.leftShoulder, -1, 15),
        },
        right: { to: shift(hands, 11, 3), hand: "open", angle: -80 },
      }),
      fine(foam(...shift(hands, 0, 12), 9, 3.6), bubble(...shift(hands, 24, 15), 3.4)),
      bubble(-48, rim - 78, 6),
      bubble(-62, rim - 86, 3.8),
    ];
  },
};
