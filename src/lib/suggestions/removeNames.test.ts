import * as fc from "fast-check";

import { removeNames } from "./removeNames";

describe("removeNames", () => {
  test.each([
    ["Sam", "Sam brushes teeth", "brushes teeth", ["Sam"]],
    ["sam", "SAM wakes, then Sam eats", "wakes, then eats", ["SAM"]],
    ["Sam Lee", "hug Sam and Mr Lee today", "hug and Mr today", ["Sam", "Lee"]],
    ["Sam Lee", "samlee eats", "eats", ["samlee"]],
    ["Sam", "Sam's coat, Sam’s hat, Sams bag", "coat, hat, bag", ["Sam's", "Sams"]],
    ["Sam", "Sam'll wash", "wash", ["Sam'll"]],
    ["James", "James' bag and James's coat", "bag and coat", ["James'", "James's"]],
    ["Sam's iPad", "Sam eats", "eats", ["Sam"]],
    ["Emile", "le sac d'Émile", "le sac", ["d'Émile"]],
    ["Zoë", "Zoe\u0308 and ZOE eat", "and eat", ["Zoe\u0308"]],
    ["Strauß", "STRAUSS isst", "isst", ["STRAUSS"]],
    ["Jürgen", "Juergen isst", "isst", ["Juergen"]],
    ["Soeren", "Søren spiser", "spiser", ["Søren"]],
    ["İpek", "ipek yer, IPEK'in evi", "yer, evi", ["ipek", "IPEK'in"]],
    ["Işık", "ISIK eats", "eats", ["ISIK"]],
    ["Łukasz", "lukasz eats", "eats", ["lukasz"]],
    ["Sam", "Ｓａｍ eats", "eats", ["Ｓａｍ"]],
    ["Sam", "S\u200b\u200ba\u00adm eats", "eats", ["S\u200b\u200ba\u00adm"]],
    ["Sam", "Sam2 and @sam_ eat", "2 and eat", ["Sam"]],
    ["Mary-Jane", "Mary Jane eats, MaryJane naps", "eats, naps", ["Mary", "Jane", "MaryJane"]],
    ["Maryjane", "Mary-Jane eats", "eats", ["Mary-Jane"]],
    ["O'Brien", "O’Brien wakes at 7 o'clock", "wakes at 7 o'clock", ["O’Brien"]],
    ["Oliver T", "Oliver T eats, then oliver naps", "eats, then naps", ["Oliver T", "oliver"]],
    ["Oliver T.", "pack Oliver T's T-shirt", "pack T-shirt", ["Oliver T's"]],
    ["J Lee", "J. Lee eats", "eats", ["J. Lee"]],
    ["T", "T puts on a T-shirt", "puts on a T-shirt", ["T"]],
    ["A.J.", "AJ has a bath", "has a bath", ["AJ"]],
    ["Sam🦄", "Sam eats 🦄", "eats", ["Sam", "🦄"]],
    ["Sam (big)", "big Sam eats", "eats", ["big", "Sam"]],
    [".*", "eat .* drink", "eat drink", [".*"]],
    ["王小明", "小明刷牙", "刷牙", ["小明"]],
    ["Sam", "Sam刷牙", "刷牙", ["Sam"]],
    ["山田さくら", "サクラははみがき", "ははみがき", ["サクラ"]],
    ["ジョン・スミス", "ｼﾞｮﾝのかばん", "のかばん", ["ｼﾞｮﾝ"]],
    ["김민수", "민수는 양치해요", "는 양치해요", ["민수"]],
    ["สมชาย", "สมชายแปรงฟัน", "แปรงฟัน", ["สมชาย"]],
    ["Маша", "рюкзак Маши", "рюкзак", ["Маши"]],
    ["أحمد", "حمام لاحمد", "حمام", ["لاحمد"]],
    ["রাহুল", "রাহুলের ব্যাগ", "ব্যাগ", ["রাহুলের"]],
    ["Νίκος", "ΝΙΚΟΣ τρώει", "τρώει", ["ΝΙΚΟΣ"]],
  ])("takes %s out of %j", (name, typed, text, removed) => {
    expect(removeNames(typed, [name])).toEqual({ text, removed });
  });

  test.each([
    ["Sam", "same  samosa, balsam"],
    ["Don", "don't run"],
    ["Oliver T", "don't run, put on T-shirt"],
    ["T", "don't run"],
    ["S", "it's bath time"],
    ["Mia A", "eat a snack in room A"],
    ["Al", "walk to the hall"],
    ["Mary-Jane", "rosemary"],
    ["Sam & Max", "bath & bed"],
    ["Class 2", "count to 20"],
    ["राम", "आराम करो"],
    [".*", "anything at all"],
    ["[a-z]+", "bath, bed"],
    [" ", "bath, bed"],
  ])("with the name %j, leaves %j as it is", (name, typed) => {
    expect(removeNames(typed, [name])).toEqual({ text: typed, removed: [] });
  });

  test.each([
    ["Sam, brush teeth", "brush teeth"],
    ["Sam: bath - bed", "bath - bed"],
    ["bath, Sam, bed", "bath, bed"],
    ["well done, Sam!", "well done!"],
    ["bath (Sam) then bed", "bath then bed"],
    ['say "Sam" then sit', "say then sit"],
    ["Sam & Mia: bath", "bath"],
    ["Sam wakes\nMia eats\nhug Sam", "wakes\neats\nhug"],
    ["Sam", ""],
  ])("tidies what is left of %j", (typed, text) => {
    expect(removeNames(typed, ["Sam", "Mia"]).text).toBe(text);
  });

  const options = { seed: 4, numRuns: 150 };
  const word = fc
    .array(fc.constantFrom(..."abdeiklmnorszéèüñçøßžİ"), { minLength: 3, maxLength: 8 })
    .map((letters) => `q${letters.join("")}`);
  const plain = (text: string) =>
    text.normalize("NFKD").replace(/\p{M}/gu, "").toUpperCase().toLowerCase();
  const retype = fc.constantFrom<(text: string) => string>(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.normalize("NFD"),
    plain,
    (text) => text.replace(/[a-z]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
  );

  test("no word of a name is left, and every other word is", () => {
    const mention = fc.record({
      pick: fc.nat(),
      retype,
      before: fc.constantFrom("", "(", '"', "d'", "@", "-", "/", "🙂", "和"),
      after: fc.constantFrom("", "'s", "’S", "s", ",", "!", ")", ".", "…", "\n", "2", "的"),
      step: fc.constantFrom("bath", "teeth", "shoes", "lunch"),
    });
    const name = fc.record({
      words: fc.array(word, { minLength: 1, maxLength: 3 }),
      joint: fc.constantFrom(" ", "-", "'", ". ", "_", " 🦄 ", "*", "(", "\\"),
    });
    fc.assert(
      fc.property(
        fc.array(name, { minLength: 1, maxLength: 3 }),
        fc.array(mention, { minLength: 1, maxLength: 5 }),
        (names, mentions) => {
          const words = names.flatMap((each) => each.words);
          const typed = mentions
            .map((m) => `${m.before}${m.retype(words[m.pick % words.length])}${m.after} ${m.step}`)
            .join(" ");
          const given = names.map((each) => each.words.join(each.joint));
          const { text, removed } = removeNames(typed, given);
          // Only the names hold a "q".
          expect(plain(text)).not.toContain("q");
          expect(text.match(/bath|teeth|shoes|lunch/g)).toEqual(mentions.map((m) => m.step));
          for (const each of removed) expect(typed).toContain(each);
        },
      ),
      options,
    );
  });

  test("any text and any name give a result with nothing more to remove", () => {
    const anything = fc.string({ unit: "binary", maxLength: 12 });
    const typable = fc.oneof(anything, fc.string({ maxLength: 8 }));
    fc.assert(
      fc.property(typable, typable, typable, (name, before, after) => {
        const { text } = removeNames(`${before} ${name} ${after}`, [name]);
        expect(removeNames(text, [name])).toEqual({ text, removed: [] });
      }),
      options,
    );
  });
});
