import {
  aim,
  between,
  blank,
  bubble,
  capsule,
  COLOURS,
  drop,
  fine,
  flatten,
  foam,
  inked,
  line,
  patch,
  pictogramOnly,
  place,
  shift,
  sparkle,
  through,
  toothbrush,
  xy,
  type Drawings,
  type Point,
} from "../../kit";
import { flossBox, glassOfWater, washstand } from "./props";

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
    const rim = kid.base + 8;
    const hand = shift(kid.rightShoulder, 37, 12);
    const brushHand = shift(kid.leftShoulder, -42, -14);
    const splash: Point = [-16, rim];
    const lips = shift(kid.mouth, -1, 3);
    // A short spurt that breaks into drops, as a full stream reads as being sick.
    const spurt = [
      capsule(lips, shift(lips, -6, 11), 0.8, 2.6),
      drop(...between(lips, splash, 0.5), 3),
      drop(...shift(between(lips, splash, 0.76), -2, 0), 3),
    ];
    const rinsing = kid.draw({
      between: place(washstand(0.6), [-10, rim]),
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
    return [
      rinsing,
      // A white edge parts the water from the shirt behind it.
      blank(line(COLOURS.white, 2.4, ...spurt)),
      patch(COLOURS.water, ...spurt),
      fine(foam(...splash, 11, 3.4)),
    ];
  },

  floss: ({ child }) => {
    const kid = child({ pose: "close-up", face: "teeth" });
    // A level thread reads as a second mouth, so it drops steeply from between the front teeth.
    const [left, right] = [shift(kid.mouth, -35, 32), shift(kid.mouth, 35, 32)];
    const thread = through(shift(left, 3, -2), shift(kid.mouth, 0, 1), shift(right, -3, -2));
    const spare = `M${xy(right)}C50-98 66-98 66-78`;
    return [
      kid.draw({
        left: {
          to: left,
          hand: "grip",
          angle: 15,
          elbow: shift(kid.leftShoulder, -20, 29),
          holds: [
            fine(line(COLOURS.blue, 2, thread, spare)),
            pictogramOnly(blank(line(COLOURS.white, 5, thread)), line(COLOURS.blue, 2.2, thread)),
            line(COLOURS.white, 0.9, thread, spare),
          ],
        },
        right: {
          to: right,
          hand: "grip",
          angle: -15,
          elbow: shift(kid.rightShoulder, 20, 29),
          holds: [],
        },
      }),
      place(flossBox(), [66, kid.base + 1]),
    ];
  },
};
