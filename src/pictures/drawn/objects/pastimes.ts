import {
  box,
  circle,
  COLOURS,
  darker,
  fine,
  glow,
  heart,
  inked,
  line,
  mirrored,
  oval,
  patch,
  pictogramOnly,
  place,
  shine,
  solid,
  star,
  through,
  times,
  towards,
  tube,
  within,
  type Art,
  type Drawings,
} from "../kit";

const { red, orange, yellow, green, blue, navy, sky, water, pink, white, charcoal } = COLOURS;

/** Fans out from the origin, which is below its lower edge. */
const playingCard = (pip: Art): Art => [
  solid(white, box(-26, -92, 52, 76, 6)),
  place(pip, [0, -52], { scale: 1.35 }),
  fine(place(pip, [-18, -82], { scale: 0.42 }), place(pip, [18, -26], { scale: 0.42, angle: 180 })),
];

export const PASTIMES: Drawings = {
  goggles: () => {
    const lens = "M9-2C12-18 44-20 48-4C50 10 36 17 24 16C13 15 7 9 9-2Z";
    return [
      inked(tube(orange, 4.4, "M-48-4Q-52-12-52-20C-52-52 52-52 52-20Q52-12 48-4")),
      inked(tube(navy, 4, "M-10 0Q0-9 10 0")),
      mirrored([
        solid(sky, lens),
        fine(within(lens, patch(water, oval(32, 14, 26, 12)))),
        inked(tube(blue, 5.4, lens)),
        line(white, 2.4, "M19 0q2-6 9-7"),
      ]),
      line(water, 4, "M-48 32q8 8 16 0t16 0t16 0t16 0t16 0t16 0"),
    ];
  },

  float: () => {
    const [ring, hole] = [oval(0, 0, 54, 42), oval(0, -6, 27, 17)];
    const stripes = times(
      6,
      (index) =>
        `${through([0, -6], towards([0, -6], index * 60 - 14, 70), towards([0, -6], index * 60 + 14, 70))}Z`,
    );
    return [
      fine(solid(water, oval(0, 16, 66, 38))),
      solid(yellow, ring),
      within(ring, patch(pink, ...stripes)),
      within(ring, glow(darker(orange, 0.4), 0.5, oval(14, 42, 56, 20))),
      fine(patch(darker(yellow, 0.25), hole), within(hole, patch(water, oval(0, 1, 27, 16)))),
      pictogramOnly(
        solid(white, hole),
        line(water, 3.4, "M-60 53q10 8 20 0t20 0t20 0t20 0t20 0t20 0"),
      ),
      fine(line(white, 2, "M-44 40q6 5 13 5M28 46q8 0 15-5M-10 1q5 4 10 0t10 0")),
      shine(3, "M-44-10q3-12 14-18"),
    ];
  },

  shapes: () => [
    solid(red, circle(-28, -27, 24)),
    inked(solid(green, "M28-52L55-4H1Z")),
    inked(solid(blue, box(-51, 8, 46, 46, 3))),
    solid(yellow, star(28, 33, 28)),
    shine(2.4, "M-44-30q1-10 11-14M-45 28V14H-32M26-38L15-18"),
  ],

  cards: () =>
    [
      patch(red, "M0-12L9 0L0 12L-9 0Z"),
      patch(
        charcoal,
        circle(0, -6, 5),
        circle(-5.4, 2, 5),
        circle(5.4, 2, 5),
        circle(0, 0, 3),
        "M0-2L4 12H-4Z",
      ),
      heart(),
    ].map((pip, index) =>
      place(playingCard(pip), [index * 16 - 16, 0], { angle: index * 24 - 26 }),
    ),

  sun: () => [
    glow(yellow, 0.6, circle(0, 0, 50)),
    line(
      orange,
      5,
      ...times(12, (index) =>
        through(towards([0, 0], index * 30, 38), towards([0, 0], index * 30, index % 2 ? 49 : 55)),
      ),
    ),
    { ...solid(yellow, circle(0, 0, 29)), smooth: true, trueColour: true },
    glow(white, 0.6, circle(-7, -8, 18)),
  ],
};
