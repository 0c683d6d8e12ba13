/** key | Spanish | French | German | Portuguese */
export const TALK = `
all-done | ~terminado, ~acabado, se acabó, =fin, =listo, !terminar, !ya está | ~fini, ~terminé, c'est fini | ~fertig, geschafft, =ende, feierabend | ~acabou, ~terminei, =pronto, =fim, =acabei
wait | ~esperar, =espera | ~attendre, patienter, =attente | ~warten, abwarten | ~esperar, aguardar, =espera
ask-help | =ayuda, =ayudar, pedir ayuda | =aide, =aider, demander aide | =hilfe, =helfen, um hilfe bitten, hilfe holen | =ajuda, =ajudar, pedir ajuda
take-turns | ~turno, compartir, esperar turno, me toca, turnarse, turno de palabra | chacun tour, mon/ton tour, ~partager, attendre tour, à moi, à toi, tour de parole/rôle | abwechseln, =teilen, =dran | minha/sua/tua vez, partilhar, compartilhar, revezar, esperar vez, dividir brinquedos
wave-goodbye | adiós, despedir, despedida, chao | au revoir | tschüss, verabschieden, winken, tschüs, auf wiedersehen, abschied | tchau, adeus, despedir, despedida
wave-hello | hola, saludar, =saludo, bienvenida, decir/dar buenos días | bonjour, salut, saluer, =accueil | hallo, begrüßen, begrüßung, guten morgen sagen | olá, oi, cumprimentar, acolhida, acolhimento, dar/dizer bom dia
yes | !sí | !oui | !ja | !sim
no | !no | !non | !nein | !não
dislike | no me gusta | n'aime pas | mag nicht | não gosto
stop | =parar, =stop | =stop, =arrêter | =stopp, =halt | =parar, =pare
not-allowed | !prohibido | !interdit | !verboten | !proibido
more | !más | !encore | !mehr | !mais
less | !menos | !moins | !weniger | !menos
again | !otra vez, !repetir | !recommencer | !nochmal, !noch einmal | !de novo, !outra vez
next | !siguiente | !suivant | !weiter | !próximo
back | !atrás | !retour | !zurück | !voltar
arrow-up | subir escaleras, !arriba, !subir | monter escalier, !en haut, !monter | treppe hoch/hochgehen, !hoch, !nach oben | subir escada, !subir, !para cima
arrow-down | bajar escaleras, !abajo, !bajar | descendre escalier, !en bas, !descendre | treppe runter/runtergehen, !runter, !nach unten | descer escada, !descer, !para baixo
start | !empezar | !commencer | !start, !los | !começar
question | =pregunta, =preguntar | =question | =frage | =pergunta, =perguntar
important | !importante | !important | !wichtig | !importante
warning | peligro, !cuidado | danger, !attention | !vorsicht, !achtung, gefahr | perigo, !cuidado
choose | =elegir, =escoger, =elección | =choisir, =choix | =auswählen, =aussuchen, =wählen | =escolher, =escolha
thank-you | gracias, !por favor | merci, !s'il te plaît, remercier | danke, !bitte, bedanken | obrigado, obrigada, !por favor, agradecer
clap | aplaudir, palmas, aplauso | applaudir, taper dans mains | klatschen | palmas, bater palmas, aplaudir
high-five | chocar/choca cinco | tope là | abklatschen, high five | toca aqui
gentle-hands | manos suaves/tranquilas/quietas | mains douces/calmes | sanfte/ruhige hände | mãos gentis/calmas
handshake | apretón de manos | serrer main | hände schütteln | aperto de mão
sign-language | lengua de signos/señas | langue des signes, lsf, makaton | gebärden, gebärdensprache | libras, língua gestual
look | =mirar | =regarder | =schauen, =gucken | =olhar
star | estrella, premio | étoile, récompense | stern, belohnung | estrela, recompensa
sticker-chart | pegatina, calcomanía, tabla de puntos/recompensas, gomets, cromos | autocollant, gommette, tableau de récompenses/motivation | aufkleber, sticker, belohnungstafel, belohnungsplan, =stempel | adesivo, autocolante, quadro de recompensas/incentivo, figurinhas, cromos
`;
