import { place, shift, type Art, type Drawings, type Point, type Stage } from "../../kit";
import { bicycle, handCycle, handlebar, helmet } from "./cycles";
import {
  crossingLight,
  passengerSeat,
  seatBelt,
  smallCar,
  trolley,
  zebraCrossing,
} from "./streetProps";

function pedalling({ child, look, style }: Stage): Art {
  const lift = style === "realistic" ? 38 : 26;
  const pedals: [Point, Point] = [
    [20, -21],
    [8, -41],
  ];
  const kid = child({
    pose: "sit-side",
    face: "happy",
    ownSeat: true,
    at: [0, -lift],
    lean: 15,
    tilt: -12,
    feet: [shift(pedals[0], -4, -9), shift(pedals[1], -2, -9)],
  });
  const stem = shift(kid.hips, 54, -22);
  const { bar, grips } = handlebar(stem);
  return [
    bicycle(kid.hips, stem, pedals),
    kid.draw({
      worn: bar,
      left: { to: grips[0], hand: "grip", angle: 130 },
      right: {
        to: grips[1],
        hand: "grip",
        angle: 110,
        elbow: shift(grips[1], -22, -3),
        behind: true,
        holds: [],
      },
      between: kid.onHead(helmet(look)),
    }),
  ];
}

function handCycling({ child, look }: Stage): Art {
  const kid = child({
    pose: "floor-side",
    face: "happy",
    transferred: true,
    at: [0, -27],
    lean: -3,
  });
  const grip: Point = [38, -76];
  const { back, front } = handCycle(grip);
  return [
    back,
    kid.draw({
      left: { to: grip, hand: "grip" },
      right: { to: shift(grip, 7, -6), hand: "grip", behind: true },
      between: kid.onHead(helmet(look)),
    }),
    front,
  ];
}

export const TRAVEL_SCENES: Drawings = {
  "ride-bike": (stage) => (stage.wheelchair ? handCycling(stage) : pedalling(stage)),

  "seat-belt": ({ child }) => {
    // From the front, a sitting child looks as if they were standing.
    const kid = child({ pose: "sit-side", turn: 0.4, lean: -5, ownSeat: true, transferred: true });
    return [
      passengerSeat(),
      kid.draw({
        worn: seatBelt(kid.rightShoulder, kid.hips),
        left: { to: shift(kid.hips, -38, -6), elbow: shift(kid.leftShoulder, -15, 19) },
        right: { to: shift(kid.rightShoulder, 42, 4), hand: "thumbs-up", angle: 90, behind: true },
      }),
      place(smallCar(), [82, -134]),
    ];
  },

  "cross-road": ({ child, adult, wheelchair }) => {
    const kid = child({ pose: "walk", at: [wheelchair ? 26 : 24, 12] });
    const grownUp = adult({ pose: "walk", at: [-76, 0] });
    const hands = shift(kid.leftShoulder, -40, wheelchair ? -16 : -2);
    return [
      place(zebraCrossing(), [-4, 0], { scale: 1.1 }),
      place(crossingLight(), [126, -4]),
      grownUp.draw({
        right: { to: shift(hands, -2, -4), hand: "flat", elbow: "in", behind: true },
      }),
      kid.draw({ left: { to: hands, hand: "grip" } }),
    ];
  },

  "go-shopping": ({ child, wheelchair }) => {
    const kid = child({ pose: "walk", lean: 6 });
    const reach = wheelchair ? 18 : 0;
    const handle: Point = [43, -88];
    return [
      place(trolley(reach), [56 + reach * 0.9, 0], { scale: 0.9 }),
      kid.draw({
        left: { to: shift(handle, -5, 0), hand: "grip" },
        right: { to: shift(handle, 4, -2), hand: "grip", elbow: "in", behind: true },
      }),
    ];
  },
};
