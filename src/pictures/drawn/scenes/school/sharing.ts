import {
  box,
  COLOURS,
  darker,
  lighter,
  line,
  pencil,
  place,
  shift,
  solid,
  speechBubble,
  tableTop,
  teddy,
  type Drawings,
  type Point,
} from "../../kit";
import { CLASSMATES, fromBehind } from "./classmates";

const { wood, red, blue, white, steel } = COLOURS;

export const SHARING: Drawings = {
  "show-and-tell": ({ child }) => {
    const kid = child({ pose: "close-up", face: "talking" });
    const hand = shift(kid.leftShoulder, -42, -4);
    const bubbleAt = shift(kid.crown, 74, 22);
    return [
      kid.draw({
        between: place(tableTop(150), [0, kid.base + 6]),
        left: {
          to: hand,
          elbow: shift(kid.leftShoulder, -20, 18),
          hand: "flat",
          angle: -80,
          flipThumb: true,
          holds: place(teddy(), shift(hand, -8, -4), { scale: 1.2 }),
        },
      }),
      place(speechBubble(), bubbleAt, { scale: 1.1 }),
      place(line(blue, 3, "M-15-7H15M-15 1H15M-15 9H4"), bubbleAt),
      CLASSMATES.slice(0, 3).map((classmate, seat) =>
        place(fromBehind(...classmate), [seat * 62 - 62, kid.base + 70], { scale: 0.8 }),
      ),
    ];
  },

  "partner-work": ({ child, friend }) => {
    const kid = child({ pose: "close-up", at: [-42, 0], turn: 0.6, gaze: [0.8, 0.8] });
    const pal = friend({ pose: "close-up", at: [44, 0], face: "talking", turn: -0.6 });
    const desk = kid.base + 10;
    const writing: Point = [-25, desk - 9];
    const sheet = [
      solid(white, "M-30-7H30L37 22H-37Z"),
      line(steel, 1.6, "M-6 1H12M-6 8H24M-24 15H26"),
    ];
    const table = [
      solid(darker(wood, 0.16), box(-92, desk + 22, 184, 12, 3)),
      solid(lighter(wood, 0.15), `M-80 ${desk - 10}H80L92 ${desk + 26}H-92Z`),
      place(sheet, [0, desk]),
    ];
    return [
      pal.draw({ between: table, right: { to: [32, desk - 5], hand: "point", angle: -110 } }),
      kid.draw({
        left: {
          to: writing,
          hand: "grip",
          angle: 80,
          holds: place(pencil(red), writing, { angle: 150 }),
        },
      }),
    ];
  },
};
