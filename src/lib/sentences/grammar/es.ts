import type { WordLists } from "./lists";

export const es: WordLists = {
  joins: {
    and: "y | e | y también",
    or: "o | u | ó | o bien",
    but: "pero",
    first: "primero | en primer lugar | para empezar | ahora | antes | antes de/que nada",
    next: "segundo | tercero | al final",
    then: `luego | después | entonces | a continuación | por último | finalmente | más tarde
      después/luego de eso/esto | para terminar | seguido de | enseguida`,
    after: "después/luego de/del | después de que | tras | solo después de/del",
    before: "antes de/del | antes de que",
    when: "cuando | en cuanto | si | una vez que",
    until: "hasta que",
  },
  fixed: `mamá/papá/mami/papi y papá/mamá/papi/mami | abuelo/abuela y abuela/abuelo | sal y pimienta
    la/el abuela/abuelo y el/la abuelo/abuela | jamón y queso | pan y mantequilla/chocolate
    leche y galletas | arroz y frijoles | cuchillo y tenedor | agua y jabón | cortar/recortar y pegar
    frutas/fruta y verduras/verdura | piedra , papel o tijera/tijeras | serpientes y escaleras
    arriba y abajo | inspirar/inhalar y espirar/exhalar | enjuagar y escupir | y media/medio
    truco o trato | hasta luego | besos y abrazos | dr/dra/sr/sra/srta/prof .`,
  leadIns: `tengo/tienes/tiene/tenemos/hay que | debo/debes/debe/debemos | vamos/voy/vas/va a | toca
    necesito/necesitas/necesita/necesitamos que | es hora de/del | quieres | prefieres | te apetece
    qué quieres/prefieres | qué quieres comer/hacer/beber/merendar | elige/elegir/escoge entre
    puedo/puedes/puede/podemos/podrás | por/en la mañana/tarde/noche | hoy | cada día/mañana/noche`,
  subjects: `yo | tú | él | ella | nosotros | mi hijo/hija | el/la niño/niña | por favor | a | quiero
    necesito/necesitas/necesita/necesitamos`,
  offers: "elige | elegir | escoge | escoger | quiero | quiere",
  tails: "por favor | etc | con | para | de",
  verbs: `se me te nos lava lávate lavo lavamos cepilla cepíllate pon ponte pone come como comemos cena
    cenamos desayuna desayunamos bebe toma haz hace hacemos ve va vamos juega jugamos lee leemos recoge
    recogemos guarda respira respiro cuenta cuento pide pido vístete siéntate duerme sal sale salimos
    abraza escucha mira espera seca sécate termina termines acabes`,
  verbEnding:
    /^(?!azucar|lugar|collar|mujer|taller|escolar)\w*(?:ar|er|ir)(?:[smt]e|nos|l[oa]s?)?$/,
  particles: "",
  activities: `almuerzo autobús baño cama casa cena coche cole colegio comida cuento deberes desayuno
    descanso dientes ducha escuela merienda música parque pijama piscina postre recreo siesta tablet
    tableta tarea tele televisión terapia`,
  articles: "el la los las un una unos unas",
  links: "mi mis tu tus su sus a al de del con en para por sin hasta se me te nos",
  headings: `mañana mañanas tarde noche hoy lunes martes miércoles jueves viernes sábado domingo pasos
    cosas ideas plan lista elige cómo visita`,
  titles: "rutina horario agenda opciones",
  feelings: `siento sientes siente enfadado enfadada enfado enojado enojada enojo triste nervioso
    nerviosa miedo frustrado frustrada agobiado agobiada ruido`,
  finished: "termines termine terminado acabes acabe acabado",
  body: "manos cara pelo dientes cuerpo pies",
  company: "con",
  denials: "no nada",
  copulas: "es son",
  atTime: "a las?|sobre las?",
};
