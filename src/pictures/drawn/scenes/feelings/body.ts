import {
  between,
  burst,
  COLOURS,
  FACES,
  glow,
  mirrored,
  oval,
  place,
  ripples,
  shift,
  snores,
  sun,
  type Drawings,
  type Point,
} from "../../kit";
import { sandwich } from "../home/foodProps";
import { bucket } from "../play/toys";
import { bothArms, handOnTummy } from "./gestures";
import {
  bolt,
  droplet,
  plaster,
  shivers,
  snowflake,
  swirl,
  thoughtCloud,
  weatherGauge,
} from "./moodMarks";

export const BODY_FEELINGS: Drawings = {
  "too-loud": ({ child }) => {
    const kid = child({ pose: "bust", face: "wincing" });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEar, -4, 5),
          hand: "flat",
          angle: 4,
          flipThumb: true,
          elbow: shift(kid.leftShoulder, -19, 15),
        },
        right: {
          to: shift(kid.rightEar, 4, 5),
          hand: "flat",
          angle: -4,
          flipThumb: true,
          elbow: shift(kid.rightShoulder, 19, 15),
        },
      }),
      burst(kid.leftEar, -68, 18, COLOURS.red),
      burst(kid.rightEar, 68, 18, COLOURS.red),
    ];
  },

  tired: ({ child }) => {
    const kid = child({ pose: "bust", face: { ...FACES.tired, mouth: "wide" }, tilt: -10 });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEye, -11, 9),
          elbow: shift(kid.leftShoulder, -16, 15),
          hand: "fist",
          angle: 25,
        },
      }),
      place(snores(), shift(kid.rightEar, 13, -2), { scale: 1.5 }),
    ];
  },

  "feel-sick": ({ child }) => {
    const kid = child({ pose: "close-up", face: "sick", tilt: 7 });
    const pail: Point = [36, kid.base + 6];
    return [
      kid.draw({
        between: kid.onHead(glow(COLOURS.leaf, 0.3, oval(0, 8, 27, 23))),
        left: handOnTummy(kid),
        right: {
          to: shift(pail, 19, -29),
          elbow: shift(kid.rightShoulder, 20, 18),
          hand: "grip",
          angle: -70,
          holds: place(bucket(COLOURS.blue), pail, { scale: 0.92 }),
        },
      }),
      place(swirl(), shift(kid.leftEar, -20, -16), { scale: 1.2 }),
      place(swirl(), shift(kid.rightEar, 21, -20), { angle: 150 }),
    ];
  },

  hurt: ({ child, look }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.wincing, tears: true }, tilt: -6 });
    const elbow = shift(kid.rightShoulder, 17, 25);
    const palm = shift(elbow, 18, -33);
    // A headscarf comes with long sleeves, so that child's plaster goes on the hand.
    const covered = look.hairStyle === "headscarf";
    const sore = between(elbow, palm, covered ? 0.95 : 0.46);
    return [
      kid.draw({
        left: {
          to: shift(elbow, -23, 1),
          elbow: shift(kid.leftShoulder, -1, 26),
          hand: "point",
          angle: 76,
        },
        right: { to: palm, elbow, hand: covered ? "open" : "relaxed" },
      }),
      [72, -18].map((angle) => place(plaster(), sore, { angle, scale: covered ? 0.6 : 0.72 })),
      burst(sore, 105, 16, COLOURS.red, 10),
      place(bolt(), shift(palm, 8, -32), { angle: 15 }),
    ];
  },

  hungry: ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "worried", mouth: "slant" },
      gaze: [1, -0.8],
      tilt: -5,
    });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(kid.tummy, side * 13, -2),
          elbow: shift(shoulder, side * 15, 20),
          hand: "flat",
          angle: side * -100,
        })),
      ),
      !kid.inWheelchair && mirrored(ripples(shift(kid.tummy, 22, -5), 90, 24, COLOURS.orange)),
      place(
        thoughtCloud(place(sandwich(), [0, -2], { scale: 0.78 })),
        shift(kid.rightEar, 45, -30),
        { scale: 1.1 },
      ),
    ];
  },

  "feel-hot": ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.hot, mouth: "wail" }, tilt: -6 });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEar, 3, -11),
          elbow: shift(kid.leftShoulder, -27, -11),
          hand: "flat",
          angle: 62,
        },
      }),
      place(droplet(3.6), shift(kid.rightEar, -5, -9)),
      place(droplet(3.6), shift(kid.rightEar, 8, 19), { angle: -25 }),
      place(sun(), shift(kid.rightEar, 35, -27), { scale: 1.1 }),
      place(weatherGauge(COLOURS.red, 1), [66, kid.base], { scale: 0.92 }),
    ];
  },

  "feel-cold": ({ child }) => {
    const kid = child({ pose: "close-up", face: "cold" });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * -33, 10),
          elbow: shift(shoulder, side * 3, 26),
          hand: "relaxed",
          holds: [],
        })),
      ),
      mirrored(
        place(shivers(COLOURS.blue), shift(kid.rightShoulder, kid.inWheelchair ? 36 : 20, 12)),
      ),
      place(snowflake(), shift(kid.rightEar, 26, -24), { scale: 1.1 }),
      place(snowflake(), shift(kid.leftEar, -23, -12), { scale: 0.8, angle: 15 }),
    ];
  },
};
