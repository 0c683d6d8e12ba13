import type { WordLists } from "./lists";

export const fr: WordLists = {
  joins: {
    and: "et | et aussi",
    or: "ou | ou bien/alors",
    but: "mais",
    first:
      "d'abord | dabord | tout d'abord | en premier | premièrement | pour commencer | maintenant",
    next: "deuxièmement | en dernier | à la fin",
    then: `puis | ensuite | enfin | alors | après ça/cela/ca | pour finir/terminer | finalement
      plus tard | suivi/suivie de/du`,
    after: "après | après avoir/être/que/qu'/s'être | juste/seulement après",
    before: "avant | avant de/d'/que/qu' | juste avant",
    when: "quand | lorsque | si | dès que/qu' | une fois que/qu'",
    until: "tant que/qu'",
  },
  fixed: `papa/maman et maman/papa | papi/papy/mamie/mamy et mamie/mamy/papi/papy | sel et poivre
    pain et beurre/confiture/chocolat | jambon et fromage | fruits et légumes | eau et savon
    couteau et fourchette | découper/couper et coller | rincer et cracher | inspirer et expirer
    inspire et expire | et demi/demie | pierre , feuille/papier , ciseaux | serpents et échelles
    après midi | en avant | haut et bas | dr/m/mme/mlle .`,
  leadIns: `il faut | il faut que/qu' | on doit/va/peut | je/tu dois/vais/vas/peux/pourras
    il/elle doit/va/peut | doit | nous devons/allons/pouvons | c'est l'heure de/du/d'/des | c'est
    tu veux/préfères | veux-tu | préfères-tu | est-ce que tu veux | que veux-tu | tu veux quoi
    choisis/choisir/choix entre | le/ce matin/soir | aujourd'hui | chaque matin/soir/jour | soit`,
  subjects: "je | j' | tu | il | elle | on | nous | mon fils/enfant | ma fille",
  offers: "choisis | choisir | je veux | au choix",
  tails: "s'il te/vous plaît | stp | svp | etc | avec | pour | est/sont fini/finis/finie/terminé",
  verbs: `se s' me m' te t' lave brosse mets met mange bois boit prends prend fais fait va vais vas joue
    lis lit range respire compte demande regarde écoute dors dort sors sort enlève attends habille-toi
    lave-toi brosse-toi assieds-toi lire boire faire mettre prendre dire écrire attendre descendre
    peindre éteindre suivre`,
  verbEnding:
    /^(?!cahier|papier|panier|soir|hier|mer$|atelier|evier|tablier|hamburger)\w{2,}(?:er|ir)$/,
  particles: "",
  activities: `bain bus cantine coucher déjeuner dents dessert devoirs dîner dodo douche école goûter
    histoire lit maison musique parc pause petit-déjeuner pipi piscine pyjama récré récréation repas
    sieste souper tablette télé télévision toilettes voiture`,
  articles: "le la les l' un une des du",
  links:
    "mon ma mes ton ta tes son sa ses à au aux de d' avec en dans pour sur chez se s' me te petit",
  headings: `matin soir journée aujourd'hui lundi mardi mercredi jeudi vendredi samedi dimanche étapes
    choses idées liste choisis comment visite`,
  titles: "routine programme planning rituel choix options",
  feelings:
    "sens sent colère fâché fâchée énervé énervée triste peur inquiet inquiète stressé bruit",
  finished: "fini finis finie terminé terminés",
  body: "mains visage cheveux dents corps pieds",
  company: "avec",
  denials: "pas",
  copulas: "est sont",
  atTime: "(?:[àa]|vers|de)(?= \\d\\d? ?[h:])",
};
