import { BOARD_TYPES, MAX_LENGTH, STEP_LIMITS } from "@/constants/boards";
import { SEARCH_LANGUAGES } from "@/constants/pictures";
import { loadFinder, matchInAnyLanguage } from "@/pictures/search";

import { namesOf, ROUTINES } from ".";
import { suggestLabels } from "../suggestLabels";
import { fitToBoard, stepLabel, STEPS } from "./steps";

const idsOf = (routine) => routine.steps.replace(/\*/g, "").split(" ");

test("there are at least 40 routines, and they use exactly the steps in the table", () => {
  expect(ROUTINES.length).toBeGreaterThanOrEqual(40);
  expect(new Set(ROUTINES.flatMap(idsOf))).toEqual(new Set(STEPS.keys()));
});

test.each(BOARD_TYPES)("every routine fits a %s board", (boardType) => {
  const { min, max } = STEP_LIMITS[boardType];
  for (const routine of ROUTINES) {
    const ids = fitToBoard(routine, boardType);
    if (boardType === "firstThen" && routine.kind === "options") expect(ids).toBeNull();
    else expect(ids?.length >= min && ids?.length <= max).toBe(true);
  }
});

describe.each(SEARCH_LANGUAGES)("in %s", (language) => {
  test("every step has a short label", () => {
    for (const id of STEPS.keys()) {
      expect(stepLabel(id, language).length).toBeLessThanOrEqual(MAX_LENGTH.label);
    }
  });

  test("every name leads to its own routine", async () => {
    const astray = [];
    for (const routine of ROUTINES) {
      const boardType = { options: "choice", calm: "calm" }[routine.kind] ?? "routine";
      const steps = fitToBoard(routine, boardType).map((id) => stepLabel(id, language));
      for (const name of namesOf(routine, language)) {
        const cue = { en: "routine", es: "rutina", fr: "routine", de: "Routine", pt: "rotina" };
        const sentence = `${cue[language]} ${name}`;
        const labels = await suggestLabels({ sentence, language, boardType });
        if (String(labels) !== String(steps)) astray.push(name);
      }
    }
    expect(astray).toEqual([]);
  });
});

test.each([...SEARCH_LANGUAGES, "en-US"])(
  "in %s, every step gets the picture that its id names, with or without the language",
  async (tag) => {
    const finder = await loadFinder(tag);
    const astray = [];
    for (const id of STEPS.keys()) {
      const label = stepLabel(id, tag.slice(0, 2), tag);
      const keys = [finder.match(label)?.key, (await matchInAnyLanguage(label))?.key];
      if (keys.some((key) => key !== id.split(":")[0])) astray.push([label, ...keys]);
    }
    expect(astray).toEqual([]);
  },
);
