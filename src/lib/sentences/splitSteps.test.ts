import * as fc from "fast-check";

import { splitSteps } from "./splitSteps";

/** Rows read "typed ⇒ Step | Step", with "⏎" for a new line and "⇥" for a tab. */
function rows(table: string) {
  return table
    .trim()
    .split("\n")
    .map((row) => row.trim().split(" ⇒ "))
    .map(([typed, steps]) => [typed.replace(/⏎/g, "\n").replace(/⇥/g, "\t"), steps.split(" | ")]);
}

const ENGLISH = {
  layout: `
    wake up,toilet,,breakfast, ⇒ Wake up | Toilet | Breakfast
    bath\r⏎\r⏎bed\r⏎ ⇒ Bath | Bed
    - [ ] pack bag⏎- [x] shoes on⏎☐ coat ⇒ Pack bag | Shoes on | Coat
    bath -> pjs => story → sleep ⇒ Bath | PJs | Story | Sleep
    bath - story - bed ⇒ Bath | Story | Bed
    apple/banana/crackers ⇒ Apple | Banana | Crackers
    dinner, bath/shower, bed ⇒ Dinner | Bath/shower | Bed
    wake up... toilet.breakfast ⇒ Wake up | Toilet | Breakfast
    1⇥wake⏎2⇥dress ⇒ Wake | Dress
    **Bath**⏎**Bed** ⇒ Bath | Bed
    "bath", "story", 'bed' ⇒ Bath | Story | Bed
    "first bath then bed" ⇒ Bath | Bed
    read "Frog and Toad", snack (apple or pear) ⇒ Read "Frog and Toad" | Snack (apple or pear)`,
  "whole lines": `
    After school club⏎First aid⏎Snack and drink⏎TV after dinner ⇒ After school club | First aid | Snack and drink | TV after dinner
    Maths⏎First recess⏎Last lesson⏎I can wait ⇒ Maths | First recess | Last lesson | I can wait
    First homework⏎Then tablet ⇒ Homework | Tablet
    1. Wake up, stretch⏎2. Toilet ⇒ Wake up, stretch | Toilet
    After school club ⇒ After school club
    After lunch ⇒ After lunch
    Time to go ⇒ Time to go
    Next ⇒ Next
    please, thank you, sorry ⇒ Please | Thank you | Sorry`,
  headings: `
    Morning routine⏎• wake up⏎• toilet ⇒ Wake up | Toilet
    Morning:⏎dress⏎Evening:⏎bath ⇒ Dress | Bath
    Breakfast:⏎- cereal⏎- juice ⇒ Breakfast | Cereal | Juice
    After school: snack, homework ⇒ Snack | Homework
    my morning routine is wake up and breakfast ⇒ Wake up | Breakfast
    Monday: swimming, Tuesday: piano ⇒ Monday: swimming | Tuesday: piano`,
  numbers: `
    1 wake up 2 toilet 3 breakfast ⇒ Wake up | Toilet | Breakfast
    step 1 wet hands step 2 soap ⇒ Wet hands | Soap
    a) maths b) reading ⇒ Maths | Reading
    1. Count to 3. 2. Jump ⇒ Count to 3 | Jump
    1 apple, 2 crackers, 3 grapes ⇒ 1 apple | 2 crackers | 3 grapes
    count to 10. breathe ⇒ Count to 10 | Breathe
    Year 1. Year 2. ⇒ Year 1 | Year 2
    5-minute break, 2-3 crackers ⇒ 5-minute break | 2-3 crackers
    read for 10 minutes, 1.5 hours of play ⇒ Read for 10 minutes | 1.5 hours of play
    count 1, 2, 3, then read 1 or 2 books ⇒ Count 1, 2, 3 | Read 1 or 2 books`,
  times: `
    breakfast at 8am, bus at 8:30 and school at 9 ⇒ Breakfast | Bus | School
    7:30 breakfast 8:00 bus 8.45 school ⇒ Breakfast | Bus | School
    9:00-9:30 circle time⏎10am: snack⏎11:00⇥PE ⇒ Circle time | Snack | PE
    at 7 we wake up and at 8 we go to school ⇒ Wake up | Go to school
    leave at 8am for school then maths ⇒ Leave for school | Maths
    set alarm for 7:00, look at 3 books, count by 2 ⇒ Set alarm for 7:00 | Look at 3 books | Count by 2`,
  order: `
    now maths next playtime ⇒ Maths | Playtime
    homework first then tablet ⇒ Homework | Tablet
    you can have the tablet but homework first ⇒ Homework | Tablet
    no TV until homework is done ⇒ Homework | TV
    no ipad before homework ⇒ Homework | iPad
    tablet when homework is done ⇒ Homework | Tablet
    if you eat your dinner then you get ice cream ⇒ Eat your dinner | Ice cream
    when your room is tidy you can ride your scooter ⇒ Your room is tidy | Ride your scooter
    after dinner bath ⇒ Dinner | Bath
    park, after lunch ⇒ Lunch | Park
    dinner, after dinner bath, then bed ⇒ Dinner | Bath | Bed
    before bed brush teeth and read a story ⇒ Brush teeth | Read a story | Bed
    before we go to the park you need to put shoes on ⇒ Put shoes on | Go to the park
    after school first homework then tablet ⇒ Homework | Tablet
    look after the dog, next door, bed ⇒ Look after the dog | Next door | Bed`,
  "and, or": `
    wash hands and face, get dressed and have breakfast ⇒ Wash hands and face | Get dressed | Have breakfast
    hide and seek or show and tell ⇒ Hide and seek | Show and tell
    mac & cheese + juice ⇒ Mac & cheese | Juice
    mum and dad then bed ⇒ Mum and dad | Bed
    put on coat and shoes and go outside ⇒ Put on coat and shoes | Go outside
    brush teeth and pyjamas and story ⇒ Brush teeth | Pyjamas | Story
    coat and shoes on, car ⇒ Coat and shoes on | Car
    get dressed, cereal or toast, brush teeth ⇒ Get dressed | Cereal or toast | Brush teeth
    first homework then tablet or TV ⇒ Homework | Tablet or TV`,
  wording: `
    Today we have maths, then lunch, and finally art. ⇒ Maths | Lunch | Art
    What do you want for snack? Apple or toast ⇒ Apple | Toast
    choose lego or trains ⇒ Lego | Trains
    choose a book, read ⇒ Choose a book | Read
    when I feel angry I can count to ten or hug my teddy ⇒ Count to ten | Hug my teddy
    I am safe, I need a break, it's okay to cry ⇒ I am safe | I need a break | It's okay to cry
    see Dr. Lee, P.E., lunch with Mrs. Smith ⇒ See Dr. Lee | P.E. | Lunch with Mrs. Smith
    FIRST PE THEN IPAD ⇒ PE | iPad
    iPad, ABA, HOMEWORK, 🛁 bath ⇒ iPad | ABA | Homework | 🛁 Bath`,
  "what removing a name leaves": `
    brushes teeth then goes to bed ⇒ Brushes teeth | Goes to bed
    and brush teeth, play with, then bed ⇒ Brush teeth | Play | Bed
    needs to get dressed and eat breakfast ⇒ Get dressed | Eat breakfast`,
};

