export const animals = `
dog | Pet dog | | puppy, doggy, doggie, pup, feed dog/puppy, dog food, let dog out, brush/pet/stroke dog, 🐶, dog dinner/breakfast/poo/poop/bowl/water/bath
cat | Pet cat | | kitten, kitty, litter box/tray, cat litter, pet/stroke/brush cat, 🐱, scoop/change/clean litter, cat poo/poop/sick
pets | Pet paw prints | paw-prints | =pet, ~animals, vet, veterinarian, ~pets
guide-dog | Guide dog | |
service-dog | Assistance dog | | therapy dog
rabbit | Rabbit or bunny | | feed rabbit/bunny, ?easter, easter bunny, hutch, 🐰, ~rabbit, clean out rabbit
hamster | Hamster | | guinea pig, gerbil, feed hamster, feed guinea pig, =cage, clean out hamster/cage
mouse | Mouse | | mice, =mouse
rat | Rat | | =rat
fish | Fish | | ~goldfish, feed fish, ~fish
bird | Bird | | budgie, feed birds, birdwatching, bird watching/feeder
parrot | Parrot | |
turtle | Turtle or tortoise | |
horse | Horse riding | | horse, pony, horseback, horse/horseback/pony riding/ride, =riding, stables, equine therapy, hippotherapy, horse grooming, groom horse/pony, muck out, ?rocking horse, riding for disabled, rda
donkey | Donkey | |
cow | Cow | | =calf
pig | Pig | | piglet
sheep | Sheep | ewe | =lamb
goat | Goat | |
hen | Hen | chicken | chickens, feed chickens/hens, hen house, chicken coop
rooster | Rooster | | cockerel
chick | Chick | front-facing-baby-chick |
duck | Duck | | feed ducks, duckling, duck pond, rubber duck
goose | Goose | | geese
swan | Swan | |
turkey | Turkey | | thanksgiving, ~turkey
owl | Owl | |
eagle | Eagle | |
penguin | Penguin | |
flamingo | Flamingo | |
peacock | Peacock | |
lion | Lion | |
tiger | Tiger | |
leopard | Leopard | | cheetah
elephant | Elephant | |
zebra | Zebra | |
monkey | Monkey | |
gorilla | Gorilla | |
orangutan | Orangutan | |
bear | Bear | | =bear
polar-bear | Polar bear | |
panda | Panda | |
koala | Koala | |
kangaroo | Kangaroo | |
hippo | Hippo | hippopotamus | hippopotamus
rhino | Rhino | rhinoceros | rhinoceros
camel | Camel | |
llama | Llama or alpaca | |
sloth | Sloth | |
fox | Fox | |
wolf | Wolf | |
deer | Deer | | reindeer
moose | Moose | |
squirrel | Squirrel | chipmunk | chipmunk
hedgehog | Hedgehog | |
badger | Badger | | =badger
skunk | Skunk | |
raccoon | Raccoon | |
otter | Otter | |
beaver | Beaver | |
bat | Bat | | =bat
frog | Frog | | toad, tadpole
snake | Snake | |
lizard | Lizard | | gecko, bearded dragon
crocodile | Crocodile | | alligator
whale | Whale | spouting-whale |
dolphin | Dolphin | |
shark | Shark | |
seal | Seal | | =seal, sea lion
octopus | Octopus | |
squid | Squid | |
crab | Crab | |
lobster | Lobster | |
jellyfish | Jellyfish | |
butterfly | Butterfly | |
bee | Bee | honeybee | bumblebee
ladybird | Ladybird or ladybug | lady-beetle |
caterpillar | Caterpillar or bug | bug | =bug, insects, minibeasts, bug hunt
ant | Ant | | =ant
beetle | Beetle | |
mosquito | Mosquito | | mosquito/bug/insect bite
spider | Spider | | =spider
snail | Snail | |
worm | Worm | | =worm
`;
