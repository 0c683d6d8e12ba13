export const travel = `
car | Car | automobile | automobile, drive, driving, car ride/journey/trip/wash, in/into car, carpool, road trip, school run, car park, parking lot, driving lesson, wash/clean car, =lift home, mum/mom/dad drives, drive thru/through, park in/car, park in lot/garage/driveway
seat-belt | Buckle seat belt | scene | seat belt, seatbelt, buckle, buckle up, strap in, =straps, unbuckle, clip in, click belt, fasten belt, =harness, belts on, =belt on, put seat belt on
car-seat | Car seat | object | carseat, =booster, booster seat
bus | Bus | | school bus, =coach, ride/catch/take bus, schoolbus, =transport, wait for bus, public transport, school transport, ~bus driver
bus-stop | Bus stop | | bus station, next/first/second/third/last/my/our stop, get off at stop
minibus | Minibus or van | | minivan, =shuttle
taxi | Taxi | | cab, uber, lyft
train | Train | object | railway, ride/catch/take train, =rail, 🚆
station | Train station | | =station, railway station, =platform
underground | Underground or subway train | metro | underground, subway, metro, =tube
tram | Tram | | streetcar, light rail
fast-train | High-speed train | high-speed-train | bullet train
airplane | Airplane or plane | | aeroplane, flight, =flying, =jet, board plane, =boarding, !fly, fly to
airport | Airport, plane taking off | airplane-departure | airport, takeoff, departures
landing | Plane landing | airplane-arrival | =landing, arrivals
passport | Passport control | passport-control | ?=security, airport security
suitcase | Suitcase or luggage | luggage | pack suitcase/case, baggage, =travel, overnight bag
baggage-claim | Baggage claim | | baggage reclaim/carousel, luggage carousel
helicopter | Helicopter | |
boat | Boat | sailboat | sailing, sailboat
ferry | Ferry | |
ship | Ship | passenger-ship | cruise, =ship
cable-car | Cable car | aerial-tramway | gondola
motorbike | Motorbike | motorcycle | motorcycle
moped | Moped | motor-scooter |
truck | Truck or lorry | delivery-truck | bin lorry, garbage truck
ambulance | Ambulance | | paramedic
fire-engine | Fire engine | | fire truck/station, firetruck
police-car | Police car | |
walk | Go for a walk | scene | walk, stroll, hike, hiking, walking feet, nature walk, walk to school/park/shop/class, walk home/away, fresh air, on foot, 🚶, walking, ramble, =march, walk around/block, get some air, get steps
hold-hands | Hold hands | scene | hold hand, holding hands, hand holding, stay close/together, stay with mum/mom/dad/adult, hold mum/mom/dad/adult/mummy/mommy/daddy hand
cross-road | Cross the road | scene | cross road/street, crossing, crosswalk, zebra crossing, look both ways, stop look listen, road safety, stop/wait at kerb/curb/road, green man, look left and right, look left look right, look right and left, lollipop lady/man, crossing guard, look for cars/traffic, cross at
traffic-light | Traffic light | vertical-traffic-light | stoplight, =traffic, red/green light
pushchair | Pushchair or stroller | object | buggy, pram
road | Road | motorway | =road, motorway, highway, =street, ?=journey, ?~commute
fuel | Petrol or gas pump | fuel-pump | petrol, =gas, gas/petrol station, diesel, fill up car, stop at/for gas/petrol, stop at gas/petrol station
footprints | Footprints | | ?=steps
compass | Compass | | orienteering
`;
