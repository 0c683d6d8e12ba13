import {
  arrow,
  bearing,
  COLOURS,
  groundShadow,
  place,
  shift,
  table,
  teddy,
  through,
  towards,
  tube,
  xy,
  type Drawings,
  type Point,
} from "../../kit";
import {
  broomHead,
  dust,
  rubbishBag,
  toyBox,
  vacuumCleaner,
  vacuumHead,
  wheelieBin,
} from "./houseProps";

const { green, wood, steel } = COLOURS;

export const CLEANING: Drawings = {
  "tidy-toys": ({ child, wheelchair }) => {
    const kid = child({ pose: "kneel", face: "smile", gaze: [1, 0.3] });
    const chest: Point = wheelchair ? [100, -26] : [80, 0];
    const hand = shift(kid.rightShoulder, 47, -16);
    return [
      wheelchair && place(table(84, 26), [chest[0], 0]),
      place(toyBox(), chest),
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: 75,
          holds: place(teddy(), shift(hand, 16, 12), { angle: 12 }),
        },
      }),
      arrow(shift(hand, 44, -30), shift(chest, 34, -68), green, 12),
    ];
  },

  "take-out-rubbish": ({ child, wheelchair }) => {
    const kid = child({ pose: "walk", gaze: [1, 0] });
    const hand = shift(kid.rightShoulder, 40, 2);
    const bin = wheelchair ? 118 : 114;
    return [
      place(wheelieBin(), [bin, 0]),
      kid.draw({
        right: { to: hand, hand: "grip", angle: 85, holds: place(rubbishBag(), shift(hand, 2, 0)) },
      }),
      arrow(shift(hand, 10, -24), [bin - 4, -104], green, 18),
    ];
  },

  sweep: ({ child, wheelchair }) => {
    const kid = child({ pose: "stand-side", face: "busy", gaze: [0.9, 1], lean: 4 });
    const top = shift(kid.rightShoulder, 27, 2);
    const head: Point = [wheelchair ? 82 : 60, -36];
    const slope = bearing(top, head);
    return [
      groundShadow(head[0] + 28, 84),
      kid.draw({
        right: {
          to: top,
          hand: "grip",
          angle: 65,
          elbow: shift(kid.rightShoulder, 9, 17),
          holds: [
            tube(wood, 5, through(towards(top, slope, -18), head)),
            place(broomHead(), head, { angle: -22 }),
          ],
        },
      }),
      place(dust(), [head[0] + 58, 0]),
    ];
  },

  vacuum: ({ child, wheelchair }) => {
    const kid = child({ pose: "stand-side", face: "busy", gaze: [0.9, 1], lean: 4 });
    const hand = shift(kid.rightShoulder, 27, 22);
    const nozzle: Point = [wheelchair ? 96 : 60, -9];
    const body = shift(nozzle, 78, 9);
    const end = towards(hand, bearing(nozzle, hand), 10);
    const hose = `M${xy(end)}C${xy(shift(end, -2, -26))} ${xy(shift(body, -8, -116))} ${xy(shift(body, -6, -44))}`;
    return [
      tube(COLOURS.grey, 6.4, hose),
      place(vacuumCleaner(), body, { flip: true }),
      groundShadow(nozzle[0], 60),
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: 90,
          holds: [tube(steel, 6, through(end, nozzle)), place(vacuumHead(), nozzle)],
        },
      }),
    ];
  },
};
