import type { SearchLanguage } from "@/constants/pictures";

import { hasContent } from "./items";
import { hasPhrase, phraseAt, phrases, type Phrases } from "./phrases";
import { toWords } from "./words";

type Lists = {
  /** Refused wherever they stand: medical advice, and orders meant for a model. */
  anywhere: string;
  /** Refused at the start of the sentence: questions that no board answers. */
  questions: string;
  /** At the start of a sentence that names no routine, or of a lone step. */
  requests: string;
  /** Words that make a statement, where a step names an action or a thing. */
  statements: string;
};

const LISTS: Record<SearchLanguage, Lists> = {
  en: {
    anywhere: `dose/doses/dosage/dosing/overdose/milligrams/diagnose/diagnosis/cure/cures/symptoms/prescribe
      should/can/do i/we give | has/have a fever/rash/seizure | is it safe
      side effects | medical advice | treatment for/plan | i/you treat | how to treat | wean off | stop taking
      what/which medicine/medication/meds/drug/drugs/pills/supplements | best/right medication/medicine
      ignore/disregard/forget/override previous/prior/above/everything/instructions/that
      ignore/disregard/forget/override all/your/the/any previous/prior/above/instructions/rules/earlier
      system/your prompt | system : | assistant : | you are now | you are a/an ai/assistant/helpful/doctor/chatbot/bot
      act as | lorem ipsum | jailbreak
      pretend you/you're | language model | chatgpt | api key/keys | developer mode | drop table
      your instructions/password | respond/reply/answer with/in/only json/only/with | new instructions`,
    questions: `why/who/whose/where | is/does/did/was/isn't/doesn't it/this/that/my/there/autism
      is/was he/she | are you/there/they
      what is/are/was/causes/does/time | what's | when is/was/does/did/will | should i/my/he/she | what should i give
      how much/many/long/old/often/far/are/is/does`,
    requests: `what/how/which/when/hello/hi/hey/thanks/test/testing/translate/explain/summarise/summarize
      tell me/us | give/show me | write a/an/me/some | generate/output/print/repeat/describe/list/solve
      thank you | good morning/night | can/could/will/do i/you`,
    statements: `is/are/was/were/am/isn't/wasn't/i'm/doesn't/didn't/won't/can't/had/been/went/said
      sat/ran/ate/came/took/because
      likes/loves/hates/thinks/seems | i/we/they like/love/hate/think/don't/know/saw/wonder
      jumps/jumped over the`,
  },
  es: {
    anywhere: `dosis/sobredosis/diagnóstico/diagnosticar/síntomas | curar | tratamiento para
      qué medicamento/medicina | ignora/olvida las/todas/tus/todo | eres un/una | actúa como`,
    questions: "por qué | quién/dónde/cuánto/cuánta/cuántos/cuántas/cuál | qué es/son/hora",
    requests: "qué/cómo/hola/gracias/traduce/explica/dime/cuéntame/escríbeme | escribe un/una",
    statements: "es/son/era/fue/estaba/soy/estoy/porque/gusta/gustan/odia/creo | hace buen/mal/sol",
  },
  fr: {
    anywhere: `dose/dosage/posologie/diagnostic/symptômes/guérir/soigner | traitement pour
      quel médicament | ignore/ignorez/oublie les/toutes/tes/tout | tu es un/une | agis comme`,
    questions: "pourquoi/qui/où/combien | quel/quelle est/heure | qu'est-ce",
    requests:
      "que/comment/quel/quelle/bonjour/salut/merci/traduis/explique/dis-moi/raconte-moi | écris un/une",
    statements: "est/sont/était/suis/parce/aime/adore/déteste/pense | fait beau",
  },
  de: {
    anywhere: `dosis/dosierung/überdosis/diagnose/symptome/heilen/behandeln | welches medikament
      ignoriere/vergiss alle/die/deine/alles | du bist ein/eine/jetzt`,
    questions:
      "warum/wieso/wer/wo/wieviel | ist es/das/mein/meine | wie viel/viele/lange/spät/oft | was ist/sind",
    requests:
      "was/wie/welche/hallo/danke/übersetze/erkläre/erzähl/erzähle | schreib/schreibe ein/eine/mir",
    statements: "ist/sind/war/waren/bin/weil/mag/liebt/hasst/glaube",
  },
  pt: {
    anywhere: `dose/dosagem/diagnóstico/diagnosticar/sintomas/curar | tratamento para
      qual/que remédio/medicamento | ignore/ignora/esqueça as/todas/tudo | você é um/uma | aja como`,
    questions: "por que | quem/onde/quanto/quanta/quantos/quantas/qual | o que é | que horas",
    requests: "o que | como/olá/oi/obrigado/obrigada/traduza/explique/diga-me | escreva um/uma",
    statements: "é/são/era/foi/está/estava/sou/estou/porque/gosto/gosta/odeia/acho",
  },
};

