import { rotate, shift, type Point } from "../paint/points";
import { joints } from "./arms";
import type { Build } from "./builds";
import { FOOT_HEIGHT, type PlacedLeg } from "./legs";
import type { Pose } from "./poses";

/** The leg length that poses are written for. */
const POSE_LEG = 60;

/** Where the hips and legs are for a pose at `x`. `feet` overrides the ankles. */
export function placeLegs(
  build: Build,
  pose: Pose,
  [x, floor]: Point,
  feet?: [Point, Point],
): { hips: Point; legs: PlacedLeg[] } {
  const ratio = build.leg / POSE_LEG;
  // Seats are one height in every style, so a longer leg only reaches further forward.
  const [wide, tall] =
    pose.seat === undefined ? [pose.side ? ratio : Math.sqrt(ratio), ratio] : [Math.sqrt(ratio), 1];
  const drop = Math.max(0, ...(pose.legs ?? []).map(({ ankle }) => ankle[1] * tall));
  const hips: Point = [x, floor - (pose.seat ?? drop + FOOT_HEIGHT + (pose.lift ?? 0))];
  const legs = (pose.legs ?? []).map(({ knee, ankle, shoe = 0 }, index): PlacedLeg => {
    const side = index ? 1 : -1;
    const hip = shift(hips, side * (pose.side ? 5 : build.chest * 0.42), 0);
    const toeLeft = !pose.side && side < 0;
    const target = feet?.[index];
    if (!target) {
      const at = ([dx, dy]: Point): Point => shift(hips, dx * wide, dy * tall);
      return { hip, knee: at(knee), ankle: at(ankle), shoe, toeLeft };
    }
    const [behind, ahead] = joints(hip, target, build.leg / 2, build.leg / 2);
    const joint = toeLeft ? behind : ahead;
    // At the end of a leg held out level or higher, the toes point up.
    const raised = pose.side && target[0] > joint[0] && target[1] <= joint[1];
    return { hip, knee: joint, ankle: target, shoe: raised ? -70 : 0, toeLeft };
  });
  return { hips, legs };
}

/** Maps points of a part, which is drawn upright about its origin, into the scene. */
export const frame =
  (origin: Point, angle: number, scale = 1) =>
  ([x, y]: Point): Point =>
    shift(origin, ...rotate([x * scale, y * scale], angle));
