import { STEP_LIMITS, type BoardType } from "@/constants/boards";
import type { SearchLanguage } from "@/constants/pictures";

import { HOME_STEPS } from "./homeSteps";
import { OPTION_STEPS } from "./optionSteps";
import { OUTING_STEPS } from "./outingSteps";
import type { Routine } from "./types";

/** A row is an id, then these columns. An id is the picture's key, with a ":variant" if shared. */
const COLUMNS: SearchLanguage[] = ["en", "es", "fr", "de", "pt"];

export const STEPS = new Map(
  [HOME_STEPS, OUTING_STEPS, OPTION_STEPS]
    .flatMap((table) => table.trim().split("\n"))
    .map((row) => {
      const [id = "", ...labels] = row.split(" | ");
      return [id, labels];
    }),
);

const AMERICAN: Record<string, string> = {
  pyjamas: "pajamas",
  Nappy: "Diaper",
  nappy: "diaper",
  Trousers: "Pants",
  Jumper: "Sweater",
  Plaster: "Band-aid",
  "Sun cream": "Sunscreen",
  rubbish: "trash",
  bin: "trash can",
  trolley: "shopping cart",
  tap: "faucet",
  film: "movie",
};
const BRITISH = new RegExp(`\\b(?:${Object.keys(AMERICAN).join("|")})\\b`);

export function stepLabel(id: string, language: SearchLanguage, tag: string = language): string {
  const label = STEPS.get(id)?.[COLUMNS.indexOf(language)];
  if (!label) throw new Error(`The table of steps has no "${id}" in "${language}".`);
  return /^en-(?:US|CA)\b/i.test(tag)
    ? label.replace(BRITISH, (word) => AMERICAN[word] ?? word)
    : label;
}

/** The routine's step ids within the board's limit, or `null` where it makes no such board. */
export function fitToBoard(routine: Routine, boardType: BoardType): string[] | null {
  const steps = routine.steps.split(" ");
  const kept = boardType === "firstThen" ? steps.filter((step) => step.startsWith("*")) : steps;
  const { min, max } = STEP_LIMITS[boardType];
  // A shortened routine still ends where it should.
  const fitted = kept.length > max ? [...kept.slice(0, max - 1), ...kept.slice(-1)] : kept;
  return fitted.length < min ? null : fitted.map((step) => step.replace("*", ""));
}
