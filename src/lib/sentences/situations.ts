import type { BoardType } from "@/constants/boards";

import { grammarFor } from "./grammar";
import { leadInAt, trimJoins } from "./leadIns";
import { hasPhrase, phraseAt, type Phrases } from "./phrases";
import { findRoutine, isOnlyFiller } from "./routines";
import type { Routine } from "./routines/types";
import {
  CLAUSE_OPENERS,
  OTHER_MATTERS,
  PADDING,
  PRONOUNS,
  REMARK_OPENINGS,
  REMARKS,
  REPORTING,
  SETTINGS,
} from "./situationWords";
import { splitSteps } from "./splitSteps";
import { hasRole, toText, toWords, type Word } from "./words";

/** `words` start with whatever joins the clause to the one before. */
type Clause = { words: Word[]; line: number; isRemark: boolean };
/** Where a clause stands. It `leadsOn` when a "then" follows, as in "he's dressed then tablet". */
type Place = Record<"isAfterRemark" | "isAfterthought" | "leadsOn", boolean>;
/** What English prose comes to: the routine that it is about, or its list without the remarks. */
export type Situation = { routine: Routine | null; list: string | null };

const grammar = grammarFor("en");
const plainWords = (text: string): Word[] => toWords(text.replace(/[\s()]+/g, " "));

function opensClause(word: Word, previous: Word | undefined): boolean {
  if (hasRole([word], "and", "but", "comma", "colon", "stop", "then", "when", "until")) return true;
  if (word.text.trim().startsWith("(")) return true;
  // "Dentist tomorrow she's scared" runs on, but "make sure she's dry" is one step.
  if (PRONOUNS.has(word.key))
    return !!previous && !isJoin(previous) && !/^(?:sure|last time)$/.test(previous.key);
  return CLAUSE_OPENERS.has(word.key) && !grammar.copulas.has(previous?.key ?? "");
}

const isJoin = (word: Word): boolean => !!word.role || CLAUSE_OPENERS.has(word.key);

function isRemark(clause: Word[], { isAfterRemark, isAfterthought, leadsOn }: Place): boolean {
  // "When he's dressed" is the first half of a first/then.
  if (hasRole(clause.slice(0, 1), "when", "until")) return isAfterRemark;
  const words = plainWords(toText(trimJoins(clause)));
  if (hasPhrase(REMARKS, words)) return true;
  const { start } = leadInAt(words, 0, { grammar, isOffer: false });
  const opening = phraseAt(REMARK_OPENINGS, words, 0).length;
  const isStep = grammar.isVerb(words[0]) || grammar.activities.has(words[0]?.key ?? "");
  if (leadsOn || isStep || (start > 0 && start >= opening)) return false;
  return (
    opening > 0 ||
    // "… and he bolts", and the end of "scared of needles and blood".
    (isAfterthought && PRONOUNS.has(words[0]?.key ?? "")) ||
    (isAfterRemark && hasRole(clause.slice(0, 1), "and"))
  );
}

function readClauses(text: string, line: number): Clause[] {
  const runs: Word[][] = [];
  grammar.read(text.replace(/\s+/g, " ")).forEach((word, index, words) => {
    if (index === 0 || opensClause(word, words[index - 1])) runs.push([]);
    runs.at(-1)?.push(word);
  });
  let wasRemark = false;
  return runs.map((words, index) => {
    const isAfterthought = index === 1 && runs.length === 2 && !hasRole(words, "then");
    // The "so" of "he's tired so bath then bed" goes with the remark.
    const own =
      wasRemark && words[0]?.key === "so" ? [...grammar.read(","), ...words.slice(1)] : words;
    const leadsOn = runs[index + 1]?.some(({ role }) => role === "then") ?? false;
    wasRemark = isRemark(own, { isAfterRemark: wasRemark, isAfterthought, leadsOn });
    return { words: own, line, isRemark: wasRemark };
  });
}

