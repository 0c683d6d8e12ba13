import { box, solid, type Art } from "../kit";

/** A strip of ground between two x values, with its top just behind the feet of whoever is on it. */
export const floorStrip = (colour: string, left: number, right: number): Art =>
  solid(colour, box(left, -6, right - left, 20, 7));
