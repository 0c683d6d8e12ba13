export const health = `
take-medicine | Take medicine | scene | medicine, medication, meds, calpol, tylenol, antibiotics, melatonin, paracetamol, ibuprofen, =dose, cough syrup/medicine, nurofen, movicol, miralax, take syrup, med, give medicine, liquid medicine, allergy/nose/nasal spray, antihistamine, piriton, motrin, advil, ritalin, adderall, sertraline, concerta, vyvanse, elvanse, guanfacine, clonidine, risperidone, keppra, benadryl, zyrtec, claritin, laxative, lactulose, gaviscon, ?lozenge, inhale medicine, nose drops
pill | Medicine pill or vitamin | | pills, vitamins, capsule, =take/morning/night/evening/bedtime/swallow tablets, supplements, prescription, pill box, multivitamin, vitamin gummy, =swallow tablet, iron/allergy/vitamin tablets, pill organiser/organizer, probiotic, probiotics, omega 3, magnesium, birth control, antidepressant, antidepressants, hrt, adhd/sleeping/sleep/hayfever/epilepsy/seizure/pain/anxiety/thyroid/antihistamine/chewable/melatonin/sickness tablet, tablet with water/food/milk/breakfast, =half tablet, chew tablet, crush tablet, tablet with juice/drink/squash, take 2/two/3/three/half tablets, 2/two tablets
inhaler | Inhaler | object | puffer, asthma, asthma pump, spacer, nebuliser, nebulizer
doctor | Doctor | scene | dr, gp, g p, paediatrician, pediatrician, checkup, check up, physician, =surgery, clinic, doctor appointment/office, psychiatrist, =consultant, =doc, =physical, =well visit, annual physical, =medical, neurologist, dermatologist, =specialist, =examination, 🧑‍⚕️, chiropractor, dietitian, dietician, allergist, ent, allergy test, health check, feel/press/check tummy/belly/stomach, walk in clinic/centre
nurse | Nurse | woman-health-worker | school nurse, health visitor, midwife, medical room
stethoscope | Doctor's stethoscope | | listen to heart/chest/lungs/breathing/heartbeat, check heart/chest, heartbeat, heart check, listen heart, =pulse, doctor listens heart/chest, doctor listens to heart/chest
blood-pressure | Blood pressure cuff | scene | blood pressure, bp, bp cuff/check, check/take/measure blood pressure, blood pressure check/monitor, arm cuff, cuff on arm, cuff squeezes arm, arm squeeze/hug
hospital | Hospital | object | emergency room, =er, =a and e, urgent care, =operation, =ward, =outpatients, 🏥
pharmacy | Pharmacy or chemist | object | ~pharmacy, ~chemist, pharmacist, drugstore, drug store, cvs, walgreens, collect/get prescription, pick up prescription/medicine/meds
dentist | Dentist, tooth | scene | tooth, dental, orthodontist, hygienist, dentist chair, ?tooth fairy, =filling, toothache, teeth cleaning/checked, dental checkup/check, teeth checkup, dentist checkup, teeth cleaned/polished, fluoride, 🦷, sit in dentist/dentists chair, count/check teeth, look at teeth, dentist counts/checks/looks teeth, polish teeth, teeth polish, clean and polish, scale and polish, dentist cleans teeth, suction, sealants, tooth out, tooth pulled, wobbly/loose tooth, fluoride varnish
braces | Braces on teeth | object | =braces, teeth/dental braces, braces tightened/fitted/adjusted/check/appointment, tighten/adjust/clean braces, braces elastics/bands/wax, elastics on braces
retainer | Retainer for teeth | object | retainer in/out/case, aligners, invisalign, clean/brush/rinse/wear retainer/aligners, retainer in case, retainer in its case, retainer back in its case, removable brace
open-wide | Open mouth wide | scene | open wide/mouth, say ah/ahh/aah/ahhh, look in mouth, check throat, look in throat, throat swab/check
waiting-room | Waiting room | object | waiting area, wait in waiting room, wait for name/doctor/dentist, =lobby, seat in waiting room, sit in waiting room
reception | Reception desk bell | bellhop-bell | =reception, =check in, front desk, at/to reception, receptionist, reception desk, check in at desk/reception, sign in at desk/reception, check in desk
take-temperature | Take temperature | scene | =temperature, fever, =temp, take/check temperature
thermometer | Thermometer | | ?thermostat, ?heating on/off/up/down
weigh | Weigh on the scale | scene | ~weigh, =scale, =scales, =weight, get weighed, height and weight, check/measure weight, stand/step on scale
measure-height | Measure height | scene | =height, get/be measured, check height, height check/chart, how tall, measure how tall, growth chart, stand tall to be measured
injection | Needle, injection or vaccine | syringe | =shot, get shot, jab, flu shot/jab, vaccination, syringe, =needle, immunisation, immunization, insulin, booster shot, epipen
blood-test | Blood test | object | blood test/draw/work, bloods, bloodwork, blood sample/taken/drawn, take/draw/give blood, phlebotomy
blood-drop | Drop of blood | drop-of-blood | =blood, finger prick, prick finger, blood sugar, blood glucose, check blood, check/test sugar/sugars/glucose, ?=prick, ?glucose
plaster | Plaster or bandage | adhesive-bandage | band aid, bandaid, first aid, ~plaster
ice-pack | Ice pack | object | ice pack, icepack, cold/cool/gel pack, cold compress, ice ankle/knee/bump/wrist
x-ray | Bone or X-ray | object | xray, =bone, 🩻, 🦴
scan | MRI or CT scan | object | mri, cat/ct scan, for/have scan, !scan, mri/brain/head scan, =scanner, ct, in scanner, ?ultrasound, heart/kidney/hospital scan
eye-test | Optician's eye test | scene | optician, optometrist, eye doctor/exam/check, vision test, check eyes, look in eyes, 👁️, eye chart, letters on chart, letter chart
eye | Eye | | =eye, contact lens/lenses, =contacts, contacts/lenses in/out, ?eye patch/ointment, light in eyes
eye-drops | Eye drops | object | eye drops, eyedrops, drops in eyes
ear | Ear or hearing | | hearing test, audiology, audiologist, check/clean ears, look in ears, ear drops/check, ears checked, =hearing, otoscope, ~ear, hearing booth/check/appointment
hearing-aid | Hearing aid | object | cochlear implant, cochlear
feeding-tube | Feeding tube | scene | tube/peg/pump/bolus/gastrostomy feed/feeding, g/j/gj tube, gtube, g tube feed/feeding, gastrostomy, feeding/feed pump, flush tube, flush feeding/g tube, ?ng tube, ?ng tube feed
talk | Talk or speech therapy | scene | ~talk, speech, =speak, speaking, slt, slp, =salt therapy, speech and language, speech therapist/pathologist, =chat, conversation, use words, talk to someone/adult/teacher/mum/mom/dad, talk about it/feelings, =communication, =tell someone, =tell, talk it out, say how i feel, name feeling/feelings, check in chat, articulation, speech sounds/practice, tell mum/mom/dad/mummy/mommy/daddy, debate, wh questions, speech homework, say word/words/sound/sounds/sentence, practise/practice sound/sounds/words, morning/feelings/feeling/emotions/zones check in
occupational-therapy | Occupational therapy, OT | scene | ot, o t, occupational therapy/therapist, fine motor, peg board, pegboard, finger gym, funky fingers, busy fingers
physiotherapy | Physical therapy or physio | scene | pt, p t, physical therapist, physiotherapist, physio exercises/stretches, ?standing frame, ?stander, leg/hamstring/calf stretches, range of motion, ?tummy time, gait training, standing/walking practice, hand/core strengthening
therapy-ball | Therapy ball, exercise ball | scene | therapy/yoga/peanut/gym/swiss/physio/balance/stability/pilates ball, bounce/sit/roll/rock on ball, bounce/sit/roll/rock on therapy/yoga/peanut/exercise/gym ball
use-talker | Use AAC talker | scene | talker, aac, communication/speech/aac device/aid/board/book, pecs, proloquo, proloquo2go, core board, touchchat, eye gaze
counselling | Therapist, therapy or counselling | scene | ~therapy, ~therapist, counseling, counsellor, counselor, psychologist, cbt, camhs, feeding/play/group/family therapy, elsa session, emdr, dbt, 🗣️, ~aba, behavior/behaviour/behavioral/behavioural/talk/talking therapy
haircut | Haircut at the barber | scene | hair cut, cut/trim hair, barber, hairdresser, salon, hair salon/appointment, barbershop, stylist, 💇, 💈, hair clippers, wear cape, =cape, barber/hairdresser/haircut cape/chair, clippers buzz, buzz cut, buzzing clippers, spray hair with water, trim fringe/bangs, fringe/bangs trim, =snip, =trim, =cape on
wheelchair | Wheelchair | manual-wheelchair | wheel chair
accessible | Wheelchair access sign | wheelchair-symbol | accessible/disabled toilet/parking/entrance/bathroom, wheelchair ramp/access, !accessible
power-chair | Power wheelchair | motorized-wheelchair | power chair, powerchair, electric wheelchair
crutch | Crutch | |
walking-frame | Walking frame or walker | object | =walker, gait trainer, zimmer, zimmer frame, rollator, kaye/posterior walker, use walker, walk/walking in/with walker/frame
ankle-braces | Ankle braces or AFOs | object | afo, afos, dafo, dafos, smos, afos on/off, leg/foot/ankle braces/splints, orthotics, orthoses, orthosis, wear splints, ?hand/wrist/arm/thumb splint/brace, ?knee/back brace, ~splints
white-cane | White cane | | =cane, ?walking stick
prosthetic-leg | Prosthetic leg | mechanical-leg | prosthesis
prosthetic-arm | Prosthetic arm | mechanical-arm |
germs | Germs | microbe | virus, bacteria
face-mask | Medical face mask | object | =mask, =mask on/off, =face mask, surgical/medical/covid mask, wear mask, wear face mask, face covering, ?oxygen/cpap/clay/sheet/hair/halloween mask, ?do face mask
nose | Nose | | =smell, =sniff, strong/bad smell, smell lavender, ~nose
mouth | Mouth | | =lips, =chew, =mouth, mouth closed, oral motor, chew and swallow, mouth exercises
tongue | Tongue | | =taste, tongue scraper/exercises/out, stick out tongue, ~tongue
foot | Foot | | ~feet, =toes, podiatrist, =foot, podiatry
leg | Leg | | =knee, =leg
brain | Brain | | =memory, =brain, eeg, eeg stickers/cap/wires
lungs | Lungs | | =lungs
heart-organ | Human heart | anatomical-heart | cardiology, cardiologist, ecg, ekg, echocardiogram
`;
