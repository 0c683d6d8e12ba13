import { parse } from "react-native-svg";

import { HAIR_COLOURS, HAIR_STYLES, SKIN_TONES } from "@/constants/likeness";
import { PICTURE_STYLES } from "@/constants/pictures";
import { CONCEPTS } from "@/pictures/catalogue";
import { loadPicture, scopeIds } from "@/pictures/draw";
import { SCENE_KEYS } from "@/pictures/drawn";

const PAINT = `id transform opacity fill fillOpacity fillRule clipPath clipRule mask stroke
  strokeWidth strokeOpacity strokeLinecap strokeLinejoin strokeMiterlimit strokeDasharray`;
const GRADIENT = "id gradientUnits gradientTransform";

/** What both phones draw, with attributes as the parser names them. */
const ATTRIBUTES = {
  svg: "xmlns viewBox",
  defs: "",
  g: PAINT,
  path: `${PAINT} d`,
  circle: `${PAINT} cx cy r`,
  ellipse: `${PAINT} cx cy rx ry`,
  rect: `${PAINT} x y width height rx ry`,
  line: `${PAINT} x1 y1 x2 y2`,
  polygon: `${PAINT} points`,
  polyline: `${PAINT} points`,
  clipPath: "id",
  mask: "id fill",
  linearGradient: `${GRADIENT} x1 y1 x2 y2`,
  radialGradient: `${GRADIENT} cx cy r fx fy`,
  stop: "offset stopColor stopOpacity",
};
const ALLOWED = new Map(
  Object.entries(ATTRIBUTES).map(([tag, names]) => [tag, new Set(names.split(/\s+/))]),
);
const REFERS_TO = {
  fill: /Gradient$/,
  stroke: /Gradient$/,
  clipPath: /^clipPath$/,
  mask: /^mask$/,
};
const SHAPE = /^(path|circle|ellipse|rect|polygon)$/;
const COLOUR = /^(none|#([\da-f]{3}){1,2}|red|gr[ae]y|silver|gold|orange|white|black|url\(#.+\))$/i;

function elementsOf(svg) {
  const elements = [];
  const collect = (node) => {
    const children = node.children.filter((child) => typeof child !== "string");
    elements.push({ tag: node.tag, props: { ...node.props }, inside: children.map((c) => c.tag) });
    children.forEach(collect);
  };
  parse(svg, (root) => {
    collect(root);
    return { ...root, children: [] };
  });
  return elements;
}

function faultsIn(svg) {
  if (!svg) return ["no picture"];
  const elements = elementsOf(scopeIds(svg, "«r1»"));
  const named = elements.filter(({ props }) => props.id !== undefined);
  const tagById = new Map(named.map(({ props, tag }) => [`url(#${props.id})`, tag]));
  const faults = tagById.size === named.length ? [] : ["an id is used twice"];

  for (const { tag, props, inside } of elements) {
    if (!ALLOWED.has(tag)) faults.push(`<${tag}>`);
    if (tag.endsWith("Gradient") && !inside.includes("stop"))
      faults.push("a gradient has no stops");
    if (tag === "clipPath" && !inside.every((child) => SHAPE.test(child)))
      faults.push("clip content");
    for (const [name, value] of Object.entries(props)) {
      const text = String(value);
      const isBad =
        !ALLOWED.get(tag)?.has(name) ||
        /NaN|Infinity|undefined/.test(text) ||
        (/^(fill|stroke|stopColor)$/.test(name) && !COLOUR.test(text)) ||
        (text.startsWith("url(") && !REFERS_TO[name]?.test(tagById.get(text) ?? ""));
      if (isBad) faults.push(`<${tag} ${name}="${text.slice(0, 40)}">`);
    }
  }
  return faults;
}

async function faultsAcross(keys, style, likeness) {
  const faults = [];
  for (const key of keys) {
    const svg = await loadPicture({ key, style, likeness });
    faults.push(...faultsIn(svg).map((fault) => `${key}: ${fault}`));
  }
  return faults;
}

// Between them: every skin tone, hair colour and hair style, with and without the aids.
const LIKENESSES = HAIR_STYLES.map((hairStyle, n) => ({
  hairStyle,
  skinTone: SKIN_TONES[n % SKIN_TONES.length],
  hairColour: HAIR_COLOURS[n % HAIR_COLOURS.length],
  glasses: n % 3 === 0,
  mobilityAid: n % 2 === 1 ? "wheelchair" : "none",
}));

describe.each(PICTURE_STYLES)("%s", (style) => {
  test("a phone can draw every picture", async () => {
    const keys = CONCEPTS.map(({ key }) => key);
    expect(await faultsAcross(keys, style, null)).toEqual([]);
  });

  test.each(LIKENESSES)("and every scene with $hairStyle and $mobilityAid", async (likeness) => {
    expect(SCENE_KEYS.length).toBeGreaterThan(0);
    expect(await faultsAcross(SCENE_KEYS, style, likeness)).toEqual([]);
  });
});

test.each([
  '<filter id="a"/>',
  '<path d="M0 0" style="mix-blend-mode:multiply"/>',
  '<path d="M0 NaN"/>',
  '<path d="M0 0" fill="currentColor"/>',
  '<path d="M0 0" fill="url(#gone)"/>',
  '<linearGradient id="a" href="#b"/>',
  '<clipPath id="a"><use href="#b"/></clipPath>',
  '<g id="a"/><g id="a"/>',
])("the check rejects %s", (body) => {
  expect(faultsIn(`<svg viewBox="0 0 1 1">${body}</svg>`)).not.toEqual([]);
});
