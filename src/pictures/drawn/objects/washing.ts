import {
  basin,
  blank,
  box,
  bubble,
  circle,
  COLOURS,
  drop,
  edged,
  fine,
  foam,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  patch,
  pictogramOnly,
  place,
  puff,
  shine,
  solid,
  tap,
  times,
  towel,
  tube,
  within,
  type Art,
  type Drawings,
} from "../kit";
import { tiledRoom } from "./bathroomProps";
import { seam, texture } from "./details";

const { red, blue, sky, water, purple, pink, white, china, steel, grey, charcoal } = COLOURS;

const TOOTH = "M0-7C10-14 13-2 9 5Q6 16 3 7Q0 0-3 7Q-6 16-9 5C-13-2-10-14 0-7Z";

/** With its nozzle on the origin, pointing left. */
function pasteTube(): Art {
  const body = "M7-7Q9-13 15-13L66-17V17L15 13Q9 13 7 7Z";
  return [
    solid(china, box(0, -5, 10, 10, 1.5)),
    seam(china, "M2.6-5V5M5-5V5"),
    solid(blue, body),
    fine(
      within(
        body,
        patch(red, "M54-18H70V18H47Q56 2 54-18Z"),
        line(white, 2.4, "M53-18Q55 2 46 18"),
      ),
    ),
    place(patch(white, TOOTH), [31, -1], { angle: 32, scale: 0.88 }),
    solid(china, box(65, -18, 7, 36, 1.5)),
    texture(china, ...times(11, (index) => `M66 ${index * 3 - 15}h5`)),
    shine(1.8, "M16-10L48-12.6"),
  ];
}

/** The picture on the label, which tells shampoo from hand soap. */
const latheredHead = (): Art => [
  inked(
    solid(
      COLOURS.brown,
      "M-15-6C-15-22 15-22 15-6Q15 4 18 11Q14 15 9 13H-9Q-14 15-18 11Q-15 4-15-6Z",
    ),
  ),
  blank(patch("#F6C79B", "M-11 0Q-2-1 3-7Q6-2 11 0C12 19-12 19-11 0Z")),
  line(charcoal, 1.1, "M-7 3.5q2 2 4 0M3 3.5q2 2 4 0M-3 9q3 2.6 6 0"),
  solid(lighter(sky, 0.5), puff(0, -18, 13, 6, 7)),
];

export const WASHING: Drawings = {
  toothpaste: () => [
    solid(white, box(-48, -15, 36, 17, 2)),
    line(steel, 1.2, ...times(5, (index) => `M${index * 6 - 42}-13V0`)),
    solid(
      red,
      "M-47 0H-10C4 0 8 5 20 4L52 3a6.5 6.5 0 0 1 0 13H22C6 16 2 8-10 8H-47a4 4 0 0 1 0-8Z",
    ),
    fine(line(white, 3, "M27 9.8H48")),
    shine(1.4, "M-45 2.6H-12"),
    solid("#62D9C6", "M-45-14C-54-16-52-29-42-28C-32-27-28-26-21-35L-13-29C-14-19-20-14-28-14Z"),
    fine(line(white, 2.4, "M-46-21C-34-20-25-19-17-32")),
    place(pasteTube(), [-18, -31], { angle: -32 }),
  ],

  towel: () => [tube(steel, 4.5, "M-40 0H40"), mirrored(solid(grey, circle(41, 0, 5))), towel()],

  sink: () => [
    tiledRoom(),
    groundShadow(0, 50),
    solid(china, "M-12-32H12L14-8Q20-6 20 0H-20Q-20-6-14-8Z"),
    place(basin(), [0, -50], { scale: 0.98 }),
    fine(patch(blue, "M5-86h7.6l1.6 36q-5.4 3-10.8 0Z"), line(white, 1.2, "M8-80v22")),
    pictogramOnly(patch(water, drop(9, -70, 3.6), drop(9, -51, 3.6))),
    edged(place(tap(), [-15, -56], { scale: 0.85 })),
  ],

  shampoo: () => [
    groundShadow(-18, 52),
    tube(steel, 5, "M-18-78V-93"),
    inked(
      solid(
        purple,
        "M-28-99H-8Q4-99 6-92L2-91Q0-93-8-92H-28q-2-3.5 0-7Z",
        box(-26, -84, 16, 10, 2),
      ),
    ),
    solid(pink, "M-26-76H-10C4-74 7-62 7-50V-8Q7 0-1 0H-35Q-43 0-43-8V-50C-43-62-40-74-26-76Z"),
    fine(patch(white, box(-38, -59, 40, 50, 12))),
    place(latheredHead(), [-18, -28]),
    shine(2.2, "M-37-62q2-7 9-10"),
    foam(24, -11, 17, 9),
    bubble(28, -40, 10),
    bubble(20, -64, 6.5),
    bubble(35, -78, 8),
  ],
};
