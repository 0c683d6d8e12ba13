import {
  arrow,
  breeze,
  COLOURS,
  FACES,
  fine,
  finger,
  lighter,
  line,
  mirrored,
  place,
  shift,
  type Drawings,
} from "../../kit";
import { besideHead, bothArms } from "../feelings/gestures";
import { earDefenders, exerciseMat, squashedBall } from "./comfortProps";
import { eyeClosing, quietSign, tenBubble } from "./signs";

export const STRATEGIES: Drawings = {
  "deep-breaths": ({ child }) => {
    const kid = child({ pose: "close-up", face: "blowing", turn: 1, tilt: -4 });
    return [
      kid.draw({
        left: { to: shift(kid.chest, 0, 1), hand: "flat", angle: 65 },
        right: { to: shift(kid.tummy, 2, 2), hand: "flat", angle: -90 },
      }),
      place(breeze(), shift(kid.mouth, 24, 7), { angle: 10, scale: 1.1 }),
    ];
  },

  "count-to-ten": ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.calm, mouth: "talk" } });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 33, -15),
          elbow: shift(shoulder, side * 23, 15),
          hand: "open",
          angle: side * 8,
        })),
      ),
      place(tenBubble(), besideHead(kid, 44, -70)),
    ];
  },

  "wear-headphones": ({ child, look, style }) => {
    const kid = child({ pose: "bust", face: "content" });
    const top = look.hairStyle === "coily" ? -52 : look.hairStyle === "bald" ? -36 : -42;
    return [kid.draw(), kid.onHead(earDefenders(top, style === "realistic" ? 28 : 31))];
  },

  "squeeze-ball": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy" });
    const middle = shift(kid.chest, 0, 11);
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(middle, side * 23, 1),
          elbow: shift(shoulder, side * 19, 24),
          hand: "grip",
          angle: side * -70,
          holds: side < 0 ? place(squashedBall(), middle) : [],
        })),
      ),
      mirrored(arrow(shift(middle, 68, -2), shift(middle, 45, -2), COLOURS.red)),
    ];
  },

  stretch: ({ child, wheelchair }) => {
    const kid = child({
      pose: wheelchair ? "close-up" : "floor",
      face: "calm",
      lean: wheelchair ? 10 : 20,
      tilt: 18,
    });
    const hand = shift(kid.leftShoulder, wheelchair ? -11 : -6, -53);
    return [
      !wheelchair && place(exerciseMat(136), [8, 0]),
      kid.draw({
        left: { to: hand, elbow: shift(kid.leftShoulder, -16, -24), hand: "flat", angle: 36 },
        right: wheelchair
          ? { to: shift(kid.tummy, 19, 0), elbow: shift(kid.rightShoulder, 19, 13), hand: "fist" }
          : { to: shift(kid.rightShoulder, 16, 42), hand: "flat", angle: 130, elbow: "out" },
      }),
      arrow(shift(hand, -30, 18), shift(hand, 28, -38), COLOURS.green, 30),
    ];
  },

  "quiet-voice": ({ child, look }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "raised", mouth: "smile" },
    });
    return [
      kid.draw({
        right: {
          to: shift(kid.mouth, 4.6, 13),
          elbow: shift(kid.rightShoulder, 3, 21),
          hand: "point",
          angle: 0,
          holds: [],
        },
      }),
      // A lit edge parts the finger from a dark face.
      look.deepSkin &&
        fine(
          line(
            lighter(look.skin, 0.4),
            0.9,
            finger(shift(kid.mouth, 0, 7), shift(kid.mouth, 0, -2), 2.2),
          ),
        ),
      place(quietSign(), besideHead(kid, 46, -14)),
    ];
  },

  "close-eyes": ({ child }) => {
    const kid = child({ pose: "bust", face: "calm" });
    return [kid.draw(), place(eyeClosing(), besideHead(kid, 36, -4), { scale: 0.95 })];
  },
};
