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
  oval,
  patch,
  place,
  shift,
  solid,
  star,
  times,
  type Arm,
  type Drawings,
  type Point,
} from "../../kit";
import {
  basket,
  hanger,
  liftedJumper,
  pyjamas,
  sock,
  trousers,
  tShirt,
  washingPile,
} from "./props";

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
    const top = kid.crown[1] - (wheelchair ? 34 : 0);
    return [
      place([hanger(), place(tShirt(COLOURS.red), [0, 8], { scale: 0.85 })], [-70, top - 2]),
      place([hanger(), place(trousers(COLOURS.blue), [0, 17], { scale: 0.78 })], [72, top - 2]),
      kid.draw({ worn: halfOn, left: tug(-1), right: tug(1) }),
      mirrored(arrow([70, top + 82], [70, top + 124], green, 0, 6)),
    ];
  },

  "get-undressed": ({ child }) => {
    const kid = child({ pose: "close-up", face: "happy", gaze: [0, -0.6] });
    const lifting = (side: number, ear: Point, shoulder: Point): Arm => ({
      to: shift(ear, side * 8, -21),
      hand: "grip",
      angle: side * -15,
      elbow: shift(shoulder, side * 21, -22),
      holds: [],
    });
    return [
      kid.draw({
        behind: kid.onHead(solid(darker(orange, 0.4), oval(0, -20, 40, 12))),
        between: kid.onHead(place(liftedJumper(), [0, 7])),
        left: lifting(-1, kid.leftEar, kid.leftShoulder),
        right: lifting(1, kid.rightEar, kid.rightShoulder),
      }),
      arrow([-68, -84], [-68, -144], green, 0, 6),
      arrow([72, -150], [84, kid.base - 58], green, 8, 6),
      place([basket(washingPile()), place(sock(COLOURS.purple), [12, -45])], [80, kid.base + 1], {
        scale: 0.9,
      }),
    ];
  },

  "pyjamas-on": ({ child, wheelchair }) => {
    const kid = child({ pose: "stand", face: "calm", outfit: "pyjamas", tilt: 5 });
    const legStars = [kid.leftKnee, kid.rightKnee].flatMap(([x, y]) => [
      star(x, y - 2, 4),
      star(x + (wheelchair ? 2 : 0), y + 15, 3.6),
    ]);
    const hook: Point = [wheelchair ? 116 : 106, -128];
    const button = (side: number, shoulder: Point): Arm => ({
      to: shift(kid.tummy, side * 14, side - 1),
      hand: "pinch",
      angle: side * -70,
      elbow: shift(shoulder, side * 13, 23),
    });
    return [
      kid.draw({ left: button(-1, kid.leftShoulder), right: button(1, kid.rightShoulder) }),
      patch(COLOURS.cream, ...legStars),
      place([hanger(), place(pyjamas(), [0, 8], { scale: 1.1 })], hook),
      arrow(shift(hook, -24, 4), [38, -108], green, -10),
      place(moon(), shift(hook, 6, -44), { scale: 1.5 }),
      patch(yellow, star(hook[0] - 40, hook[1] - 48, 8)),
    ];
  },
};
