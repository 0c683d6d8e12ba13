import { mirrored } from "../paint/arrange";
import { COLOURS, darker, lighter } from "../paint/colours";
import { box, capsule, circle, through } from "../paint/paths";
import { times, towards } from "../paint/points";
import {
  fine,
  greyed,
  inked,
  line,
  pictogramOnly,
  rich,
  shine,
  solid,
  tube,
  type Art,
} from "../paint/shapes";

const FRAME = COLOURS.orange;
const { charcoal, steel, china } = COLOURS;

function wheel(x: number, radius: number): Art {
  const spokes = (count: number): string[] =>
    times(count, (index) => {
      const angle = 15 + (index * 180) / count;
      return through(
        towards([x, -radius], angle, radius - 4),
        towards([x, -radius], angle, 4 - radius),
      );
    });
  return [
    solid(charcoal, circle(x, -radius, radius)),
    solid(china, circle(x, -radius, radius - 4.4)),
    rich(line(steel, 0.6, ...spokes(12))),
    line(COLOURS.grey, 1.1, ...spokes(4)),
    fine(tube(steel, 2, circle(x, -radius, radius - 8))),
    inked(solid(FRAME, circle(x, -radius, 4))),
    shine(1, `M${x - radius * 0.8} ${-radius * 1.46}q4-7 11-10.5`),
  ];
}

/** Three-quarters on and facing right, standing on the origin. `reach` is where the feet rest. */
export function wheelchair(reach: number): { back: Art; front: Art } {
  const fork = reach - 13;
  return {
    back: [
      tube(FRAME, 4, "M-23-46L-29-93Q-30-98-35-98H-40"),
      tube(charcoal, 5.6, "M-39-98H-49"),
      solid(charcoal, "M-29-88q0-4 4-4H-8V-46H-24Z", box(-24, -50, fork + 26, 8, 4)),
      tube(
        darker(FRAME, 0.12),
        4,
        `M-14-40H${fork - 8}Q${fork - 2}-40 ${fork - 1}-33L${fork + 2}-12M-8-24H${fork}`,
      ),
      tube(charcoal, 3.6, `M${fork + 2}-11.5H${reach + 27}`),
      solid(charcoal, circle(fork + 1, -6, 6)),
      fine(solid(steel, circle(fork + 1, -6, 2.4))),
    ],
    front: wheel(-11, 28),
  };
}

/** The backrest, push handles and tyres as they show behind a close-up that ends at `base`. */
export function wheelchairBack(half: number, shoulder: number, base: number): Art {
  const post = half + 13;
  return [
    mirrored([
      greyed(solid(charcoal, box(post + 3, base - 14.5, 9, 30, 4.5))),
      fine(tube(steel, 2.2, `M${post + 15} ${base - 1}V${base - 9}q0-3-2.6-3`)),
    ]),
    greyed(solid(charcoal, box(-post, shoulder + 1, post * 2, base - shoulder + 9, 4))),
    rich(line(lighter(charcoal, 0.25), 0.7, `M${-post} ${shoulder + 5}H${post}`)),
    mirrored([
      fine(tube(FRAME, 4.4, `M${post} ${base - 2}V${shoulder - 3}q0-6 6-7`)),
      pictogramOnly(line(FRAME, 3, `M${post + 1} ${shoulder + 4}v-7q0-6 6-7`)),
      greyed(solid(charcoal, capsule([post + 6, shoulder - 10], [post + 15, shoulder - 11], 3))),
    ]),
  ];
}
