import { cutBelow, place } from "../paint/arrange";
import { between, shift, type Point } from "../paint/points";
import { groundShadow, type Art } from "../paint/shapes";
import { chair, chairSide } from "../props/furniture";
import { drawArm, type Arm } from "./arms";
import type { Build } from "./builds";
import { drawTorso, OUTFITS, type Outfit } from "./clothes";
import { FACES, type Expression, type FaceName } from "./expressions";
import { drawHead, headLandmarks, type HeadLandmark } from "./head";
import { drawLegs } from "./legs";
import type { Look } from "./looks";
import { POSES, type PoseName } from "./poses";
import { frame, placeLegs } from "./skeleton";
import { wheelchair, wheelchairBack } from "./wheelchair";

export type Stance = {
  pose: Exclude<PoseName, "wheelchair">;
  /** The spot on the floor under the hips. */
  at?: Point;
  face?: FaceName | Expression;
  gaze?: Point;
  outfit?: keyof typeof OUTFITS | Outfit;
  /** For sleeping, swimming and washing the face. */
  glassesOff?: boolean;
  /** Turns the head, from -1 (to the left) to 1 (to the right). */
  turn?: number;
  /** Degrees clockwise: the head on the neck, and the body on the hips. */
  tilt?: number;
  lean?: number;
  /** Mirrors the whole stance, so that a side pose faces left. */
  flip?: boolean;
  /** Where the two ankles go, for pedals and the like. A wheelchair ignores it. */
  feet?: [Point, Point];
  /** The scene draws what a sitting pose sits on. A wheelchair still takes its place. */
  ownSeat?: boolean;
  /** For a seat that a wheelchair user moves into, such as a car seat or a swing. */
  transferred?: boolean;
};

/** Left and right are the picture's. The rest are layers for props, from back to front. */
export type Action = {
  left?: Arm;
  right?: Arm;
  /** In front of the chair and behind the body. */
  behind?: Art;
  /** Over the clothes and under the head: a belt, bib, cape or blanket. */
  worn?: Art;
  /** Over the body and head and under the arms: a table, book or hat. */
  between?: Art;
};

type BodyLandmark =
  | "neck"
  | "chest"
  | "tummy"
  | "hips"
  | "lap"
  | `${"left" | "right"}${"Shoulder" | "Knee" | "Foot"}`;

export type Figure = Record<HeadLandmark | BodyLandmark, Point> & {
  /** The pose as drawn, which is "wheelchair" when that replaced the one asked for. */
  pose: PoseName;
  inWheelchair: boolean;
  /** The y of the lowest edge: the cut of a close-up, or else the floor. */
  base: number;
  look: Look;
  outfit: Outfit;
  /** Fits art that is drawn round a face 60 wide, centred on the origin, onto this head. */
  onHead: (art: Art) => Art;
  draw: (action?: Action) => Art;
};

export type Person = { look: Look; build: Build; outfit: Outfit; usesWheelchair: boolean };

const HANGING: [Point, Point] = [
  [-12, 56],
  [12, 56],
];
const POSE_ARM = 52;

/** A close-up would cut a hanging arm to a stump, so the forearm lies along its lower edge. */
const restingArm = ([x, y]: Point, side: number, edge: number): Arm => ({
  to: [x - side * 5, edge - 7],
  elbow: [x + side * 11, Math.min(y + 25, edge - 6)],
});

