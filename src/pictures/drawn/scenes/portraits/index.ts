import { cutBelow, shift, type Arm, type Drawings, type Point } from "../../kit";

export const PORTRAITS: Drawings = {
  portrait: ({ child }) => {
    const kid = child({ pose: "bust" });
    const hanging = (shoulder: Point, side: number): Arm => ({
      to: shift(shoulder, side * 10, 54),
      elbow: shift(shoulder, side * 7, 26),
    });
    return cutBelow(
      kid.neck[1] + 23,
      kid.draw({ left: hanging(kid.leftShoulder, -1), right: hanging(kid.rightShoulder, 1) }),
    );
  },

  "portrait-full": ({ child }) => {
    const kid = child({ pose: "stand", face: "happy" });
    return kid.draw({ right: { to: shift(kid.rightShoulder, 36, -17), hand: "open", angle: 14 } });
  },
};