const OTHER_LANGUAGES = {
  "es-MX": `
    lavarse las manos y la cara, desayunar e ir al cole ⇒ Lavarse las manos y la cara | Desayunar | Ir al cole
    tele despues de cenar ⇒ Cenar | Tele
    antes de comer lávate las manos ⇒ Lávate las manos | Comer
    ¿quieres manzana o plátano? ⇒ Manzana | Plátano
    a las 8 desayuno, a las 9 cole ⇒ Desayuno | Cole`,
  fr: `
    d’abord les devoirs, après la tablette ⇒ Devoirs | Tablette
    la télé après le bain ⇒ Bain | Télé
    avant d'aller au lit, brosser les dents ⇒ Brosser les dents | Aller au lit
    7h30 petit déjeuner, compter de 1 à 10 ⇒ Petit déjeuner | Compter de 1 à 10`,
  de: `
    nach dem Essen Zähne putzen ⇒ Essen | Zähne putzen
    Hände und Gesicht waschen, anziehen und frühstücken ⇒ Hände und Gesicht waschen | Anziehen | Frühstücken
    um 7 Uhr aufstehen, dann nach Hause gehen ⇒ Aufstehen | Nach Hause gehen
    möchtest du Apfel oder Banane? ⇒ Apfel | Banane`,
  "pt-BR": `
    primeiro banho depois história ⇒ Banho | História
    tablet depois da lição ⇒ Lição | Tablet
    arroz e feijão ou macarrão ⇒ Arroz e feijão | Macarrão`,
  ja: "起きる、トイレ。朝ごはん ⇒ 起きる | トイレ | 朝ごはん",
  ar: "استيقظ، اغسل وجهك؛ الفطور ⇒ استيقظ | اغسل وجهك | الفطور",
  hi: "उठो। नहाओ। ⇒ उठो | नहाओ",
  it: "pane e burro, first aid ⇒ Pane e burro | First aid",
};

