export const INK = "#1C1D2B";
export const PAPER = "#FFFFFF";

/** One palette keeps a board's pictures together. */
export const COLOURS = {
  red: "#F2484B",
  orange: "#FF8A3D",
  yellow: "#FFC83D",
  green: "#4CBF6B",
  leaf: "#86D05A",
  teal: "#1FB5AC",
  blue: "#3D9BF0",
  navy: "#3B5BA5",
  sky: "#A9DCFA",
  water: "#5CC4F5",
  purple: "#8D65C5",
  lilac: "#C9B6EE",
  pink: "#FF7FAE",
  cream: "#FFEFCB",
  wood: "#E0A668",
  brown: "#9A6340",
  white: "#FFFFFF",
  china: "#EEF3FA",
  steel: "#B4BDCB",
  grey: "#838B9B",
  charcoal: "#3D4051",
} as const;

const channels = (colour: string): number[] =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

/** Colours are always six-digit hex. */
export function mix(colour: string, other: string, share: number): string {
  const target = channels(other);
  const mixed = channels(colour).map((value, index) => value + (target[index]! - value) * share);
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
}

/** From 0 for black to 1 for white. */
export function brightness(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour);
  return (0.3 * red + 0.59 * green + 0.11 * blue) / 255;
}

/** Warm colours deepen towards red-brown and cool ones towards navy, so shadows never go muddy. */
export function darker(colour: string, share = 0.18): string {
  const [red = 0, , blue = 0] = channels(colour);
  const shadow = brightness(colour) < 0.33 ? "#0C0608" : red > blue + 12 ? "#5E1708" : "#14204D";
  return mix(colour, shadow, share);
}

export const lighter = (colour: string, share = 0.3): string => mix(colour, PAPER, share);
