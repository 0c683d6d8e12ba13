import {
  blank,
  box,
  COLOURS,
  darker,
  fine,
  inked,
  lighter,
  line,
  mirrored,
  OUTFITS,
  oval,
  puff,
  rich,
  solid,
  type Art,
  type Outfit,
  type Stage,
} from "../../kit";

type Stance = Parameters<Stage["friend"]>[0];

const wearing = (top: string): Outfit => ({
  ...OUTFITS.day,
  top,
  trousers: COLOURS.grey,
  shoes: COLOURS.yellow,
});

/** A second friend, told from the first by bunches and a pink top. */
export function friendWithBunches(friend: Stage["friend"], stance: Stance): Art {
  const figure = friend({ ...stance, outfit: wearing(COLOURS.pink) });
  const bunches = mirrored([solid(figure.look.hair, puff(30, -33, 12, 12, 8))]);
  return figure.draw({ behind: figure.onHead(bunches) });
}

/** A child sitting with their back to us, on the origin, 84 tall. */
export const fromBehind = (top: string, hair: string, skin: string): Art => [
  solid(top, "M-27 0Q-30-34-9-36H9Q30-34 27 0Q0 5-27 0Z"),
  fine(line(darker(top, 0.25), 1.2, "M-17-20V0M17-20V0")),
  blank(solid(skin, box(-6, -44, 12, 11, 4), oval(-23, -54, 4.4, 5.4), oval(23, -54, 4.4, 5.4))),
  inked(solid(hair, "M0-84C28-84 28-54 16-43Q0-35-16-43C-28-54-28-84 0-84Z")),
  fine(line(lighter(hair, 0.22), 1.6, "M-3-76Q-13-73-15-62M4-76Q9-73 11-68")),
  rich(line(darker(hair, 0.4), 0.7, "M0-74Q-10-60-8-43M1-74Q3-58 1-42M3-74Q14-62 11-45")),
];

export const CLASSMATES: Parameters<typeof fromBehind>[] = [
  [COLOURS.yellow, "#6A4029", "#DFA675"],
  [COLOURS.blue, "#E6B040", "#F5C7A3"],
  [COLOURS.green, "#2A2228", "#9A603A"],
  [COLOURS.pink, "#CF5A26", "#FCDFCB"],
];
