import {
  burst,
  capsule,
  COLOURS,
  fine,
  line,
  place,
  shift,
  solid,
  sun,
  type Drawings,
} from "../../kit";
import { besideHead } from "../feelings/gestures";
import { sunCream, tissueBox } from "./props";

const { white, steel } = COLOURS;

export const CARE: Drawings = {
  "blow-nose": ({ child }) => {
    const kid = child({ pose: "bust", face: { eyes: "squeezed", brows: "level", mouth: "soft" } });
    const tissue = [
      solid(
        white,
        "M0-4Q6-4 10 0L23 10Q19 20 15 33Q7 28 1 38Q-6 29-15 33Q-19 20-23 10L-10 0Q-6-4 0-4Z",
      ),
      line(steel, 1, "M-2 3Q-5 14-5 25M3 3Q6 14 6 22"),
    ];
    return [
      kid.draw({
        left: {
          to: shift(kid.nose, -17, 14),
          hand: "flat",
          angle: 30,
          elbow: shift(kid.leftShoulder, -12, 17),
          holds: place(tissue, kid.nose),
        },
        right: {
          to: shift(kid.nose, 17, 14),
          hand: "flat",
          angle: -30,
          elbow: shift(kid.rightShoulder, 12, 17),
          holds: [],
        },
      }),
      burst(kid.rightEar, 70, 17, COLOURS.blue),
      place(tissueBox(), [60, kid.base + 1]),
    ];
  },

  sunscreen: ({ child }) => {
    const kid = child({ pose: "close-up", tilt: -4 });
    const hand = shift(kid.rightShoulder, 37, 22);
    const cream = [
      solid(white, "M-26 12Q-20 8-15 12Q-12 17-18 18Q-25 21-26 12Z"),
      fine(solid(white, capsule([16, 14], [23, 13], 2.6))),
    ];
    return [
      place(sun(), [64, -160], { scale: 1.2 }),
      kid.draw({
        between: kid.onHead(cream),
        left: {
          to: shift(kid.leftCheek, -13, 13),
          hand: "flat",
          angle: 35,
          elbow: shift(kid.leftShoulder, -18, 17),
        },
        right: {
          to: hand,
          hand: "grip",
          angle: 75,
          holds: place(sunCream(), shift(hand, 4, 12)),
        },
      }),
    ];
  },

  "cover-cough": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "squeezed", brows: "raised", mouth: "round" },
      turn: -0.6,
      tilt: -6,
    });
    // The whole arm shows, rising from its shoulder to the mouth and dropping to the other one.
    const elbow = shift(kid.mouth, -2, 7);
    return [
      kid.draw({ right: { to: shift(elbow, -24, 16), hand: "relaxed", angle: -140, elbow } }),
      burst(besideHead(kid, -2, 4), -72, 15, COLOURS.blue, 12),
    ];
  },
};
