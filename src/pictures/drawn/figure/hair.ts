import { mirrored, place } from "../paint/arrange";
import { brightness, COLOURS, darker, lighter, mix } from "../paint/colours";
import { circle, oval, puff } from "../paint/paths";
import { times, towards } from "../paint/points";
import { blank, faint, fine, glow, line, restyle, rich, solid, type Art } from "../paint/shapes";
import type { Look } from "./looks";

/** Drawn round a face 60 wide, centred on the origin. */
export type Hair = {
  /** The top edge of the face, carrying on from (-30, 0) to (30, 0). */
  hairline: string;
  /** Behind the body. */
  back?: Art;
  /** Over the shoulders and behind the face. */
  front?: Art;
  hidesEars?: boolean;
};

const SCARF = "#B5559B";
const CENTRE_PARTING = "C-27-14-10-14 0-24C10-14 27-14 30 0";
const CAP = "M-31 8C-40-16-28-39 0-39S40-16 31 8Z";

const mass = ({ hair, hairPrint }: Look, ...paths: string[]): Art =>
  restyle(solid(hair, ...paths), { print: hairPrint, trueColour: true });

const gloss = ({ hair }: Look): string => mix(hair, "#FFE9D0", brightness(hair) < 0.4 ? 0.2 : 0.45);

/** A few bold locks in both coloured styles, and many fine strands in the realistic one. */
const strands = (look: Look, locks: string, threads: string): Art => [
  glow(gloss(look), 0.8, oval(-7, -27, 17, 8)),
  rich(line(darker(look.hair, 0.4), 0.7, threads)),
  fine(line(gloss(look), look.style === "realistic" ? 0.9 : 2.2, locks)),
  rich(faint(0.55, place(line(gloss(look), 0.55, threads), [1.3, -1]))),
];

function curls(look: Look, y: number, radius: number, spread: number, size: number): Art {
  const ring = (count: number, reach: number): string[] =>
    times(count, (index) => {
      const at = towards([0, y], spread * ((2 * index) / (count - 1) - 1), reach);
      const [from, to] = [towards(at, index * 67, size), towards(at, index * 67 + 190, size)];
      return `M${from.join(" ")}A${size} ${size} 0 1 1 ${to.join(" ")}`;
    });
  return [
    glow(gloss(look), 0.7, oval(-7, y - radius + 5, 19, 9)),
    rich(line(darker(look.hair, 0.45), 0.9, ...ring(16, radius - 5), ...ring(19, radius + 4))),
    fine(line(gloss(look), look.style === "realistic" ? 0.9 : 1.6, ...ring(11, radius))),
  ];
}

/** It swings out behind the shoulder, where no arm has to pass under it. */
function braid(look: Look): Art {
  const links = times(4, (index) => oval(0, index * 7.4, 6.6 - index * 0.5, 5.6));
  const weave = times(3, (index) => `M${-4 + index * 0.4} ${2 + index * 7.4}q3 5 7.4 2`);
  return place(
    [
      mass(look, ...links, "M0 26C-6 31-5 36-1 40C4 36 6 31 0 26Z"),
      fine(line(gloss(look), 1.2, ...weave)),
      solid(COLOURS.yellow, oval(0, 27.4, 4.6, 2.4)),
    ],
    [30, 13],
    { angle: -16, scale: 0.94 },
  );
}

const PARTED_THREADS =
  "M-1-37Q-22-33-31-8M-1-32Q-16-27-27-11M-1-28Q-9-19-20-14M1-37Q22-33 31-8M1-32Q16-27 27-11M1-28Q9-19 20-14M0-38V-24";
const PARTED_LOCKS = "M-8-32Q-19-29-25-19M9-32Q15-30 19-26";

