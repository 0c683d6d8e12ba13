import {
  arrow,
  box,
  bubble,
  circle,
  COLOURS,
  cup,
  darker,
  fine,
  foam,
  inked,
  lighter,
  line,
  oval,
  patch,
  pictogramOnly,
  place,
  plate,
  shift,
  solid,
  sparkle,
  table,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";
import { fork, knife } from "../home/foodProps";
import { dirtyDishes, kitchenSink, sprayBottle, wideTable } from "./houseProps";

const { green, white, steel, yellow, red } = COLOURS;

export const MEALTIME: Drawings = {
  "set-table": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: "busy",
      gaze: [0.8, 0.8],
      turn: 0.4,
      at: [-30, 0],
    });
    const edge = kid.base - 6;
    const held: Point = [46, edge - 36];
    const setting = (dish: Art): Art => [
      dish,
      fine(place(fork(), [-26, 9], { scale: 0.66 })),
      pictogramOnly(line(steel, 1, "M-26-15V17M-31-15v6q0 5 5 5t5-5v-6")),
      inked(place(knife(), [26, 9], { scale: 0.66 })),
    ];
    const dish = [solid(white, oval(0, 0, 19, 15)), line(COLOURS.blue, 1.2, oval(0, 0, 12.5, 9.4))];
    return [
      kid.draw({
        between: [
          place(wideTable(COLOURS.navy), [4, edge]),
          place(setting(dish), [-32, edge + 23]),
          place(setting(fine(patch(lighter(COLOURS.navy, 0.22), oval(0, 0, 17, 13)))), [
            40,
            edge + 23,
          ]),
        ],
        left: { to: [-42, edge - 4], angle: 110, elbow: [-62, edge - 13] },
        right: {
          to: shift(held, -24, 2),
          hand: "grip",
          angle: 80,
          holds: place(dish, shift(held, -4, -4), { scale: 1.15 }),
        },
      }),
      arrow(shift(held, -2, 16), shift(held, -5, 62), green, 0, 5.4),
    ];
  },

  "clear-table": ({ child, wheelchair }) => {
    const kid = child({ pose: "walk", face: "content" });
    const stack = shift(kid.rightShoulder, 44, 27);
    const behind = wheelchair ? -92 : -76;
    return [
      place(
        [
          table(76),
          place(plate(), [-4, -71], { scale: 0.85 }),
          patch(COLOURS.brown, circle(-10, -72, 2), circle(2, -71, 1.6)),
        ],
        [behind, 0],
      ),
      kid.draw({
        between: place(dirtyDishes(), stack),
        left: {
          to: shift(stack, -30, -3),
          hand: "grip",
          angle: 85,
          elbow: shift(kid.leftShoulder, 13, 23),
        },
        right: { to: shift(stack, -6, 3), hand: "flat", angle: 90, behind: true },
      }),
      arrow([behind - 8, -88], [-42, -128], green, 16),
    ];
  },

  "wipe-table": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [0.5, 1], turn: 0.3, at: [-8, 0] });
    const edge = kid.base - 14;
    const hand: Point = [22, edge + 19];
    const cloth = [
      solid(
        COLOURS.blue,
        "M-20-8Q-14-16-4-13Q8-18 18-11Q27-8 23 2Q29 12 18 15Q8 21-2 16Q-14 20-20 12Q-27 2-20-8Z",
      ),
      fine(line(darker(COLOURS.blue, 0.3), 1.2, "M-20-6l8 4M22 2l-8 1M-2 16l1-5M-18 12l6-4")),
    ];
    return [
      kid.draw({
        between: [
          place(wideTable(), [0, edge]),
          place(line(white, 3, "M-8 20Q-28 15-48 22M-8 29Q-32 24-58 32M-8 38Q-26 34-44 39"), [
            0,
            edge,
          ]),
          place(patch(COLOURS.brown, circle(58, 20, 2.4), circle(64, 30, 2), circle(57, 37, 2.4)), [
            0,
            edge,
          ]),
          place(sprayBottle(), [58, edge - 15], { scale: 1.1, flip: true }),
        ],
        left: { to: [-41, edge + 5], angle: 170, elbow: [-41, edge - 12] },
        right: {
          to: hand,
          hand: "open",
          angle: 172,
          elbow: [22, edge - 6],
          holds: place(cloth, shift(hand, 1, 6)),
        },
      }),
      sparkle(-64, edge - 16, 9),
    ];
  },

  "wash-dishes": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [0, 1], at: [12, 0] });
    const rim = kid.base + 2;
    const dish: Point = [12, rim - 18];
    const sponge = [
      solid(yellow, box(-11, -7, 22, 14, 4)),
      inked(solid(green, box(-11, -9, 22, 5, 2))),
    ];
    return [
      kid.draw({
        between: [
          place(kitchenSink(), [4, rim]),
          [white, COLOURS.sky, white].map((colour, index) =>
            place(solid(colour, "M-18-6H18Q15 0 9 0H-9Q-15 0-18-6Z"), [76, rim + 9 - index * 6]),
          ),
          place(cup(red), [76, rim - 9], { scale: 0.8 }),
          solid(white, circle(...dish, 26)),
          line(red, 1.8, circle(...dish, 17)),
          foam(...shift(dish, 4, 23), 20, 5),
        ],
        left: {
          to: shift(dish, -27, 1),
          hand: "grip",
          angle: 110,
          elbow: shift(kid.leftShoulder, -18, 12),
        },
        right: {
          to: shift(dish, 24, 0),
          hand: "grip",
          angle: -85,
          elbow: shift(kid.rightShoulder, 22, 17),
          holds: place(sponge, shift(dish, 13, -1), { angle: -80 }),
        },
      }),
      bubble(68, rim - 66, 6.5),
      bubble(-46, rim - 66, 5),
      fine(bubble(74, rim - 84, 3.6)),
    ];
  },
};