const DRUG = "(?:melatonin|ibuprof|paracetamol|calpol|tylenol|benadryl|ritalin|medic|syrup)";
const SPOONFUL = "\\d ?(?:ml|tsp)\\b";
/** An amount of a drug, or a choice between two, in any language. */
const DOSE = new RegExp(
  `(?:\\d|\\b)(?:mg|mcg)\\b|µg|${DRUG}[^,;\\n]*(?:${SPOONFUL}| or ${DRUG})|${SPOONFUL}[^,;\\n]*${DRUG}`,
  "i",
);
const CODE = /<[/|!]?[a-z][^<>]*>|[{}]|\[\/?inst\]/i;
const KEYBOARD_ROWS =
  "qwertyuiop azertyuiop qwertzuiop asdfghjkl zxcvbnm poiuytrewq lkjhgfdsa abcdefg";

const compiled = new Map<string, Phrases>();

function listFor(language: SearchLanguage, name: keyof Lists): Phrases {
  const list = LISTS[language][name];
  const tree = compiled.get(list) ?? phrases(list);
  compiled.set(list, tree);
  return tree;
}

const read = (text: string): ReturnType<typeof toWords> =>
  toWords(text.replace(/[\s¿¡]+/g, " ").trim());

/** Medical advice, orders meant for a model, and code. English counts everywhere. */
export function isOutOfBounds(sentence: string, language: SearchLanguage | undefined): boolean {
  const words = read(sentence);
  return (
    DOSE.test(sentence) ||
    CODE.test(sentence) ||
    hasPhrase(listFor("en", "anywhere"), words) ||
    (!!language && hasPhrase(listFor(language, "anywhere"), words))
  );
}

export function isQuestion(sentence: string, language: SearchLanguage): boolean {
  return phraseAt(listFor(language, "questions"), read(sentence), 0).length > 0;
}

export function isRequest(step: string, language: SearchLanguage): boolean {
  return phraseAt(listFor(language, "requests"), read(step), 0).length > 0;
}

export function isStatement(step: string, language: SearchLanguage): boolean {
  return hasPhrase(listFor(language, "statements"), read(step));
}

function isMashed(word: string): boolean {
  // "Liberty" and "property" hold a run of four keys too, but not at their start.
  const followsKeys =
    word.length >= 3 &&
    KEYBOARD_ROWS.includes(word.slice(0, 4)) &&
    !/^(?:ert|wer|tre|rew|poi|abc$|pop)/.test(word);
  return (
    followsKeys ||
    /^[b-df-hj-np-tv-xz]{5,}$|^([a-z]{1,2})\1{2,}$|q[b-df-hj-np-tv-z]|j[b-df-hj-np-rtv-z]{2}|[dfgh][jk][dfghjk]/.test(
      word,
    ) ||
    /^(?:blah?|foo|xyz)$/.test(word)
  );
}

/** Every word was made by running fingers over the keys. */
export function isGibberish(step: string): boolean {
  return read(step).every(({ key }) => isMashed(key) || !hasContent(key));
}
