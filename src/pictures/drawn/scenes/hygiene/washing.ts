import { bubble, COLOURS, fine, foam, line, place, shift, type Drawings } from "../../kit";
import { droplets, flannel, towelRail, washstand } from "./props";

export const WASHING: Drawings = {
  "wash-hands": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [-0.6, 1], turn: -0.3, at: [6, 0] });
    const rim = kid.base + 6;
    const hands = shift([0, rim], -25, -19);
    return [
      kid.draw({
        between: [
          place(washstand(1.16), [-16, rim]),
          line(COLOURS.water, 2.6, `M-40 ${rim - 38}v38M-35 ${rim - 38}v38`),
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

  "dry-hands": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: "busy",
      gaze: [-0.8, 0.8],
      turn: -0.5,
      at: [12, 0],
    });
    return [
      kid.draw({
        behind: place(towelRail(), [-62, kid.base - 68]),
        left: { to: [-54, -99], hand: "open", angle: -55 },
        right: {
          to: [-27, -77],
          hand: "open",
          angle: -75,
          elbow: shift(kid.rightShoulder, -22, 20),
        },
      }),
      droplets([-77, -137], [-62, -141], [-47, -137]),
    ];
  },

  "wash-face": ({ child }) => {
    const kid = child({ pose: "close-up", face: "calm", tilt: 4, glassesOff: true });
    const hand = shift(kid.rightCheek, 8, 3);
    return [
      kid.draw({
        between: [
          kid.onHead([foam(-22, 15, 6, 4.6), fine(foam(-4, -10, 7, 3))]),
          place(washstand(0.72), [-6, kid.base + 8]),
          // Under the whole arm, because a cloth that is held would hide the wrist.
          place(flannel(COLOURS.blue), shift(hand, 3, -1), { angle: 20, scale: 0.94 }),
        ],
        right: {
          to: shift(hand, 6, 4),
          elbow: shift(kid.rightShoulder, 24, 12),
          hand: "flat",
          angle: -20,
        },
      }),
      bubble(...shift(kid.leftEar, -20, -6), 6),
      bubble(...shift(kid.rightEar, 22, -20), 5),
      fine(bubble(...shift(kid.leftEar, -18, -21), 3.4)),
      droplets(shift(kid.leftEar, -14, 19), shift(kid.rightEar, 31, -4)),
    ];
  },
};
