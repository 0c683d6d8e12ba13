import {
  aim,
  basin,
  blank,
  bubble,
  COLOURS,
  edged,
  fine,
  foam,
  line,
  pictogramOnly,
  place,
  shift,
  solid,
  sparkle,
  tap,
  through,
  toothbrush,
  xy,
  type Drawings,
} from "../../kit";
import { droplets, flossBox, glassOfWater } from "./props";

export const TEETH: Drawings = {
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

  "rinse-spit": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "raised", mouth: "blow" },
      gaze: [-0.7, 1],
      turn: -0.8,
      tilt: -8,
      at: [4, 0],
    });
    const rim = kid.base + 2;
    const hand = shift(kid.rightShoulder, 37, 12);
    const spit = "M0 0Q-20 4-26 22Q-27 30-21 30Q-16 30-16 23Q-14 10 0 2Z";
    return kid.draw({
      between: [
        place(basin(), [-8, rim], { scale: 1.1 }),
        place(tap(), [-60, rim - 1], { scale: 0.72 }),
        place(edged(solid(COLOURS.water, spit)), shift(kid.mouth, -1, 2)),
        droplets([-29, rim - 7], [-19, rim - 16]),
      ],
      right: {
        to: hand,
        hand: "grip",
        angle: 70,
        holds: place(glassOfWater(), shift(hand, 3, 7), { scale: 1.05 }),
      },
    });
  },

  floss: ({ child }) => {
    const kid = child({ pose: "close-up", face: "teeth" });
    const [left, right] = [shift(kid.mouth, -45, 14), shift(kid.mouth, 45, 14)];
    const thread = through(shift(left, 6, -8), shift(kid.mouth, 0, 1), shift(right, -6, -8));
    const spare = `M${xy(shift(right, 4, -4))}C68-104 56-88 62-78`;
    return [
      kid.draw({
        left: {
          to: left,
          hand: "pinch",
          angle: 20,
          elbow: shift(kid.leftShoulder, -17, 20),
          holds: [
            fine(line(COLOURS.blue, 2, thread, spare)),
            pictogramOnly(blank(line(COLOURS.white, 3.6, thread))),
            line(COLOURS.white, 0.9, thread, spare),
          ],
        },
        right: {
          to: right,
          hand: "pinch",
          angle: -20,
          elbow: shift(kid.rightShoulder, 17, 20),
          holds: [],
        },
      }),
      place(flossBox(), [60, kid.base + 1]),
    ];
  },
};
