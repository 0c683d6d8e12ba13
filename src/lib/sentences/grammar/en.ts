import type { WordLists } from "./lists";

const family = "mum/mom/mummy/mommy/mam/mama/dad/daddy/papa";
const elders = "grandma/granny/gran/nan/nana/nanny/grandpa/grandad/granddad";

export const en: WordLists = {
  joins: {
    and: "and | n | plus | and also | as well as",
    or: "or | or else/maybe | and-or | vs | vs . | versus",
    but: "but",
    first: `first | frist | firstly | 1st | first of all | first up/thing | now | to start with
      first-then | first-then board | first-then board for | first then board | first then board for`,
    next: "next | next up | second | third | fourth | last | later | 2nd/3rd | at the end | than",
    then: `then | thn | afterwards | afterward | after that/this/which | followed by | finally
      lastly | last of all | secondly | thirdly | and later/next | later on | so that/then
      when/once that's done/finished | when/once done/finished | to earn | so we/you/i/he/she can`,
    after:
      "after | is/comes after | right/straight/just/only after | but only after | but not before",
    before: "before | is/comes before | b4 | right/just before | prior to",
    when: "when | whenever | once | if | as soon as | only when/once/if",
    until: "until | till | til | unless",
  },
  fixed: `fish/sausage/sausages/egg/burger/nuggets/chicken/pie/fingers and chips/fries
    mac/macaroni/ham/crackers/wine/broccoli and cheese | cheese and crackers/biscuits/onion/tomato
    bread/toast and butter/jam/honey | butter and jelly/jam/banana | pb and j | salt and pepper/vinegar
    bangers/sausage/sausages/pie and mash | rice and beans/peas/curry/chicken | beans/chicken/curry and rice
    bacon/ham/sausage and egg/eggs | egg/eggs and bacon/toast/soldiers/ham | cereal/cookies and milk
    milk and cookies/cookie/biscuits/biscuit | spaghetti/pasta and meatballs/sauce/pesto/cheese
    fruit/meat and veg/vegetables/veggies | strawberries/peaches/cookies and cream | chips and dip/salsa
    jelly/cake and ice cream | biscuits and gravy | carrots and hummus/peas | sweet and sour
    knife and fork | fork and knife/spoon | cup and saucer | pots and pans | soap and water
    dustpan and brush | bucket and spade | bat and ball | pen/pencil and paper | shampoo and conditioner
    hide and seek | hide and go seek | show and tell/share | snakes/chutes and ladders | stay and play
    noughts and crosses | cops and robbers | art/arts and craft/crafts/design | design and technology
    cut and stick/paste/glue | cutting and sticking/pasting/gluing | sand and water | song and dance
    rough and tumble | rock and roll | letters and sounds | speech and language | meet and greet
    throw and catch | drag and drop | copy and paste | pick and mix | mix and match
    question/questions and answer/answers | heads/head , shoulders , knees and toes | knees and toes
    go/come/try and get/find/see/play/sit/wash/brush/do/put/eat/have/use | ready , steady/set , go | rock , paper , scissors | duck , duck , goose | stop , look and listen
    stop and think | hug/hugs and kiss/kisses | kiss and cuddle | peace and quiet | rinse and spit
    spit and rinse | wash and dry hands/face/hair/dishes/your/my/the/his/her | squeeze and release/relax
    tense and relax/release | in and out | up and down | on and off | back and forth | left and right
    front and back | top and bottom | round and round | over and over | open and close/shut
    black and white | hot and cold | nice and | and a half | safe and sound | boys and girls
    ${family} and ${family} | ${elders} and ${elders} | ${family} and dad's/mum's/mom's
    ${elders} and grandpa's/grandad's/grandma's | brother/sister and sister/brother
    aunt/auntie and uncle | friends/family and family/friends | tom and jerry | ben and holly
    ben and jerry's | brush and floss | sort/wash/dry and fold | peel and chop/cut/slice
    it's ok/okay | it is ok/okay | i can do it/this
    topsy and tim | charlie and lola | frog and toad | thomas and friends | trick or treat
    truth or dare | more or less | or so | or two | now and then/next board 
    first and then board | first aid/grade/day/floor/class/time/name/period/visit/trip/words/communion
    next door/to/page/week/day/turn | by then | last time/day/page/one/turn/name/period/bite/go | second grade/helping/floor
    third/fourth/1st/2nd/3rd grade/period | more/less/bigger/smaller than | see you later | look/looks/looking after | once more/upon/again
    after/before school club/care/program/programme/snack/activity/activities | after care/sun/shave
    clean/tidy up after yourself/myself/dog | repeat after me | if needed/necessary/wet/dry/sunny
    dr/mr/mrs/ms/mx/st/prof/approx/appt/jr/mt .`,
  leadIns: `gets to | get him/her/them to
    need/needs/have/has/got/ought/remember to | i/we/you/he/she/they want/wants/like to
    i/we want/need him/her/you/them to | wants to | don't forget to | make sure to/you/we/he/she
    it's/its time to/for | it is time to/for | time to/for | let's | let us | must | should | gotta
    we/you/i/he/she/they have/has/get/gets a/an/some/the | we/you have | we've/he's/she's got | can have
    we'll/you'll/will have | you/he/she get/gets | there is/are | there's | it's | it is
    do/does you/he/she want | do/does you/he/she want to | would you like/prefer/rather
    would you like to | shall we | can/could/will you/we | what do/would you want/like
    which one | which do/would you want/like | which one do/would you want/like
    what do/would you want/like to do/eat/drink/play/wear | choose/pick/choice between/from/of
    what do/would you want/like for breakfast/lunch/dinner/snack/tea | choose/pick one | either
    in the morning/afternoon/evening | every/each/this morning/day/night/evening/afternoon
    on monday/tuesday/wednesday/thursday/friday/saturday/sunday | on school days | today | tonight
    tomorrow | at night/bedtime | start/starts/begin/finish/end with/by | ok | okay | also | maybe
    where do/would you want/like to go | who do you want | what's for breakfast/lunch/dinner/snack/tea
    make/create/need/want a/an board/schedule/routine/list with/for/of | i need/want a board/schedule/routine with/for/of
    what's next | how/what about | to calm down | things like | for example | such as | you've/we've/i've | you/we have finished/done/had
    you've/we've had
    for breakfast/lunch/dinner/snack/tea/dessert/pudding`,
  subjects: `i | we | you | u | he | she | they | i'll/we'll/you'll/he'll/she'll/they'll | can | could
    will | may | please | pls | so | just | always | usually | to | is | are | we're/you're/he's/she's
    going to | gonna | i'm | my/our/the son/daughter/child/kid/kids/children/class/student/students/boy/girl
    kids/children/students/everyone | help him/her/them/me | remind/tell him/her/them to`,
  offers: `choose | pick | chooses | picks | i/you/he/she want/wants | want | wants | choice | options
    choices`,
  tails: `please | pls | etc | is/are done/finished/over | is all done | as a reward/treat | today
    is | comes | with | for | to | thanks | ok`,
  verbs: `add answer apply arrive ask bake bathe be blow board bounce breathe bring brush buckle build
    button buy call calm carry catch change charge check chew choose chop clap clean clear climb close
    collect color colour comb come complete cook copy count cover cross cuddle cut dance do draw dress
    drink drive drop dry dust eat empty exercise feed fetch fill find finish floss flush fold follow
    get give glue go grab greet hang has have head help hold hoover hop hug hum jump keep kick kiss
    knock lay learn leave let lie lift line listen load lock look make meet mix mop move open order
    pack paint pat pay peel pick play pop pour practice practise pray press pull push put raise read
    relax remove rest return ride rinse rock roll rub run say scan scrub see serve set shake share
    shave shut sign sing sit sleep smell sort speak spin spit spread squeeze stand start stay step
    stir stomp stop stretch study sweep swim swing switch take talk tell think throw tidy tie touch
    try tuck turn undress unload unpack use vacuum visit wait wake walk wash watch wave wear wee wet
    wipe work wrap write zip`,
  verbEnding: /^(?!morning|evening|pudding|string|icing|clothing|\w*thing)\w{2,}ing$/,
  particles: "on off up down away out in dressed undressed changed ready home outside",
  activities: `art assembly bath bathroom bathtime bed bedtime break breakfast brunch bus car church
    chores class club daycare dentist dessert dishes laundry lego
    dinner doctor english film football games gym home homework ipad
    kindergarten lesson library loo lunch math maths medicine meds movie music nap nursery pajamas park
    pe phonics piano pjs playground playtime pool potty preschool pudding pyjamas jammies recess school
    science shop shops shower snack soccer store stories story storytime supper tablet tea teeth
    television telly therapy time toilet trampoline tv work xbox youtube`,
  articles: "a an the some any",
  links: `my your his her our their this that every each one two of to for with at in on into from by
    about under until till`,
  headings: `morning mornings afternoon evening night bedtime today tomorrow weekend day monday tuesday
    wednesday thursday friday saturday sunday steps things ideas plan list board cards choice choose
    pick order visit trip how ready getting going calm calming todo jobs chores tasks strategies`,
  titles: "routine schedule timetable checklist agenda choices options",
  feelings: `feel feels feeling angry mad cross upset sad worried anxious scared afraid frustrated
    overwhelmed nervous stressed loud noisy meltdown`,
  finished: "done finished finish finishes over",
  body: "hands face hair teeth body feet nails arms legs ears",
  company: "with",
  denials: "no",
  copulas: "is are with",
  atTime: "at|@|(?:by|around|from)(?= \\d\\d?(?:[:.]\\d| ?[ap]m))",
};
