import {
  blank,
  box,
  circle,
  COLOURS,
  darker,
  fine,
  glow,
  inked,
  lighter,
  line,
  oval,
  patch,
  pictogramOnly,
  place,
  puff,
  shine,
  solid,
  star,
  sun,
  times,
  towards,
  tube,
  xy,
  type Art,
  type Drawings,
} from "../kit";
import { folds, scatter, seam, texture } from "./details";

const {
  red,
  orange,
  yellow,
  green,
  leaf,
  teal,
  blue,
  water,
  lilac,
  pink,
  wood,
  brown,
  white,
  steel,
  grey,
  charcoal,
} = COLOURS;

/** From the front, standing on the origin, 28 wide. */
const waitingChair = (): Art => [
  line(grey, 2.6, "M-10-34V0M10-34V0"),
  solid(blue, box(-13, -50, 26, 23, 6)),
  solid(darker(blue, 0.14), box(-14, -24, 28, 8, 3.5)),
  shine(1.4, "M-9-40q0-6 6-6"),
];

/** Standing on the origin, 54 wide. */
const bench = (): Art => [
  line(charcoal, 3, "M-20-30V0M20-30V0"),
  solid(darker(wood, 0.1), box(-26, -34, 52, 6.4, 2), box(-26, -25, 52, 6.4, 2)),
  solid(wood, box(-28, -15, 56, 6, 2)),
  texture(wood, "M-20-31h22M-6-22h26M-22-12h30"),
];

/** Standing on the origin and sloping down to the right, 58 tall. */
const slide = (): Art => [
  line(
    blue,
    2.8,
    "M-20 0L-13-50C-12-60-2-60-2-50V0",
    ...times(4, (index) => `M${index * 1.4 - 18.6} ${-index * 10 - 9}H-2`),
  ),
  tube(red, 7, "M-11-45H-3C12-45 12-5 32-5"),
];

export const PLACES: Drawings = {
  "sensory-room": () => [
    { ...solid("#37306E", box(-54, -104, 108, 108, 12)), smooth: true },
    fine(patch("#54469A", "M-54-22H54V-8q0 12-12 12H-42q-12 0-12-12Z")),
    glow(water, 0.8, oval(-29, -54, 25, 48)),
    glow(pink, 0.55, circle(22, -70, 30)),
    { ...solid("#5FE3EE", box(-40, -92, 22, 78, 4)), trueColour: true },
    times(8, (index) =>
      patch(
        index % 3 ? white : yellow,
        circle(-29 + (index % 2 ? 4 : -4), -index * 8.6 - 24, 2.4 + (index % 3) * 0.5),
      ),
    ),
    solid(lilac, box(-42, -96, 26, 6, 2.5), box(-46, -18, 34, 13, 4)),
    [pink, yellow, leaf, water, orange].map((colour, index) => {
      const [x, end] = [index * 11 - 2, index % 2 ? -62 : -74];
      return blank(
        line(colour, 1.5, `M${x}-102q-4 9 0 17T${x} ${end}`),
        patch(colour, star(x, end + 3, 5.4)),
      );
    }),
    solid(orange, "M-5-16C-7-30 8-30 14-42C22-56 42-50 46-30C52-8 40-3 20-3S-4-6-5-16Z"),
    line(darker(orange, 0.25), 1.6, "M6-24Q24-14 35-33"),
    folds(orange, "M28-46q8 8 7 14M20-18q0 8-4 12M38-24q4 8 0 16"),
  ],

  "waiting-room": () => [
    fine(
      solid(lighter(teal, 0.8), box(-56, -106, 112, 110, 8)),
      patch(lighter(wood, 0.45), "M-56-14H56V-4q0 8-8 8H-48q-8 0-8-8Z"),
    ),
    inked(solid(red, circle(0, -80, 20))),
    blank(patch(white, circle(0, -80, 16))),
    line(charcoal, 2.4, "M0-91V-80L8-75"),
    fine(patch(grey, ...times(12, (index) => circle(...towards([0, -80], index * 30, 13.4), 0.9)))),
    fine(
      solid(wood, box(-49, -90, 20, 24, 1.5)),
      patch(white, box(-46.5, -87.5, 15, 19)),
      patch(green, "M-46.5-68.5l6-11l4 6l2-3l3 8Z"),
    ),
    fine(solid(white, box(29, -90, 20, 24, 1.5)), line(steel, 1.6, "M33-84h12M33-78h12M33-72h7")),
    pictogramOnly(line(grey, 2.4, "M-54-2H54")),
    [-34, 0, 34].map((x) => place(waitingChair(), [x, -3])),
  ],

  park: () => [
    place(sun(), [40, -88], { scale: 0.75 }),
    fine(solid(leaf, "M-60-4C-60-26 64-26 64-4C64 12-60 12-60-4Z")),
    pictogramOnly(line(leaf, 2.4, "M-56 0H62")),
    solid(brown, "M-35-64H-23Q-24-30-20-18H-38Q-34-30-35-64Z"),
    solid(green, puff(-29, -78, 28, 23, 9)),
    fine(line(lighter(green, 0.35), 2, "M-46-80q4 5 9 1M-27-91q4 5 9 1M-24-71q4 5 9 1")),
    texture(green, ...scatter(30, [-29, -78], 25, 20).map((at) => `M${xy(at)}q1.5 2 3 0`)),
    place(slide(), [24, -2]),
    place(bench(), [-27, 0], { scale: 0.85 }),
    fine(patch(white, circle(12, 4, 2), circle(38, -1, 2)), patch(yellow, circle(30, 3, 2))),
  ],

  "swimming-pool": () => [
    solid("#F0C48A", "M-43-82H43q4 0 5 4L58 0q1 6-5 6H-53q-6 0-5-6L-48-78q1-4 5-4Z"),
    seam(wood, ...times(9, (index) => `M${index * 12 - 48}-3v8`)),
    { ...solid(water, "M-40-70H40L48-4H-48Z"), smooth: true },
    fine(patch(darker(water, 0.2), "M-40-70H40L41.2-60H-41.2Z")),
    texture(water, ...times(11, (index) => `M${index * 7 - 35}-70v10`)),
    glow(white, 0.45, oval(-6, -32, 36, 20)),
    line(
      white,
      2.2,
      ...["M-38-16", "M10-16", "M2-31"].map((start) => start + "q4.5 5 9 0".repeat(3)),
    ),
    line(charcoal, 2.6, "M13-74H31M13-64H31M13-54H31"),
    tube(grey, 3.4, "M13-46V-90C13-101 3-101 3-90V-77", "M31-46V-90C31-101 41-101 41-90V-77"),
    tube(yellow, 7, oval(-20, -42, 13, 11)),
    line(red, 6.4, "M-33-43v2M-7-43v2M-21-53h2M-21-31h2"),
  ],
};
