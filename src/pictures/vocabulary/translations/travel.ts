/** key | Spanish | French | German | Portuguese */
export const TRAVEL = `
car | coche, carro, auto | voiture, auto | auto, autofahren, parken, parkplatz | carro
seat-belt | cinturón, abrochar cinturón | ceinture, s'attacher, attacher ceinture | anschnallen, gurt, abschnallen, sicherheitsgurt | cinto, cinto de segurança
car-seat | silla de/del coche, sillita | siège auto | kindersitz, autositz | cadeirinha, sentar na cadeirinha
bus | autobús, bus, guagua, =colectivo, autocar, ruta/transporte/camión escolar, ómnibus | bus, autobus, car scolaire, autocar, =car, ramassage/transport scolaire | bus, schulbus, busfahren | ônibus, autocarro, transporte escolar
bus-stop | =parada, parada de/del autobús/bus | arrêt de/du bus, abribus | bushaltestelle, haltestelle | ponto/parada de/do ônibus, paragem, paragem do autocarro
minibus | furgoneta, microbús | minibus, camionnette | kleinbus, fahrdienst | van, perua, carrinha
taxi | taxi, uber | taxi, vsl | taxi | táxi, uber
train | tren | train | zug, =bahn | trem, comboio
station | =estación, estación de tren | gare | bahnhof | =estação, estação de trem/comboios
underground | metro, subte | métro, rer | u-bahn, s-bahn | metrô
tram | tranvía | tram, tramway | straßenbahn, tram | =elétrico, bonde
fast-train | tren de alta velocidad | tgv | schnellzug | trem-bala
airplane | avión, vuelo | avion | flugzeug, flug, =fliegen | avião, =voo
airport | aeropuerto, despegue, despegar | aéroport, décollage, embarquement | flughafen, abflug | aeroporto, decolagem, embarque
landing | aterrizaje, aterrizar | atterrissage, atterrir | landung, landen | aterrissagem, aterragem, pouso
passport | pasaporte | passeport | reisepass | passaporte
suitcase | maleta, equipaje | valise, bagages | koffer, gepäck, reise, reisen, verreisen | mala, bagagem
baggage-claim | recoger maletas/equipaje | récupérer bagages | gepäckausgabe | esteira de bagagem
helicopter | helicóptero | hélicoptère | hubschrauber | helicóptero
boat | barco, barca | bateau | boot | barco
ferry | ferri, ferry | ferry | fähre | balsa
ship | crucero | croisière, paquebot | schiff | navio
cable-car | teleférico | téléphérique | seilbahn | teleférico
motorbike | moto | moto | motorrad | moto, mota
moped | ciclomotor | scooter | moped | lambreta
truck | =camión | camion | lkw, lastwagen | caminhão, camião
ambulance | ambulancia | ambulance | krankenwagen | ambulância
fire-engine | camión de bomberos | camion de pompiers | feuerwehrauto | caminhão/carro de/dos bombeiros
police-car | coche de policía | voiture de police | polizeiauto | carro de/da polícia
walk | pasear, paseo, caminar, ~andar, a pie, andando, dar vuelta, caminata | promenade, promener, marcher, balade, à pied, balader | spazieren, spaziergang, wandern, zu fuß, wanderung, spazierengehen, wandertag | passear, passeio, caminhar, ~andar, a pé, caminhada, dar volta
hold-hands | dar/coger mano, de mano, agarrar/tomar mano | donner/tenir/tiens main | hand halten/geben, an hand, an hand gehen/nehmen | dar mão, mãos dadas, segurar mão
cross-road | =cruzar, paso de cebra, cruzar calle/carretera, paso de peatones, mirar a dos/ambos lados | traverser, passage piéton, bonhomme vert, regarder à gauche, regarder des deux côtés | straße überqueren, zebrastreifen, über straße, überqueren, links und rechts schauen/gucken | atravessar, passadeira, faixa de pedestres, olhar para dois lados
traffic-light | semáforo | feu rouge/vert/tricolore | ampel | semáforo, sinal verde/vermelho
pushchair | carrito, cochecito, carriola, silla/sillita de paseo | poussette | kinderwagen, buggy | carrinho de bebé, !carrinho, no carrinho, passear de carrinho
road | =calle, carretera | =rue, =route | =straße, autobahn | =rua, estrada
fuel | gasolina, gasolinera | essence, faire plein, station-service | tanken, tankstelle | gasolina, abastecer
footprints | huellas | empreintes | fußspuren | pegadas
compass | brújula | boussole | kompass | bússola
`;
