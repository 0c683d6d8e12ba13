import {
  blank,
  box,
  circle,
  COLOURS,
  edged,
  fine,
  greyed,
  inked,
  lighter,
  line,
  patch,
  place,
  shift,
  shine,
  solid,
  times,
  type Art,
  type Point,
} from "../../kit";

const { yellow, sky, steel, white, red, charcoal } = COLOURS;

/** From the side, facing right and standing on the origin, 160 long. */
export const schoolBus = (): Art => [
  greyed(
    solid(
      yellow,
      "M-80-22V-88Q-80-100-68-100H42Q52-100 54-90L59-60L73-56Q80-54 80-46V-22Q80-16 74-16H-74Q-80-16-80-22Z",
    ),
  ),
  times(3, (index) => solid(sky, box(-71 + index * 32, -91, 25, 24, 4))),
  solid(sky, "M25-91H44L49-67H25Z"),
  fine(line(charcoal, 1.6, "M-78-56H54M-78-49H54"), solid(white, box(74, -48, 6, 9, 2))),
  shine(1.4, "M-70-96H38"),
  [-56, 56].map((x) => [solid(charcoal, circle(x, -15, 15)), solid(steel, circle(x, -15, 6))]),
];

/** A map pin with its point on the origin. */
export const destinationPin = (): Art => [
  inked(solid(red, "M0 0C-8-12-16-20-16-30A16 16 0 0 1 16-30C16-20 8-12 0 0Z")),
  blank(patch(white, circle(0, -30, 6.4))),
];

/** Sorted by shape as well as colour, so that the pictogram shows the rule too. */
export const counter = (kind: "round" | "square", at: Point): Art =>
  kind === "round"
    ? inked(edged(solid(red, circle(...at, 8))))
    : edged(solid(COLOURS.blue, box(...shift(at, -7.5, -7.5), 15, 15, 2)));

/** A tray of like counters standing on the origin, 56 wide. */
export const sortingTray = (kind: "round" | "square"): Art => [
  [-17, 0, 17].map((x) => counter(kind, [x, x ? -25 : -27])),
  solid(
    lighter(kind === "round" ? red : COLOURS.blue, 0.55),
    "M-29-21H29L25-2Q24 0 22 0H-22Q-24 0-25-2Z",
  ),
  place(counter(kind, [0, 0]), [0, -10], { scale: 0.7 }),
];
