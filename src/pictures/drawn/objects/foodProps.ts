import { COLOURS, inked, oval, patch, solid, type Art } from "../kit";
import { scatter } from "./details";

const { red, green, cream } = COLOURS;

export const CRUST = "#B36A2E";
export const GOLDEN = "#EBAE55";

/** Centred on the origin, 22 wide. */
export const strawberry = (): Art => [
  solid(red, "M0-9C14-13 14 4 0 13C-14 4-14-13 0-9Z"),
  patch(cream, ...scatter(7, [0, 1], 6.5, 7).map(([x, y]) => oval(x, y, 0.7, 1.1))),
  inked(solid(green, "M0-14L2-11L8-11L5-7L2-8L0-4L-2-8L-5-7L-8-11L-2-11Z")),
];
