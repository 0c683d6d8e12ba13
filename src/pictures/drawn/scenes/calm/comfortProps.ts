import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  faint,
  fine,
  glow,
  groundShadow,
  inked,
  lighter,
  line,
  mirrored,
  oval,
  patch,
  place,
  rich,
  shine,
  solid,
  star,
  tube,
  within,
  type Art,
} from "../../kit";

const { yellow, charcoal, white, purple, orange, pink, cream, wood } = COLOURS;

/** For `onHead`. The band passes over the top of the hair, at `top`. */
export const earDefenders = (top: number, half: number): Art => [
  tube(
    COLOURS.blue,
    9,
    `M${-half - 9}-6C${-half - 14} ${top * 1.3} ${half + 14} ${top * 1.3} ${half + 9}-6`,
  ),
  mirrored([
    inked(solid(yellow, `M${half + 3}-13C${half + 25}-14 ${half + 25} 24 ${half + 3} 23Z`)),
    blank(solid(charcoal, box(half - 3, -14, 9, 38, 4.5))),
    fine(patch(darker(yellow, 0.25), oval(half + 13, 5, 2.4, 6))),
    shine(1.4, `M${half + 9}-8q4 2 5.5 6`),
  ]),
];

/** Pinched at the waist by a hand on each side, centred on the origin. */
export const squashedBall = (): Art => [
  solid(
    yellow,
    "M0-23C14-23 23-14 21-7Q17 1 21 8C23 15 14 24 0 24S-23 15-21 8Q-17 1-21-7C-23-14-14-23 0-23Z",
  ),
  line(charcoal, 1.7, "M-9-10l5 3l-5 3M9-10l-5 3l5 3M-6 5Q0 12 6 5"),
  shine(2, "M-13-14q3-6 9-6.5"),
];

/** A quilted blanket wrapped round shoulders, with the neck on the origin. */
export function quilt(): Art {
  const cloth =
    "M0 4Q-10 2-16-4C-38-2-44 24-52 58Q-54 68-42 68H42Q54 68 52 58C44 24 38-2 16-4Q10 2 0 4Z";
  const seams = [
    ...[-2, -1, 0, 1, 2].map((column) => `M${column * 11} 0Q${column * 17} 26 ${column * 19} 70`),
    ...[16, 33, 50].map((y) => `M-56 ${y - 3}Q0 ${y + 10} 56 ${y - 3}`),
  ];
  return [
    solid(purple, cloth),
    within(
      cloth,
      fine(
        patch(
          lighter(purple, 0.55),
          ...[-30, 30].flatMap((x) => [
            star(x * 0.85, 26, 4),
            star(x * 1.45, 58, 4),
            star(x * 0.92, 44, 4),
          ]),
        ),
      ),
    ),
    within(
      cloth,
      { ...line(darker(purple, 0.3), 1.3, ...seams), thin: true },
      rich(faint(0.3, place(line(white, 2, ...seams), [2, 2]))),
    ),
    tube(COLOURS.lilac, 8, "M-21-1Q-12 10 4 13M21-1Q10 13-9 17"),
  ];
}

/** Centred on the origin, 40 square. */
export const cushion = (colour: string): Art => [
  solid(
    colour,
    "M-20-19Q0-14 20-19Q23-19 21-15Q17 0 21 15Q23 19 20 19Q0 15-20 19Q-23 19-21 15Q-17 0-21-15Q-23-19-20-19Z",
  ),
  patch(darker(colour, 0.25), circle(0, 0, 2.2)),
  fine(line(darker(colour, 0.18), 1, "M-5-4l-5-4M5-4l5-4M-5 4l-5 4M5 4l5 4")),
];

/** An open play tent standing on the origin, 220 wide and 215 tall. */
export function tent(): Art {
  const canvas = "M0-196C-30-160-84-130-92-110L-108 0H108L92-110C84-130 30-160 0-196Z";
  return [
    groundShadow(0, 230),
    tube(wood, 4, "M-9-213L6-188M9-213L-6-188"),
    solid(cream, canvas),
    within(canvas, fine(mirrored(patch(pink, "M0-196L44-120L84 0H104L74-122Z")))),
    blank(solid(COLOURS.lilac, "M0-168C-44-156-74-104-78-48L-84 0H84L78-48C74-104 44-156 0-168Z")),
    glow(white, 0.6, oval(0, -90, 70, 70)),
    mirrored([
      fine(tube(COLOURS.red, 5, "M79-47H95")),
      rich(line(darker(cream, 0.3), 0.8, "M84-52Q80-96 58-132M88-42L94-4")),
      fine(patch(yellow, star(51, -96, 7))),
    ]),
  ];
}

/** Standing on the origin, with a high back on the left for someone facing right. */
export const beanbag = (): Art => [
  groundShadow(0, 150),
  solid(
    orange,
    "M-34-98C-60-100-76-50-74-24Q-73 0-46 0H38Q66 0 64-22C62-44 30-46 14-58C0-70-10-96-34-98Z",
  ),
  line(darker(orange, 0.25), 1.4, "M-48-76Q-62-40-46-8M-26-24Q6-8 44-24"),
  rich(
    faint(0.4, line(darker(orange, 0.5), 0.9, "M-66-22q4 8 11 11M-16-9q12 4 24 2M48-12q6-2 9-8")),
  ),
];

/** Lying on the floor, centred on the origin. */
export const exerciseMat = (width: number): Art =>
  solid(COLOURS.lilac, box(-width / 2, -14, width, 22, 7));
