import type { Grammar } from "../search/lexicon";
import { conjugations, declined, list, pairs } from "./grammar";

const LIGHT_VERBS = `aller va vais vas allons faire fais fait mettre mets met remettre prendre
  prends prend utiliser voir avoir ai as etre suis es est sens veux peux dois faut besoin preparer
  enfiler dire montrer donner chercher monter descendre entrer sortir retourner revenir venir
  arriver partir enlever retirer changer ouvrir fermer eteindre allumer finir terminer commencer
  demander passer vider remplir poser deposer apprendre apporter emporter emmener amener rapporter
  ramener rendre porter nettoyer verifier essayer eplucher servir chauffer rechauffer verser
  attacher accrocher rester recuperer ramasser accompagner occuper installer appliquer continuer
  visiter participer entrainer garder laisser reviser suivre distribuer trouver rejoindre beurrer
  brosser frotter mouiller tenir reprendre reparer decorer vient viennent trier melanger battre
  remuer casser recevoir envoyer preter emprunter gagner redonner deplacer saisir attraper lacher
  recommencer profiter frapper sonner lancer pousser caresser glisser allonger cueillir repeter
  tirer secouer appuyer etaler emballer couper signer boutonner noter`;

const TIMES = `heure temps moment abord maintenant aujourdhui demain matin soir midi aprem jour
  journee matinee nuit soiree semaine minute minutes min secondes fois demi demie quart tot tard
  toujours lundi mardi mercredi jeudi vendredi samedi dimanche deux trois quatre cinq six sept
  huit neuf dix onze douze quinze vingt trente`;

const QUALITIES = `je j tu il elle on nous vous c ce ca y moi toi lui qui que qu plait stp svp
  tres bien plus peu tous doucement lentement vite tranquillement correctement proprement
  calmement sagement sec seche rapidement soigneusement gentiment trop comme vraiment fort moins
  assez beaucoup dedans dessus quel quelle comment autonomie facile quotidien quotidienne long
  longue confortable vide ensemble aussi ici propre sale libre rouge jaune rose blanc blanche bon
  bonne beau belle nouveau nouvelle gros grosse tiede frais scolaire premier premiere dernier
  derniere autre meme gauche quelques enfant`;

const ADJECTIVES = `tout grand petit seul prefere bleu vert noir gris violet droit special profond
  mouille plein entier joli`;

/** Nouns that say nothing beside another, as in "cours de piano". */
const WEAK_HEADS = `cours seance rendez rdv visite entrainement atelier activite match repetition
  routine rituel consultation controle morceau tranche part affaires boite paquet trajet groupe
  club stage place salle lecon exercices espace depart retour arrivee sortie partie tour coup
  excursion cage couvercle housse changement lavage ligne page responsable passage etape tete
  gorge ventre cou domicile exercice jambes bras dos doigts genoux cotes ete printemps piece
  projet corps week end weekend coin spectacle initiation decouverte`;

export const FRENCH: Grammar = {
  determiners:
    list(`le la les l un une des du mon ma mes ton ta tes son sa ses notre nos votre vos leur
      leurs cet cette ces chaque se s me m te t`),
  reflexives: list("se s me m te t"),
  joins: list("et puis ou mais ensuite and"),
  links: list(
    "a au aux de d en dans avec pour sur sous chez par vers devant derriere entre autour contre jusqua jusquau",
  ),
  compoundLinks: list("de d a"),
  ownerLinks: list("du des"),
  putting: { verbs: list("mettre mets"), links: list("dans sur sous au") },
  particles: [],
  filler: [
    ...list([LIGHT_VERBS, TIMES, QUALITIES, WEAK_HEADS].join(" ")),
    ...declined(ADJECTIVES, "e s es"),
  ],
  negators: list("pas ne n non jamais sans interdit"),
  otherStep: list("apres avant pendant quand lorsque si"),
  intransitives: list("gouter goute sauter saute arreter arrete reposer repose balancer"),
  directions: [],
  slots: list("bloc table"),
  titles: list("mme monsieur madame dr tata tonton"),
  names:
    list(`rose pierre olive prune alice arthur camille chloe emma gabriel hugo ines jade jules lea
      leo lina louis louise lucas manon marie nathan noah paul sophie theo tom zoe`),
  compoundHeads: [],
  compoundStarts: [],
  numberEndings: pairs("s> x> aux>al >s >x"),
  verbEndings: pairs(`e>er es>er ez>er ons>er eons>er ent>er is>ir it>ir issons>ir s>re ez>re
    ons>re d>dre oie>oyer uie>uyer aie>ayer`),
  irregularVerbs: conjugations(`mettre:mets,met faire:fais,fait,faisons,faites aller:va,vais,vas
    prendre:prends,prend,prenez,prenons boire:bois,boit,buvez lire:lis,lit,lisez dire:dis,dit
    ecrire:ecris,ecrit dormir:dors,dort sortir:sors,sort partir:pars ouvrir:ouvre,ouvrez
    eteindre:eteins,eteint peindre:peins,peint asseoir:assieds,assois,assied,assoit,assoir,asseyez
    tenir:tiens,tient venir:viens,vient courir:court appeler:appelle jeter:jette voir:vois
    servir:sers`),
  // "N'oublie pas" is read by its object, and "après-midi" follows no other step.
  respellings: [
    ...pairs("maïs>maiis thé>thee dé>dee pâté>patee marché>marchee après-midi>aprem"),
    ["n.oublie pas", ","],
    ["ne pas oublier", ","],
  ],
  headLast: false,
  verbLast: false,
};

export const FRENCH_WITHOUT_PICTURE = `vin, bière, fumer, sac de couchage, petite souris, chat
  perché, chaises musicales, rideau de douche, au coin, quartier libre, faire tête, main courante,
  coup de soleil, mettre/enlever lentilles, lentilles de contact, bain de soleil`;
