import { arrow, box, COLOURS, cutBelow, drop, heart, place, ripples, shift, solid, waves, type Drawings } from "../../kit";

export const OUTINGS: Drawings = {
walk: ({ child }) => [
  solid(COLOURS.leaf, box(-70, 0, 140, 7, 3.5)),
  child({ pose: "walk" }).draw(),
  arrow([52, -92], [88, -92]),
],

"hold-hands": ({ child, adult }) => {
  const grownUp = adult({ pose: "stand", at: [-48, 0], turn: 0.5, tilt: 5, gaze: [0.8, 0.8] });
  const kid = child({ pose: "stand", at: [50, 0], turn: -0.4, face: "happy", gaze: [-0.8, -0.7] });
  const hands = shift(kid.leftShoulder, -35, 12);
  return [
    grownUp.draw({ right: { to: shift(hands, -3, -3), hand: "flat", elbow: "in" } }),
    kid.draw({ left: { to: shift(hands, 2, 1), hand: "grip" } }),
    place(heart(), shift(kid.crown, -6, -26), { scale: 1.2 }),
  ];
},

swim: ({ child }) => {
  const kid = child({ pose: "water", outfit: "swim", face: "happy", lean: 24, tilt: -18, turn: 0.6, at: [-22, 0] });
  const surface = kid.neck[1] + 22;
  return [
    cutBelow(surface + 12, kid.draw({
      left: { to: shift(kid.leftShoulder, -42, -22), hand: "flat", elbow: "up" },
      right: { to: shift(kid.rightShoulder, 54, -12), hand: "flat" },
    })),
    place(waves(7, 38), [4, surface]),
    solid(COLOURS.water, drop(-66, surface - 14, 3.6), drop(-52, surface - 9, 2.6), drop(70, surface - 42, 3.4)),
  ];
},

"wave-goodbye": ({ child }) => {
  const kid = child({ pose: "close-up", face: "happy", tilt: -5 });
  const hand = shift(kid.rightShoulder, 36, -30);
  return [
    kid.draw({ right: { to: hand, hand: "open", angle: 12 } }),
    ripples(hand, 65, 21),
    ripples(hand, -10, 22),
  ];
},
};
