import {
  blank,
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  greyed,
  groundShadow,
  inked,
  lighter,
  line,
  looseHand,
  mirrored,
  oval,
  patch,
  place,
  rich,
  shine,
  solid,
  through,
  times,
  towards,
  tube,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { folds, scatter, seam, texture } from "./details";

const { red, orange, yellow, leaf, blue, purple, pink, cream, white, sky, grey, charcoal } =
  COLOURS;

const CALICO = "#F6D2AE";

/** Wool hair and a cloth nose keep the doll from being taken for a child. */
function ragDollHead(): Art {
  const wool = [33, 27, 38].map((x, index) => capsule([23, 2], [x, 24 - index * 4], 3.4, 4));
  return [
    mirrored([inked(solid(orange, ...wool)), solid(blue, "M25 2L37-6V7ZM25 2L18-5V9Z")]),
    solid(CALICO, oval(0, 0, 24, 22)),
    inked(solid(orange, "M-25 0C-30-32 30-32 25 0Q10-5 0-15Q-10-5-25 0Z")),
    seam(orange, "M0-23V-15M-5-20Q-13-17-20-7M5-20Q13-17 20-7"),
    mirrored([
      fine(patch(lighter(pink, 0.2), circle(15, 10, 4.4))),
      patch(charcoal, circle(9, 2, 2.8)),
      { ...line(charcoal, 0.9, "M11 1l3.4-1.6M11 3h3.6"), thin: true },
    ]),
    patch(red, "M0 5l2.4 4h-4.8Z"),
    line(darker(red, 0.3), 1.3, "M-6 13Q0 18 6 13"),
  ];
}

/** Lying down, centred on the origin. */
const chalkStick = (colour: string): Art => [
  solid(colour, "M-22-5L20-7V7L-22 5Q-26 0-22-5Z"),
  solid(lighter(colour, 0.4), oval(20, 0, 3.4, 7)),
  texture(colour, "M-14-1h8m6 3h9m-4-5h8"),
];

export const TOYS: Drawings = {
  doll: () => {
    const dress = "M-11-50H11L29-12Q0-2-29-12Z";
    const leg = capsule([12, -12], [35, -5], 6);
    return [
      groundShadow(0, 104, 2),
      mirrored([
        solid(white, leg),
        within(leg, line(red, 2.6, "M25-18l-4 16M31-16l-4 16")),
        inked(solid(charcoal, oval(40, -8, 7, 10))),
        solid(CALICO, capsule([13, -44], [33, -27], 4.4, 5.4)),
      ]),
      solid(pink, dress, circle(-14, -44, 7), circle(14, -44, 7)),
      fine(
        within(
          dress,
          patch(white, ...scatter(14, [0, -26], 25, 19).map(([x, y]) => circle(x, y, 1.6))),
        ),
      ),
      folds(pink, "M-7-34L-13-12M7-34L13-12"),
      solid(yellow, box(3, -26, 11, 11, 1.5)),
      seam(yellow, "M1-23h4m-4 5h4m7-5h4m-4 5h4"),
      place(ragDollHead(), [0, -69]),
    ];
  },

  chalk: () => {
    const rays = times(8, (index) =>
      through(towards([-25, -22], index * 45, 13), towards([-25, -22], index * 45, 18)),
    );
    const hopscotch = [
      box(16, -40, 16, 14),
      box(8, -26, 16, 14),
      box(24, -26, 16, 14),
      box(16, -12, 16, 14),
    ];
    return [
      inked(solid(darker(grey, 0.25), box(-52, -48, 104, 74, 6))),
      seam(darker(grey, 0.4), "M-52 7H52M0-48V7M-28 7V26M28 7V26"),
      rich(
        faint(
          0.3,
          patch(white, ...scatter(50, [0, -11], 49, 34).map(([x, y]) => circle(x, y, 0.5))),
        ),
      ),
      blank(line(yellow, 2.6, circle(-25, -22, 8), ...rays), line(white, 2.2, ...hopscotch)),
      blank(line(pink, 2.8, "M-44 12q5-11 10-3t10-2t12 3")),
      place(chalkStick(sky), [26, 32], { angle: -14 }),
      place(chalkStick(yellow), [-24, 40], { angle: 6 }),
      place(chalkStick(pink), [8, 24], { angle: 38, scale: 1.1 }),
    ];
  },

  slime: ({ look }) => [
    groundShadow(4, 104),
    solid(purple, "M-30-36H30L27-4Q26 0 22 0H-22Q-26 0-27-4Z"),
    greyed(
      solid(
        leaf,
        "M-20-92H16C24-88 23-78 22-66C22-58 14-58 14-66C14-76 8-78 7-68C5-48 14-44 28-42Q37-40 36-30V-10Q38-7 48-6C58-4 54 2 44 2H30Q24 0 26-8V-22C26-29 17-29 17-22C17-15 8-15 8-22C8-30-4-30-4-22V-13C-4-5-14-5-14-13V-23C-14-30-23-30-23-24C-23-17-34-17-34-25C-36-38-32-41-24-43C-10-46-5-52-6-68C-7-78-13-78-13-72C-13-65-22-65-22-73Z",
      ),
    ),
    fine(
      patch(lighter(leaf, 0.55), circle(-16, -36, 2.4), circle(14, -35, 3), circle(1, -46, 1.7)),
    ),
    shine(1.6, "M-1-74V-56M-9-22v9M30-30v16"),
    place(looseHand(look, "relaxed"), [8, -95], { angle: -104, scale: 2.1 }),
  ],

  "skipping-rope": () => {
    const rope = "M-36-6C-58-50-20-78 6-64C30-50 12-26-2-40C-18-58 16-84 38-68C58-54 50-26 34-6";
    const handle = [
      inked(solid(red, capsule([0, 2], [0, 32], 4.6, 7.4))),
      solid(yellow, box(-7, -3, 14, 7, 3)),
      fine(line(cream, 1.6, "M-5 22H5M-6 27H6")),
      shine(1.4, "M-2.4 8L-3 17"),
    ];
    return [
      tube(blue, 3.2, rope),
      place(handle, [-36, -6], { angle: -26 }),
      place(handle, [34, -6], { angle: 36 }),
    ];
  },
};
