import {
  HAIR_COLOURS,
  HAIR_STYLES,
  SKIN_TONES,
  UNSET_LIKENESS,
  type Likeness,
} from "@/constants/likeness";

const DETAILS = new Map<string, Partial<Likeness>>([
  ...HAIR_COLOURS.map((hairColour) => [`${hairColour}-hair`, { hairColour }] as const),
  ...SKIN_TONES.map((skinTone) => [skinTone, { skinTone }] as const),
  ...HAIR_STYLES.map((hairStyle) => [hairStyle, { hairStyle }] as const),
  ["glasses", { glasses: true }],
  ["wheelchair", { mobilityAid: "wheelchair" }],
]);

/** Reads a list such as "dark,black-hair,braids,glasses,wheelchair". */
export function readLikeness(words: string): Likeness {
  return words.split(",").reduce((likeness, word) => {
    const detail = DETAILS.get(word);
    if (!detail)
      throw new Error(`Unknown likeness "${word}". Use ${[...DETAILS.keys()].join(", ")}.`);
    return { ...likeness, ...detail };
  }, UNSET_LIKENESS);
}

/** Between them, these show every skin tone, hair colour and hair style. */
export const SAMPLE_LIKENESSES = [
  "pale,red-hair,long",
  "light,blonde-hair,ponytail,glasses",
  "medium,brown-hair,curly",
  "tan,black-hair,short,wheelchair",
  "brown,black-hair,braids",
  "dark,black-hair,coily",
  "dark,headscarf,glasses,wheelchair",
  "light,bald",
  "brown,grey-hair,short,glasses",
  "pale,white-hair,braids",
];
