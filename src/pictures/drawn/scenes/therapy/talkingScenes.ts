import {
  arrow,
  blank,
  box,
  circle,
  COLOURS,
  FACES,
  inked,
  line,
  patch,
  place,
  questionMark,
  restyle,
  ripples,
  shift,
  solid,
  speechBubble,
  tableTop,
  tick,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";
import { brightIdea, talker } from "./sessionProps";

const words = (flip = false): Art => [
  place(speechBubble(), [0, 0], { flip }),
  line(COLOURS.blue, 3.2, "M-15-8H15M-15 0H15M-15 8H4"),
];

export const TALKING_SCENES: Drawings = {
  talk: ({ child }) => {
    const kid = child({ pose: "bust", face: "talking", turn: 0.6 });
    return [kid.draw(), place(words(), shift(kid.rightEar, 42, -28), { scale: 1.2 })];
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
          to: shift(kid.tummy, 10, 1),
          hand: "relaxed",
          angle: 90,
          elbow: shift(kid.tummy, -26, -1),
        },
        right: {
          to: shift(kid.chin, 19, 11),
          hand: "point",
          angle: -42,
          elbow: shift(kid.tummy, 29, 0),
        },
      }),
      place(brightIdea(), shift(kid.rightEar, 46, -48), { scale: 1 }),
    ];
  },

  "use-talker": ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.smile, gaze: [1, 0.8] }, turn: 0.5 });
    const device: Point = [62, kid.base - 25];
    return [
      kid.draw({
        between: [place(tableTop(164), [34, kid.base]), place(talker(), device)],
        left: { to: shift(device, -47, 16), hand: "point", angle: 84, elbow: [-18, kid.base - 9] },
        right: { to: [26, kid.base - 8], behind: true },
      }),
      place(words(true), shift(device, 16, -73), { scale: 1.1 }),
    ];
  },

  "all-done": ({ child }) => {
    const kid = child({ pose: "close-up", face: "happy" });
    const badge: Point = [0, kid.base - 6];
    return [
      kid.draw({
        left: { to: shift(kid.leftShoulder, -38, -17), hand: "open", angle: -18 },
        right: { to: shift(kid.rightShoulder, 38, -17), hand: "open", angle: 18 },
      }),
      blank(solid(COLOURS.white, circle(...badge, 31))),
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

  "wave-hello": ({ child, friend }) => {
    const kid = child({ pose: "close-up", face: "happy", turn: 0.7, gaze: [1, 0] });
    const pal = friend({ pose: "close-up", face: "happy", at: [90, 0], turn: -0.7, gaze: [-1, 0] });
    const [hand, otherHand] = [
      shift(kid.leftShoulder, -37, -18),
      shift(pal.rightShoulder, 37, -18),
    ];
    const greeting = [
      solid(
        COLOURS.white,
        box(-30, -21, 60, 42, 16),
        "M-20 16L-24 30L-6 19Z",
        "M20 16L24 30L6 19Z",
      ),
      solid(COLOURS.yellow, circle(0, 0, 15)),
      patch(COLOURS.charcoal, circle(-5, -4, 2), circle(5, -4, 2)),
      line(COLOURS.charcoal, 2, "M-7 3q7 8 14 0"),
    ];
    return [
      pal.draw({ right: { to: otherHand, hand: "open", angle: 12 } }),
      kid.draw({ left: { to: hand, hand: "open", angle: -12 } }),
      ripples(hand, -30, 21),
      ripples(otherHand, 30, 21),
      place(greeting, [45, -205], { scale: 1.1 }),
      arrow([-20, -36], [38, -36], COLOURS.green, 0, 6),
      arrow([110, -36], [52, -36], COLOURS.green, 0, 6),
    ];
  },
};
