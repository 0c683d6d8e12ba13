import type { Grammar } from "../search/lexicon";
import { conjugations, declined, list, pairs } from "./grammar";

const LIGHT_VERBS = `ir hacer poner tomar coger agarrar usar ver dar tener querer necesitar estar
  ser voy va vas vamos hago haz hace hacemos ponerse ponte ponerme ponerte pongo pon toma tomo
  darse tengo quiero necesito estoy esta es son siento hay toca visitar preparar decir ensenar
  mostrar llevar traer meter sacar subir bajar entrar salir volver regresar llegar venir buscar
  quitar quitarse guardar echar echarse tocar cambiar abrir cerrar apagar encender prender
  terminar empezar comenzar practicar pedir llenar rellenar vaciar colgar dejar acabar colocar
  limpiar revisar comprobar repasar aprender montar probar pelar servir calentar devolver entregar
  acompanar cuidar recordar acordar olvidar intentar poder deber quedar seguir pasar abrochar
  desabrochar atar aplicar organizar acomodar alistar armar utilizar disfrutar asistir participar
  completar repartir untar viene vienen tirar cortar partir cepillar frotar aclarar mojar sujetar
  reparar arreglar emparejar recoge suene suena empujar recargar acariciar ensayar pulsar sacudir
  clasificar mezclar batir remover escurrir enchufar coloca sostener mantener soltar recibir
  mandar enviar prestar conseguir ganar encontrar quedarse irse acercar apartar retirar reponer
  decorar envolver mover apuntar firmar buscarme`;

const TIMES = `hora rato ratito tiempo momento ahora hoy manana tarde noche mediodia dia semana
  finde minutos minuto min segundos vez veces temprano pronto ya siempre lunes martes miercoles
  jueves viernes sabado domingo uno dos tres cuatro cinco seis siete ocho nueve diez once doce
  quince veinte treinta media`;

const QUALITIES = `favor muy bien mas yo que le les lo mismo despacio despacito cuidado tambien
  aqui alli grande libre especial caliente suave fuerte diario escolar infantil familiar semanal
  individual azul verde rosa gris marron primer mejor casi porfa ti nosotros cuanto poquito
  poquita demasiado mitad suavemente lentamente tranquilamente correctamente rapidamente
  nuevamente mientras fuera afuera adentro atras adelante delante cerca menos bastante algo algun
  alguna cual como donde normal autonomia pasos paso`;

const ADJECTIVES = `poco todo mucho otro primero ultimo pequeno nuevo viejo limpio sucio solo
  solito juntos juntas favorito preferido rapido largo corto rojo amarillo blanco negro morado
  bueno rico sano fresco tibio templado propio derecho izquierdo lento profundo hondo sentado nino
  mojado seco frio lleno vacio bonito entero correcto adecuado quieto callado listo cargado
  pequenito mediano gordo fino comodo deportivo`;

/** Nouns that say nothing beside another, as in "clase de piano". */
const WEAK_HEADS = `clase sesion cita visita entrenamiento entreno taller actividad extraescolar
  partido ensayo rutina revision consulta rincon trozo pieza rebanada loncha cosas caja bote
  paquete viaje grupo curso sitio lugar zona sala control ejercicios practica excursion salida
  llegada entrada vuelta ida tanda boton cabeza garganta barriga cuello partida envase academia
  piernas brazos espalda dedos rodillas lados verano primavera obra proyecto cuerpo festival bolsa
  tapa jaula funda cambio hoja encargado`;

export const SPANISH: Grammar = {
  determiners: list(`el la los las un una unos unas mi mis tu tus su sus nuestro nuestra este
    estos estas ese esa cada me te se nos`),
  reflexives: list("me te se nos"),
  joins: list("y e o luego pero and"),
  links: list(
    "a al de del en con para por hasta desde sobre hacia dentro encima debajo entre detras junto contra",
  ),
  compoundLinks: ["de"],
  ownerLinks: ["del"],
  putting: { verbs: list("poner ponte pongo pon"), links: list("en sobre debajo encima dentro") },
  particles: [],
  filler: [
    ...list([LIGHT_VERBS, TIMES, QUALITIES, WEAK_HEADS].join(" ")),
    ...declined(ADJECTIVES, "a os as"),
  ],
  negators: list("no nunca sin nada ni prohibido"),
  otherStep: list("despues antes durante cuando mientras tras"),
  intransitives: list("correr corre saltar salta parar descansar descansa"),
  directions: [],
  slots: list("bloque mesa"),
  titles: list("sr sra senor senora dr dra don dona tio tia seno miss"),
  names:
    list(`rosa sol luna leo leon mar paloma ana carlos carmen daniel diego elena hugo javier juan
      laura lucas lucia luis marcos maria marta martin martina mateo pablo paula pedro sara sofia`),
  compoundHeads: [],
  compoundStarts: [],
  numberEndings: pairs("s> es> ces>z >s >es ito>o ita>a itos>os itas>as"),
  verbEndings:
    pairs(`arse>ar arme>ar arte>ar arnos>ar arle>ar arlo>ar arla>ar ate>ar ando>ar amos>ar an>ar
      as>ar a>ar o>ar erse>er erme>er erte>er ernos>er erle>er ete>er iendo>er emos>er en>er e>er
      o>er irse>ir irme>ir irte>ir irnos>ir ete>ir iendo>ir imos>ir e>ir o>ir`),
  irregularVerbs:
    conjugations(`poner:pon,ponte,pongo,ponle hacer:haz,hago ir:voy,va,vas,vamos,ve,vete
      dar:da,doy,dale,darle,darme,date,damos ver:veo,vemos salir:sal,salgo decir:di,digo
      tener:tiene,tengo vestir:viste,visto,vistete despertar:despierta,despierto,despiertate
      dormir:duerme,duermo,duermete acostar:acuesta,acuesto,acuestate sentar:sienta,sientate
      jugar:juega,juegan cerrar:cierra,cierro encender:enciende,enciendo colgar:cuelga,cuelgo
      volver:vuelve,vuelvo recoger:recojo coger:cojo merendar:meriendo almorzar:almuerza
      regar:riega,riego fregar:friega,friego tender:tiende,tiendo pedir:pide,pido
      elegir:elige,elijo contar:cuenta probar:prueba calentar:calienta sonar:suenate
      apretar:aprieta servir:sirve recordar:recuerda despedir:despide,despidete traer:traigo`),
  // "No olvides" becomes a break, so that it negates nothing.
  respellings: pairs("papá>papi té>tee uña>unhas uñas>unhas olvides>, olvidar>, olvidarse>,"),
  headLast: false,
  verbLast: false,
};

export const SPANISH_WITHOUT_PICTURE = `vino, cerveza, fumar, saco de dormir, lentillas, tomar
  pelo, baño de sol, diente de ajo/león, ratoncito pérez, bolsa de agua caliente, mal tiempo,
  tiempo fuera, pasta de sal, hacer caso, cortina de ducha, gorro de ducha,
  sillas musicales, dar vuelta a hoja`;
