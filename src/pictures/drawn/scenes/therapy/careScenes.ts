import {
  aim,
  arrow,
  between,
  box,
  circle,
  COLOURS,
  inked,
  line,
  oval,
  patch,
  place,
  shift,
  solid,
  tableTop,
  tube,
  xy,
  type Drawings,
  type Point,
} from "../../kit";
import { roundSign } from "../calm/signs";
import { besideHead } from "../feelings/gestures";
import { floorStrip } from "../floor";
import {
  chewNecklace,
  chewRing,
  feedingPump,
  heightChart,
  pressureCuff,
  pressureGauge,
} from "./careProps";

const { red, green, purple, steel, white, charcoal } = COLOURS;

export const CARE_SCENES: Drawings = {
  "measure-height": ({ child, wheelchair }) => {
    const kid = child({ pose: "stand", turn: 0, gaze: [0, -0.8] });
    const top = kid.crown[1];
    const chart = wheelchair ? -72 : -58;
    const mark = wheelchair ? 88 : 62;
    return [
      floorStrip(steel, chart - 28, mark + 22),
      place(heightChart(26 - top), [chart, 0]),
      kid.draw(),
      inked(solid(red, box(chart - 21, top - 8, 57 - chart, 9, 3))),
      arrow([mark, top / 2], [mark, top], green),
      arrow([mark, top / 2], [mark, -10], green),
    ];
  },

  "blood-pressure": ({ child }) => {
    const kid = child({ pose: "close-up", face: "content", turn: 0.4, gaze: [1, 0.2] });
    const elbow = shift(kid.rightShoulder, 20, 26);
    const cuff = between(kid.rightShoulder, elbow, 0.55);
    const gauge = shift(kid.rightShoulder, 66, -36);
    const bulb: Point = [100, kid.base - 12];
    return [
      kid.draw({
        between: place(tableTop(172), [34, kid.base + 4]),
        left: { to: [-12, kid.base - 1], hand: "flat", angle: 110, elbow: [-32, kid.base - 12] },
        right: { to: shift(elbow, 22, 14), elbow, hand: "open", angle: 110 },
      }),
      tube(
        charcoal,
        2.6,
        `M${xy(shift(cuff, 8, -4))}C${xy(shift(cuff, 34, -6))} ${xy(shift(gauge, -12, 50))} ${xy(shift(gauge, -6, 22))}`,
        `M${xy(shift(gauge, 8, 22))}Q${xy(shift(bulb, -2, -30))} ${xy(shift(bulb, 0, -12))}`,
      ),
      aim(pressureCuff(), cuff, kid.rightShoulder),
      place(pressureGauge(), gauge),
      solid(charcoal, oval(...shift(bulb, 0, 4), 10, 15)),
      solid(steel, box(...shift(bulb, -4, -15), 8, 6, 1.5)),
    ];
  },

  "feeding-tube": ({ child }) => {
    const kid = child({ pose: "close-up", face: "smile", turn: 0.3, gaze: [0.9, 0] });
    const port = shift(kid.tummy, 6, -3);
    const pump: Point = [84, kid.base + 2];
    return [
      kid.draw({
        left: { to: [-22, kid.base - 8], elbow: [-36, kid.base - 16], angle: 100 },
        right: {
          to: shift(kid.rightShoulder, 24, -2),
          elbow: shift(kid.rightShoulder, 14, 18),
          hand: "open",
          angle: 20,
        },
      }),
      tube(
        purple,
        3,
        `M${xy(shift(pump, -18, -24))}C${xy(shift(pump, -40, -24))} ${xy(shift(port, 34, 18))} ${xy(port)}`,
      ),
      place(feedingPump(), pump),
      solid(white, circle(...port, 6)),
      patch(purple, circle(...port, 2.6)),
    ];
  },

  "chew-necklace": ({ child }) => {
    const kid = child({ pose: "close-up", face: "teeth" });
    const ring = shift(kid.mouth, 11, 11);
    const tie = shift(ring, 2, 9);
    const cord = (side: number): string =>
      `M${xy(shift(kid.neck, side * 15, 5))}C${xy(shift(kid.neck, side * 20, 40))} ${xy(shift(tie, side * 3, 26))} ${xy(tie)}`;
    return [
      kid.draw({
        between: [
          line(COLOURS.orange, 2.8, cord(-1), cord(1)),
          place(chewRing(), ring, { scale: 0.78 }),
        ],
      }),
      place(roundSign(34, chewNecklace()), besideHead(kid, 48, -22)),
    ];
  },
};
