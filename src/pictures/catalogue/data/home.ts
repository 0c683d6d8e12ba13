export const home = `
wake-up | Wake up | scene | wake, awake, waking, wakey, wakeup, =get up, =getting up, out of bed, rise and shine, good morning, =rise, !up, open eyes, eyes open, =up at, outta bed, get yourself/myself up, up by, =up and at em, =up for school, sit up in bed
alarm-clock | Alarm clock | | alarm, set alarm, alarm off, =snooze, stop alarm, gro clock, hit/press snooze, snooze button
open-curtains | Open the curtains | scene | curtains, blinds, drapes, open curtains/blinds, draw curtains, shades up, open shades, blackout blind, blind up/down, close/shut/lower/raise blind/blinds/shades, shutters
make-bed | Make the bed | scene | make/tidy/straighten/strip/fix/change bed, bedding, =sheets, change sheets, bed sheets, duvet, comforter, pull up covers, bedmaking, duvet cover, bed linen, fitted sheet, pillows on bed, =covers, pull back covers, change wet bed/sheets
morning | Morning sunrise | sunrise | ~morning, sunrise, dawn
bedtime-story | Bedtime story book | scene | bedtime/bed/night/goodnight story/book/reading, read/story/book in bed, read/story/book before bed, sleep story
sleep | Sleep in bed | scene | sleep, asleep, bedtime, go/get/climb/hop to/in/into bed, time for bed, in/into bed, night night, goodnight, good night, nite nite, tuck in, tucked in, beddy byes, sleepy time, sleepover, 😴, 🛌, sweet dreams, sleeping, close eyes and sleep, stay in bed, sleep tight, bye byes, go night night, bedtime routine, bed time, put teddy/doll/dolly to bed, get under covers/duvet, ?sleep/eye mask
nap | Nap or rest | scene | nap, naptime, napping, snooze time, siesta, rest time, =rest, doze, =have rest, resting, ~lie/lay down, rest on mat/cot/bed/sofa/couch, rest mat, 💤, ?rest stop, ~lie still/quietly, ~lay still, lie/lay on mat
bed | Bed | | ~bedroom, cot, crib, bunk, mattress, =my/your room
wardrobe | Clothes wardrobe or closet | object | ~wardrobe, ~closet, clothes in wardrobe/closet, hang up clothes, hangers, on hanger, organise/organize/tidy/clean wardrobe/closet, clothes hanger, hang clothes
drawers | Clothes drawers or dresser | object | ~drawers, ~drawer, ~dresser, chest of drawers, clothes in drawer, sock drawer, organise/organize/tidy drawers
pillow | Pillow or cushion | object | cushion, pillowcase
dummy | Dummy or pacifier | object | dummy, pacifier, soother, binky, binkie, paci
lights-off | Lights off | object | light/lights/lamp off/out, turn/switch off/out light/lamp, dim lights, lights down/low, =dark, dark room, lights go dark/off/down/out, in dark
lights-on | Lights on | object | light/lights/lamp on, =light, =lights, light switch, ?light box/table
bright-light | Bright light | bright-button | too bright, bright lights, lights too bright, lights are too bright, brightness, glare
lamp | Lamp or night light | object | lamp, night light, nightlight, light bulb, lightbulb, night light on, star/galaxy projector, fairy lights, 💡
night | Night moon | crescent-moon | ~night, =moon, nighttime, =tonight
evening | Evening sunset | sunset | ~evening, sunset, dusk
home | Home or house | house | ~home, ~house, go/going/back/come/head/get home, home time, hometime, dismissal, end of day, end of school, school ends/finishes, =flat, =apartment, =inside, =indoors, come in/inside, leave school, =go in, home again, arrive home, stay home/in, walk in house, picked up from school, school pickup, =pick up time, take/takes me home, home for tea/lunch/dinner
door | Door | | open/close/shut door, front door, =knock, doorbell, leave house/home, out door, =leave, =go out, =exit, answer door, ~doorstep, ~porch, ~door, ring doorbell, leave room, stall/cubicle door
stairs | Stairs, upstairs or downstairs | object | ~stairs, staircase, stairway, climb stairs, take/use stairs, stair practice/climbing, hold banister/handrail, ~upstairs, ~up stairs, ~downstairs, ~down stairs, hold railing
window | Window | | open/close window, ~window
sofa | Sofa or couch | couch-and-lamp | settee, living/sitting/family/front room, =lounge, ~sofa, ~couch, sit/lie/lay on sofa/couch
chair | Chair | | ~chair, =seat, high chair, highchair, push/tuck in chair, stack chairs, rocking chair, wobble chair/cushion, spinning chair, wobble stool, rock in/on chair, push/tuck chair in, chairs up, =chair in/up/under
step-stool | Step stool | object | step stool, stepstool, ~stool, footstool, foot stool, stand/step/climb/feet on stool, toilet/bathroom/kitchen step, stand on step, feet on step
table | Table | object | ~table, dining room
key | Keys | | keys, door/house/car key/keys, keyring, ~key
lock | Lock | locked | lock door/up, padlock, unlock, lock back/front door, lock cubicle/stall
clock | Clock | three-oclock | !time, tell/telling time, ~clock, read time/clock
mirror | Mirror | | look in mirror
torch | Torch or flashlight | flashlight |
candle | Candle | |
charger | Phone or tablet charger | object | ^charge, charging, recharge, charge phone/tablet/ipad/laptop/talker/device, phone/tablet/ipad on charge, phone/tablet/ipad charger, plug in, plug in phone/tablet/ipad/laptop/device, charge headphones/aac/watch/battery/wheelchair, charge, controller/switch/headphones/laptop/talker/watch/chromebook/wheelchair on charge, plug phone/tablet/ipad/laptop/device in, ?charge car, charger
plug | Electric plug | electric-plug | =plug, unplug, =socket
battery | Battery | |
low-battery | Low battery | | flat/dead battery, battery low
phone | Mobile phone | mobile-phone | =mobile, cellphone, cell phone, smartphone, iphone, ^text, texting, =messages, text message, whatsapp, social media, instagram, tiktok, =apps, check phone, snapchat, facebook, =discord, =scroll, scrolling, reply to messages/texts, check messages, =text, ^message, slack, group chat, answer messages, phone games/time/apps, on phone
phone-off | Screen or phone off | object | phone away/down, no phone/phones, phone on silent, 📴, screens/devices/electronics off/away, screen off, no screens/devices/electronics, no more screens/phone, screen time over/finished/ends, screen free, phone outside/downstairs, phone in basket/drawer/kitchen
phone-call | Phone call | telephone-receiver | telephone, ~call, call/phone/ring mum/mom/dad/mummy/mommy/daddy/grandma/grandpa/nan/nana/granny/friend, make call, ^facetime, video call/chat, call doctor/dentist/bank/gp, phone doctor/dentist/bank/gp, voicemail, ring doctor/dentist/gp, call/phone/ring someone, ^call, ^ring, ^phone, facetime, call/phone/ring back, call to/about/for, call to book/reschedule/cancel/confirm, conference call
radio | Radio | |
speaker | Sound speaker | speaker-medium-volume | white/brown/pink noise, white noise machine, sound/noise machine, rain/sleep/ocean sounds, bluetooth/smart speaker, =speaker, =alexa, calming/relaxing sounds, yoto, tonies, toniebox, yoto player, nature sounds, whale sounds/song
cd | CD or disc | optical-disk | cd player, =disc
lift | Lift or elevator | elevator | =lift, take lift, lift/elevator button
picture-frame | Picture in a frame | framed-picture | =picture, art gallery, =gallery, =poster, ?photo album
`;
