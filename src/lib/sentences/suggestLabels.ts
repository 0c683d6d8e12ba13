import type { BoardType } from "@/constants/boards";
import type { SearchLanguage } from "@/constants/pictures";
import { loadFinder } from "@/pictures/search";

import { punctuateDictation } from "./dictation";
import { grammarFor, knownLanguage } from "./grammar";
import { phraseAt } from "./phrases";
import { isGibberish, isOutOfBounds, isQuestion, isRequest, isStatement } from "./refusals";
import { asksForRoutine, findRoutine, isOnlyFiller } from "./routines";
import { fitToBoard, stepLabel } from "./routines/steps";
import type { Routine } from "./routines/types";
import { readSituation } from "./situations";
import { splitSteps } from "./splitSteps";
import { hasRole, type Word } from "./words";

type Request = { sentence: string; language: string; boardType: BoardType };
/** A request in a language whose words we have, with the steps that its sentence splits into. */
type Understood = Request & { base: SearchLanguage; words: Word[]; steps: string[] };

const MOST_WORDS = { inList: 10, alone: 6 };
const countWords = (step: string): number => step.split(" ").length;
const most = (steps: string[], test: (step: string) => boolean): boolean =>
  steps.filter(test).length * 2 >= steps.length;

/** Takes "Wash hands:" or "He hates mornings." from the front of the list that it introduces. */
function withoutPreamble({ sentence, boardType }: Request, base: SearchLanguage): string {
  const [, opening = "", mark, list = ""] = /^([^:.\n]+)([:.])\s([^:]+)$/.exec(sentence) ?? [];
  if (splitSteps(list, base).length < 2) return sentence;
  const grammar = grammarFor(base);
  const isPreamble =
    mark === ":"
      ? findRoutine(opening, base, boardType, { allowsDetail: false }) !== null
      : boardType !== "calm" &&
        isStatement(opening, base) &&
        phraseAt(grammar.subjects, grammar.read(opening), 0).length > 0;
  return isPreamble ? list : sentence;
}

function isProse(step: string, { base, boardType }: Understood): boolean {
  if (countWords(step) > MOST_WORDS.inList) return true;
  const { read, verbs, copulas } = grammarFor(base);
  const [first, second] = read(step);
  // "Check the door is locked" is something to do, and "work is hard" is not.
  if (verbs.has(first?.key ?? "") && !copulas.has(second?.key ?? "")) return false;
  // "I am safe" is a card on a calm board, and "I am hungry" on a choice board.
  const allowsStatements = boardType === "calm" || boardType === "choice";
  return isStatement(step, base) && !(allowsStatements && countWords(step) <= MOST_WORDS.alone);
}

function labelsOf(routine: Routine, request: Request, base: SearchLanguage): string[] | null {
  const ids = fitToBoard(routine, request.boardType);
  return ids && ids.map((id) => stepLabel(id, base, request.language));
}

function understand(request: Request, base: SearchLanguage): Understood {
  const words = grammarFor(base).read(request.sentence.replace(/\s+/g, " "));
  const steps = splitSteps(withoutPreamble(request, base), base, request.boardType);
  return { ...request, base, words, steps };
}

function namedSteps(request: Understood): string[] | null {
  const { sentence, base, boardType, words, steps } = request;
  const grammar = grammarFor(base);
  const isAsked = asksForRoutine(sentence, base);
  if (
    !isAsked &&
    boardType !== "calm" &&
    isStatement(sentence, base) &&
    hasRole(words.slice(0, -1), "stop")
  )
    return null;
  const isFraming = (step: string): boolean =>
    isOnlyFiller(step, base) && (isAsked || countWords(step) > 1);
  const isList = steps.filter((step) => !isFraming(step) && !isProse(step, request)).length > 1;
  // "Bath and bedtime routine" has an "and", but is one name.
  const actions = steps.filter((step) => grammar.isVerb(grammar.read(step)[0]) && !isFraming(step));
  const isOneName =
    (isAsked || boardType === "calm") &&
    actions.length < 2 &&
    !hasRole(words, "comma", "colon", "then") &&
    !/[\n>]/.test(sentence);
  if (isList && !isOneName) return null;
  const routine = findRoutine(sentence, base, boardType, { allowsDetail: !isList });
  return routine && labelsOf(routine, request, base);
}

