import {
  box,
  circle,
  COLOURS,
  darker,
  edged,
  faint,
  fine,
  lighter,
  line,
  mirrored,
  OUTFITS,
  oval,
  patch,
  pictogramOnly,
  place,
  rich,
  shine,
  solid,
  star,
  times,
  tube,
  within,
  type Art,
} from "../../kit";

const { white, yellow, navy, red, wood, orange } = COLOURS;

/** For `onHead`: its hem is round the top of the head, and its empty sleeves hang at its sides. */
export function liftedJumper(): Art {
  const seam = darker(orange, 0.28);
  const rib = darker(orange, 0.12);
  const shape =
    "M-13-96H13L34-90Q46-86 54-72L69-46L54-38L35-66L38-30Q0-44-38-30L-35-66L-54-38L-69-46L-54-72Q-46-86-34-90Z";
  return [
    mirrored(solid(rib, "M55-41L67-48L72-38L61-32Z")),
    solid(orange, shape),
    within(shape, line(white, 4, "M-34-64Q0-70 34-64"), fine(line(white, 2, "M-35-56Q0-62 35-56"))),
    solid(rib, "M-16-96Q0-100 16-96C14-76-14-76-16-96Z"),
    patch(darker(orange, 0.6), "M-11-95Q0-97 11-95C9-83-9-83-11-95Z"),
    solid(rib, "M-38-32Q0-46 38-32L39-21Q0-35-39-21Z"),
    fine(
      mirrored(
        line(
          seam,
          1,
          "M35-66L33-87",
          ...times(5, (at) => `M${at * 7 + 3.5} ${at ** 2 / 3.4 - 37}v7`),
        ),
      ),
    ),
  ];
}

/** Seen from a little above, from `left` to `right`, and deep enough to sit on. */
export function doorMat(left: number, right: number): Art {
  const colour = lighter(COLOURS.lilac, 0.2);
  const shape = (inset: number): string =>
    `M${left + 14 + inset} ${inset - 24}H${right - 16 - inset}L${right - inset * 1.3} ${34 - inset}H${left + inset * 1.3}Z`;
  return [
    fine(patch(colour, shape(0)), line(darker(colour, 0.18), 1.4, shape(5))),
    pictogramOnly(solid(colour, shape(0))),
  ];
}

/** A starry top over its trousers, with the collar on the origin, 76 wide and 104 long. */
export function pyjamas(): Art {
  const { top } = OUTFITS.pyjamas;
  return [
    solid(darker(top, 0.08), "M-18 44H18L22 104H4L0 62L-4 104H-22Z"),
    edged(solid(top, "M-8 0H8L21 4Q30 12 38 42L27 45L20 24V50H-20V24L-27 45L-38 42Q-30 12-21 4Z")),
    line(darker(top, 0.3), 1.1, "M0 10V50"),
    fine(mirrored(solid(white, "M0 10L7-1L13 2L9 14Z"))),
    patch(COLOURS.cream, star(-10, 25, 5), star(10, 37, 5), star(-11, 70, 4.6), star(12, 86, 4.6)),
  ];
}

/** Hanging from the origin, 62 long. */
export const trousers = (colour: string = navy): Art => [
  solid(colour, "M-17 0H17L22 62H5L0 20L-5 62H-22Z"),
  line(lighter(colour, 0.45), 1.1, "M-17 6H17M0 6V15"),
  fine(line(lighter(colour, 0.45), 1, "M-17 15q7-1 8-9M17 15q-7-1-8-9M-21 57H-5M21 57H5")),
];

/** With its cuff on the origin and its toe to the right. */
export const sock = (colour: string): Art => [
  solid(colour, "M-6 0H6V15L15 19C21 23 17 31 10 29L-2 24Q-6 22-6 17Z"),
  line(white, 2, "M-5 5H5"),
];

/** A T-shirt with its collar on the origin, 64 wide and 46 long. */
export const tShirt = (colour: string): Art => [
  solid(colour, "M-8 0Q0 6 8 0L20 3L32 16L23 24L17 18V46H-17V18L-23 24L-32 16L-20 3Z"),
  line(darker(colour, 0.25), 1.4, "M-9 2Q0 11 9 2"),
  rich(
    faint(
      0.4,
      line(darker(colour, 0.5), 0.8, "M-17 18l-1-12M17 18l1-12M-16 42H16M-10 26q3 7 1 12"),
    ),
  ),
];

