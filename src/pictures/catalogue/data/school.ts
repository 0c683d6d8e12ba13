export const school = `
school | School | | preschool, pre school, nursery, kindergarten, kindy, daycare, day care, playgroup, creche, pre k, ~school, go/back/off to school, after school club, =drop off, afterschool, childminder, arrive at school, school day/time, start school, wraparound, wrap around care, after/before care, aftercare, holiday club, ?~day program/programme/centre/center, reception class
classroom | Classroom | object | =class, =lesson, homeroom, form/tutor time/room, ~classroom, resource room
register | Register or attendance | object | registration, ~register, attendance, roll call, take/do register, class register, self registration, take attendance, who is here
locker | Locker | object | locker, lockers, bag/backpack/books/coat/things/phone in locker, from locker, open/lock/unlock locker, locker room
cubby | Cubby shelf | object | cubby, cubbies, cubbyhole, cubby hole, bag/backpack/things/folder/lunchbox in cubby, pigeonhole
circle-time | Circle time on carpet | scene | circle time, =circle, =carpet, =rug, morning meeting/circle, group/mat/rug time, sit on carpet/rug/mat/floor, criss cross, hello song, =gather, attention autism, bucket time, good morning song, class meeting, ?pshe, ?sel, !group, for circle, to/on carpet, carpet time/spot, sit on spot/square/dot, morning message, sharing circle, community circle, closing circle, ?advisory, key group
show-and-tell | Show and tell | scene | show and tell, show n tell, show and share, news time, share time, share news, present to class, class presentation
small-group | Small group work | scene | small group, group work/project/table, small group time/table/instruction, teacher table, table group, work in group, work in small group
partner-work | Partner work | scene | partner work, pair/paired/buddy work, work with partner/buddy/friend, work in pairs, work together, ~partner, talk partners, find partner/buddy, think pair share, turn and talk, partner activity/task
line-up | Line up in queue | scene | line up, queue, =line, in line, lineup, wait/stand/walk in line, line leader
assembly | School assembly | scene | assembly, collective worship, =hall, singing/celebration assembly, pep rally, whole school
field-trip | School field trip | scene | ~field/school/class trip, ~school/class outing/excursion
announcements | Announcements megaphone | megaphone | announcements, megaphone, morning announcements, tannoy
raise-hand | Raise your hand | scene | raise hand, hand/hands up, quiet hand, ask/answer question, 🙋
sit-down | Sit down on chair | scene | =sit, take seat, sit on/in chair/seat, stay seated, good sitting, go to seat, find seat, =sitting, bottom on chair, sit up, ~sit down/still/nicely
listen | Listen | scene | ~listen, listening ears, good listening, listen to teacher, pay attention, listening, follow directions/instructions
desk-work | Desk work | scene | ~desk, =work time, do/finish work, table work/time/top, tabletop, seat/class/school/independent/morning work, seatwork, classwork, schoolwork, workstation, work station/box/task, task box, teacch, work with teacher, =centers, =centres, =stations, =learning, sit at desk, =1 1, one to one, one on one, learning time, busy box/bag, =iep, file folder, aba, =intervention, =targets, topic work, =project, quiet work, focus time, deep work, =work, table task/activity, !activity, !task, task work, bell work, work tray/system/folder, task cards/bins, independent task/tasks, discrete trials, dtt, morning tasks, do now, early finisher, catch up work, posting box
sorting | Sorting things into groups | scene | =sorting, =sort by, colour/color/shape sorting/sort, sort colours/colors/shapes/counters/objects/buttons/beads/bears, sort by colour/color/shape/size, sorting task/activity/game/tray/bears
matching | Matching pairs of cards | object | =matching, !match, match pictures/cards/pairs/shapes/objects/words/letters/numbers/animals, matching game/activity/task/cards/pairs/pictures, picture/shape/word matching, picture match, memory game/cards, =pairs, memory match, match colours/colors, colour/color matching
homework | Homework | scene | home work/learning, hw, study, revision, revise, assignment, coursework, tutoring, tuition, ?business/media/film studies, study hall
worksheet | Worksheet | memo | ~worksheet, work sheet, =test, ~quiz, ~exam, =assessment, fill in/out form, =forms, paperwork, ~workbook, pass/hand out papers/worksheets, sats, gcse, mocks, mock exam, workbook page, exit slip, practice test/paper, past paper
read | Read a book | scene | read, =book, read/look book, story, storytime, story book, storybook, guided/silent/quiet reading, reading book/corner, literacy, =english, ela, language arts, comprehension, choose/pick book, =chapter, comic, read aloud, storey time, stories, read to self, novel, reader, phonics book, read together, hungry caterpillar, gruffalo, harry potter, dog man, cat in hat, green eggs and ham, goodnight moon, going on bear hunt, social story, poetry, poems, dear time, ssr, raz kids, world book day, manga, graphic novel, accelerated reader, reading buddies, book buddies
books | Books | | textbook, bookshelf, bookcase, book fair/shop/store, bookshop, bookstore
open-book | Open book | | dictionary, =kindle, magazine
bookmark | Bookmark | | ~bookmark
library | Library books | object | library, library book, return/change books, liberry, media center
write | Writing with a pencil | scene | write, handwriting, =trace, tracing, mark making, essay, write name/story/sentence/letters, sentences, grammar, fine writing, writers/writing workshop, =journal writing, letter formation, pencil control/grip, cursive, book report, copy sentence/sentences/words/date, creative/free writing, write thank you, dictation, copywork, punctuation, pen licence, thesis, dissertation, ^trace, poetry writing, write poem, pre writing, name writing, sentence starters
phonics | Phonics letters ABC | input-latin-letters | phonics, abc, alphabet, ~letters, spelling, =spell, sight/tricky words, letter sounds, word work, =words, vocabulary, read write inc, rwi, spelling test, letter of day/week, =sounds, phonix, =blending, cvc words, name recognition, =spellings, heggerty, fundations, little wandle, lexia, reading eggs, spelling bee, word wall, spag, sound cards/mat, speed sounds, letter names/cards, rhyming, syllables, digraphs, red/heart/high words, word families/sort/study, ufli, nessy, spelling shed, teach your monster, phonemic/phonological awareness, letter tiles, magnetic letters, starfall
flashcards | Flashcards | object | flash/picture/word/vocab/vocabulary/revision cards, sight word cards/flashcards, maths/math flashcards, quizlet, anki
maths | Maths or math | abacus | mathematics, numeracy, sums, arithmetic, abacus, times tables, number work, algebra, fractions, calculator, math/maths test, math/maths facts/game/games/centers/centres, number bonds/line/work, mathletics, ttrs, numbots, kumon, addition, subtraction, number talk/sense, i ready math, word/story problems, place value, mental maths/math, long division, ten frames, numicon, number blocks/cubes, base ten, counting on, white rose, prodigy, zearn, ixl, sparx, khan academy, calculus, statistics, decimals, percentages, dreambox, tally chart/marks, counting bears/cubes, mathseeds, maths/math fluency, trigonometry, rekenrek, unifix cubes
numbers | Numbers | input-numbers | 123, ~numbers
science | Science | microscope | microscope, biology, =stem, nature study, =investigation, discovery/nature table, life cycle
dna | DNA | | genetics
chemistry | Science experiment | test-tube | experiment, test tube, =lab
physics | Magnet | magnet |
atom | Atom | atom-symbol |
geography | Geography globe | globe-showing-europe-africa | globe, =world, =earth, social studies, humanities
history | History scroll | scroll | ?=topic
languages | Languages | globe-with-meridians | =french, spanish, german, =language, foreign language, duolingo, mfl, mandarin class/lesson, chinese class/lesson/school, =welsh, =irish, =italian, latin, arabic, =japanese, esl, eal, modern languages
draw | Drawing and colouring | scene | draw, colouring, coloring, colour/color in, =colour, =color, colouring/coloring book/page/sheet, colour/color/draw picture, doodle, sketch, scribble, drawing, dot to dot, etch a sketch, mandala, colour/color dinosaur/animal/worksheet
crayon | Crayon | | markers, felt tips, felt tip pens, coloured/colored pencils, highlighter, sharpies
paint | Painting art | scene | paint, easel, finger painting, watercolours, watercolors, paint picture, painting
art | Art palette | artist-palette | art, artwork, art therapy, palette
paintbrush | Paintbrush | | paint brush
cut-and-glue | Cut and glue craft | scene | cut and glue/stick/paste, craft, arts and crafts, =cut, =cutting, cut out, collage, =sticking, gluing, scissor skills, junk modelling, origami, cut paper, =stick, make card, =make something, ?hama/perler beads, ?loom bands, scrapbook, =crafting, cut along/around, cut shapes/line, ?cut into pieces
beads | Threading beads | object | threading, beads, thread beads, lacing, threading beads, string/stringing beads, beading, bead threading/stringing, make bracelet/necklace, friendship bracelets, ?lacing cards
scissors | Scissors | |
glue | Glue | object | glue stick, pritt, ?=tape, cap/lid on glue
music | Music | musical-notes | listen to music/songs, music therapy, playlist, spotify, =tunes, lullaby, =band, orchestra, concert, =instruments, nursery songs, =album, instrument, glockenspiel, xylophone, tambourine, calm/relaxing/classical music, marching/brass/jazz band, ?scales practice, ?practise/practice scales
sing | Sing a song | scene | sing, song, choir, chorus, nursery rhymes, rhyme time, sing along, singalong, singing, =hum, humming
drama | Drama or theatre | performing-arts | theater, =acting, school play, pantomime, panto, =show, rehearsal, role play, puppet show, practise/practice/learn lines, talent show, school production, musical theatre/theater
exercise | PE or exercise | scene | pe, p e, phys ed, physical education, gym, star jumps, jumping jacks, movement/motor break, workout, work out, fitness, =sport, warm up, gross motor, =movement, =jump, =move, gym class, wake and shake, gonoodle, go noodle, aerobics, games lesson, move body, jumping, =skip, =skipping, squats, sit ups, =burpees, crossfit, cardio, adapted pe, parachute games, animal walks, bear crawl/walk, crab walk, frog jumps, tumble tots, little gym, joe wicks, danny go, shake it out/off, shake out, monkey walk, wheelbarrow walk, lunges, hiit, circuits, ?cheerleading, ?cheer practice, hopping, motor room/lab, ~parachute, excersize, exersize, push ups, pushups, press ups, =plank, ?parkour, ?long/high jump, elliptical, cross trainer, keep fit, boot camp
playground | Playground slide | playground-slide | playground, recess, slide, playtime, break time, breaktime, play outside/out, outside/outdoor play/time, ~outside, ~outdoors, play area/park, =yard time, seesaw, morning break, lunch/lunchtime recess/play, play time, play ground, =climb, =roundabout, adventure playground, go out to play, go play outside, zip line/wire, outdoor learning, outside break
use-computer | Use the computer | scene | computer, computing, ict, =pc, typing, coding, computer lab/suite, =technology, =tech, =online, internet, kahoot, blooket, abcmouse, abc mouse, purple mash, data entry, scratch jr/coding, programming, =research
laptop | Laptop computer | | chromebook, macbook, =zoom, zoom call/meeting, online class/lesson/meeting, google classroom, seesaw app, ?class dojo, teams call/meeting, google meet, webinar, online training/course, e learning
pencil | Pencil | | pencil case, sharpen pencil, ?eraser, ?pencil sharpener
pen | Pen | | biro, ~pen
ruler | Ruler | straight-ruler | =measure, =measuring
balance-scale | Balance scale | | balance/weighing/kitchen scales, weigh ingredients/flour/sugar
shapes | Shapes or geometry | object | geometry, shapes, 📐, shape sorter, tangrams, pattern blocks, symmetry
notebook | Notebook or journal | | diary, exercise book, journaling, journalling, reading log/record, =notes, write in journal/diary, gratitude journal, bullet journal, sketchbook
paper | Sheet of paper | page-facing-up | =paper, =document, permission slip, ?rip/scrunch/shred/crumple paper, scrap paper, shred documents, fold paper
folder | Folder | file-folder | =binder, =file, =filing, homework folder, reading/school/take-home folder
in-tray | In-tray | inbox-tray | homework/marking/finished/turn-in tray, hand/turn in work, !in tray
school-bell | Bell | bell | bell rings, ~bell, ring bell
magnifying-glass | Magnifying glass | magnifying-glass-tilted-left | =search, =investigate, ?scavenger hunt, ?i spy
graduation | Graduation cap | graduation-cap | college, university, uni, ?~lecture, ?~seminar
`;
