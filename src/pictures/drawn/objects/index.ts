import { circle, COLOURS, mirrored, solid, towel, tube, type Drawings } from "../kit";

export const OBJECTS: Drawings = {
  towel: () => [
    tube(COLOURS.steel, 4.5, "M-40 0H40"),
    mirrored(solid(COLOURS.grey, circle(41, 0, 5))),
    towel(),
  ],
};
