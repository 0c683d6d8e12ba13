import { UNSET_LIKENESS, type Likeness } from "@/constants/likeness";

import { BUILDS } from "../../figure/builds";
import { makeStage } from "../../figure/stage";
import { distance, type Arm, type Figure, type Point, type Stage } from "../../kit";
import { GROUPS } from "../../library";
import { besideHead } from "./gestures";

const like = (details: Partial<Likeness>): Likeness => ({ ...UNSET_LIKENESS, ...details });
const { school, therapy, outings, play, calm, feelings } = GROUPS;
const SCENES = Object.entries({ ...school, ...therapy, ...outings, ...play, ...calm, ...feelings });

test.each([-20, 20])("a mark %d from the head moves out for full hair", (gap) => {
  const offset = (hairStyle: Likeness["hairStyle"]) => {
    const kid = makeStage("illustration", like({ hairStyle })).child({ pose: "bust" });
    return besideHead(kid, gap, 0)[0] / Math.sign(gap);
  };
  expect(offset("coily")).toBeGreaterThan(offset("short"));
});

const armLength = (shoulder: Point, { elbow, to }: Arm) =>
  typeof elbow === "object"
    ? distance(shoulder, elbow) + distance(elbow, to)
    : distance(shoulder, to);

test.each(SCENES)("%s keeps the child's hands within reach", (_key, scene) => {
  const lengths: number[] = [];
  for (const style of ["illustration", "realistic"] as const) {
    const { arm } = BUILDS.child[style === "realistic" ? "natural" : "rounded"];
    for (const mobilityAid of ["none", "wheelchair"] as const) {
      const stage = makeStage(style, like({ mobilityAid }));
      const child: Stage["child"] = (stance) => {
        const kid = stage.child(stance);
        const draw: Figure["draw"] = ({ left, right } = {}) => {
          if (left) lengths.push(armLength(kid.leftShoulder, left) / arm);
          if (right) lengths.push(armLength(kid.rightShoulder, right) / arm);
          return [];
        };
        return { ...kid, draw };
      };
      scene({ ...stage, child });
    }
  }
  // The palm adds an eighth to the arm, and a little stretch does not show.
  expect(lengths.filter((length) => length > 1.22)).toEqual([]);
});
