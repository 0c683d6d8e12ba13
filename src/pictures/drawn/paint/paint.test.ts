import { cutBelow, place } from "./arrange";
import { measure, readPath } from "./contours";
import { box, circle } from "./paths";
import { fine, patch, rich, solid } from "./shapes";
import { paintSvg } from "./svg";

test("a drawing of any size is centred and fills the picture", () => {
  const svg = paintSvg(patch("#112233", box(-500, 70, 20, 10)), "illustration");
  expect(svg).toContain('d="M36 268L964 268L964 732L36 732L36 268Z"');
});

test("each style keeps its own level of detail", () => {
  const dot = (colour: string) => patch(colour, circle(0, 0, 2));
  const art = [solid("#F2484B", circle(0, 0, 9)), fine(dot("#111111")), rich(dot("#222222"))];
  const colours = (style: Parameters<typeof paintSvg>[1]) =>
    paintSvg(art, style).match(/#(1{6}|2{6}|F{6})/g);
  expect(colours("pictogram")).toEqual(["#FFFFFF"]);
  expect(colours("illustration")).toEqual(["#111111"]);
  expect(colours("realistic")).toEqual(["#111111", "#222222"]);
});

test("placing turns clockwise about the origin, and cutting leaves a flat edge", () => {
  const [turned] = place(solid("#112233", box(0, -10, 2, 10)), [5, 5], { angle: 90, scale: 2 });
  expect(measure(turned.contours).right).toBeCloseTo(25);
  const cut = cutBelow(3, solid("#112233", circle(0, 0, 9)), solid("#112233", circle(0, 20, 9)));
  expect(cut).toHaveLength(1);
  expect(measure(cut[0].contours).bottom).toBeCloseTo(3);
});

test("cutting follows the edge that closes a path", () => {
  const [cut] = cutBelow(5, solid("#112233", "M0 0L10 0L10 10Z"));
  const corners = cut.contours[0].curves.flatMap(([from, , , to]) => [from, to]);
  expect(corners).toContainEqual([5, 5]);
});

test("a faulty path is refused, not drawn in part", () => {
  expect(() => readPath("M0 0L5 NaN")).toThrow("M0 0L5 NaN");
});
