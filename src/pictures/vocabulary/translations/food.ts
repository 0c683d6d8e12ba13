/** key | Spanish | French | German | Portuguese */
export const FOOD = `
apple | manzana, ~fruta, compota, macedonia | pomme, ~fruit, compote, salade de fruits | apfel, ~obst, apfelmus, obstsalat, obstteller, früchte | maçã, ~fruta, salada de frutas
banana | plátano, banana | banane | banane | banana
orange | naranja, mandarina, clementina | =orange, clémentine, mandarine | =orange, mandarine, apfelsine, clementine | laranja, tangerina, mexerica, bergamota, clementina
grapes | uvas, =pasas | raisin | trauben, weintrauben, rosinen | uvas
strawberry | fresa, frutilla | fraise | erdbeere | morango
blueberries | arándanos | myrtilles, bleuets | blaubeeren, heidelbeeren, beeren | mirtilos
cherries | cerezas | cerises | kirschen | cerejas
pear | pera | poire | birne | pera
peach | melocotón, durazno | =pêche | pfirsich | pêssego
watermelon | sandía | pastèque | wassermelone | melancia
melon | melón | melon | melone | melão
pineapple | piña, ananá | ananas | ananas | abacaxi, ananás
avocado | aguacate, palta | =avocat | avocado | abacate
tomato | tomate, jitomate | tomate | tomate | tomate
carrot | zanahoria | carotte | karotte, möhre | cenoura
broccoli | brócoli, ~verdura, judías verdes, coliflor, calabacín | brocoli, ~légumes, haricots verts, chou-fleur, courgette | brokkoli, ~gemüse, blumenkohl, zucchini, rohkost | brócolis, ~legumes, couve-flor, abobrinha
cucumber | pepino | concombre | gurke | pepino
corn | maíz, elote, choclo | maïs | mais | milho
peas | guisantes, chícharos, arvejas | petits pois | erbsen | ervilhas
beans | lentejas, frijoles, alubias, garbanzos | haricots, lentilles, pois chiches | bohnen, linsen | feijão, lentilha, grão-de-bico
potato | patata, =papas, ~puré | pomme/pommes de terre, patate, ~purée | kartoffel, kartoffelbrei | batata, ~purê
sweet-potato | boniato, camote | patate douce | süßkartoffel | batata-doce
pepper | pimiento | poivron | paprika | pimentão, pimento
lettuce | lechuga, espinacas | laitue, épinards | spinat | alface, espinafre, ~verduras
salad | ensalada | salade | salat | salada
mushroom | champiñón, seta | champignon | pilz | cogumelo
nuts | frutos secos, nueces, cacahuetes, maní | noix, noisettes, cacahuètes | nüsse, erdnüsse | nozes, amendoim
bread | pan, panadería, pan de molde | pain, boulangerie, pain de mie | brot, brötchen, bäcker, bäckerei, semmel | pão, padaria, pãozinho, pão de queijo, pão de forma
croissant | cruasán | croissant, pain au chocolat, chocolatine | croissant, hörnchen | croissant
pancakes | tortitas, crepes, panqueques | crêpes | pfannkuchen, eierpfannkuchen, eierkuchen | panqueca, tapioca
waffle | gofre | gaufre | waffel | waffle
pretzel | | bretzel | brezel, breze |
sandwich | bocadillo, sándwich, bocata | sandwich, casse-croûte, croque-monsieur | sandwich, butterbrot, stulle | sanduíche, sandes, misto quente, tosta mista
wrap | burrito, quesadilla | wrap | wrap | wrap
kebab | kebab | kebab | döner | kebab
pizza | pizza | pizza | pizza | pizza
burger | hamburguesa, mcdonalds | hamburger, mcdo | burger, hamburger, mcdonalds | hambúrguer, mcdonalds
hot-dog | salchicha, perrito caliente | saucisse, hot-dog | wurst, würstchen | salsicha, cachorro-quente
fries | patatas/papas fritas | frites | pommes, pommes frites | batata/batatas frita/fritas
crisps | patatas/papas de bolsa, papitas | chips, paquet de chips | chips, kartoffelchips | batata chips, batatas de pacote, batatinhas de pacote
fish-fingers | palitos de pescado, pescado, merluza, salmón, atún | poisson pané, saumon, thon, manger poisson | fischstäbchen, lachs, fisch essen | douradinhos, salmão, atum, comer peixe
chicken | pollo | poulet | hähnchen, hühnchen | frango
chicken-nuggets | nuggets, nuggets de pollo | nuggets, nuggets de poulet | nuggets, chicken nuggets, hähnchennuggets | nuggets, nuggets de frango
meat | carne, filete, albóndigas, milanesa, jamón, chuleta, barbacoa, asado | viande, steak, boulettes, jambon, barbecue | fleisch, schnitzel, frikadelle, schinken, grillen | carne, bife, almôndegas, churrasco, presunto, fiambre
egg | huevo, tortilla francesa, tortilla de patatas | œuf, omelette | ei, rührei, eier, omelett | ovo, omelete
cheese | queso | fromage | käse | queijo
butter | mantequilla | beurre | butter | manteiga
pasta | =pasta, macarrones, espaguetis, fideos, tallarines, lasaña, comer pasta, pasta con tomate | pâtes, spaghettis, coquillettes, lasagnes, raviolis | nudeln, spaghetti, spätzle, lasagne | =massa, macarrão, esparguete, espaguete, lasanha, comer massa
noodles | ramen | nouilles | ramen | miojo
rice | arroz | riz, semoule | reis, milchreis | arroz, arroz com feijão
soup | sopa, caldo, guiso, cocido, crema de verduras | soupe, potage | suppe, eintopf | sopa, canja, caldo
jar | mermelada, nocilla, nutella | confiture, pâte à tartiner, nutella | marmelade, nutella | geleia, nutella
honey | miel | miel | honig | mel
popcorn | palomitas, pochoclo | pop-corn, popcorn | popcorn | pipoca
cookie | galleta, galletita | biscuit, cookie, petit gâteau | keks, plätzchen | bolacha, biscoito
cake | pastel, tarta, ~postre, bizcocho | gâteau, ~dessert | kuchen, ~nachtisch, torte, nachspeise | bolo, ~sobremesa
cupcake | magdalena, muffin | muffin, madeleine | muffin | queque, cupcake, bolinho
doughnut | dónut, rosquilla, dona | donut, beignet | donut | rosquinha, donut
pie | empanada | tarte, quiche | | torta, tarte, empada
pudding | flan, natillas, gelatina | flan, crème dessert | pudding | pudim, gelatina
chocolate | chocolate | chocolat | schokolade | chocolate
sweets | caramelo, chuches, dulces, golosinas, gominolas | bonbon | süßigkeiten, bonbon, gummibärchen, naschen, süßes | doces, rebuçado, =bala, gomas, brigadeiro
lollipop | piruleta, chupachups | =sucette | lutscher, lolli | pirulito, chupa-chupa
ice-cream | helado, heladería | glace, glacier, sorbet | eis, vanilleeis, schokoeis, erdbeereis, eis essen | sorvete, =gelado, sorveteria
ice-lolly | polo de hielo, paleta helada, paleta de hielo, helado de palo | glace à eau, bâtonnet glacé, esquimau | eis am stiel, wassereis, stieleis | picolé, gelado de pau
`;
