import { mirrored, place } from "../paint/arrange";
import { COLOURS, darker } from "../paint/colours";
import { box, capsule, finger, through } from "../paint/paths";
import { between, shift, type Point } from "../paint/points";
import {
  blank,
  faint,
  fine,
  greyed,
  inked,
  line,
  patch,
  pictogramOnly,
  restyle,
  rich,
  solid,
  type Art,
} from "../paint/shapes";
import type { Build } from "./builds";
import type { Outfit } from "./clothes";

export type PlacedLeg = { hip: Point; knee: Point; ankle: Point; shoe: number; toeLeft: boolean };

/** From the ankle to the sole. */
export const FOOT_HEIGHT = 8;

/** The ankle is on the origin and the toe points right. From the front it is foreshortened. */
function foot({ shoes }: Outfit, toe: number): Art {
  const upper = `M-6.5-3H5Q7 0 ${toe - 5} .6Q${toe} 1.6 ${toe} 6Q${toe} 8 ${toe - 2} 8H-5.5Q-8.5 8-7.5 2Z`;
  if (!shoes) return solid(COLOURS.cream, upper);
  return [
    inked(solid(shoes, upper)),
    fine(solid(COLOURS.white, box(-7.8, 5.4, toe + 8.2, 2.8, 1.4))),
    fine(blank(line(COLOURS.white, 1.1, "M4.4-.6l-1.8 2.2M7.6.8l-1.6 2"))),
  ];
}

/**
 * The pictogram's crossed legs, with the hips on the origin. Its outlines would fill two jointed
 * legs, so this is one shape from knee to knee, grey to stand apart from the hands on it.
 */
const crossedLegs = ({ trousers }: Outfit): Art =>
  pictogramOnly(
    mirrored(patch(trousers, capsule([14, 15], [29, 18], 5))),
    greyed(
      solid(trousers, "M0-4Q22-4 35-9C50-12 52 6 38 10L0 17L-38 10C-52 6-50-12-35-9Q-22-4 0-4Z"),
    ),
    line(trousers, 2, "M-14-5L20 14"),
  );

/** Legs from back to front. Seen from the front, they are one pair of trousers. */
export function drawLegs(
  build: Build,
  outfit: Outfit,
  hips: Point,
  legs: PlacedLeg[],
  side: boolean,
  crossed: boolean,
): Art {
  const [thigh, calf, cuff] = [build.limb + 3.8, build.limb + 2.2, build.limb + 0.4];
  const cloth = ({ hip, knee, ankle }: PlacedLeg): string[] => [
    capsule(hip, knee, thigh, calf),
    finger(between(ankle, knee, 0.06), knee, cuff, calf),
  ];
  const shoe = ({ ankle, shoe: angle, toeLeft }: PlacedLeg): Art =>
    place(foot(outfit, side ? 16 : 12.5), ankle, { angle, flip: toeLeft });
  const seams = ({ hip, knee, ankle }: PlacedLeg): Art =>
    rich(
      faint(
        0.45,
        line(
          darker(outfit.trousers, 0.6),
          0.8,
          through(shift(knee, -4, 1), shift(knee, 1, 3), shift(knee, 4, 1.5)),
        ),
      ),
      faint(
        0.16,
        line(
          COLOURS.white,
          3.5,
          through(
            shift(between(hip, knee, 0.4), -2, -1),
            shift(knee, -2, -1),
            shift(between(knee, ankle, 0.7), -2, 0),
          ),
        ),
      ),
    );

  if (!side && !crossed) {
    const seat = capsule(shift(hips, -8, 0), shift(hips, 8, 0), thigh);
    return [legs.map(shoe), solid(outfit.trousers, seat, ...legs.flatMap(cloth)), legs.map(seams)];
  }
  const apart = [...legs]
    .reverse()
    .map((leg, index) => [
      shoe(crossed ? { ...leg, toeLeft: !leg.toeLeft } : leg),
      restyle(solid(darker(outfit.trousers, index ? 0 : 0.16), ...cloth(leg)), { edged: crossed }),
      seams(leg),
    ]);
  return crossed ? [fine(apart), place(crossedLegs(outfit), hips)] : apart;
}
