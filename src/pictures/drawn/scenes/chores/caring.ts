import {
  between,
  box,
  circle,
  COLOURS,
  groundShadow,
  line,
  patch,
  place,
  rotate,
  shift,
  solid,
  times,
  xy,
  type Drawings,
  type Point,
} from "../../kit";
import { cat, dog, petBowl, petFood, pottedFlower, wateringCan } from "./livingProps";

const { red, brown, water } = COLOURS;

export const CARING: Drawings = {
  "feed-pet": ({ child, wheelchair }) => {
    const kid = child({ pose: "kneel", gaze: [1, 0.8] });
    const dish = wheelchair ? 90 : 76;
    const hand: Point = [dish - 34, kid.rightShoulder[1] + 6];
    const spout = shift(hand, 31, 10);
    const count = Math.round((-24 - spout[1]) / 8);
    const falling = times(count, (index) =>
      circle(...shift(between(spout, [dish, -22], index / count), index % 2 ? 3 : -1, 4), 2.5),
    );
    return [
      place(cat(), [dish + 50, 0]),
      place(petBowl(), [dish, 0]),
      patch(brown, ...falling),
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: 70,
          holds: place(petFood(), shift(hand, 11, -6), { angle: 112 }),
        },
      }),
    ];
  },

  "walk-dog": ({ child, wheelchair }) => {
    const kid = child({ pose: "walk", face: "happy" });
    const hand = shift(kid.rightShoulder, 32, 22);
    const spot: Point = [wheelchair ? 108 : 90, 0];
    const collar = shift(spot, 15, -54);
    return [
      solid(COLOURS.leaf, box(-48, -1, spot[0] + 96, 7, 3.5)),
      place(dog(), spot),
      kid.draw({
        right: {
          to: hand,
          hand: "grip",
          angle: 100,
          holds: line(
            red,
            2.8,
            `M${xy(hand)}Q${xy(shift(between(hand, collar), 0, 6))} ${xy(collar)}`,
          ),
        },
      }),
    ];
  },

  "water-plants": ({ child, wheelchair }) => {
    const kid = child({ pose: "stand-side", gaze: [1, 0.6] });
    const hand = shift(kid.rightShoulder, 48, wheelchair ? -10 : -2);
    const tip = 22;
    const rose = shift(hand, ...rotate([58, 5], tip));
    const shower = times(
      3,
      (index) =>
        `M${xy(shift(rose, 4 + index, index * 6 - 7))}q${15 - index * 6} 2 ${22 - index * 10} ${26 - index * 5}`,
    );
    const pot = rose[0] + 16;
    return [
      groundShadow(pot, 44),
      place(pottedFlower(), [pot, 0], { scale: (-rose[1] - 22) / 70 }),
      line(water, 2.4, ...shower),
      kid.draw({
        right: {
          to: shift(hand, -1, -1),
          hand: "grip",
          angle: 110,
          elbow: shift(between(kid.rightShoulder, hand, 0.45), 0, -1),
          holds: place(wateringCan(), hand, { angle: tip }),
        },
      }),
    ];
  },
};
