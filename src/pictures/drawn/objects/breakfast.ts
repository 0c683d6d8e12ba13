import {
  blank,
  bowl,
  box,
  circle,
  COLOURS,
  darker,
  edged,
  fine,
  glow,
  groundShadow,
  inked,
  lighter,
  line,
  mix,
  oval,
  patch,
  pictogramOnly,
  place,
  rich,
  shine,
  solid,
  spoon,
  type Art,
  type Drawings,
} from "../kit";
import { scatter, seam, steam } from "./details";
import { CRUST, GOLDEN, strawberry } from "./foodProps";

const { yellow, blue, pink, white, china, steel } = COLOURS;

const OATS = "#F3DFB4";

/** A stalk of oats standing on the origin, 56 tall. */
const oatStalk = (): Art => [
  line(darker(GOLDEN, 0.2), 2, "M0 0V-46"),
  inked(
    solid(
      GOLDEN,
      "M0-44Q-6-51 0-60Q6-51 0-44Z",
      ...[-18, -28, -38].flatMap((y) => [
        `M1 ${y}q0-10 10-11q0 10-10 11Z`,
        `M-1 ${y}q0-10-10-11q0 10 10 11Z`,
      ]),
    ),
  ),
];

export const BREAKFAST: Drawings = {
  yogurt: () => [
    groundShadow(0, 70),
    edged(solid(lighter(steel, 0.3), "M-34-62C-52-76-44-100-24-99Q-6-98-2-84L-8-64Z")),
    seam(steel, "M-33-69C-43-79-38-93-25-93"),
    solid(pink, "M-34-60H34L27-6Q26 0 19 0H-19Q-26 0-27-6Z"),
    fine(patch(white, circle(0, -25, 18))),
    place(strawberry(), [0, -24], { scale: 1.25 }),
    solid(china, oval(0, -61, 38, 11)),
    fine(patch(lighter(pink, 0.55), oval(0, -61, 31, 7))),
    place(edged(spoon()), [30, -90], { angle: -146, scale: 1.35 }),
    fine(patch(lighter(pink, 0.55), oval(10, -58, 13, 4)), line(white, 1.6, "M-21-61q9-4 18-1")),
    shine(2, "M-27-44L-23-12"),
  ],

  toast: () => {
    const slice = "M-34-14C-52-24-44-46 0-46S52-24 34-14V36Q34 42 28 42H-28Q-34 42-34 36Z";
    return place(
      [
        fine(place(solid(darker(CRUST, 0.2), slice), [6, 4])),
        inked(solid(CRUST, slice)),
        pictogramOnly(blank(place(patch(white, slice), [0, -1], { scale: 0.86 }))),
        fine(place(patch(GOLDEN, slice), [0, -1], { scale: 0.86 })),
        pictogramOnly(line(CRUST, 2.4, "M-26-22l12-11M-20-12L2-33M2 30L21 11M16 31l6-6")),
        glow(CRUST, 0.85, oval(0, 0, 31, 38)),
        fine(
          line(
            mix(GOLDEN, CRUST, 0.55),
            3.4,
            "M-26-22l12-11M-20-10L4-33M-20 30l8-8M2 30L21 11M16 31l6-6M15-22l8-8",
          ),
        ),
        rich(patch(CRUST, ...scatter(60, [0, -2], 27, 35).map(([x, y]) => oval(x, y, 0.9, 0.6)))),
        fine(patch(yellow, "M-17 0C-18-12-4-14 4-12S20-6 18 4S10 12 6 17S-8 16-11 12S-17 8-17 0Z")),
        place(solid("#FFEE9C", box(-10, -9, 20, 17, 3)), [0, 0], { angle: 18 }),
        shine(1.4, "M-5-7l8 2.6"),
      ],
      [0, 0],
      { angle: -6 },
    );
  },

  porridge: () => [
    groundShadow(0, 76),
    place(oatStalk(), [-34, -42], { angle: -14, scale: 0.95 }),
    place(steam(), [-2, -72], { scale: 0.9 }),
    place(
      bowl(blue, [
        edged(solid(OATS, "M-21-18C-20-24-12-24-9-26S2-28 7-26S20-24 21-18Q0-8-21-18Z")),
        fine(
          patch(
            darker(OATS, 0.2),
            ...scatter(16, [0, -20], 18, 4.6).map(([x, y]) => oval(x, y, 1, 0.5)),
          ),
        ),
        rich(
          patch(
            white,
            ...scatter(37, [0.5, -20.5], 18, 4.6).map(([x, y]) => oval(x, y, 0.7, 0.35)),
          ),
        ),
        line("#D98A14", 1.1, "M-5-21c-4 0-3-3 1-3c7 0 6 5.6-2 5.6q-6 0-8-3"),
      ]),
      [0, 0],
      { scale: 2.2 },
    ),
    place(edged(spoon()), [39, -76], { angle: -142, scale: 1.2 }),
    fine(patch(OATS, oval(20, -46, 10, 5))),
  ],
};
