import type { Grammar } from "./grammar";
import { toWords } from "./words";

const HOUR = "(?:2[0-4]|[01]?\\d)";
const SUFFIX = "(?:[ap]\\.m\\.?|[ap]m\\b|o['’]? ?clock\\b|uhr\\b)";
const UNIT =
  "(?:min|sec|hours?\\b|hrs?\\b|horas|heures|stunden?\\b|[mk]m\\b|m?l\\b|k?g\\b|euros?\\b|pounds?\\b|dollars?\\b|miles?\\b)";
const CLOCK = `${HOUR}(?:(?:[:.h][0-5]\\d| ?h\\b(?! d[e'’]))(?: ?${SUFFIX}|h\\b)?|(?:[0-5]\\d)? ?${SUFFIX})`;
const RANGE = `(?:(?:${CLOCK}|${HOUR}) ?(?:[–—-]|to|bis|[aà]s?) ?)?${CLOCK}`;

const patterns = new Map<string, RegExp>();

function timePattern(at: string): RegExp {
  // A bare hour is a time only after "at" and at the edge of a step: not in "look at 3 books".
  const bareHour = `(?:${at}) ${HOUR}(?= ?(?:$|[,;]|\\.(?!\\d)| (?:then|and|y|et|und|e|luego|puis|dann|depois) ))|(?<=^|[,;.] )(?:${at}) ${HOUR}(?= )|(?<=^)${HOUR} ?[–-] ?${HOUR}(?=:)`;
  const time = `(?:(?:${at}) ?)?${RANGE}(?! ?${UNIT})(?!\\d)`;
  const pattern =
    patterns.get(at) ??
    new RegExp(
      `(?<=^|[ ,;])(?:[–—-] )?(?:[([]${time}[)\\]]|${time}|${bareHour})(?: ?[:–—-](?!>))?`,
      "gi",
    );
  patterns.set(at, pattern);
  return pattern;
}

/** Takes clock times out of a line. Where there are several, each one starts or ends a step. */
export function splitAtTimes(line: string, grammar: Grammar): string[] {
  const times = [...line.matchAll(timePattern(grammar.atTime))].filter(({ index }) => {
    // "Set the alarm for 7:00" and "TV after 5pm" need their times.
    const before = line.slice(Math.max(0, index - 12), index);
    const last = grammar.read(before).at(-1);
    const follows = last?.role === "after" || last?.role === "before" || last?.role === "until";
    const key = toWords(before).at(-1)?.key ?? "";
    return !follows && (!grammar.links.has(key) || grammar.particles.has(key));
  });
  const parts = [0, ...times.map((time) => time.index + time[0].length)].map((start, index) => {
    const part = line.slice(start, times[index]?.index);
    return index < times.length ? part.replace(/: ?$/, "") : part;
  });
  const isPunctuated = hasOwnBreaks(line, grammar);
  return times.length > 1 && !isPunctuated ? parts : [parts.join(times.length > 1 ? ", " : " ")];
}

function hasOwnBreaks(line: string, grammar: Grammar): boolean {
  return grammar.read(line).some(({ role }) => role === "comma" || role === "then");
}
