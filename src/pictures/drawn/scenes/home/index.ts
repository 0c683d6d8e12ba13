import {
  aim,
  bed,
  bowl,
  circle,
  COLOURS,
  cup,
  cutBelow,
  fine,
  foam,
  moon,
  oval,
  patch,
  pictogramOnly,
  place,
  shift,
  snores,
  spoon,
  tableTop,
  tube,
  type Drawings,
} from "../../kit";

export const HOME: Drawings = {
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

  "eat-breakfast": ({ child }) => {
    const kid = child({ pose: "close-up", face: "talking", gaze: [0.4, 0.5] });
    const hand = shift(kid.mouth, 37, 12);
    const hoops = [-13, -4, 5, 13, -8, 1, 9].map((x, index) => circle(x, index < 4 ? -19 : -23, 3));
    const cereal = [patch(COLOURS.white, oval(0, -19, 20, 4)), tube(COLOURS.wood, 2.6, ...hoops)];
    return kid.draw({
      between: [
        place(tableTop(), [0, kid.base]),
        place(bowl(COLOURS.red, [fine(cereal), pictogramOnly(foam(0, -20, 16, 4))]), [
          2,
          kid.base + 9,
        ]),
        place(cup(COLOURS.yellow, COLOURS.orange), [44, kid.base + 7]),
      ],
      left: { to: [-29, kid.base - 3], angle: 135, elbow: [-38, kid.base - 17] },
      right: {
        to: hand,
        hand: "grip",
        angle: 10,
        holds: aim(spoon(), hand, shift(kid.mouth, 6, 6)),
      },
    });
  },
};
