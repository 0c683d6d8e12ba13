/** key | Spanish | French | German | Portuguese */
export const ANIMALS = `
dog | perro, comer/comida al perro, perrito, perra, comida/pienso del/al perro, alimentar al perro, agua al perro, caca/pis/cama/agua/baño/plato/cuenco del perro, bañar/cepillar/acariciar al perro, correa | chien, manger au chien, chiot, croquettes au/du chien, gamelle du chien, crottes/caca/pipi/eau/bain/panier du chien, eau au chien, laver/caresser chien, =laisse | hund, welpe, hundefutter, hund baden/waschen/streicheln, hundeleine, hundenapf, hundehaufen | cão, cachorro, comida para/ao cachorro/cão, cachorrinho, cadela, ração do/ao/para/pro cachorro/cão, comida do/pro cachorro/cão, cocô/xixi/cama/água/banho do/no cachorro/cão, água para/pro/ao cachorro/cão, coleira, trela, carinho no cachorro
cat | gato, gata, gatito, arena/arenero del gato, caca/agua/cama del gato, agua al gato, arena al gato | chat, chaton, litière, eau du/au chat, caisse du chat | katze, kater, katzenklo, katze streicheln | gato, gata, gatinho, areia do gato, cocô/água/cama do gato, água para/pro gato, caixa de areia do gato, carinho no gato, caixinha do gato
pets | ~mascota, veterinario, ~animales | vétérinaire, ~animaux | ~haustier, tierarzt, ~tiere | veterinário, ~animais, ~pet
guide-dog | perro guía | chien guide | blindenhund | cão-guia
service-dog | perro de asistencia/terapia | chien d'assistance | assistenzhund, therapiehund | cão de assistência
rabbit | conejo, comer/comida al conejo, bebedero del conejo | lapin, manger au lapin, biberon du lapin | hase, kaninchen, hasen/kaninchen füttern | coelho, comida para/pro/ao coelho
hamster | hámster, cobaya, comer/comida al hámster | hamster, cochon d'inde, manger au hamster | hamster, meerschweinchen, hamster/meerschweinchen füttern | hamster, porquinho-da-índia
fish | pez, peces, pececito, comer/comida al pez, comer/comida a peces, agua del pez | ~poisson, poisson rouge, eau du poisson, manger au/aux poisson/poissons | ~fisch, fische füttern, goldfisch | ~peixe, peixinho, água do peixe, comida para/pro/ao/do peixe/peixinho
bird | pájaro | oiseau | vogel, vögel, wellensittich | pássaro, passarinho
turtle | tortuga | tortue | schildkröte | tartaruga
horse | caballo, equitación, equinoterapia, hípica, hipoterapia, poni, montar a caballo | cheval, poney, équitation, équithérapie | pferd, reiten, pony, reittherapie, reitstunde, reiterhof, voltigieren, ponyhof | cavalo, equitação, equoterapia, hipismo, hipoterapia, andar a cavalo
cow | vaca | vache | kuh, kühe | vaca
pig | cerdo | cochon | schwein | porco
sheep | oveja | mouton | schaf | ovelha
goat | cabra | chèvre | ziege | cabra
hen | gallina, comer/comida a gallinas | poule, manger aux poules | huhn, hühner, hühner füttern | galinha
chick | pollito | poussin | küken | pintinho
duck | pato, comer/comida a patos | canard, manger aux canards | ente, enten füttern | pato
ladybird | bichos, insectos | insectes | käfer, insekten | insetos
`;
