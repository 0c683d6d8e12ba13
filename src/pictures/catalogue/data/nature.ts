export const nature = `
sun | Sun or sunny | object | ~sun, ~sunshine, =summer, =daytime, =sunny day, hot weather, heatwave, ☀️
weather | Weather | sun-behind-cloud | forecast, weather chart
cloud | Cloudy | cloud | cloud, overcast
rain | Rain | cloud-with-rain | rainy, raining, drizzle, ~rain
storm | Thunderstorm | cloud-with-lightning-and-rain | thunder, lightning, stormy
snow | Snow | cloud-with-snow | snowy, snowing, snow day, ~snow, snow angel, snowball, snowball fight, shovel/clear snow
snowflake | Snowflake | | =winter, =frost, =icy
snowman | Snowman | snowman-without-snow | build snowman
wind | Windy | leaf-fluttering-in-wind | =wind, breeze
fog | Fog | | foggy, mist
tornado | Tornado | | tornado drill, ?hurricane
rainbow | Rainbow | | ~rainbow
starry-night | Starry night | night-with-stars | night sky
planet | Planet | ringed-planet | saturn, solar system, =planet, planetarium
shooting-star | Shooting star | | make wish
fire | Fire | | =fire, campfire, bonfire, fireplace
raindrop | Drop of water | droplet | !wet
tree | Tree | deciduous-tree | climb tree, ~tree
palm-tree | Palm tree | |
seedling | Planting a seedling | | seeds, plant/sow seeds, planting, =grow, plant bean/beans/bulbs/flowers/sunflower/tree, bean/seed sprouts
leaves | Autumn leaves | fallen-leaf | =leaves, =leaf, =fall, collect leaves, leaf pile, =autumn, autumn leaves/walk
flower | Flower | blossom | =daisy
blossom | Cherry blossom | cherry-blossom | =blossom
tulip | Tulip | | ?=spring
sunflower | Sunflower | |
rose | Rose | | =rose
cactus | Cactus | |
herbs | Herbs | herb |
clover | Clover | shamrock | shamrock, st patrick day
conker | Conker or chestnut | chestnut |
rock | Rock or stone | | =rock, =stone, pebbles, ?stepping stones
wood | Logs | wood | =wood, firewood, =sticks, =logs, chop wood
shell | Seashell | spiral-shell | =shell, collect/find shells
coral | Coral reef | | =coral
nest | Nest | nest-with-eggs | bird nest, =nest
`;
