import {
  arrow,
  box,
  COLOURS,
  darker,
  edged,
  fine,
  line,
  mirrored,
  moon,
  patch,
  place,
  shift,
  solid,
  star,
  teddy,
  times,
  type Arm,
  type Drawings,
  type Point,
} from "../../kit";
import { basket, hanger, liftedJumper, sock, trousers, tShirt, washingPile } from "./props";

const { green, teal, orange, yellow } = COLOURS;

export const CHANGING: Drawings = {
  "get-dressed": ({ child, wheelchair }) => {
    const kid = child({ pose: wheelchair ? "close-up" : "stand", face: "happy", outfit: "jumper" });
    const hem = kid.neck[1] + 30;
    const waist = wheelchair ? kid.base : kid.hips[1] + 2;
    const halfOn = [
      solid(teal, box(-21.5, hem, 43, waist - hem, 3)),
      fine(patch(yellow, box(-21.5, hem + 12, 43, 3))),
      edged(
        solid(orange, `M-25 ${hem - 5}Q0 ${hem - 1} 25 ${hem - 5}v9Q0 ${hem + 8}-25 ${hem + 4}Z`),
      ),
      fine(
        line(darker(orange, 0.28), 0.8, ...times(7, (index) => `M${index * 4 - 12} ${hem - 1}v5`)),
      ),
    ];
    const tug = (side: number): Arm => ({
      to: [side * 26, hem + 3],
      hand: "grip",
      angle: side * -150,
      elbow: [side * 39, hem - 12],
      holds: [],
    });
    const top = kid.crown[1];
    return [
      place([hanger(), place(tShirt(COLOURS.red), [0, 8], { scale: 0.85 })], [-74, top - 2]),
      place([hanger(), place(trousers(COLOURS.blue), [0, 17], { scale: 0.78 })], [72, top - 2]),
      kid.draw({ worn: halfOn, left: tug(-1), right: tug(1) }),
      mirrored(arrow([70, top + 82], [70, top + 124], green, 0, 6)),
    ];
  },

  "get-undressed": ({ child }) => {
    const kid = child({ pose: "close-up", gaze: [0, -0.6] });
    const jumper: Point = [0, kid.face[1] - 49];
    return [
      kid.draw({
        between: place(liftedJumper(), jumper),
        left: { to: shift(jumper, -45, 43), hand: "grip", angle: 5, elbow: "out" },
        right: { to: shift(jumper, 45, 43), hand: "grip", angle: -5, elbow: "out" },
      }),
      arrow([-66, -150], [-66, -198], green, 0, 6),
      arrow([66, -150], [66, -198], green, 0, 6),
      place([basket(washingPile()), place(sock(COLOURS.purple), [12, -45])], [62, kid.base + 2], {
        scale: 0.78,
      }),
    ];
  },

  "pyjamas-on": ({ child, wheelchair }) => {
    const kid = child({ pose: "stand", face: "content", outfit: "pyjamas", tilt: 5 });
    const legStars = [kid.leftKnee, kid.rightKnee].flatMap(([x, y]) => [
      star(x, y - 2, 3.6),
      star(x + (wheelchair ? 2 : 0), y + 15, 3.2),
    ]);
    const top = kid.crown[1];
    return [
      kid.draw({
        left: {
          to: shift(kid.tummy, -14, -2),
          hand: "pinch",
          angle: 70,
          elbow: shift(kid.leftShoulder, -15, 22),
        },
        right: {
          to: shift(kid.tummy, 15, 0),
          hand: "pinch",
          angle: -70,
          elbow: shift(kid.rightShoulder, 16, 23),
        },
      }),
      fine(patch(COLOURS.cream, ...legStars)),
      place(moon(), [76, top + 26], { scale: 1.5 }),
      patch(yellow, star(-60, top + 20, 9), star(-54, top + 52, 6), star(72, top + 74, 7)),
      !wheelchair && place(teddy(), [-52, 0], { scale: 1.1 }),
    ];
  },
};
