import {
  arrow,
  bed,
  book,
  circle,
  COLOURS,
  cutBelow,
  mirrored,
  moon,
  patch,
  place,
  shift,
  snores,
  solid,
  star,
  sun,
  tube,
  type Drawings,
} from "../../kit";
import { alarmClock, bedSide, bedsideTable, curtain, duvet, sunnyWindow } from "./bedroomProps";

const { green, yellow } = COLOURS;

export const BEDROOM: Drawings = {
  sleep: ({ child }) => {
    const kid = child({ pose: "bed", face: "calm", outfit: "pyjamas", tilt: 16, glassesOff: true });
    const { frame, covers } = bed(kid.face[1], kid.neck[1] + 15);
    return [
      frame,
      cutBelow(kid.neck[1] + 30, kid.draw()),
      covers,
      place(moon(), shift(kid.face, -48, -58), { scale: 0.95 }),
      place(snores(), shift(kid.face, 30, -48), { scale: 1.15 }),
    ];
  },

  "wake-up": ({ child }) => {
    const kid = child({ pose: "bed", face: "happy", outfit: "pyjamas", glassesOff: true });
    const coversTop = kid.neck[1] + 38;
    const { frame, covers } = bed(kid.face[1] + 40, coversTop);
    return [
      place(bedsideTable(), [90, coversTop + 58]),
      place(alarmClock(), [90, coversTop - 16], { scale: 1.15 }),
      frame,
      cutBelow(
        coversTop + 14,
        kid.draw({
          left: { to: shift(kid.leftShoulder, -33, -45), hand: "fist", elbow: "out" },
          right: { to: shift(kid.rightShoulder, 33, -45), hand: "fist", elbow: "out" },
        }),
      ),
      covers,
      place(sun(), [84, -158], { scale: 1.3 }),
    ];
  },

  "bedtime-story": ({ child }) => {
    const kid = child({ pose: "bed", face: "busy", outfit: "pyjamas" });
    const coversTop = kid.neck[1] + 44;
    const { frame, covers } = bed(kid.face[1] + 18, coversTop);
    const middle = shift(kid.chest, 0, 3);
    return [
      frame,
      kid.draw({
        between: covers,
        left: {
          to: shift(middle, -33, 4),
          hand: "grip",
          angle: 60,
          holds: place(book(), middle, { scale: 1.1 }),
        },
        right: { to: shift(middle, 33, 4), hand: "grip", angle: -60, holds: [] },
      }),
      place(moon(), [-56, -178], { scale: 1.05 }),
      patch(yellow, star(50, -181, 8), star(66, -170, 5)),
    ];
  },

  "make-bed": ({ child, wheelchair }) => {
    // A wheelchair stays at the foot of the bed, or it would hide the duvet.
    const x = wheelchair ? -98 : -46;
    const kid = child({
      pose: "stand-side",
      face: "content",
      gaze: [0.9, 0.9],
      lean: 8,
      at: [x, 8],
    });
    return [
      bedSide(),
      duvet(),
      kid.draw({
        left: { to: [x + 34, -66], hand: "open", angle: 115 },
        right: { to: [x + 54, -75], hand: "grip", angle: 130 },
      }),
      arrow([30, -102], [66, -84], green, 14),
    ];
  },

  "open-curtains": ({ child }) => {
    const kid = child({ pose: "stand-side", face: "happy", at: [-80, 0] });
    return [
      place(sunnyWindow(), [22, -122]),
      mirrored(place(curtain(), [-42, -184]), 22),
      tube(COLOURS.brown, 4.4, "M-46-185H90"),
      solid(COLOURS.brown, circle(-48, -185, 4.6), circle(92, -185, 4.6)),
      kid.draw({ right: { to: [-18, -112], hand: "grip", angle: 70 } }),
      mirrored(arrow([32, -201], [76, -201], green), 22),
    ];
  },
};
