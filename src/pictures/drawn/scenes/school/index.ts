import { COLOURS, line, pencil, place, shift, solid, tableTop, type Drawings } from "../../kit";

export const SCHOOL: Drawings = {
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
        elbow: shift(hand, 25, 1),
        holds: place(pencil(), shift(hand, -2, 0), { angle: 198, scale: 1.2 }),
      },
    });
  },
};
