import {
  arrow,
  COLOURS,
  darker,
  line,
  place,
  shift,
  warp,
  type Drawings,
  type Point,
} from "../../kit";
import { basket, sock, tShirt, washingPile } from "../dressing/props";
import { foldedTop, washingMachine, wideTable } from "./houseProps";

const { green, red, yellow, blue, pink } = COLOURS;

export const LAUNDRY: Drawings = {
  laundry: ({ child, wheelchair }) => {
    const kid = child({ pose: "stand-side", face: "busy", gaze: [0.9, 0.8], lean: 5 });
    const hand = shift(kid.rightShoulder, 30, 12);
    const spot = wheelchair ? 96 : 62;
    return [
      place(washingMachine(), [spot + 54, -4]),
      place([basket(washingPile()), place(sock(COLOURS.purple), [-14, -45])], [spot, 4], {
        scale: 0.92,
      }),
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: 100,
          holds: place(tShirt(red), shift(hand, 15, 0), { scale: 0.8, angle: 12 }),
        },
      }),
    ];
  },

  "fold-clothes": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [0, 1], at: [-18, 0] });
    const edge = kid.base - 14;
    const shirt: Point = [-18, edge + 4];
    const flat = warp(tShirt(yellow), ([x, y]) => [x * 1.3, y * 0.88]);
    return [
      kid.draw({
        between: [
          place(wideTable(), [6, edge]),
          place([flat, line(darker(yellow, 0.5), 1.3, "M0 11v3m0 6v3m0 6v3m0 5v1")], shirt),
        ],
        left: { to: shift(shirt, -28, -3), hand: "grip", angle: 140, elbow: [-57, edge - 15] },
        right: { to: shift(shirt, 28, -3), hand: "grip", angle: -140, elbow: [21, edge - 15] },
      }),
      [blue, red, COLOURS.white, pink].map((colour, index) =>
        place(foldedTop(colour, index === 3), [56, edge + 38 - index * 11]),
      ),
      arrow([34, edge - 50], [62, edge - 20], green, 14),
    ];
  },
};
