import { place } from "../paint/arrange";
import { darker, lighter } from "../paint/colours";
import { clockwise, readPath } from "../paint/contours";
import { capsule, finger, through } from "../paint/paths";
import {
  bearing,
  between,
  clamp,
  distance,
  rotate,
  shift,
  towards,
  type Point,
} from "../paint/points";
import { edged, faint, line, restyle, rich, type Art } from "../paint/shapes";
import type { Build } from "./builds";
import { cloth, hasLongSleeves, type Outfit } from "./clothes";
import { handCreases, HANDS, PALM_REACH, PALM_RIM, type HandName } from "./hands";
import { skinShape, type Look } from "./looks";

export type Arm = {
  /** Where the middle of the palm goes. The arm always gets there, stretching if it must. */
  to: Point;
  hand?: HandName;
  /** The way the fingers point. By default they carry on from the forearm. */
  angle?: number;
  /** The way the elbow bends, or its exact place. By default it drops down and out. */
  elbow?: "down" | "out" | "up" | "in" | Point;
  /** Puts the thumb on the other side. By default it is upwards or towards the body. */
  flipThumb?: boolean;
  /** Drawn over both arms and under this hand, in the scene's own coordinates. */
  holds?: Art;
  /** Puts the arm behind the body. */
  behind?: boolean;
};

/** Two-bone reach: the two places where the joint can be. Bones stretch to an end beyond them. */
export function joints(root: Point, end: Point, first: number, second: number): [Point, Point] {
  const span = Math.max(distance(root, end), 0.01);
  const stretch = Math.max(1, span / (first + second));
  const [a, b] = [first * stretch, second * stretch];
  const bend =
    (Math.acos(clamp((a * a + span * span - b * b) / (2 * a * span), -1, 1)) * 180) / Math.PI;
  const heading = bearing(root, end);
  return [towards(root, heading + bend, a), towards(root, heading - bend, a)];
}

const ELBOW_PULL = { down: [0.55, 1], out: [1, 0], up: [0.3, -1], in: [-1, 0.4] } as const;

/** `side` is -1 for the arm on the left of the picture and 1 for the right. */
export function solveArm(
  build: Build,
  shoulder: Point,
  side: number,
  arm: Arm,
): { elbow: Point; wrist: Point; angle: number } {
  const { to, angle, elbow: bend = "down" } = arm;
  const palm = PALM_REACH * build.hand;
  const end = angle === undefined ? to : towards(to, angle, -palm);
  // An arm that reaches for something near comes towards the viewer, so it looks shorter.
  const length = build.arm * clamp(0.72 + (0.3 * distance(shoulder, end)) / build.arm, 0.85, 1);
  let elbow: Point;
  if (typeof bend === "string") {
    const [a, b] = joints(
      shoulder,
      end,
      length * 0.52,
      length * 0.48 + (angle === undefined ? palm : 0),
    );
    const pull = ([x, y]: Point): number =>
      x * side * ELBOW_PULL[bend][0] + y * ELBOW_PULL[bend][1];
    elbow = pull(a) > pull(b) ? a : b;
  } else {
    elbow = bend;
  }
  const pointing = angle ?? bearing(elbow, to);
  return { elbow, wrist: towards(to, pointing, -palm), angle: pointing };
}

/**
 * `root` goes behind the torso, and gives the shoulder its outline without a line across the chest.
 * `cap` rounds the shoulder over the torso but under the chin, hair and headscarf.
 * `grasp` is the hand again, to go over what it holds.
 */