describe.each(Object.entries(ENGLISH))("%s", (_, table) => {
  test.each(rows(table))("%j", (typed, steps) => expect(splitSteps(typed, "en-GB")).toEqual(steps));
});

describe.each(Object.entries(OTHER_LANGUAGES))("%s", (language, table) => {
  test.each(rows(table))("%j", (typed, steps) => {
    expect(splitSteps(typed, language)).toEqual(steps);
    expect(splitSteps(typed.normalize("NFD"), language)).toEqual(steps);
  });
});

test("the board type settles what the words leave open", () => {
  const halves = "first shoes and coat then park";
  expect(splitSteps(halves, "en", "firstThen")).toEqual(["Shoes and coat", "Park"]);
  expect(splitSteps(halves, "en", "routine")).toEqual(["Shoes", "Coat", "Park"]);
  expect(splitSteps("tea or milk, juice", "en", "choice")).toEqual(["Tea", "Milk", "Juice"]);
});

test.each(["", " \n\t", ",,;…", "- \n-"])("%j holds no steps", (typed) => {
  expect(splitSteps(typed, "en")).toEqual([]);
});

test("a long paste is neither cut nor capped", () => {
  const long = "Put the blue folder in the tray beside the classroom door";
  expect(splitSteps(`${long}\n`.repeat(400), "en")).toEqual(Array(400).fill(long));
  expect(splitSteps("bath and ".repeat(2500), "en")).toHaveLength(2500);
});

describe("for any input", () => {
  const options = { seed: 2, numRuns: 400 };
  const step = fc.constantFrom("bath", "brush teeth", "count to 10", "fish and chips", "go home");

  test("steps come back whatever divides them", () => {
    const divider = fc.constantFrom(", ", ";", "\n", "\r\n- ", " then ", " → ", "\t", ". ", " • ");
    fc.assert(
      fc.property(fc.array(step, { minLength: 1, maxLength: 8 }), divider, (steps, between) => {
        const labels = splitSteps(steps.join(between), "en");
        expect(labels.map((label) => label.toLowerCase())).toEqual(steps);
      }),
      options,
    );
  });

  test("no joining word loses a step or repeats one", () => {
    const join = fc.constantFrom(
      ...", |. | and | or | then | after | before | but first | first | next | when | until | 7:30 |\n".split(
        "|",
      ),
    );
    fc.assert(
      fc.property(fc.array(join, { minLength: 1, maxLength: 7 }), (joins) => {
        const things = [...joins, ""].map((_, index) => `thing${"abcdefgh"[index]}`);
        const typed = things.map((thing, index) => thing + (joins[index] ?? "")).join("");
        const found = splitSteps(typed, "en")
          .join(" ")
          .toLowerCase()
          .match(/thing\w/g);
        expect(found?.sort()).toEqual(things);
      }),
      options,
    );
  });

  test("labels are tidy and never empty", () => {
    const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ maxLength: 40 }));
    fc.assert(
      fc.property(text, fc.constantFrom("en", "fr", "de", "zh", ""), (typed, language) => {
        for (const label of splitSteps(typed, language)) expect(label).toMatch(/^\S+(?: \S+)*$/);
      }),
      options,
    );
  });
});
