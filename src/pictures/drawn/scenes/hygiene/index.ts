import { aim, basin, box, bubble, COLOURS, foam, hairbrush, place, ripples, shift, solid, sparkle, tap, toothbrush, type Drawings } from "../../kit";

export const HYGIENE: Drawings = {
"brush-teeth": ({ child }) => {
  const kid = child({ pose: "bust", face: "teeth", tilt: -3 });
  const hand = shift(kid.mouth, 36, 8);
  return [
    kid.draw({
      right: { to: hand, hand: "grip", angle: -8, holds: aim(toothbrush(), hand, shift(kid.mouth, 0, 7), { flip: true }) },
      between: foam(...shift(kid.mouth, -9, 5), 3.6, 2.8),
    }),
    bubble(...shift(kid.leftEar, -12, 16), 4.5),
    bubble(...shift(kid.leftEar, -17, 3), 2.8),
    sparkle(...shift(kid.rightEar, 19, -14), 7),
  ];
},

"brush-hair": ({ child }) => {
  const kid = child({ pose: "bust", tilt: -6, gaze: [0.6, -0.4] });
  const hand = shift(kid.rightEar, 20, -9);
  return [
    kid.draw({ right: { to: hand, hand: "grip", elbow: "out", holds: place(hairbrush(), hand, { angle: -32 }) } }),
    ripples(kid.face, 48, 62),
  ];
},

"wash-hands": ({ child }) => {
  const kid = child({ pose: "close-up", face: "busy", gaze: [-0.6, 1], turn: -0.3, at: [14, 0] });
  const rim = kid.base + 4;
  const hands = shift([-14, rim], 0, -17);
  return [
    kid.draw({
      between: [
        place(basin(), [-4, rim], { scale: 1.12 }),
        solid(COLOURS.water, box(-27, rim - 40, 7, 42, 3)),
        place(tap(), [-53, rim - 2], { scale: 1.06 }),
      ],
      left: { to: shift(hands, -1, 1), hand: "flat", angle: -115, elbow: shift(kid.leftShoulder, 0, 19) },
      right: { to: shift(hands, 9, 3), hand: "open", angle: -75 },
    }),
    foam(...shift(hands, 2, 12), 9, 3.6),
    bubble(...shift(hands, -23, 2), 4),
    bubble(...shift(hands, 24, 13), 3.4),
    bubble(-38, rim - 66, 5.5),
    bubble(-50, rim - 76, 3.4),
  ];
},
};
