import { aim, COLOURS, line, place, rich, shift, solid, sparkle, type Drawings } from "../../kit";
import {
  cape,
  cutting,
  dentalMirror,
  glovedHand,
  haircutSign,
  hairdresserHand,
  lock,
  temperatureSign,
  thermometer,
  tooth,
  weighingScale,
} from "./clinicProps";

export const CLINIC_SCENES: Drawings = {
  "open-wide": ({ child, look }) => {
    const kid = child({ pose: "bust", face: "open-wide" });
    const hand = shift(kid.mouth, 53, 14);
    const bib = [
      solid(COLOURS.sky, "M-17 6Q0 14 17 6L21 34H-21Z"),
      rich(line(COLOURS.white, 0.8, "M-18 20H18M-19 27H19")),
    ];
    return [
      kid.draw({ worn: place(bib, kid.neck) }),
      aim(dentalMirror(), hand, shift(kid.mouth, 13, 6)),
      place(glovedHand(look), hand, { angle: -15, scale: 1.25 }),
      place(tooth(), shift(kid.rightEar, 29, -30), { scale: 1.1 }),
      sparkle(...shift(kid.rightEar, 46, -6), 6),
    ];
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
      place(temperatureSign(), shift(kid.rightEar, 32, -22), { scale: 0.85 }),
    ];
  },

  weigh: ({ child, wheelchair }) => [
    wheelchair ? weighingScale(-46, 98, true) : weighingScale(-40, 88, false),
    child({ pose: "stand", turn: 0.5, gaze: [1, 0.2] }).draw(),
  ],

  haircut: ({ child, adult, look }) => {
    const kid = child({ pose: "close-up", gaze: [0.7, -0.4] });
    const caped = kid.draw({ worn: place(cape(), kid.neck) });
    if (look.hairStyle === "headscarf" || look.hairStyle === "bald") {
      return [caped, place(haircutSign(look), shift(kid.rightEar, 52, -42))];
    }
    return [
      place(cutting(look), kid.crown),
      place(hairdresserHand(adult({ pose: "bust" })), shift(kid.crown, 57, -12), {
        angle: -70,
        scale: 1.4,
      }),
      caped,
      place(lock(look), shift(kid.neck, 58, -20)),
      place(lock(look), shift(kid.neck, 64, 8), { angle: 50, scale: 0.9 }),
      place(lock(look), shift(kid.neck, -14, 38), { flip: true, angle: 40 }),
    ];
  },
};
