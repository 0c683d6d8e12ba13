import {
  burst,
  circle,
  COLOURS,
  FACES,
  fine,
  glow,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  ripples,
  shift,
  snores,
  sun,
  type Drawings,
  type Point,
} from "../../kit";
import { roundSign } from "../calm/signs";
import { sandwich } from "../home/foodProps";
import { bucket } from "../play/toys";
import { besideHead, bothArms, handOnTummy } from "./gestures";
import {
  droplet,
  plaster,
  shivers,
  snowflake,
  swirl,
  temperatureGauge,
  thoughtCloud,
} from "./moodMarks";

export const BODY_FEELINGS: Drawings = {
  "too-loud": ({ child }) => {
    const kid = child({ pose: "bust", face: "wincing" });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(side < 0 ? kid.leftEar : kid.rightEar, side * 4, 6),
          elbow: shift(shoulder, side * 25, 2),
          hand: "flat",
          angle: side * -10,
          flipThumb: true,
        })),
      ),
      [-1, 1].map((side) => burst(besideHead(kid, side, -2), side * 68, 19, COLOURS.red, 11)),
    ];
  },

  tired: ({ child }) => {
    const kid = child({ pose: "bust", face: { ...FACES.tired, mouth: "wide" }, tilt: -10 });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEye, -11, 9),
          elbow: shift(kid.leftShoulder, -17, 9),
          hand: "fist",
          angle: 25,
        },
      }),
      place(snores(), besideHead(kid, 13, -2), { scale: 1.5 }),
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
      place(swirl(), besideHead(kid, -20, -16), { scale: 1.2 }),
      place(swirl(), besideHead(kid, 21, -20), { angle: 150 }),
    ];
  },

  hurt: ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.wincing, tears: true }, tilt: -6 });
    const elbow = shift(kid.rightShoulder, 15, 23);
    const palm = shift(elbow, 24, -21);
    const crossed = [45, -45].map((angle) => place(plaster(), [0, 0], { angle, scale: 1.4 }));
    return [
      kid.draw({
        left: {
          to: shift(elbow, -19, 1),
          elbow: shift(kid.leftShoulder, 2, 25),
          hand: "point",
          angle: 76,
        },
        right: { to: palm, elbow, hand: "open", angle: 35 },
      }),
      fine(place(plaster(), palm, { angle: 5, scale: 0.52 })),
      burst(palm, 125, 15, COLOURS.red, 10),
      place(roundSign(26, crossed), besideHead(kid, 38, -22)),
    ];
  },

  hungry: ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "worried", mouth: "slant" },
      gaze: [1, -0.8],
      tilt: -5,
    });
    // A sandwich this small is only stripes in black and white.
    const food = [
      fine(place(sandwich(), [0, -2], { scale: 0.78 })),
      pictogramOnly(
        line(COLOURS.charcoal, 2, circle(0, 0, 9), "M-20-11v5q0 4 3 4t3-4v-5M-17-11V12M16-11V12"),
        patch(COLOURS.charcoal, "M16-12Q22-6 21 2H16Z"),
      ),
    ];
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
      place(thoughtCloud(food), besideHead(kid, 45, -30), {
        scale: 1.1,
      }),
    ];
  },

  "feel-hot": ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.hot, mouth: "wail" }, tilt: -6 });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEar, 3, -11),
          elbow: shift(kid.leftShoulder, -24, -16),
          hand: "flat",
          angle: 62,
        },
      }),
      place(droplet(3.6), shift(kid.rightEar, -5, -9)),
      place(droplet(3.6), shift(kid.rightEar, 8, 19), { angle: -25 }),
      place(sun(), besideHead(kid, 35, -27), { scale: 1.1 }),
      place(temperatureGauge(), [66, kid.base], { scale: 0.92 }),
    ];
  },

  "feel-cold": ({ child }) => {
    const kid = child({ pose: "close-up", face: "cold" });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * -31, 10),
          elbow: shift(shoulder, side * -1, 25),
          hand: "relaxed",
          holds: [],
        })),
      ),
      mirrored(
        place(shivers(COLOURS.blue), shift(kid.rightShoulder, kid.inWheelchair ? 36 : 20, 12)),
      ),
      place(snowflake(), besideHead(kid, 26, -24), { scale: 1.1 }),
      place(snowflake(), besideHead(kid, -23, -12), { scale: 0.8, angle: 15 }),
    ];
  },
};
