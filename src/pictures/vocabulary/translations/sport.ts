/** key | Spanish | French | German | Portuguese */
export const SPORT = `
swim | nadar, natación, =bucear, matronatación | nager, natation, bébés nageurs, baigner, baignade | schwimmen, schwimmunterricht, schwimmkurs, seepferdchen | nadar, natação, hidroginástica, hidroterapia
swimming-pool | piscina, alberca, pileta | piscine, pataugeoire | schwimmbad, freibad, hallenbad, pool, planschbecken, schwimmhalle | piscina
goggles | gafas de natación/piscina/bucear | lunettes de piscine/natation | schwimmbrille, taucherbrille | óculos de natação
snorkel | esnórquel | =tuba | schnorchel | snorkel
float | flotador, manguitos | bouée, brassards | schwimmring, schwimmflügel | boia, braçadeiras
ride-bike | bici, montar/andar en bici/bicicleta, triciclo, paseo en bici/bicicleta, vuelta en bici/bicicleta, ir en bici/bicicleta | vélo, draisienne, tricycle, balade à/en vélo | radfahren, fahrradfahren, fahrrad/rad fahren, laufrad, dreirad, radtour, fahrradtour, radeln | andar de bicicleta, pedalar, triciclo, passeio de bicicleta, bike, andar de bike, volta de bicicleta, ir de bicicleta
bicycle | bicicleta | bicyclette | fahrrad, =rad | bicicleta
bike-helmet | =casco | casque de vélo, mettre casque de vélo | helm, fahrradhelm | capacete
run | =correr, carrera | courir, =course, course à pied, footing, faire du jogging, faire course | rennen, =laufen, joggen, wettrennen | correr, corrida, apostar corrida
football | fútbol, jugar a fútbol, fut, futsal, partido de fútbol | foot, football, soccer | fußball, kicken, bolzplatz | futebol, futsal, jogo de futebol
goal | portería | | torwart | baliza
basketball | baloncesto, básquet | basket, basketball | basketball | basquete, basquetebol
baseball | béisbol | baseball | baseball | beisebol
american-football | fútbol americano | football américain | american football | futebol americano
rugby | rugby | rugby | rugby | râguebi, rugby
tennis | tenis, pádel | tennis | tennis | jogar tênis, aula de tênis
table-tennis | ping pong, tenis de mesa | ping-pong, tennis de table | tischtennis | pingue-pongue, ping pong, tênis de mesa
badminton | bádminton | badminton | badminton, federball | badminton
volleyball | voleibol, vóley | volley | volleyball | vôlei, voleibol
cricket | críquet | cricket | cricket | críquete
hockey | hockey | hockey | hockey | hóquei
ice-hockey | hockey sobre hielo | hockey sur glace | eishockey | hóquei no gelo
golf | golf, minigolf | golf, minigolf | golf, minigolf | golfe, minigolfe
bowling | bolos, bolera, boliche | bowling, quilles | bowling, kegeln | boliche, bowling
snooker | billar | billard | billard | sinuca, bilhar
target | dardos, =diana | fléchettes, =cible | darts, zielscheibe | dardos, =alvo
martial-arts | kárate, judo, taekwondo, artes marciales | judo, karaté, taekwondo, aïkido | judo, karate, taekwondo, kampfsport | judô, caratê, capoeira, jiu-jitsu, karatê, taekwondo
gymnastics | gimnasia artística/deportiva, anillas | gymnastique artistique, agrès | geräteturnen, kunstturnen | ginástica artística/olímpica
balance-beam | barra de equilibrio, =equilibrio | poutre, =équilibre | schwebebalken, balancieren | trave de equilíbrio, =equilíbrio
obstacle-course | circuito/carrera de obstáculos, circuito motor | parcours d'obstacles, parcours de motricité | hindernisparcours, parcours, hindernislauf | circuito/pista/percurso de obstáculos, circuito motor
climbing-wall | escalada, rocódromo, muro de escalada | escalade, mur escalade | kletterwand, kletterhalle, bouldern | escalada, parede de escalada
boxing | boxeo | boxe | boxen | boxe
ballet | ballet, zapatillas de ballet | ballet, danse classique, chaussons de danse | ballett, ballettschuhe | balé, ballet
ice-skating | patinaje/patinar sobre hielo, pista de hielo | patinoire, patin à glace, patinage | schlittschuh, eislaufen, schlittschuhlaufen | patinação/patinagem no gelo
skiing | esquí, esquiar | ski, skier | ski, skifahren | esqui, esquiar
sledge | trineo | luge | schlitten, rodeln | trenó
canoe | kayak, piragüismo, canoa | kayak, canoë | kanu, paddeln | caiaque, canoagem
strength | =pesas | musculation | krafttraining | musculação
wall-push | empujar pared, flexiones en/de pared | pousser mur, pompes au/contre mur | wand drücken/schieben, wandliegestütze, wanddrücken | empurrar parede, flexões na parede
medal | medalla | médaille | medaille | medalha
trophy | trofeo, campeonato, torneo | trophée, tournoi, =compétition | pokal, =turnier | troféu, =campeonato, =torneio
`;
