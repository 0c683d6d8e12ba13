import { clamp, cutBelow, place, shift, warp, type Drawings, type Point } from "../../kit";
import { besideHead } from "../feelings/gestures";
import { temperatureGauge } from "../feelings/moodMarks";
import {
  cape,
  comb,
  cutting,
  haircutSign,
  lock,
  openMouth,
  thermometer,
  tuckedCape,
  weighingScale,
} from "./clinicProps";

export const CLINIC_SCENES: Drawings = {
  "open-wide": ({ child, style }) => {
    const kid = child({ pose: "bust", face: "open-wide" });
    const [lip, chin] = [kid.nose[1] + 2, kid.chin[1] - 2];
    const extra = style === "realistic" ? 0.3 : 0.5;
    // No face opens this far, so everything between the lip and the chin is stretched.
    const dropJaw = ([x, y]: Point): Point => [x, y + clamp(y - lip, 0, chin - lip) * extra];
    return [warp(kid.draw(), dropJaw), place(openMouth(), besideHead(kid, 40, 14))];
  },

  "take-temperature": ({ child }) => {
    const kid = child({
      pose: "bust",
      face: { eyes: "open", brows: "level", mouth: "soft", cheeks: "hot" },
      gaze: [0.6, 0.5],
    });
    const tip = shift(kid.mouth, 2, 1.5);
    return [
      kid.draw({ between: place(thermometer(), tip, { angle: 104, scale: 0.8 }) }),
      place(temperatureGauge(), besideHead(kid, 30, 10), { scale: 0.85 }),
    ];
  },

  weigh: ({ child, wheelchair }) => [
    wheelchair ? weighingScale(-46, 104, true) : weighingScale(-40, 100, false),
    child({ pose: "stand", turn: 0.5, gaze: [1, 0.2] }).draw(),
  ],

  haircut: ({ child, adult, look, wheelchair }) => {
    const kid = child({ pose: "close-up", gaze: [0.7, -0.4] });
    const tucked = { to: kid.chest, elbow: kid.tummy, behind: true };
    const caped = kid.draw({
      left: tucked,
      right: tucked,
      worn: cutBelow(kid.base, place(wheelchair ? tuckedCape() : cape(), kid.neck)),
    });
    if (look.hairStyle === "headscarf" || look.hairStyle === "bald") {
      return [caped, place(haircutSign(look), shift(kid.rightEar, 56, -42))];
    }
    const hairdresser = adult({
      pose: "close-up",
      at: [112, 0],
      turn: -0.7,
      gaze: [-1, 0.5],
    });
    const hand = shift(kid.crown, 59, -10);
    const combHand = shift(hairdresser.tummy, 2, -2);
    const working = hairdresser.draw({
      left: { to: hand, hand: "grip", angle: -30, holds: place(cutting(look), kid.crown) },
      right: {
        to: combHand,
        hand: "grip",
        angle: -90,
        holds: place(comb(), combHand, { angle: -20 }),
      },
    });
    return [
      working,
      caped,
      place(lock(look), shift(kid.neck, wheelchair ? -16 : -32, 22)),
      place(lock(look), shift(kid.neck, 10, 30), { flip: true, angle: 40 }),
    ];
  },
};
