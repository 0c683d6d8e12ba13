export const meals = `
eat-breakfast | Eat breakfast | scene | breakfast, brekkie, bfast, brekky, breaky, brunch, breakfast club, make breakfast, morning meal
eat-lunch | Eat lunch | scene | lunch, lunchtime, luncheon, lunch break, school dinner/dinners/lunch, cafeteria, canteen, lunch/dinner hall/room, lunchroom, hot lunch, midday meal, lunch bunch
eat-dinner | Eat dinner or supper | scene | dinner, supper, dinnertime, suppertime, teatime, tea time, eat tea, evening/family meal, ~meal, mealtime, ~eat, ~food, din dins, =dine, time for tea, have tea, =diner, tea at home, eat food, down for tea, finish your plate/food, blow on food
eat-snack | Eat a snack | scene | snack, snacktime, snack break, elevenses, morning tea, nibbles, fruit time/break, cereal/granola/snack bar, =munch, bite to eat, have bite to eat, fruit snacks, veggie straws, fruit roll up, trail mix, protein bar
try-a-bite | Try a bite | scene | try/take/have bite, try/take/have one/1/small/little/tiny bite, =one bite, one more bite, no thank you bite, try/taste new food, try/taste food, food tasting, taste test, tasting plate, try taste, =taste it, small/little/tiny bites, !bite
drink-water | Drink water | scene | ~drink, =water, drink/sip/have/get water, glass/cup of water, thirsty, hydrate, water/drink break, =sip, cold drink, water fountain, cold/ice water, sparkling water, thickened drink/fluids
sit-at-table | Sit at the table | scene | sit at/to table, come/go to table, stay at table, sit at dinner table, =leave table, =get down from table
cook | Cook or bake | scene | cook, bake, cookery, make/cook/prepare/prep/start dinner/lunch/supper/meal/food, help with dinner, help in kitchen, meal prep, =kitchen, food tech, recipe, bake/make cake/cookies/biscuits/cupcakes, ingredients, cooking, baking, batch cook, knead, sift, marinate, simmer, saute, slow cooker, crockpot, crock pot, instant pot, hello fresh, roll out dough/pastry, measure flour/sugar, bread/pizza/cookie dough, ?oven gloves/mitts, cookie dough, home ec/economics, read/follow recipe, rolling pin, cookie cutters
chop | Chop with a knife | object | chop, chopping, ^chop, ^slice, chop/cut/slice vegetables/veggies/veg/fruit/carrots/onions, cut up vegetables/veggies/fruit, chopping/cutting board, knife skills, ?=peel, ?grate, dice onion/onions/vegetables
stir | Stir or mix bowl | object | stir, ~mix, ~mixing, whisk, ^stir, ^mix, ^whisk, stirring, mixing bowl, mix ingredients/batter/together, beat eggs, =batter, =mixture
lunchbox | Lunchbox | object | lunch box/bag, packed lunch, pack lunch, snack box, make/prep packed lunch, lunchables
water-bottle | Water bottle | object | drink/drinks bottle, =bottle, fill/refill bottle, fill water bottle, flask, thermos, stanley cup, rinse/wash bottle
plate | Plate and cutlery | fork-and-knife-with-plate | ~plate, =serve, cutlery, fork, knife and fork, silverware, utensils, cut up food/dinner, !leftovers, eat leftovers, cut food/meat, use knife, =knife, use knife and fork, put away dishes/plates, clean dishes away
restaurant | Restaurant or cafe | object | eat out, eating out, out for dinner/lunch/meal/tea, meal/dinner/lunch out, =go to diner, coffee shop, starbucks, costa, food court, nandos, out to eat, lunch/dinner/eat/breakfast at/in cafe/restaurant, wetherspoons, chick fil a, chuck e cheese, taco bell, olive garden, pizza express, kfc, subway sandwich, greggs, wendys, applebees, ihop, panera, chipotle, dunkin, cracker barrel, red lobster, panda express, ~waiter, ~waitress, 🍴, pizza hut, carvery
menu | Menu to order food | object | menu, order food, order my/your food/meal/lunch/dinner/drink, order meal/lunch/dinner/drink, order at counter, read menu, choose from menu, look at menu, place order
spoon | Spoon | object | teaspoon, 🥄
chopsticks | Chopsticks | |
cup | Drink cup with straw | cup-with-straw | ~cup, =glass, sippy cup, beaker, soda, fizzy drink/pop, =pop, cola, coke, lemonade, milkshake, smoothie, soft drink, slushie, protein shake, =fizzy, ribena, gatorade, sprite, pepsi, !shake, water/drinking glasses, dr pepper, ~straw
milk | Glass of milk | object | milk, warm/chocolate/oat milk, pour milk, 🥛
juice | Juice box | beverage-box | juice box/carton, orange/apple juice, =squash, oj, cordial, fruit shoot, capri sun, orange/blackcurrant squash
hot-drink | Tea, coffee or cocoa | hot-beverage | coffee, =tea, cup of tea, cuppa, drink/make/herbal tea, hot chocolate/cocoa, cocoa, latte, coffee/tea break, cappuccino, espresso, =brew, ovaltine, horlicks, chai, tea bag, teabag, ?iced tea, sleepy/sleepytime/bedtime/camomile/chamomile tea, ~mug
teapot | Teapot | | tea party
kettle | Kettle | object | kettle, boil kettle/water, kettle on
green-tea | Green tea | teacup-without-handle | matcha
bubble-tea | Bubble tea | | boba
baby-bottle | Baby bottle | | =formula, bottle feed, milk bottle, bedtime bottle, night feed
pour | Pour a drink | pouring-liquid | =pour, ?=spill
ice-cube | Ice cube | ice | =ice
cereal | Bowl of cereal | object | cereal, ~bowl, cornflakes, corn flakes, cheerios, weetabix, granola, muesli, rice krispies, coco pops, shreddies, frosties, froot/fruit loops, lucky charms, frosted flakes, shredded wheat, special k, honey hoops, cinnamon toast crunch, 🥣
porridge | Porridge or oatmeal | object | oats, ready brek
toast | Toast | object | toaster, french toast, crumpet, bread in toaster, beans/egg/cheese/jam/butter on toast, spread jam
yogurt | Yogurt | object | yoghurt, yoghourt, fromage frais, yoplait, gogurt, go gurt, frube, petits filous
crackers | Crackers | object | goldfish crackers, breadsticks, oatcakes, rice cake, cheez its, ritz, cheddars, cheez it, triscuits, cream crackers
fridge | Fridge or freezer | object | refrigerator, ~freezer, ~fridge, defrost freezer, ?ice box, restock/fill/stock fridge
microwave | Microwave | object | reheat, heat up, ^microwave
oven | Oven or stove | object | stove, cooker, hob, preheat, ?air fryer
frying-pan | Fried egg in pan | cooking | =pan, =fry, fried egg, omelette, omelet, scrambled eggs
takeaway | Takeaway or takeout | takeout-box | take away/out food, chinese food/takeaway, deliveroo, doordash, uber eats, just eat, grubhub, order pizza/takeaway, food truck, order food online
`;
