import { place } from "../paint/arrange";
import type { Point } from "../paint/points";
import type { Art } from "../paint/shapes";
import type { Arm } from "./arms";
import { makeFigure, type Action, type Figure, type Person, type Stance } from "./figure";

const otherSide = (name: string): string =>
  name.replace(/^(left|right)/, (side) => (side === "left" ? "right" : "left"));

/** A mirrored figure whose landmarks, targets and left and right are still the picture's own. */
export function makeFlippedFigure(person: Person, stance: Stance): Figure {
  const axis = stance.at?.[0] ?? 0;
  const across = ([x, y]: Point): Point => [2 * axis - x, y];
  const mirror = (art: Art): Art => place(art, [2 * axis, 0], { flip: true });
  const mirrorArm = (arm?: Arm): Arm | undefined =>
    arm && {
      ...arm,
      to: across(arm.to),
      angle: arm.angle === undefined ? undefined : -arm.angle,
      elbow: typeof arm.elbow === "object" ? across(arm.elbow) : arm.elbow,
      holds: mirror(arm.holds),
    };

  const { feet } = stance;
  const figure = makeFigure(person, {
    ...stance,
    feet: feet && [across(feet[1]), across(feet[0])],
  });
  const landmarks = Object.entries(figure).flatMap(([name, value]) =>
    Array.isArray(value) ? [[otherSide(name), across(value as unknown as Point)]] : [],
  );
  return {
    ...figure,
    ...Object.fromEntries(landmarks),
    onHead: (art: Art) => mirror(figure.onHead(art)),
    draw: ({ left, right, behind, worn, between }: Action = {}) =>
      mirror(
        figure.draw({
          left: mirrorArm(right),
          right: mirrorArm(left),
          behind: mirror(behind),
          worn: mirror(worn),
          between: mirror(between),
        }),
      ),
  };
}
