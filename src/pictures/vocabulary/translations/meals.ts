/** key | Spanish | French | German | Portuguese */
export const MEALS = `
eat-breakfast | desayuno, desayunar | petit déjeuner/déj, ptit déj | frühstück, frühstücken | pequeno almoço, café da manhã, tomar café da manhã
eat-lunch | almuerzo, almorzar, ~comida, comedor, lonche, comer en comedor | déjeuner, cantine, repas de midi, lunch | mittagessen, mittag, mensa, mittag essen, kantine | almoço, almoçar, cantina, refeitório, cantina da escola
eat-dinner | cena, cenar, ~comer | dîner, souper, ~repas, ~manger, repas du soir | abendessen, abendbrot, ~essen, abend essen, essen ist fertig, ~aufessen | jantar, janta, ~comer, ~refeição, ceia, ~papar
eat-snack | merienda, merendar, tentempié, colación, snack, refrigerio, picoteo | goûter, collation, encas, en-cas, quatre-heures | snack, imbiss, vesper, brotzeit, pausenbrot, jause, znüni, zvieri, zwischenmahlzeit, obstpause, frühstückspause | lanche, lanchar, merenda, lanchinho, café da tarde
try-a-bite | probar bocado/comida, probar alimento nuevo, =bocado | goûter bouchée/aliment, =bouchée | =probieren, bissen probieren, essen probieren, probierhappen | provar/experimentar comida/alimento, provar pedacinho
drink-water | ~beber, =agua, beber/tomar agua, sed, vaso de agua | ~boire, =eau, bois/boire eau, verre d'eau, soif, boire de eau | ~trinken, =wasser, wasser trinken, durst, glas wasser, ~austrinken, sprudel, mineralwasser | ~beber, =água, beber/tomar água, sede, copo de água
sit-at-table | sentar/siéntate a/en mesa, a la mesa | à table, asseoir/passer à table | am/an tisch sitzen/setzen, zu tisch, an tisch kommen | sentar à/na mesa
cook | cocinar, hornear, hacer/preparar cena/comida/almuerzo, =cocina, repostería, receta, hacer galletas/bizcocho/tarta/pastel, amasar | cuisiner, =cuisine, préparer/faire repas/dîner/gâteau, faire à manger, pâtisserie, recette, faire cuisine | kochen, backen, essen/abendessen/mittagessen machen/kochen, =küche, rezept, teig, kochkurs, braten | cozinhar, fazer/preparar jantar/almoço/comida/bolo, =cozinha, culinária, receita, assar
chop | cortar/picar verduras/verdura/fruta, tabla de cortar | couper légumes/fruits, planche à découper | gemüse/obst schneiden, schnippeln, schneidebrett | cortar/picar legumes/fruta, tábua de corte
stir | =remover, =mezclar, =batir, remover/mezclar masa | =mélanger, =remuer, mélanger pâte | rühren, umrühren, verrühren | =misturar, mexer/misturar massa
lunchbox | fiambrera, lonchera, táper, tupper, tartera, guardar/meter almuerzo/merienda | boîte à goûter/lunch, mettre goûter dans sac/cartable | brotdose, brotbox, lunchbox, vesperdose, frühstücksdose | lancheira, marmita, guardar/colocar lanche na lancheira/mochila
water-bottle | botella de agua, cantimplora, =botella | gourde, bouteille d'eau, =bouteille | trinkflasche, wasserflasche, =flasche | garrafa de água, garrafinha, =garrafa
plate | ~plato, cubiertos, tenedor, cuchillo y tenedor | ~assiette, couverts, fourchette | ~teller, besteck, gabel, messer und gabel | ~prato, talheres, garfo
restaurant | restaurante, cafetería, comer/cenar fuera, pizzería | restaurant, resto, pizzeria | restaurant, essen gehen, eisdiele, pizzeria | restaurante, lanchonete, comer no restaurante, almoçar/jantar/comer fora, pizzaria
menu | menú | menu, commander repas | speisekarte | cardápio, ementa
spoon | cuchara | cuillère | löffel | colher de sopa, =colher
chopsticks | palillos chinos | baguettes chinoises | stäbchen | pauzinhos, hashi
cup | ~vaso, ~taza, pajita, popote | ~gobelet, ~verre, ~tasse, =paille | ~becher, ~tasse, ~glas, strohhalm, trinkbecher | ~copo, ~caneca, canudo, palhinha, ~xícara, ~chávena
milk | leche, colacao, cola cao, batido, licuado, nesquik, leche con cacao, chocolatada | lait | milch | leite, achocolatado, nescau, leitinho, toddy, toddynho, leite com chocolate
juice | zumo, jugo, limonada | jus, jus de fruit/fruits, smoothie | saft, apfelsaft, orangensaft, schorle, apfelschorle, smoothie | sumo, suco, limonada
hot-drink | café, té, chocolate caliente, infusión, manzanilla, hacer/preparar café/té | café, thé, chocolat chaud, tisane, infusion, cacao | kaffee, tee, kakao, früchtetee, heiße schokolade, kaffee/tee/kakao kochen | café, chá, chocolate quente, cafezinho
teapot | tetera | théière | teekanne | bule
kettle | hervidor, hervir agua | bouilloire | wasserkocher, wasser kochen | chaleira, ferver água
green-tea | té verde | thé vert | grüner tee | chá verde
bubble-tea | bubble tea | bubble tea | bubble tea | bubble tea
baby-bottle | biberón, bibe, mamila, mamadera | biberon | fläschchen, milchflasche | mamadeira, biberão
pour | servir agua | verser eau | wasser einschenken/eingießen | servir água
ice-cube | hielo, cubito | glaçon | eiswürfel | gelo
cereal | cereales, ~bol, ~tazón, ~cuenco, barrita de cereales | céréales, ~bol, barre de céréales | müsli, cornflakes, ~schüssel, ~schale, müsliriegel | cereais, cereal, ~tigela, sucrilhos, granola, barrinha de cereal
porridge | avena, gachas, papilla | porridge, bouillie, flocons d'avoine | haferbrei, brei, haferflocken, porridge | mingau, aveia, papa de aveia, papinha
toast | tostada, pan tostado, tostadora | tartine, pain grillé, toast, grille-pain | toast, toaster, toastbrot | torrada, tosta, torradeira
yogurt | yogur, yogurt, yogures | yaourt, yogourt, petit suisse, fromage blanc | joghurt, quark, jogurt | iogurte, danone, danoninho
crackers | galletas saladas | crackers, biscottes | cracker, knäckebrot | bolacha de água
fridge | nevera, frigorífico, refrigerador, refri, heladera, congelador | frigo, réfrigérateur, congélateur | kühlschrank, gefrierschrank | geladeira, frigorífico, congelador, freezer
microwave | microondas | micro-ondes | mikrowelle | micro-ondas, microondas
oven | horno | four | ofen, backofen, herd | forno, fogão
frying-pan | sartén, huevo frito | poêle, œuf au plat | pfanne, spiegelei | ovo frito/estrelado, frigideira
takeaway | comida para llevar | à emporter | essen bestellen | delivery, pedir comida
`;
