import {
  arrow,
  book,
  chairSide,
  COLOURS,
  FACES,
  fine,
  line,
  pencil,
  place,
  shift,
  solid,
  tableTop,
  type Drawings,
  type Point,
} from "../../kit";
import {
  bookStack,
  computer,
  deskLamp,
  houseFrame,
  keyboard,
  mouse,
  openBook,
  schoolDesk,
  worksheet,
} from "./deskProps";

export const DESK_SCENES: Drawings = {
  read: ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.smile, gaze: [0, 1] }, tilt: 4 });
    const middle = shift([0, kid.base], 0, -13);
    return kid.draw({
      left: {
        to: shift(middle, -41, 3),
        hand: "grip",
        angle: 75,
        elbow: shift(middle, -47, -4),
        holds: place(book(), middle, { scale: 1.38 }),
      },
      right: {
        to: shift(middle, 41, 3),
        hand: "grip",
        angle: -75,
        elbow: shift(middle, 47, -4),
        holds: [],
      },
    });
  },

  write: ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", tilt: 5 });
    const hand = shift([0, kid.base], 21, -14);
    const paper = [
      solid(COLOURS.white, "M-27-10H27L33 11H-33Z"),
      line(COLOURS.navy, 1.4, "M-16-3q2-5 4 0t4 0t4 0t4 0M-21 5q2-5 4 0t4 0t4 0t4 0t4 0t4 0t4 0"),
    ];
    return kid.draw({
      between: [place(tableTop(), [0, kid.base]), place(paper, [0, kid.base])],
      left: { to: [-31, kid.base - 4], hand: "flat", angle: 140, elbow: [-41, kid.base - 19] },
      right: {
        to: hand,
        hand: "grip",
        angle: -80,
        elbow: shift(hand, 21, -2),
        holds: place(pencil(), shift(hand, -2, 0), { angle: 198, scale: 1.2 }),
      },
    });
  },

  "desk-work": ({ child, wheelchair }) => {
    const kid = child({ pose: "sit-side", face: "busy", gaze: [1, 0.5], lean: 3, ownSeat: true });
    const top = wheelchair ? -76 : -70;
    const hand: Point = [60, top - 20];
    return [
      !wheelchair && chairSide(COLOURS.red),
      kid.draw({
        between: [place(schoolDesk(-top), [72, 0]), place(worksheet(), [98, top - 4])],
        left: { to: [34, top - 4], hand: "flat", angle: 90, elbow: [3, top - 2] },
        right: {
          to: hand,
          hand: "grip",
          angle: 30,
          elbow: [38, top - 7],
          holds: place(pencil(), shift(hand, 4, -2), { angle: 108, scale: 1.1 }),
        },
      }),
    ];
  },

  homework: ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", tilt: 4 });
    const hand = shift([0, kid.base], 20, -14);
    return [
      place(houseFrame(), [0, kid.base + 20]),
      kid.draw({
        between: [
          place(tableTop(160), [0, kid.base]),
          place(openBook(), [0, kid.base + 1]),
          fine(place(deskLamp(), [-62, kid.base + 3])),
          fine(place(bookStack(), [59, kid.base + 6])),
        ],
        left: { to: [-24, kid.base - 6], hand: "flat", angle: 130, elbow: [-38, kid.base - 19] },
        right: {
          to: hand,
          hand: "grip",
          angle: -80,
          elbow: shift(hand, 21, -2),
          holds: place(pencil(), shift(hand, -2, 0), { angle: 198, scale: 1.1 }),
        },
      }),
    ];
  },

  "raise-hand": ({ child }) => {
    const kid = child({ pose: "close-up", face: "smile", lean: -6, tilt: -11 });
    const hand = shift(kid.rightShoulder, 28, -50);
    return [
      kid.draw({
        between: [place(tableTop(), [0, kid.base]), place(openBook(), [14, kid.base + 1])],
        left: { to: [-18, kid.base - 2], hand: "flat", angle: 105, elbow: [-41, kid.base - 10] },
        right: { to: hand, hand: "open", angle: 2, elbow: shift(kid.rightShoulder, 21, -21) },
      }),
      arrow(shift(hand, 27, 42), shift(hand, 27, -6)),
    ];
  },

  "use-computer": ({ child }) => {
    const kid = child({ pose: "close-up", face: "content", turn: 0.7, gaze: [1, 0.3] });
    return kid.draw({
      between: [
        place(tableTop(176), [34, kid.base]),
        place(computer(), [80, kid.base + 1]),
        place(keyboard(), [16, kid.base + 2]),
        place(mouse(), [104, kid.base + 4]),
      ],
      left: { to: [-6, kid.base - 11], hand: "relaxed", angle: 125, elbow: [-28, kid.base - 17] },
      right: { to: [32, kid.base - 13], hand: "relaxed", angle: 165, elbow: [29, kid.base - 24] },
    });
  },
};
