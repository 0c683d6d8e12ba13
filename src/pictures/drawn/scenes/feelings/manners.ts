import {
  arrow,
  ball,
  blank,
  box,
  burst,
  capsule,
  COLOURS,
  cutBelow,
  edged,
  fine,
  heart,
  INK,
  inked,
  line,
  looseHand,
  mirrored,
  PAPER,
  patch,
  place,
  questionMark,
  restyle,
  shift,
  solid,
  speechBubble,
  teddy,
  through,
  times,
  towards,
  type Art,
  type Drawings,
  type Stage,
} from "../../kit";
import { roundSign } from "../calm/signs";
import { besideHead } from "./gestures";

const { red, yellow, green, white, steel } = COLOURS;

/** Centred on the origin, 80 across, with a raised hand in place of a word. */
function stopSign(): Art {
  const octagon = (radius: number): string =>
    `${through(...times(8, (index) => towards([0, 0], index * 45 + 22.5, radius)))}Z`;
  const fingers = [-20, -25, -22, -15].map((top, index) =>
    capsule([index * 7.6 - 8.6, 4], [index * 7.6 - 8.6, top], 3.2),
  );
  return [
    inked(solid(red, octagon(44))),
    fine(line(white, 2, octagon(39))),
    blank(
      patch(
        white,
        ...fingers,
        "M-11.8-1H17.4V10C17.4 30-8 30-11.8 16Z",
        capsule([-7, 17], [-20, 1], 5, 3.2),
      ),
    ),
  ];
}

/** Centred on the origin, 40 wide. */
const present = (): Art => [
  mirrored(inked(solid(red, "M0-15C4-31 20-27 14-18Q11-14 0-15Z"))),
  solid(yellow, box(-18, -8, 36, 27, 2)),
  edged(solid(yellow, box(-21, -15, 42, 10, 2))),
  patch(red, box(-3.6, -15, 7.2, 34)),
];

/** An open hand with a heart on its palm, centred on the origin, 80 across. */
const kindHandSign = (look: Stage["look"]): Art =>
  roundSign(
    40,
    place(cutBelow(8, looseHand(look, "open")), [1, 10], { scale: 2.6 }),
    place(restyle(heart(), { print: look.deepSkin ? PAPER : INK }), [1, 12], { scale: 0.95 }),
  );

export const MANNERS: Drawings = {
  stop: ({ child }) => {
    const kid = child({ pose: "close-up", face: { eyes: "open", brows: "level", mouth: "flat" } });
    return [
      solid(steel, box(72, -140, 8, 140 + kid.base, 2)),
      kid.draw({
        left: {
          to: shift(kid.leftShoulder, -35, -22),
          elbow: shift(kid.leftShoulder, -28, 6),
          hand: "flat",
          angle: 0,
        },
      }),
      place(stopSign(), [76, -180]),
    ];
  },

  "high-five": ({ child, friend }) => {
    const kid = child({ pose: "close-up", face: "happy", turn: 0.7, tilt: -6, gaze: [1, -0.3] });
    const pal = friend({
      pose: "close-up",
      face: "happy",
      at: [116, 0],
      turn: -0.7,
      tilt: 6,
      gaze: [-1, -0.3],
    });
    return [
      pal.draw({ left: { to: [63, -134], elbow: [74, -106], hand: "open", angle: -8 } }),
      kid.draw({ right: { to: [54, -132], elbow: [42, -105], hand: "open", angle: 8 } }),
      place(burst([0, 0], 0, 15), [58, -140], { scale: 1.5 }),
    ];
  },

  choose: ({ child }) => {
    const kid = child({ pose: "close-up", turn: 0.6, gaze: [1, -0.2] });
    const card = box(-28, -28, 56, 56, 8);
    return [
      place([solid(white, card), line(green, 5, card), place(ball(19), [0, 0])], [104, -142]),
      place([solid(white, card), place(teddy(), [0, 23])], [104, -77]),
      kid.draw({ right: { to: [61, -115], elbow: [42, -95], hand: "point", angle: 52 } }),
      place(questionMark(), shift(kid.crown, 50, -10), { scale: 1.25 }),
    ];
  },

  "thank-you": ({ child }) => {
    const kid = child({ pose: "close-up", face: "excited", tilt: 5 });
    const gift = shift(kid.tummy, -16, -1);
    const hand = shift(kid.chin, 11, 11);
    const bubbleAt = besideHead(kid, 42, -32);
    return [
      kid.draw({
        left: {
          to: shift(gift, -18, 5),
          elbow: shift(kid.leftShoulder, -22, 16),
          hand: "grip",
          angle: 100,
          holds: place(present(), gift),
        },
        right: { to: hand, elbow: shift(kid.rightShoulder, 12, 20), hand: "flat", angle: -30 },
      }),
      arrow(shift(hand, 22, -4), shift(hand, 62, 22), green, 12),
      place(speechBubble(), bubbleAt, { scale: 1.15 }),
      place(heart(), bubbleAt, { scale: 1.4 }),
    ];
  },

  "gentle-hands": ({ child, friend, look }) => {
    const kid = child({ pose: "close-up", face: "content", turn: 0.7, tilt: 4, gaze: [1, 0.6] });
    const pal = friend({ pose: "close-up", face: "happy", at: [102, 0], turn: -0.6, tilt: 4 });
    // A hand on the chest is the sign for sorry, and two hands that meet are a handshake.
    const touch = shift(pal.leftShoulder, -10, 0);
    return [
      pal.draw(),
      kid.draw({
        right: { to: touch, elbow: shift(kid.rightShoulder, 26, 9), hand: "flat", angle: 85 },
      }),
      place(kindHandSign(look), [54, -217]),
    ];
  },
};
