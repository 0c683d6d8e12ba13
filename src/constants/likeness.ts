export const SKIN_TONES = ["pale", "light", "medium", "tan", "brown", "dark"] as const;
export const HAIR_COLOURS = ["black", "brown", "blonde", "red", "grey", "white"] as const;
export const HAIR_STYLES = [
  "short",
  "long",
  "curly",
  "coily",
  "braids",
  "ponytail",
  "bald",
  "headscarf",
] as const;
export const MOBILITY_AIDS = ["none", "wheelchair"] as const;

export type SkinTone = (typeof SKIN_TONES)[number];
export type HairColour = (typeof HAIR_COLOURS)[number];
export type HairStyle = (typeof HAIR_STYLES)[number];
export type MobilityAid = (typeof MOBILITY_AIDS)[number];

/** `null` means "not set". */
export type Likeness = {
  skinTone: SkinTone | null;
  hairColour: HairColour | null;
  hairStyle: HairStyle | null;
  glasses: boolean | null;
  mobilityAid: MobilityAid | null;
};

export const UNSET_LIKENESS: Likeness = {
  skinTone: null,
  hairColour: null,
  hairStyle: null,
  glasses: null,
  mobilityAid: null,
};

/** A set value as a word. */
export type LikenessWord = `${NonNullable<Likeness[keyof Likeness]>}`;