export function makeFigure(person: Person, stance: Stance): Figure {
  const { build } = person;
  const look = stance.glassesOff ? { ...person.look, glasses: false } : person.look;
  const { at = [0, 0], face = "smile", tilt = 0, outfit: dress = person.outfit } = stance;
  const outfit = typeof dress === "string" ? OUTFITS[dress] : dress;
  const asked = POSES[stance.pose];
  const transferred =
    stance.transferred === true && asked.seat !== undefined && stance.pose !== "kneel";
  const outOfChair = transferred || stance.pose === "bed" || stance.pose === "water";
  const inWheelchair = person.usesWheelchair && !outOfChair;
  const wheeled = inWheelchair && asked.legs !== undefined;
  const poseName = wheeled ? "wheelchair" : stance.pose;
  const pose = POSES[poseName];
  const turn = stance.turn ?? (asked.side ? 0.8 : 0);
  const wanted = stance.lean ?? pose.lean ?? 0;
  const lean = wheeled ? Math.max(0, wanted) : wanted;

  const { hips, legs } = placeLegs(build, pose, at, wheeled ? undefined : stance.feet);
  const onBody = frame(hips, lean);
  const half = build.chest * (pose.side ? 0.88 : 1);
  const shoulders = [-1, 1].map((side) => onBody([side * (half - 3.5), 11.5 - build.torso])) as [
    Point,
    Point,
  ];
  const neck = onBody([0, -build.torso]);
  const headCentre = frame(
    onBody([turn, -build.torso - build.neck]),
    lean + tilt,
  )([0, -27 * build.head]);
  const onHead = (art: Art): Art =>
    place(art, headCentre, { angle: lean + tilt, scale: build.head });
  const toScene = frame(headCentre, lean + tilt, build.head);
  const headPoints = Object.fromEntries(
    Object.entries(headLandmarks(look, turn)).map(([name, point]) => [name, toScene(point)]),
  ) as Record<HeadLandmark, Point>;
  const cut = { bust: neck[1] + 38, "close-up": hips[1] - 4 }[poseName as string];
  const trim = (...art: Art[]): Art => (cut === undefined ? art : cutBelow(cut, art));

  function seat(): { back?: Art; front?: Art } {
    if (wheeled) {
      const { back, front } = wheelchair(legs[0]!.ankle[0] - at[0]);
      return { back: place(back, at), front: place(front, at) };
    }
    if (inWheelchair) return { back: place(wheelchairBack(half, neck[1] + 6, cut!), [at[0], 0]) };
    if (stance.ownSeat || transferred) return {};
    if (poseName === "sit") return { back: place(chair(), at) };
    return poseName === "sit-side" ? { back: place(chairSide(), at) } : {};
  }

  function idleArm(index: number): Arm {
    const shoulder = shoulders[index]!;
    if (cut !== undefined) return restingArm(shoulder, index ? 1 : -1, cut);
    const [dx, dy] = (pose.hands ?? HANGING)[index]!;
    const reach = build.arm / POSE_ARM;
    return {
      to: frame(shoulder, lean)([dx * reach, dy * reach]),
      behind: pose.side && index === 1,
      hand: poseName === "run" ? "fist" : poseName === "jump" ? "open" : "relaxed",
      elbow: pose.side && index === 1 ? "in" : "out",
    };
  }

  function draw(action: Action = {}): Art {
    const expression: Expression = typeof face === "string" ? FACES[face] : face;
    const gaze = stance.gaze ?? expression.gaze ?? [turn * 0.5, 0];
    const head = drawHead(look, { ...expression, gaze }, turn);
    const arms = [action.left, action.right].map((given, index) => {
      const arm = given ?? idleArm(index);
      const parts = drawArm(look, build, outfit, shoulders[index]!, index ? 1 : -1, arm);
      return { ...parts, holds: arm.holds, behind: arm.behind, idle: !given };
    });
    const idle = arms.filter((arm) => arm.idle && !arm.behind);
    const posed = arms.filter((arm) => !arm.idle && !arm.behind);
    const { back, front } = seat();
    const grounded = pose.legs && !transferred && (wheeled || !stance.ownSeat);
    const crossed = poseName === "floor";
    const lowerBody = pose.legs && drawLegs(build, outfit, hips, legs, pose.side === true, crossed);
    return [
      grounded &&
        groundShadow(at[0] + (pose.side && pose.seat ? 12 : 0), pose.seat ? 96 : 72, at[1]),
      trim(back),
      action.behind,
      trim(onHead(head.back)),
      arms.map(({ behind, limb }) => behind && limb),
      !crossed && lowerBody,
      trim(
        arms.map(({ root }) => root),
        place(drawTorso(look, build, outfit, half), hips, { angle: lean }),
      ),
      crossed && lowerBody,
      front,
      idle.map(({ cap, limb }) => [cap, limb]),
      action.worn,
      posed.map(({ cap }) => cap),
      onHead(head.front),
      action.between,
      posed.map(({ limb }) => limb),
      arms.map(({ holds }) => holds),
      arms.map(({ grasp }) => grasp),
    ];
  }

  const [left, right] = legs;
  return {
    ...headPoints,
    neck,
    hips,
    chest: onBody([0, -build.torso * 0.62]),
    tummy: onBody([0, -build.torso * 0.26]),
    lap:
      left && right && pose.seat
        ? shift(between(hips, between(left.knee, right.knee), 0.6), 0, -9)
        : shift(hips, 0, -6),
    leftShoulder: shoulders[0],
    rightShoulder: shoulders[1],
    leftKnee: left?.knee ?? hips,
    rightKnee: right?.knee ?? hips,
    leftFoot: left?.ankle ?? hips,
    rightFoot: right?.ankle ?? hips,
    pose: poseName,
    inWheelchair,
    base: cut ?? at[1],
    look,
    outfit,
    onHead,
    draw,
  };
}
