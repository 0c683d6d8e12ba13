import {
  between,
  burst,
  circle,
  COLOURS,
  faint,
  fine,
  line,
  mirrored,
  patch,
  place,
  questionMark,
  shift,
  sparkle,
  type Drawings,
} from "../../kit";
import { besideHead, bothArms } from "./gestures";
import {
  bolt,
  confetti,
  droplet,
  exclamationMark,
  rainCloud,
  shivers,
  spider,
  steam,
  tangle,
  thoughtCloud,
} from "./moodMarks";

export const MOODS: Drawings = {
  happy: ({ child }) => {
    const kid = child({ pose: "bust", face: "happy", tilt: 5 });
    return [
      kid.draw(),
      sparkle(...besideHead(kid, -18, -22), 7),
      sparkle(...besideHead(kid, 17, -4), 6),
    ];
  },

  sad: ({ child }) => {
    const kid = child({ pose: "bust", face: "sad", tilt: -7, gaze: [0, 0.7] });
    return [
      kid.draw(),
      fine([kid.leftCheek, kid.rightCheek].map((cheek) => place(droplet(3), shift(cheek, 1, 15)))),
      place(rainCloud(), besideHead(kid, 31, -30), { scale: 0.85 }),
    ];
  },

  angry: ({ child }) => {
    const kid = child({ pose: "close-up", face: "angry" });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 24, 0),
          elbow: shift(shoulder, side * 15, 25),
          hand: "fist",
        })),
      ),
      mirrored([
        place(steam(), besideHead(kid, 9, -1)),
        place(bolt(), besideHead(kid, 12, -43), { angle: 20 }),
      ]),
    ];
  },

  scared: ({ child }) => {
    const kid = child({ pose: "close-up", face: "scared", tilt: -9, gaze: [1, -0.2] });
    return [
      kid.draw({
        left: { to: shift(kid.chin, -12, 3), elbow: shift(kid.leftShoulder, -6, 23), hand: "fist" },
        right: {
          to: shift(kid.rightShoulder, 25, 3),
          elbow: shift(kid.rightShoulder, 9, 26),
          hand: "open",
          angle: 12,
        },
      }),
      place(shivers(COLOURS.grey), besideHead(kid, -15, -4), { flip: true }),
      place(spider(), besideHead(kid, 35, -8), { scale: 1.15 }),
    ];
  },

  worried: ({ child }) => {
    const kid = child({ pose: "close-up", face: "worried", tilt: -5, gaze: [0.8, -0.6] });
    return [
      kid.draw({
        left: { to: shift(kid.chest, -5, 1), elbow: shift(kid.leftShoulder, -9, 27), hand: "fist" },
        right: {
          to: shift(kid.chest, 5, 0),
          elbow: shift(kid.rightShoulder, 9, 27),
          hand: "relaxed",
          angle: -55,
        },
      }),
      place(droplet(3.4), shift(kid.leftEar, 4, -9)),
      place(thoughtCloud(tangle()), besideHead(kid, 39, -32), { scale: 0.88 }),
    ];
  },

  calm: ({ child, wheelchair }) => {
    const kid = child({ pose: wheelchair ? "close-up" : "floor", face: "calm" });
    const middle = between(kid.crown, [0, kid.base], 0.52);
    const radius = (kid.base - kid.crown[1]) * 0.56;
    return [
      faint(0.45, patch(COLOURS.sky, circle(...middle, radius))),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 33, wheelchair ? 15 : 32),
          elbow: shift(shoulder, side * 10, 26),
          hand: "pinch",
          angle: side * 55,
        })),
      ),
      mirrored(
        place(
          line(COLOURS.blue, 2.4, "M0 0q5-5 10 0t10 0M2 9q4-4 8 0t8 0"),
          besideHead(kid, 14, -6),
        ),
      ),
    ];
  },

  excited: ({ child }) => {
    const kid = child({ pose: "close-up", face: "excited" });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 36, -35),
          elbow: shift(shoulder, side * 25, -9),
          hand: "fist",
        })),
      ),
      place(confetti(58), shift(kid.crown, 0, 32)),
    ];
  },

  surprised: ({ child }) => {
    const kid = child({ pose: "close-up", face: "surprised" });
    return [
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(side < 0 ? kid.leftCheek : kid.rightCheek, side * 4, 15),
          elbow: shift(shoulder, side * 12, 21),
          hand: "flat",
          angle: side * 20,
          flipThumb: true,
        })),
      ),
      place(exclamationMark(), besideHead(kid, 24, -20), { angle: 12, scale: 1.15 }),
      burst(besideHead(kid, -1, -12), -62, 15),
    ];
  },

  confused: ({ child }) => {
    const kid = child({ pose: "close-up", face: "confused", tilt: -9 });
    return [
      kid.draw({
        left: {
          to: shift(kid.leftEar, -5, -10),
          elbow: shift(kid.leftShoulder, -27, -10),
          hand: "relaxed",
          angle: 35,
        },
        right: {
          to: shift(kid.rightShoulder, 32, 9),
          elbow: shift(kid.rightShoulder, 11, 25),
          hand: "open",
          angle: 80,
        },
      }),
      place(questionMark(), besideHead(kid, 22, -24), { angle: 12, scale: 1.35 }),
      place(questionMark(COLOURS.orange), besideHead(kid, 36, 11), { angle: 22, scale: 0.7 }),
    ];
  },
};
