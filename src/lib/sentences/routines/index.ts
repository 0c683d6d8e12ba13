import type { BoardType } from "@/constants/boards";
import type { SearchLanguage } from "@/constants/pictures";

import { hasContent } from "../items";
import { wordSet } from "../phrases";
import { toWords, type Word } from "../words";
import { CARE_ROUTINES } from "./careRoutines";
import { DAILY_ROUTINES } from "./dailyRoutines";
import { NAMING } from "./naming";
import { OPTION_ROUTINES } from "./optionRoutines";
import { OUTING_ROUTINES } from "./outingRoutines";
import type { Routine } from "./types";

export const ROUTINES = [
  ...DAILY_ROUTINES,
  ...CARE_ROUTINES,
  ...OUTING_ROUTINES,
  ...OPTION_ROUTINES,
];

/** A routine's names in one language, each as the stems that it needs. */
type Named = { routine: Routine; names: string[][]; stems: Set<string>; keys: Set<string> };
type Index = Record<
  "cues" | "optionCues" | "filler" | "details" | "makes" | "feelings",
  Set<string>
> & {
  named: Named[];
  stem: (word: Word) => string;
};

/** Spells out "cut/clip nails" as "cut nails" and "clip nails". */
export function namesOf(routine: Routine, language: SearchLanguage): string[] {
  return routine[language].split(" | ").flatMap((name) =>
    name
      .split(" ")
      .map((choices) => choices.split("/"))
      .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => `${head} ${tail}`))),
  );
}

const indexes = new Map<SearchLanguage, Index>();

function buildIndex(language: SearchLanguage): Index {
  const { cues, optionCues, filler, details, makes, ending } = NAMING[language];
  const stem = ({ key }: Word): string =>
    (key.length > 3 ? key.replace(ending, "") : key).replace(/([^aeiou])\1$/, "$1");
  const named = ROUTINES.map((routine) => {
    const spelt = namesOf(routine, language);
    const names = spelt.map((name) => toWords(name).map(stem));
    return { routine, names, stems: new Set(names.flat()), keys: wordSet(spelt.join(" ")) };
  });
  return {
    named,
    stem,
    cues: wordSet(`${cues} ${optionCues}`),
    optionCues: wordSet(optionCues),
    filler: wordSet(`${cues} ${optionCues} ${filler}`),
    details: wordSet(details),
    makes: wordSet(makes),
    feelings: new Set(
      named
        .filter(({ routine }) => routine.kind === "calm")
        .flatMap(({ names }) => names.filter((name) => name.length === 1).flat()),
    ),
  };
}

function indexFor(language: SearchLanguage): Index {
  const index = indexes.get(language) ?? buildIndex(language);
  indexes.set(language, index);
  return index;
}

function wordsOf(sentence: string): Word[] {
  return toWords(sentence.replace(/[\s"“”«»()/-]+/g, " ")).filter(
    ({ key }) => hasContent(key) && !/^\d|^\p{So}/u.test(key),
  );
}

/** The sentence asks for something to be broken down: "how to …", "… routine". */
export function asksForRoutine(sentence: string, language: SearchLanguage): boolean {
  return wordsOf(sentence).some(({ key }) => indexFor(language).cues.has(key));
}

/** The words only frame a request, as in "can you help me". */
export function isOnlyFiller(text: string, language: SearchLanguage): boolean {
  return wordsOf(text).every(({ key }) => indexFor(language).filler.has(key));
}

/**
 * The routine that the sentence names. Every word must be accounted for, so "wash the dog's hair"
 * is not taken for washing one's own.
 */
export function findRoutine(
  sentence: string,
  language: SearchLanguage,
  boardType: BoardType,
  { allowsDetail }: { allowsDetail: boolean },
): Routine | null {
  const { named, stem, filler, details, feelings, cues, optionCues, makes } = indexFor(language);
  const typedWords = wordsOf(sentence);
  // In "make a board for bed", nobody makes the bed.
  const opensRequest = ({ key }: Word, index: number): boolean =>
    makes.has(key) && typedWords.slice(index + 1, index + 4).some((word) => cues.has(word.key));
  const all = typedWords.filter((word, index) => !opensRequest(word, index));
  const isAsked = asksForRoutine(sentence, language);
  const wantsOptions = boardType === "choice" || all.some(({ key }) => optionCues.has(key));
  const wanted = boardType === "calm" ? "calm" : wantsOptions ? "options" : undefined;
  // Somebody's name: "Jo's bedtime", "Jo gets ready for bed".
  const isPerson = ({ text }: Word, index: number): boolean =>
    index === 0 && isAsked && language !== "de" && /^[A-Z][a-z]/.test(text);

  function score({ routine, names, stems, keys }: Named, words: Word[]): number {
    const typed = new Set(words.map(stem));
    const longest = Math.max(
      0,
      ...names.filter((name) => name.every((part) => typed.has(part))).map((name) => name.length),
    );
    const extra = words.filter((word) => !filler.has(word.key) && !stems.has(stem(word)));
    // What sets off a feeling can be anything, and a feeling may colour any routine.
    const isCovered =
      (allowsDetail && routine.kind === "calm" && wanted === "calm") ||
      extra.every(
        (word) =>
          feelings.has(stem(word)) ||
          isPerson(word, words.indexOf(word)) ||
          /^ ?[A-Z]\w+['’]s$/.test(word.text),
      );
    if (longest === 0 || !isCovered) return 0;
    // "Banheira" and "banheiro" share a stem, so the spelling breaks a tie.
    const spelling = words.some(({ key }) => keys.has(key)) ? 0.05 : 0;
    return (routine.kind === wanted ? 100 : 50) + longest - extra.length / 10 + spelling;
  }

  // In "get ready for church" the church is no detail: nothing before it names a routine.
  const subject = all.findIndex(({ key }) => !filler.has(key));
  const cuts = all.flatMap(({ key }, index) =>
    allowsDetail && index > subject && details.has(key) ? [index] : [],
  );
  for (const end of [all.length, ...cuts.reverse()]) {
    const scores = named.map((entry) => score(entry, all.slice(0, end)));
    const best = Math.max(...scores);
    if (best > 0) return named[scores.indexOf(best)]?.routine ?? null;
  }
  return null;
}
