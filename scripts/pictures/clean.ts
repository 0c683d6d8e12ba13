import { type CustomPlugin, optimize, type XastElement, type XastParent } from "svgo";

export const INK = "#1C1D2B";

function elementsIn(parent: XastParent): XastElement[] {
  return parent.children.flatMap((child) =>
    child.type === "element" ? [child, ...elementsIn(child)] : [],
  );
}

function copyWithoutIds(element: XastElement): XastElement {
  const copy = structuredClone(element);
  for (const each of [copy, ...elementsIn(copy)]) delete each.attributes.id;
  return copy;
}

/** Phones draw neither a gradient that inherits its stops nor a `<use>` inside a clip. */
const flattenReferences: CustomPlugin = {
  name: "flattenReferences",
  fn: (root) => {
    const elements = elementsIn(root);
    const byHref = new Map(elements.map((element) => [`#${element.attributes.id}`, element]));

    function flatten(element: XastElement): void {
      const { href, ...own } = element.attributes;
      if (href === undefined) return;
      const target = byHref.get(href);
      if (!target) throw new Error(`Nothing has the id ${href}`);
      [target, ...elementsIn(target)].forEach(flatten);
      const { name, attributes, children } = copyWithoutIds(target);

      if (element.name !== "use") {
        element.attributes = { ...attributes, ...own };
        if (element.children.length === 0) element.children = children;
      } else if (own.x ?? own.y) {
        throw new Error(`The <use> of ${href} has an offset, which flattening would lose`);
      } else if (Object.keys(own).some((attribute) => attribute in attributes)) {
        const copy: XastElement = { type: "element", name, attributes, children };
        Object.assign(element, { name: "g", attributes: own, children: [copy] });
      } else {
        Object.assign(element, { name, attributes: { ...own, ...attributes }, children });
      }
    }

    elements.forEach(flatten);
    return null;
  },
};

/** Leaves only what react-native-svg draws the same on a phone as a browser does. */
export function cleanSvg(svg: string): string {
  return optimize(svg.replaceAll("currentColor", INK), {
    plugins: [flattenReferences, "cleanupIds", "removeUselessDefs", "removeEmptyContainers"],
  }).data;
}
