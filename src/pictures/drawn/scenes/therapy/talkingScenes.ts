import {
  arrow,
  backpack,
  blank,
  circle,
  COLOURS,
  FACES,
  inked,
  line,
  patch,
  place,
  questionMark,
  restyle,
  shift,
  solid,
  speechBubble,
  tableTop,
  tick,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";
import { besideHead, waving } from "../feelings/gestures";
import { thoughtCloud } from "../feelings/moodMarks";
import { floorStrip } from "../floor";
import { lightBulb, talker } from "./sessionProps";

const words = (flip = false): Art => [
  place(speechBubble(), [0, 0], { flip }),
  line(COLOURS.blue, 3.2, "M-15-8H15M-15 0H15M-15 8H4"),
];

export const TALKING_SCENES: Drawings = {
  talk: ({ child }) => {
    const kid = child({ pose: "bust", face: "talking", turn: 0.6 });
    return [kid.draw(), place(words(), besideHead(kid, 44, -24), { scale: 1.2 })];
  },

  think: ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "raised", mouth: "soft", gaze: [1, -1] },
      tilt: -7,
      turn: 0.3,
    });
    return [
      kid.draw({
        left: {
          to: shift(kid.tummy, 5, 0),
          hand: "relaxed",
          angle: 90,
          elbow: shift(kid.tummy, -24, -2),
        },
        right: {
          to: shift(kid.chin, 19, 11),
          hand: "point",
          angle: -42,
          elbow: shift(kid.tummy, 27, -4),
        },
      }),
      place(thoughtCloud(lightBulb()), besideHead(kid, 44, -42), { scale: 1.1 }),
    ];
  },

  "use-talker": ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.smile, gaze: [1, 0.8] }, turn: 0.5 });
    const device: Point = [62, kid.base - 25];
    return [
      kid.draw({
        between: [place(tableTop(164), [34, kid.base]), place(talker(), device)],
        left: { to: shift(device, -47, 16), hand: "point", angle: 84, elbow: [-14, kid.base - 12] },
        right: { to: [26, kid.base - 8], behind: true },
      }),
      place(words(true), shift(device, 16, -73), { scale: 1.1 }),
    ];
  },

  "all-done": ({ child }) => {
    const kid = child({ pose: "close-up", face: "happy" });
    const badge: Point = besideHead(kid, 38, -54);
    return [
      kid.draw({
        left: { to: shift(kid.leftShoulder, -38, -17), hand: "open", angle: -18 },
        right: { to: shift(kid.rightShoulder, 38, -17), hand: "open", angle: 18 },
      }),
      inked(solid(COLOURS.green, circle(...badge, 28))),
      place(blank(restyle(tick(), { colour: COLOURS.white })), badge, { scale: 1.3 }),
    ];
  },

  "ask-help": ({ child, adult }) => {
    const kid = child({
      pose: "close-up",
      face: { eyes: "open", brows: "worried", mouth: "talk" },
      turn: 0.7,
      gaze: [1, -0.6],
    });
    const grownUp = adult({
      pose: "close-up",
      at: [114, 0],
      turn: -0.7,
      tilt: -7,
      gaze: [-1, 0.6],
    });
    const bubbleAt = shift(kid.crown, 46, -34);
    return [
      grownUp.draw({ left: { to: [64, -68], hand: "flat", angle: -88, elbow: [90, -72] } }),
      kid.draw({ right: { to: [50, -96], hand: "open", angle: 35 } }),
      place(speechBubble(), bubbleAt, { scale: 1.25 }),
      place(questionMark(COLOURS.red), bubbleAt, { scale: 1.1 }),
    ];
  },

  "wave-hello": ({ child }) => {
    const kid = child({ pose: "close-up", face: "happy", tilt: 6 });
    const { arm, marks } = waving(kid, -1);
    const greeting = [
      place(speechBubble(), [0, 0], { flip: true }),
      solid(COLOURS.yellow, circle(0, 0, 13)),
      patch(COLOURS.charcoal, circle(-4.4, -3.6, 1.8), circle(4.4, -3.6, 1.8)),
      line(COLOURS.charcoal, 1.8, "M-6 3q6 7 12 0"),
    ];
    return [
      kid.draw({
        left: arm,
        right: {
          to: shift(kid.tummy, 24, 2),
          elbow: shift(kid.rightShoulder, 20, 16),
          hand: "fist",
        },
      }),
      marks,
      place(greeting, besideHead(kid, -30, -62)),
    ];
  },

  "wave-goodbye": ({ child, friend, wheelchair }) => {
    const kid = child({ pose: "stand", face: "talking", turn: 0.7, gaze: [1, 0] });
    const pal = friend({ pose: "walk", turn: -0.6, gaze: [-1, 0] });
    const [wave, reply] = [waving(kid, 1), waving(pal, -1)];
    const leaving = pal.draw({
      behind: place(backpack(), shift(pal.tummy, -25, -4)),
      left: reply.arm,
    });
    return [
      floorStrip(COLOURS.leaf, wheelchair ? -60 : -44, 206),
      place(leaving, [156, 0], { scale: 0.8 }),
      arrow([126, -176], [202, -176], COLOURS.green, 0, 7),
      kid.draw({ right: wave.arm }),
      wave.marks,
    ];
  },
};
