import {
  aim,
  bowl,
  circle,
  COLOURS,
  cup,
  drop,
  fine,
  foam,
  line,
  oval,
  patch,
  pictogramOnly,
  place,
  shift,
  solid,
  spoon,
  tableTop,
  tube,
  type Arm,
  type Drawings,
  type Figure,
  type Point,
} from "../../kit";
import {
  bittenApple,
  fork,
  hotDinner,
  knife,
  openLunchbox,
  sandwich,
  tippedGlass,
} from "./foodProps";

/** The hand that is not eating lies on the table. */
const resting = ({ base }: Figure): Arm => ({
  to: [-29, base - 3],
  angle: 135,
  elbow: [-38, base - 17],
});

export const MEALS: Drawings = {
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
      left: resting(kid),
      right: {
        to: hand,
        hand: "grip",
        angle: 10,
        holds: aim(spoon(), hand, shift(kid.mouth, 6, 6)),
      },
    });
  },

  "eat-lunch": ({ child }) => {
    const kid = child({ pose: "close-up", face: "talking", gaze: [0, 0.6] });
    const middle = shift(kid.mouth, 0, 23);
    return kid.draw({
      between: [place(tableTop(148), [16, kid.base]), place(openLunchbox(), [58, kid.base + 8])],
      left: {
        to: shift(middle, -24, 11),
        hand: "grip",
        angle: 45,
        elbow: [-37, kid.base - 11],
        holds: place(sandwich(), middle),
      },
      right: {
        to: shift(middle, 24, 11),
        hand: "grip",
        angle: -45,
        elbow: [29, kid.base - 14],
        holds: [],
      },
    });
  },

  "eat-dinner": ({ child }) => {
    const kid = child({ pose: "close-up", face: "happy", gaze: [0, 0.7] });
    const left: Point = [-47, kid.base - 19];
    const right: Point = [47, kid.base - 19];
    return kid.draw({
      between: [place(tableTop(132), [0, kid.base + 2]), place(hotDinner(), [0, kid.base + 1])],
      left: {
        to: left,
        hand: "grip",
        angle: -70,
        elbow: [-27, kid.base - 14],
        holds: place(fork(), left, { angle: -6 }),
      },
      right: {
        to: right,
        hand: "grip",
        angle: 70,
        elbow: [27, kid.base - 14],
        holds: place(knife(), right, { angle: 6 }),
      },
    });
  },

  "eat-snack": ({ child }) => {
    const kid = child({ pose: "close-up", face: "talking", gaze: [0.8, 0.4], turn: 0.3 });
    const fruit = shift(kid.mouth, 46, 11);
    return [
      kid.draw({
        right: {
          to: shift(fruit, 5, 21),
          hand: "relaxed",
          angle: 35,
          elbow: shift(kid.rightShoulder, 14, 24),
          holds: place(bittenApple(), fruit, { scale: 1.1 }),
        },
      }),
    ];
  },

  "drink-water": ({ child }) => {
    const kid = child({
      pose: "bust",
      face: { eyes: "closed", brows: "level", mouth: "blow" },
      turn: 1,
      tilt: -22,
    });
    const rim = shift(kid.mouth, 2, 2);
    return [
      kid.draw({
        right: {
          to: shift(rim, 30, 5),
          hand: "grip",
          angle: -20,
          elbow: shift(kid.rightShoulder, 27, 10),
          holds: place(tippedGlass(), rim),
        },
      }),
      solid(COLOURS.water, drop(46, -152, 9)),
      fine(line(COLOURS.white, 1.8, "M41-152q0 4 4 5")),
    ];
  },
};
