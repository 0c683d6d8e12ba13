import { baseLanguage } from "@/constants/languages";

export type Voice = {
  identifier: string;
  language: string;
  quality?: string;
  /** Only browsers report these two. */
  localService?: boolean;
  isDefault?: boolean;
};

/** Android still reports some languages by their older codes. */
const NEWER_CODES: Record<string, string> = { iw: "he", in: "id", ji: "yi", no: "nb", tl: "fil" };

/** Apple lists its joke and robot voices among the ordinary ones, often first. */
const NOVELTY = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** The best voice that speaks `language` without a network: its exact tag, then its base. */
export function chooseVoice(voices: Voice[], language: string): Voice | null {
  const wanted = standardTag(language);
  const merit = (voice: Voice): number =>
    (standardTag(voice.language) === wanted ? 8 : 0) +
    (NOVELTY.test(voice.identifier) ? 0 : 4) +
    (voice.isDefault ? 2 : 0) +
    (voice.quality === "Enhanced" ? 1 : 0);
  return voices
    .filter((voice) => voice.localService ?? !/network/i.test(voice.identifier))
    .filter((voice) => baseLanguage(standardTag(voice.language)) === baseLanguage(wanted))
    .reduce<Voice | null>((best, next) => (best && merit(best) >= merit(next) ? best : next), null);
}

function standardTag(tag: string): string {
  return tag
    .toLowerCase()
    .replace(/_/g, "-")
    .replace(/^[a-z]{2,3}\b/, (code) => NEWER_CODES[code] ?? code);
}
