import {
  blank,
  burst,
  capsule,
  COLOURS,
  fine,
  line,
  OUTFITS,
  patch,
  pictogramOnly,
  place,
  shift,
  solid,
  sun,
  type Drawings,
  type Point,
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

  "cover-cough": ({ child, look, wheelchair }) => {
    const kid = child({
      pose: "bust",
      face: { eyes: "squeezed", brows: "raised", mouth: "flat" },
      // A bare arm is lost against the face.
      outfit: { ...OUTFITS.day, cut: "jumper" },
      turn: 1,
      tilt: 14,
    });
    // The elbow juts out beside the body, so the arm is seen to rise from its own shoulder.
    const elbow: Point = [kid.rightShoulder[0] + 15, kid.mouth[1] + 4];
    // Under the sleeve, the outline of the chin or collar would pass for a mouth.
    const chin = capsule(shift(kid.neck, -4, 3), shift(kid.neck, 12, 0), 7.5);
    return [
      kid.draw({
        between: look.hairStyle !== "headscarf" && pictogramOnly(blank(patch(white, chin))),
        right: { to: shift(elbow, -39, 1), hand: "relaxed", angle: -108, elbow },
      }),
      burst(besideHead(kid, 0, wheelchair ? -10 : 6), 84, 18, COLOURS.blue, 13),
    ];
  },
};
