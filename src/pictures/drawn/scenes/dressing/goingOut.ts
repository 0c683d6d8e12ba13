import {
  arrow,
  box,
  circle,
  COLOURS,
  darker,
  edged,
  faint,
  fine,
  line,
  OUTFITS,
  oval,
  patch,
  place,
  rich,
  shift,
  solid,
  tableTop,
  times,
  xy,
  type Drawings,
  type Point,
} from "../../kit";
import { backpackWithBook, doorMat, hangingCoat, trainer } from "./props";

const { green, yellow, teal, wood, red } = COLOURS;

export const GOING_OUT: Drawings = {
  "coat-on": ({ child, wheelchair }) => {
    const kid = child({
      pose: "stand",
      outfit: "coat",
      face: "happy",
      gaze: [0.7, 0],
    });
    const top = kid.neck[1];
    const hem = kid.hips[1] + (wheelchair ? 6 : 22);
    const waist = Math.min(hem - 4, kid.hips[1]);
    const seam = darker(yellow, 0.3);
    const hood = kid.onHead(solid(darker(yellow, 0.12), oval(0, 14, 44, 25)));
    const fronts = [
      !wheelchair && solid(COLOURS.navy, box(-8, waist - 4, 32, hem - waist - 1)),
      solid(teal, `M-8 ${top + 6}Q0 ${top + 10} 8 ${top + 6}L30 ${waist}H-10Z`),
      edged(
        solid(
          yellow,
          `M-8 ${top + 1}L-21 ${top + 6}L-29 ${hem}Q-16 ${hem + 4}-3 ${hem + 2}V${top + 16}Z`,
        ),
      ),
      edged(
        solid(
          yellow,
          `M8 ${top + 1}L22 ${top + 4}L52 ${hem - 12}Q42 ${hem - 1} 26 ${hem}Q12 ${top + 36} 8 ${top + 1}Z`,
        ),
      ),
      patch(COLOURS.navy, ...times(3, (index) => circle(-8, hem - 9 - index * 14, 2.2))),
      line(seam, 1.2, `M28 ${hem - 21}l10-5l4 9l-10 5Z`),
      fine(line(seam, 1.2, `M-24 ${hem - 17}h10v10h-11Z`)),
    ];
    return [
      kid.draw({
        behind: hood,
        worn: fronts,
        left: {
          to: shift(kid.chest, -6, 3),
          hand: "grip",
          angle: 60,
          elbow: shift(kid.leftShoulder, -15, 22),
        },
        right: { to: shift(kid.rightShoulder, 54, 8), hand: "relaxed" },
      }),
      arrow(shift(kid.rightShoulder, 68, -10), shift(kid.rightShoulder, 32, -24), green, -12, 4.4),
    ];
  },

  "shoes-on": ({ child, wheelchair, style }) => {
    const longer = style === "realistic" ? 15 : 0;
    // The near shoe is on. The other is held clear of the legs, on its way to the foot in a sock.
    const kid = child({
      pose: "floor-side",
      face: "busy",
      gaze: [1, 0.7],
      outfit: { ...OUTFITS.day, shoes: null },
      feet: [
        [52 + longer, 16],
        [60 + longer, -16],
      ],
    });
    const hand = shift(kid.rightShoulder, 40, wheelchair ? 0 : -12);
    const held = shift(hand, 24, 17);
    const toe = shift(kid.rightFoot, 21, 2);
    return [
      place(doorMat(wheelchair ? -70 : -62, toe[0] + 36), [0, wheelchair ? -4 : -2]),
      kid.draw({
        // On a footrest one shoe would hide both socks, so it waits on the mat.
        between: wheelchair
          ? place(trainer(), shift(toe, -4, 39), { scale: 0.7 })
          : place(trainer({ worn: true }), shift(kid.leftFoot, 6, 10), { scale: 0.66 }),
        // The free hand props the child up from behind, clear of the legs.
        left: wheelchair ? undefined : { to: shift(kid.hips, -36, 6), hand: "flat", angle: -130 },
        right: {
          to: hand,
          hand: "grip",
          angle: 100,
          holds: place(trainer(), held, { scale: 0.84 }),
        },
      }),
      arrow(shift(held, 20, 8), toe, green, 16),
    ];
  },

  "hang-coat": ({ child }) => {
    const kid = child({ pose: "stand-side", gaze: [1, -0.4] });
    const peg = shift(kid.rightShoulder, 64, -30);
    const pegs = [0, 38].map((dx) => shift(peg, dx, 0));
    return [
      solid(wood, box(peg[0] - 22, peg[1] - 17, 78, 19, 4)),
      rich(faint(0.35, line(darker(wood, 0.5), 0.6, `M${xy(shift(peg, -16, -12))}h30m8 3h26`))),
      kid.draw({
        right: {
          to: shift(peg, -19, 17),
          hand: "grip",
          angle: 55,
          holds: place(hangingCoat(), peg, { scale: 1.1 }),
        },
      }),
      pegs.map((at) =>
        place([line(red, 3.6, "M0-9V1q0 6 6 6t6-7"), patch(red, circle(0, -9, 3.6))], at),
      ),
    ];
  },

  "pack-bag": ({ child }) => {
    const kid = child({
      pose: "close-up",
      face: "busy",
      gaze: [0.9, 0.6],
      turn: 0.5,
      at: [-34, 0],
    });
    const bag: Point = [38, kid.base + 7];
    return [
      kid.draw({
        between: [place(tableTop(150), [2, kid.base]), place(backpackWithBook(), bag)],
        left: { to: [-42, kid.base - 2], angle: 115, elbow: [-63, kid.base - 15] },
        right: {
          to: shift(bag, -22, -59),
          hand: "grip",
          angle: 55,
          elbow: shift(kid.rightShoulder, 17, 11),
        },
      }),
      arrow(shift(bag, -14, -122), shift(bag, -8, -85), green),
    ];
  },
};
