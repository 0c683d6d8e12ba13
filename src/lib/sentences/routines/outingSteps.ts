/** Steps at school and out of the house. `steps.ts` gives the format. */
export const OUTING_STEPS = `
home | Go home | Ir a casa | Rentrer à la maison | Nach Hause gehen | Ir para casa
pack-bag | Pack bag | Preparar la mochila | Préparer le sac | Tasche packen | Arrumar a mochila
backpack | Backpack | Mochila | Sac à dos | Rucksack | Mochila
lunchbox | Lunchbox | Fiambrera | Boîte à lunch | Brotdose | Lancheira
water-bottle | Water bottle | Botella de agua | Gourde | Trinkflasche | Garrafa de água
pencil | Get a pencil | Lápiz | Prendre un crayon | Bleistift holen | Pegar o lápis
school | Go to school | Ir a la escuela | Aller à l'école | Zur Schule gehen | Ir para a escola
circle-time | Circle time | Asamblea | Regroupement | Morgenkreis | Rodinha
desk-work | Desk work | Trabajo en mesa | Travail à table | Arbeitsblatt | Trabalho de mesa
playground | Playtime outside | Recreo | Récréation | Spielplatz | Recreio
line-up | Line up | Hacer fila | Se mettre en rang | Anstellen | Fazer fila
homework | Do homework | Hacer los deberes | Faire les devoirs | Hausaufgaben machen | Fazer a lição de casa
listen | Listen | Escuchar | Écouter | Zuhören | Escutar
fire-drill | Fire alarm | Alarma de incendio | Alarme incendie | Feueralarm | Alarme de incêndio
classroom | Back to the classroom | Volver al aula | Retourner en classe | Zurück ins Klassenzimmer | Voltar para a sala de aula
wave-hello | Say hello | Decir hola | Dire bonjour | Hallo sagen | Dizer olá
wave-goodbye | Say goodbye | Decir adiós | Dire au revoir | Tschüss sagen | Dizer tchau
thank-you | Say thank you | Dar las gracias | Dire merci | Danke sagen | Dizer obrigado
sit-down | Sit down | Sentarse | S'asseoir | Hinsetzen | Sentar
sit-down:chair | Sit in the chair | Sentarse en la silla | S'asseoir sur la chaise | Auf den Stuhl setzen | Sentar na cadeira
wait | Wait | Esperar | Attendre | Warten | Esperar
all-done | All done | Terminado | C'est fini | Fertig | Acabou
waiting-room | Wait in the waiting room | Sala de espera | Salle d'attente | Wartezimmer | Sala de espera
dentist | See the dentist | Ver al dentista | Voir le dentiste | Zum Zahnarzt | Ver o dentista
open-wide | Open mouth wide | Abrir la boca | Ouvrir la bouche | Mund aufmachen | Abrir a boca
doctor | See the doctor | Ver al médico | Voir le médecin | Zum Arzt | Ver o médico
nurse | See the nurse | Ver a la enfermera | Voir l'infirmière | Zur Krankenschwester | Ver a enfermeira
weigh | Stand on the scale | Subir a la báscula | Se peser | Auf die Waage | Subir na balança
stethoscope | Listen to heart | Estetoscopio | Stéthoscope | Stethoskop | Estetoscópio
injection | Injection | Inyección | Piqûre | Spritze | Injeção
plaster | Plaster | Tirita | Pansement | Pflaster | Curativo
eye-test | Eye test | Revisión de la vista | Test de vue | Sehtest | Exame de vista
haircut | Haircut | Corte de pelo | Couper les cheveux | Haare schneiden | Cortar o cabelo
mirror | Look in the mirror | Mirarse en el espejo | Regarder dans le miroir | In den Spiegel schauen | Olhar no espelho
car | Get in the car | Subir al coche | Monter en voiture | Ins Auto steigen | Entrar no carro
car:ride | Car ride | Ir en coche | Trajet en voiture | Auto fahren | Andar de carro
car:out | Get out of the car | Bajar del coche | Descendre de la voiture | Aus dem Auto steigen | Sair do carro
seat-belt | Seat belt on | Ponerse el cinturón | Mettre la ceinture | Anschnallen | Pôr o cinto de segurança
bus-stop | Wait at the bus stop | Parada de autobús | Arrêt de bus | Bushaltestelle | Ponto de ônibus
bus | Get on the bus | Subir al autobús | Monter dans le bus | In den Bus steigen | Entrar no ônibus
bus:off | Get off the bus | Bajar del autobús | Descendre du bus | Aus dem Bus steigen | Descer do ônibus
station | Go to the station | Estación de tren | Aller à la gare | Zum Bahnhof | Ir para a estação
ticket | Show ticket | Enseñar el billete | Montrer le billet | Ticket zeigen | Mostrar o bilhete
train | Get on the train | Subir al tren | Monter dans le train | In den Zug steigen | Entrar no trem
train:off | Get off the train | Bajar del tren | Descendre du train | Aus dem Zug steigen | Descer do trem
suitcase | Pack suitcase | Hacer la maleta | Faire la valise | Koffer packen | Fazer a mala
airport | Go to the airport | Ir al aeropuerto | Aller à l'aéroport | Zum Flughafen | Ir para o aeroporto
passport | Show passport | Enseñar el pasaporte | Montrer le passeport | Reisepass zeigen | Mostrar o passaporte
airplane | Get on the plane | Subir al avión | Monter dans l'avion | Ins Flugzeug steigen | Entrar no avião
landing | Landing | Aterrizaje | Atterrissage | Landung | Aterrissagem
stop | Stop | Parar | Stop | Stopp | Parar
look | Look | Mirar | Regarder | Schauen | Olhar
hold-hands | Hold hands | Dar la mano | Donner la main | An die Hand nehmen | Mãos dadas
cross-road | Cross the road | Cruzar la calle | Traverser la rue | Straße überqueren | Atravessar a rua
walk | Walk | Caminar | Marcher | Zu Fuß gehen | Caminhar
park | Go to the park | Ir al parque | Aller au parc | In den Park | Ir ao parque
checklist | Shopping list | Lista de la compra | Liste de courses | Einkaufsliste | Lista de compras
trolley | Get a trolley | Carrito de la compra | Prendre un chariot | Einkaufswagen holen | Carrinho de compras
go-shopping | Do the shopping | Hacer la compra | Faire les courses | Einkaufen | Fazer compras
bank-card | Pay | Pagar | Payer | Bezahlen | Pagar
choose | Choose | Elegir | Choisir | Auswählen | Escolher
restaurant | Eat at the restaurant | Comer en el restaurante | Manger au restaurant | Im Restaurant essen | Comer no restaurante
library | Go to the library | Ir a la biblioteca | Aller à la bibliothèque | In die Bücherei | Ir à biblioteca
books | Get books | Libros | Livres | Bücher | Livros
quiet-voice | Quiet voice | Voz baja | Chuchoter | Leise sein | Falar baixo
swimsuit | Swimsuit on | Ponerse el bañador | Mettre le maillot de bain | Badeanzug anziehen | Vestir a roupa de banho
swim | Swim | Nadar | Nager | Schwimmen | Nadar
beach | Go to the beach | Ir a la playa | Aller à la plage | Zum Strand | Ir à praia
zoo | See the zoo animals | Ver el zoo | Visiter le zoo | In den Zoo | Ver o zoológico
cinema | Go to the cinema | Ir al cine | Aller au cinéma | Ins Kino | Ir ao cinema
film | Watch the film | Ver la película | Regarder le film | Film schauen | Ver o filme
present | Give the present | Dar el regalo | Donner le cadeau | Geschenk geben | Dar o presente
play-together | Play together | Jugar juntos | Jouer ensemble | Zusammen spielen | Brincar juntos
sing | Sing | Cantar | Chanter | Singen | Cantar
birthday | Birthday cake | Tarta de cumpleaños | Gâteau d'anniversaire | Geburtstagskuchen | Bolo de aniversário
bike-helmet | Helmet on | Ponerse el casco | Mettre le casque de vélo | Helm aufsetzen | Pôr o capacete
ride-bike | Ride bike | Montar en bici | Faire du vélo | Fahrrad fahren | Andar de bicicleta
`;
