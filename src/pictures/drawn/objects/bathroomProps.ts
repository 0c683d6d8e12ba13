import {
  box,
  capsule,
  circle,
  COLOURS,
  darker,
  fine,
  groundShadow,
  inked,
  lighter,
  line,
  oval,
  patch,
  shine,
  solid,
  times,
  type Art,
} from "../kit";
import { panel, seam } from "./details";

const { orange, yellow, navy, white, china, grey, charcoal } = COLOURS;

const TILE = "#8AD3DC";

/** A square of wall and floor, 112 across and standing on y = 6, that white china shows against. */
export const tiledRoom = (): Art =>
  fine(
    patch(TILE, box(-56, -106, 112, 112, 10)),
    line(
      lighter(TILE, 0.45),
      1,
      ...times(4, (index) => `M${index * 22.4 - 33.6}-105.5V-14`),
      ...times(3, (index) => `M-55.5 ${index * 23 - 83}h111`),
    ),
    patch(darker(TILE, 0.36), "M-56-14H56V-4q0 10-10 10H-46q-10 0-10-10Z"),
  );

/** Standing on the origin with its cistern on the left and its handle at (-22, -80). */
export const toilet = (): Art => [
  groundShadow(-2, 72),
  solid(china, box(-47, -92, 40, 48, 5)),
  solid(white, box(-50, -98, 46, 8, 3)),
  solid(white, "M-45-47H47C47-27 34-19 20-16L24-4Q25 0 20 0H-27Q-32 0-31-4L-28-27Q-45-30-45-47Z"),
  seam(china, "M20-16Q2-13-10-22"),
  solid(navy, oval(10, -48, 39, 15)),
  panel(china, oval(11, -49, 29, 9.4)),
  inked(solid(grey, circle(-30, -80, 3.8), capsule([-30, -80], [-14, -79], 2, 2.8))),
  shine(1.8, "M-42-84V-58M-22-52q4-6 14-8"),
];

/** Afloat on the origin and facing left, 34 wide. */
export const rubberDuck = (): Art => [
  inked(solid(orange, "M-13-23Q-20-22-22-20Q-19-16-12-17Z")),
  solid(yellow, circle(-6, -21, 8.6), "M-14-8Q-13-16-2-14Q8-11 15-18C20-4 12 3 0 3S-15-2-14-8Z"),
  patch(charcoal, circle(-8, -23, 1.6)),
  fine(line(darker(yellow, 0.2), 1.4, "M-3-7q6 7 12-2")),
];
