/** key | Spanish | French | German | Portuguese */
export const CELEBRATIONS = `
birthday | cumpleaños, cumple, soplar velas, tarta/pastel/fiesta de cumpleaños, feliz cumpleaños/cumple | anniversaire, souffler bougies, gâteau/fête/goûter d'anniversaire, joyeux anniversaire | geburtstag, geburtstagsfeier, kindergeburtstag, geburtstagsparty, geburtstagskuchen, kerzen auspusten | aniversário, parabéns, cantar parabéns, bolo/festa de aniversário, festa de anos, feliz aniversário
party | fiesta, celebración, celebrar, carnaval | fête, kermesse, carnaval, fêter | party, feier, feiern, =fest, fasching, karneval | festa, festinha, carnaval
present | regalo | cadeau | geschenk | =presente, prenda, abrir/comprar/embrulhar/dar presentes/presente
disco | discoteca | boum, discothèque | disco | discoteca
fireworks | fuegos artificiales | feu d'artifice | feuerwerk, silvester | fogos de artifício, fogo de artifício
sparkler | bengala | cierge magique | wunderkerze |
flowers | ramo de flores | bouquet | blumenstrauß | buquê, ramo de flores
wedding | boda | mariage | hochzeit | casamento
christmas | navidad, árbol de navidad, nochebuena, feliz navidad | noël, sapin, sapin de noël, joyeux noël | weihnachten, weihnachtsbaum, tannenbaum, heiligabend, weihnachtsmarkt, adventskalender, weihnachtsfeier | natal, árvore de natal, feliz natal
santa | papá noel, santa claus | père noël | weihnachtsmann, nikolaus | papai noel, pai natal
halloween | halloween, calabaza | halloween, citrouille | halloween, kürbis | halloween, abóbora, dia das bruxas
ghost | fantasma | fantôme | gespenst | fantasma
diwali | diwali | diwali | diwali | diwali
hanukkah | janucá | hanouka | chanukka | hanucá
eid | ramadán, eid | ramadan, aïd | ramadan, zuckerfest | ramadã
lantern | farolillo | lampion, lanterne | laterne, laternenumzug |
pray | rezar, orar, oración | prier, prière | beten, gebet | rezar, orar, oração
prayer-beads | rosario | chapelet | rosenkranz | rosário
church | iglesia, misa, catequesis, comunión | église, messe, catéchisme, caté | kirche, gottesdienst, kindergottesdienst | igreja, missa, catequese, culto
mosque | mezquita | mosquée | moschee | mesquita
synagogue | sinagoga | synagogue | synagoge | sinagoga
temple | templo | temple | tempel | templo
religion | religión | religion | religion, religions, reli | religião
`;
