import {
  HAIR_COLOURS,
  HAIR_STYLES,
  SKIN_TONES,
  UNSET_LIKENESS,
  type Likeness,
} from "@/constants/likeness";
import { PICTURE_STYLES } from "@/constants/pictures";

import { DRAWN_KEYS, drawOwnPicture, SCENE_KEYS } from ".";
import { makeStage } from "./figure/stage";
import { DRAWINGS, GROUPS } from "./library";

const like = (details: Partial<Likeness>): Likeness => ({ ...UNSET_LIKENESS, ...details });
const WHEELCHAIR = like({ mobilityAid: "wheelchair" });
const LIKENESSES = [
  null,
  like({ skinTone: "dark", hairStyle: "headscarf", glasses: true, mobilityAid: "wheelchair" }),
  like({ skinTone: "pale", hairColour: "red", hairStyle: "braids" }),
];
const NATIVE_TAGS = ["svg", "defs", "g", "path", "clipPath", "radialGradient", "stop"];
const all = (svg: string, pattern: RegExp) => [...svg.matchAll(pattern)].map((match) => match[1]);

test.each(["", "nothing", "constructor", "__proto__", "toString"])("%p is not drawn", (key) => {
  expect(drawOwnPicture(key, "illustration", null)).toBeNull();
});

test("no key is in two groups", () => {
  expect(Object.values(GROUPS).flatMap(Object.keys)).toEqual(DRAWN_KEYS);
});

test.each(DRAWN_KEYS)("%s is well formed in every style", (key) => {
  for (const style of PICTURE_STYLES) {
    for (const likeness of SCENE_KEYS.includes(key) ? LIKENESSES : [null]) {
      const svg = drawOwnPicture(key, style, likeness)!;
      expect(svg).toMatch(/^<svg xmlns="[^"]+" viewBox="0 0 1000 1000">.*<path .*<\/svg>$/);
      expect(svg).not.toMatch(/NaN|Infinity|undefined|null|d=""/);
      expect(all(svg, /<(\w+)/g).filter((tag) => !NATIVE_TAGS.includes(tag))).toEqual([]);
      expect(all(svg, /<(\w+)[^>]*(?<!\/)>/g).sort()).toEqual(all(svg, /<\/(\w+)>/g).sort());
      expect(new Set(all(svg, /url\(#(\w+)\)/g))).toEqual(new Set(all(svg, / id="(\w+)"/g)));
      const paints = all(svg, /(?:fill|stroke|stop-color)="([^"]*)"/g);
      expect(paints.filter((paint) => !/^(#[0-9a-f]{6}|none|url\(.*\))$/i.test(paint))).toEqual([]);
    }
  }
});

describe.each(PICTURE_STYLES)("in the %s style", (style) => {
  test.each(["portrait", "portrait-full", "brush-teeth"])("every detail changes %s", (key) => {
    const likenesses = [
      UNSET_LIKENESS,
      ...SKIN_TONES.map((skinTone) => like({ skinTone })),
      ...HAIR_COLOURS.map((hairColour) => like({ hairColour })),
      ...HAIR_STYLES.map((hairStyle) => like({ hairStyle })),
      like({ glasses: true }),
      WHEELCHAIR,
    ];
    const pictures = likenesses.map((likeness) => drawOwnPicture(key, style, likeness));
    expect(new Set(pictures).size).toBe(likenesses.length);
  });

  test("saying no to glasses and a wheelchair is the same as not saying", () => {
    const likeness = like({ glasses: false, mobilityAid: "none" });
    expect(drawOwnPicture("walk", style, likeness)).toBe(drawOwnPicture("walk", style, null));
  });
});

test.each(SCENE_KEYS)("%s shows the child, who never stands if they use a wheelchair", (key) => {
  const stage = makeStage("illustration", WHEELCHAIR);
  const child = jest.fn(stage.child);
  DRAWINGS.get(key)!({ ...stage, child });

  expect(child).toHaveBeenCalled();
  for (const { value: figure } of child.mock.results) {
    const allowed = figure.inWheelchair
      ? ["wheelchair", "close-up", "bust"]
      : ["bed", "water", "close-up", "bust", "sit", "sit-side", "floor", "floor-side"];
    expect(allowed).toContain(figure.pose);
  }
});
