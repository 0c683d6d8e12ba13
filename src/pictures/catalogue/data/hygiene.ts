export const hygiene = `
toilet | Toilet or bathroom | object | loo, ~bathroom, restroom, washroom, lavatory, wc, wee, pee, wee wee, pee pee, peepee, weewee, tinkle, poo, poop, poo poo, toileting, toilet/bathroom/loo break, sit on toilet/loo, =bog, little boys/girls room, =number 2/two, urinal, bowel movement, =bm, =weewees, wees, poos, =pp, lid up/down, seat up/down, =toilette, for wee/pee/poo, go to bathroom, use bathroom, to pee/wee/poo/poop, 🚽, wipe toilet seat, aim in bowl, lift/raise/lower seat, toilet seat/lid, lift/close/shut/lower lid, pee/wee in cup/pot, urine sample, toilet is clean, wipe seat
potty | Potty or toilet | object | potty, potty chair/break/training, sit on potty, wee/pee/poo/poop in/on potty
pants-down | Pull pants down | object | pants/trousers/underwear/knickers/undies/shorts/leggings/underpants/bottoms down, pull down, lower pants/trousers, trousers and pants/underwear down
wipe | Wipe with toilet paper | object | =wipe, =wiping, toilet/loo paper/roll/tissue, wipe bottom/bum/butt/yourself/myself/front/bits, clean bottom/bum/butt, =tp, clean/wipe with paper, wipe until clean, bog roll, squares/sheets of paper, tear paper, 🧻, 2/3/4/5/two/three/four sheets/squares
flush | Flush the toilet | object | flush, flush toilet/loo/potty, pull chain, pull/push/press handle, flushing, flush button/handle
pants-up | Pull pants up | object | pants/trousers/underwear/knickers/undies/shorts/leggings/underpants/bottoms up, pull up, raise pants/trousers, trousers and pants/underwear up
nappy | Nappy or diaper change | object | nappy, diaper, pull ups, new/clean pull up, pullup, pull up on, pampers, change pull up, changing table/mat, bum change, change bum, night/overnight/dry/wet pull up, night time pull up, swim/swimming nappy/diaper, training pants, dry nites, drynites, goodnites, huggies, swim pants, changing bag
wet-wipes | Wet wipes | object | wipes, baby wipes, wet wipe
wash-hands | Wash hands with soap | scene | wash/clean/scrub/rub/rinse/wet/soap/lather hands, handwashing, handwash, hand washing, =wash, =have wash, =hands, =scrub, =get washed, wash for/before dinner/lunch/tea, wash up for dinner/lunch, scrub/rub for seconds, soapy hands, =hand hygiene, scrub nails, rub/scrub palms/fingers/thumbs, scrub between fingers, backs of hands, back of hands, ?shake off water, shake hands dry
soap | Soap | | get/use/pump soap, soap on hands, lather, body wash, shower gel, wash body/arms/legs/feet/tummy/armpits, wash private parts, wash privates/bottom/bum/neck/back/underarms, wash under arms, wash behind ears, wash bits, scrub/wash knees/elbows, wash toes, wash between toes, loofah, scrub under arms, scrub armpits, soap bubbles/suds, bubbles with soap, wash belly button, wash belly/chest/ears/underarm, wash top to toe
hand-sanitiser | Hand sanitiser or sanitizer | object | sanitiser, hand sanitizer/gel, =sanitise, =sanitize, sanitise/sanitize/gel hands, purell, alcohol/antibacterial gel, antibac
dry-hands | Dry hands with towel | scene | dry/wipe hands, hand dryer/towel, paper towel
sink | Sink and tap | object | ~sink, basin, faucet, tap/taps/water/faucet on/off, turn on/off tap/water/faucet, washbasin, test/check water, water temperature, temperature of water, water too hot, wipe/rinse sink, running water, run tap/water, =tap, cold/hot/warm tap/faucet, at/under tap
wash-face | Wash face with flannel | scene | wash/clean/wipe/rinse/splash/cleanse face, washcloth, wash cloth, face cloth, facecloth, wipe mouth, cleanser, facewash, water on face, exfoliate, face scrub, cold/warm/wet flannel/washcloth, wipe chin/cheeks, wipe/clean around mouth, sleep from eyes, sleep out of eyes, !face, ~flannel, ?~napkin, ?~serviette, cleanse, wet face
brush-teeth | Brush teeth | scene | teeth, brush/clean/do/wash teeth/tooth, toothbrushing, tooth brushing, toothies, teethies, toothy pegs, brush tongue, brush top/bottom, =brush for minutes, teef, toofies, brushy brushy, brush for 2/two minutes, brush gums, =gums, brush/scrub front/back/inside/outside/sides, brush 2/two minutes/mins/min, brush in circles, disclosing tablet, molars
toothbrush | Toothbrush | | tooth brush, wet/rinse toothbrush, =wet/rinse brush, electric toothbrush
toothpaste | Toothpaste | object | tooth paste, =paste, toothpaste/paste on brush/toothbrush, squeeze toothpaste, pea sized, squeeze tube
rinse-spit | Rinse and spit | scene | spit, =rinse, rinse mouth, spit out, mouthwash, gargle, swish, spit in sink, spit toothpaste, =rinsing, spit water/foam/mouthwash
floss | Floss teeth | scene | floss, dental floss, flosser, interdental brushes, waterpik
bath | Bath | object | bathtub, =tub, bathe, bathtime, bubble bath, run bath, tubby, =soak, bath toys, fill/drain tub, out of tub, get/hop/climb/play/sit in/into tub, let water out, pull plug, bath mat, bathwater, bath water, 🛁, draw bath
shower | Shower | object | showering, rinse off/body, rinse bubbles/suds, 🚿
wash-hair | Wash hair with shampoo | scene | wash/rinse/shampoo/wet/condition hair, hairwash, hair wash, out of hair, scrub/rub/massage scalp, rinse shampoo/conditioner, rub in shampoo, water on head/hair, scrub/lather hair, rinse out shampoo/conditioner
shampoo | Shampoo or conditioner | object | conditioner
towel | Dry with a towel | object | towel, =dry, dry off/body/yourself/myself/face/feet, get dry, bath towel, pat dry, hang towel, dried, towel off, =drying, dry between toes, dry toes/legs/arms/back, ?stay/keep dry, ?check if dry, dry bits/bottom/bum/tummy/armpits, wrap up in towel
dry-hair | Dry hair | scene | hair dryer/drier, hairdryer, blow dry, blowdry, blow dry hair
brush-hair | Brush hair | scene | brush/comb/do/fix/style/tie/plait/braid/detangle hair, ~hair, hair up, ponytail, plaits, braids, pigtails, detangle, detangler, brush hare, hair gel/tie, straighten/curl hair, hair in bun/bonnet/bunches, dry shampoo, dye/oil hair, check for lice/nits, hair clips in, french plait/braid, ~plait, ~braid, ~bun in hair, tangles, knots out, straighteners, curlers, curling iron/tongs, flat iron, head lice, lice/nit check
hairbrush | Hairbrush | object | hair brush
comb | Hair comb | hair-pick | comb, afro pick/comb
deodorant | Deodorant | object | deo, antiperspirant, roll on, body spray, anti perspirant
perfume | Perfume or aftershave | object | perfume, cologne, aftershave, after shave, fragrance
nail-clippers | Nail clippers | object | =nails, cut/trim/clip/file nails/toenails/fingernails, toenails, fingernails, =clippers, do/clean nails, under nails
blow-nose | Blow nose with tissue | scene | blow/wipe/clean/runny nose, ~tissue, kleenex, hanky, handkerchief, 🤧
cover-cough | Cover cough or sneeze | scene | cough, tickly cough, sneeze, cover mouth, cough/sneeze in/into elbow, cover cough, cover sneeze
sunscreen | Put on sunscreen | scene | sunscreen, suncream, sun cream/screen/block/lotion, sunblock, spf, suntan lotion
lotion | Lotion or cream | lotion-bottle | lotion, =cream, moisturiser, moisturizer, moisturise, moisturize, skincare, skin care, face/hand/body/eczema/skin cream, ointment, emollient, vaseline, e45, aveeno, barrier/nappy/diaper/steroid cream, moisturise face, serum, acne cream, ?bug spray, ?insect repellent, cream on, ^cream, rub/put/apply cream, magic/numbing/emla cream, foot/night/day cream, toner, body butter/oil, sudocrem, aquaphor, acne/spot/pimple gel/treatment/patch/cream, aloe, aloe vera, after sun, emla, ametop, vicks, vapor/vapour rub
lip-balm | Lip balm | object | chapstick, chap stick, lip salve, lipsalve, lipbalm, lypsyl, carmex, blistex, balm/vaseline on lips
shave | Shave with a razor | razor | shave, razor, shaver, shave legs/face, shaving cream/foam, trim beard, trim/shave moustache/mustache/beard
make-up | Make-up or lipstick | lipstick | make up, makeup, lipstick, lip gloss, ?mascara
nail-polish | Nail polish | | nail varnish, paint nails, manicure, nail salon, pedicure
period | Period or sanitary pad | object | period pad/pants/products, sanitary pad/towel, change pad, tampon, menstrual, !period, =period care, period cup, new/used/clean/fresh/night pad, pad in pants/underwear/knickers, 🩸, period underwear/knickers, panty liner, pantyliner, !pads, pad change, wrap pad, pad in bin
toilets-sign | Public toilets | restroom | public toilet/restroom/bathroom, changing places, ?changing room
womens-toilets | Women's toilets | womens-room | ladies/womens room/toilet/restroom, girls toilet/bathroom/restroom
mens-toilets | Men's toilets | mens-room | gents, mens room/toilet/restroom, boys toilet/bathroom/restroom
`;
