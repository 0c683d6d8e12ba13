import {
  COLOURS,
  place,
  ripples,
  shift,
  type Arm,
  type Art,
  type Figure,
  type Point,
} from "../../kit";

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

export const hasFullHair = ({ hairStyle }: Figure["look"]): boolean =>
  hairStyle === "coily" || hairStyle === "curly";

/** A spot `gap` out from an ear, to the left when negative, which allows for full hair. */
export function besideHead(kid: Figure, gap: number, dy: number): Point {
  const clear = gap + Math.sign(gap) * (hasFullHair(kid.look) ? 9 : 0);
  return shift(gap < 0 ? kid.leftEar : kid.rightEar, clear, dy);
}

/** An open hand raised on `side`, and the marks that show it moving. */
export function waving(figure: Figure, side: number): { arm: Arm; marks: Art } {
  const shoulder = side < 0 ? figure.leftShoulder : figure.rightShoulder;
  const to = shift(shoulder, side * 43, -28);
  const arcs = [-22, 70].map((angle) => ripples([0, -3], angle, 17, COLOURS.blue));
  return {
    arm: { to, elbow: shift(shoulder, side * 28, -1), hand: "open", angle: side * 20 },
    marks: place(arcs, to, { flip: side < 0, scale: 1.15, angle: side * 10 }),
  };
}
