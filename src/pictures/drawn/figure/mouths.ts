import { darker, INK, mix, PAPER } from "../paint/colours";
import { box, oval } from "../paint/paths";
import {
  blank,
  fine,
  glow,
  line,
  patch,
  pictogramOnly,
  restyle,
  rich,
  within,
  type Art,
} from "../paint/shapes";
import type { Mouth } from "./expressions";
import type { Look } from "./looks";

const INSIDE = "#6B1F2A";
/** `teeth` is how far down they show. This much fills the mouth. */
const ALL_TEETH = 10;
const TONGUE = "#F2777F";

/** A closed mouth is a line, given by the height of its corners and middle and its half width. */
const CLOSED: Partial<Record<Mouth, [corners: number, middle: number, half: number]>> = {
  smile: [-1.8, 2.4, 8.5],
  soft: [-0.6, 1.8, 6],
  flat: [1, 1, 5.5],
  frown: [3.6, -0.2, 7],
};
const CROOKED: Partial<Record<Mouth, string>> = {
  slant: "M-5.5 2.8Q0-.4 6 .2",
  wobble: "M-7.5 2.4Q-5-1-2.5 1T2.5 1T7.5 2",
};
const OPEN: Partial<Record<Mouth, { shape: string; teeth?: number; tongue?: number }>> = {
  laugh: { shape: "M-10-3Q0-1 10-3C10 11-10 11-10-3Z", teeth: 0.6, tongue: 7.5 },
  talk: { shape: "M-6.5-1.6Q0-2.6 6.5-1.6C7 8.5-7 8.5-6.5-1.6Z", teeth: 0, tongue: 6.4 },
  teeth: { shape: "M-11-3Q0-1.4 11-3C11 9.6-11 9.6-11-3Z", teeth: ALL_TEETH },
  grimace: {
    shape: "M-6-2Q0-3 6-2C11-1 11 6 6.5 5.4Q0 4.2-6.5 5.4C-11 6-11-1-6-2Z",
    teeth: ALL_TEETH,
  },
  wail: { shape: "M-8 6C-9-6 9-6 8 6Q0 4.6-8 6Z", teeth: -1, tongue: 7 },
  round: { shape: oval(0, 2.2, 4.4, 5.4), tongue: 7.6 },
  wide: { shape: oval(0, 2.6, 8.4, 7.8), teeth: -2, tongue: 9 },
  blow: { shape: oval(0, 1.4, 2.8, 3.1) },
};

export function drawMouth(look: Look, mouth: Mouth): Art {
  const natural = look.style === "realistic";
  const lip = mix(look.skin, look.deepSkin ? "#8F4A48" : "#CC5A5C", 0.42);
  const open = OPEN[mouth];
  if (open) {
    const { shape, teeth, tongue } = open;
    // On dark skin an all-black mouth would vanish from the pictogram.
    const tongueArt = look.deepSkin ? blank : fine;
    return [
      rich(line(lip, mouth === "blow" ? 4.4 : 2.8, shape)),
      pictogramOnly(line(INK, 2.6, shape)),
      !natural && teeth === ALL_TEETH && fine(line(INSIDE, 2, shape)),
      patch(INSIDE, shape),
      within(
        shape,
        tongue !== undefined && tongueArt(patch(TONGUE, oval(0, tongue, 5.6, 4))),
        teeth !== undefined && blank(patch(PAPER, box(-12, -8, 24, 8 + teeth))),
        teeth === ALL_TEETH && line("#B9A9AE", 0.7, "M-11 1Q0 2.8 11 1"),
        teeth === ALL_TEETH && rich(line("#CFC4C6", 0.45, "M0-3V7M-3.8-3V7M3.8-3V7M-7-3V6M7-3V6")),
      ),
    ];
  }

  const [corners, middle, half] = CLOSED[mouth] ?? [1.6, 0.8, 6.5];
  const bow = `Q0 ${2 * middle - corners} ${half} ${corners}`;
  const start = `M${-half} ${corners}`;
  const lips = `${start}Q-3 ${middle - 2.6} -1.6 ${middle - 2.4}L0 ${middle - 1.9}L1.6 ${middle - 2.4}Q3 ${middle - 2.6} ${half} ${corners}C${half * 0.5} ${middle + 4} ${-half * 0.5} ${middle + 4} ${-half} ${corners}Z`;
  const colour = natural
    ? darker(lip, look.deepSkin ? 0.8 : 0.55)
    : look.deepSkin
      ? "#1E0A0C"
      : INSIDE;
  return [
    rich(patch(lip, lips)),
    glow(PAPER, 0.35, oval(-0.5, middle + 1.7, 3.4, 1)),
    restyle(line(colour, natural ? 1.1 : 2.2, CROOKED[mouth] ?? start + bow), {
      print: look.featurePrint,
    }),
  ];
}
