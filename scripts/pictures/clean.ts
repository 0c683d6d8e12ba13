import { optimize } from "svgo";

const INK = "#1C1D2B";

export function cleanSvg(svg: string): string {
  return optimize(svg.replaceAll("currentColor", INK), { plugins: ["cleanupIds"] }).data;
}
