import {
  burst,
  capsule,
  COLOURS,
  darker,
  fine,
  lighter,
  line,
  OUTFITS,
  place,
  puff,
  restyle,
  shift,
  solid,
  sun,
  xy,
  type Drawings,
} from "../../kit";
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
      outfit: { ...OUTFITS.jumper, top: COLOURS.teal },
      turn: 0.7,
      tilt: 8,
    });
    const elbow = shift(kid.mouth, 16, 6);
    const sleeve = lighter(kid.outfit.top, 0.18);
    const wrist = shift(kid.leftShoulder, 8, -6);
    const shoulder = shift(kid.rightShoulder, -1, 5);
    // The elbow comes towards the viewer, so it is drawn wider than the figure's own arm.
    const nearSleeve = [
      restyle(solid(sleeve, capsule(shoulder, elbow, 7.6, 9), capsule(elbow, wrist, 9, 5.8)), {
        edged: true,
        smooth: true,
      }),
      fine(line(darker(sleeve, 0.3), 1.1, `M${xy(shift(elbow, -10, 10))}l7-7`)),
    ];
    const cough = shift(elbow, 36, -10);
    return [
      kid.draw({ right: { to: shift(wrist, -10, 4), hand: "relaxed", angle: -115, elbow } }),
      nearSleeve,
      solid(COLOURS.sky, puff(...cough, 11, 8.5, 6), `M${xy(shift(cough, -24, 3))}l18-9v13Z`),
      burst(cough, 40, 17, COLOURS.blue, 8),
    ];
  },
};
