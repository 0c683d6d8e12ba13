import {
  COLOURS,
  mirrored,
  OUTFITS,
  place,
  shift,
  tube,
  type Drawings,
  type Point,
} from "../../kit";
import { exerciseMat } from "../calm/comfortProps";
import { bothArms } from "../feelings/gestures";
import { climbingHold, climbingWall, gymRing } from "./gameProps";

const { blue } = COLOURS;

export const APPARATUS_PLAY: Drawings = {
  "climbing-wall": ({ child, wheelchair }) => {
    const kid = wheelchair
      ? child({ pose: "sit-side", face: "happy", at: [-18, 0], gaze: [1, -1] })
      : child({
          pose: "jump",
          face: "happy",
          at: [0, -22],
          turn: 0.4,
          gaze: [0.8, -1],
          ownSeat: true,
          feet: [
            [-26, -34],
            [40, -68],
          ],
        });
    const high = shift(kid.rightShoulder, 36, -38);
    const low = shift(kid.leftShoulder, -44, -20);
    const footholds = wheelchair ? [] : [shift(kid.leftFoot, -4, 13), shift(kid.rightFoot, 5, 13)];
    const height = wheelchair ? 222 : 256;
    const spare: Point[] = [
      [-72, 52],
      [72, 22],
      [76, 70],
      [78, 124],
      [-76, 146],
      [-50, 18],
      [14, 16],
    ];
    const lowest: Point[] = [
      [-72, -30],
      [74, -30],
    ];
    const others = [...spare.map(([x, y]): Point => [x, y - height]), ...lowest];
    return [
      climbingWall(height),
      [shift(high, 2, -9), shift(low, -3, -9), ...footholds, ...others].map(climbingHold),
      kid.draw({
        left: { to: low, hand: "grip", angle: -15 },
        right: { to: high, hand: "grip", angle: 15 },
      }),
    ];
  },

  gymnastics: ({ child, style, wheelchair }) => {
    const [stride, feetY] = style === "realistic" ? [80, -76] : [64, -62];
    const kid = wheelchair
      ? child({ pose: "sit", face: "happy", turn: 0.3 })
      : child({
          pose: "jump",
          face: "happy",
          outfit: { ...OUTFITS.day, shoes: null },
          ownSeat: true,
          feet: [
            [-stride, feetY],
            [stride, feetY],
          ],
        });
    const top = kid.crown[1] - 26;
    const arms = bothArms(kid, (shoulder, side) => ({
      to: shift(shoulder, side * 40, -30),
      hand: "grip",
      angle: side * 15,
    }));
    return [
      mirrored(tube(blue, 7, `M104 0V${top}`)),
      place(exerciseMat(228), [0, 6]),
      [arms.left.to, arms.right.to].map((hand) => gymRing(shift(hand, 0, -3), top)),
      tube(blue, 8, `M-108 ${top}H108`),
      kid.draw(arms),
    ];
  },
};
