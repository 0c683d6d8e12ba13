import type { Grammar } from "../search/lexicon";
import { list, pairs } from "./grammar";

export const SPANISH: Grammar = {
  determiners: list("el la los las un una unos mi mis tu tus su sus nuestro nuestra me te se nos"),
  joins: list("y e o luego pero and"),
  links: list("a al de del en con para por sin hasta desde sobre"),
  particles: [],
  filler: list(`ir vamos voy va vas hacer hago haz hace hacemos poner ponerse ponte ponerme ponerte
    pongo pon tomar toma tomo coger usar ver dar darse tener tengo quiero necesito estoy esta es son
    siento hora rato tiempo primero ahora hoy manana tarde noche minutos favor muy bien mas poco todo
    yo que hay toca clase sesion cita visitar visita preparar lunes martes miercoles jueves viernes
    sabado domingo grande pequeno nuevo limpio limpia dos tres cinco diez decir ensenar mostrar llevar
    meter sacar subir bajar entrar salir volver llegar buscar quitar quitarse guardar echar echarse
    tocar cambiar abrir cerrar apagar encender terminar empezar practicar pedir limpios limpias solo sola
    llenar colgar dejar acabar entrenamiento`),
  negators: list("no nunca sin nada"),
  otherStep: list("despues antes durante"),
  titles: list("sr sra senor senora dr dra tio tia"),
  names: list("rosa sol luna leo leon mar paloma"),
  compoundHeads: [],
  numberEndings: pairs("s> es> ces>z >s >es"),
  verbEndings: pairs(`arse>ar arme>ar arte>ar arnos>ar ate>ar ando>ar amos>ar an>ar as>ar a>ar o>ar
    erse>er erme>er erte>er ete>er iendo>er emos>er e>er o>er irse>ir irme>ir irte>ir ete>ir
    iendo>ir imos>ir e>ir o>ir`),
  respellings: pairs("papá>papi té>tee uña>unas"),
  headLast: false,
};

export const FRENCH: Grammar = {
  determiners: list(
    "le la les l un une des du mon ma mes ton ta tes son sa ses notre nos votre vos se s me m te t",
  ),
  joins: list("et puis ou mais ensuite and"),
  links: list("a au aux de d en dans avec pour sur sous chez par vers"),
  particles: [],
  filler: list(`aller va vais allons faire fais fait mettre mets met prendre prends prend utiliser
    voir avoir ai as suis es est sens veux besoin je j tu il elle on nous c ce heure temps moment
    abord maintenant aujourdhui matin soir midi minutes plait tres bien plus peu tout cours seance
    rendez vous rdv visite preparer enfiler lundi mardi mercredi jeudi vendredi samedi dimanche grand
    grande petit petite propre deux trois cinq dix dire montrer donner chercher monter descendre entrer
    sortir retourner arriver partir enlever changer ouvrir fermer eteindre allumer finir commencer
    demander passer vider propres seul seule
    remplir poser apprendre petits petites entrainement`),
  negators: list("pas ne n non jamais sans"),
  otherStep: list("apres avant pendant"),
  titles: list("mme monsieur madame dr tata tonton"),
  names: list("rose pierre olive prune"),
  compoundHeads: [],
  numberEndings: pairs("s> x> aux>al >s >x"),
  verbEndings: pairs("e>er es>er ez>er ons>er ent>er is>ir it>ir s>re"),
  respellings: pairs("maïs>maiis thé>thee dé>dee"),
  headLast: false,
};

export const GERMAN: Grammar = {
  determiners: list(`der die das den dem des ein eine einen einem einer mein meine meinen dein deine
    deinen sein seine ihre sich mich dich dir mir`),
  joins: list("und dann oder aber danach and"),
  links: list("zu zum zur in im ins mit fur von vom bei beim am ans aufs um"),
  particles: list("an aus auf ab ein weg hoch runter"),
  filler:
    list(`gehen geh gehe geht machen mach mache macht nehmen nimm nehme holen benutzen haben habe
    hab hat bin bist ist sind fuhle will mochte brauche ich du er sie es wir zeit zuerst erst jetzt
    heute morgen morgens abend abends mittags minuten uhr bitte sehr gut mehr etwas alle alles noch mal
    stunde unterricht termin besuchen besuch fahren kommen montag dienstag mittwoch donnerstag freitag
    samstag sonntag gross grosse kleine neue frische zwei drei funf zehn sagen zeigen geben steigen stellen
    legen bringen abholen packen uben aufsetzen anmachen ausmachen einschalten ausschalten wegraumen
    zuruck grundlich richtig allein alleine saubere training kurs abstellen rausholen
    auffullen wegbringen einpacken auspacken anfangen`),
  negators: list("nicht kein keine keinen nie ohne"),
  otherStep: list("nach vor wahrend bis wenn"),
  titles: list("herr frau dr tante onkel"),
  names: list("rose wolf"),
  compoundHeads: list(`hose jacke handschuhe schuhe stiefel mutze socken pullover saft suppe kuchen
    salat plan brot brotchen joghurt nudeln musik training unterricht termin stunde kurs zeit besuch`),
  numberEndings: pairs("n> en> e> s> er> >n >en >e"),
  verbEndings: pairs("e>en t>en st>en et>en >en e>n t>n"),
  respellings: [],
  headLast: false,
};

export const PORTUGUESE: Grammar = {
  determiners: list(
    "o a os as um uma uns umas meu minha meus minhas teu tua seu sua seus suas se me te",
  ),
  joins: list("e ou mas entao and"),
  links: list("ao aos de do da dos das em no na nos nas com para pra pro por pelo pela ate"),
  particles: [],
  filler:
    list(`ir vamos vou vai fazer faz faco colocar coloca botar tomar toma pegar usar ver dar ter
    tenho quero preciso estou esta sinto hora horas tempo primeiro agora hoje manha tarde noite minutos
    favor muito bem mais pouco tudo eu que aula sessao consulta visitar visita preparar segunda terca
    quarta quinta sexta sabado domingo grande pequeno novo limpo limpa dois tres cinco dez dizer mostrar levar buscar entrar sair
    subir descer voltar chegar tirar guardar trocar passar abrir fechar ligar desligar tocar terminar
    comecar pedir limpos limpas sozinho sozinha encher pendurar deixar treino`),
  negators: list("nao nunca sem nada"),
  otherStep: list("depois antes durante"),
  titles: list("sr sra dona dr dra tio tia"),
  names: list("rosa sol lua leo"),
  compoundHeads: [],
  numberEndings: pairs("s> es> oes>ao aes>ao is>l ns>m >s >es"),
  verbEndings: pairs(
    "ando>ar amos>ar am>ar a>ar o>ar e>ar endo>er emos>er e>er o>er indo>ir e>ir o>ir",
  ),
  respellings: pairs("avô>avoo vovô>vovoo cocô>cocoo"),
  headLast: false,
};
