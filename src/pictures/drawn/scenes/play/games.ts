import { aim, burst, COLOURS, OUTFITS, place, shift, type Drawings } from "../../kit";
import { bothArms, handOnTummy } from "../feelings/gestures";
import { floorStrip } from "../floor";
import { broadTree, feather, puddle, splash, wellington } from "./gameProps";

const { leaf } = COLOURS;

export const GAMES: Drawings = {
  "hide-and-seek": ({ child, friend }) => {
    const kid = child({ pose: "stand", face: "excited", turn: 0, glassesOff: true });
    const hider = friend({
      pose: "stand",
      face: "happy",
      at: [112, 0],
      lean: 29,
      tilt: -4,
      turn: -0.3,
      gaze: [-1, 0],
    });
    const tucked = { to: hider.tummy, behind: true };
    return [
      floorStrip(leaf, -58, 190),
      hider.draw({ left: tucked, right: tucked }),
      place(broadTree(196), [112, 3]),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(side < 0 ? kid.leftEye : kid.rightEye, side * 2, 5),
          elbow: shift(shoulder, side * 13, 2),
          hand: "flat",
          angle: side * -16,
        })),
      ),
    ];
  },

  "jump-in-puddles": ({ child, wheelchair }) => {
    const kid = child({
      pose: "jump",
      face: "excited",
      outfit: { ...OUTFITS.coat, shoes: COLOURS.red },
      at: [0, wheelchair ? 4 : 6],
    });
    return [
      puddle(),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({ to: shift(shoulder, side * 46, -22), hand: "open" })),
      ),
      !wheelchair && [
        place(wellington(), kid.leftFoot, { flip: true, angle: 26 }),
        place(wellington(), kid.rightFoot, { angle: -26 }),
      ],
      place(splash(), [wheelchair ? 72 : 62, 0]),
      place(splash(), [wheelchair ? -52 : -62, 0], { flip: true }),
    ];
  },

  // A feather does the tickling, so that no adult's hand is on the child's body.
  tickles: ({ child, adult }) => {
    const kid = child({ pose: "close-up", face: "excited", lean: -6, tilt: -12, turn: 0.2 });
    const grownUp = adult({
      pose: "close-up",
      face: "happy",
      at: [102, 0],
      turn: -0.7,
      tilt: -6,
      gaze: [-1, 0.6],
    });
    const spot = shift(kid.rightCheek, 5, 12);
    const hand = shift(spot, 50, 34);
    return [
      kid.draw({
        left: handOnTummy(kid),
      }),
      grownUp.draw({
        left: {
          to: hand,
          elbow: shift(grownUp.leftShoulder, -6, 40),
          hand: "grip",
          angle: -40,
          holds: aim(feather(), hand, spot),
        },
        right: {
          to: shift(grownUp.tummy, 4, 2),
          elbow: shift(grownUp.rightShoulder, 10, 40),
          angle: -90,
        },
      }),
      burst(shift(kid.crown, 2, 14), -5, 23),
    ];
  },
};
