import {
  arrow,
  bubble,
  circle,
  COLOURS,
  fine,
  hairbrush,
  line,
  place,
  puff,
  shift,
  solid,
  type Art,
  type Drawings,
  type Point,
  type Stage,
} from "../../kit";
import { droplets, hairDryer, hairFromBehind, headTowel, shampoo } from "./props";

const { white, sky, water } = COLOURS;

/** A headscarf stays on: the child holds the thing up, and thinks of the hair that it is for. */
function thinkingOfHair({ child }: Stage, held: (hand: Point) => Art, onHair: Art): Art {
  const kid = child({ pose: "close-up", turn: 0.4, gaze: [0.8, -0.5] });
  const hand = shift(kid.rightShoulder, 46, 22);
  const thought = [solid(white, circle(0, 0, 35)), hairFromBehind(kid.look), onHair];
  return [
    place(thought, [80, -168]),
    solid(white, circle(49, -137, 4)),
    kid.draw({ right: { to: hand, hand: "grip", angle: 75, holds: held(hand) } }),
  ];
}

const LATHER_DROP: Record<string, number> = { coily: -9, bald: 6 };

const lather = (): Art => [
  solid(white, puff(0, -37, 29, 11, 11), puff(3, -47, 15, 8, 7)),
  fine(line(sky, 1.5, "M-20-35q3-6 9-3M2-46q4-5 9-1M8-33q5 3 9-2")),
];

export const HAIR: Drawings = {
  "brush-hair": (stage) => {
    const { child, look } = stage;
    const upright = (hand: Point): Art => place(hairbrush(), hand, { angle: 14, scale: 1.2 });
    if (look.hairStyle === "headscarf") {
      return thinkingOfHair(
        stage,
        upright,
        place(hairbrush(), [19, 12], { angle: -35, scale: 0.7 }),
      );
    }
    if (look.hairStyle === "bald") {
      const kid = child({ pose: "bust", gaze: [0.8, 0] });
      const hand = shift(kid.rightShoulder, 32, 2);
      return kid.draw({ right: { to: hand, hand: "grip", angle: 70, holds: upright(hand) } });
    }
    const kid = child({ pose: "bust", tilt: -6, gaze: [0.6, -0.4] });
    const hand = shift(kid.rightEar, 17, -8);
    return [
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          elbow: "out",
          holds: place(hairbrush(), hand, { angle: -40 }),
        },
      }),
      arrow(shift(kid.crown, 32, -6), shift(hand, 17, -12), COLOURS.green, 12, 3.4),
    ];
  },

  "wash-hair": (stage) => {
    if (stage.look.hairStyle === "headscarf") {
      return thinkingOfHair(stage, (hand) => place(shampoo(), shift(hand, 4, 12)), [
        place(lather(), [0, 4], { scale: 0.6 }),
        bubble(27, -25, 6),
        bubble(-28, -18, 4.4),
      ]);
    }
    const kid = stage.child({ pose: "bust", face: "calm", glassesOff: true });
    const top = kid.crown[1];
    return [
      kid.draw({
        between: kid.onHead(place(lather(), [0, LATHER_DROP[kid.look.hairStyle] ?? 0])),
        left: {
          to: shift(kid.leftEar, -7, -14),
          hand: "open",
          angle: 30,
          elbow: shift(kid.leftShoulder, -22, -15),
        },
        right: {
          to: shift(kid.rightEar, 7, -14),
          hand: "open",
          angle: -30,
          elbow: shift(kid.rightShoulder, 22, -15),
        },
      }),
      place(shampoo(), [66, kid.base], { scale: 0.85 }),
      bubble(-50, top - 2, 6.5),
      bubble(48, top, 5.4),
      fine(bubble(-39, top - 14, 3.4), bubble(58, top + 13, 3.2)),
    ];
  },

  "dry-hair": (stage) => {
    const { child, look } = stage;
    if (look.hairStyle === "headscarf") {
      return thinkingOfHair(
        stage,
        (hand) => place(hairDryer(), hand, { flip: true, scale: 1.05 }),
        line(water, 2.2, "M27-16q-4-3-7 0t-7 0M31-7q-4-3-7 0t-7 0M31 2q-4-3-7 0t-7 0"),
      );
    }
    const kid = child({ pose: "close-up", face: "excited", tilt: -10 });
    const drips = droplets(shift(kid.leftEar, -19, -16), shift(kid.leftEar, -20, 1));
    // A bare scalp is patted with a towel, never blown with hot air.
    if (look.hairStyle === "bald") {
      return [
        kid.draw({
          between: kid.onHead(headTowel()),
          right: { to: shift(kid.rightEar, 4, -10), hand: "open", angle: -30, elbow: "out" },
        }),
        place(drips, [-6, -24]),
      ];
    }
    const hand = shift(kid.rightShoulder, 54, -8);
    const air = line(water, 2.4, "M-38-33q-3-4-6-3t-6-3M-39-25q-3-2-6 0t-6 0M-38-17q-3 0-6 2t-6 2");
    return [
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: 85,
          holds: place([hairDryer(), air], shift(hand, 3, -2), { angle: 10 }),
        },
      }),
      drips,
    ];
  },
};