async function listedSteps(request: Understood): Promise<string[] | null> {
  const { sentence, base, boardType, words, steps } = request;
  const [first] = steps;
  const prose = steps.filter((step) => isProse(step, request)).length;
  // One half of "when your room is tidy, scooter" may well be a statement.
  const isMostlyProse = hasRole(words, "then", "when", "until")
    ? prose === steps.length
    : prose * 2 >= steps.length;
  if (!first || isMostlyProse || most(steps, isGibberish)) return null;
  const grammar = grammarFor(base);
  const finder = await loadFinder(base);

  if (steps.length === 1) {
    // The picture search knows English in every language, so an English request would pass for a step.
    const asks = (language: SearchLanguage): boolean =>
      isRequest(sentence, language) || asksForRoutine(sentence, language);
    if (sentence.includes("?") || asks(base) || asks("en")) return null;
    const dictated = punctuateDictation(words, grammar);
    if (dictated) return splitSteps(dictated, base, boardType);
    const options = first.split(" ");
    if (
      boardType === "choice" &&
      options.length > 2 &&
      options.every((word) => finder.match(word))
    ) {
      return splitSteps(options.join(", "), base, boardType);
    }
    const isAction = grammar.isVerb(grammar.read(first)[0]);
    const isKnown =
      finder.match(first) ?? (isAction ? finder.match(first.split(" ").at(-1) ?? "") : null);
    return isKnown && countWords(first) <= (isAction ? MOST_WORDS.alone : 2) ? steps : null;
  }

  const isChat =
    steps.every((step) => isRequest(step, base)) ||
    (boardType !== "calm" && steps.some((step) => isQuestion(step, base)));
  // "How to bake a cake and ice it" asks for steps and lists none.
  if (isChat || (isRequest(first, base) && (sentence.includes("?") || asksForRoutine(first, base))))
    return null;
  const isFamiliar = (step: string): boolean =>
    finder.match(step) !== null ||
    grammar
      .read(step)
      .some(
        (word, index) => grammar.activities.has(word.key) || (index === 0 && grammar.isVerb(word)),
      );
  // Options and the halves of "first … then" are often names that no word list could hold.
  const isFramed = boardType === "choice" || boardType === "calm" || hasRole(words, "or", "then");
  return isFramed || steps.some(isFamiliar) ? steps : null;
}

/**
 * The built-in provider's labels: the steps that the user listed, or those of a routine that they
 * only named. `null` is a refusal; nothing is made up for a sentence that the rules cannot read.
 */
export async function suggestLabels(request: Request): Promise<string[] | null> {
  const { sentence, language, boardType } = request;
  const base = knownLanguage(language);
  if (isOutOfBounds(sentence, base)) return null;
  if (!base) {
    // Without the language's words, only a punctuated list can be read.
    const steps = splitSteps(sentence, language, boardType);
    const isUnreadable = (step: string): boolean =>
      isGibberish(step) || countWords(step) > MOST_WORDS.inList;
    return steps.length > 1 && !most(steps, isUnreadable) ? steps : null;
  }
  const understood = understand(request, base);
  // "Where do you want to go, park or pool?" is an offer.
  const isOffer = phraseAt(grammarFor(base).leadIns, understood.words, 0).length > 0;
  if (isQuestion(sentence, base) && !isOffer) return null;
  const situation = base === "en" ? readSituation(sentence, boardType) : null;
  if (!situation) return namedSteps(understood) ?? listedSteps(understood);
  if (situation.routine) return labelsOf(situation.routine, request, base);
  if (!situation.list) return namedSteps(understood);
  return listedSteps(understand({ ...request, sentence: situation.list }, base));
}
