import { breeze, place, shift, type Drawings } from "../../kit";

export const CALM: Drawings = {
  "deep-breaths": ({ child }) => {
    const kid = child({ pose: "close-up", face: "blowing", turn: 0.6, tilt: -4 });
    return [
      kid.draw({
        left: { to: shift(kid.chest, 0, 1), hand: "flat", angle: 65 },
        right: { to: shift(kid.tummy, 2, 2), hand: "flat", angle: -90 },
      }),
      place(breeze(), shift(kid.rightCheek, 10, 2)),
    ];
  },
};
