import {
  COLOURS,
  FACES,
  fine,
  greyed,
  groundShadow,
  line,
  patch,
  pictogramOnly,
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

  paint: ({ child, wheelchair }) => {
    const kid = child({ pose: "stand-side", gaze: [1, 0] });
    const stand = wheelchair ? 118 : 106;
    const hand = shift(kid.rightShoulder, wheelchair ? 48 : 36, 4);
    const paints = shift(kid.tummy, wheelchair ? 8 : -2, -4);
    return [
      groundShadow(stand, 90),
      place(easel(), [stand, -2]),
      kid.draw({
        left: {
          to: shift(paints, -21, 5),
          hand: "grip",
          angle: 70,
          elbow: shift(kid.leftShoulder, -17, 19),
          holds: place(palette(), paints, { scale: 0.9 }),
        },
        right: {
          to: hand,
          hand: "grip",
          angle: 110,
          holds: place(paintbrush(), shift(hand, 1, -1), { angle: 44 }),
        },
      }),
    ];
  },

  "cut-and-glue": ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", gaze: [0, 1] });
    const hand: Point = [-42, kid.base + 11];
    const angle = 102;
    const pivot = towards(hand, angle, 32);
    const glue: Point = [62, kid.base + 1];
    const sheet = "M-30-18H24L30 18H-30Z";
    const paper = [
      fine(solid(COLOURS.yellow, sheet)),
      // An outline would run into the blades.
      pictogramOnly(greyed(patch(COLOURS.yellow, sheet))),
      line(COLOURS.charcoal, 1.6, "M-14 0h5m8 0h5m8 0h5"),
    ];
    return kid.draw({
      between: [place(craftTable(), [4, kid.base]), place(paper, [36, kid.base + 24])],
      left: {
        to: hand,
        hand: "grip",
        angle: 130,
        elbow: [-43, kid.base - 16],
        holds: place(scissors(), pivot, { angle }),
      },
      // The free hand is busy with the glue, well out of the line of the blades.
      right: {
        to: shift(glue, -18, -22),
        hand: "grip",
        angle: 85,
        holds: place(glueBottle(), glue),
      },
    });
  },
};
