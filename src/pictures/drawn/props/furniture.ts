import { COLOURS, darker, lighter } from "../paint/colours";
import { box, circle, oval, star } from "../paint/paths";
import {
  faint,
  fine,
  groundShadow,
  line,
  patch,
  rich,
  shine,
  solid,
  tube,
  within,
  type Art,
} from "../paint/shapes";

const { wood, china, steel, white, water } = COLOURS;

/** The y of a full table's top, which suits a seated, standing or wheeling child. */
export const TABLE_TOP = -68;

const grain = (...paths: string[]): Art =>
  rich(faint(0.35, line(darker(wood, 0.5), 0.6, ...paths)));

/** A whole table from the side, standing on the origin, with its legs `inset` from its ends. */
export function table(width = 90, height = -TABLE_TOP, inset = 6): Art {
  const half = width / 2;
  return [
    groundShadow(0, width),
    solid(
      darker(wood, 0.14),
      box(-half + inset, -height + 3, 7, height - 3, 2),
      box(half - inset - 7, -height + 3, 7, height - 3, 2),
    ),
    solid(wood, box(-half, -height, width, 8, 3)),
    grain(`M${-half + 6} ${-height + 3}h${width * 0.4}m8 2h${width * 0.3}`),
  ];
}

/** A table top for a close-up. Put it at `[0, kid.base]`; things stand on it at about that y. */
export function tableTop(width = 124): Art {
  const half = width / 2;
  return [
    solid(darker(wood, 0.16), box(-half, 8, width, 10, 3)),
    solid(
      lighter(wood, 0.15),
      `M${-half + 11}-9H${half - 11}q2 0 3 2L${half} 9q1 3-3 3H${-half + 3}q-4 0-3-3L${-half + 8}-7q1-2 3-2Z`,
    ),
    grain(
      `M${-half + 12}-4h${width * 0.3}m20 1h${width * 0.3}M${-half + 8} 3h${width * 0.2}M${-half + 14} 8h${width * 0.5}m8-2h${width * 0.2}`,
    ),
  ];
}

/** From the front, standing on the origin. */
export const chair = (colour: string = wood): Art => [
  solid(darker(colour, 0.14), box(-34, -102, 6, 102, 3), box(28, -102, 6, 102, 3)),
  solid(colour, box(-36, -106, 72, 20, 6)),
  solid(colour, box(-37, -44, 74, 8, 3)),
];

/** Facing right, standing on the origin. */
export const chairSide = (colour: string = wood): Art => [
  solid(
    darker(colour, 0.14),
    box(-26, -98, 7, 98, 3),
    box(18, -38, 7, 38, 3),
    box(-22, -20, 44, 4),
  ),
  solid(colour, box(-28, -100, 11, 28, 5)),
  solid(colour, box(-27, -41, 55, 7, 3)),
];

export const pillow = (): Art => [
  solid(
    white,
    "M-30-17Q0-23 30-17Q35-19 34-13Q38 0 34 13Q35 19 30 17Q0 23-30 17Q-35 19-34 13Q-38 0-34-13Q-35-19-30-17Z",
  ),
  fine(line(steel, 0.9, "M-30-13l6 4M30-13l-6 4M-30 13l6-4M30 13l-6-4")),
];

/**
 * A bed from its foot, for a child in the "bed" pose on the origin. `frame` goes behind the child
 * and `covers` over them, with its top edge at `coversTop`.
 */
export function bed(
  pillowY: number,
  coversTop: number,
  colour: string = COLOURS.navy,
): { frame: Art; covers: Art } {
  const [top, foot] = [pillowY - 40, coversTop + 44];
  const duvet = `M-54 ${coversTop + 4}Q0 ${coversTop - 6} 54 ${coversTop + 4}Q64 ${coversTop + 20} 64 ${foot}H-64Q-64 ${coversTop + 20} -54 ${coversTop + 4}Z`;
  const posts = (x: number, y: number, length: number): string[] =>
    [-x, x].flatMap((at) => [box(at - 4, y, 8, length, 3), circle(at, y, 6)]);
  return {
    frame: [
      solid(wood, `M-56 ${top + 12}Q0 ${top - 14} 56 ${top + 12}V${coversTop + 12}H-56Z`),
      grain(`M-48 ${top + 15}Q0 ${top - 7} 48 ${top + 15}`),
      solid(darker(wood, 0.14), ...posts(57, top + 6, coversTop - top + 20)),
      solid(COLOURS.sky, box(-53, pillowY + 8, 106, coversTop - pillowY + 10, 6)),
      solid(
        white,
        `M-44 ${pillowY - 22}Q0 ${pillowY - 30} 44 ${pillowY - 22}Q52 ${pillowY} 46 ${pillowY + 26}Q0 ${pillowY + 33} -46 ${pillowY + 26}Q-52 ${pillowY} -44 ${pillowY - 22}Z`,
      ),
    ],
    covers: [
      solid(colour, duvet),
      fine(
        within(
          duvet,
          patch(
            COLOURS.yellow,
            ...[-42, -14, 14, 42].map((x, index) => star(x, coversTop + 22 + (index % 2) * 4, 4.4)),
          ),
        ),
      ),
      solid(
        white,
        `M-54 ${coversTop + 2}Q0 ${coversTop - 8} 54 ${coversTop + 2}q5 5 4 12Q0 ${coversTop + 4} -58 ${coversTop + 14}q-1-7 4-12Z`,
      ),
      solid(wood, box(-64, foot - 10, 128, 15, 3)),
      grain(`M-54 ${foot - 4}h44m10 4h50`),
      solid(darker(wood, 0.14), ...posts(65, foot - 14, 30)),
    ],
  };
}

/** A basin from the front with the middle of its rim on the origin. */
export const basin = (): Art => [
  solid(china, "M-48 0C-46 20-28 27 0 27S46 20 48 0Z"),
  solid(white, oval(0, 0, 51, 9)),
  fine(patch(lighter(water, 0.45), oval(0, 0.5, 43, 5.6))),
  shine(2, "M-38 13Q-32 20-20 22"),
];

/** A tap standing on the origin, whose spout ends at (28, -36). */
export const tap = (): Art => [
  tube(steel, 7, "M0-4V-36C0-54 28-54 28-38"),
  tube(steel, 4, "M-2-14L-13-19"),
  solid(darker(steel, 0.1), box(-7, -8, 14, 9, 2.5), box(23.2, -40, 9.6, 5, 1.5)),
];
