export const chores = `
tidy-toys | Tidy up toys | scene | tidy/clean/clear up, cleanup, tidy/clean/clear toys/room/bedroom/playroom, toys/things/stuff/lego/blocks away, pick up toys/room, pack/put/tidy away, toy box, toybox, toys in box/bin/basket, declutter, =put back, tidy, tidyup, pick up things/stuff/floor/mess, =mess, organise/organize room/toys, straighten room, room reset, =put away, everything away, pack up/away toys, toys on shelf, game away, toys/things/game back, clear desk, clean desk up, clean out desk, tidy desk, books away
set-table | Set the table | scene | set/lay table, placemats, plates/cutlery/forks on table, plates/cutlery out, napkins/cups/glasses/spoons/knives/mats on table, napkins/forks/knives out
clear-table | Clear plate from table | scene | clear table/plate/dishes/place/bowl, plate/bowl/dishes/cup away, plate/bowl/dish/dishes/cup in/to sink/kitchen, scrape plate, take plate, clear away, scrape leftovers/food, plate/bowl/dishes/cup on counter/side/worktop, clear breakfast/lunch/dinner, bus tables, tray away, return/clear/empty/dump tray, take/carry tray
wipe-table | Wipe table or counter | scene | wipe/clean/wash table/counter/surfaces/worktop/desk/sides, wipe down, clean kitchen, wipe counters/hob/stove/bench, clean spill/counters, wipe spill, spray and wipe, wipe shelves/shelf/fridge/microwave/tray/board, clear/clean surface, wipe placemat/placemats/highchair, polish table/furniture/surfaces, =counter, wipe cupboard/cupboards/cabinets, dry up spill, wipe up spill, =wipe up
wash-dishes | Wash the dishes | scene | dishes, do washing up, wash/rinse/dry/do dishes/pots/plates/plate/bowl/cup, drying up, dishs, scrub pots/pans, =pots, clear sink, wash/dry glasses/cups/cutlery/pans, dry up, washing up, ~wash up, tea/dish towel, soak pans/pots/dishes, draining board, dish rack
dishwasher | Dishwasher | object | load/unload/empty dishwasher, plate/dishes/bowl in dishwasher, dish washer, dishwasher tablet/pod
laundry | Laundry basket | scene | laundry, hamper, dirty clothes/washing, wash/washing basket, clothes in basket/hamper/wash/laundry, do/sort washing, wash clothes, pick up clothes, =wash basket, towel/towels in hamper/basket/wash, sort clothes, pyjamas/pajamas/pjs/socks in hamper/basket/wash/laundry, ~washing, clothes off floor, clothes up off floor, pick clothes up, sort whites/darks, wash sheets/towels/bedding/uniform, sheets/bedding/uniform/kit in wash/laundry/hamper
washing-line | Laundry on washing line | object | peg out, clothesline, clothes line, washing line, bring in washing, hang out washing, hang washing/laundry, peg washing/clothes, washing on/off line, clothes on line, ?airer, ?drying rack, =pegs, clothes pegs, clothespins
washing-machine | Laundry washing machine | object | washing machine, washer, =dryer, tumble dryer/drier, wash/washing/load on, launderette, laundromat, detergent, washing/clothes in machine, clothes/washing/laundry in/into/to/from washer/dryer, in/into/from dryer, fabric softener/conditioner, washing powder, laundry pod, powder/pod/soap in machine, dry laundry/washing, !dry clothes, load/unload/empty/start dryer/washer
fold-clothes | Fold laundry clothes | scene | =fold, =folding, fold clothes/laundry/washing/towels, clothes/laundry/washing away, pair/match/sort socks, put away laundry, fold tea towels, ^fold, put away clean clothes, clean clothes/laundry/washing away
iron | Iron | object | ironing, iron clothes/shirt/uniform, ^iron
take-out-rubbish | Take out trash bin | scene | rubbish, trash, garbage, bins, bin/bins out, empty bin, bin day/bag/night, wheelie bin, take out rubbish/trash/garbage/bins, =wheelie, change bin bag, trash/rubbish bag, dumpster, =bins in, food/garden waste, food/garden bin, trash/garbage can out, trash/garbage can to curb/street/road, bin/trash/garbage collection
bin | Rubbish bin | wastebasket | in bin/trash/garbage/rubbish, trash/garbage can, throw away/out, wastebasket, dustbin, spit out gum, spit gum, gum in/into bin/trash, throw towel/tissue/wrapper/rubbish/trash away, throw paper towel away, throw away paper towel, bin liner, towel/tissue/wipes in bin/trash, ~bin, sanitary bin
cobweb | Cobweb | spider-web | spider web
litter | Litter in the bin | litter-in-bin-sign | litter picking/pick, pick up litter, !litter
recycling | Recycling | recycling-symbol | recycle, recycling bin, ?compost, cardboard/bottles/cans out, flatten boxes/cardboard, crush cans
sweep | Sweep with a broom | scene | sweep, sweep/brush/clean floor, dustpan, sweeping
duster | Dusting with a duster | object | =dust, dusting, ^dust, duster, feather duster, dust shelves/shelf/furniture/room/bedroom/surfaces/blinds, dust tv stand
broom | Broom | | ~chores, housework, ~jobs, =cleaning, =clean, clean house
vacuum | Vacuum or hoover | scene | vacuum cleaner, vac, vacuum/hoover carpet/floor/room/rug, vacuuming, hoovering, roomba, dyson
mop | Mop bucket | object | mop, mop/wash floor, mop and bucket, swiffer, wipe floor
bucket | Bucket | | bucket, pail, bucket and spade, fill/empty bucket
sponge | Cleaning sponge | | clean/scrub bathroom/toilet/sink/bath/shower/windows, wash windows, ~sponge, clean/scrub tub/bathtub/mirror/oven/fridge/microwave, squeegee
plunger | Plunger | | ?plumber, unblock, unclog
feed-pet | Feed the pet cat | scene | feed cat/pet/kitten/kitty/animals, cat/pet food, pet care, =feed, cat/pet bowl/breakfast/dinner/water
walk-dog | Walk the dog | scene | walk dog/puppy, dog walk, walkies, take dog out, dog for walk, dog park, dog lead/leash/harness, lead/leash on, dog round/around block
water-plants | Water the plants | scene | water plants/flowers/garden/seeds, watering, watering can, gardening, water tomatoes/vegetables/veggies/lawn/grass/herbs/tree/houseplants, =hose, water orchids/roses/succulents/cactus/pots/beds/seedlings, water sunflowers/beans/strawberries/cress/bulbs, weeding, weed garden, pull weeds, dig garden
lawn-mower | Mow the lawn | object | mow, mower, lawnmower, mowing, mow lawn/grass/yard/garden, cut grass/lawn
rake | Rake leaves | object | rake, raking, rake leaves, rake up leaves, rake garden/lawn/yard, yard work, yardwork
plant | Pot plant | potted-plant | houseplant, ~plant
basket | Picnic basket | | picnic, picnic basket/hamper, teddy bears picnic, ~basket
tools | Tools | hammer-and-wrench | diy, =repair, woodwork, design technology, =dt, =workshop, =fix, shop class, =assemble, =maintenance
hammer | Hammer | |
saw | Hand saw | carpentry-saw | sawing, carpentry, !saw
screwdriver | Screwdriver | |
spanner | Spanner or wrench | wrench | metalwork
nut-and-bolt | Nut and bolt | | nuts and bolts
toolbox | Toolbox | | tool box
ladder | Ladder | | ~ladder
`;