export function drawArm(
  look: Look,
  build: Build,
  outfit: Outfit,
  shoulder: Point,
  side: number,
  arm: Arm,
): { root: Art; cap: Art; limb: Art; grasp: Art } {
  const { elbow, wrist, angle } = solveArm(build, shoulder, side, arm);
  const { limb } = build;
  const natural = look.style === "realistic";
  const long = hasLongSleeves(outfit, look);
  const wristRadius = limb * (natural ? 0.6 : 0.72);
  const elbowRadius = limb * 0.86;
  const [top, loose] = [limb + (natural ? 0.5 : 1), limb + (long ? 0.3 : 0.8)];
  const cuff = long ? between(wrist, elbow, 0.08) : between(shoulder, elbow, 0.6);
  const armpit = between(shoulder, elbow, 0.3);
  const across = (at: Point, heading: number, radius: number): [Point, Point] => [
    towards(at, heading - 90, radius),
    towards(at, heading + 90, radius),
  ];

  const upper = bearing(shoulder, elbow);
  const [pitLeft, pitRight] = across(armpit, upper, top - 0.2);
  const [hemLeft, hemRight] = across(cuff, upper, loose);
  const forearm = `${finger(cuff, elbow, wristRadius + 1.3, loose)}Z`;
  const rim = long
    ? finger(armpit, elbow, top - 0.2, loose) + forearm
    : through(pitLeft, hemLeft, hemRight, pitRight);
  // The cloth runs on past its rim, to cover the round ends of the outline.
  const [seamLeft, seamRight] = across(towards(armpit, upper, -3), upper, top);
  const sleeve = [
    `${through(seamLeft, pitLeft, pitRight, seamRight)}Z`,
    ...(long ? [`${finger(armpit, elbow, top - 0.2, loose)}Z`, forearm] : [`${rim}Z`]),
  ];
  const yoke = capsule(shoulder, between(shoulder, elbow, 0.33), top, top - 0.2);
  const [hemFrom, hemRadius] = long ? [elbow, wristRadius + 1] : [shoulder, loose - 0.4];
  const stitches = through(
    ...across(between(cuff, hemFrom, 0.14), bearing(hemFrom, cuff), hemRadius),
  );
  const underside = (at: Point): Point => shift(at, limb * 0.4, limb * 0.4);
  const shaded = [between(shoulder, elbow, 0.4), elbow, between(cuff, elbow, 0.2)];

  const thumb = rotate([-1, 0], angle);
  const flip = thumb[0] * -side * 0.8 - thumb[1] < 0 !== Boolean(arm.flipThumb);
  const { hand = "relaxed" } = arm;
  const atPalm = (art: Art): ReturnType<typeof place> =>
    place(art, arm.to, { angle, flip, scale: build.hand });
  const { parts } = HANDS[hand];
  const creases = atPalm(handCreases(look, hand));
  const bare = long
    ? [finger(cuff, arm.to, wristRadius)]
    : [
        finger(cuff, elbow, limb * 0.92, elbowRadius),
        capsule(elbow, wrist, elbowRadius, wristRadius),
      ];
  const [skin] = skinShape(look, ...bare);
  const contours = [...skin!.contours, ...atPalm(skinShape(look, ...parts))[0]!.contours].map(
    clockwise,
  );

  return {
    root: cloth(look, outfit, [yoke], yoke),
    cap: cloth(look, outfit, [yoke], ""),
    limb: [
      edged(cloth(look, outfit, sleeve, rim)),
      long &&
        rich(
          faint(
            0.16,
            line(darker(outfit.top, 0.7), limb * 0.55, through(...shaded.map(underside))),
          ),
        ),
      rich(faint(0.4, line(darker(outfit.top, 0.5), 0.8, stitches))),
      { ...skin!, contours, edged: true },
      !long &&
        rich(
          faint(
            0.22,
            line(
              lighter(look.skin, 0.6),
              limb * 0.45,
              through(between(elbow, wrist, 0.1), between(elbow, wrist, 0.8)),
            ),
          ),
        ),
      !arm.holds && creases,
    ],
    grasp: Boolean(arm.holds) && [
      atPalm(
        restyle(skinShape(look, ...parts), {
          edged: true,
          rim: readPath(PALM_RIM + parts.slice(1).join("")),
        }),
      ),
      creases,
    ],
  };
}
