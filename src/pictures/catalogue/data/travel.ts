export const travel = `
car | Car | automobile | automobile, drive, driving, car ride/journey/trip/wash, in/into car, carpool, road trip, school run, driving lesson, wash/clean car, =lift home, mum/mom/dad drives, drive thru/through, park in lot/garage/driveway, =park in, park car, car rider, ?car boot sale
seat-belt | Buckle seat belt | scene | seat belt, seatbelt, buckle, buckle up, strap in, =straps, unbuckle, clip in, click belt, fasten belt, =harness, put seat belt on, =belts on, belt on in car/bus/taxi, ?conveyor belt
car-seat | Car seat | object | carseat, =booster, booster seat
bus | Bus | | school bus, =coach, ride/catch/take bus, schoolbus, =transport, wait for bus, public transport, school transport, ~bus driver, school bus pass, travel training
bus-stop | Bus stop | | bus station, get off at stop, press stop button, press bus bell, ~next stop, first/second/third/last/my/our stop
minibus | Minibus or van | | minivan, =shuttle
taxi | Taxi | | cab, uber, lyft
rickshaw | Rickshaw | auto-rickshaw | tuk tuk
train | Train | object | railway, ride/catch/take train, =rail, 🚆
travel-seat | Passenger seat | seat | window/aisle/plane/train seat
station | Train station | | =station, railway station, =platform
railway-track | Railway track | | railroad
underground | Underground or subway train | metro | underground, subway, metro, =tube, catch/take/ride/get tube
tram | Tram | | streetcar, light rail
fast-train | High-speed train | high-speed-train | bullet train
airplane | Airplane or plane | | aeroplane, flight, =flying, =jet, board plane, =boarding, !fly, fly to
airport | Airport, plane taking off | airplane-departure | airport, takeoff, departures, boarding/departure gate
landing | Plane landing | airplane-arrival | =landing, arrivals hall, !arrivals
passport | Passport control | passport-control | ?=security, airport security
suitcase | Suitcase or luggage | luggage | pack suitcase/case, baggage, =travel, overnight bag, pack clothes, check in bags
baggage-claim | Baggage claim | | baggage reclaim/carousel, luggage carousel
helicopter | Helicopter | |
boat | Boat | sailboat | sailing, sailboat, harbour, harbor, marina
speedboat | Speedboat | | motorboat, speed/motor boat
ferry | Ferry | |
ship | Ship | passenger-ship | cruise, =ship
cable-car | Cable car | aerial-tramway | gondola
motorbike | Motorbike | motorcycle | motorcycle
moped | Moped | motor-scooter |
truck | Truck or lorry | delivery-truck | bin lorry, garbage truck
pickup-truck | Pickup truck | |
ambulance | Ambulance | | paramedic
fire-engine | Fire engine | | fire truck/station, firetruck
police-car | Police car | |
walk | Go for a walk | scene | walk, stroll, hike, hiking, walking feet, nature walk, walk to school/park/shop/class, walk home/away, fresh air, on foot, 🚶, walking, ramble, =march, walk around/block, get some air, get steps, stay on pavement/sidewalk/path, =pavement, =sidewalk, walk in hall/hallway/corridor
hold-hands | Hold hands | scene | hold hand, holding hands, hand holding, stay close/together, stay with mum/mom/dad/adult, hold mum/mom/dad/adult/mummy/mommy/daddy hand, squeeze mum/mom/dad/mummy/mommy/daddy hand
cross-road | Cross the road | scene | cross road/street, crossing, crosswalk, zebra crossing, look both ways, stop look listen, road safety, stop/wait at kerb/curb/road, green man, look left and right, look left look right, look right and left, lollipop lady/man, crossing guard, look for cars/traffic, cross at
traffic-light | Traffic light | vertical-traffic-light | stoplight, =traffic, red/green light
pushchair | Pushchair or stroller | object | buggy, pram
road | Road | motorway | =road, motorway, highway, =street, ?=journey, ?~commute
parking | Parking sign | p-button | find parking, parking space/spot/meter/ticket, ~car park, ~parking lot
roadworks | Roadworks | construction | road works
bridge | Bridge | bridge-at-night | =bridge, cross/over bridge
fuel | Petrol or gas pump | fuel-pump | petrol, =gas, gas/petrol station, diesel, fill up car, stop at/for gas/petrol, stop at gas/petrol station, get gas/petrol
wheel | Wheel or tyre | | =wheel, tyres, pump up tyres/tires, check/change/flat tyre/tire
footprints | Footprints | | ?=steps
compass | Compass | | orienteering
`;
