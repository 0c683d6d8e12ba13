/** key | Spanish | French | German | Portuguese */
export const PLACES = `
park | parque, =plaza, picnic | parc, square, pique-nique | park, picknick | parque, praça, pracinha, piquenique
garden | jardín, ~patio de casa | jardin, jardinage, jardiner, pelouse | garten, gartenarbeit | jardim, quintal, jardinagem
neighbourhood | ~vecinos, ~barrio | ~voisins, ~quartier | ~nachbarn | ~vizinhos, ~bairro
go-shopping | compra, ~comprar, supermercado, tienda, =súper, mercado, mercadona, mandado, recados, mercadillo | courses, supermarché, magasin, ~acheter, marché, commissions, épicerie, faire courses | einkaufen, supermarkt, einkauf, ~kaufen, =markt, wochenmarkt, aldi, lidl, rewe, edeka, drogerie, flohmarkt | compras, supermercado, mercado, loja, ~comprar, ir à/na feira, mercadinho
trolley | carrito/carro de compra, carrito del súper, empujar carro/carrito | caddie, chariot | einkaufswagen | carrinho de compras, empurrar carrinho no mercado, carrinho do mercado/supermercado
corner-shop | quiosco, kiosco | supérette, dépanneur | kiosk | mercearia, quiosque
mall | centro comercial | centre commercial | einkaufszentrum | shopping, centro comercial
shopping-bags | bolsas de compra, guardar compra | ranger courses, sacs de courses | einkaufstasche, einkäufe | sacolas, guardar compras
beach | playa, =vacaciones | plage, =vacances | strand, =urlaub | praia, =férias
sea | =mar, olas | mer, vagues | meer | =mar, ondas
forest | bosque | forêt | wald | floresta
countryside | =campo | campagne | wiese | =campo, roça
mountain | montaña, senderismo | montagne, randonnée | berg | montanha, trilha
camping | camping, acampada, campamento, acampar | camping, camper | camping, zelten | acampamento, acampar, campismo
tent | tienda de campaña, carpa | tente | zelt | barraca, tenda
farm | granja, tractor, granja escuela | =ferme, à ferme, tracteur | bauernhof, traktor, trecker | fazenda, trator, fazendinha, =sítio
zoo | zoo, zoológico, jirafa | zoo, girafe | zoo, tierpark, giraffe, streichelzoo | zoo, zoológico, girafa, jardim zoológico
aquarium | acuario, pecera | aquarium | aquarium | aquário, oceanário
museum | museo | musée | museum | museu
cinema | cine | cinéma, ciné | kino | cinema
funfair | ~feria, noria, coches de choque | fête foraine, grande roue, auto-tamponneuses | kirmes, jahrmarkt, rummel, riesenrad, autoscooter | roda-gigante, carrinho de bate-bate, carrinhos de choque
theme-park | parque de atracciones/diversiones, montaña rusa | parc d'attractions, montagnes russes | freizeitpark, achterbahn | parque de diversões, montanha-russa
carousel | tiovivo, carrusel, caballitos | manège, carrousel | karussell | carrossel
circus | circo | cirque | zirkus | circo
stadium | estadio | stade | stadion | estádio
castle | castillo | château | burg | castelo
hotel | hotel | hôtel | hotel | hotel
town | ~ciudad, ~pueblo | ~ville, ~village | ~stadt | ~cidade
fountain | =fuente | fontaine | brunnen | chafariz
island | isla | île | insel | ilha
desert | desierto | désert | wüste | deserto
volcano | volcán | volcan | vulkan | vulcão
building-site | | chantier | baustelle | canteiro de obras
factory | fábrica | usine | fabrik | fábrica
map | mapa | carte du monde | landkarte, stadtplan | mapa
`;
