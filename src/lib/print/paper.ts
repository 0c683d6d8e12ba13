export type Paper = { name: "A4" | "Letter"; widthMm: number; heightMm: number };

export const A4: Paper = { name: "A4", widthMm: 210, heightMm: 297 };
export const LETTER: Paper = { name: "Letter", widthMm: 215.9, heightMm: 279.4 };

const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function paperFor(region: string | null | undefined): Paper {
  return LETTER_REGIONS.includes(region?.toUpperCase() ?? "") ? LETTER : A4;
}
