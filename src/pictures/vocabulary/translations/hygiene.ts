/** key | Spanish | French | German | Portuguese */
export const HYGIENE = `
toilet | váter, inodoro, wc, retrete, pis, pipí, caca, ir/voy/vamos al baño, =aseo, pipi, popó, popo, orinar, al baño, usar baño, excusado, ir al servicio, ir al wáter | toilettes, wc, pipi, caca, petit coin, cabinets | toilette, klo, wc, pipi, pinkeln, kacka, kacken, aa machen, pullern, pieseln, toilettengang | banheiro, casa de banho, sanita, vaso sanitário, xixi, chichi, cocô, privada, urinar, quarto de banho, no vaso, usar vaso
potty | orinal, bacinica, bacín, pelela, nica | =pot, sur pot, au pot | töpfchen, topf gehen | penico, bacio, troninho
pants-down | bajar pantalón/pantalones | baisser pantalon/culotte | hose runter/herunterziehen/runterziehen | baixar/abaixar calças
wipe | papel higiénico, =limpiarse, limpiar culo/culete, limpiar colita/pompis, papel de baño, limpiarse/limpiar con papel | papier toilette, =essuyer, essuyer fesses | =abwischen, klopapier, toilettenpapier, po abputzen, =abputzen, po/popo abwischen, popo abputzen, wc-papier | papel higiénico, limpar rabo/bumbum, limpar-se
flush | tirar de cadena, cisterna, jalar cadena, jalar palanca, bajar palanca, tirar cadena | =chasse, tirer chasse, chasse d'eau | =spülen, spülung, klo spülen, =abziehen, toilette spülen, runterspülen | descarga, autoclismo
pants-up | subir pantalón/pantalones | remonter pantalon/culotte | hose hoch/hochziehen | subir/puxar/levantar calças
nappy | pañal, cambio de pañal | =couche, changer couche, =change, mettre/enlever couche | windel, wickeln | fralda
wet-wipes | toallitas | lingettes | feuchttücher | toalhitas, lenços umedecidos
wash-hands | lavar manos, lavado de manos, =lavar, mojar/frotar/enjuagar/enjabonar manos, manos limpias | laver mains, lavage mains, =laver, mouiller/frotter/rincer/savonner mains, lavage des mains | hände waschen, händewaschen, =waschen, hände nass/reiben/abspülen/einseifen, hände mit seife/wasser waschen | lavar mãos, =lavar, molhar/esfregar/enxaguar/ensaboar mãos
soap | jabón, lavar cuerpo, enjabonar, gel de ducha | savon, laver corps, savonner, gel douche | seife, einseifen, körper waschen, duschgel | sabão, sabonete, lavar corpo, ensaboar
hand-sanitiser | gel hidroalcohólico/antibacterial/desinfectante, desinfectar manos, desinfectante de manos | gel hydroalcoolique, désinfecter mains | hände desinfizieren, desinfektionsmittel, handgel | álcool em gel, álcool gel, desinfetar mãos
dry-hands | secar manos | sécher/essuyer mains | hände abtrocknen/trocknen | secar/enxugar mãos
sink | lavabo, grifo, lavamanos, fregadero, abrir/cerrar agua | lavabo, robinet, évier, ouvrir/fermer eau | waschbecken, wasserhahn, wasser aufdrehen/zudrehen/an/aus, =spüle | lavatório, pia, torneira
wash-face | lavar cara, asear, aseo personal, limpiar cara/boca | laver visage/figure, débarbouiller, faire toilette, essuyer bouche | gesicht waschen, waschlappen, mund abwischen/waschen, katzenwäsche | lavar cara/rosto, limpar boca/rosto, água no rosto
brush-teeth | dientes, lavar/cepillar dientes, cepillado, lavado/cepillado de dientes | dents, brosser/laver/brossage dents, brossage des/de dents | zähne, zähne putzen, zähneputzen | dentes, escovar/lavar dentes, escovação
toothbrush | cepillo de dientes, cepillo dental, =cepillo | brosse à dents | zahnbürste | escova de dentes, =escova
toothpaste | pasta de dientes, dentífrico, pasta/crema dental, pasta en cepillo, pasta al cepillo | dentifrice | zahnpasta, zahncreme | pasta de dentes, creme dental, pasta na escova, pasta dental, pasta dos dentes
rinse-spit | =enjuagar, escupir, enjuagar boca, enjuague, enjuague bucal | =rincer, cracher, rincer bouche, bain de bouche | =ausspülen, ausspucken, spucken, mund ausspülen, gurgeln, mundspülung | bochechar, cuspir, =enxaguar, enxaguar boca, enxaguante, enxaguante bucal
floss | hilo/seda dental | fil dentaire | zahnseide | fio dental
bath | =baño, bañar, bañera, tina, dar/tomar baño, hora del baño, baño de espuma/burbujas | bain, baignoire | ~bad, baden, badewanne, wanne, schaumbad, badewasser, badewasser einlassen | banho, banheira, banhinho
shower | ducha, duchar | douche, doucher | dusche, duschen, abduschen | duche, ducha, chuveiro, banho de chuveiro
wash-hair | lavar pelo/cabello/cabeza, mojar/enjuagar/aclarar pelo/cabello, lavado de pelo/cabello, aclarar/enjuagar cabeza | laver cheveux, mouiller/rincer cheveux, lavage de/des cheveux, laver/rincer tête | haare waschen, haare nass/ausspülen/abspülen/einschäumen, haarewaschen, kopf waschen/abspülen | lavar cabelo/cabeça, molhar/enxaguar cabelo, lavagem do cabelo, enxaguar cabeça
shampoo | champú, shampoo, acondicionador | shampoing, shampooing, après-shampoing | shampoo, haarshampoo | champô, xampu, shampoo, condicionador, amaciador
towel | toalla, =secar, secar cuerpo, secarse, secar bien, secar cara | serviette, =sécher, sécher/essuyer corps, se sécher, bien essuyer, sécher/essuyer visage | handtuch, abtrocknen, badetuch | toalha, =secar, secar/enxugar corpo, =enxugar, secar bem, secar/enxugar rosto/cara
dry-hair | secar pelo/cabello, secador | sécher cheveux | föhnen, föhn, haare trocknen/föhnen | secar cabelo, secador
brush-hair | peinar, cepillar pelo/cabello, coleta, trenza, desenredar, recoger pelo, =pelo | coiffer, peigner, brosser cheveux, =cheveux, attacher cheveux, démêler, =tresse, queue de cheval | kämmen, haare bürsten/kämmen, =haare, zopf, zöpfe, haare machen/flechten, frisieren, pferdeschwanz, durchkämmen | pentear, escovar/pentear cabelo, =cabelo, prender/amarrar/arrumar cabelo, trança, rabo de cavalo, desembaraçar, maria-chiquinha
hairbrush | cepillo de/del pelo | brosse à cheveux | haarbürste, bürste | escova de cabelo
comb | peine | =peigne | kamm | pente
deodorant | desodorante | déodorant, déo | deo, deodorant | desodorante, desodorizante
perfume | perfume, =colonia | parfum | parfüm, parfum, rasierwasser | perfume, água de colónia/colônia
nail-clippers | uñas, cortaúñas, cortar uñas | ongles, couper ongles, coupe-ongles | nägel, fingernägel, nagelschere, nägel/fingernägel/fußnägel schneiden | unhas, cortar unhas
blow-nose | sonar nariz, sonarse, pañuelo, mocos, limpiar nariz, clínex, kleenex | moucher, mouchoir, laver/nettoyer nez, lavage de nez | nase putzen, taschentuch, schnäuzen, naseputzen | assoar, assoar nariz, lenço, limpar nariz
cover-cough | toser, tos, estornudar | tousser, toux, éternuer | husten, niesen | tossir, tosse, espirrar
sunscreen | crema/protector solar, bloqueador, crema del sol, protección solar | crème solaire | sonnencreme, sonnenmilch, sonnenschutz | protetor/creme solar, =protetor, filtro solar
lotion | =crema, crema hidratante, pomada, loción, echar/poner/dar crema | =crème, crème hydratante, pommade, mettre crème, crème sur jambes/bras/visage/corps | eincremen, =creme, salbe, bodylotion, hände/gesicht/körper eincremen | =creme, hidratante, pomada, passar/colocar creme
lip-balm | bálsamo/protector labial, cacao de labios | baume à lèvres, stick à lèvres | lippenpflege, lippenbalsam, labello, lippenpflegestift | protetor/hidratante labial, batom do cieiro, manteiga de cacau
shave | afeitar | raser | rasieren | barbear, fazer barba
make-up | maquillaje, maquillar, pintalabios, pintar labios | maquillage, maquiller, rouge à lèvres | schminken, lippenstift | maquiagem, maquilhagem, batom, maquiar
nail-polish | pintar uñas, esmalte, pintaúñas | vernis, vernis à ongles | nagellack, nägel lackieren | esmalte, pintar unhas, verniz
period | compresa, tampón, menstruación, toalla sanitaria/femenina | serviette hygiénique, protection hygiénique | =binde, tampon, periode | absorvente, penso higiénico, menstruação
toilets-sign | baño público | toilettes publiques | öffentliche toilette | banheiro público
`;
