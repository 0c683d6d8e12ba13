import { PICTURE_STYLES, type PictureStyle } from "@/constants/pictures";

import { INK, PAPER } from "./colours";
import { clockwise, readPath, type Contour } from "./contours";
import { oval } from "./paths";

export type Shape = {
  kind: "solid" | "patch" | "line" | "tube" | "glow";
  contours: Contour[];
  colour: string;
  styles: readonly PictureStyle[];
  /** The width of a line or tube. */
  width: number;
  opacity: number;
  /** The pictogram's colour, where its own rule will not do. */
  print?: string;
  /** Has a tonal edge even in the illustration. */
  edged?: boolean;
  /** Has no hard shadow side in the realistic style. */
  smooth?: boolean;
  /** Keeps its exact colour in the realistic style. */
  trueColour?: boolean;
  /** A line that keeps its own width in the pictogram, where others are made bold. */
  thin?: boolean;
  /** Is outlined along these instead of all round. */
  rim?: Contour[];
  /** Shows only inside these. */
  clip?: Contour[];
};

/** Shapes from back to front, nested freely. False and null are skipped. */
export type Art = Shape | false | null | undefined | readonly Art[];

export function flatten(art: Art): Shape[] {
  const shapes: Shape[] = [];
  const collect = (part: Art): void => {
    if (part && "kind" in part) shapes.push(part);
    else if (part) part.forEach(collect);
  };
  collect(art);
  return shapes;
}

export const restyle = (art: Art, change: Partial<Shape>): Shape[] =>
  flatten(art).map((shape) => ({ ...shape, ...change }));

// Every shape has every field, in one order, which makes the many copies of it quick.
const stroked = (kind: Shape["kind"], colour: string, width: number, paths: string[]): Shape => ({
  kind,
  contours: paths.flatMap(readPath),
  colour,
  styles: PICTURE_STYLES,
  width,
  opacity: 1,
  print: undefined,
  edged: false,
  smooth: false,
  trueColour: false,
  thin: false,
  rim: undefined,
  clip: undefined,
});

function filled(kind: Shape["kind"], colour: string, paths: string[]): Shape {
  const shape = stroked(kind, colour, 0, paths);
  shape.contours = shape.contours.map(({ curves }) => clockwise({ curves, closed: true }));
  return shape;
}

/** A thing with a body: outlined in the pictogram, shaded in the realistic style. Paths merge. */
export const solid = (colour: string, ...paths: string[]): Shape => filled("solid", colour, paths);

/** Flat colour on a surface, never outlined or shaded. The pictogram prints it in ink. */
export const patch = (colour: string, ...paths: string[]): Shape => filled("patch", colour, paths);

/** A drawn line. The pictogram prints it in ink. */
export const line = (colour: string, width: number, ...paths: string[]): Shape =>
  stroked("line", colour, width, paths);

/** A rod, rope or ring: a thick line that is outlined and shaded like a solid. */
export const tube = (colour: string, width: number, ...paths: string[]): Shape =>
  stroked("tube", colour, width, paths);

const only = (styles: PictureStyle[], art: Art): Shape[] =>
  flatten(art).map((shape) => ({
    ...shape,
    styles: shape.styles.filter((style) => styles.includes(style)),
  }));

/** Detail that the pictogram leaves out. */
export const fine = (...art: Art[]): Shape[] => only(["illustration", "realistic"], art);
/** Detail for the realistic style alone. */
export const rich = (...art: Art[]): Shape[] => only(["realistic"], art);
export const pictogramOnly = (...art: Art[]): Shape[] => only(["pictogram"], art);

/** Solid black in the pictogram. */
export const inked = (...art: Art[]): Shape[] => restyle(art, { print: INK });
/** White in the pictogram, for marks on something inked. */
export const blank = (...art: Art[]): Shape[] => restyle(art, { print: PAPER });
/** Grey in the pictogram, where both black and white things must stand out against it. */
export const greyed = (...art: Art[]): Shape[] => restyle(art, { print: "#A9ADBA" });
/** Gives a solid an edge in the illustration, to part it from a like colour. */
export const edged = (...art: Art[]): Shape[] => restyle(art, { edged: true });
/** See-through shading or shine, which the pictogram leaves out. */
export const faint = (opacity: number, ...art: Art[]): Shape[] => fine(restyle(art, { opacity }));

/** Keeps stripes, shading and the like inside a path. */
export const within = (path: string, ...art: Art[]): Shape[] =>
  restyle(art, { clip: readPath(path).map(clockwise) });

/** Soft light or shade that fades to its edge. Realistic only. */
export const glow = (colour: string, opacity: number, path: string): Shape[] =>
  rich({ ...filled("glow", colour, [path]), opacity });

/** A streak of light on something glossy. Realistic only. */
export const shine = (width: number, ...paths: string[]): Shape[] =>
  rich(faint(0.6, line(PAPER, width, ...paths)));

/** The shadow under something that stands at `x`. */
export const groundShadow = (x: number, width: number, y = 0): Art => [
  only(["illustration"], faint(0.08, patch(INK, oval(x, y, width / 2, 2 + width / 45)))),
  glow(INK, 0.42, oval(x, y, width * 0.56, 3 + width / 28)),
];
