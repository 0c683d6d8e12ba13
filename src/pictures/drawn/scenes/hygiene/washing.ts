import {
  basin,
  box,
  bubble,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  foam,
  lighter,
  line,
  place,
  rich,
  shift,
  solid,
  tap,
  times,
  tube,
  within,
  type Drawings,
} from "../../kit";
import { droplets, flannel } from "./props";

export const WASHING: Drawings = {
  "wash-hands": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [-0.6, 1], turn: -0.3, at: [6, 0] });
    const rim = kid.base + 6;
    const hands = shift([0, rim], -25, -19);
    return [
      kid.draw({
        between: [
          place(basin(), [-22, rim], { scale: 1.15 }),
          line(COLOURS.water, 2.6, `M-40 ${rim - 40}v39M-35 ${rim - 40}v39`),
          place(tap(), [-70, rim - 1], { scale: 1.16 }),
        ],
        left: {
          to: shift(hands, -1, 1),
          hand: "flat",
          angle: -125,
          elbow: shift(kid.leftShoulder, -1, 15),
        },
        right: { to: shift(hands, 11, 3), hand: "open", angle: -80 },
      }),
      fine(foam(...shift(hands, 0, 12), 9, 3.6), bubble(...shift(hands, 24, 15), 3.4)),
      bubble(-48, rim - 78, 6),
      bubble(-62, rim - 86, 3.8),
    ];
  },

  "dry-hands": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: "busy",
      gaze: [-0.8, 0.8],
      turn: -0.5,
      at: [11, 0],
    });
    const cloth = COLOURS.blue;
    const hanging = "M-56-136H-42C-30-126-22-112-22-46Q-48-42-76-46C-76-112-68-126-56-136Z";
    const hangingTowel = [
      tube(COLOURS.steel, 3.4, circle(-49, -147, 13)),
      solid(COLOURS.grey, circle(-49, -160, 4.4)),
      line(darker(cloth), 1.6, ...times(11, (index) => `M${-73 + index * 4.8} -46v9`)),
      solid(cloth, hanging, box(-58, -139, 18, 10, 4)),
      within(hanging, line(COLOURS.white, 3, "M-80-55Q-48-48-18-55")),
      line(darker(cloth, 0.28), 1.2, "M-52-130Q-57-112-65-96M-46-130Q-44-118-40-108"),
      rich(
        faint(
          0.5,
          line(
            lighter(cloth, 0.5),
            0.6,
            ...times(24, (index) => `M${-68 + ((index * 17) % 40)} ${-96 + index * 1.5}q1-1.6 2 0`),
          ),
        ),
      ),
    ];
    return [
      kid.draw({
        between: hangingTowel,
        left: { to: [-42, -91], hand: "open", angle: -55 },
        right: {
          to: [-19, -73],
          hand: "open",
          angle: -75,
          elbow: shift(kid.rightShoulder, -18, 23),
        },
      }),
      droplets([-85, -108], [-88, -88], [-80, -127]),
    ];
  },

  "wash-face": ({ child }) => {
    const kid = child({ pose: "close-up", face: "calm", tilt: 4, glassesOff: true });
    const hand = shift(kid.rightCheek, 8, 3);
    return [
      kid.draw({
        between: [
          kid.onHead([foam(-22, 15, 6, 4.6), fine(foam(-4, -10, 7, 3))]),
          place(basin(), [0, kid.base + 3], { scale: 1.05 }),
        ],
        left: { to: [-41, kid.base - 3], angle: 170, elbow: [-37, kid.base - 21] },
        right: {
          to: shift(hand, 7, 5),
          hand: "flat",
          angle: -25,
          holds: place(flannel(COLOURS.blue), shift(hand, 5, 1), { angle: 20, scale: 1.02 }),
        },
      }),
      bubble(...shift(kid.leftEar, -20, -6), 6),
      bubble(...shift(kid.rightEar, 22, -20), 5),
      fine(bubble(...shift(kid.leftEar, -18, -21), 3.4)),
      droplets(shift(kid.leftEar, -14, 19), shift(kid.rightEar, 31, -4)),
    ];
  },
};
