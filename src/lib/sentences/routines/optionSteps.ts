/** Foods, games, feelings and ways to calm down. `steps.ts` gives the format. */
export const OPTION_STEPS = `
apple | Apple | Manzana | Pomme | Apfel | Maçã
banana | Banana | Plátano | Banane | Banane | Banana
orange | Orange | Naranja | Orange | Orange | Laranja
pear | Pear | Pera | Poire | Birne | Pera
strawberry | Strawberries | Fresas | Fraises | Erdbeeren | Morangos
crackers | Crackers | Galletas saladas | Crackers | Cracker | Bolacha de água e sal
yogurt | Yogurt | Yogur | Yaourt | Joghurt | Iogurte
cheese | Cheese | Queso | Fromage | Käse | Queijo
cereal | Cereal | Cereales | Céréales | Müsli | Cereal
toast | Toast | Tostada | Tartine | Toast | Torrada
egg | Egg | Huevo | Œuf | Ei | Ovo
sandwich | Sandwich | Sándwich | Sandwich | Sandwich | Sanduíche
pasta | Pasta | Pasta | Pâtes | Nudeln | Macarrão
rice | Rice | Arroz | Riz | Reis | Arroz
soup | Soup | Sopa | Soupe | Suppe | Sopa
pizza | Pizza | Pizza | Pizza | Pizza | Pizza
drink-water:option | Water | Agua | Eau | Wasser | Água
milk | Milk | Leche | Lait | Milch | Leite
juice | Juice | Zumo | Jus | Saft | Suco
t-shirt:option | T-shirt | Camiseta | Tee-shirt | T-Shirt | Camiseta
sweater:option | Jumper | Jersey | Un pull | Pullover | Suéter
trousers:option | Trousers | Pantalones | Pantalon | Eine Hose | Calça
shorts | Shorts | Pantalones cortos | Un short | Shorts | Bermuda
play-toys | Play with toys | Jugar con juguetes | Jouer avec les jouets | Mit Spielzeug spielen | Brincar com brinquedos
build-blocks | Blocks | Bloques | Jouer aux cubes | Bauklötze | Blocos
puzzle | Puzzle | Rompecabezas | Puzzle | Puzzle | Quebra-cabeça
draw | Draw | Dibujar | Dessiner | Zeichnen | Desenhar
read | Read a book | Leer un libro | Lire un livre | Buch lesen | Ler um livro
play-dough | Play dough | Plastilina | Pâte à modeler | Knete | Massinha
blow-bubbles | Blow bubbles | Pompas de jabón | Faire des bulles | Seifenblasen | Bolhas de sabão
use-tablet | Tablet time | Usar la tableta | Jouer à la tablette | Tablet-Zeit | Usar o tablet
watch-tv | Watch TV | Ver la tele | Regarder la télé | Fernsehen | Ver televisão
swing | Swing | Columpio | Balançoire | Schaukel | Balanço
playground:slide | Slide | Tobogán | Faire du toboggan | Rutsche | Escorregador
sand-play | Play in the sand | Jugar con arena | Jouer dans le sable | Im Sand spielen | Brincar na areia
play-ball | Play ball | Jugar a la pelota | Jouer au ballon | Ball spielen | Jogar bola
trampoline | Trampoline | Cama elástica | Trampoline | Trampolin | Cama elástica
dance | Dance | Bailar | Danser | Tanzen | Dançar
run | Run | Correr | Courir | Rennen | Correr
deep-breaths | Take deep breaths | Respirar hondo | Respirer profondément | Tief atmen | Respirar fundo
count-to-ten | Count to 10 | Contar hasta 10 | Compter jusqu'à 10 | Bis 10 zählen | Contar até 10
squeeze-ball | Squeeze a ball | Apretar una pelota | Presser une balle | Ball drücken | Apertar uma bola
quiet-corner | Quiet corner | Rincón de la calma | Coin calme | Ruheecke | Cantinho da calma
take-break | Take a break | Tomar un descanso | Faire une pause | Pause machen | Fazer uma pausa
ask-help | Ask for help | Pedir ayuda | Demander de l'aide | Um Hilfe bitten | Pedir ajuda
hug | Ask for a hug | Pedir un abrazo | Demander un câlin | Umarmung | Pedir um abraço
cuddle-toy | Cuddle a teddy | Abrazar un peluche | Câliner le doudou | Mit dem Teddy kuscheln | Abraçar o ursinho
wear-headphones | Wear headphones | Ponerse los auriculares | Mettre le casque antibruit | Kopfhörer aufsetzen | Usar fones de ouvido
close-eyes | Close eyes | Cerrar los ojos | Fermer les yeux | Augen schließen | Fechar os olhos
stretch | Stretch | Estirarse | S'étirer | Strecken | Alongar
music | Listen to music | Escuchar música | Écouter de la musique | Musik hören | Ouvir música
fidget-toy | Fidget toy | Juguete antiestrés | Jouet antistress | Fidget-Spielzeug | Brinquedo sensorial
happy | Happy | Feliz | Joyeux | Fröhlich | Feliz
sad | Sad | Triste | Triste | Traurig | Triste
angry | Angry | Enfadado | En colère | Wütend | Com raiva
scared | Scared | Asustado | J'ai peur | Ängstlich | Com medo
tired | Tired | Cansado | Fatigué | Müde | Cansado
calm | Calm | Tranquilo | Calme | Ruhig | Calmo
`;