/** Hanging by its hood from the origin, 84 long. */
export function hangingCoat(): Art {
  const seam = darker(yellow, 0.3);
  return [
    mirrored(edged(solid(darker(yellow, 0.08), "M14 18Q26 19 29 31L37 66L25 69L16 40Z"))),
    edged(solid(yellow, "M-16 18H16Q21 40 25 80Q0 87-25 80Q-21 40-16 18Z")),
    solid(darker(yellow, 0.12), "M0-2Q17 6 17 20Q8 28 0 28T-17 20Q-17 6 0-2Z"),
    patch(seam, oval(0, 16, 7, 7)),
    line(seam, 1.3, "M0 28V83"),
    patch(navy, ...times(3, (index) => circle(5, 38 + index * 13, 2.1))),
    fine(mirrored(line(seam, 1.2, "M10 63h10v10h-10Z"))),
    shine(1.6, "M-12 32L-16 56"),
  ];
}

/** Standing on the origin, 56 long, with its toe to the right and its opening at (-12, -25). */
export function trainer({ worn = false } = {}): Art {
  const upper =
    "M-25-27Q-22-29-19-25Q-11-19-4-28Q-2-31 1-27Q8-18 20-16Q30-14 30-4H-26Q-28-16-25-27Z";
  return [
    !worn && fine(solid(darker(red, 0.45), oval(-12, -25, 11, 4))),
    solid(red, upper),
    fine(within(upper, patch(white, circle(29, -4, 12)))),
    line(white, 1.9, "M1-24l-4 5M6.4-20.4l-4 5M12-17.6l-3.4 4.6"),
    solid(white, box(-27.5, -6, 59, 6.4, 3)),
    rich(line(darker(red, 0.45), 0.6, "M-25-18Q-16-17-15-7M-9-8Q-7-15-10-20")),
    shine(1.2, "M-22-22v6"),
  ];
}

/** Standing on the origin, 68 wide. `contents` is drawn about the middle of its rim, 42 up. */
export function basket(contents: Art): Art {
  const body = "M-32-40H32L26-4Q25 0 21 0H-21Q-25 0-26-4Z";
  const weave = darker(wood, 0.3);
  return [
    place(contents, [0, -42]),
    solid(wood, body),
    within(body, line(weave, 1.2, "M-34-25H34M-34-13H34M-17-40L-13 0M0-40V0M17-40L13 0")),
    rich(within(body, line(weave, 0.5, ...times(9, (index) => `M-34 ${-34 + index * 4}H34`)))),
    solid(darker(wood, 0.12), box(-35, -44, 70, 8, 4)),
  ];
}

/** Worn clothes for `basket`. */
export const washingPile = (): Art => [
  solid(COLOURS.blue, "M-30 2Q-30-14-16-12Q-6-18 2-6V2Z"),
  solid(COLOURS.pink, "M-6 2Q-4-14 10-11Q26-16 30 2Z"),
  fine(line(darker(COLOURS.pink), 1, "M6-6q7-3 13 2")),
];

/** With its hook on the origin and its bar 18 below. */
export const hanger = (): Art => [
  line(COLOURS.grey, 1.8, "M0 8V3C7 1 6-7 0-7Q-4-7-5-3"),
  line(darker(wood), 3, "M0 8L21 18H-21Z"),
];

/** Standing on the origin, unzipped, with a book half in. */
export const backpackWithBook = (): Art => [
  tube(darker(red, 0.35), 6, "M18-58C40-56 40-20 26-10"),
  tube(darker(red, 0.35), 3.4, "M4-66C4-80 19-78 17-62"),
  solid(red, "M-27-9V-40C-27-77 27-77 27-40V-9Q27 0 18 0H-18Q-27 0-27-9Z"),
  patch(darker(red, 0.65), "M-22-42C-20-68 20-68 22-42Q0-32-22-42Z"),
  place(
    [
      solid(white, box(-10, -21, 25, 36, 2)),
      solid(COLOURS.blue, box(-13, -19, 25, 38, 2)),
      line(darker(COLOURS.blue, 0.3), 1.4, "M-8-18V18"),
      fine(patch(white, box(-5, -13, 14, 7, 1.5))),
    ],
    [-5, -57],
    { angle: -16 },
  ),
  solid(red, "M-27-44Q0-34 27-44V-9Q27 0 18 0H-18Q-27 0-27-9Z"),
  fine(line(white, 1.2, "M-25-42Q0-32 25-42")),
  solid(yellow, box(-17, -27, 34, 21, 5)),
  line(darker(yellow, 0.4), 1.3, "M-12-21H12m-4 0v5"),
  shine(1.6, "M-23-33V-12"),
];
