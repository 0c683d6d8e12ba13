import {
  box,
  COLOURS,
  cutBelow,
  darker,
  faint,
  fine,
  groundShadow,
  lighter,
  line,
  mirrored,
  pillow,
  place,
  rich,
  snores,
  solid,
  sun,
  tube,
  within,
  type Art,
  type Drawings,
  type Point,
} from "../../kit";

const { orange, yellow, purple, brown, white } = COLOURS;

const sofaBack = (): Art => [
  groundShadow(0, 220),
  mirrored(solid(brown, box(80, -14, 11, 14, 3))),
  solid(purple, box(-96, -116, 192, 90, 20)),
  fine(line(darker(purple), 1.6, "M0-114V-60")),
  mirrored(solid(darker(purple, 0.14), box(86, -76, 26, 66, 12))),
  solid(lighter(purple, 0.2), box(-88, -44, 176, 20, 7)),
  solid(darker(purple, 0.14), box(-92, -27, 184, 17, 4)),
];

/** Lies over a child whose neck is on the origin and whose feet are to the right. */
function blanket(): Art {
  const cloth = "M13-27C34-30 52-16 72-14Q88-12 98-19C114-22 116 10 114 34Q60 44-2 36Q-2 4 13-27Z";
  return [
    solid(yellow, cloth),
    fine(within(cloth, line(orange, 4, "M42-30Q30 6 30 44M68-30Q58 6 58 44M94-30Q86 6 86 44"))),
    rich(faint(0.3, line(darker(yellow, 0.5), 1, "M20 8q30 10 60 4M48 24q30 4 56-4"))),
    tube(white, 8, "M14-25Q0 4 0 34"),
  ];
}

export const NAP: Drawings = {
  nap: ({ child }) => {
    const kid = child({ pose: "bed", face: "calm", tilt: 6, glassesOff: true });
    const neck: Point = [-26, -66];
    const sleeper = place(cutBelow(kid.neck[1] + 24, kid.draw()), [0, -kid.neck[1]]);
    return [
      sofaBack(),
      place(pillow(), [-66, -66], { angle: 40, scale: 1.15 }),
      place(sleeper, neck, { angle: -68 }),
      place(blanket(), neck),
      place(snores(), [-40, -124], { scale: 1.7 }),
      place(sun(), [66, -152], { scale: 1.35 }),
    ];
  },
};
