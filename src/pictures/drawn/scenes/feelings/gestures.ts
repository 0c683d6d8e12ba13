import { shift, type Arm, type Figure, type Point } from "../../kit";

/** Two arms that mirror each other. `arm` is given each shoulder and its side: -1 left, 1 right. */
export const bothArms = (
  kid: Figure,
  arm: (shoulder: Point, side: number) => Arm,
): { left: Arm; right: Arm } => ({
  left: arm(kid.leftShoulder, -1),
  right: arm(kid.rightShoulder, 1),
});

/** The left forearm laid across the tummy. */
export const handOnTummy = (kid: Figure): Arm => ({
  to: shift(kid.tummy, -3, 0),
  hand: "flat",
  angle: 88,
  elbow: shift(kid.tummy, -30, -3),
});
