import {
  aim,
  basin,
  blank,
  bubble,
  COLOURS,
  fine,
  flatten,
  foam,
  inked,
  line,
  pictogramOnly,
  place,
  shift,
  sparkle,
  tap,
  through,
  toothbrush,
  xy,
  type Drawings,
  type Point,
} from "../../kit";
import { flossBox, glassOfWater } from "./props";

export const TEETH: Drawings = {
  "brush-teeth": ({ child, look }) => {
    const kid = child({ pose: "bust", face: "teeth", tilt: -3 });
    // A white handle is lost on a white face in the pictogram.
    const brush = flatten(toothbrush()).map((part) =>
      part.colour === COLOURS.red && !look.deepSkin ? inked(part) : part,
    );
    const hand = shift(kid.mouth, 39, 9);
    return [
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: -8,
          holds: aim(brush, hand, shift(kid.mouth, 0, 5), { flip: true }),
        },
        between: fine(foam(...shift(kid.mouth, -9, 5), 3, 2.4)),
      }),
      fine(
        bubble(...shift(kid.leftEar, -16, -2), 4.5),
        bubble(...shift(kid.leftEar, -20, -14), 2.8),
      ),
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
    const brushHand = shift(kid.leftShoulder, -42, -6);
    const splash: Point = [-24, rim];
    const jet = (dx: number): string =>
      `M${xy(shift(kid.mouth, -2, 3))}Q${xy(shift(kid.mouth, dx - 17, 16))} ${xy(shift(splash, dx, -10))}`;
    return kid.draw({
      between: [
        place(basin(), [-8, rim], { scale: 1.1 }),
        fine(place(tap(), [-60, rim - 1], { scale: 0.5 })),
        line(COLOURS.water, 2.4, jet(-4), jet(4)),
        fine(foam(...splash, 11, 3.4)),
      ],
      left: {
        to: brushHand,
        hand: "grip",
        angle: -70,
        holds: place(toothbrush(), brushHand, { angle: -10, scale: 0.9 }),
      },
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
