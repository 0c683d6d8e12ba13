import {
  arrow,
  box,
  bubble,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  inked,
  lighter,
  line,
  oval,
  patch,
  pictogramOnly,
  place,
  shift,
  solid,
  sparkle,
  tableTop,
  tap,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";
import { fork, knife } from "../home/foodProps";
import { clothedTable, dirtyDishes, sprayBottle, washingUpBowl, wideTable } from "./houseProps";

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
          place(clothedTable(), [4, edge]),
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

  "clear-table": ({ child }) => {
    const kid = child({ pose: "close-up", gaze: [1, 0], turn: 0.5, at: [-30, 0] });
    const edge = kid.base - 2;
    const tray: Point = [10, edge - 14];
    const load = [
      place(dirtyDishes(), [5, -1], { scale: 0.76 }),
      solid(red, box(-36, -3, 72, 7, 3.5)),
    ];
    const leftovers = [
      solid(white, oval(0, 0, 25, 15)),
      patch(COLOURS.brown, "M-15 0q2-7 8-4t3 6t-11-2Z", circle(-2, 8, 2), circle(-1, -8, 1.8)),
      inked(place(knife(), [10, 7], { scale: 0.66, angle: 40 })),
      patch(COLOURS.wood, circle(-33, 12, 2), circle(34, 14, 2.2), circle(40, 7, 1.8)),
    ];
    return [
      kid.draw({
        between: [place(clothedTable(), [4, edge]), place(leftovers, [-26, edge + 24])],
        left: { to: shift(tray, -33, 1), hand: "grip", angle: 80, holds: place(load, tray) },
        right: { to: shift(tray, 32, 1), hand: "grip", angle: 100, holds: [] },
      }),
      arrow([40, edge + 28], [78, edge - 56], green, -34, 6),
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
    const kid = child({
      pose: "close-up",
      face: "busy",
      gaze: [0.9, 0.8],
      turn: 0.5,
      at: [-32, 0],
    });
    const worktop = kid.base + 16;
    const dish: Point = [38, worktop - 60];
    const sponge = [
      solid(yellow, box(-11, -6, 22, 14, 4)),
      inked(solid(green, box(-11, -9, 22, 5, 2))),
    ];
    const cleanPlates = [white, COLOURS.sky, white].map((colour, index) =>
      place(edged(solid(colour, "M-24-7H24Q20 0 12 0H-12Q-20 0-24-7Z")), [0, -index * 7]),
    );
    return [
      kid.draw({
        between: [
          place(tableTop(196), [2, kid.base + 7]),
          fine(place(tap(), [86, worktop - 4], { flip: true, scale: 0.86 })),
          solid(white, circle(...dish, 29)),
          line(red, 2, circle(...dish, 19)),
          place(washingUpBowl(), [36, worktop]),
          place(cleanPlates, [-44, worktop]),
        ],
        left: {
          to: shift(dish, -31, 18),
          hand: "grip",
          angle: 65,
          elbow: shift(kid.leftShoulder, 24, 14),
        },
        right: {
          to: shift(dish, -19, -4),
          hand: "grip",
          angle: 80,
          elbow: shift(kid.rightShoulder, 17, 4),
          holds: place(sponge, shift(dish, -7, -5), { angle: 80 }),
        },
      }),
      bubble(...shift(dish, 34, -40), 8),
      bubble(...shift(dish, 8, -48), 5.4),
      fine(bubble(...shift(dish, 26, -62), 4)),
    ];
  },
};
