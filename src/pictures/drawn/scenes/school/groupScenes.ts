import {
  arrow,
  backpack,
  box,
  COLOURS,
  cutBelow,
  darker,
  lighter,
  line,
  mirrored,
  place,
  shift,
  solid,
  tableTop,
  type Art,
  type Drawings,
  type Figure,
  type Point,
} from "../../kit";
import { friendWithBunches } from "./classmates";
import { counter, destinationPin, schoolBus, sortingTray } from "./groupProps";

const { wood, white, steel, leaf, green } = COLOURS;

const sheet = (at: Point, angle: number): Art =>
  place([solid(white, "M-16-8H16L19 9H-19Z"), line(steel, 1.4, "M-10-2H10M-11 3H6")], at, {
    angle,
  });

export const GROUP_SCENES: Drawings = {
  "small-group": ({ child, adult, friend, style }) => {
    const teacher = adult({
      pose: "stand",
      face: "talking",
      at: [-40, style === "realistic" ? 14 : -8],
      gaze: [0, 0.8],
    });
    const kid = child({ pose: "close-up", face: "happy", at: [0, 0], turn: 0 });
    const pal = friend({ pose: "close-up", at: [-78, 0], turn: 0.6 });
    return [
      cutBelow(
        kid.base,
        teacher.draw({
          right: { to: shift(teacher.rightShoulder, 44, -18), hand: "open", angle: 30 },
        }),
      ),
      pal.draw(),
      friendWithBunches(friend, { pose: "close-up", at: [80, 0], turn: -0.6 }),
      kid.draw(),
      solid(
        darker(wood, 0.16),
        `M-124 ${kid.base}v10C-124 ${kid.base + 62} 124 ${kid.base + 62} 124 ${kid.base + 10}v-10Z`,
      ),
      solid(
        lighter(wood, 0.15),
        `M-124 ${kid.base - 1}C-124 ${kid.base + 52} 124 ${kid.base + 52} 124 ${kid.base - 1}Z`,
      ),
      sheet([-70, kid.base + 13], 8),
      sheet([0, kid.base + 17], 0),
      sheet([70, kid.base + 13], -8),
    ];
  },

  "field-trip": ({ child, friend, wheelchair }) => {
    const kid = child({ pose: "walk", face: "happy", turn: 0.5, at: [wheelchair ? -8 : 4, 0] });
    const pal = friend({
      pose: "walk",
      at: [wheelchair ? 108 : 96, 0],
      face: "excited",
      turn: 0.5,
    });
    const pack = (figure: Figure, colour: string, dx: number): Art =>
      place(backpack(colour), shift(figure.chest, dx, 8), { scale: 0.95 });
    return [
      solid(leaf, box(-112, -76, 324, 92, 20)),
      place(schoolBus(), [50, -62], { scale: 1.95 }),
      place(destinationPin(), [186, -186], { scale: 1.9 }),
      pal.draw({ behind: pack(pal, green, -26) }),
      kid.draw({ behind: pack(kid, COLOURS.red, wheelchair ? -42 : -26) }),
    ];
  },

  sorting: ({ child }) => {
    const kid = child({ pose: "close-up", face: "busy", turn: 0.3, gaze: [0.7, 0.8] });
    const hand = shift(kid.rightShoulder, 34, -6);
    return [
      kid.draw({
        between: place(tableTop(186), [0, kid.base + 8]),
        left: {
          to: shift(kid.leftShoulder, -34, -6),
          elbow: shift(kid.leftShoulder, -14, 16),
          hand: "pinch",
          angle: -75,
          flipThumb: true,
          holds: counter("round", shift(kid.leftShoulder, -48, -6)),
        },
        right: {
          to: hand,
          elbow: shift(kid.rightShoulder, 14, 16),
          hand: "pinch",
          angle: 75,
          holds: counter("square", shift(hand, 14, 0)),
        },
      }),
      place(sortingTray("round"), [-50, kid.base + 19], { scale: 1.15 }),
      place(sortingTray("square"), [50, kid.base + 19], { scale: 1.15 }),
      mirrored(arrow([80, kid.base - 48], [78, kid.base - 20], green, 10, 4)),
    ];
  },
};
