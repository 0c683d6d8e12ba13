export const calm = `
deep-breaths | Take deep breaths | scene | breath, breathe, breathing, deep/big/slow/belly breath, inhale, exhale, breathe/breath in/out, belly/box/star/square/balloon/bubble/finger/rainbow breathing, smell flower, blow candle, blow out candle, smell flower blow candle, breathing exercises, blow pinwheel, ?pinwheel, take five breathing, 4 7 8, breathwork, ?smell/cool soup, ?smell cocoa
count-to-ten | Count to ten | scene | count, countdown, count backwards/down, 5 4 3 2 1, 54321, counting
wear-headphones | Ear defenders or headphones | scene | ear defenders/muffs/protectors/plugs, earmuffs, earplugs, defenders, headphones on, wear headphones, noise cancelling/canceling, noise cancelling/canceling headphones, ?=loops, ?ear warmers
headphones | Headphones | headphone | earphones, earbuds, airpods, headset, podcast, audiobook, audio book
squeeze-ball | Squeeze a stress ball | scene | ~squeeze, squeeze/stress/squishy ball, squishy, squish, squeeze hands/fists, stressball, squeeze lemons, clench fists, hand squeezes
fidget-toy | Fidget toy | object | fidget, spinner, fidget spinner/cube, pop it, popit, sensory/stim toy, ?=stim, =tangle, fiddle toy, ?worry stone, sensory box/bag, calm box/kit, infinity cube, ?stimming, stim break, fidget break, needoh, nee doh, ?wiki stix, monkey noodle, tangle toy
chew-necklace | Chewy necklace | scene | =chewy, chewie, chewelry, chewlery, chewellery, chewigem, chew/chewy/chewing necklace/pendant/toy/tube, sensory necklace/chew, chew buddy, chew on chewy/chewie/necklace, use/get/wear/bite chewy, teether
chew-gum | Chewing gum | scene | ~gum, chewing gum, chew gum, bubble gum, bubblegum
weighted-blanket | Weighted blanket | scene | blanket, blankie, blanky, heavy blanket, lap pad, deep pressure, wrap up in blanket, burrito blanket, =weighted, snuggle/cuddle/hide/lie in/under/with blanket, ?weighted vest/toy, weighted lap, ?body sock, =cocoon, like burrito, burrito roll, ?compression vest, ?steamroller, burrito in blanket, blanket burrito/wrap/roll, roll in blanket, roll up in blanket, wrap in blanket, wrap up tight
quiet-corner | Calm, quiet corner tent | scene | quiet/calm/calming/cosy/cozy/safe/peace/chill corner/space/place/spot/area/room/zone, calm down corner/space/spot/area/room, quiet/alone time, =den, calm/sensory/dark/quiet tent/den, be alone, =hide, somewhere quiet, go in tent, quite corner/time/space, reset room/space, regulation station, nurture room, teepee, blanket fort, =fort, dark den, leave me alone, find quiet, go to quiet, =hiding, make/build fort/den, some time alone, somewhere dark/calm, dark and quiet
personal-space | Personal space | scene | personal space, need space, own space, give space, give me space, some space, space bubble, personal bubble, keep distance, arms length, too close, ask for space, want space
take-break | Relax, take a break | scene | =break, take/have/need/want break, ask for break, brain/sensory/rest break, relax, chill, chill out, downtime, down time, ?time out, ?timeout, wind down, unwind, decompress, break card, take five, take brake, take 5, take minute/moment, =breather, sit and relax, me time, chillax, cool down/off, step away, screen break, ?break/staff room, quiet rest, need minute/moment, rest body/legs, own time
beanbag | Beanbag chair | scene | beanbag, bean bag, bean bag chair, sit/lie/relax/rest/chill/flop on/in beanbag, sit/lie/relax/rest/chill/flop on/in bean bag
stretch | Stretch or yoga | scene | stretches, yoga, pilates, cosmic kids, touch toes, reach up, yoga mat, stretching, =pose, downward dog, child pose, tree pose, tai chi, stretch arms/legs/body/back/neck/muscles/fingers/hands/shoulders, sun salutation
hug | Hug or cuddle | scene | snuggle, cuddles, big/bear/goodnight hug, ask for hug, hug and kiss, tight squeeze, 🤗, self/butterfly hug, hug myself/yourself, snuggle time, ?back rub, ?massage, ?back scratch/scratches/tickles, squishes, ?head rub, goodnight cuddle, hug/cuddle goodnight/goodbye, good night cuddle/hug, kiss and cuddle/hug
kiss | Kiss | kiss-mark | ~kiss, kisses, blow kiss, goodnight/goodbye kiss, good night kiss, kiss goodnight/goodbye/bye, kiss mum/mom/dad/mummy/mommy/daddy goodnight
tickles | Tickles | scene | =tickles, =tickling, tickle time/game/monster/fight
cuddle-toy | Cuddle a teddy toy | scene | cuddle/hug/hold/squeeze/snuggle teddy/toy/stuffie/plushie/bear/bunny, cuddle/hug stuffed animal, comfort toy/item/object
quiet-voice | Quiet voice | scene | =quiet, be quiet, inside/indoor/quiet voice, whisper, shh, shhh, shush, hush, silence, voice/voices off, quiet mouth, no talking/shouting/yelling, 🤫
close-eyes | Close your eyes | scene | close/shut/rest eyes, eyes closed, body scan, eyes shut
visual-timer | Visual timer | object | timer, set timer, time timer, =minutes, =more minutes, minute warning
sand-timer | Sand timer or hourglass | hourglass-not-done | egg timer
sensory-room | Sensory room | object | =sensory, snoezelen, bubble tube, sensory play/lights, lava lamp, fibre/fiber optics
think | Think | scene | ~think, happy thoughts, think of happy place, happy place, imagine, daydream, =reflect, stop and think
glitter | Sparkles or glitter | sparkles | glitter jar/bottle, calm jar, sensory bottle
lotus | Lotus flower | | =lotus
wind-chime | Wind chime | | =chimes
feather | Feather | | =feather
volume-down | Volume down | speaker-low-volume | turn it down, quieter, turn down volume/music/tv
volume-up | Volume up | speaker-high-volume | louder, turn up volume/music/tv
mute | Sound off | muted-speaker | no noise/sound, =mute
notifications-off | Notifications off | bell-with-slash | do not disturb, mute/silence notifications, phone on do not disturb
`;
