import type { SearchLanguage } from "@/constants/pictures";

/** The words around a routine's name. Lists are divided by spaces. */
export type Naming = {
  /** Words that ask for a routine to be broken down. */
  cues: string;
  /** Words that ask for options. */
  optionCues: string;
  /** Words that say nothing about which routine is meant. */
  filler: string;
  /** Words after which the sentence only adds detail: "dentist on Friday with Gran". */
  details: string;
  /** "Make", which may ask for a board or be part of a name. */
  makes: string;
  /** What comes off a word so that "washes" and "washing" meet. */
  ending: RegExp;
};

export const NAMING: Record<SearchLanguage, Naming> = {
  en: {
    cues: `routine routines rutine routin schedule steps step how ready prepare preparing prep checklist
      sequence board chart things ways ideas strategies cards tools what teach teaching learn learning
      process visit visiting appointment trip going`,
    optionCues: "choices choice options option choose choosing pick picking menu which",
    filler: `a an the some my your his her our their its it i im me we us you he she they him them to
      for of at in on with about from by and or up down is are am be being been was when whenever if
      while during before that this can could will would should do does doing get gets getting got go
      goes have has having take takes taking make makes making create give put puts putting use uses
      using ride riding see seeing need needs want wants like likes hates hate help helps helping please
      pls time times simple easy quick short basic good usual new first next visual picture pictures list
      plan child kid kids children toddler son daughter boy girl student students teen teenager autistic
      autism adhd year years yr yo old feel feels feeling too very really so much myself himself herself
      yourself themselves own independently properly safely today tomorrow tonight every each day weekday
      weekly come comes coming long shall lesson lessons journey check checkup happens expect lets its hes shes what's struggles`,
    details: "for with at on in because",
    makes: "make making",
    ending: /(?:ing|ed|es|(?<!s)s|(?<=...[^e])e)$/,
  },
  es: {
    cues: `rutina rutinas pasos paso cómo prepararse preparándose preparar prepara prepararnos prepararme
      secuencia cosas ideas qué visita visitar cita tablero estrategias tarjetas aprender enseñar viaje`,
    optionCues: "opciones opción elegir elección escoger",
    filler: `el la los las un una unos unas mi mis tu tus su sus me te se nos yo a al de del en con para
      por y o que cuando si antes es está estoy estás estar hacer hago hace puedo puede ir irse voy va
      vamos tomar toma darse usar ponerse poner tengo tiene siento siente sentirse hora tiempo ayuda
      ayudar favor hijo hija niño niña niños años muy mucho hay hoy día cada quiero necesito viajar`,
    details: "con para en porque el",
    makes: "hacer",
    ending: /(?:(?:ar|er|ir)(?:[smt]e|nos)?|[ai]e?ndo(?:se)?|ad[oa]s?|amos|[aeo]s?)$/,
  },
  fr: {
    cues: `routine rituel étapes comment préparer prépare préparation séquence choses idées quoi visite
      rendez rdv tableau stratégies cartes apprendre voyage trajet`,
    optionCues: "choix options choisir",
    filler: `le la les l' un une des du de d' mon ma mes ton ta tes son sa ses me m' te t' se s' je j' tu
      il elle on nous vous à au aux en dans pour chez avec sur et ou que qu' quand si avant est suis es
      être ai a y c' faire fais fait peux aller va vais prendre prend utiliser sens sent heure temps aide
      aider fils fille enfant enfants ans très trop chaque jour demain aujourd'hui`,
    details: "avec pour en dans parce",
    makes: "faire",
    ending: /(?:er|ir|ent|ons|e?e?s?)$/,
  },
  de: {
    cues: `routine ritual ablauf schritte wie fertig fertigmachen vorbereiten vorbereitung dinge ideen was
      besuch termin plan strategien karten lernen anleitung ausflug`,
    optionCues: "auswahl optionen auswählen wählen aussuchen",
    filler: `der die das den dem des ein eine einen einem mein meine meinen dein deine sein seine ihr ihre
      ich du er sie es wir man mich mir dich sich uns zu zum zur in im ins am an auf aufs für fürs mit
      bei beim von vom vor und oder wenn bin bist ist habe hat tun tue kann machen mache macht gehen gehe
      geht fahren nehmen benutzen fühle fühlt werde zeit hilfe hilft helfen bitte sohn tochter kind kinder
      jahre sehr richtig jeden tag heute`,
    details: "mit für am im weil",
    makes: "machen",
    ending: /(?:ens|en|e|t|s)$/,
  },
  pt: {
    cues: `rotina rotinas passos passo como preparar preparando prepara arrumar arrumando aprontar sequência coisas
      ideias visita visitar consulta quadro estratégias cartões aprender ensinar viagem ida`,
    optionCues: "opções opção escolhas escolha escolher",
    filler: `o a os as um uma meu minha teu tua seu sua me te se nos eu ele ela ao à de do da dos das em no
      na com para pra pro por pela e ou que quando antes é está estou estiver fico ficar fazer faço faz
      posso ir vou vai vamos indo tomar toma usar tenho tem sinto sente hora tempo ajuda ajudar favor
      filho filha criança crianças anos muito hoje cada quero preciso viajar andar`,
    details: "com para no na porque",
    makes: "fazer",
    ending: /(?:ar|er|ir|[aei]ndo|ad[oa]s?|amos|[aeo]s?)$/,
  },
};
