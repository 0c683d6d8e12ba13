import { cutBelow, shift, type Drawings } from "../../kit";

export const PORTRAITS: Drawings = {
  portrait: ({ child }) => {
    const kid = child({ pose: "bust" });
    return cutBelow(kid.neck[1] + 20, kid.draw());
  },

  "portrait-full": ({ child }) => {
    const kid = child({ pose: "stand", face: "happy" });
    return kid.draw({ right: { to: shift(kid.rightShoulder, 36, -17), hand: "open", angle: 14 } });
  },
};
