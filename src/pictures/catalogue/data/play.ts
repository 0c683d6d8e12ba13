export const play = `
play-toys | Play with toys | scene | =play, ~toys, play toys, free play/time/choice, choice/choosing/golden time, playroom, play inside, indoor play, toy time, independent/quiet play, action figures, pretend play, play time with toys, role play area, small world, continuous provision, =figures, marble run, play centers, =playing, play shops/doctors/schools/house/families/vets/cafe/pretend, ?switch toys, dramatic/imaginative/imaginary/pretend play, sylvanians, playmobil, potato head, mr potato head, loose parts, child initiated, busy board, toy box time, ?puppets, ?nerf, floortime, cause and effect toy, ring stacker, stacking cups/rings, toy animals, preferred toy, wet play, indoor recess, inside play, rainy day play, stack cups/rings, toy garage/farm/doctor/till, cash register toy, tool bench, light up toy, spinning top, wind up toy, ?wendy house
play-kitchen | Toy play kitchen | object | play kitchen, toy kitchen, home corner, pretend kitchen/cooking, play food, kitchen set, kitchen play, ?mud kitchen
play-together | Play with a friend | scene | play together, playdate, play date, play with friend/mum/mom/dad/mummy/mommy/daddy/brother/sister, ~friend, hang out, see friends, meet friend/friends, youth club/group, group game, ?peekaboo, play with someone, play with baby/cousin/sibling/grandma/grandpa, play buddy
hide-and-seek | Hide and seek | scene | hide and go seek, hide n seek, play hide and seek, play hide and go seek
teddy | Teddy bear toy | teddy-bear | teddy bear, teddy, stuffed animal/toy, soft/cuddly toy, stuffie, =stuffy, plushie, plush, lovey, build a bear, squishmallow
doll | Doll | object | dolls, =dolly, dollies, baby/rag doll, barbie, barbies, play dolls/barbies/dollies, play with dolls/barbies/dollies, dress/feed doll/dolly
dollhouse | Dollhouse or dolls house | object | dollhouse, doll/dolls house, barbie house, dream house
build-blocks | Build with blocks | scene | blocks, lego, duplo, bricks, =build, building blocks, build tower, magnatiles, magna/magnet/magnetic tiles, =construction, jenga, =stacking, block play/center/centre/area/corner, knex, k nex, make tower
puzzle | Jigsaw puzzle | puzzle-piece | jigsaw, ?crossword, ?sudoku, ?word search, ?wordsearch, ?wordle, ?rubiks cube
play-dough | Play dough or putty | scene | playdough, playdoh, play doh/doo, =dough, clay, plasticine, putty, theraputty, dough disco, pottery, roll/squash/squeeze dough
slime | Messy play with slime | object | make slime, play with slime, =goo, gloop, oobleck, gak, messy play
blow-bubbles | Blow bubbles | scene | bubbles, bubble wand/machine, pop bubbles, bubble play/time
sand-play | Sand play | scene | sand, sandpit, sandbox, sand pit/box/tray/castle, sandcastle, kinetic sand, =dig, sensory bin/tray, ?tuff tray, digging, ?rice bin/tray, ?shaving foam/cream play
chalk | Sidewalk chalk | object | chalk, chalks, pavement/driveway/playground chalk, chalk drawing/art/pictures, draw/drawing/colour/color/play with chalk, chalk on sidewalk/pavement/driveway/patio, ?chalkboard
water-play | Water play | scene | water table/tray, =splash, splash pad/park, sprinkler, play with/in water, water balloons, =paddling, water fight, =pouring, 💦, ?water beads
jump-in-puddles | Jump in puddles | scene | puddle jumping/splashing/walk, muddy puddles, jump/splash/stomp/play in puddles, jump/splash/stomp in muddy puddles, ~puddles
play-ball | Play ball or catch | scene | ~ball, play/throw/kick/roll/bounce/catch ball, play catch, =catch, ball games, =throw, =kick, ball skills, pass ball, ?beanbag toss, ?bean bag toss, ?throw/toss/catch beanbag, ?throw/toss/catch bean bag, =throwing, =catching, =kicking, play with ball, four square, wall ball, tetherball, gaga ball, kickball, swingball, dodgeball, bat and ball
swing | Swing | scene | swings, swingset, swing set, ?hammock, sensory/therapy/platform swing, swinging
trampoline | Jump on trampoline | scene | trampoline, trampolining, =bounce, trampette, =rebound, trampoline park, jump/bounce on trampoline, =bouncing, rebound therapy, sky zone
bouncy-castle | Bouncy castle | object | bounce/bouncy house, jumping/inflatable castle, moon bounce, =inflatables, jump/bounce on/in bouncy castle, jump/bounce on/in bounce house
play-tunnel | Play tunnel | object | crawl/sensory/lycra tunnel, crawl/go through/in tunnel, tunnel crawl, =crawl, =crawling, ~tunnel
ball-pit | Soft play ball pit | object | ball pit/pool, soft play, go to soft play, softplay, indoor playground, play centre/gym
climbing-frame | Playground monkey bars | object | climbing frame, jungle gym, monkey bars, play structure
dance | Dance | scene | dancing, dance party, zumba, boogie, just dance, 💃, 🕺, tap class/lesson/dance, hip hop, jazz class, ballroom
use-tablet | Tablet or iPad time | scene | tablet/ipad/screen time, screentime, play/watch tablet/ipad, =screens, youtube, you tube, electronics, =device, games on tablet/ipad, tablet/ipad games, =screen, on youtube, play on tablet/ipad
tablet | Tablet or iPad | object | i pad, kindle fire, fire tablet, tablet to school, tablet out of bag, =tablet, =tablets, tablet/tablets off/away/down, amazon/samsung/school/kids tablet, on tablet, tablet in car, tablet back, tablet in tray/basket/drawer
watch-tv | Watch TV | scene | tv, t v, telly, watch television/telly/show/video/programme/program/episode, =watch, cartoons, netflix, cbeebies, bluey, peppa, peppa pig, paw patrol, cocomelon, disney, =video, =episode, tv show, numberblocks, =shows, watch barbie/netflix/cartoon/sport/football/news, sesame street, octonauts, hey duggee, blippi, ms rachel, spongebob, pbs kids, anime, iplayer, =watching, watch something, fireman sam, bing, teletubbies, pj masks, daniel tiger, mickey mouse clubhouse, gabby dollhouse, night garden, in night garden, wiggles, mr tumble, something special, alphablocks, curious george, wild kratts, baby shark, thomas and friends, postman pat, blue peter, newsround, strictly, bake off, hulu, prime video, doctor who, star wars, toy story, lion king, amazon prime
television | Television | | tv/telly/television off, =remote
film | Film or movie | clapper-board | movie/film night, watch movie/film, dvd
video-game | Video game controller | | gaming, xbox, playstation, ps4, ps5, nintendo, =switch, play switch, minecraft, roblox, fortnite, mario, mario kart, computer game, =console, controller, wii, videogame, =steam, zelda, animal crossing, fifa, =sonic, pokemon go, lego game, vr, =ds, =twitch, stardew valley, guitar hero, sims, among us, rocket league, toca boca, subway surfers, angry birds, candy crush, fall guys, splatoon, call of duty, on twitch, save game, save your game, vr headset, virtual reality
arcade | Arcade joystick | joystick | arcade, joystick
board-game | Board game dice | game-die | board/bored game, ~game, dice, boardgame, game night, monopoly, snakes and ladders, ludo, bingo, dominoes, scrabble, connect four/4, family game, hungry hippos, d and d, dnd, dungeons and dragons, candy land, candyland, guess who, chutes and ladders, mouse trap, dobble, yahtzee, pop up pirate, ticket to ride, warhammer, checkers, draughts, lotto, twister, charades, tic tac toe, noughts and crosses, kerplunk, buckaroo, battleships, cluedo, mancala
cards | Card game, playing cards | object | playing cards, uno, =snap, pokemon, pokemon cards, go fish, top trumps, =cards, play cards, deck of cards, 🃏
chess | Chess | chess-pawn |
toy-cars | Toy racing car | racing-car | toy car/cars, play cars, hot wheels, race car, go kart, karting, line up cars, matchbox cars, remote control car, rc car
toy-train | Steam train | locomotive | toy train, train set/track, play trains, brio, thomas tank, train tracks
robot | Robot | | robotics
dinosaur | Dinosaur | sauropod | dino, dinosaur bones
t-rex | T. rex | | trex, tyrannosaurus
unicorn | Unicorn | |
dragon | Dragon | |
princess | Princess | |
prince | Prince | | =prince
fairy | Fairy | woman-fairy | =fairy
rocket | Space rocket | | =space, spaceship
alien | Alien | |
magic | Magic wand | magic-wand | magician, magic trick/show, card trick
superhero | Superhero | man-superhero | spiderman, batman, iron man, wonder woman, captain america, hulk, avengers, spider man, superman, super hero, superhero/batman cape, superhero/batman cape on
nesting-dolls | Nesting dolls | | russian dolls
balloon | Balloon | |
kite | Kite | | fly kite
yo-yo | Yo-yo | | yoyo
frisbee | Frisbee | flying-disc |
skipping-rope | Jump rope, skipping rope | object | skip/jumping rope, jumprope, rope skipping/jumping, double dutch, ?tug of war
hopscotch | Hopscotch | object | hopscotch, hop scotch
hula-hoop | Hula hoop | object | hula hoop, hula hooping, hooping, =hoop
boomerang | Boomerang | |
scooter | Scooter | kick-scooter | scoot, scooting, ride scooter
skateboard | Skateboard | | skateboarding, skate park, ?scooter board
roller-skates | Roller skates | roller-skate | roller skating, rollerblades, rollerblading, rollerskating, roller rink/disco
piano | Piano keyboard | musical-keyboard | piano, =keyboard
guitar | Guitar | | ukulele, bass guitar
drum | Drum | | drumming, percussion
violin | Violin | | cello, viola, fiddle
trumpet | Trumpet | | cornet, trombone, ?tuba, bugle
saxophone | Saxophone | | sax
flute | Flute or recorder | | clarinet, oboe
maracas | Maracas or shakers | |
accordion | Accordion | |
banjo | Banjo | |
bongo | Hand drum | long-drum | bongo, djembe
microphone | Microphone | | karaoke, mic
sheet-music | Sheet music | musical-score | music theory, read music
camera | Camera | | ~photo, photography, take picture/photo, picture day, selfie, school photos, say cheese
video-camera | Video camera | | filming, make/record video
knitting | Knitting wool | yarn | knit, knitting, crochet, yarn, wool
sewing | Sewing | sewing-needle | sew, embroidery, textiles, cross stitch
thread | Thread | | =thread
knot | Knot in a rope | | =knot, tie knots, knot tying, =rope
telescope | Telescope | | stargazing, astronomy
fishing | Fishing | fishing-pole | fishing rod
ticket | Ticket | | bus/train ticket/pass, show pass, ~ticket, boarding pass, show driver pass
`;
