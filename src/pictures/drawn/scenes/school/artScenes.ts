import {
  COLOURS,
  FACES,
  fine,
  line,
  place,
  shift,
  solid,
  towards,
  type Drawings,
  type Point,
} from "../../kit";
import {
  craftTable,
  crayon,
  crayonBox,
  easel,
  flowerPicture,
  glueBottle,
  paintbrush,
  palette,
  scissors,
} from "./artProps";

export const ART_SCENES: Drawings = {
  draw: ({ child }) => {
    const kid = child({ pose: "close-up", face: { ...FACES.smile, gaze: [0, 1] }, tilt: -5 });
    const hand = shift([0, kid.base], 27, -6);
    return [
      kid.draw({
        between: [place(craftTable(), [0, kid.base]), place(flowerPicture(), [0, kid.base + 20])],
        left: { to: [-27, kid.base - 5], hand: "flat", angle: 125, elbow: [-41, kid.base - 18] },
        right: {
          to: hand,
          hand: "grip",
          angle: -70,
          elbow: shift(hand, 19, -9),
          holds: place(crayon(COLOURS.red), shift(hand, -3, 1), { angle: 212, scale: 1.15 }),
        },
      }),
      place(crayonBox(), [-61, kid.base + 32]),
      fine(place(crayon(COLOURS.blue), [58, kid.base + 24], { angle: -14, scale: 0.8 })),
    ];
  },

  paint: ({ child }) => {
    const kid = child({ pose: "close-up", turn: 0.7, gaze: [1, 0] });
    const hand: Point = [44, kid.base - 28];
    return [
      place(easel(), [84, kid.base + 2]),
      kid.draw({
        left: {
          to: [-24, kid.base - 7],
          hand: "grip",
          angle: 50,
          elbow: [-37, kid.base - 16],
          holds: place(palette(), [-5, kid.base - 13], { scale: 1.1 }),
        },
        right: {
          to: hand,
          hand: "grip",
          angle: 100,
          holds: place(paintbrush(), shift(hand, 1, -1), { angle: 34 }),
        },
      }),
    ];
  },

  "cut-and-glue": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [0, 1] });
    const hand: Point = [35, kid.base + 3];
    const angle = -112;
    const pivot = towards(hand, angle, 25);
    const paper = [
      solid(COLOURS.yellow, "M-25-18H25V-9L0 0L25 9V18H-27Z"),
      line(COLOURS.charcoal, 1.6, "M-21 0h4m6 0h4"),
    ];
    return kid.draw({
      between: [
        place(craftTable(), [-13, kid.base]),
        place(paper, shift(pivot, -36, 13), { angle: -10 }),
        place(glueBottle(), [-70, kid.base + 16]),
      ],
      left: { to: [-31, kid.base + 2], hand: "flat", angle: 165, elbow: "out" },
      right: {
        to: hand,
        hand: "grip",
        angle: angle - 10,
        elbow: [47, kid.base - 15],
        holds: place(scissors(), pivot, { angle, scale: 0.95 }),
      },
    });
  },
};
