/** key | Spanish | French | German | Portuguese */
export const HOME = `
wake-up | despertar, =levantar, despierta, !buenos días, levantar de cama, levantarse, levántate, me levanto, salir de cama | réveiller, =lever, =lève, =debout, =réveil, sortir lit, se lever, me lève, lève-toi, sortir du lit | aufstehen, aufwachen, wecken, steh auf, !guten morgen, wach werden, aus bett | acordar, =levantar, despertar, !bom dia, levantar/sair da cama, levantar-se
alarm-clock | despertador, poner alarma | mettre réveil, éteindre/arrêter/régler réveil, réveil sonne | wecker | despertador, colocar alarme
open-curtains | cortinas, abrir cortinas, persiana, subir/levantar persiana, correr/cerrar/descorrer cortinas | rideaux, ouvrir rideaux, volets, tirer/fermer rideaux/volets | vorhänge, vorhang, gardinen, rollladen, rollo, jalousie, vorhänge aufziehen, rollladen/rollo hochziehen, vorhänge zuziehen/aufmachen/zumachen | cortinas, abrir cortinas, persiana, fechar cortinas
make-bed | hacer/haz/tender/hago cama, sábanas, estirar/arreglar cama, estirar sábanas/edredón | faire/fais lit, draps, tirer/remettre couette | bett machen, bett beziehen, bettwäsche, bettenmachen, betten machen, bettdecke aufschütteln | fazer/arrumar cama, lençol, lençóis, forrar cama, esticar lençol/cama
morning | amanecer | !matin | sonnenaufgang | amanhecer
bedtime-story | cuento de buenas noches, cuento para dormir, cuento antes de dormir | histoire du soir | gutenachtgeschichte, gute nacht geschichte, einschlafgeschichte | história para dormir, história de ninar
sleep | dormir, duerme, acostar, a cama, buenas noches, ir a cama, hora de dormir, pijamada, fiesta de pijamas | dormir, dors, dodo, coucher, au lit, bonne nuit, aller au lit, soirée pyjama | schlafen, ins/zu bett, schlafenszeit, gute nacht, einschlafen, bettzeit, ins bett gehen/legen, schlafen gehen, übernachten, übernachtung, schlafengehen | dormir, =deitar, para/pra cama, boa noite, nanar, ir para cama, ninar, hora de dormir, deitar na cama, ir deitar, festa do pijama
nap | siesta, dormir siesta | sieste | mittagsschlaf, nickerchen, mittagsruhe, mittagsschläfchen, mittagspause | sesta, soneca, cochilo, dormir sesta, soninho
bed | cama, dormitorio, =habitación, =cuarto, =recámara, cuna | =lit, =chambre, dans lit | bett, schlafzimmer, kinderzimmer, =zimmer | cama, =quarto, berço
wardrobe | ~armario, ~ropero, ~clóset | ~armoire, ~penderie | kleiderschrank | guarda-roupa, ~roupeiro
drawers | cómoda, cajonera | =commode | kommode | cômoda, gaveteiro
pillow | almohada, cojín | oreiller, coussin | kissen, kopfkissen | almofada, travesseiro
dummy | chupete, chupón | tétine, tototte | schnuller, nuckel | chupeta, chucha
lights-off | apagar luz, luz apagada, luces fuera | éteindre/éteins lumière, lumière éteinte | licht aus/ausmachen/ausschalten | apagar/desligar luz, luz apagada
lights-on | encender/prender/enciende luz, =luz, luz encendida | allumer lumière, =lumière, lumière allumée | licht an/anmachen, =licht | acender/ligar luz, =luz, luz acesa
lamp | lámpara, lamparita, luz de noche | lampe, veilleuse | lampe, nachtlicht | abajur, candeeiro, luminária, luz de presença
night | !noche, =luna | !nuit, =lune | =nacht, =mond | !noite, =lua
evening | atardecer | coucher de/du soleil | sonnenuntergang | pôr do sol
home | ~casa, volver a casa, vuelta a casa | ~maison, ~rentrer, rentrer à maison | zuhause, zu hause, heim, heimgehen, ~haus, heimweg, heimfahren, heimkommen, daheim | ~casa, voltar para casa
door | ~puerta, llamar a puerta | ~porte | ~tür, ~haustür | ~porta
stairs | ~escaleras | ~escalier | ~treppe | ~escadas
window | ~ventana | ~fenêtre, aérer | ~fenster, lüften | ~janela
sofa | ~sofá, ~salón | ~canapé, ~salon | ~sofa, ~couch, ~wohnzimmer | ~sofá, sala de estar
chair | ~silla, trona | ~chaise, chaise haute | ~stuhl, hochstuhl | ~cadeira, cadeirão
step-stool | taburete, banquito, escabel | marchepied, marche-pied, tabouret | tritthocker, hocker, trittschemel | banquinho, escadinha
table | ~mesa | ~table | ~tisch | ~mesa
key | llaves | clés, clefs | schlüssel | chaves
lock | candado, cerrar con llave | cadenas, fermer à clé | abschließen, zusperren | cadeado, trancar
clock | ~reloj | horloge, lire heure | !uhr, uhr lesen | ~relógio
mirror | espejo | miroir, regarder dans glace | spiegel | espelho
torch | linterna | lampe de poche, lampe torche | taschenlampe | lanterna
candle | =vela | bougie | kerze | =vela
charger | cargador, =cargar, cargar tablet/móvil/celular/teléfono | chargeur, =charger, recharger, charger tablette/téléphone/portable | ladegerät, ladekabel, aufladen, handy/tablet/akku laden/aufladen, =laden | carregador, =carregar, carregar tablet/celular/telemóvel
plug | enchufe, enchufar | =prise, brancher | stecker, steckdose | tomada
battery | =pilas, batería del móvil | =piles | batterie, akku | =pilhas
phone | móvil, celular, ~teléfono, whatsapp, mandar/enviar mensaje | =portable, smartphone, ~téléphone, sms, texto, envoyer message | handy, smartphone, ~telefon, whatsapp, nachricht schicken/schreiben | telemóvel, celular, ~telefone, whatsapp, mandar/enviar mensagem
phone-off | apagar móvil/celular/teléfono | éteindre téléphone/portable | handy aus/ausmachen/ausschalten | desligar celular/telemóvel
phone-call | llamar, llamada, videollamada, llamar por teléfono, hablar por teléfono | appeler, téléphoner, visio, facetime | anrufen, telefonieren, videoanruf, facetime | telefonar, ligar para/pra, videochamada, chamada de vídeo, falar ao/no telefone
radio | radio, audiolibro | radio, livre audio, lunii | radio, hörspiel, hörbuch, toniebox, tonie, tonies, tonie hören | rádio, audiolivro
lift | ascensor, elevador | ascenseur | aufzug, fahrstuhl | elevador
picture-frame | | =cadre | bilderrahmen | porta-retrato, moldura
`;
