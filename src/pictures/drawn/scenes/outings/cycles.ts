import {
  between,
  capsule,
  circle,
  COLOURS,
  darker,
  fine,
  groundShadow,
  inked,
  line,
  place,
  rich,
  shift,
  shine,
  solid,
  through,
  times,
  towards,
  tube,
  xy,
  type Art,
  type Point,
  type Stage,
} from "../../kit";
import { hasFullHair } from "../feelings/gestures";

const { red, charcoal, steel, china, grey, yellow } = COLOURS;

function wheel([x, y]: Point, radius: number): Art {
  const spokes = (count: number): string[] =>
    times(count, (index) =>
      through(
        towards([x, y], (index * 180) / count, radius - 3),
        towards([x, y], (index * 180) / count, 3 - radius),
      ),
    );
  return [
    solid(charcoal, circle(x, y, radius)),
    solid(china, circle(x, y, radius - 5.5)),
    rich(line(steel, 0.6, ...spokes(12))),
    fine(line(grey, 1, ...spokes(4))),
    inked(solid(grey, circle(x, y, 3.6))),
  ];
}

/** One shadow alone is darkest between the wheels, where nothing touches the ground. */
const wheelShadows = (...wheels: number[]): Art => wheels.map((x) => groundShadow(x, 62));

/** Seen three-quarters on and centred on `stem`, so that it shows between and beyond the hands. */
export function handlebar(stem: Point): { bar: Art; grips: [near: Point, far: Point] } {
  const along = (length: number): Point => towards(stem, 46, length);
  return {
    bar: [
      inked(tube(grey, 4.4, through(along(-20), along(20)))),
      tube(charcoal, 6, through(along(-30), along(-14)), through(along(14), along(30))),
    ],
    grips: [along(-16), along(16)],
  };
}

/** Facing right on the origin. The saddle is under `hips`, and the `handlebar` goes on `stem`. */
export function bicycle(hips: Point, stem: Point, pedals: Point[]): Art {
  const saddle = shift(hips, -3, 10);
  const head = between(stem, [76, -31], 0.3);
  const crank = between(pedals[0]!, pedals[1]!);
  const post = between(saddle, crank, 0.25);
  return [
    wheelShadows(-42, 76),
    wheel([-42, -31], 31),
    wheel([76, -31], 31),
    inked(
      tube(
        red,
        5.4,
        through(saddle, crank, head, post, [-42, -31], crank),
        through(stem, [76, -31]),
      ),
    ),
    fine(solid(steel, circle(...crank, 8))),
    line(
      charcoal,
      3.4,
      through(...pedals),
      ...pedals.map((pedal) => `M${xy(shift(pedal, -7, 0))}h14`),
    ),
    solid(charcoal, capsule(shift(saddle, -14, 0), shift(saddle, 14, 0), 5.5, 3)),
  ];
}

/** A three-wheeler turned by hand at `grip`, facing right on the origin, for hips 38 up. */
export const handCycle = (grip: Point): { back: Art; front: Art } => ({
  back: [
    wheelShadows(-30, 92),
    line(grey, 2, "M-52-30L-62-150"),
    solid(COLOURS.orange, "M-62-152L-84-138L-60-130Z"),
    wheel([-16, -30], 27),
    wheel([92, -28], 28),
    inked(tube(red, 6, `M-36-24H40L72-64L92-28M72-64L${xy(shift(grip, 12, 7))}`)),
    solid(charcoal, "M-38-88q0-5 5-5h8L-16-34H18q5 0 5 5t-5 5H-28Z"),
    line(
      charcoal,
      1.6,
      through(shift(grip, 20, 3), [95, -29]),
      through(shift(grip, 6, 13), [89, -26]),
    ),
    solid(steel, circle(...shift(grip, 12, 7), 9)),
    line(charcoal, 3.6, through(grip, shift(grip, 12, 7)), "M40-24H76"),
  ],
  front: wheel([-38, -28], 28),
});

/** For `onHead`. It sits over a headscarf, and is a size larger for full hair. */
export function helmet(look: Stage["look"]): Art {
  const shell = [
    solid(yellow, "M-39-8C-44-34-24-50 0-50C22-50 37-38 39-21L46-14Q10-24-39-8Z"),
    line(darker(yellow, 0.45), 3.6, "M-25-25Q-23-35-15-40M-5-28Q-4-37 0-42M16-28Q17-34 15-40"),
    shine(2, "M-34-20Q-34-32-26-39"),
  ];
  const full = hasFullHair(look);
  return [
    fine(line(charcoal, 1.8, "M-29-12C-32 18-18 32 2 32C20 32 32 16 29-17")),
    place(shell, [0, full ? 1 : 0], { scale: full ? 1.14 : 1 }),
  ];
}
