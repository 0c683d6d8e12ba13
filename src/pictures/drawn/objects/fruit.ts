import {
  circle,
  COLOURS,
  darker,
  edged,
  faint,
  fine,
  glow,
  groundShadow,
  inked,
  lighter,
  line,
  oval,
  patch,
  rich,
  shine,
  solid,
  within,
  type Drawings,
} from "../kit";
import { scatter, texture } from "./details";

const { red, yellow, green, leaf, cream, brown } = COLOURS;

export const FRUIT: Drawings = {
  apple: () => {
    const flesh =
      "M0-30C20-44 48-34 47-2C46 26 28 50 12 46Q0 42-12 46C-28 50-46 26-47-2C-48-34-20-44 0-30Z";
    return [
      groundShadow(0, 70, 47),
      solid(red, flesh),
      glow(yellow, 0.45, oval(-8, -18, 24, 16)),
      texture(red, "M12-26Q30-14 26 14M20-28Q40-14 35 10M-14-22Q-24-4-18 22"),
      rich(
        faint(0.5, patch(cream, ...scatter(22, [0, 6], 36, 30).map((at) => circle(...at, 0.6)))),
      ),
      line(darker(red, 0.35), 2.2, "M-11-26Q0-19 11-26"),
      line(darker(brown), 4.4, "M0-24Q0-42-7-52"),
      inked(solid(darker(green, 0.1), "M-2-40Q6-62 31-56Q24-36-2-40Z")),
      fine(line(lighter(green, 0.4), 1, "M4-43L24-53")),
      fine(line(lighter(red, 0.6), 4.4, "M-35-4Q-36-18-25-23")),
    ];
  },

  banana: () => {
    const skin = "M30-50L40-47L39-32C60 14 16 60-42 38Q-54 33-53 24Q-50 16-38 15C0 16 24-2 29-33Z";
    return [
      groundShadow(-4, 80, 45),
      edged(solid(yellow, skin)),
      fine(within(skin, patch(darker(yellow, 0.1), "M35-32C40 14-4 38-54 26V60H70V-32Z"))),
      rich(within(skin, faint(0.5, patch(leaf, oval(36, -42, 12, 14))))),
      line(darker(yellow, 0.28), 1.5, "M35-22C34 14-2 33-40 28"),
      rich(patch(brown, oval(14, 30, 1.2, 0.7), oval(22, 25, 0.8, 0.6), oval(-12, 36, 1, 0.6))),
      inked(solid(brown, "M29-54L42-51L41-45L29-48Z", oval(-52, 26, 3.6, 5))),
      shine(2, "M22 0Q10 17-14 20"),
    ];
  },
};
