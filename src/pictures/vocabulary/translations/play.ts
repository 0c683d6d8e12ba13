/** key | Spanish | French | German | Portuguese */
export const PLAY = `
play-toys | ~jugar, ~juega, juguetes, juego libre, muñecos, jugar con juguetes, playmobil, juego simbólico, ludoteca | ~jouer, jouets, jeu libre, playmobil, jeux libres, ludothèque | ~spielen, spielzeug, freispiel, spielsachen, playmobil, freies spielen, spielzeit | ~brincar, brinquedos, ~jogar, boneco, brincadeira, brinquedoteca, brincar de casinha, faz de conta
play-kitchen | cocinita, cocina de juguete | dînette, coin cuisine | spielküche, kinderküche, puppenküche | cozinha de brinquedo/brincar, cozinhinha
play-together | jugar juntos, jugar con amigos, ~amigos, jugar con hermano/hermana/primos/papá/mamá, pilla pilla, ~amiga, ~compañeros, jugar con someone | jouer ensemble, ~copains, ~amis, jouer avec frère/sœur/cousins/copains/papa/maman, ~copine, ~amie, jouer avec someone, jouer au loup | zusammen spielen, ~freunde, fangen spielen, bruder/schwester/freunden/papa/mama spielen, ~freundin, spielverabredung, someone spielen | brincar juntos, ~amigos, brincar com irmão/irmã/primos/amigos/papai/mamãe, pega-pega, ~amiga, ~colegas, brincar com someone, pique-pega, apanhada
hide-and-seek | escondite, escondidas, jugar al escondite, jugar a escondidas | cache-cache, jouer à cache-cache | verstecken spielen, versteckspiel, =verstecken | esconde-esconde, pique-esconde, escondidas, brincar de esconde-esconde
teddy | peluche, osito | doudou, peluche, nounours | teddy, kuscheltier | peluche, ursinho, pelúcia
doll | muñeca, muñecas, jugar con/a muñecas, barbie | poupée, poupon, jouer à/aux/avec poupée, barbie | puppe, puppen spielen, babypuppe, barbie | boneca, brincar de/com boneca, barbie
dollhouse | casa/casita de muñecas | maison de poupée/poupées | puppenhaus, puppenstube | casa/casinha de bonecas/boneca
build-blocks | bloques, lego, construcciones, ~construir, hacer torre, duplo | cubes, lego, construction, kapla, duplo, ~construire | bauklötze, lego, ~bauen, bausteine, duplo, turm bauen, bauecke, klötze | blocos, lego, ~construir, blocos de montar
puzzle | puzle, puzzle, rompecabezas, encajables | puzzle, encastrements, casse-tête | puzzle, puzzeln | puzzle, quebra-cabeça
play-dough | plastilina, arcilla, masa para modelar | pâte à modeler, pâte à sel, modelage, argile | knete, =kneten, salzteig, töpfern | plasticina, massinha, argila, massa/massinha de modelar
slime | slime | slime | slime, =schleim | slime, geleca
blow-bubbles | pompas, burbujas, pompas/burbujas de jabón, soplar pompas/burbujas | bulles, bulles de savon, souffler bulles | seifenblasen | bolhas, bolas de sabão, bolhas/bolinhas de sabão
sand-play | arena, arenero, castillo de arena | sable, bac à sable, château de sable | sand, sandkasten, sandburg, buddeln, sandkiste, schaufel, schaufeln | areia
chalk | tiza, tizas, gises, dibujar/pintar con tiza | craies, dessiner à/avec craie | kreide, straßenkreide, kreide malen | giz, desenhar com giz
water-play | jugar con agua, juegos de agua | jeux d'eau, jouer avec eau | wasserspiele, planschen, wasser spielen | brincar com/na água
jump-in-puddles | charcos, saltar en charcos, saltar/pisar charcos | flaques, sauter dans flaques | pfützen, pfützen springen/hüpfen, pfützenspringen | poças, pular/saltar nas/em poças
play-ball | pelota, balón | ballon, balle | ball, ballspiele | bola, jogar bola
swing | columpio, columpiar, =hamaca | balançoire, balancer | schaukel, schaukeln | baloiço, balanço, balançar, balouço
trampoline | cama elástica, trampolín, colchoneta elástica, brincolín | trampoline | trampolin, trampolinspringen, trampolin springen/hüpfen | trampolim, pula-pula, cama elástica
bouncy-castle | castillo hinchable/inflable, =hinchables | château gonflable, jeux gonflables | hüpfburg | castelo inflável/insuflável, insufláveis
play-tunnel | =túnel, gatear/pasar por túnel | =tunnel, ramper dans tunnel | =tunnel, kriechtunnel, spieltunnel, krabbeltunnel | =túnel, passar/engatinhar pelo/no túnel
ball-pit | piscina/parque de bolas, pelotero | piscine à balles/boules | bällebad, indoorspielplatz | piscina de bolinhas/bolas
climbing-frame | barras de mono, trepador | cage à écureuil/poules, échelle horizontale | klettergerüst | trepa-trepa
dance | bailar, baile, danza, zumba | danser, danse, zumba | tanzen, tanz | dançar, dança, zumba
use-tablet | pantallas, jugar con tablet/tableta, usar tablet/tableta, tiempo de tablet/pantalla | écrans, jouer à tablette, temps d'écran, jouer sur tablette | tablet spielen, bildschirmzeit, medienzeit, tablet zeit, tabletzeit | tempo de tela/ecrã, jogar no tablet, usar tablet, =telas
tablet | tablet, tableta, ipad | tablette, ipad | tablet, ipad | tablet, ipad
watch-tv | tele, televisión, tv, dibujos animados, ver dibujos, bluey, peppa, pocoyó, patrulla canina, netflix, caricaturas, youtube, =serie, =capítulo, =vídeo, ver/mirar something, disney, ver partido | télé, télévision, tv, dessin animé, bluey, peppa, pat patrouille, netflix, youtube, =épisode, =série, =vidéo, regarder something, disney, gulli, regarder match | fernsehen, tv, fernseher, bluey, peppa, paw patrol, sandmännchen, kika, netflix, =serie, youtube, =folge, =video, sendung, sendung mit maus, zeichentrick, fernsehzeit, fernsehn, disney, sandmann, kinderfernsehen | televisão, tv, desenho animado, ver/assistir desenho, bluey, peppa, patrulha canina, galinha pintadinha, netflix, ~assistir, youtube, =episódio, =série, =vídeo, ver/assistir something, desenhos animados, disney, novela, ver/assistir jogo, desenho na tv/televisão
television | televisor | téléviseur, télécommande | fernbedienung | televisor, controle remoto
film | película, peli | film | film | filme
video-game | videojuego, consola, =play, switch, xbox, nintendo, minecraft, roblox, jugar a play, playstation, fortnite, mario kart | jeu vidéo, console, switch, playstation, xbox, nintendo, minecraft, roblox, fortnite, mario kart | videospiel, zocken, konsole, switch, playstation, xbox, nintendo, minecraft, roblox, fortnite, mario kart, computerspiel | videogame, videojogo, switch, playstation, xbox, nintendo, minecraft, roblox, fortnite, consola, video game
board-game | juego de mesa, =juego, parchís, dominó, dados, juego de oca, bingo, lotería, monopoly | jeu de société, =jeu, loto, dominos, dé, petits chevaux, jeu de oie, monopoly | brettspiel, =spiel, gesellschaftsspiel, würfel, mensch ärgere dich nicht, domino, tischspiel, monopoly | jogo de tabuleiro, =jogo, dominó, dados, bingo, ludo, banco imobiliário, monopoly
cards | jugar a cartas, naipes, baraja, memory, jugar al uno, partida/juego de cartas | jeu de cartes, jouer aux cartes, uno, memory, sept familles | kartenspiel, karten spielen, uno, memory, quartett, mau mau | baralho, jogar cartas, uno, jogo de cartas
chess | ajedrez, =damas | échecs, jeu de dames | schach | xadrez, =damas
toy-cars | jugar con coches/carros, cochecitos de juguete, cochecitos, carritos, pista/circuito de coches | petites voitures, jouer aux voitures, circuit de voitures, garage de voitures | autos spielen, spielzeugauto, carrerabahn, matchbox | brincar de/com carrinho, carrinhos, pista de carrinhos, hot wheels
toy-train | tren de juguete, jugar con trenes, tren de madera, vías del tren | petit train, jouer au train, circuit du/de train, train en bois | eisenbahn | trenzinho, pista do/de trem
robot | robot, robótica | robot, robotique | roboter | robô, robótica
dinosaur | dinosaurio | dinosaure | dinosaurier, dino | dinossauro
t-rex | tiranosaurio | tyrannosaure | tyrannosaurus | tiranossauro
unicorn | unicornio | licorne | einhorn | unicórnio
dragon | dragón | dragon | drache | dragão
princess | princesa | princesse | prinzessin | princesa
fairy | hada | fée | fee | fada
rocket | cohete | fusée | rakete | foguete, foguetão
magic | magia | magie | zaubern | mágica, magia
superhero | superhéroe | super-héros | superheld | super-herói
nesting-dolls | matrioska | poupées russes | matroschka | matriosca
balloon | globo | ballon de baudruche, gonfler ballon | luftballon | balão, bexiga
kite | cometa, papalote, barrilete | cerf-volant | drachen steigen | pipa, papagaio de papel
yo-yo | yoyó | yoyo | jojo | ioiô
frisbee | frisbi, frisbee | frisbee | frisbee | frisbee
skipping-rope | comba, saltar a comba/cuerda, saltar cuerda | corde à sauter, sauter à corde | seilspringen, springseil, seil springen, hüpfseil | pular corda, saltar à corda, corda de pular/saltar
hopscotch | rayuela | marelle | hüpfkästchen, hickelkasten, himmel und hölle | amarelinha, jogo da macaca
hula-hoop | hula hoop, =aro | cerceau, hula hoop | hula hoop, hula hoop reifen | bambolê, hula hoop
scooter | patinete, monopatín, patín del diablo | trottinette | roller, tretroller, rollerfahren | trotinete, patinete
skateboard | skate, patineta | skate, skateboard | skateboard | skate
roller-skates | patines, patinar, patinaje | rollers, patins à roulettes | inliner, rollschuhe, inlineskates | patins, patinar, patinação, patinagem
piano | piano, =teclado | piano, synthé | klavier, keyboard | piano
guitar | guitarra, ukelele | guitare, ukulélé | gitarre, ukulele | violão, guitarra, ukulele, cavaquinho
drum | tambor, =batería | tambour, =batterie | trommel, trommeln, schlagzeug | tambor, =bateria
violin | violín, violonchelo | violon, violoncelle | geige, cello | violino, violoncelo
trumpet | trompeta | trompette | trompete | trompete
saxophone | saxofón | saxophone | saxofon | saxofone
flute | flauta | flûte, flûte à bec | flöte, blockflöte | flauta, flauta doce
maracas | maracas | maracas | rassel | chocalho, maracas
accordion | acordeón | accordéon | akkordeon | acordeão, sanfona
bongo | bongó | djembé | bongo | bongô
microphone | micrófono, karaoke | microphone, karaoké | mikrofon, karaoke | microfone, karaokê
sheet-music | solfeo, partitura, lenguaje musical | solfège, partition | =noten | partitura, solfejo
camera | foto, cámara | photo, appareil photo | foto, fotografieren, kamera, fotograf | foto, fotografia, câmera
video-camera | grabar vídeo | filmer | filmen | filmar, gravar vídeo
knitting | tejer, ganchillo, lana | tricot, tricoter, laine | stricken, häkeln, wolle | tricô, crochê
sewing | coser, costura | coudre, couture, machine à coudre | nähen | costurar, costura
telescope | telescopio | télescope | teleskop, fernrohr | telescópio
fishing | pescar | pêcher, à pêche, pêche à ligne | angeln | pescar, pescaria
ticket | =billete, boleto, tarjeta del/de bus/autobús/transporte, bonobús, abono transporte, tarjeta del metro | =billet, ticket, carte/ticket de bus/transport/métro | fahrkarte, ticket, busfahrkarte, busticket, eintrittskarte | !bilhete, =passagem, ingresso, cartão do/de ônibus/transporte, passe do autocarro, comprar/validar bilhete, mostrar bilhete
`;