const STYLES: Record<Look["hairStyle"], (look: Look) => Hair> = {
  tousled: (look) => ({
    hairline: "Q-26-4-24-14Q-13-14-5-20Q-5-16-8-14Q5-13 13-21Q17-14 24-13Q26-4 30 0",
    back: [
      mass(
        look,
        "M-21 25Q-27 26-31 22C-39 15-39 4-38-6C-37-28-22-41 0-40Q1-45 7-46Q5-43 6-40Q10-43 15-42Q12-41 12-39C29-36 38-23 38-6C39 4 39 15 31 22Q27 26 21 25Z",
      ),
      strands(
        look,
        "M-6-33Q-20-31-27-19M3-30Q-2-25-10-22",
        "M5-37Q-24-36-34-6M4-34Q-12-26-24-16M7-35Q4-22-3-15M9-35Q12-28 11-21M11-35Q20-26 22-15M14-35Q33-26 35-4",
      ),
    ],
  }),
  short: (look) => ({
    hairline: "L-27-2Q-26-11-22-18C-10-14 8-16 17-22Q25-16 27-2L30 0",
    back: [
      mass(
        look,
        "M-30 4C-36-10-35-25-26-31Q-28-34-27-38Q-23-36-19-37C-4-44 16-41 22-33C35-30 36-11 30 4Z",
      ),
      strands(
        look,
        "M10-32Q-4-36-17-29",
        "M17-26Q0-41-22-33M16-25Q-4-31-26-26M14-23Q-4-22-21-21M20-27Q30-21 31-7M-27-22Q-31-14-30-5",
      ),
    ],
  }),
  long: (look) => ({
    hairline: "C-26-15-4-13 8-24C14-15 26-13 30 0",
    hidesEars: true,
    back: [
      mass(
        look,
        "M0-39C26-40 37-22 37-2C37 16 44 30 41 44Q38 55 24 54H-24Q-38 55-41 44C-44 30-37 16-37-2C-37-22-26-39 0-39Z",
      ),
      faint(0.5, solid(darker(look.hair, 0.5), "M-22 16H22L25 53H-25Z")),
      strands(
        look,
        "M0-32Q-18-30-27-15M-35 18Q-38 30-36 40M35 18Q38 30 36 40",
        "M8-36C-30-36-34-10-34 10S-41 36-38 48M7-31Q-8-19-28-9M7-27Q-4-16-18-10M11-35C34-28 33-6 34 10S41 36 38 48M11-29Q20-16 29-9M-30 16Q-33 34-30 50M30 16Q33 34 30 50",
      ),
    ],
  }),
  curly: (look) => ({
    hairline: "Q-24-3-25-11Q-17-10-14-19Q-6-12 0-20Q7-12 14-19Q17-10 25-11Q24-3 30 0",
    hidesEars: true,
    back: [mass(look, puff(0, -4, 40, 37, 13)), curls(look, -3, 33.5, 108, 2.8)],
  }),
  coily: (look) => ({
    hairline: "L-27-3C-27-15-18-20 0-20S27-15 27-3L30 0",
    back: [mass(look, puff(0, -16, 41, 35, 26)), curls(look, -10, 32, 100, 1.5)],
  }),
  braids: (look) => ({
    hairline: CENTRE_PARTING,
    back: [mass(look, CAP), strands(look, PARTED_LOCKS, PARTED_THREADS), mirrored(braid(look))],
  }),
  ponytail: (look) => ({
    hairline: "C-27-11-19-14-13-23C-3-15 25-17 30 0",
    back: [
      mass(look, "M-21-34C-28-51-53-46-53-21C-53-6-48 4-54 17C-38 16-33 0-34-18Z"),
      fine(line(gloss(look), 1.4, "M-36-38Q-47-34-46-16")),
      rich(line(darker(look.hair, 0.4), 0.7, "M-30-38C-48-38-38-4-49 13M-35-41C-56-36-45-6-50 6")),
      solid(COLOURS.pink, circle(-26, -31, 6.5)),
      mass(look, CAP),
      strands(
        look,
        "M-6-31Q12-32 23-20",
        "M-14-33Q22-40 32-8M-13-28Q14-28 29-9M-11-24Q4-19 18-15M-17-29Q-29-20-31-6",
      ),
    ],
  }),
  bun: (look) => ({
    hairline: CENTRE_PARTING,
    back: [mass(look, CAP, circle(0, -43, 12)), strands(look, PARTED_LOCKS, PARTED_THREADS)],
  }),
  bald: () => ({ hairline: "C-32-22-19-34 0-34S32-22 30 0" }),
  headscarf: (look) => ({
    hairline: "C-28-12-16-18 0-18S28-12 30 0",
    hidesEars: true,
    front: [
      solid(
        SCARF,
        "M0-39C25-39 38-22 38 0C38 15 33 26 22 33C16 38 12 52 0 54C-12 52-16 38-22 33C-33 26-38 15-38 0C-38-22-25-39 0-39Z",
      ),
      line(darker(SCARF, 0.3), 1.5, "M26 27Q12 42-12 42"),
      fine(line(darker(SCARF, 0.3), 1.2, "M11 42Q5 48-5 48M-27 26Q-20 34-9 36")),
      rich(line(lighter(SCARF), 0.9, "M-33-8C-30-26-16-34 2-34M17 36Q7 45-9 45")),
      look.style === "pictogram"
        ? line(SCARF, 1.5, "M-30-6C-26-22-12-27 0-27S26-22 30-6")
        : blank(solid(lighter(SCARF, 0.62), "M-30 0C-30-18-14-26 0-26S30-18 30 0Z")),
    ],
  }),
};

export const hairOf = (look: Look): Hair => STYLES[look.hairStyle](look);
