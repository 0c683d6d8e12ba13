import {
  between,
  circle,
  COLOURS,
  fine,
  inked,
  line,
  place,
  shift,
  solid,
  sparkle,
  speechBubble,
  through,
  type Drawings,
  type Point,
} from "../../kit";
import {
  armchair,
  bib,
  clipboard,
  dentalMirror,
  eyeChart,
  faceMask,
  healthSign,
  stethoscope,
  tooth,
  twoFeelings,
  WHITE_COAT,
} from "./checkUpProps";
import { TUNIC } from "./sessionProps";

const { orange, blue, navy } = COLOURS;

export const CHECK_UP_SCENES: Drawings = {
  dentist: ({ child, adult }) => {
    const kid = child({ pose: "close-up", face: "open-wide", turn: 0.4, gaze: [1, -0.4] });
    const dentist = adult({
      pose: "close-up",
      at: [114, 0],
      outfit: { ...TUNIC, top: blue },
      turn: -0.5,
      tilt: -6,
      gaze: [-1, 0.6],
    });
    // The mirror is held up on its way to the mouth. Over the lips it looks like a sweet.
    const hand: Point = [63, -86];
    const sign = shift(kid.crown, 42, -36);
    return [
      kid.draw({ worn: place(bib(), kid.neck) }),
      dentist.draw({
        between: dentist.onHead(faceMask()),
        left: {
          to: hand,
          hand: "grip",
          angle: -80,
          elbow: [86, -76],
          holds: place(dentalMirror(), hand, { angle: 2 }),
        },
      }),
      place(tooth(), sign, { scale: 1.2 }),
      fine(sparkle(...shift(sign, -38, -10), 9)),
    ];
  },

  doctor: ({ child, adult }) => {
    const kid = child({ pose: "close-up", turn: 0.5, gaze: [1, -0.4] });
    const doctor = adult({
      pose: "close-up",
      at: [90, 0],
      outfit: WHITE_COAT,
      turn: -0.6,
      tilt: -6,
      gaze: [-1, 0.6],
    });
    const chestPiece = shift(kid.chest, 6, 2);
    return [
      kid.draw(),
      doctor.draw({
        left: {
          to: shift(chestPiece, 19, -3),
          hand: "pinch",
          angle: -90,
          holds: stethoscope(doctor, chestPiece),
        },
      }),
      place(healthSign(), shift(kid.crown, 26, -34)),
    ];
  },

  "eye-test": ({ child, style }) => {
    const kid = child({ pose: "close-up", face: "content", turn: 0.3, gaze: [1, 0] });
    const hand = shift(kid.leftEye, -16, 40);
    const cover = [
      line(navy, 4.4, through(between(kid.leftEye, hand, 1.25), kid.leftEye)),
      inked(solid(navy, circle(...kid.leftEye, style === "realistic" ? 8.6 : 12))),
    ];
    return [
      place(eyeChart(), [88, -114], { scale: 1.05 }),
      kid.draw({
        left: {
          to: hand,
          elbow: shift(kid.leftShoulder, -20, 24),
          hand: "grip",
          angle: 70,
          holds: cover,
        },
      }),
    ];
  },

  counselling: ({ child, adult, wheelchair }) => {
    const kid = child({ pose: "close-up", face: "talking", turn: 0.7, gaze: [1, -0.3] });
    const counsellor = adult({
      pose: "close-up",
      at: [110, 0],
      face: "content",
      turn: -0.7,
      tilt: -8,
      gaze: [-1, 0.5],
    });
    const notes = shift(counsellor.tummy, -8, -10);
    const bubbleAt = shift(kid.crown, 36, -44);
    return [
      fine(
        !wheelchair && place(armchair(orange, 66), [0, kid.base]),
        place(armchair(orange, 80), [110, kid.base]),
      ),
      kid.draw(),
      counsellor.draw({
        left: {
          to: shift(notes, -19, 10),
          elbow: shift(counsellor.leftShoulder, -14, 34),
          hand: "grip",
          angle: 110,
          holds: [],
        },
        right: {
          to: shift(notes, 18, 6),
          elbow: shift(counsellor.rightShoulder, 12, 38),
          hand: "grip",
          angle: -80,
          holds: place(clipboard(), notes, { angle: -10 }),
        },
      }),
      place(speechBubble(), bubbleAt, { scale: 1.45 }),
      place(twoFeelings(), bubbleAt),
    ];
  },
};
