import type { Grammar } from "../search/lexicon";
import { list, pairs } from "./grammar";

const LIGHT_VERBS = `go goes going gone went get gets getting got put puts putting have has having had
  take takes taking took do does doing did use uses using make makes making made come comes coming
  see visit attend find grab fetch bring carry collect choose pick wear keep give try need needs want
  wants like let lets start begin finish finished done continue remember check look say ask tell set
  turn open close shut ride stay meet join enjoy practise practice prepare leave arrive arrives head
  pull hop pop apply remove place return be is are am was were been being will can could should must may would
  feel feels feeling felt gonna gotta wanna offer gather notice save lay pack sort fill refill hang order earn learn show`;

const PEOPLE = `i im ive me myself you youre yourself he him himself she herself it we us they
  them everyone everybody someone somebody something self child kid kids mr mrs ms mx`;

const TIMES = `time times now next later soon today tonight tomorrow yesterday daily weekly morning
  afternoon evening night day days week weekend early late first second third last finally again
  once twice minute minutes min mins seconds sec secs hour hours hr hrs oclock half past pm x ml mg
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs fri one two
  three four five six seven eight nine ten fifteen twenty thirty step`;

const QUALITIES = `please ok okay yes yay all more very really so just also too still well good great
  nice nicely new old big little small large short long quick quickly slow slowly gently carefully
  quietly properly fresh warm cool dirty own favourite favorite fave special best other both left
  right front back top bottom red blue green yellow pink purple black white brown grey gray soft
  tight sweet healthy yummy fun extra few bit lots much many together alone here there ready how what
  independently maybe usual regular main mini tiny full whole only always even almost nearly straight
  already safely calmly neatly softly thoroughly gentle spare optional least enough`;

/** Nouns that end a compound without changing its picture, as in "piano lesson". */
const WEAK_HEADS = `lesson lessons class classes club session sessions group training appointment appt
  activity activities routine trip ride journey match recital performance team slice slices piece
  pieces bites sticks bar pot pack packet portion box area corner room centre center station stuff
  things kit day rehearsal project unit program programme hour course duty job helper pickup dropoff
  cage edge side end part practice visit challenge hunt holder monitor item pouch carton sachet
  display skills rotation workshop`;

export const ENGLISH: Grammar = {
  determiners: list(
    "a an the my your ur his her our their its some this that these those any each every",
  ),
  reflexives: [],
  joins: list("and then but or n"),
  links: list(`to at in into on onto with w for from of by under over near behind beside around
    about through across towards via as`),
  compoundLinks: [],
  ownerLinks: [],
  putting: { verbs: [], links: [] },
  particles: list("on off up down out away in"),
  filler: list([LIGHT_VERBS, PEOPLE, TIMES, QUALITIES, WEAK_HEADS].join(" ")),
  negators: list("no not dont doesnt didnt cant cannot wont never without stop avoid skip quit"),
  otherStep: list("after before until till while during instead when whenever if because unless"),
  intransitives: list("slide swing stretch rest catch spit swish"),
  directions: list("upstairs downstairs stairs inside outside indoors outdoors home"),
  slots: list(
    "block table station centre center lesson class circle task activity desk door line group plan card",
  ),
  titles: list("mr mrs ms miss mx sir dr aunt auntie aunty uncle"),
  names: list(`
    abby aiden alex alfie amy ann anna archie ash ava bea bailey bella ben benny beth betty bill billy
    blake bob bonnie bobby brad brady bree brian brook brooke buddy buster callum carl carla carly carol carrie
    carter casey cass cathy charlie chase cherry chloe chris clay cody cole colin cora daisy dan
    dana danny dave dawn dean drew dylan eddie ella ellie emma eric erin ethan evan eve evie finn
    fran freddie freya gabe gary george grace greg gus hal hannah harper harry hattie hazel heath
    henry holly honey hugo ian isla ivy jack jackie jade jake james jamie jane jay jen jenny jess
    jill jim jimmy jo joe joey john jon josh joy jude june kai kate katie kay ken kim kit kitty
    kyle lara laura leah lee leo leon levi lexi liam lila lilly lily lisa logan lola lottie lou
    lucas lucy luke luna maddie mae maeve maisie mandy marc marco maria marie mark marty mary
    mason matt max maya meg mel mia mick mike miles millie milo mo molly nat nate ned neil nell
    nick nina noah nora olive oliver olivia ollie oscar owen paige pam pat patty paul penny pete
    peter phil pip pippa polly poppy ray reed reid rich rick riley rob robin ron rory rose rosie
    ross roy ruby ruth ryan sadie sally sam sammy sana sandy sara sarah scott sean seth shane
    shaun shawn sky skye sofia sophie stan stella steve sue summer sunny tara ted teddy tess theo
    tia tilly tim timmy tina toby todd tom tommy tony trent tyler violet wade walt wendy will
    willow zac zach zara zoe`),
  compoundHeads: [],
  compoundStarts: [],
  numberEndings: pairs("s> es> ies>y ves>f >s sh>shes ch>ches x>xes y>ies"),
  verbEndings: pairs(`ing> ing>e ed> ed>e ied>y bbing>b dding>d gging>g mming>m nning>n pping>p
    tting>t bbed>b gged>g mmed>m pped>p tted>t`),
  irregularVerbs: [],
  // "Forget" becomes a break, so that "don't forget your coat" negates nothing.
  respellings:
    pairs(`woke>wake ate>eat eaten>eat drank>drink slept>sleep swam>swim ran>run wrote>write
    sat>sit sang>sing fed>feed swept>sweep rode>ride hung>hang built>build SALT>slt b4>before forget>,
    1:1>one-to-one`),
  headLast: true,
  verbLast: false,
};

