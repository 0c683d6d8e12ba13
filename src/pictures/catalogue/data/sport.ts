export const sport = `
swim | Swimming | scene | swim, swim/swimming lesson/class/club, hydrotherapy, hydro, aqua, =paddle, 🏊, ?swim/swimming cap/hat, water babies
swimming-pool | Swimming pool | object | pool, paddling pool, leisure centre, water park, waterpark, swimming baths, lido, ymca pool, aquatic centre/center
goggles | Goggles | object | swimming/swim goggles, 🥽
snorkel | Snorkel and mask | diving-mask | snorkelling, snorkeling, diving
float | Swim ring | object | rubber ring, ?armbands, floaties, ?life jacket, ?lifeguard, =float, 🛟
ride-bike | Ride a bike | scene | bike/bicycle ride, ride bicycle/trike, cycling, =cycle, biking, bike, trike, tricycle, 🚴, balance bike, exercise bike, peloton, spin class, bmx
bicycle | Bicycle | |
bike-helmet | Bike helmet | object | helmet
run | Running | scene | =run, running, go for run, jog, =race, run around/laps, daily mile, athletics, parkrun, =chase, treadmill, cross country, 🏃, golden mile, sports/field day, track and field, track practice/meet, sprints, relay race, fun run, couch to 5k, !tag, play tag/chase/tig, freeze tag, game of tag
football | Football or soccer ball | soccer-ball | football, soccer, footy, footie, kickabout
goal | Goal | goal-net | =goal
basketball | Basketball | | netball, shoot hoops
baseball | Baseball | | t ball, tee ball, rounders, little league
softball | Softball | |
american-football | American football | | flag football
rugby | Rugby | rugby-football |
tennis | Tennis | | pickleball, padel
table-tennis | Table tennis | ping-pong | ping pong
badminton | Badminton | |
volleyball | Volleyball | |
cricket | Cricket | cricket-game |
hockey | Hockey | field-hockey | field hockey
ice-hockey | Ice hockey | |
lacrosse | Lacrosse | |
golf | Golf | flag-in-hole | mini/crazy golf
bowling | Bowling | | bowling alley, skittles, ?boccia
snooker | Snooker or pool ball | pool-8-ball | snooker, billiards, play pool, pool table
target | Target | bullseye | darts, =hit target, archery
martial-arts | Karate or martial arts | martial-arts-uniform | judo, taekwondo, tae kwon do, jiu jitsu, kung fu, karate chop
gymnastics | Gymnastics | scene | gymnastic, gymnast, tumbling, acro, acrobatics, gymnastics rings, ?handstands, ?cartwheels
balance-beam | Balance beam | scene | =beam, =balance, =balancing, balance practice/exercises/bench/walk, walk/balance on/along/across beam/bench, walk on/along/across balance beam, ?stand/balance on one leg/foot, ?balance/wobble board
obstacle-course | Obstacle course | object | obstacle course, =obstacles, assault/agility/ninja course, sensory circuit, sensory path, trim trail, hurdles, =cones
climbing-wall | Climbing wall | scene | =climbing, rock/wall/indoor climbing, rock/bouldering wall, bouldering, climb wall, climbing gym/club/lesson/centre/center, clip n climb
boxing | Boxing glove | boxing-glove | kickboxing
ballet | Ballet shoes | ballet-shoes | dance shoes, ballet slippers
ice-skating | Ice skating | ice-skate | skating, =skate, ice skates/rink
skiing | Skiing | skis | ski, ?snowboarding
curling | Curling stone | curling-stone | !curling
sledge | Sledge or sled | sled | sledging, sledding, toboggan
canoe | Canoe or kayak | | canoeing, kayaking, rowing, ?rowing machine, ?paddleboarding
strength | Strong arm muscles | flexed-biceps | weights, lift weights, weightlifting, weight/strength training, ?heavy work, =strong, =muscles, ?chair push ups, ?resistance band, ?carry heavy, ?push hands/palms together, dumbbells, kettlebell, leg/arm day, bench press, deadlifts
wall-push | Wall pushes | scene | push wall, wall push/press ups, wall pushups/presses, push on/against wall, push ups on/against wall
medal | Medal | sports-medal | special olympics, certificate
trophy | Trophy | | =win, winner, award, =competition, =tournament, ?win time
first-place | First place medal | 1st-place-medal | gold medal, first place
finish-flag | Finish flag | chequered-flag | finish line
`;
