import { mirrored } from "../paint/arrange";
import { COLOURS, darker, lighter, mix } from "../paint/colours";
import { readPath } from "../paint/contours";
import { box, circle, oval, star } from "../paint/paths";
import { times } from "../paint/points";
import {
  faint,
  fine,
  glow,
  line,
  patch,
  restyle,
  rich,
  solid,
  within,
  type Art,
} from "../paint/shapes";
import type { Build } from "./builds";
import { skinShade, skinShape, type Look } from "./looks";

export type Outfit = {
  cut: "t-shirt" | "jumper" | "pyjamas" | "coat" | "swim";
  top: string;
  trousers: string;
  /** Null leaves the feet in socks. */
  shoes: string | null;
};

export const OUTFITS = {
  day: { cut: "t-shirt", top: COLOURS.teal, trousers: COLOURS.navy, shoes: COLOURS.red },
  jumper: { cut: "jumper", top: COLOURS.orange, trousers: COLOURS.navy, shoes: COLOURS.red },
  pyjamas: { cut: "pyjamas", top: "#8FA8F5", trousers: "#8FA8F5", shoes: null },
  coat: { cut: "coat", top: COLOURS.yellow, trousers: COLOURS.navy, shoes: COLOURS.red },
  swim: { cut: "swim", top: COLOURS.red, trousers: COLOURS.navy, shoes: null },
} satisfies Record<string, Outfit>;

/** A child who wears a headscarf has covered arms in every outfit. */
export const hasLongSleeves = ({ cut }: Outfit, { hairStyle }: Look): boolean =>
  hairStyle === "headscarf" || (cut !== "t-shirt" && cut !== "swim");

/**
 * A piece of the top, outlined along `rim`. The realistic style shades each solid as a thing by
 * itself, which would make a ball of each shoulder, so there the pieces share one flat colour.
 */
export function cloth(look: Look, { top }: Outfit, paths: string[], rim: string): Art {
  if (look.style !== "realistic") return restyle(solid(top, ...paths), { rim: readPath(rim) });
  const dye = mix(top, "#77706C", 0.12);
  return [line(darker(dye, 0.45), 1.1, rim), patch(dye, ...paths)];
}

function trimmings(
  { cut, top }: Outfit,
  body: string,
  half: number,
  neck: number,
  hem: number,
): Art {
  const seam = darker(top, 0.28);
  const buttons = times(3, (index) => circle(3.6, neck + 18 + index * 11, 1.7));
  const band = (y: number, height: number): string => box(-40, y, 80, height);
  switch (cut) {
    case "t-shirt":
      return fine(
        within(
          body,
          patch(lighter(top, 0.75), band(neck + 23, 5)),
          patch(COLOURS.yellow, band(neck + 30.5, 3)),
        ),
      );
    case "swim":
      return fine(within(body, patch(COLOURS.white, band(neck + 17, 4), band(neck + 27, 4))));
    case "jumper":
      return within(
        body,
        line(seam, 1.2, `M-40 ${hem - 6}H40`),
        rich(line(seam, 0.6, ...times(13, (index) => `M${index * 4 - 24} ${hem - 6}v7`))),
      );
    case "pyjamas":
      return [
        fine(
          patch(
            COLOURS.cream,
            star(-11, neck + 22, 3.6),
            star(12, neck + 30, 3.6),
            star(-9, neck + 42, 3.6),
          ),
        ),
        line(seam, 1.1, `M0 ${neck + 8}V${hem - 1}`),
        patch(COLOURS.white, ...buttons),
        mirrored(
          solid(COLOURS.white, `M0 ${neck + 9}L8 ${neck - 1}L13 ${neck + 2}L9 ${neck + 13}Z`),
        ),
      ];
    case "coat":
      return [
        line(seam, 1.3, `M0 ${neck + 8}V${hem - 1}`),
        patch(COLOURS.navy, ...buttons),
        mirrored([
          line(seam, 1.4, `M${half - 12} ${hem - 19}l6 7`),
          solid(
            darker(top, 0.12),
            `M0 ${neck + 10}L8 ${neck - 4}Q18 ${neck - 4} 17 ${neck + 4}Q10 ${neck + 12} 0 ${neck + 10}Z`,
          ),
        ]),
      ];
  }
}

/** The neck and top, upright, with the hips on the origin. */
export function drawTorso(look: Look, build: Build, outfit: Outfit, half: number): Art {
  const natural = look.style === "realistic";
  const neck = -build.torso;
  const hem = outfit.cut === "coat" ? 8 : 1;
  const waist = half - (natural ? 2.5 : 1) + (outfit.cut === "coat" ? 3 : 0);
  const throat = natural ? 6.2 : 7;
  const slope = neck + (natural ? 5.4 : 4.4);
  const body = `M${-throat} ${neck}L${-half + 3} ${slope}Q${-half} ${slope + 1.6} ${-half} ${neck + 14}Q${-waist + 2} ${neck / 2} ${-waist} ${hem - 4}Q${-waist} ${hem} ${-waist + 4} ${hem}Q0 ${hem + 2} ${waist - 4} ${hem}Q${waist} ${hem} ${waist} ${hem - 4}Q${waist - 2} ${neck / 2} ${half} ${neck + 14}Q${half} ${slope + 1.6} ${half - 3} ${slope}L${throat} ${neck}Z`;
  const neckline = `M${-throat} ${neck + 1}C${-throat} ${neck + 8.5} ${throat} ${neck + 8.5} ${throat} ${neck + 1}`;
  const throatShape = `${neckline}V${neck - build.neck - 8}H${-throat}Z`;
  const folds = `M${-half + 4} ${neck + 20}q4 9 3 18M${half - 4} ${neck + 22}q-5 8-4 17M${-waist + 5} ${hem - 9}q8 4 16 2M${waist - 4} ${hem - 13}q-5 5-12 6`;
  return [
    cloth(look, outfit, [body], body),
    glow(lighter(outfit.top, 0.5), 0.45, oval(-1, neck + 19, half * 0.52, 15)),
    fine(line(darker(outfit.top, 0.22), 4.6, neckline)),
    skinShape(look, throatShape),
    within(
      throatShape,
      natural
        ? glow(skinShade(look, 0.5), 0.9, oval(1, neck - build.neck + 1, 13, 9))
        : fine(patch(skinShade(look, 0.16), oval(0, neck - build.neck - 1, 12, 5.5))),
    ),
    trimmings(outfit, body, half, neck, hem),
    within(
      body,
      glow(darker(outfit.top, 0.6), 0.6, oval(half, neck * 0.3, half * 0.9, -neck * 0.52)),
    ),
    rich(faint(0.3, line(darker(outfit.top, 0.5), 0.8, folds))),
  ];
}
