/** key | Spanish | French | German | Portuguese */
export const AT_HOME = `
wake-up | despertar, levantar, despierta, buenos días, levantar de cama | réveiller, =lever, lève, debout, =réveil, sortir lit | aufstehen, aufwachen, wecken, steh auf, guten morgen | acordar, =levantar, despertar, bom dia, levantar/sair da cama
open-curtains | cortinas, abrir cortinas, persiana | rideaux, ouvrir rideaux, volets | vorhänge, vorhang, gardinen, rollladen, rollo, jalousie | cortinas, abrir cortinas, persiana
make-bed | hacer/haz/tender/hago cama, sábanas | faire/fais lit, draps | bett machen, bett beziehen, bettwäsche | fazer/arrumar cama, lençol, lençóis
bedtime-story | cuento de buenas noches, cuento para dormir | histoire du soir | gutenachtgeschichte, gute nacht geschichte | história para dormir, história de ninar
sleep | dormir, duerme, acostar, a cama, buenas noches | dormir, dors, dodo, coucher, au lit, bonne nuit | schlafen, ins/zu bett, schlafenszeit, gute nacht, einschlafen | dormir, deitar, para/pra cama, boa noite, nanar
nap | siesta | sieste | mittagsschlaf, nickerchen, mittagsruhe | sesta, soneca, cochilo
bed | cama, dormitorio | =lit, chambre | bett, schlafzimmer | cama, =quarto
pillow | almohada, cojín | oreiller, coussin | kissen, kopfkissen | almofada, travesseiro
lights-off | apagar luz | éteindre/éteins lumière | licht aus/ausmachen/ausschalten | apagar/desligar luz
lights-on | encender/prender/enciende luz, =luz | allumer lumière, =lumière | licht an/anmachen, =licht | acender/ligar luz, =luz
home | ~casa, volver a casa | ~maison, rentrer | nach hause, zuhause, zu hause, heim, heimgehen, ~haus | ~casa, voltar para casa
table | ~mesa | ~table | ~tisch | ~mesa
charger | cargador, cargar | chargeur, charger, recharger | ladegerät, ladekabel, aufladen, handy/tablet/akku laden/aufladen | carregador, carregar
phone | móvil, celular | =portable, smartphone | handy, smartphone | telemóvel, celular
phone-call | llamar, llamada, teléfono, videollamada | appeler, téléphoner, téléphone, appel, visio | anrufen, telefonieren, telefon, videoanruf | telefonar, telefone, chamada, ligar para/pra, videochamada
radio | radio, audiolibro | radio, livre audio | radio, hörspiel, hörbuch, toniebox | rádio, audiolivro
lift | ascensor, elevador | ascenseur | aufzug, fahrstuhl | elevador
door | ~puerta | ~porte | ~tür, ~haustür | ~porta
window | ~ventana | ~fenêtre, aérer | ~fenster, lüften | ~janela
key | llaves | clés, clefs | schlüssel | chaves
sofa | ~sofá, ~salón | ~canapé, ~salon | ~sofa, ~couch, ~wohnzimmer | ~sofá, sala de estar
alarm-clock | despertador | mettre réveil | wecker | despertador
toilet | váter, inodoro, wc, retrete, pis, pipí, caca, ir/voy/vamos al baño, aseo | toilettes, wc, pipi, caca | toilette, klo, wc, pipi, pinkeln, kacka | banheiro, casa de banho, sanita, vaso sanitário, xixi, chichi, cocô, privada
potty | orinal, bacinica | =pot, sur pot | töpfchen | penico, bacio
pants-down | bajar pantalón/pantalones | baisser pantalon/culotte | hose runter/herunterziehen/runterziehen | baixar/abaixar calças
pants-up | subir pantalón/pantalones | remonter pantalon/culotte | hose hoch/hochziehen | subir/puxar/levantar calças
wipe | papel higiénico, limpiarse, limpiar culo/culete | papier toilette, =essuyer, essuyer fesses | abwischen, klopapier, toilettenpapier, po abputzen | papel higiénico, limpar rabo/bumbum
flush | tirar de cadena, cisterna, jalar cadena | chasse, tirer chasse, chasse d'eau | =spülen, spülung, klo spülen | descarga, autoclismo
nappy | pañal | =couche, changer couche | windel, wickeln | fralda
wet-wipes | toallitas | lingettes | feuchttücher | toalhitas, lenços umedecidos
wash-hands | lavar manos, lavado de manos, =lavar, mojar/frotar/enjuagar/enjabonar manos | laver mains, lavage mains, =laver, mouiller/frotter/rincer/savonner mains | hände waschen, händewaschen, =waschen, hände nass/reiben/abspülen/einseifen, hände mit seife/wasser waschen | lavar mãos, =lavar, molhar/esfregar/enxaguar/ensaboar mãos
soap | jabón, lavar cuerpo, enjabonar, gel de ducha | savon, laver corps, savonner, gel douche | seife, einseifen, körper waschen, duschgel | sabão, sabonete, lavar corpo, ensaboar
dry-hands | secar manos | sécher/essuyer mains | hände abtrocknen/trocknen | secar/enxugar mãos
sink | lavabo, grifo | lavabo, robinet, évier | waschbecken, wasserhahn | lavatório, pia, torneira
wash-face | lavar cara | laver visage/figure, débarbouiller | gesicht waschen, waschlappen | lavar cara/rosto
brush-teeth | dientes, lavar/cepillar dientes | dents, brosser/laver/brossage dents | zähne, zähne putzen, zähneputzen | dentes, escovar/lavar dentes
toothpaste | pasta de dientes, dentífrico, pasta/crema dental | dentifrice | zahnpasta, zahncreme | pasta de dentes, creme dental
rinse-spit | enjuagar, escupir | rincer, cracher | ausspülen, ausspucken, spucken | bochechar, cuspir, enxaguar
floss | hilo/seda dental | fil dentaire | zahnseide | fio dental
bath | =baño, bañar, bañera, tina | bain, baignoire | bad, baden, badewanne | banho, banheira
shower | ducha, duchar | douche, doucher | dusche, duschen | duche, ducha, chuveiro
wash-hair | lavar pelo/cabello/cabeza, mojar/enjuagar/aclarar pelo/cabello | laver cheveux, mouiller/rincer cheveux | haare waschen, haare nass/ausspülen/abspülen/einschäumen | lavar cabelo/cabeça, molhar/enxaguar cabelo
shampoo | champú | shampoing, shampooing | shampoo | champô, xampu, shampoo
towel | toalla, =secar, secar cuerpo | serviette, =sécher, sécher/essuyer corps | handtuch, abtrocknen | toalha, =secar, secar/enxugar corpo
dry-hair | secar pelo/cabello, secador | sécher cheveux | föhnen, föhn, haare trocknen/föhnen | secar cabelo, secador
brush-hair | peinar, cepillar pelo/cabello | coiffer, peigner, brosser cheveux | kämmen, haare bürsten/kämmen | pentear, escovar/pentear cabelo
hairbrush | cepillo de/del pelo | brosse à cheveux | haarbürste, bürste | escova de cabelo
deodorant | desodorante, colonia, perfume | déodorant, déo, parfum | deo, deodorant, parfüm | desodorante, desodorizante, perfume
nail-clippers | uñas, cortaúñas | ongles | nägel, fingernägel, nagelschere | unhas
blow-nose | sonar nariz, sonarse, pañuelo, mocos | moucher, mouchoir | nase putzen, taschentuch, schnäuzen | assoar, assoar nariz, lenço
cover-cough | toser, tos, estornudar | tousser, toux, éternuer | husten, niesen | tossir, tosse, espirrar
sunscreen | crema/protector solar, bloqueador | crème solaire | sonnencreme | protetor/creme solar
lotion | =crema | =crème | eincremen, =creme | =creme, hidratante
shave | afeitar | raser | rasieren | barbear, fazer barba
get-dressed | ~vestir, vístete, ropa, cambiar de ropa | habiller, vêtements, habits, habillage | ~anziehen, zieh an, umziehen, kleidung, klamotten | ~vestir, roupa, trocar de roupa
get-undressed | desvestir, desnudar, quitar ropa, quitar pijama | déshabiller, enlever pyjama | ~ausziehen, zieh aus, schlafanzug/pyjama ausziehen | despir, tirar roupa, tirar pijama
underwear | ropa interior, calzoncillos, bragas, braguitas, calzones | culotte, slip, caleçon, sous-vêtements | unterhose, unterwäsche, schlüpfer | cuecas, calcinha, roupa interior
t-shirt | camiseta, camisa, playera, remera | t-shirt, tee-shirt, chemise | t-shirt, hemd | camiseta, camisa, t-shirt
trousers | pantalón, vaqueros, chándal, mallas | pantalon, jean, jogging, legging | hose, jeans, leggings | calças, legging
skirt | falda | jupe | rock | saia
sweater | jersey, suéter, sudadera | pull, sweat, gilet, pull-over | pullover, pulli | camisola, suéter, moletom, agasalho, blusa de frio
school-uniform | uniforme | uniforme | schuluniform | uniforme, farda
socks | calcetines, medias | chaussettes | socken, strümpfe | meias
shoes-on | poner/ponte/pongo zapatos/zapatillas, calzar, cordones, atar zapatos | mettre/mets chaussures, chausser, lacets | schuhe anziehen/an, schuhe binden/zubinden, schnürsenkel | ~calçar, calçar/colocar sapatos/tênis, cadarço, atacadores, amarrar sapatos/tênis
shoes | zapatos, zapatillas, deportivas | chaussures, baskets, souliers | schuhe, turnschuhe | sapatos, sapatilhas, =tênis
rain-boots | botas de agua/lluvia | bottes de pluie | gummistiefel | galochas
slippers | pantuflas, zapatillas de casa | chaussons, pantoufles | hausschuhe | chinelos, pantufas
coat-on | poner/ponte/pongo abrigo/chaqueta | mettre/mets manteau/veste | jacke anziehen/an | vestir/colocar casaco
hang-coat | colgar/cuelga/quitar abrigo/chaqueta | accrocher/enlever manteau | jacke aufhängen/ausziehen | pendurar/tirar casaco
coat | abrigo, chaqueta, chamarra | manteau, veste, blouson | jacke, mantel | casaco, jaqueta
cap | gorra, gorro | casquette, bonnet | mütze, kappe | boné, gorro
pyjamas-on | poner/ponte/pongo pijama | mettre/mets pyjama, en pyjama | schlafanzug/pyjama anziehen | vestir/colocar pijama
pyjamas | pijama | pyjama | schlafanzug, pyjama | pijama
glasses | gafas, lentes, anteojos | lunettes | brille | óculos
backpack | mochila | cartable, ~sac, sac à dos | rucksack, schulranzen, ranzen, schultasche, ~tasche | mochila
pack-bag | preparar/hacer mochila, libros/cuadernos/estuche en mochila | préparer/faire cartable/sac, cahiers/livres/trousse dans cartable/sac | ranzen/tasche/rucksack/schulranzen packen, hefte/bücher/brotdose in ranzen/rucksack/tasche | arrumar/preparar mochila, caderno/livros/estojo na mochila
boots | botas | bottes | stiefel | botas, calçar botas
scarf | bufanda | écharpe | schal | cachecol
gloves | guantes | gants, moufles | handschuhe | luvas
shorts | pantalón/pantalones corto/cortos | short | shorts, kurze hose | bermuda, calções, shorts
swimsuit | bañador, traje de baño | maillot, maillot de bain | badeanzug, badehose, badesachen, schwimmsachen | maiô, sunga, roupa/fato de banho
dress | vestido | robe | kleid | vestido
sandals | sandalias, chanclas | sandales, tongs | sandalen | sandálias
umbrella | paraguas | parapluie | regenschirm | guarda-chuva
sunglasses | gafas/lentes de sol | lunettes de soleil | sonnenbrille | óculos de sol, óculos escuros
eat-breakfast | desayuno, desayunar | petit déjeuner/déj | frühstück, frühstücken | pequeno almoço, café da manhã
eat-lunch | almuerzo, almorzar, ~comida, comedor | déjeuner, cantine, repas de midi | mittagessen, mittag, mensa | almoço, almoçar, cantina
eat-dinner | cena, cenar, ~comer | dîner, souper, ~repas, ~manger | abendessen, abendbrot, ~essen | jantar, janta, ~comer, ~refeição
eat-snack | merienda, merendar, tentempié, colación | goûter, collation | snack, imbiss, vesper, brotzeit, pausenbrot | lanche, lanchar, merenda
drink-water | ~beber, =agua, beber/tomar agua, sed | ~boire, =eau, bois/boire eau, verre d'eau, soif | ~trinken, =wasser, wasser trinken, durst | ~beber, =água, beber/tomar água, sede
sit-at-table | sentar/siéntate a/en mesa | à table | am/an tisch sitzen/setzen, zu tisch | sentar à/na mesa
cook | cocinar, hornear, hacer/preparar cena/comida/almuerzo | cuisiner, =cuisine, préparer/faire repas/dîner/gâteau, faire à manger | kochen, backen, essen/abendessen/mittagessen machen/kochen | cozinhar, fazer/preparar jantar/almoço/comida/bolo
lunchbox | fiambrera, lonchera | boîte à goûter/lunch | brotdose, brotbox | lancheira, marmita
water-bottle | botella de agua, cantimplora, =botella | gourde, bouteille d'eau, =bouteille | trinkflasche, wasserflasche, =flasche | garrafa de água, garrafinha, =garrafa
restaurant | restaurante, cafetería | restaurant, resto | restaurant, essen gehen | restaurante, lanchonete, comer no restaurante
milk | leche | lait | milch | leite
juice | zumo, jugo | jus | saft, apfelsaft, orangensaft | sumo, suco
hot-drink | café, té, chocolate caliente | café, thé, chocolat chaud, tisane | kaffee, tee, kakao | café, chá
cereal | cereales | céréales | müsli, cornflakes | cereais, cereal
porridge | avena, gachas, papilla | porridge, bouillie | haferbrei, brei | mingau, aveia
toast | tostada | tartine, pain grillé | toast | torrada
yogurt | yogur | yaourt | joghurt | iogurte
crackers | galletas saladas | crackers, biscottes | cracker, knäckebrot | bolacha de água
fridge | nevera, frigorífico, refrigerador | frigo, réfrigérateur | kühlschrank | geladeira, frigorífico
microwave | microondas | micro-ondes | mikrowelle | micro-ondas, microondas
oven | horno | four | ofen, backofen, herd | forno, fogão
plate | ~plato, cubiertos, tenedor | ~assiette, couverts, fourchette | ~teller, besteck, gabel | ~prato, talheres, garfo
cup | ~vaso, ~taza | ~gobelet, ~verre, ~tasse | ~becher, ~tasse, ~glas | ~copo, ~caneca
baby-bottle | biberón, bibe | biberon | fläschchen | mamadeira, biberão
apple | manzana, ~fruta | pomme, ~fruit, compote | apfel, ~obst | maçã, ~fruta
banana | plátano, banana | banane | banane | banana
orange | naranja, mandarina | =orange, clémentine | =orange, mandarine, apfelsine | laranja, tangerina
broccoli | brócoli, ~verdura | brocoli, ~légumes | brokkoli, ~gemüse | brócolis, ~legumes
bread | pan | pain | brot, brötchen | pão
sandwich | bocadillo, sándwich, bocata | sandwich | sandwich, butterbrot | sanduíche, sandes
pasta | pasta, macarrones, espaguetis | pâtes, spaghettis | nudeln, spaghetti | massa, macarrão, esparguete
rice | arroz | riz | reis | arroz
soup | sopa | soupe | suppe | sopa
chicken | pollo | poulet | hähnchen | frango
meat | carne | viande | fleisch | carne
fish-fingers | palitos de pescado, pescado | poisson pané | fischstäbchen | douradinhos
cheese | queso | fromage | käse | queijo
cookie | galleta | biscuit, cookie | keks | bolacha, biscoito
cake | pastel, tarta, ~postre | gâteau, ~dessert | kuchen, ~nachtisch | bolo, ~sobremesa
chocolate | chocolate | chocolat | schokolade | chocolate
sweets | caramelo, chuches, dulces | bonbon | süßigkeiten, bonbon, gummibärchen | doces, rebuçado
ice-cream | helado | glace | eis | sorvete, gelado
fries | patatas/papas fritas | frites | pommes | batata/batatas frita/fritas
potato | patata, =papas, puré | pomme/pommes de terre, patate, purée | kartoffel, kartoffelbrei | batata, purê
croissant | cruasán | croissant, pain au chocolat, chocolatine | croissant, hörnchen | croissant
egg | huevo | œuf | ei, rührei | ovo
salad | ensalada | salade | salat | salada
beans | lentejas, frijoles, alubias, garbanzos | haricots, lentilles | bohnen, linsen | feijão, lentilha
pancakes | tortitas, crepes, panqueques | crêpes | pfannkuchen | panqueca, tapioca
hot-dog | salchicha, perrito caliente | saucisse, hot-dog | wurst, würstchen | salsicha, cachorro-quente
burger | hamburguesa, mcdonalds | hamburger, mcdo | burger, hamburger, mcdonalds | hambúrguer, mcdonalds
tidy-toys | =recoger, =ordenar, recoger/guardar/ordenar juguetes/habitación/cuarto, guardar/recoger libros | =ranger, ranger jouets/chambre, rangement, ranger livres | aufräumen, spielzeug/zimmer aufräumen, räum auf, bücher/spielzeug wegräumen/aufräumen | =arrumar, arrumar/guardar brinquedos/quarto, guardar/arrumar livros
set-table | poner/pon mesa | mettre/mets table/couvert | tisch decken | pôr/arrumar/colocar mesa
clear-table | recoger/quitar mesa, plato al/en fregadero, llevar plato | débarrasser, assiette dans évier | abräumen, tisch abräumen, teller in spüle/küche, teller wegbringen/wegräumen | tirar/levantar mesa, prato para/na pia, levar prato
wipe-table | limpiar mesa | essuyer/nettoyer table | tisch abwischen | limpar mesa
wash-dishes | lavar/fregar platos | vaisselle | abwaschen, abwasch, geschirr, geschirr spülen | louça, loiça
dishwasher | lavavajillas | lave-vaisselle | spülmaschine, geschirrspüler | lava-louças, máquina da loiça
laundry | ropa sucia, colada, lavar ropa, tender ropa, ropa a lavar, ropa al/en cesto | linge, lessive | wäsche, wäschekorb, schmutzwäsche | roupa suja, lavar roupa, estender/pendurar roupa, roupa no cesto, roupa para lavar
washing-machine | lavadora | machine à laver, lave-linge | waschmaschine | máquina de lavar
fold-clothes | doblar, doblar/guardar ropa, ordenar armario | plier, plier linge/vêtements, ranger armoire/vêtements | wäsche falten/zusammenlegen, schrank aufräumen | dobrar, dobrar/guardar roupa, arrumar armário
iron | planchar, plancha | repasser, repassage | bügeln, bügeleisen | passar roupa, passar a ferro
take-out-rubbish | basura | poubelle | müll | lixo
sweep | barrer | balayer, passer balai | fegen, kehren | varrer
vacuum | aspirar, aspiradora | aspirateur | staubsaugen, staubsauger, saugen | aspirar, aspirador
feed-pet | comer/comida al gato, alimentar al gato, comer/comida a mascota, alimentar a mascota | nourrir chat, nourrir animal/animaux, manger au chat | katze füttern, =füttern, haustier/tiere füttern | alimentar gato, comida ao/do gato, alimentar animal/pet, comida para gato
walk-dog | pasear/sacar perro, pasear/sacar al perro | promener/sortir chien | gassi, hund ausführen | passear cão/cachorro, passear com cão/cachorro
water-plants | regar | arroser | gießen, blumen/pflanzen gießen | regar
bin | papelera, tirar papel, a basura | à poubelle, corbeille, jeter | mülleimer, papierkorb, in müll, wegwerfen, wegschmeißen, papier wegwerfen | lixeira, no lixo, jogar fora, jogar papel fora
ladder | escalera de mano, !escalera | échelle | =leiter | escadote, !escada
mop | fregona, fregar suelo, trapear | serpillière, laver sol | boden wischen | passar pano, esfregona, rodo
recycling | reciclar, reciclaje | tri, recycler, recyclage | altpapier, altglas, recycling | reciclar, reciclagem
play-toys | ~jugar, ~juega, juguetes, juego libre, muñecas, muñecos | ~jouer, jouets, jeu libre, poupée, dînette | ~spielen, spielzeug, freispiel, puppe | ~brincar, brinquedos, ~jogar, boneca, boneco
play-together | jugar juntos, jugar con amigos, ~amigos, jugar con hermano/hermana/primos/papá/mamá, escondite, pilla pilla | jouer ensemble, ~copains, ~amis, jouer avec frère/sœur/cousins/copains/papa/maman, cache-cache | zusammen spielen, ~freunde, verstecken spielen, fangen spielen, bruder/schwester/freunden/papa/mama spielen | brincar juntos, ~amigos, brincar com irmão/irmã/primos/amigos/papai/mamãe, esconde-esconde, pega-pega
teddy | peluche, osito | doudou, peluche, nounours | teddy, kuscheltier | peluche, ursinho, pelúcia
build-blocks | bloques, lego, construcciones | cubes, lego, construction | bauklötze, lego, bauen, bausteine | blocos, lego
puzzle | puzle, puzzle, rompecabezas | puzzle | puzzle, puzzeln | puzzle, quebra-cabeça
play-dough | plastilina | pâte à modeler | knete, kneten | plasticina, massinha
blow-bubbles | pompas, burbujas | bulles | seifenblasen | bolhas, bolas de sabão
sand-play | arena, arenero | sable | sand, sandkasten | areia
play-ball | pelota, balón | ballon, balle | ball | bola
swing | columpio, columpiar | balançoire | schaukel, schaukeln | baloiço, balanço
trampoline | cama elástica, trampolín | trampoline | trampolin | trampolim, pula-pula, cama elástica
dance | bailar, baile | danser, danse | tanzen, tanz | dançar, dança
use-tablet | pantallas, jugar con tablet/tableta, usar tablet/tableta | écrans, jouer à tablette | tablet spielen, bildschirmzeit, medienzeit, tablet zeit | tempo de tela/ecrã, jogar no tablet, usar tablet
tablet | tablet, tableta, ipad | tablette, ipad | tablet, ipad | tablet, ipad
watch-tv | tele, televisión, tv, dibujos animados, ver dibujos, bluey, peppa, pocoyó, patrulla canina, netflix | télé, télévision, tv, dessin animé, bluey, peppa, pat patrouille, netflix | fernsehen, tv, fernseher, bluey, peppa, paw patrol, sandmännchen, kika, netflix, =serie | televisão, tv, desenho animado, ver/assistir desenho, bluey, peppa, patrulha canina, galinha pintadinha, netflix, ~assistir
film | película, peli | film | film | filme
video-game | videojuego, consola, play, switch, xbox, nintendo, minecraft, roblox | jeu vidéo, console, switch, playstation, xbox, nintendo, minecraft, roblox | videospiel, zocken, konsole, switch, playstation, xbox, nintendo, minecraft, roblox | videogame, videojogo, switch, playstation, xbox, nintendo, minecraft, roblox
board-game | juego de mesa, ~juego | jeu de société, ~jeu | brettspiel, ~spiel | jogo de tabuleiro, ~jogo
ticket | billete, boleto | billet, ticket | fahrkarte, ticket | bilhete, passagem, ingresso
guitar | guitarra | guitare | gitarre | violão, guitarra
toy-cars | jugar con coches/carros, cochecitos de juguete | petites voitures, jouer aux voitures | autos spielen, spielzeugauto | brincar de/com carrinho
toy-train | tren de juguete, jugar con trenes | petit train, jouer au train | eisenbahn | trenzinho
cards | jugar a cartas, naipes | jeu de cartes, jouer aux cartes, uno | kartenspiel, karten spielen, uno, memory | baralho, jogar cartas, uno
chess | ajedrez | échecs | schach | xadrez
roller-skates | patines, patinar | rollers | inliner, rollschuhe | patins, patinar
deep-breaths | respirar, respiración | respirer, respiration, souffler | atmen, durchatmen, einatmen | respirar, respiração
count-to-ten | contar | compter | zählen | contar
wear-headphones | cascos, orejeras, poner/ponte auriculares | casque antibruit, casque anti-bruit | gehörschutz, kopfhörer aufsetzen | abafadores, usar/colocar fones, usar/colocar fones de ouvido
headphones | auriculares, audífonos | =casque, écouteurs | kopfhörer | fones, auscultadores
squeeze-ball | apretar, apretar pelota, pelota antiestrés | balle antistress, balle anti-stress, presser balle | stressball, ball drücken/kneten | apertar, apertar bola
fidget-toy | fidget, juguete sensorial, juguete antiestrés | fidget, jouet antistress | fidget, zappelspielzeug, fidget spielzeug | fidget, brinquedo sensorial
weighted-blanket | manta | couverture | decke, gewichtsdecke | cobertor, manta
quiet-corner | rincón de calma, rincón tranquilo | coin calme, temps calme | ruheecke, kuschelecke, rückzugsort | cantinho/canto da calma
take-break | descanso, descansar, pausa, relajar | pause, reposer, repos, détente | pause, ausruhen, entspannen | pausa, descansar, descanso, relaxar
stretch | estirar, estiramientos, yoga | étirer, étirements, yoga | dehnen, strecken, yoga | alongar, alongamento, ioga, yoga
hug | abrazo, abrazar, beso | câlin, bisou | umarmung, umarmen, kuscheln, kuss, küsschen | abraço, abraçar, beijo
cuddle-toy | abrazar peluche | câliner/serrer doudou | teddy kuscheln/drücken | abraçar ursinho/peluche
quiet-voice | silencio, voz baja, susurrar | silence, chuchoter, chut | leise, flüstern | silêncio, falar baixo, sussurrar
close-eyes | cerrar/cierra ojos, meditar | fermer yeux, méditer | augen schließen/zu, meditieren | fechar olhos, meditar
visual-timer | temporizador | minuteur, timer | timer | temporizador
sensory-room | sala sensorial/multisensorial | salle sensorielle, snoezelen | snoezelraum, snoezelen | sala sensorial
happy | feliz, contento, contenta, alegre | content, contente, heureux, heureuse, joie, joyeux, joyeuse | glücklich, fröhlich, froh | feliz, contente, alegre
sad | triste, llorar | triste, pleurer | traurig, weinen | triste, chorar
angry | enfadado, enfadada, enojado, enojada, rabia | colère, fâché, fâchée, énervé | wütend, wut, sauer | zangado, zangada, bravo, raiva
scared | miedo, asustado, asustada | peur | angst, ängstlich | medo, assustado, assustada
worried | preocupado, preocupada, nervioso, nerviosa | inquiet, inquiète, stressé | besorgt, sorgen, nervös | preocupado, preocupada, ansioso, ansiosa
tired | cansado, cansada, sueño | fatigué, fatiguée | müde | cansado, cansada, sono
calm | tranquilo, tranquila, ~calma, calmar | ~calme, calmer | ruhig, beruhigen | calmo, ~calma, acalmar
excited | emocionado, emocionada | excité, excitée | aufgeregt | animado, animada, entusiasmado
surprised | sorprendido, sorprendida, sorpresa | surpris, surprise | überrascht, überraschung | surpreso, surpresa
confused | confundido, confundida, no entiendo | confus, comprends pas, ne comprends pas | verwirrt, verstehe nicht | confuso, confusa, não entendo
too-loud | ruido | bruit, trop fort | laut, lärm | barulho
feel-sick | enfermo, enferma, malito, vomitar | malade, vomir, mal au ventre | krank, übel, bauchweh | doente, enjoado, vomitar
hurt | dolor, duele, pupa | =mal, douleur, bobo | schmerzen, weh, aua | dor, dói, dodói
hungry | hambre | faim | hunger, hungrig | fome
feel-hot | calor | =chaud | =heiß | calor
feel-cold | =frío | =froid | =kalt | =frio
`;
