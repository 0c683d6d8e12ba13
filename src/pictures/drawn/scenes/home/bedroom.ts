import {
  arrow,
  bed,
  book,
  circle,
  COLOURS,
  cutBelow,
  darker,
  faint,
  line,
  mirrored,
  moon,
  patch,
  place,
  rich,
  shift,
  snores,
  solid,
  star,
  sun,
  tube,
  within,
  type Drawings,
} from "../../kit";
import { alarmClock, bedSide, bedsideTable, curtain, sunnyWindow } from "./bedroomProps";

const { green, yellow, white, navy } = COLOURS;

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

  "make-bed": ({ child }) => {
    const kid = child({ pose: "stand-side", face: "content", gaze: [1, 0.6], lean: 5 });
    const corner = shift(kid.rightShoulder, 32, 4);
    const [x, y] = corner;
    const hem = "M124-57Q130-40 126-22";
    const duvet = `M${x} ${y}C${x + 26} ${y + 4} 84-58 124-57Q130-40 126-22Q108-17 92-22T62-24Q${x + 2} -48 ${x - 22} ${y + 26}Z`;
    return [
      place(bedSide(), [108, 0]),
      kid.draw({
        left: { to: shift(corner, -20, 26), hand: "grip", angle: 95, holds: [] },
        right: {
          to: corner,
          hand: "grip",
          angle: 80,
          holds: [
            solid(navy, duvet),
            within(
              duvet,
              patch(yellow, star(x + 12, y + 24, 6), star(78, -42, 6), star(106, -40, 6)),
            ),
            rich(
              within(
                duvet,
                faint(
                  0.5,
                  line(
                    darker(navy, 0.5),
                    1,
                    `M${x + 6} ${y + 8}q16 12 26 36M${x - 8} ${y + 26}q16 10 26 30`,
                  ),
                ),
              ),
            ),
            tube(white, 8, hem),
          ],
        },
      }),
      arrow([x + 24, y - 14], [132, -92], green, 12),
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
