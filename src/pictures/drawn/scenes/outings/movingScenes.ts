import {
  arrow,
  between,
  box,
  COLOURS,
  cutBelow,
  drop,
  fine,
  heart,
  line,
  mirrored,
  oval,
  patch,
  place,
  shift,
  solid,
  speedLines,
  waves,
  type Arm,
  type Drawings,
} from "../../kit";
import { finishFlag } from "./streetProps";

export const MOVING_SCENES: Drawings = {
  walk: ({ child }) => [
    solid(COLOURS.leaf, box(-60, 0, 140, 7, 3.5)),
    child({ pose: "walk" }).draw(),
    arrow([52, -92], [88, -92]),
  ],

  "hold-hands": ({ child, adult }) => {
    const kid = child({ pose: "stand", at: [-52, 0], turn: 0.4, face: "happy", gaze: [0.8, -0.7] });
    const grownUp = adult({ pose: "stand", at: [54, 0], turn: -0.5, tilt: -5, gaze: [-0.8, 0.8] });
    const hands = between(kid.rightShoulder, shift(grownUp.leftShoulder, 0, 84), 0.62);
    return [
      grownUp.draw({ left: { to: shift(hands, 3, -3), hand: "flat", elbow: "in" } }),
      kid.draw({ right: { to: shift(hands, -2, 1), hand: "grip" } }),
      place(heart(), shift(kid.crown, 26, -24), { scale: 1.2 }),
    ];
  },

  swim: ({ child }) => {
    const kid = child({
      pose: "water",
      outfit: "swim",
      face: "happy",
      lean: 24,
      tilt: -18,
      turn: 0.6,
      at: [-22, 0],
      glassesOff: true,
    });
    const goggles = [
      fine(line(COLOURS.navy, 3.4, "M-33-17Q0-28 33-17")),
      place(
        mirrored([
          solid(COLOURS.yellow, oval(10.5, 0, 10, 7.5)),
          fine(patch(COLOURS.sky, oval(10.5, 0, 7.4, 5))),
        ]),
        [4, -22],
      ),
    ];
    const surface = kid.neck[1] + 22;
    return [
      cutBelow(
        surface + 12,
        kid.draw({
          left: { to: shift(kid.leftShoulder, -42, 4), hand: "flat", elbow: "up", behind: true },
          right: { to: shift(kid.rightShoulder, 48, -16), hand: "flat", behind: true },
          between: kid.onHead(goggles),
        }),
      ),
      place(waves(8, 46), [2, surface]),
      solid(
        COLOURS.water,
        drop(-66, surface - 44, 3.6),
        drop(-52, surface - 52, 2.8),
        drop(76, surface - 52, 3.4),
      ),
    ];
  },

  run: ({ child, wheelchair }) => {
    const kid = child({
      pose: "run",
      face: "happy",
      lean: wheelchair ? 24 : 14,
      tilt: wheelchair ? -16 : -8,
    });
    const pumping: Record<"left" | "right", Arm> = {
      left: {
        to: shift(kid.leftShoulder, -24, 36),
        hand: "fist",
        elbow: shift(kid.leftShoulder, -26, 9),
      },
      right: {
        to: shift(kid.rightShoulder, 40, -1),
        hand: "fist",
        elbow: shift(kid.rightShoulder, 20, 18),
        behind: true,
      },
    };
    const pushing: typeof pumping = {
      left: { to: [-6, -53], hand: "grip", elbow: "out" },
      right: pumping.right,
    };
    return [
      wheelchair && place(finishFlag(), [104, 0]),
      kid.draw(wheelchair ? pushing : pumping),
      place(speedLines(), [-46, kid.face[1] + 4], { scale: 1.4 }),
      place(speedLines(), [wheelchair ? -52 : -62, -58], { scale: 1.2 }),
    ];
  },
};
