export const food = `
apple | Apple | object | ~fruit, apple slices, applesauce, apple sauce, 🍎, fruit salad/bowl/cup
green-apple | Green apple | |
banana | Banana | object | 🍌
orange | Orange | tangerine | =orange, satsuma, clementine, tangerine, mandarin, orange slices, blood orange
grapes | Grapes | | ?raisins, ?dried fruit
strawberry | Strawberry | | ~berries, ?raspberries
blueberries | Blueberries | |
cherries | Cherries | |
pear | Pear | |
peach | Peach | | nectarine, apricot, plum
watermelon | Watermelon | |
melon | Melon | | cantaloupe
pineapple | Pineapple | |
mango | Mango | |
kiwi | Kiwi fruit | kiwi-fruit |
lemon | Lemon | |
lime | Lime | | =lime
coconut | Coconut | |
avocado | Avocado | | guacamole
tomato | Tomato | | cherry tomatoes
carrot | Carrot | | carrot sticks
broccoli | Broccoli or vegetables | | ~vegetables, ~veggies, ~veg, ?cauliflower, ?brussels/brussel sprouts, ?sprouts
cucumber | Cucumber | | pickle, gherkin
corn | Corn or sweetcorn | ear-of-corn | corn on cob, sweet corn
peas | Peas | pea-pod | green beans, edamame
beans | Beans | | baked beans, lentils
potato | Potato | | mash, mashed potato, jacket/baked potato, spuds, sausage/sausages/bangers and mash
sweet-potato | Sweet potato | roasted-sweet-potato | yam
pepper | Bell pepper | bell-pepper | capsicum, ~pepper
chilli | Chilli pepper | hot-pepper | chili, =spicy
lettuce | Lettuce or greens | leafy-green | spinach, cabbage, kale, =greens
salad | Salad | green-salad |
onion | Onion | |
garlic | Garlic | |
ginger | Ginger root | ginger-root | !ginger
mushroom | Mushroom | brown-mushroom |
aubergine | Aubergine or eggplant | eggplant |
olives | Olives | olive |
nuts | Nuts or peanuts | peanuts | ?peanut butter, almonds, cashews, walnuts, pistachios
bread | Bread | | loaf, garlic bread, =bun, ?yorkshire pudding, english muffin, hot cross bun, ?scone
baguette | Baguette | baguette-bread | bread roll, bakery, baguette
bagel | Bagel | | cream cheese bagel
croissant | Croissant | | pastry, ?sausage/cinnamon roll, pain au chocolat, brioche
flatbread | Flatbread | | naan, pitta, pita, roti, chapati, tortilla
pancakes | Pancakes | | crepe, flip pancake
waffle | Waffle | | eggo
pretzel | Pretzel | |
sandwich | Sandwich | | sarnie, butty, toastie, grilled cheese, pbj, pb j, peanut butter and jelly, panini, cheese/ham/tuna/egg/jam/chicken ham/cheese/mayo/salad sandwich/toastie, uncrustable
wrap | Wrap or burrito | burrito | =wrap, fajitas, chicken wrap, enchiladas, cheese/ham/tuna/tortilla/veggie/salad wrap
taco | Taco | | quesadilla, ?nachos
tamale | Tamale | |
kebab | Kebab or stuffed pitta | stuffed-flatbread | gyro, shawarma
falafel | Falafel | | ?meatballs
pizza | Pizza | |
burger | Burger | hamburger | hamburger, cheeseburger, mcdonalds, happy meal, fast food, maccies, burger king, maccy/maccie/mickey d/ds, mcds, sloppy joes
hot-dog | Hot dog or sausage | | hotdog, frankfurter, corn dog, ~sausage
fries | Chips or fries | french-fries | french fries, =wedges, tater tots, hash browns
crisps | Crisps or potato chips | object | potato chips, bag/packet of chips/crisps, chip/crisp bag/packet, pringles, lays chips, ?tortilla chips, ?doritos, ?cheetos, ?wotsits, ?quavers
fish-fingers | Fish fingers | object | fish sticks, fish and chips, eat fish, fishcakes, fish for dinner/lunch/tea, ?salmon, ?tuna, cod, ?fish pie, chippy, chip shop, chippy tea
chicken | Chicken | poultry-leg | drumstick, =roast, roast dinner, chicken wings
chicken-nuggets | Chicken nuggets | object | nuggets, nuggies, mcnuggets, dino/dinosaur/veggie nuggets, chicken tenders/strips/goujons/dippers/bites/fingers, popcorn chicken
meat | Meat or steak | cut-of-meat | beef, pork, =ham, lamb chop, barbecue, bbq, =pork chop, mince, meatloaf, =ribs, turkey dinner, ?salami, ?pepperoni
bacon | Bacon | |
egg | Egg | | boiled egg, easter egg, egg hunt, collect eggs
cheese | Cheese | cheese-wedge | cheese string/stick, babybel, cream/cottage cheese
butter | Butter | | margarine, ~butter, spread butter
pasta | Pasta or spaghetti | spaghetti | macaroni, mac and/n cheese, macaroni cheese, bolognese, spag bol, lasagne, lasagna, ravioli, tortellini, penne, gnocchi, spaghetti and meatballs, spaghettios, pasta bake
noodles | Noodles | steaming-bowl | ramen, pho, stir fry
rice | Rice | cooked-rice | biryani, pilau, couscous
rice-ball | Rice ball | | onigiri
curry | Curry | curry-rice | dal, dhal
soup | Soup or stew | pot-of-food | casserole, broth, chili con carne, chilli con carne
paella | Paella | shallow-pan-of-food | risotto
sushi | Sushi | |
dumpling | Dumpling | | gyoza, pierogi, empanada
prawn | Prawn or shrimp | fried-shrimp | scampi
bento | Bento box | bento-box |
tinned-food | Tinned food | canned-food | canned food, =tin, =cans
jar | Jar | | =jam, ~jar
honey | Honey | honey-pot | ?=syrup
salt | Salt | | ~salt
popcorn | Popcorn | |
cookie | Cookie or biscuit | | bickie, oreo, digestives, graham crackers, ?flapjack, jaffa cake, custard cream, jammie dodger, animal crackers, rich tea, gingerbread, gingerbread man
fortune-cookie | Fortune cookie | |
cake | Cake or dessert | shortcake | ~dessert, cheesecake, brownie, bake/cake sale
cupcake | Cupcake or muffin | | fairy cake, ice/decorate/frost cupcakes
doughnut | Doughnut or donut | |
pie | Pie | | tart, crumble, quiche, shepherds/shepherd/cottage/pot pie
pudding | Pudding or custard | custard | flan, jello, =jelly, mousse, rice pudding, trifle
chocolate | Chocolate | chocolate-bar | chocolate/candy bar, choc, kit kat, kitkat, freddo, chocolate buttons, kinder egg, smarties, dairy milk, ?~nutella
sweets | Treat, sweets or candy | candy | ~treat, sweetie, gummies, haribo, gummy bears, jelly beans, marshmallows, m and ms, fruit gums, fudge, toffee, ?cough drop/sweet
lollipop | Lollipop | | lolly
ice-cream | Ice cream | soft-ice-cream | icecream, gelato, ice cream cone/van/truck, dairy queen
ice-lolly | Ice lolly or popsicle | object | ice/freezer/freeze pop, icy pole, ice lollies
sundae | Ice cream sundae | ice-cream | frozen yogurt
snow-cone | Snow cone | shaved-ice | shaved ice, sorbet
`;
