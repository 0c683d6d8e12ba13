/** key | Spanish | French | German | Portuguese */
export const OUT_AND_ABOUT = `
school | ~escuela, ~colegio, ~cole, guardería | ~école, crèche, maternelle, collège, garderie, centre de loisirs, périscolaire | ~schule, kindergarten, kita, hort | ~escola, creche, ~colégio
classroom | aula, =clase | =classe | klassenzimmer, =klasse, =unterricht | sala de aula, =aula, entrar na sala, voltar para sala
circle-time | asamblea, corro | regroupement | morgenkreis, sitzkreis, stuhlkreis | roda, rodinha
line-up | fila, en cola, hacer cola | =rang, en rang, faire queue, file d'attente, dans file/queue | anstellen, aufstellen, in schlange, schlange stehen | fila
assembly | salón de actos | assemblée, rassemblement | schulversammlung, aula | assembleia
raise-hand | levantar mano | lever/lève main/doigt | melden, hand heben | levantar mão
sit-down | =sentar, =siéntate, sentar/siéntate en silla, =sentarse | =asseoir, =assis, =assieds, asseoir/assieds sur chaise | hinsetzen, =setzen, =sitzen, stuhl setzen/sitzen | =sentar, sentar na cadeira
listen | ~escuchar | ~écouter | zuhören, ~hören | ~ouvir, ~escutar
desk-work | trabajo en mesa, pupitre, ficha | travail à table, =bureau, fiche | schreibtisch, arbeitsblatt, stillarbeit | trabalho de mesa, =atividade
homework | deberes, tarea, estudiar | devoirs, leçons, étudier | hausaufgaben, lernen | dever/lição/trabalhos de casa, tpc, estudar, tarefa, =dever, =lição
read | leer, lectura, cuento, libro, poesía | lire, lis, lecture, histoire, livre, poésie | lesen, lies, vorlesen, geschichte, buch, gedicht | ler, leitura, história, livro, poesia, gibi
library | biblioteca | bibliothèque, médiathèque | bücherei, bibliothek | biblioteca
write | escribir, escritura, caligrafía, redacción | écrire, écris, écriture, graphisme, rédaction | schreiben, schwungübungen, aufsatz, diktat | escrever, escrita, caligrafia, redação, ditado
phonics | letras, abecedario, =lengua | lettres, alphabet, dictée, =français | buchstaben, abc, =deutsch | letras, alfabeto, =português
maths | matemáticas, mates | maths, mathématiques, calcul | mathe, mathematik, rechnen | matemática
science | ciencias | sciences | sachkunde, sachunterricht | ciências
languages | inglés, idiomas | anglais | englisch | inglês
draw | dibujar, colorear, dibujo | dessiner, colorier, dessin, coloriage | malen, zeichnen, ausmalen | desenhar, colorir, desenho
paint | pintar, pintura | peindre, peinture | tuschen, wasserfarben | pintar, pintura
art | arte, plástica | arts plastiques, =art | kunst | arte
cut-and-glue | recortar, manualidades, =pegar | découper, coller, bricolage, découpage | basteln, ausschneiden, kleben | recortar, colar
glue | pegamento | colle | kleber, klebestift | cola
music | música | musique | musik | música
sing | cantar, canción | chanter, chanson, comptine, chorale | singen, lied, chor | cantar, canção
exercise | educación física, gimnasia, ejercicio, deporte, gimnasio, psicomotricidad, comba, =saltar | sport, gym, gymnastique, eps, motricité, psychomotricité, psychomotricien, psychomotricienne, corde à sauter, =sauter | sport, turnen, bewegung, kinderturnen, seilspringen, psychomotorik, =hüpfen | educação física, ginástica, exercício, academia, psicomotricidade, pular corda, =pular
playground | recreo, patio, tobogán, parque infantil | récréation, récré, toboggan, aire de jeux, ~dehors, cour | spielplatz, rutsche, hofpause, ~draußen, schulhof, klettergerüst | recreio, parquinho, escorrega, escorregador, pátio, playground
use-computer | ordenador, computadora, informática | ordinateur, ordi, informatique | computer, pc | computador, informática
books | libros | livres | bücher | livros
pencil | lápiz, estuche | crayon, trousse | bleistift, stift, mäppchen, federtasche | lápis, estojo
notebook | cuaderno, libreta, agenda | cahier, carnet | heft | caderno, agenda
scissors | tijeras | ciseaux | schere | tesoura
paper | =papel, folio | =papier, feuille de papier | =papier | =papel
geography | geografía, sociales | géographie | erdkunde, geografie | geografia
drama | teatro | théâtre | theater | teatro
swim | nadar, natación | nager, natation | schwimmen, schwimmunterricht, schwimmkurs | nadar, natação
swimming-pool | piscina, alberca | piscine | schwimmbad, freibad, hallenbad | piscina
ride-bike | bici, montar/andar en bici/bicicleta, triciclo | vélo, draisienne, tricycle | radfahren, fahrradfahren, fahrrad/rad fahren, laufrad, dreirad | andar de bicicleta, pedalar, triciclo
bike-helmet | casco | casque de vélo | helm, fahrradhelm | capacete
scooter | patinete | trottinette | roller | trotinete, patinete
run | correr | courir, =course | rennen, laufen, joggen | correr, corrida
football | fútbol | foot, football | fußball | futebol
basketball | baloncesto, básquet | basket, basketball | basketball | basquete, basquetebol
tennis | tenis, pádel | tennis | tennis | jogar tênis, aula de tênis
volleyball | voleibol, vóley | volley | volleyball | vôlei, voleibol
martial-arts | kárate, judo, taekwondo | judo, karaté | judo, karate | judô, caratê, capoeira, jiu-jitsu
ballet | ballet | ballet, danse classique | ballett | balé, ballet
horse | caballo, equitación, equinoterapia | cheval, poney, équitation, équithérapie | pferd, reiten, pony, reittherapie | cavalo, equitação, equoterapia
piano | piano | piano | klavier | piano
all-done | ~terminado, ~acabado, se acabó, =fin, =listo | ~fini, ~terminé | ~fertig, geschafft | ~acabou, ~terminei, =pronto, =fim
wait | ~esperar | ~attendre, patienter | ~warten | ~esperar, aguardar
ask-help | ayuda, =ayudar | aide, =aider | hilfe, =helfen | ajuda, =ajudar
take-turns | turno, compartir | chacun tour, mon/ton tour, partager | abwechseln, teilen, =dran | minha/sua/tua vez, partilhar, compartilhar, revezar
wave-goodbye | adiós, despedir | au revoir | tschüss, verabschieden, winken | tchau, adeus, despedir
wave-hello | hola, saludar | bonjour, salut | hallo, begrüßen | olá, oi
think | ~pensar | ~penser, réfléchir | nachdenken, ~denken | ~pensar
yes | !sí | !oui | !ja | !sim
no | !no | !non | !nein | !não
stop | =parar, =stop | =stop, =arrêter | =stopp, =halt | =parar, =pare
more | !más | !encore | !mehr | !mais
thank-you | gracias | merci | danke | obrigado, obrigada
star | estrella, premio | étoile, récompense | stern, belohnung | estrela, recompensa
sticker-chart | pegatina | autocollant, gommette | aufkleber, sticker | adesivo, autocolante
look | =mirar | =regarder | =schauen, =gucken | =olhar
choose | =elegir, =escoger | =choisir | =auswählen, =aussuchen | =escolher
arrow-up | subir escaleras | monter escalier | treppe hoch/hochgehen | subir escada
arrow-down | bajar escaleras | descendre escalier | treppe runter/runtergehen | descer escada
take-medicine | medicina, medicamento, jarabe, medicación, =gotas | médicament, sirop, =gouttes | medizin, medikament, =tropfen, hustensaft, fiebersaft | remédio, medicamento, xarope, =gotas, gotinhas
pill | pastilla, vitaminas, farmacia | comprimé, pilule, vitamines, pharmacie | tablette, pille, vitamine, apotheke | comprimido, vitaminas, farmácia
inhaler | inhalador | inhalateur | inhalator, inhalieren | inalador, bombinha
doctor | médico, médica, doctor, doctora, pediatra | médecin, docteur, pédiatre | arzt, ärztin, kinderarzt, doktor | médico, médica, pediatra, doutor
dentist | dentista | dentiste | zahnarzt, zahnärztin | dentista
open-wide | abrir boca | ouvrir/ouvre bouche | mund auf/aufmachen/öffnen | abrir boca
waiting-room | sala de espera | salle d'attente | wartezimmer | sala de espera
take-temperature | temperatura, fiebre | température, fièvre | fieber, temperatur | temperatura, febre
weigh | pesar, báscula | peser, =balance | wiegen, waage | pesar, balança
injection | vacuna, inyección | vaccin, piqûre | impfung, spritze, impfen | vacina, injeção
plaster | tirita, curita | pansement | pflaster | curativo, penso
hearing-aid | audífono | appareil auditif | hörgerät | aparelho auditivo
talk | ~hablar, logopeda, logopedia | ~parler, orthophoniste, orthophonie | ~sprechen, ~reden, logopädie | ~falar, fono, fonoaudiologia, terapia da fala
occupational-therapy | terapia ocupacional | ergothérapie, ergo, ergothérapeute | ergotherapie, ergo | terapia ocupacional
physiotherapy | fisioterapia, fisio | kiné, kinésithérapie | physiotherapie, physio, krankengymnastik | fisioterapia, fisio
use-talker | comunicador | caa, tablette de communication | talker | comunicador, caa
counselling | ~terapia, psicólogo, psicóloga | ~thérapie, psychologue | ~therapie | ~terapia, psicólogo, psicóloga
haircut | peluquería, cortar pelo, corte de pelo | coiffeur, couper cheveux | friseur, frisör, haare schneiden | cabeleireiro, barbeiro, cortar cabelo
wheelchair | silla de ruedas | fauteuil roulant | rollstuhl | cadeira de rodas
nurse | enfermera, enfermero | infirmière, infirmier | krankenschwester, krankenpfleger | enfermeira, enfermeiro
eye-test | revisión de vista, oculista, oftalmólogo | test de vue, ophtalmo, ophtalmologue, opticien | sehtest, augenarzt, optiker | exame de vista, oftalmologista, oculista
hospital | hospital, urgencias | hôpital, urgences | krankenhaus, klinik | hospital, pronto-socorro
mum | ~mamá, ~madre, ~mami | ~maman, ~mère | ~mama, ~mutter, ~mami | ~mãe, ~mamãe, ~mamã
dad | ~papá, ~papa, ~padre | ~papa, ~père | ~papa, ~vater, ~papi | ~pai, ~papai, ~papá
grandma | ~abuela, ~abuelos, ~yaya, casa de abuela/abuelos | ~mamie, ~grand-mère, ~grands-parents | ~oma, ~großmutter, ~großeltern | ~avó, ~vovó, casa da avó/vovó
grandpa | ~abuelo, casa del abuelo | ~papi, ~papy, ~grand-père | ~opa, ~großvater | ~avô, ~vovô, casa do avô/vovô
people | ~familia | ~famille | ~familie | ~família
teacher | ~maestra, ~maestro, ~profesora, ~profe | ~maîtresse, ~maître, ~professeur | ~lehrerin, ~lehrer | ~professora, ~professor
brother | ~hermano, ~hermanito, recoger al hermano | ~frère | ~bruder, ~geschwister | ~irmão, ~irmãozinho
sister | ~hermana, ~hermanita, recoger a hermana | ~sœur | ~schwester | ~irmã, ~irmãzinha
baby | ~bebé | ~bébé | ~baby | ~bebê, ~neném
cousin | ~primo, ~prima, casa de primos/prima, casa del primo | ~cousin, ~cousine | ~cousin, ~cousine | ~primo, ~prima, casa do primo, casa da prima, casa dos primos
adult | ~niñera, ~canguro, ~cuidadora | ~nounou, ~baby-sitter | ~tagesmutter, ~babysitter | ~babá, ~cuidadora
aunt | ~tía, casa de tía | ~tante, ~tata | ~tante | ~tia, casa da tia
uncle | ~tío, casa de tíos, casa del tío | ~oncle, ~tonton | ~onkel | ~tio, casa do tio, casa dos tios
park | parque | parc, square | park | parque, praça
garden | jardín | jardin | garten | jardim, quintal
go-shopping | compra, comprar, supermercado, tienda, =súper | courses, supermarché, magasin | einkaufen, supermarkt, einkauf | compras, supermercado, mercado, loja
beach | playa, vacaciones | plage, vacances | strand, urlaub | praia, férias
forest | bosque | forêt | wald | floresta
farm | granja | =ferme | bauernhof | fazenda
zoo | zoo, zoológico | zoo | zoo, tierpark | zoo, zoológico
museum | museo | musée | museum | museu
cinema | cine | cinéma, ciné | kino | cinema
mall | centro comercial | centre commercial | einkaufszentrum | shopping, centro comercial
car | coche, carro, auto | voiture, auto | auto, autofahren | carro
seat-belt | cinturón | ceinture | anschnallen, gurt | cinto
car-seat | silla de/del coche, sillita | siège auto | kindersitz, autositz | cadeirinha
bus | autobús, bus, guagua, colectivo | bus, autobus, car scolaire | bus, schulbus | ônibus, autocarro
train | tren | train | zug, bahn | trem, comboio
walk | pasear, paseo, caminar, ~andar | promenade, promener, marcher, balade | spazieren, spaziergang, wandern, zu fuß | passear, passeio, caminhar, ~andar
hold-hands | dar/coger mano, de mano | donner/tenir/tiens main | hand halten/geben, an hand | dar mão, mãos dadas
cross-road | cruzar, paso de cebra | traverser, passage piéton | straße überqueren, zebrastreifen | atravessar, passadeira
pushchair | carrito, cochecito | poussette | kinderwagen, buggy | carrinho de bebé
suitcase | maleta | valise | koffer | mala
airport | aeropuerto | aéroport | flughafen | aeroporto
passport | pasaporte | passeport | reisepass | passaporte
landing | aterrizaje, aterrizar | atterrissage, atterrir | landung, landen | aterrissagem, aterragem, pouso
minibus | furgoneta, microbús | minibus, camionnette | kleinbus, fahrdienst | van, perua, carrinha
underground | metro | métro | u-bahn | metrô
work | ~trabajo, ~trabajar | ~travail, ~travailler | ~arbeit, ~arbeiten | ~trabalho, ~trabalhar
money | dinero | argent | geld, taschengeld | dinheiro
fire-drill | alarma/simulacro de incendio | alarme/exercice incendie | feueralarm, probealarm | alarme/simulado de incêndio
checklist | ~lista, lista de compra, horario | ~liste, liste de/des courses, emploi du temps | ~liste, einkaufsliste, einkaufszettel, stundenplan, ~plan | ~lista, lista de compras, horário
bank-card | ~pagar | ~payer | ~bezahlen | ~pagar
email | correo electrónico, email | mail, e-mail, courriel | e-mail, mail | e-mail, email
dog | perro, comer/comida al perro | chien, manger au chien | hund | cão, cachorro, comida para/ao cachorro/cão
cat | gato | chat | katze | gato
rabbit | conejo | lapin | hase, kaninchen | coelho
fish | pez, peces | ~poisson | ~fisch | ~peixe
sun | sol, soleado | soleil | sonne, sonnig | sol
rain | lluvia, llueve | pluie, pleut | regen, regnet | chuva
snow | nieve | neige | schnee | neve
birthday | cumpleaños, cumple | anniversaire | geburtstag | aniversário
party | fiesta | fête | party, feier | festa
present | regalo | cadeau | geschenk | presente, prenda
christmas | navidad | noël | weihnachten | natal
pray | rezar, orar, oración | prier, prière | beten, gebet | rezar, orar, oração
church | iglesia, misa, catequesis | église, messe, catéchisme | kirche, gottesdienst | igreja, missa, catequese
religion | religión | religion | religion, religions, reli | religião
`;
