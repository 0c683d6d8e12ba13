import type { Grammar } from "../search/lexicon";
import { conjugations, declined, list, pairs } from "./grammar";

const LIGHT_VERBS = `geh gehe geht mach mache macht nimm nehme benutzen haben habe hab hat bin
  bist ist sind fuhle will mochte brauche darf muss kann besuchen sagen zeigen uben aufsetzen
  absetzen wegraumen anfangen bereitlegen ausleihen einraumen ausraumen raumen offnen schliessen
  wechseln putzen saubermachen leeren ausleeren vorbereiten umbinden schalen probieren einschenken
  eingiessen aufwarmen kontrollieren prufen suchen treffen bleiben erledigen beenden einsetzen
  reinigen sortieren schmieren versorgen bekommen lassen austeilen aufheben schneiden wischen
  bursten halten reparieren schmucken aufsammeln einsammeln sammeln ruhren mischen schicken finden
  herausnehmen aufschlagen besorgen richten herrichten dabei klopfen drucken klingelt aufschutteln
  streicheln schieben pflucken streichen aufhalten ausschutteln anprobieren durfen mussen wollen
  konnen starten teilnehmen unterschreiben anschauen ansehen angucken`;

const PARTICLES = list(
  "an aus auf ab ein weg hoch runter raus rein zuruck hin los mit zu um vor zusammen",
);

/** These say as little with any particle, as in "weglegen" and "hochmachen". */
const SEPARABLE = list(`machen stellen legen bringen holen nehmen packen gehen fahren kommen geben
  tragen stecken hangen steigen fullen schalten tun`);

const TIMES = `zeit zuerst erst jetzt heute morgen morgens abend abends mittags nachmittag
  nachmittags vormittag nachts tag woche wochenende minute minuten min sekunden uhr mal einmal
  zweimal nochmal wieder spater taglich halbe montag dienstag mittwoch donnerstag freitag samstag
  sonntag zwei drei vier funf sechs sieben acht neun zehn funfzehn zwanzig dreissig`;

const QUALITIES = `ich du er sie es wir uns bitte sehr mehr etwas alle alles noch auch nur ganz
  bisschen paar allein alleine selbst selber selbststandig zusammen gemeinsam hier oben unten kind
  lange gleich immer schon so viel viele wenig weiter kurz dazu herum darauf drinnen links rechts
  ag`;

const ADJECTIVES = `gut gross klein neu alt frisch sauber schmutzig dreckig warm dick kurz lang
  schnell langsam richtig grundlich ordentlich vorsichtig tief schon eigen erst letzt nachst ander
  rot blau grun gelb weiss schwarz braun gesund frei nass trocken leer voll`;

/** Nouns that say nothing beside another, alone or as the end of a compound. */
const WEAK_HEADS = `stunde unterricht termin besuch training kurs probe ubungen ubung gruppe
  verein ausflug betreuung praktikum fruhdienst spatdienst kopf hals bauch test teile schachtel
  kugel portion packung beine arme rucken finger hof projekt forderung kafig stall wechsel seite
  runde fahrt stuck scheibe sachen zeug kontrolle untersuchung dienst raum ecke platz kiste`;

export const GERMAN: Grammar = {
  determiners: [
    ...list("der die das den dem des sich mich dich dir mir diese diesen jeden jede"),
    ...declined("ein mein dein sein ihr unser", "e en em er"),
  ],
  reflexives: list("sich mich dich dir mir"),
  joins: list("und dann oder aber danach and"),
  links: list(
    "zu zum zur in im ins mit fur furs von vom bei beim am ans aufs um an auf aus uber unter unters durch neben zwischen hinter",
  ),
  compoundLinks: [],
  ownerLinks: list("vom des"),
  putting: { verbs: [], links: [] },
  particles: PARTICLES,
  filler: [
    ...list([LIGHT_VERBS, TIMES, QUALITIES, WEAK_HEADS].join(" ")),
    ...SEPARABLE.flatMap((verb) => ["", ...PARTICLES].map((particle) => particle + verb)),
    ...declined(ADJECTIVES, "e en es er em"),
  ],
  negators: list("nicht kein keine keinen nie ohne"),
  otherStep: list("nach vor vorm wahrend bis wenn bevor nachdem"),
  intransitives: [],
  directions: [],
  slots: list("block tisch"),
  titles: list("herr herrn frau dr tante onkel"),
  names:
    list(`rose wolf anna ben elias emil emma felix finn hanna hannah jonas lea lena leon lina lisa
      luis lukas marie max mia noah paul sophie tim tom`),
  compoundHeads:
    list(`badehose unterhose hose jacke mantel handschuhe hausschuhe schuhe stiefel mutze socken
      pullover pulli kleid saft suppe kuchen torte salat plan brot brotchen joghurt nudeln musik
      milch kekse wurst brei musli pizza rucksack puzzle geschichte buch lied film museum
      hausaufgaben heft stifte kissen schaukel eisenbahn spielzeug impfung schirm bucherei garten
      teller snack mull spiele lieder arzt windel bus gebet feier therapie spaziergang gymnastik
      yoga fest geschenk ${WEAK_HEADS} zeit tag abend`),
  compoundStarts: list("lieblings kinder schul abend morgen nachmittags sonntags sommer winter"),
  numberEndings: pairs("n> en> e> s> er> >n >en"),
  verbEndings: pairs("e>en t>en st>en et>en >en e>n elt>eln ert>ern"),
  irregularVerbs: conjugations(`essen:iss,isst lesen:lies,liest nehmen:nimm,nimmt geben:gib,gibt
    waschen:wascht helfen:hilf,hilft werfen:wirf,wirft sehen:sieh,sieht sprechen:sprich tun:tu`),
  // "Nicht vergessen" becomes a break, so that it negates nothing.
  respellings: [
    ["nicht vergessen", ","],
    ["vergiss nicht", ","],
    ["nach hause", "heim"],
    ["nach drau(ß|ss)en", "draussen"],
  ],
  headLast: false,
  verbLast: true,
};

export const GERMAN_WITHOUT_PICTURE = `wein, bier, rauchen, schlafsack, tablett, eisen, schwindel,
  sandkuchen, hundekuchen, reise nach jerusalem, windhose, alltag, freizeit, mahlzeit,
  feiertag`;