/** The text between the phrases of `tree`. */
function around(tree: Phrases, text: string): string[] {
  const words = toWords(text);
  const parts: Word[][] = [[]];
  for (let index = 0; index < words.length;) {
    const { length } = phraseAt(tree, words, index);
    if (length > 0) parts.push([]);
    else parts.at(-1)?.push(words[index] as Word);
    index += length || 1;
  }
  return parts.map(toText);
}

const withoutSettings = (text: string): string => around(SETTINGS, text).join(" ");

/** The routine that the text ends by naming, unless a verb acts on it, as in "washing the car". */
function routineIn(text: string, boardType: BoardType): Routine | null {
  const words = plainWords(text.toLowerCase()).filter(({ key }) => !PADDING.has(key));
  // "He likes trains" asks for no train journey.
  if (words.some(({ key }) => key === "likes" || key === "loves")) return null;
  for (const [index, word] of words.entries()) {
    const rest = toText(words.slice(index));
    const routine = findRoutine(rest, "en", boardType, { allowsDetail: true });
    if (routine) return routine.kind ? null : routine;
    const next = words[index + 1]?.key ?? "";
    const hasObject = !/^(?:to|in|on|at|for|with)$/.test(next) && !isOnlyFiller(word.text, "en");
    if (grammar.isVerb(word) && hasObject) break;
  }
  return null;
}

/** The routine that the clauses name, if they agree on one. */
function onlyRoutine(texts: string[], boardType: BoardType): Routine | null {
  const parts = texts.flatMap((text) => around(REMARKS, text));
  const routines = new Set(parts.flatMap((part) => routineIn(part, boardType) ?? []));
  return routines.size === 1 ? ([...routines][0] ?? null) : null;
}

/** "I am scared" may be a card on a calm board, so only prose about somebody else is read. */
function readFeeling(sentence: string): Situation | null {
  if (!plainWords(sentence).some(({ key }) => PRONOUNS.has(key))) return null;
  if (!readSituation(sentence, "routine")?.routine) return null;
  const routine = findRoutine(sentence, "en", "calm", { allowsDetail: true });
  return routine && { routine, list: null };
}

/** Reads "she has the dentist after school and she's scared". `null` where there is no such prose. */
export function readSituation(sentence: string, boardType: BoardType): Situation | null {
  if (boardType === "choice") return null;
  if (boardType === "calm") return readFeeling(sentence);
  const lines = sentence.split("\n");
  const clauses = lines.flatMap(readClauses);
  const remarks = clauses.filter((clause) => clause.isRemark);
  const plain = clauses.filter((clause) => !clause.isRemark);
  const keptLines = lines.map((_, index) =>
    toText(plain.flatMap(({ words, line }) => (line === index ? words : []))),
  );
  const stepsIn = (texts: string[]): string[] =>
    splitSteps(texts.join("\n"), "en", boardType).filter((step) => !isOnlyFiller(step, "en"));
  const isList = stepsIn(keptLines).length > 1;
  const list = isList ? keptLines.join("\n").trim() : null;
  const words = plainWords(sentence);

  if (remarks.length === 0) {
    // "Bath after dinner" is two steps, where "she has the dentist after school" is one event.
    const isReport = boardType === "routine" && words.some(({ key }) => REPORTING.has(key));
    if (!hasPhrase(SETTINGS, words) || (isList && !isReport)) return null;
  }
  const isOneEvent = stepsIn(keptLines.map(withoutSettings)).length < 2;
  const textsOf = (some: Clause[]): string[] => some.map((clause) => toText(clause.words));
  // The event itself says most, then what is said of it, and last its time: "he cries at bedtime".
  const sources = [
    textsOf(plain).map(withoutSettings),
    ...(isList ? [] : [textsOf(remarks).map(withoutSettings), textsOf(remarks)]),
  ];
  const [routine = null] =
    isOneEvent && !hasPhrase(OTHER_MATTERS, words)
      ? sources.flatMap((texts) => onlyRoutine(texts, boardType) ?? [])
      : [];
  return routine || remarks.length > 0 ? { routine, list } : null;
}
