export const places = `
park | Park | object | local park
garden | House and garden | object | ~garden, backyard, back yard, ~yard, play in garden/yard/backyard, =lawn, ?allotment, 🏡, ?botanical garden, help in garden/yard
neighbourhood | Neighbours' houses | houses | neighbour, neighbor, neighborhood, someone house, friend house, next door
go-shopping | Shopping at the store | scene | shopping, supermarket, grocery, groceries, grocery store/shop/shopping, food/big/weekly shop, shops, =shop, ~store, tesco, asda, aldi, lidl, sainsburys, morrisons, walmart, costco, kroger, go to target, =market, ~buy, errands, !target, waitrose, =coop, co op, trader joes, whole foods, woolworths, coles, buy food/milk/bread, click and collect, home depot, home bargains, dollar tree/store/general, five below, poundland, argos, primark, b q, pets at home, petsmart, garden centre/center, best buy, sams club, safeway, publix, pet shop/store, toy shop/store, food order, online shop/order, instacart, ocado, shoe/sweet/charity/thrift/hardware shop/store, goodwill, farmers market, marks and spencer, m and s, iceland, smyths, hobby lobby, old navy, tk/tj maxx, superdrug, flea/street market, butcher, greengrocer, ?food bank/pantry, ?garage/yard/jumble sale, target/costco/walmart/grocery run
trolley | Shopping trolley or cart | shopping-cart | trolley, =cart, shopping cart, in/push cart, get/grab/return cart
corner-shop | Corner shop or store | convenience-store | corner shop/store, convenience store, newsagent
mall | Shopping mall | department-store | mall, shopping centre/center, department store, ikea
shopping-bags | Shopping bags | | clothes/shoe shopping, unpack shopping/groceries, shopping/groceries away
beach | Beach holiday or vacation | beach-with-umbrella | seaside, =holiday, vacation, =coast, rock pool/pools/pooling, summer holidays/vacation
sea | Sea wave | water-wave | =sea, ocean, =waves, surfing, surf lesson
forest | Forest or woods | evergreen-tree | forest school, woodland, pine tree
countryside | Countryside | national-park | national park, ?=lake, ?=river, =nature, nature reserve, country park
mountain | Mountain | | =hill
camping | Camping | | =camp, campsite, summer camp, caravan holiday, glamping
scouts | Scouts badge | fleur-de-lis | scouts, cubs, cub/boy/girl/beaver scouts, scouting, =beavers, ?=brownies, ?=guides, ?girl guides, ?rainbows
tent | Tent | |
farm | Farm tractor | tractor | farm, tractor, petting zoo
zoo | Zoo giraffe | giraffe | zoo, giraffe, safari, safari/wildlife park
aquarium | Aquarium fish | tropical-fish | aquarium, sea life, fish tank
museum | Museum | classical-building | exhibition
cinema | Cinema or movies | film-projector | movies, movie theater/theatre, =projector, go to pictures
funfair | Funfair wheel | ferris-wheel | funfair, =fair, fairground, carnival, ferris/big wheel, fete, school/summer/county/state fair
theme-park | Theme park ride | roller-coaster | theme/amusement park, roller coaster, rollercoaster, disneyland, legoland, disney world
carousel | Carousel | carousel-horse | merry go round
circus | Circus | circus-tent |
stadium | Stadium | | arena
castle | Castle | | palace
hotel | Hotel | | motel
town | Town or city | cityscape | downtown, town centre, high street, =community, community outing, ~town, ~city, ?community centre/center, sightseeing
fountain | Fountain | | =fountain
island | Island | desert-island | =island
desert | Desert | | =desert
volcano | Volcano | |
building-site | Building site | building-construction | construction site, =crane, digger
factory | Factory | | warehouse
map | Map | world-map | ?~trip, ?~day trip, ?~outing, ?~day out, ?~excursion, =directions, geocaching, treasure hunt/map
`;
