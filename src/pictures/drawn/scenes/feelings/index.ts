import { burst, COLOURS, shift, sparkle, type Drawings } from "../../kit";

export const FEELINGS: Drawings = {
  happy: ({ child }) => {
    const kid = child({ pose: "bust", face: "happy", tilt: 5 });
    return [
      kid.draw(),
      sparkle(...shift(kid.leftEar, -18, -22), 7),
      sparkle(...shift(kid.rightEar, 17, -4), 6),
    ];
  },

  "too-loud": ({ child }) => {
    const kid = child({ pose: "bust", face: "wincing" });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEar, -4, 5),
          hand: "flat",
          angle: 4,
          flipThumb: true,
          elbow: shift(kid.leftShoulder, -19, 15),
        },
        right: {
          to: shift(kid.rightEar, 4, 5),
          hand: "flat",
          angle: -4,
          flipThumb: true,
          elbow: shift(kid.rightShoulder, 19, 15),
        },
      }),
      burst(kid.leftEar, -68, 18, COLOURS.red),
      burst(kid.rightEar, 68, 18, COLOURS.red),
    ];
  },
};
