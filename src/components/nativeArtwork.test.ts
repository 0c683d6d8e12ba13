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

async function faultsAcross(requests) {
  const faults = [];
  for (const request of requests) {
    faults.push(...faultsIn(await loadPicture(request)).map((fault) => `${request.key}: ${fault}`));
  }
  return faults;
}

/** Steps through every skin tone, hair colour and hair style, with and without glasses. */
const likenessAt = (n, mobilityAid) => ({
  skinTone: SKIN_TONES[n % SKIN_TONES.length],
  hairColour: HAIR_COLOURS[Math.floor(n / 2) % HAIR_COLOURS.length],
  hairStyle: HAIR_STYLES[n % HAIR_STYLES.length],
  glasses: n % 3 === 0,
  mobilityAid,
});

describe.each(PICTURE_STYLES)("%s", (style) => {
  test("a phone can draw every picture", async () => {
    const requests = CONCEPTS.map(({ key }) => ({ key, style, likeness: null }));
    expect(await faultsAcross(requests)).toEqual([]);
  });

  test.each([
    ["none", 0],
    ["wheelchair", 3],
    ["wheelchair", 7],
  ])("and every scene with a likeness (aid: %s, from %i)", async (aid, first) => {
    const requests = SCENE_KEYS.map((key, n) => ({
      key,
      style,
      likeness: likenessAt(first + n, aid),
    }));
    expect(requests.length).toBeGreaterThan(0);
    expect(await faultsAcross(requests)).toEqual([]);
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
