/** Steps at home. `steps.ts` gives the format. */
export const HOME_STEPS = `
wake-up | Wake up | Despertarse | Se réveiller | Aufwachen | Acordar
open-curtains | Open curtains | Abrir las cortinas | Ouvrir les rideaux | Vorhänge öffnen | Abrir as cortinas
make-bed | Make bed | Hacer la cama | Faire le lit | Bett machen | Arrumar a cama
pillow | Pillow | Almohada | Oreiller | Kissen | Travesseiro
teddy | Teddy | Peluche | Doudou | Teddy | Ursinho
toilet | Toilet | Ir al váter | Aller aux toilettes | Toilette | Ir ao banheiro
toilet:sit | Sit on the toilet | Sentarse en el váter | S'asseoir sur les toilettes | Auf die Toilette setzen | Sentar no vaso sanitário
potty | Sit on the potty | Sentarse en el orinal | Aller sur le pot | Aufs Töpfchen setzen | Sentar no penico
pants-down | Pants down | Bajar los pantalones | Baisser le pantalon | Hose runter | Baixar as calças
pants-up | Pants up | Subir los pantalones | Remonter le pantalon | Hose hoch | Subir as calças
wipe | Wipe | Limpiarse con papel | S'essuyer | Abwischen | Limpar com papel higiênico
flush | Flush | Tirar de la cadena | Tirer la chasse | Spülung drücken | Dar descarga
nappy:off | Nappy off | Quitar el pañal | Changer la couche | Windel ausziehen | Tirar a fralda
nappy | Clean nappy | Pañal limpio | Couche propre | Frische Windel | Fralda limpa
wet-wipes | Wet wipes | Toallitas | Lingettes | Feuchttücher | Lenços umedecidos
sink:on | Turn on the tap | Abrir el grifo | Ouvrir le robinet | Wasserhahn aufdrehen | Abrir a torneira
sink:off | Turn off the tap | Cerrar el grifo | Fermer le robinet | Wasserhahn zudrehen | Fechar a torneira
wash-hands | Wash hands | Lavarse las manos | Se laver les mains | Hände waschen | Lavar as mãos
wash-hands:wet | Wet hands | Mojarse las manos | Mouiller les mains | Hände nass machen | Molhar as mãos
wash-hands:rub | Rub hands | Frotarse las manos | Frotter les mains | Hände reiben | Esfregar as mãos
wash-hands:rinse | Rinse hands | Lavar las manos con agua | Laver les mains à l'eau | Hände abspülen | Lavar as mãos com água
soap | Soap | Jabón | Savon | Seife | Sabonete
dry-hands | Dry hands | Secarse las manos | Se sécher les mains | Hände abtrocknen | Secar as mãos
wash-face | Wash face | Lavarse la cara | Se laver le visage | Gesicht waschen | Lavar o rosto
toothbrush | Get toothbrush | Cepillo de dientes | Brosse à dents | Zahnbürste holen | Pegar a escova de dentes
toothpaste | Toothpaste on brush | Poner pasta de dientes | Mettre du dentifrice | Zahnpasta | Pasta de dente
brush-teeth | Brush teeth | Lavarse los dientes | Se brosser les dents | Zähne putzen | Escovar os dentes
rinse-spit | Spit | Escupir | Cracher | Ausspucken | Cuspir
bath | Bath | Bañarse | Prendre le bain | Baden | Tomar banho
bath:in | Get in the bath | Entrar en la bañera | Entrer dans la baignoire | In die Badewanne | Entrar na banheira
shower | Shower | Ducharse | Prendre une douche | Duschen | Chuveiro
soap:wash | Wash with soap | Lavarse con jabón | Se laver avec du savon | Mit Seife waschen | Lavar com sabonete
wash-hair | Wash hair | Lavarse el pelo | Se laver les cheveux | Haare waschen | Lavar o cabelo
wash-hair:wet | Wet hair | Mojarse el pelo | Mouiller les cheveux | Haare nass machen | Molhar o cabelo
wash-hair:rinse | Rinse hair | Lavar el pelo con agua | Laver les cheveux à l'eau | Haare ausspülen | Lavar o cabelo com água
shampoo | Shampoo | Champú | Shampoing | Shampoo | Xampu
towel | Dry with a towel | Secarse con la toalla | Se sécher avec la serviette | Mit dem Handtuch abtrocknen | Secar com a toalha
dry-hair | Dry hair | Secarse el pelo | Se sécher les cheveux | Haare föhnen | Secar o cabelo
brush-hair | Brush hair | Peinarse | Se brosser les cheveux | Haare bürsten | Pentear o cabelo
nail-clippers | Cut nails | Cortar las uñas | Couper les ongles | Nägel schneiden | Cortar as unhas
blow-nose | Blow nose | Sonarse la nariz | Se moucher | Nase putzen | Assoar o nariz
blow-nose:tissue | Get a tissue | Pañuelo | Prendre un mouchoir | Taschentuch holen | Pegar um lenço de papel
bin | Put it in the bin | Tirar a la papelera | Jeter à la poubelle | In den Mülleimer | Jogar na lixeira
sunscreen | Sun cream | Crema solar | Crème solaire | Sonnencreme | Protetor solar
get-dressed | Get dressed | Vestirse | S'habiller | Anziehen | Vestir a roupa
get-undressed | Get undressed | Desvestirse | Se déshabiller | Ausziehen | Despir-se
underwear | Underwear on | Ropa interior | Sous-vêtements | Unterwäsche anziehen | Cueca ou calcinha
t-shirt | T-shirt on | Ponerse la camiseta | Mettre le tee-shirt | T-Shirt anziehen | Vestir a camiseta
trousers | Trousers on | Ponerse los pantalones | Mettre le pantalon | Hose anziehen | Calças
sweater | Jumper on | Ponerse el jersey | Mettre le pull | Pullover anziehen | Vestir o suéter
socks | Socks on | Ponerse los calcetines | Mettre les chaussettes | Socken anziehen | Meias
shoes-on | Shoes on | Ponerse los zapatos | Mettre les chaussures | Schuhe anziehen | Calçar os sapatos
shoes:off | Shoes off | Quitarse los zapatos | Enlever les chaussures | Schuhe ausziehen | Tirar os sapatos
coat-on | Coat on | Ponerse el abrigo | Mettre le manteau | Jacke anziehen | Vestir o casaco
hang-coat | Hang up coat | Colgar el abrigo | Accrocher le manteau | Jacke aufhängen | Pendurar o casaco
boots | Boots on | Ponerse las botas | Mettre les bottes | Stiefel anziehen | Calçar as botas
scarf | Scarf on | Ponerse la bufanda | Mettre l'écharpe | Schal anziehen | Pôr o cachecol
gloves | Gloves on | Ponerse los guantes | Mettre les gants | Handschuhe anziehen | Pôr as luvas
pyjamas-on | Put on pyjamas | Ponerse el pijama | Mettre le pyjama | Schlafanzug anziehen | Vestir o pijama
bedtime-story | Bedtime story | Cuento para dormir | Histoire du soir | Gutenachtgeschichte | História para dormir
lights-off | Lights off | Apagar la luz | Éteindre la lumière | Licht aus | Apagar a luz
sleep | Go to sleep | Dormir | Dormir | Schlafen | Dormir
nap | Nap | Siesta | Sieste | Mittagsschlaf | Soneca
eat-breakfast | Eat breakfast | Desayunar | Petit déjeuner | Frühstücken | Café da manhã
eat-lunch | Eat lunch | Almorzar | Repas de midi | Mittagessen | Almoçar
eat-dinner | Eat dinner | Cenar | Dîner | Abendessen | Jantar
eat-snack | Snack | Merienda | Goûter | Snack | Lanche
drink-water | Drink water | Beber agua | Boire de l'eau | Wasser trinken | Beber água
set-table | Set the table | Poner la mesa | Mettre la table | Tisch decken | Pôr a mesa
sit-at-table | Sit at the table | Sentarse a la mesa | S'asseoir à table | An den Tisch setzen | Sentar à mesa
clear-table | Clear the table | Recoger la mesa | Débarrasser la table | Tisch abräumen | Tirar a mesa
wipe-table | Wipe the table | Limpiar la mesa | Essuyer la table | Tisch abwischen | Limpar a mesa
wash-dishes | Wash dishes | Lavar los platos | Faire la vaisselle | Geschirr spülen | Lavar a louça
plate | Plate | Plato | Assiette | Teller | Prato
cup | Cup | Vaso | Gobelet | Becher | Copo
spoon | Spoon | Cuchara | Cuillère | Löffel | Colher
bread | Bread | Pan de molde | Pain de mie | Brot | Pão
butter | Butter | Mantequilla | Beurre | Butter | Manteiga
cook | Cook | Cocinar | Cuisiner | Kochen | Cozinhar
tidy-toys | Tidy up toys | Recoger los juguetes | Ranger les jouets | Spielzeug aufräumen | Guardar os brinquedos
tidy-toys:books | Put books away | Guardar los libros | Ranger les livres | Bücher wegräumen | Guardar os livros
laundry | Dirty clothes in the basket | Ropa sucia al cesto | Linge sale dans le panier | Wäsche in den Wäschekorb | Roupa suja no cesto
washing-machine | Washing machine | Lavadora | Machine à laver | Waschmaschine | Máquina de lavar
fold-clothes | Fold clothes | Doblar la ropa | Plier le linge | Wäsche zusammenlegen | Dobrar a roupa
take-out-rubbish | Take out the rubbish | Sacar la basura | Sortir la poubelle | Müll rausbringen | Levar o lixo
sweep | Sweep | Barrer | Balayer | Fegen | Varrer
feed-pet | Feed the pet | Dar de comer a la mascota | Nourrir l'animal | Haustier füttern | Alimentar o animal
water-plants | Water plants | Regar las plantas | Arroser les plantes | Blumen gießen | Regar as plantas
walk-dog | Walk the dog | Pasear al perro | Promener le chien | Gassi gehen | Passear com o cachorro
`;
