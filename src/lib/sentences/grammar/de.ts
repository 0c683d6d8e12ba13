import type { WordLists } from "./lists";

export const de: WordLists = {
  joins: {
    and: "und | sowie | und auch",
    or: "oder | oder lieber | bzw .",
    but: "aber",
    first: "erst | zuerst | erstens | zunächst | als erstes | erstmal | jetzt | vorher",
    next: "zweitens | drittens | später | am ende",
    then: `dann | danach | anschließend | nachher | hinterher | zuletzt | schließlich | zum schluss
      als nächstes/letztes`,
    after: "nach dem/der/den | nachdem | nachm | erst nach dem/der/den",
    before: "vor dem/der/den | bevor | vorm",
    when: "wenn | sobald | falls | erst wenn",
    until: "solange",
  },
  fixed: `mama/papa/mami/papi und papa/mama/papi/mami | oma/opa und opa/oma | salz und pfeffer
    messer und gabel | brot und butter/käse | obst und gemüse | wasser und seife | milch und kekse
    würstchen/schnitzel und pommes | schneiden/ausschneiden und kleben/aufkleben | ein/ein- und ausatmen
    socken und schuhe anziehen/ausziehen | räuber und gendarm | schere , stein , papier | hin und her
    auf und ab | oben und unten | süßes oder saures | vor der/dem tür/haus/klasse/spiegel/fernseher
    bis später/dann | dr/fr/hr/prof/ca/min .`,
  leadIns: `wir müssen/wollen/werden/können | ich muss/kann/darf | du musst/kannst/darfst/sollst
    er/sie muss/soll/kann/darf | muss | müssen wir | musst/darfst/kannst/willst/möchtest/magst du
    kann/darf/muss ich | willst/möchtest/magst du lieber | was möchtest/willst du | lass uns
    was möchtest/willst du essen/trinken/spielen/machen | gibt es | gibt's | es gibt | zeit für/zum
    wähle zwischen | heute | morgens | abends | am/jeden morgen/abend | entweder | bitte | noch | ab`,
  subjects: "ich | du | er | sie | wir | mein sohn/kind | meine tochter",
  offers: "wähle | wählen | ich möchte/will | lieber",
  tails: "bitte | usw | mit | für | fertig ist/sind",
  verbs: `geh gehe gehst geht putz putze putzt wasch wasche wäscht zieh ziehe zieht iss esse isst trink
    trinke trinkt mach mache macht räum räume räumt spiel spiele spielt lies lese liest atme zähle nimm
    nehme nimmt pack packe packt setz setze hol hole holt tun`,
  verbEnding:
    /^(?!socken|kuchen|garten|kindergarten|hausaufgaben|nudeln|sachen|\w+chen$(?<!machen|waschen|duschen|kochen|suchen|wischen|sprechen|rutschen))\w{2,}(?:en|ern|eln)$/,
  verbLast: true,
  particles: "an aus auf zu weg",
  activities: `abendbrot abendessen auto bad bett bus dusche essen fernsehen frühstück geschichte
    hausaufgaben kindergarten kita klo mittagessen mittagsschlaf musik nachtisch park pause schlafanzug
    schule snack spielplatz sport tablet toilette zähne`,
  articles: "der die das den ein eine einen",
  links: `mein meine dein deine sein seine ihr ihre dem einem einer zu zum zur mit in im ins am an auf
    aufs für von vom bei beim bis nach`,
  headings: `morgen morgens abend abends heute montag dienstag mittwoch donnerstag freitag samstag
    sonntag schritte dinge ideen plan liste wähle wie besuch`,
  titles: "routine morgenroutine abendroutine ablauf tagesplan tagesablauf stundenplan auswahl",
  feelings: "fühle fühlst wütend sauer traurig angst ängstlich nervös überfordert gestresst laut",
  finished: "fertig erledigt",
  body: "hände gesicht haare zähne füße",
  company: "mit",
  denials: "kein keine",
  copulas: "ist sind",
  atTime: "um|gegen|ab|von",
};
