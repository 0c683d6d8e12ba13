import { UNSET_LIKENESS } from "@/constants/likeness";

import { SCENE_KEYS } from "..";
import { DRAWINGS } from "../library";
import { distance } from "../paint/points";
import { drawArm, solveArm } from "./arms";
import { makeStage } from "./stage";

jest.mock("./arms", () => {
  const arms = jest.requireActual("./arms");
  return { ...arms, drawArm: jest.fn(arms.drawArm) };
});

/** As a share of the arm's own length. Beyond this it looks pulled. */
const MOST_STRETCH = 1.2;
const LIKENESSES = [
  UNSET_LIKENESS,
  { ...UNSET_LIKENESS, mobilityAid: "wheelchair" },
  { ...UNSET_LIKENESS, hairStyle: "headscarf" },
  { ...UNSET_LIKENESS, hairStyle: "bald" },
] as const;

function stretchesIn(key: string) {
  const drawn = jest.mocked(drawArm).mockClear();
  for (const style of ["illustration", "realistic"] as const) {
    for (const likeness of LIKENESSES) DRAWINGS.get(key)!(makeStage(style, likeness));
  }
  return drawn.mock.calls.map(([, build, , shoulder, side, arm]) => {
    const { elbow, wrist } = solveArm(build, shoulder, side, arm);
    return (distance(shoulder, elbow) + distance(elbow, wrist)) / build.arm;
  });
}

test("both arms are measured each time a figure is drawn", () => {
  expect(stretchesIn("portrait-full")).toHaveLength(2 * 2 * LIKENESSES.length);
});

test.each(SCENE_KEYS)("no arm in %s stretches well past its reach", (key) => {
  expect(Math.max(0, ...stretchesIn(key))).toBeLessThanOrEqual(MOST_STRETCH);
});
