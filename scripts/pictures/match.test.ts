import { execFileSync } from "node:child_process";

const run = (input) =>
  execFileSync(process.execPath, ["--import", "tsx", "scripts/pictures/match.ts"], {
    input,
    encoding: "utf8",
  });

test("prints one line of three cells for each line, whatever wrote the file", () => {
  expect(run("\ufeffbath\r\n\r\nqwrtp\nbrush\tteeth").split("\n")).toEqual([
    "bath\tbath\tBath",
    "\t\t",
    "qwrtp\t\t",
    "brush teeth\tbrush-teeth\tBrush teeth",
    "",
  ]);
});

test("prints nothing for no input", () => {
  expect(run("")).toBe("");
});
