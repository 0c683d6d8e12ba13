import { UNSET_LIKENESS, type Likeness } from "@/constants/likeness";
import { PICTURE_STYLES } from "@/constants/pictures";

import { brightness } from "../paint/colours";
import { measure, readPath, type Contour } from "../paint/contours";
import { between, distance, times, type Point } from "../paint/points";
import { flatten, type Shape } from "../paint/shapes";
import { drawBrow, drawGlasses, lensOf } from "./eyes";
import { makeStage } from "./stage";
import { wheelchairBack } from "./wheelchair";

const like = (details: Partial<Likeness>): Likeness => ({ ...UNSET_LIKENESS, ...details });
const onCurve = (points: readonly Point[], share: number): Point =>
  points.length === 1
    ? points[0]!
    : onCurve(
        points.slice(1).map((point, index) => between(points[index]!, point, share)),
        share,
      );
const pointsOf = (contours: Contour[]) =>
  contours.flatMap(({ curves }) =>
    curves.flatMap((curve) => times(21, (step) => onCurve(curve, step / 20))),
  );

describe.each(PICTURE_STYLES)("in the %s style", (style) => {
  test.each(["level", "raised", "worried", "cross", "uneven"] as const)(
    "%s brows stay clear of glasses",
    (brows) => {
      const { look } = makeStage(style, like({ glasses: true }));
      const frameWidth = Math.max(...flatten(drawGlasses(look)).map(({ width }) => width));
      const lens = pointsOf(readPath(lensOf(look)));
      for (const brow of [-1, 1].flatMap((side) => drawBrow(look, brows, side))) {
        const gaps = pointsOf(brow.contours).flatMap((a) => lens.map((b) => distance(a, b)));
        expect(Math.min(...gaps)).toBeGreaterThan((brow.width + frameWidth) / 2);
      }
    },
  );

  test.each(["braids", "long"] as const)("%s hair hangs behind both arms alike", (hairStyle) => {
    const kid = makeStage(style, like({ hairStyle })).child({ pose: "stand" });
    const shapes = flatten(kid.draw({ right: { to: [40, -90] } }));
    const hangs = ({ colour, contours }: Shape) =>
      colour === kid.look.hair && measure(contours).bottom > kid.chin[1];
    const layers = shapes.flatMap((shape, layer) => (hangs(shape) ? [layer] : []));
    expect(layers).not.toEqual([]);
    expect(Math.max(...layers)).toBeLessThan(
      shapes.findIndex(({ colour }) => colour === kid.look.skin),
    );
  });

  test.each(["bust", "close-up"] as const)("an idle arm in a %s keeps its whole hand", (pose) => {
    const { child } = makeStage(style, UNSET_LIKENESS);
    const skinParts = (figure: ReturnType<typeof child>) =>
      flatten(figure.draw())
        .filter(({ colour }) => colour === figure.look.skin)
        .map(({ contours }) => contours.length);
    expect(skinParts(child({ pose }))).toEqual(skinParts(child({ pose: "stand" })));
  });
});

test("a wheelchair's back is neither black nor white in a pictogram, so props stand out", () => {
  const solids = flatten(wheelchairBack(22, -97, -54)).filter(({ kind }) => kind === "solid");
  expect(solids).not.toEqual([]);
  for (const { print } of solids) {
    expect(brightness(print!)).toBeGreaterThan(0.5);
    expect(brightness(print!)).toBeLessThan(0.8);
  }
});
