import { place, shift, type Drawings } from "../../kit";
import { remoteControl, television, videoTablet } from "./equipment";

export const SCREEN_PLAY: Drawings = {
  "use-tablet": ({ child }) => {
    const kid = child({ pose: "close-up", face: "smile", gaze: [0.5, 1], turn: 0.3, tilt: 5 });
    const middle = shift(kid.chest, 17, 17);
    return kid.draw({
      right: {
        to: shift(middle, 37, 8),
        elbow: shift(kid.rightShoulder, 20, 22),
        hand: "grip",
        angle: -50,
        holds: place(videoTablet(), middle, { angle: 4 }),
      },
      left: {
        to: shift(middle, -24, 9),
        elbow: shift(kid.leftShoulder, -14, 25),
        hand: "point",
        angle: 80,
        holds: [],
      },
    });
  },

  "watch-tv": ({ child }) => {
    const kid = child({ pose: "floor-side", face: "smile", turn: 1, gaze: [1, 0] });
    const grip = shift(kid.rightShoulder, 24, 14);
    return [
      place(television(), [kid.inWheelchair ? 116 : 106, kid.inWheelchair ? 0 : -6]),
      kid.draw({
        right: {
          to: grip,
          hand: "grip",
          angle: 70,
          holds: place(remoteControl(), grip, { angle: 50 }),
        },
      }),
    ];
  },
};
