import { chooseVoice, type Voice } from "./voices";

const chosen = (language: string, ...voices: [string, string, Partial<Voice>?][]) =>
  chooseVoice(
    voices.map(([identifier, tag, rest]) => ({ identifier, language: tag, ...rest })),
    language,
  )?.identifier;

test("the exact tag wins, however it is written", () => {
  expect(chosen("pt-BR", ["pt", "pt-PT", { isDefault: true }], ["br", "pt_br"])).toBe("br");
});

test("the base language is next, and another language never does", () => {
  expect(chosen("pt-BR", ["en", "en-US"], ["pt", "pt-PT"])).toBe("pt");
  expect(chosen("fi", ["filipino", "fil-PH"], ["en", "en-US"])).toBeUndefined();
  expect(chosen("en")).toBeUndefined();
});

test("a voice that needs the network is never used", () => {
  const remote = { localService: false };
  expect(chosen("en-GB", ["web", "en-GB", remote], ["us", "en-US"])).toBe("us");
  expect(chosen("en-GB", ["en-gb-x-gba-network", "en-GB"])).toBeUndefined();
});

test("older language codes match their newer ones", () => {
  expect(chosen("he", ["hebrew", "iw-IL"])).toBe("hebrew");
  expect(chosen("no", ["bokmal", "nb-NO"])).toBe("bokmal");
});

test("an ordinary voice comes before a joke one", () => {
  const joke = "com.apple.speech.synthesis.voice.BadNews";
  expect(chosen("en-US", [joke, "en-US"], ["ordinary", "en-US"])).toBe("ordinary");
});
