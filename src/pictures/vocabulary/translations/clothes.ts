/** key | Spanish | French | German | Portuguese */
export const CLOTHES = `
get-dressed | ~vestir, vístete, =ropa, cambiar de ropa, poner/elegir/preparar/escoger ropa, =cambiarse, vestirse, me visto | habiller, =vêtements, =habits, habillage, mettre/choisir/préparer vêtements/habits/tenue, =se changer | ~anziehen, zieh an, umziehen, =kleidung, =klamotten, kleidung/klamotten/anziehsachen rauslegen/aussuchen, anziehsachen | ~vestir, =roupa, trocar de roupa, colocar/escolher/separar/vestir roupa, se trocar, se arrumar
get-undressed | desvestir, desnudar, quitar ropa, quitar pijama, sacar ropa | déshabiller, enlever pyjama, enlever/retirer vêtements/habits | ~ausziehen, zieh aus, schlafanzug/pyjama ausziehen | despir, tirar roupa, tirar pijama
underwear | ropa interior, calzoncillos, bragas, braguitas, calzones, calzón, bóxer | culotte, slip, caleçon, sous-vêtements, boxer | unterhose, unterwäsche, schlüpfer, slip | cuecas, calcinha, roupa interior
bra | sujetador, sostén, brasier, corpiño | soutien-gorge, brassière | bh, büstenhalter, bustier | sutiã, soutien
t-shirt | camiseta, camisa, playera, remera, polera, =polo | t-shirt, tee-shirt, chemise, tshirt, =polo | t-shirt, hemd, shirt, tshirt, oberteil | camiseta, camisa, t-shirt
blouse | blusa | chemisier | bluse | blusa
vest | camiseta interior, camiseta de tirantes | débardeur, maillot de corps | unterhemd | regata, camisola interior
pe-kit | ropa de deporte/gimnasia, ropa deportiva | tenue/affaires de sport | sportzeug, turnzeug, sportsachen, turnsachen, sportkleidung | roupa de ginástica, roupa de educação física, equipamento de ginástica
trousers | pantalón, vaqueros, chándal, mallas, jeans, leggins, pants | pantalon, jean, =jogging, legging, survêtement | hose, jeans, leggings | calças, legging, jeans, fato de treino
belt | cinturón del pantalón | ceinture du pantalon | gürtel | cinto da calça, cinto das calças
shorts | pantalón/pantalones corto/cortos | short | shorts, kurze hose | bermuda, calções, shorts
skirt | falda | jupe | rock | saia
dress | vestido | robe | kleid | vestido
sweater | jersey, suéter, sudadera, chompa, buzo, rebeca | pull, sweat, gilet, pull-over, polaire | pullover, pulli, sweatshirt, strickjacke, hoodie | camisola, suéter, moletom, agasalho, blusa de frio
school-uniform | uniforme, babi, guardapolvo | uniforme | schuluniform | uniforme, farda
socks | calcetines, medias, calcetas | chaussettes | socken, strümpfe | meias, peúgas
tights | leotardos, pantis, pantimedias | collant, collants | strumpfhose | meia-calça, collants
shoes-on | poner/ponte/pongo zapatos/zapatillas, calzar, cordones, atar zapatos, poner tenis, amarrar/abrochar zapatos, agujetas | mettre/mets chaussures, chausser, lacets, enfiler chaussures/baskets, mettre baskets, mettre souliers | schuhe anziehen/an, schuhe binden/zubinden, schnürsenkel, schleife binden | ~calçar, calçar/colocar sapatos/tênis, cadarço, atacadores, amarrar sapatos/tênis, calçar sapatilhas, atar tênis/sapatos
shoes | zapatos, zapatillas, deportivas, descalzar, championes, zapatillas de deporte | chaussures, baskets, souliers, déchausser, chaussures de sport | schuhe, turnschuhe, sneaker | sapatos, sapatilhas, =tênis, descalçar, tirar/guardar tênis, sapato
smart-shoes | zapatos de vestir | chaussures de ville | lackschuhe | sapato social
sandals | sandalias, chanclas | sandales, tongs | sandalen | sandálias
boots | botas | bottes | stiefel | botas, calçar botas
rain-boots | botas de agua/lluvia, katiuskas | bottes de pluie, bottes en caoutchouc | gummistiefel | galochas
slippers | pantuflas, zapatillas de casa, zapatillas de estar por casa | chaussons, pantoufles | hausschuhe, pantoffeln, puschen | chinelos, pantufas
coat-on | poner/ponte/pongo abrigo/chaqueta, poner/abrochar chamarra/campera/cazadora, abrochar abrigo/chaqueta, abrigarse | mettre/mets manteau/veste, enfiler/fermer manteau/veste/blouson, mettre blouson | jacke anziehen/an, jacke zumachen, mantel anziehen | vestir/colocar casaco, vestir/colocar jaqueta
buttons | =botones, abotonar, desabotonar, abrochar/desabrochar botones | =boutons, boutonner, déboutonner, fermer boutons | =knöpfe, zuknöpfen, aufknöpfen, knöpfe zumachen | =botões, abotoar, desabotoar, fechar botões
hang-coat | colgar/cuelga/quitar abrigo/chaqueta, abrigo/chaqueta en percha/perchero, perchero | accrocher/enlever manteau, porte-manteau, accrocher/enlever veste/blouson | jacke aufhängen/ausziehen, garderobe, jacke an haken | pendurar/tirar casaco, cabide
coat | abrigo, chaqueta, chamarra, campera, cazadora, chubasquero, impermeable, anorak | manteau, veste, blouson, imperméable, k-way, doudoune, anorak, ciré, parka | jacke, mantel, anorak, schneeanzug | casaco, jaqueta, capa de chuva, blusão, impermeável
cap | gorra, gorro | casquette, bonnet, tuque, cagoule | mütze, kappe, cappy, käppi | boné, gorro, touca
woolly-hat | gorro de lana | bonnet de laine | wollmütze, pudelmütze | gorro de lã
sun-hat | sombrero | chapeau, =bob | sonnenhut, hut | chapéu
scarf | bufanda | écharpe | schal | cachecol
gloves | guantes | gants, moufles | handschuhe | luvas
pyjamas-on | poner/ponte/pongo pijama, poner piyama | mettre/mets pyjama, en pyjama, enfiler pyjama | schlafanzug/pyjama anziehen, schlafanzug an | vestir/colocar pijama, botar pijama
pyjamas | pijama, piyama, camisón | pyjama, chemise de nuit | schlafanzug, pyjama, nachthemd | pijama, camisa de dormir
robe | albornoz, =bata | peignoir, robe de chambre | bademantel | roupão, robe
swimsuit | bañador, traje de baño, bikini, gorro de piscina/natación, bolsa/mochila de piscina | maillot, maillot de bain, bonnet de bain, affaires de piscine, sac de piscine | badeanzug, badehose, badesachen, schwimmsachen, bikini, badekappe | maiô, sunga, roupa/fato de banho, biquíni, calções de banho, bolsa/saco/mochila da natação/piscina
glasses | gafas, lentes, anteojos | lunettes, lunettes de vue | brille | óculos, óculos de grau
sunglasses | gafas/lentes de sol | lunettes de soleil | sonnenbrille | óculos de sol, óculos escuros
tie | corbata | cravate | krawatte | gravata
wristwatch | reloj de pulsera, poner reloj | mettre montre | armbanduhr | relógio de pulso
backpack | mochila, cartera del cole, morral | cartable, ~sac, sac à dos, sac d'école, sac de sport | rucksack, schulranzen, ranzen, schultasche, ~tasche, turnbeutel, sporttasche, tornister, kindergartentasche, schwimmtasche | mochila
pack-bag | preparar/hacer mochila, libros/cuadernos/estuche en mochila, meter en mochila, guardar en mochila, alistar/revisar mochila | préparer/faire cartable/sac, cahiers/livres/trousse dans cartable/sac, préparer affaires, vérifier cartable | ranzen/tasche/rucksack/schulranzen packen, hefte/bücher/brotdose in ranzen/rucksack/tasche, ranzen/rucksack/tasche einpacken, schultasche/sporttasche/turnbeutel packen | arrumar/preparar mochila, caderno/livros/estojo na mochila, guardar na mochila, organizar mochila
handbag | bolso | sac à main | handtasche |
umbrella | paraguas | parapluie | regenschirm, schirm | guarda-chuva
sari | sari | sari | sari | sári
safety-vest | chaleco reflectante | gilet jaune/fluo, gilet de sécurité | warnweste | colete refletor
lab-coat | bata de laboratorio | =blouse | kittel | jaleco
apron | delantal, mandil | tablier | schürze, kochschürze, malschürze | avental
ring | anillo, joyas | bague, bijoux | =ring, schmuck | anel, joias
bow | =lazo, diadema | =ruban, barrette | haarspange, haarschleife | =laço, tiara
crown | =corona, disfraz, disfrazar | =couronne, déguisement, déguiser | =krone, verkleiden, kostüm | =coroa, fantasia, fantasiar
top-hat | chistera | haut-de-forme | zylinder | cartola
`;
