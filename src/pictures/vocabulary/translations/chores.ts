/** key | Spanish | French | German | Portuguese */
export const CHORES = `
tidy-toys | =recoger, =ordenar, recoger/guardar/ordenar juguetes/habitación/cuarto, guardar/recoger libros, recoger/guardar/ordenar juegos/piezas/bloques/legos/recámara, juguetes en caja, recoger/ordenar todo, recoger/ordenar clase/salón | =ranger, ranger jouets/chambre, rangement, ranger livres, ranger jeux/legos/cubes, ranger tout, ranger classe/bureau/salon | aufräumen, spielzeug/zimmer aufräumen, räum auf, bücher/spielzeug wegräumen/aufräumen, spielzeug einräumen, spielsachen wegräumen/einräumen, spielzeug in kiste, aufräumzeit | =arrumar, arrumar/guardar brinquedos/quarto, guardar/arrumar livros, organizar/recolher/juntar brinquedos/quarto, arrumar bagunça, arrumar/guardar tudo, arrumar sala
set-table | poner/pon mesa, poner cubiertos/platos/mantel | mettre/mets table/couvert, dresser table | tisch decken, tischdecken, tischdienst | pôr/arrumar/colocar mesa, por/botar mesa
clear-table | recoger/quitar mesa, plato al/en fregadero, llevar plato, recoger/retirar plato, levantar mesa | débarrasser, assiette dans évier | abräumen, tisch abräumen, teller in spüle/küche, teller wegbringen/wegräumen, geschirr abräumen/wegräumen | tirar/levantar mesa, prato para/na pia, levar prato, recolher/tirar prato
wipe-table | limpiar mesa, pasar bayeta/trapo | essuyer/nettoyer table, éponge sur table | tisch abwischen, tisch wischen/putzen | limpar mesa, pano na mesa
wash-dishes | lavar/fregar platos, lavar trastes/loza/vajilla, secar platos, =fregar | vaisselle, laver assiettes | abwaschen, abwasch, geschirr, geschirr spülen, =abspülen, teller spülen/abwaschen, geschirr abspülen | louça, loiça, lavar pratos
dishwasher | lavavajillas, lavaplatos, friegaplatos | lave-vaisselle | spülmaschine, geschirrspüler, geschirrspülmaschine | lava-louças, máquina da loiça, lava-loiça, máquina de lavar louça/loiça, máquina da louça
laundry | ropa sucia, colada, lavar ropa, ropa a lavar, ropa al/en cesto, recoger/colgar ropa, cesto de ropa, lavandería | linge, lessive, vêtements/habits au/dans sale/panier, vêtements/habits sales, panier à linge | wäsche, wäschekorb, schmutzwäsche, kleidung/klamotten in wäschekorb/wäsche | roupa suja, lavar roupa, pendurar roupa, roupa no cesto, roupa para lavar, cesto de roupa, lavanderia, roupa para bater
washing-line | tender ropa, tendedero | étendre linge, corde à linge | wäsche aufhängen, wäscheleine | estender roupa, varal, estendal
washing-machine | lavadora, secadora, ropa en lavadora | machine à laver, lave-linge, lancer machine, sèche-linge, linge dans machine | waschmaschine, trockner, wäsche in waschmaschine | máquina de lavar, roupa na máquina, secadora
fold-clothes | =doblar, doblar/guardar ropa, ordenar armario, doblar toallas/camisetas, ropa en armario/cajón | =plier, plier linge/vêtements, ranger armoire/vêtements, plier serviettes/habits, ranger linge/habits | wäsche falten/zusammenlegen, schrank aufräumen, =falten, =zusammenlegen, kleidung/handtücher falten/zusammenlegen, wäsche einräumen/wegräumen | =dobrar, dobrar/guardar roupa, arrumar armário, dobrar toalhas, roupa no armário, roupa na gaveta
iron | planchar, plancha | repasser, repassage | bügeln, bügeleisen | passar roupa, passar a ferro
take-out-rubbish | basura | poubelle, ordures | müll, mülltonne, abfall, biomüll, restmüll | lixo
bin | papelera, tirar papel, a basura, cubo/bote de basura, en basura | à poubelle, corbeille, ~jeter, dans poubelle | mülleimer, papierkorb, in müll, wegwerfen, wegschmeißen, papier wegwerfen, abfalleimer | lixeira, no lixo, jogar fora, jogar papel fora, caixote do lixo, deitar fora
recycling | reciclar, reciclaje, separar basura, contenedor, vidrio al contenedor | =tri, recycler, recyclage, trier déchets, conteneur, verre au conteneur | altpapier, altglas, recycling, müll trennen, glascontainer, pfandflaschen, gelber sack, gelbe tonne | reciclar, reciclagem, separar lixo, ecoponto, coleta seletiva, vidro ao/no ecoponto
sweep | barrer, pasar escoba | balayer, passer balai, coup de balai | fegen, kehren, wegfegen, auffegen, zusammenfegen, aufkehren | varrer
duster | plumero, quitar/limpiar polvo | plumeau, épousseter, poussière, dépoussiérer | staubwedel, abstauben, staub wischen, staubwischen | espanador, espanar, tirar/limpar pó/poeira
broom | escoba | balai | besen | vassoura
vacuum | aspirar, aspiradora, aspirador | aspirateur, aspi | staubsaugen, staubsauger, saugen | aspirar, aspirador
mop | fregona, fregar suelo, trapear, cubo de fregar, mopa | serpillière, laver sol, serpillère, laver par terre | boden wischen, !wischen, eimer | passar pano, esfregona, rodo, balde, lavar chão
sponge | esponja, ~limpieza | éponge, ~ménage | schwamm, !putzen | esponja, ~faxina, ~limpeza
plunger | desatascador | ventouse | pömpel | desentupidor
feed-pet | comer/comida al gato, alimentar al gato, comer/comida a mascota, alimentar a mascota, comida del gato, pienso, ~dar de comer | nourrir chat, nourrir animal/animaux, manger au chat, croquettes, gamelle, ~donner à manger | katze füttern, =füttern, haustier/tiere füttern, katzenfutter, =futter, napf | alimentar gato, comida ao/do gato, alimentar animal/pet, comida para gato, ração, ração do gato, ração para/pro gato, ~dar comida
walk-dog | pasear/sacar perro, pasear/sacar al perro, paseo del perro, paseo con perro | promener/sortir chien, promenade du chien, balader chien | gassi, hund ausführen, hund spazieren/rausgehen, hunderunde | passear cão/cachorro, passear com cão/cachorro, levar cachorro/cão para passear
water-plants | regar, regadera, agua a plantas, agua a macetas/flores | arroser, arrosoir, eau aux plantes/fleurs | gießen, blumen/pflanzen gießen, gießkanne, blumen/pflanzen wasser geben | regar, regador, molhar/aguar plantas, água nas plantas/flores, água às plantas
lawn-mower | cortacésped, cortar césped/pasto, podadora | tondeuse à gazon, tondre, tondre pelouse/gazon | rasenmäher, rasen mähen, rasenmähen | cortar grama/relva, cortador de grama, corta-relva
rake | rastrillo, rastrillar | râteau, ratisser | harke, laub harken/rechen | ancinho, rastelo
plant | =planta, maceta | =plante | pflanze | =planta
basket | =cesta, =cesto | =panier | =korb | =cesta, =cesto
tools | herramientas, bricolaje | outils, bricoler | werkzeug, werken, werkstatt | ferramentas
hammer | martillo | marteau | hammer | martelo
screwdriver | destornillador | tournevis | schraubenzieher | chave de fenda
toolbox | caja de herramientas | boîte à outils | werkzeugkasten | caixa de ferramentas
ladder | escalera de mano, !escalera | échelle | =leiter | escadote, !escada
`;
