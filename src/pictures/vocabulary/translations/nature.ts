/** key | Spanish | French | German | Portuguese */
export const NATURE = `
sun | =sol, soleado | =soleil | =sonne, sonnig | =sol
weather | =clima, qué tiempo hace | météo | wetter | =clima, previsão do tempo
cloud | nube, nublado | nuage, nuageux | wolke, bewölkt | nuvem, nublado
rain | lluvia, llueve | pluie, pleut | regen, regnet | chuva
storm | tormenta | orage | gewitter | tempestade, trovoada
snow | nieve, nevar | neige, neiger | schnee, schneien, schneit | neve, nevar
snowflake | copo de nieve, =invierno | flocon, =hiver | schneeflocke, =winter | floco de neve, =inverno
snowman | muñeco de nieve | bonhomme de neige | schneemann | boneco de neve
wind | viento | vent | wind, windig | vento
fog | niebla | brouillard | nebel | nevoeiro, neblina
tornado | tornado | tornade | tornado | tornado
rainbow | arcoíris, arco iris | arc-en-ciel | regenbogen | arco-íris
starry-night | ver/mirar estrellas | regarder étoiles | sternenhimmel | ver/olhar estrelas
planet | planeta | planète | planet | planeta
shooting-star | estrella fugaz | étoile filante | sternschnuppe | estrela cadente
fire | =fuego, hoguera, fogata | =feu, feu de camp | =feuer, lagerfeuer | =fogo, fogueira
tree | =árbol | =arbre | =baum | =árvore
palm-tree | palmera | palmier | palme | palmeira
seedling | =plantar, sembrar, semillas, huerto | =planter, semer, graines, potager | säen, einpflanzen, samen | =plantar, semear, sementes, horta
leaves | hojas secas, =otoño, recoger hojas | feuilles mortes, =automne, ramasser feuilles | laub, =herbst, blätter sammeln | folhas secas, =outono
flower | =flor | =fleur | =blume | =flor
tulip | tulipán | tulipe | tulpe | tulipa
sunflower | girasol | tournesol | sonnenblume | girassol
cactus | cactus | cactus | kaktus | cacto
herbs | hierbas | herbes | kräuter | ervas
clover | trébol | trèfle | klee | trevo
conker | castaña | châtaigne, marrons | kastanie | castanha
rock | =piedra | =caillou | =stein | =pedra
wood | leña | bûches | =holz | lenha
shell | conchas | coquillage | muschel | conchas
nest | nido | nid | nest | ninho
`;