/** Phrases with no picture, listed so that no word of theirs picks a wrong one. */
export const ENGLISH_WITHOUT_PICTURE = `wine, beer, alcohol, vodka, whisky, gin, cocktail, pub,
  cigarette, smoking, vape, gun, water gun/pistol, hot tub, bath bomb, baby shower, chicken pox,
  chickenpox, ice breaker, brain storm, rain check, fire exit,
  apple store, sea salt, pig tails, mouse mat, dog tired, turtle neck, hair spray, egg shell,
  ring binder, key words, fish oil,
  sleeping bag, bus lane, nail biting, catch up, kick off, =stand up, run out, table of contents, duct/duck tape,
  hot potato, tooth pick,
  flush line/port, exit ticket, time sheet, timesheet, morning bins/tubs,
  dry cleaning/cleaner/cleaners, brain dump, pop tart,
  date night, misc, out of office, home school book, turtle time, buddy bench, read meter, gas/water/electric meter, =hand in/out,
  mickey/minnie mouse, shower curtain/cap, ice scraper, car insurance/tax, fire blanket, cat flap,
  stress test, sleep study, dream catcher, soap opera, blind spot, window shopping, coffee table,
  egg cup, rock paper scissors, simon says, sleeping lions, duck duck goose,
  red rover, leap frog, leapfrog, piggy back, dog tag, bear hunt, book mark, test strip, cotton bud/ball/wool,
  nail file/brush, tooth guard, mouth/gum guard/shield, shin/knee/elbow pads/guards, ear piercing,
  heat/ice/crash pad, hot water bottle, baby gate/monitor, stair gate, lint trap/filter/roller,
  visitor/guest book, swing by, non uniform, open evening/day/house, bell ringer,
  owl/butterfly/bee/ladybird/ladybug/caterpillar/penguin/dolphin/tiger/lion/panda/hedgehog/fox/rainbow/sunflower class/room/group/table/team,
  team owls/tigers/lions/bears/dolphins/sharks/eagles, ~red/blue/green/yellow/orange/purple table/class, pediasure, busy bees, =monitor on,
  take tablet, ~period 1/2/3/4/5/6/7/8, ring toss, air freshener, oven/room temperature, inside out,
  ~first/second/third/fourth/fifth/sixth/last/free/1st/2nd/3rd/4th/5th/6th period, pat a cake,
  ring around rosie, ring o roses, rain stick, mud pie, hammer on knee, car boot, count stock,
  listen to my body, one leg at time, shaving foam tray, emotion/feelings thermometer, fold boxes,
  chair pull ups, hair on floor, watch your step, bird bath, tuck shop, bed wetting alarm`;
