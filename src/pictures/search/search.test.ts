import * as fc from "fast-check";

import { CONCEPTS } from "../catalogue";
import { LEXICON_LOADERS } from "../generated/lexicons";
import { loadFinder, matchInAnyLanguage } from ".";

const MEDICINES = ["take-medicine", "pill", "inhaler", "injection"];
const matched = async (label, language = "en") =>
  (await loadFinder(language)).match(label)?.key ?? null;
const found = async (query, language = "en") =>
  (await loadFinder(language)).search(query).map(({ key }) => key);

describe("match", () => {
  test.each([
    ["Put on your new shoes", "shoes-on"],
    ["Sam brushes his teeth", "brush-teeth"],
    ["tooth brush", "toothbrush"],
    ["storytime", "read"],
    ["loo", "toilet"],
    ["PJs", "pyjamas"],
    ["toliet", "toilet"],
    ["tablet", "tablet"],
    ["tablets away", "tablet"],
    ["morning tablets", "pill"],
    ["bedtime medicine", "take-medicine"],
    ["chocolate chip cookie", "cookie"],
    ["bus to school", "bus"],
    ["draw a dog", "draw"],
    ["eat an orange", "orange"],
    ["train the dog", "dog"],
    ["after dinner brush teeth", "brush-teeth"],
    ["Rose's bath", "bath"],
    ["maths with Mr Fox", "maths"],
    ["play with Daisy", "play-together"],
    ["no TV, read a book", "read"],
    ["when Dad gets home, eat dinner", "eat-dinner"],
    ["get up when Mum opens the curtains", "wake-up"],
    ["don't forget your trumpet", "trumpet"],
    ["microwave leftovers", "microwave"],
    ["ring the pharmacy", "phone-call"],
    ["walk Buddy (dog)", "walk-dog"],
    ["watch Encanto", "watch-tv"],
    ["water the tomato plants", "water-plants"],
    ["put petrol in the car", "fuel"],
    ["slide the tray into the oven", "oven"],
    ["put phone away downstairs", "phone-off"],
    ["take your cup downstairs", "cup"],
    ["bring your bag home", "backpack"],
    ["outside, then table", "playground"],
    ["go upstairs", "stairs"],
    ["outside with Dad", "playground"],
    ["Block 2 maths", "maths"],
    ["lunch in the park", "eat-lunch"],
    ["wash hans", "wash-hands"],
    ["baby sister", "sister"],
    ["feed the baby", "baby"],
    ["field trip", "field-trip"],
    ["field trip to the museum", "museum"],
    ["seat belt on", "seat-belt"],
    ["leg braces on", "ankle-braces"],
    ["carry your cup up the stairs", "cup"],
    ["take ADHD tablet", "pill"],
    ["play on tablet", "use-tablet"],
    ["screens away", "phone-off"],
    ["go to locker", "locker"],
    ["polish teeth", "dentist"],
    ["match the pictures", "matching"],
    ["help in the garden", "garden"],
    ["party dress", "dress"],
    ["lift the seat", "toilet"],
    ["spit out your gum", "bin"],
    ["Algebra period 3", "maths"],
    ["work with Mrs Patel", "desk-work"],
    ["blue inhaler x2", "inhaler"],
    ["snip snip", "haircut"],
    ["1:1 time", "desk-work"],
    ["1:15 lunch", "eat-lunch"],
    ["🛁", "bath"],
    ["3", "number-3"],
  ])("%s is %s", async (label, key) => expect(await matched(label)).toBe(key));

  test.each([
    ...["", "  ", "12B", "bush", "training", "Beth", "Mrs Bird", "step 3", "chicken pox"],
    ...["no TV", "don’t run", "no more iPad", "take tablet", "glass of wine", "constructor"],
    ...["lockdown", "Mum's begonias", "the TV stand", "tear along the edge", "good boy"],
    ...["Block 2", "Block A", "table 3", "Owl class", "take the gizmo upstairs"],
    ...["zinc tablet", "take the worming tablets", "Group A", "ring toss", "inside out"],
    ...["flush the line", "pour water on the coals", "stretch the cover over it"],
  ])("%p gets no picture", async (label) => expect(await matched(label)).toBeNull());

  test.each([
    ["i spy", null],
    ["tooth fairy", null],
    ["do 10 chair push ups", null],
    ["day trip to the museum", "museum"],
    ["trip to the zoo", "zoo"],
  ])("a stand-in hides its own words and no others: %s is %s", async (label, key) => {
    expect(await matched(label)).toBe(key);
  });

  test("text as people type it matches as clean text does", async () => {
    const { match } = await loadFinder("en");
    const untidy = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => `\ufeff ${text.replaceAll(" ", "\u00a0 ")}\t`,
      (text) => `7:30 ${text}`,
      (text) => `“${text}!” 👍🏽`,
      (text) => text.replaceAll("e", "e\u0301"),
      (text) => text.replaceAll(" ", "-"),
    );
    fc.assert(
      fc.property(fc.constantFrom(...CONCEPTS), untidy, ({ name }, spoil) => {
        const clean = name.toLowerCase();
        fc.pre(clean !== "salt" && match(clean) !== null);
        expect(match(spoil(clean))).toBe(match(clean));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test("any text is answered, with the confident pick first in the search", async () => {
    const { match, search } = await loadFinder("en");
    const words = fc.constantFrom("no", "the", "wash", "hands", "on", "up", ",", "dog's", "tme");
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.array(words, { maxLength: 200, size: "max" }).map((all) => all.join(" ")),
    );
    fc.assert(
      fc.property(text, (label) => {
        const results = search(label, 5);
        expect(results.length).toBeLessThanOrEqual(5);
        expect(results[0]).toBe(match(label) ?? results[0]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("search", () => {
  test.each([
    ["eleph", "elephant"],
    ["brush te", "brush-teeth"],
    ["tramploine", "trampoline"],
    ["feelings", "happy"],
    ["medi", "take-medicine"],
  ])("%s offers %s", async (query, key) => expect(await found(query)).toContain(key));

  test("every picture is found by its own name", async () => {
    const { search } = await loadFinder("en");
    expect(CONCEPTS.filter((concept) => !search(concept.name).includes(concept))).toEqual([]);
  });

  test.each(["tablet", "tablets", "tab", "take", "pillow", "morning", "bedtime", "therapy"])(
    "%s offers no medicine",
    async (query) => {
      expect((await found(query)).filter((key) => MEDICINES.includes(key))).toEqual([]);
    },
  );

  test("a real word is not taken for a typo, and nothing finds nothing", async () => {
    expect(await found("bush")).not.toContain("bus");
    expect(await found(" ")).toEqual([]);
  });
});

describe("other languages", () => {
  test.each([
    ["es-MX", "Lávate las manos", "wash-hands"],
    ["es", "ir al baño", "toilet"],
    ["es", "elefante", "elephant"],
    ["es", "no tele", null],
    ["es", "Minecraft", "video-game"],
    ["fr-CA", "s’habiller", "get-dressed"],
    ["fr", "petit-déjeuner", "eat-breakfast"],
    ["fr", "pain", "bread"],
    ["fr", "coin", null],
    ["DE", "Zaehne putzen", "brush-teeth"],
    ["de", "Bad", "bath"],
    ["de", "Gift", null],
    ["de", "Matschhose anziehen", "trousers"],
    ["de", "Gitarrenstunde", "guitar"],
    ["es", "el niño", null],
    ["pt", "Arrumar a cama", "make-bed"],
    ["pt_BR", "avô", "grandpa"],
    ["pt", "avó", "grandma"],
    ["pt", "no carro", "car"],
    ["es", "Siéntate", "sit-down"],
    ["es", "dibujar un monstruo", "draw"],
    ["es", "leer en la terraza", "read"],
    ["es", "desinfectar el biberón", "baby-bottle"],
    ["es", "poner el pijama en el cajón", "pyjamas"],
    ["es", "no olvides el paraguas", "umbrella"],
    ["fr", "goûter la soupe", "soup"],
    ["fr", "je range", "tidy-toys"],
    ["fr", "N’oublie pas ta gourde", "water-bottle"],
    ["de", "Zieh die Jacke an", "coat-on"],
    ["de", "Wir räumen auf", "tidy-toys"],
    ["de", "Mach dein Bett", "make-bed"],
    ["de", "Licht im Bad ausmachen", "lights-off"],
    ["de", "Lieblingspuppe", "doll"],
    ["de", "Lesezeit", "read"],
    ["de", "nach Hause", "home"],
    ["pt", "pôr a mesa", "set-table"],
    ["pt", "bandeira", null],
    ["pt", "escovar os dentess", "brush-teeth"],
    ["de", "schreien", null],
    ["de", "Schlafanzgu", "pyjamas"],
    ["fr", "cornes", null],
    ["it", "brush teeth", "brush-teeth"],
    ["it", "cane", null],
    ["", "bath", "bath"],
  ])("in %p, %s is %s", async (language, label, key) => {
    expect(await matched(label, language)).toBe(key);
  });

  test.each([
    ["es", "aparato de los dientes"],
    ["es", "cama de clavos"],
    ["es", "mesa de luz"],
    ["es", "levantar la tapa"],
    ["es", "pedir la cuenta"],
    ["fr", "four à céramique"],
    ["fr", "empiler les jetons"],
    ["fr", "yaourtière avec papa"],
    ["de", "Ball aufpumpen"],
    ["de", "festhalten"],
    ["de", "nach dem Essen Serviette falten"],
    ["pt", "colocar água na panela"],
    ["pt", "plantar bananeira"],
    ["pt", "ver se a água está morna"],
    ["de", "Tag am See"],
    ["pt", "termômetro das emoções"],
  ])("in %p, one known word does not give %s a picture", async (language, label) => {
    expect(await matched(label, language)).toBeNull();
  });

  test("search takes prefixes in the board's language and in English", async () => {
    expect(await found("dien", "es")).toContain("brush-teeth");
    expect(await found("tooth", "es")).toContain("toothbrush");
  });

  test.each([
    ["deberes", "homework"],
    ["Zähne putzen", "brush-teeth"],
    ["lunch time", "eat-lunch"],
    ["pizza", "pizza"],
    ["Fromage", "cheese"],
    ["Joghurt", "yogurt"],
    ["Tee-shirt", "t-shirt"],
    ["pain", null],
    ["Bad", null],
    ["no TV", null],
    ["qwrtp", null],
  ])("in any language, %s is %s", async (label, key) => {
    expect((await matchInAnyLanguage(label))?.key ?? null).toBe(key);
  });

  test("a finder is kept, but a failed download is not", async () => {
    jest.spyOn(LEXICON_LOADERS, "fr").mockRejectedValueOnce(new Error("offline"));
    await expect(loadFinder("fr")).rejects.toThrow("offline");
    expect(await loadFinder("fr-BE")).toBe(await loadFinder("fr"));
  });
});
