import { UNSET_LIKENESS } from "@/constants/likeness";

import { distance, type Point } from "../paint/points";
import { joints, solveArm } from "./arms";
import { BUILDS } from "./builds";
import { makeStage } from "./stage";

const wheeling = makeStage("realistic", { ...UNSET_LIKENESS, mobilityAid: "wheelchair" });

test.each(["stand", "stand-side", "walk", "run", "jump", "sit", "floor", "kneel"] as const)(
  "the wheelchair takes the place of %s, for the child alone",
  (pose) => {
    expect(wheeling.child({ pose }).pose).toBe("wheelchair");
    expect(wheeling.friend({ pose }).pose).toBe(pose);
  },
);

test("a wheelchair user leaves the chair for bed, water or another seat, but never to stand", () => {
  expect(wheeling.child({ pose: "bed" }).inWheelchair).toBe(false);
  expect(wheeling.child({ pose: "water" }).inWheelchair).toBe(false);
  expect(wheeling.child({ pose: "sit", transferred: true }).pose).toBe("sit");
  expect(wheeling.child({ pose: "jump", transferred: true }).pose).toBe("wheelchair");
});

test("bones keep their lengths within reach, and stretch in a line beyond it", () => {
  for (const joint of joints([0, 0], [30, 40], 30, 40)) {
    expect(distance([0, 0], joint)).toBeCloseTo(30);
    expect(distance(joint, [30, 40])).toBeCloseTo(40);
  }
  expect(distance(joints([0, 0], [100, 0], 20, 20)[0], [50, 0])).toBeCloseTo(0);
});

test.each<[Point]>([[[0, 0]], [[20, -30]], [[200, 5]]])("the wrist meets a hand at %p", (to) => {
  const { wrist } = solveArm(BUILDS.child.rounded, [0, 0], 1, { to });
  expect(distance(wrist, to)).toBeCloseTo(6.6);
});

test("a flipped figure faces left, and its left is still the picture's left", () => {
  const figure = wheeling.friend({ pose: "sit-side", at: [40, 0], flip: true });
  expect(figure.nose[0]).toBeLessThan(figure.face[0]);
  expect(figure.leftKnee[0]).toBeLessThan(40);
  expect(figure.leftShoulder[0]).toBeLessThan(figure.rightShoulder[0]);
});
