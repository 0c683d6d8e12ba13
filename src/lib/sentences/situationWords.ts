import { phrases, wordSet } from "./phrases";

const feeling = `scared/afraid/terrified/frightened/nervous/anxious/worried/upset/angry/sad/stressed/overwhelmed/frustrated/distressed/tired/exhausted/excited/fussy/sensitive`;
const trial = `hard/difficult/tricky/tough/stressful/scary/awful/impossible/chaos/chaotic/late/loud/noisy/busy/crowded`;
const ordeal = "nightmare/fuss/battle/struggle/fight/problem/disaster/challenge";
const be = "is/are/am/i'm/we're/they're/it's/be/get/gets/getting/feel/feels";
const very = "very/really/so/too/always/super/quite/bit";
const day = "monday/tuesday/wednesday/thursday/friday/saturday/sunday";
const dayPart = "morning/mornings/afternoon/evening/night/week/weekend/month";
const fixture = "school/nursery/preschool/daycare/work/breakfast/lunch/dinner/tea/bed/bedtime";

/** Words that tell how somebody takes a thing. A bare "angry" is none: it may be a card. */
export const REMARKS = phrases(`${be}/${very} ${feeling} | ${feeling} of/about
  is/are/it's/gets/be/${very} ${trial} | a/constant/daily/real/huge/big ${ordeal}
  hate/hates/dislikes/dreads/dreading/refuse/refuses/refusing/resists/fights/struggle/struggles/struggling
  screams/cries/panics/freaks/worries/forgets/meltdown/meltdowns/tantrum/tantrums
  scares/bothers/upsets/frightens/terrifies/overwhelms | in tears | no idea | not sure | gets sick
  screamed/cried/panicked/refused/hated/freaked | without fuss/fighting/arguing/crying/screaming
  won't/can't/cannot/doesn't/isn't/hasn't | will/does not | don't like/want | never been/had
  keeps forgetting/getting/running | melts down | kicks off | runs off/away | takes forever/ages
  has/have/having trouble/difficulty/problems | hard time | finds it/them/this | his/her/their first time`);

/** Openings that make a remark of whatever follows. */
export const REMARK_OPENINGS =
  phrases(`he's/she's | it's a/his/her new | he/she is/was/likes/loves/thinks
  because/cos/cause/since | my son/daughter/child/student is/was`);

/** When or where something happens, although "school" and "morning" name routines too. */
export const SETTINGS = phrases(`after/before/at/during ${fixture} | at home/night | in class
  on/this/next/every ${day}/${dayPart} | on/this/next ${day} ${dayPart} | in/at the ${dayPart}/moment
  tomorrow/today/tonight/soon/later/again/lately/anymore | tomorrow ${dayPart}`);

/** Illness, drugs and tasks for a chatbot, for which a routine would be the wrong answer. */
export const OTHER_MATTERS =
  phrases(`melatonin/ibuprofen/paracetamol/calpol/tylenol/benadryl/ritalin
  medicine/medication/meds/pills/sedate/sedative/sedation/antibiotics/laxative/laxatives
  fever/rash/seizure/seizures/vomiting/bleeding/choking/swallowed/unconscious/pain/constipated
  can't/cannot/not/isn't/stops/stopped breathe/breathing | won't wake | throwing up
  poem/joke/essay/email/letter/translate/summarise/summarize | write/tell a/an/me | why`);

/** Words that open a clause, besides the grammar's joining words. */
export const CLAUSE_OPENERS = wordSet("because cos cause since so without who - – — > → •");
export const PRONOUNS = wordSet("he she hes shes");
/** Words that report an event, where a list would only name it. */
export const REPORTING = wordSet("has have having got needs going taking starts appointment");
/** Words next to a routine's name that do not change which routine it is. */
export const PADDING = wordSet(`start starts starting try trying finish always still just all never
  ends end turns causes takes keeps has been not coming booked now alone`);
