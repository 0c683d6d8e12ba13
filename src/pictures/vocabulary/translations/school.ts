/** key | Spanish | French | German | Portuguese */
export const SCHOOL = `
school | ~escuela, ~colegio, ~cole, guardería, ~instituto, ~kínder, jardín de infancia/infantes/niños, aula matinal, ~insti, recoger del cole/colegio | ~école, crèche, maternelle, collège, garderie, centre de loisirs, périscolaire, ~lycée, centre aéré | ~schule, kindergarten, kita, hort, kiga, krippe, ogs, ~betreuung, vorschule, ~grundschule | ~escola, creche, ~colégio, =escolinha, infantário, jardim de infância, atl, prolongamento
classroom | aula, =clase, salón de clases, entrar a/en clase | =classe, entrer/retourner en classe, salle de classe | klassenzimmer, =klasse, =unterricht, klassenraum, gruppenraum | sala de aula, =aula, entrar na sala, voltar para sala
register | pasar lista | faire appel, !appel | anwesenheit, anwesenheitsliste | lista de presença/chamada, fazer chamada, !chamada, marcar presenças
locker | =taquilla, casillero | casier | spind, schließfach | cacifo, armário da escola
cubby | cubículo, casillas de clase | case de rangement | eigentumsfach, ranzenfach | escaninho
circle-time | asamblea, corro, =círculo, =ronda, =alfombra, sentar/sentarse/siéntate en alfombra/círculo/corro | regroupement, coin regroupement, =cercle, =tapis, asseoir sur tapis, asseoir en cercle | morgenkreis, sitzkreis, stuhlkreis, =kreis, abschlusskreis, erzählkreis, singkreis, =teppich, teppich setzen/sitzen, kreis setzen/sitzen | =roda, rodinha, roda de conversa, =tapete, sentar no tapete, sentar em/na roda
show-and-tell | mostrar y contar, muestra y cuenta | quoi de neuf, montrer et raconter | zeigen und erzählen, zeigekreis | mostrar e contar, hora da novidade
small-group | grupo pequeño, pequeño grupo, trabajo en grupo/equipo | petit groupe, travail en/de groupe | kleingruppe, gruppenarbeit | pequeno grupo, grupo pequeno, trabalho em/de grupo
partner-work | trabajo/trabajar en parejas/pareja | travail en binôme, travail à deux | partnerarbeit | trabalho em dupla/duplas, trabalho a pares
line-up | fila, en cola, hacer cola, formar fila | =rang, en rang, faire queue, file d'attente, dans file/queue, se ranger en rang | =anstellen, =aufstellen, in schlange, schlange stehen, in reihe, =schlange | fila
assembly | salón de actos | assemblée, rassemblement | schulversammlung, aula | assembleia
field-trip | ~excursión, ~salida escolar | ~sortie scolaire, ~sortie de classe | ~schulausflug, ~klassenausflug, ~klassenfahrt | ~excursão, ~passeio escolar, ~passeio da escola, ~visita de estudo
raise-hand | levantar mano | lever/lève main/doigt | =melden, hand heben | levantar mão
sit-down | =sentar, =siéntate, sentar/siéntate en silla, =sentarse, =sentado, =sentada, sentar en sitio, sentar/sentarse bien | =asseoir, =assis, =assieds, asseoir/assieds sur chaise, asseoir à place, =assise, rester assis | hinsetzen, =setzen, =sitzen, stuhl setzen/sitzen, sitzen bleiben, platz setzen, still/ruhig sitzen, stillsitzen | =sentar, sentar na cadeira, =sentado, sentar no lugar, ficar sentado
listen | ~escuchar, prestar atención, ~atender | ~écouter | zuhören, ~hören, ~anhören, =aufpassen | ~ouvir, ~escutar, prestar atenção
desk-work | trabajo en mesa, pupitre, =ficha, trabajo individual/autónomo, escritorio, trabajo de mesa, ~trabajo, ~trabajar, trabajo en clase, teacch, mesa de trabajo, ficha de grafo | travail à table, =bureau, =fiche, travail autonome/individuel, travail en autonomie, ~travail, ~travailler, ateliers autonomes, teacch | schreibtisch, arbeitsblatt, stillarbeit, freiarbeit, einzelarbeit, wochenplan, lernzeit, ~arbeit, ~arbeiten, stationenarbeit, teacch, =aufgabe | trabalho de mesa, !atividade, trabalho individual, escrivaninha, fazer atividade, ~trabalho, ~trabalhar, teacch
sorting | =clasificar, clasificar colores/formas, clasificar/ordenar por colores/formas | =trier, trier couleurs/formes, trier par couleur/forme, tri des couleurs/formes | =sortieren, farben/formen sortieren | =classificar, separar/classificar por cor/cores/formas, separar cores
matching | emparejar, buscar parejas, juego de memoria | jeu de paires/mémoire, associer images | zuordnen, paare finden | parear, pareamento, jogo da memória
homework | deberes, ~tarea, ~estudiar, hacer tareas, repasar examen/lección, repasar/estudiar lección | devoirs, leçons, ~étudier, faire devoirs, apprendre leçons, révisions, relire/revoir leçon | hausaufgaben, ~lernen, hausis, hausübung, schulaufgaben, vokabeln, vokabeln lernen/üben, lernwörter | dever/lição/trabalhos de casa, tpc, ~estudar, ~tarefa, =dever, =lição, tema de casa, tarefa de casa, =estudo, revisar/rever matéria, dever/lição de inglês/matemática/português
worksheet | hoja de ejercicios, =examen | =évaluation | klassenarbeit, arbeitsheft | =ficha, =prova, apostila
read | leer, lectura, cuento, libro, poesía, cuentacuentos, cómic, tebeo, contar cuento | lire, lis, lecture, histoire, livre, poésie, conte, bd, bande dessinée, =album | lesen, lies, vorlesen, geschichte, buch, gedicht, märchen, comic | ler, leitura, história, livro, poesia, gibi, historinha, livrinho, contar história, contação de história, conto, quadrinhos
books | libros, libro de texto | livres, manuel | bücher, schulbuch | livros, manual escolar
library | biblioteca | bibliothèque, médiathèque | bücherei, bibliothek | biblioteca
write | escribir, escritura, caligrafía, redacción, dictado, grafomotricidad, trazos, copiar | écrire, écris, écriture, graphisme, rédaction, copier, dictée | schreiben, schwungübungen, aufsatz, diktat, abschreiben, nachspuren | escrever, escrita, caligrafia, redação, ditado, copiar, grafismo
phonics | letras, abecedario, =lengua, vocales, sílabas, lectoescritura, ortografía, =lenguaje, sopa de letras | lettres, alphabet, =français, phonologie, syllabes, grammaire, orthographe, conjugaison | buchstaben, abc, =deutsch, silben, rechtschreibung | letras, alfabeto, =português, vogais, sílabas, alfabetização, sopa de letras
flashcards | flashcards, tarjetas de vocabulario/palabras/imágenes | flashcards, cartes images, cartes de vocabulaire | lernkarten, karteikarten, bildkarten, wortkarten | flashcards, cartões de palavras/imagens/estudo
maths | matemáticas, mates, sumas, restas, sumar, cálculo | maths, mathématiques, calcul, math, additions, soustractions, numération | mathe, mathematik, rechnen, kopfrechnen, matheaufgaben | matemática, =contas, somar, continhas
numbers | números | nombres, chiffres | | números
science | ciencias, naturales, biología, conocimiento del medio | sciences, svt, biologie, questionner monde | sachkunde, sachunterricht, biologie, =bio, hsu | ciências, biologia, estudo do meio
chemistry | experimento, química, =laboratorio | expérience, chimie | experiment, experimentieren, chemie | experiência, experimento, química, =laboratório
physics | imán, =física | aimant, =physique | magnet, physik | ímã, =física
geography | geografía, sociales | géographie | erdkunde, geografie, globus | geografia
history | =historia | histoire-géo, cours d'histoire | geschichtsunterricht | aula de história
languages | inglés, idiomas, francés, alemán | anglais, espagnol, allemand | englisch, französisch, spanisch, latein | inglês, espanhol, francês
draw | dibujar, colorear, dibujo, mandala | dessiner, colorier, dessin, coloriage, mandala | malen, zeichnen, ausmalen, mandala, ausmalbild, anmalen, bild malen | desenhar, colorir, =desenho, mandala, fazer desenho
crayon | ceras, crayones, crayolas, rotuladores, lápices de colores | feutres, crayons de couleur | buntstifte, wachsmalstifte, filzstifte | giz de cera, lápis de cor/cera, canetinhas
paint | pintar, pintura, acuarelas, témperas | peindre, peinture, aquarelle, gouache | tuschen, wasserfarben, fingerfarben, malkasten, wasserfarben/fingerfarben/pinsel malen | pintar, pintura, guache, aquarela, tinta
art | ~arte, plástica, artística | arts plastiques, =art, arts visuels | kunst | arte, educação artística
paintbrush | pincel | pinceau | pinsel | pincel
cut-and-glue | recortar, manualidades, pegar papel/recortes, cortar y pegar, collage | découper, =coller, bricolage, découpage, collage, travaux manuels, loisirs créatifs | basteln, ausschneiden, =kleben, =aufkleben, bastelarbeit | recortar, =colar, colagem, recorte, artesanato, trabalhos manuais
beads | ensartar, ensartar cuentas, abalorios | enfiler perles, perles | perlen, perlen auffädeln/fädeln | miçangas, missangas, enfiar contas
scissors | tijeras, !cortar, cortar papel | ciseaux, !couper, couper papier | schere, !schneiden, papier schneiden | tesoura, !cortar, cortar papel
glue | pegamento | colle | kleber, klebestift | =cola
music | música, musicoterapia, conservatorio, concierto, instrumento | musique, éveil musical, musicothérapie, conservatoire, concert, instrument | musik, musikschule, musiktherapie, musikalische früherziehung, konzert, instrument | música, musicoterapia, musicalização, concerto, instrumento
sing | cantar, canción, coro, villancicos | chanter, chanson, comptine, chorale, chant | singen, lied, chor | cantar, canção, =coral, cantiga
drama | teatro | théâtre | theater | teatro
exercise | educación física, gimnasia, ejercicio, deporte, gimnasio, psicomotricidad, =saltar, ef, =circuito, atletismo, =ejercicios, sentadillas, abdominales, flexiones, pata coja | sport, gym, gymnastique, eps, motricité, psychomotricité, psychomotricien, psychomotricienne, =sauter, =parcours, gymnase, athlétisme, pompes, abdos, psychomot, cloche-pied | sport, turnen, bewegung, kinderturnen, psychomotorik, =hüpfen, turnhalle, sporthalle, leichtathletik, fitnessstudio, schulsport, liegestütze, kniebeugen, hampelmann | educação física, ginástica, exercício, academia, psicomotricidade, =pular, ginásio, desporto, esporte, =circuito, atletismo, polichinelos, flexões, abdominais
playground | recreo, ~patio, tobogán, parque infantil, resbaladilla, jugar fuera/afuera, juegos del parque | récréation, récré, toboggan, aire de jeux, ~dehors, ~cour, jouer dehors, cour de récréation, parc de jeux | spielplatz, rutsche, hofpause, ~draußen, schulhof, rutschen, pausenhof, große pause, draußen spielen, rausgehen, klettern | recreio, parquinho, escorrega, escorregador, ~pátio, playground, brincar lá fora, parque infantil, intervalo
use-computer | ordenador, computadora, informática, compu | ordinateur, ordi, informatique | computer, pc | computador, informática
laptop | portátil, laptop | ordinateur portable | laptop | portátil, laptop
pencil | lápiz, estuche, sacapuntas, lapicero, sacar punta | crayon, trousse, taille-crayon, crayon à papier, tailler crayon | bleistift, stift, mäppchen, federtasche, federmappe, anspitzen, spitzer | lápis, estojo, apontador, apontar lápis
pen | bolígrafo, boli | stylo | füller, kugelschreiber | caneta
ruler | =regla | =règle | lineal | régua
shapes | geometría, formas geométricas | géométrie, =formes | geometrie, =formen | geometria, formas geométricas
notebook | cuaderno, libreta, agenda, diario personal | cahier, carnet, agenda, cahier de liaison/textes | heft, hausaufgabenheft, tagebuch, notizbuch | caderno, agenda, caderneta
paper | =papel, folio, doblar papel | =papier, feuille de papier, plier feuille/papier | =papier, papier falten | =papel, dobrar papel
folder | carpeta | classeur, pochette | mappe, ordner, hefter, postmappe | fichário, na pasta, pasta de atividades
school-bell | timbre, campana | sonnerie, cloche | klingel, glocke, gong | sino, campainha, tocar sinal
magnifying-glass | lupa | loupe | lupe | lupa
graduation | graduación | remise des diplômes | abschlussfeier | formatura
`;
