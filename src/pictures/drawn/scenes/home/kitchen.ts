import {
  arrow,
  bowl,
  capsule,
  COLOURS,
  cup,
  darker,
  fine,
  lighter,
  line,
  oval,
  patch,
  place,
  plate,
  shift,
  solid,
  table,
  TABLE_TOP,
  tableTop,
  type Drawings,
  type Point,
} from "../../kit";
import { chefsHat, medicineBottle } from "./foodProps";

const { white, wood, cream, green, pink } = COLOURS;

export const KITCHEN: Drawings = {
  "sit-at-table": ({ child, wheelchair }) => {
    const kid = child({ pose: "sit-side" });
    const top = TABLE_TOP - 6;
    // The top reaches over the knees, and the near leg stands clear of the feet.
    const [edge, inset] = wheelchair ? [52, 30] : [42, 22];
    const width = inset * 2 + 58;
    return [
      place(table(width, -top, inset), [edge + width / 2, 0]),
      place(plate(), [edge + 47, top - 3], { scale: 0.85 }),
      place(cup(COLOURS.yellow), [edge + 85, top]),
      kid.draw({ right: { to: [edge + 8, top - 6], angle: 90 } }),
      arrow([-56, -158], [-50, -108], green, -8),
    ];
  },

  cook: ({ child }) => {
    const kid = child({ pose: "close-up", face: "smile", gaze: [0.3, 1] });
    const rim = kid.base - 17;
    const hand: Point = [28, rim - 23];
    const top = kid.neck[1];
    const apron = [
      line(white, 2.6, `M-9 ${top + 2}L-11 ${top + 17}M9 ${top + 2}L11 ${top + 17}`),
      solid(white, `M-13 ${top + 15}H13L18 ${kid.base}H-18Z`),
    ];
    const batter = [
      fine(patch(cream, oval(0, -18.6, 20, 4)), line(COLOURS.yellow, 1, "M-12-19q6-3 12-1")),
    ];
    const woodenSpoon = solid(
      wood,
      capsule(shift(hand, 9, -14), [13, rim - 2], 2.4),
      oval(11, rim, 7, 5),
    );
    return kid.draw({
      worn: apron,
      between: [
        kid.onHead(place(chefsHat(), [0, kid.look.hairStyle === "coily" ? -34 : -25])),
        place(tableTop(132), [0, kid.base]),
        place(bowl(pink, batter), [0, kid.base + 10], { scale: 1.45 }),
        solid(cream, oval(46, kid.base - 1, 6, 7.6)),
        fine(solid(lighter(wood, 0.4), oval(54, kid.base + 4, 7.6, 5.6))),
      ],
      left: { to: [-32, rim + 7], hand: "relaxed", angle: 110, elbow: [-42, rim - 6] },
      right: { to: hand, hand: "grip", angle: -55, elbow: [46, rim - 7], holds: woodenSpoon },
    });
  },

  "take-medicine": ({ child, adult }) => {
    const kid = child({ pose: "close-up", face: "talking", turn: 0.6, at: [-44, 0] });
    const carer = adult({ pose: "close-up", turn: -0.6, gaze: [-1, 0.5], at: [58, 0] });
    const hand = shift(kid.mouth, 47, 7);
    const spoonful = [
      solid(white, capsule([8, 0], [-22, -2], 2), "M-19-4H-39Q-38 4-29 4T-19-4Z"),
      patch(darker(pink, 0.12), oval(-29, -4.4, 9, 2.6)),
    ];
    return [
      kid.draw(),
      carer.draw({
        between: place(tableTop(190), [10, kid.base + 6]),
        left: {
          to: hand,
          hand: "grip",
          angle: -10,
          elbow: shift(carer.leftShoulder, -17, 33),
          holds: place(spoonful, hand),
        },
        right: {
          to: [80, kid.base - 8],
          hand: "grip",
          angle: -100,
          elbow: shift(carer.rightShoulder, 20, 33),
          holds: place(medicineBottle(), [60, kid.base + 13], { scale: 1.1 }),
        },
      }),
    ];
  },
};
