export const clothes = `
get-dressed | Get dressed in clothes | scene | dressed, =dressing, clothes, clothes on, get changed, =change, change clothes, outfit, dress myself/yourself/self, =get ready, choose/pick/lay clothes, get ready for school/work, out of pyjamas/pajamas/pjs, something/what to wear, into dry/clean clothes, dress warmly, dress for weather
get-undressed | Get undressed | scene | undress, undressed, clothes/pyjamas/pajamas/pjs/jammies/uniform off, take off clothes, remove clothes, =strip, strip off, pyjama/pajama pants/top/bottoms off, take off wet/muddy/school/work clothes, wet/muddy/school/work clothes off
underwear | Underwear | object | underpants, undies, knickers, briefs, boxers, boxer shorts, panties, clean/fresh pants, vest and pants, big boy/girl pants
bra | Bra | object | bra on/off, sports/training bra, bralette, brassiere
t-shirt | T-shirt | | shirt, tshirt, tee shirt, =top, top on, polo shirt, =tee, =tops, long sleeve, pe/gym/football/soccer shirt/top, arms in sleeves, arms through sleeves, arms in holes, head through hole/shirt/top, crop top
blouse | Blouse or shirt | womans-clothes | blouse, tunic
vest | Vest or tank top | object | vest, undershirt, singlet, 🎽, thermals, base layer
pe-kit | PE kit, gym clothes | object | pe/gym/sports/football kit, pe/gym/sports/workout clothes, pe/gym/soccer uniform, games kit, change/get into pe/gym/sports/football kit, pe/gym/football kit on, change for pe/gym, changed for pe/gym, change/get into pe/gym clothes, sportswear
trousers | Trousers, pants or jeans | jeans | trousers, pants, jeans, leggings, joggers, sweatpants, tracksuit, slacks, =bottoms, dungarees, overalls, zip/zipper fly/flies, do up fly/flies, ?tuck in shirt, ?tuck in and zip
belt | Belt | object | =belt, =belt on/off, trouser/pants belt, belt through loops, undo/unbuckle/fasten/buckle/loosen trouser belt, undo belt, buckle belt
shorts | Shorts | | pe/gym/football/soccer/running/cycling shorts
skirt | Skirt | object |
dress | Dress | | frock, pinafore, dress on, !dress, party/summer/sun/school/pretty/red/blue/green/yellow/pink/purple/black/white dress, sundress, my/your dress, wear dress, on dress, dress off
sweater | Sweatshirt, sweater or jumper | object | hoodie, hoody, sweatshirt, cardigan, pullover, fleece, jersey, cardi, jumper
school-uniform | School uniform | object | uniform, blazer, school clothes, uniform on
socks | Socks | | socks on/off, matching socks, pair of socks, pe/gym/football/soccer/bed/sleep/grip socks
tights | Tights | object | tights, tights on/off, pantyhose, =stockings
shoes-on | Put shoes on | scene | shoes/trainers/sneakers on, tie/fasten shoes/laces, laces, shoelaces, velcro, double knot, bunny ears laces, shoe tying, tying shoes
shoes | Sneakers, shoes or trainers | running-shoe | shoes, sneakers, shoes/trainers/sneakers off/away, running/tennis/gym/pe shoes, plimsolls, footwear, shoes on rack, cleats, =shoe, =kicks, =runners, daps, ?wipe feet, trainers
smart-shoes | Smart shoes | mans-shoe | school/work/dress shoes, polish shoes
flat-shoes | Flat shoes | flat-shoe | ballet flats/pumps
high-heels | High heels | high-heeled-shoe |
sandals | Sandals or flip-flops | thong-sandal | flip flops, flipflops, crocs, sliders
boots | Boots | hiking-boot | walking/hiking/snow/winter boots
rain-boots | Rain boots or wellies | object | wellingtons, wellington/welly boots, gumboots, galoshes, rainboots
slippers | Slippers | object | indoor/house shoes
coat-on | Put coat on | scene | coat/jacket/raincoat on, zip coat/jacket, zipper, wear coat/jacket, dress/wrap up warm, ~zip up, =zip, do up zip, line up zip
buttons | Do up buttons | object | buttoning, unbutton, button up, do/fasten/undo buttons, button coat/cardigan/jacket/shirt/blouse, shirt/coat buttons, button practice/board, =buttons
hang-coat | Hang up coat | scene | hang coat/jacket, coat/jacket on peg/hook, coat/jacket off/away, =hook, =hang up, cloakroom, coat hook/peg/rack, on peg, =my/your peg
coat | Coat or jacket | | raincoat, rain coat/jacket, anorak, parka, waterproofs, snowsuit, windbreaker
cap | Cap or hat | billed-cap | hat, baseball cap, =cap, cap on, ?bonnet, ?cap back on
woolly-hat | Woolly hat or beanie | object | beanie, woolly/winter hat, bobble/wooly/knit/snow hat, toque
sun-hat | Sun hat | womans-hat | sunhat
scarf | Scarf | | snood
gloves | Gloves or mittens | | mitts
pyjamas-on | Put pyjamas on | scene | pyjamas/pajamas/pjs/pj/jammies/jamas/nightie on, into pyjamas/pajamas/pjs/jammies, ready for bed, dressed/change/changed for bed
pyjamas | Pyjamas or pajamas | object | pjs, pj, p j, jammies, jamas, jim jams, jimjams, nightie, nightgown, nightdress, nightwear, night clothes, onesie, sleepsuit, sleep sack/suit, pyjama/pajama/pj pants/top/bottoms/shirt, sleep shirt
robe | Dressing gown or robe | object | bathrobe, housecoat, kimono, 👘
swimsuit | Swimsuit or swimming costume | one-piece-swimsuit | swimming/swim/bathing costume/suit/trunks/shorts/kit/things/stuff/bag, =trunks, swimmers, cossie, swimwear, togs, leotard, ?wetsuit, ?rash vest/guard, swimming costume
bikini | Bikini | |
glasses | Glasses | | spectacles, specs, eyeglasses, reading glasses, clean glasses, ~glasses, glasses on/off, wear glasses, new glasses, glasses fitted/fitting, wipe glasses
sunglasses | Sunglasses | | sun glasses, =shades, sunnies
tie | Shirt and tie | necktie | =tie, necktie, tie on, school tie, =suit
wristwatch | Wristwatch | watch | =watch on, wear watch, smartwatch, fitbit, apple watch, put on watch, my/your watch, watch off, take off watch
backpack | Backpack or school bag | | ~bag, bag on, rucksack, schoolbag, bookbag, book bag, knapsack, satchel, back pack, hang bag/backpack, unpack bag/backpack, =unpack, empty bag/backpack, bag/backpack away, bag/backpack on peg/hook, get/grab bag, bags, school things/stuff, belongings, pe/gym/kit bag
pack-bag | Pack school bag | scene | pack bag/backpack/rucksack/schoolbag/bookbag, =pack, pack up, pack for school, books/homework/folder in bag/backpack, bag ready, pack things/books, lunch/lunchbox/bottle/folder in bag/backpack, pack pe/gym/sports/football kit
handbag | Handbag | |
umbrella | Umbrella | | brolly
hand-fan | Hand fan | folding-hand-fan | paper fan
sari | Sari | | saree
safety-vest | High-visibility vest | | hi vis/viz, high vis/viz
lab-coat | Lab coat | |
apron | Apron | object | apron on/off, pinny, smock, art/paint/painting/cooking smock/apron, art/paint/painting shirt
ring | Ring or jewellery | | =ring, jewelry, ?earrings, ?~necklace, ?~bracelet
gem | Gem or jewel | gem-stone | =gem, gemstone, =crystals
bow | Hair bow or ribbon | ribbon | hair clip/band/bobble, headband, scrunchie, =bow
safety-pin | Safety pin | |
crown | Dressing up crown | | tiara, dress/dressing up, =costume, fancy dress, =crown
top-hat | Top hat | |
`;
