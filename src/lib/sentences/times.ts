import type { Grammar } from "./grammar";
import { hasRole } from "./words";

const HOUR = "(?:2[0-4]|[01]?\\d)";
const SPOKEN_HOUR = `(?:(?:half|quarter) (?:past |to )?)?(?:${HOUR}|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|noon|midday)(?: o['’]? ?clock)?`;
const SUFFIX = "(?:[ap]\\.m\\.?|[ap]m\\b|o['’]? ?clock\\b|uhr\\b)";
/** After one of these, "1.30" is an amount. */
const UNIT =
  "(?:mins?|minut[eo][ns]?|secs?|seconds?|hours?|hrs?|horas|heures|stunden?|k?m|m?l|k?g|euros?|pounds?|dollars?|miles?)(?![a-zà-ÿ])";
const CLOCK = `${HOUR}(?:(?:[:.h][0-5]\\d| ?h(?![a-zà-ÿ]| d[e'’]| of ))(?: ?${SUFFIX}|h\\b)?|(?:[0-5]\\d)? ?${SUFFIX})`;
const RANGE = `(?:(?:${CLOCK}|${HOUR}) ?(?:[–—-]|to|bis|[aà]s?) ?)?${CLOCK}`;
const JOIN = "(?:then|and|y|et|und|e|luego|puis|dann|depois)";

const patterns = new Map<string, RegExp>();

function timePattern(at: string): RegExp {
  const time = `(?:(?:${at}) ?)?${RANGE}(?! ?${UNIT})(?!\\d)`;
  const forms = [
    `[([]${time}[)\\]]`,
    time,
    // A bare hour is a time only at the edge of a step: not in "look at 3 books".
    `(?:${at}) ${SPOKEN_HOUR}(?= ?(?:$|[,;]|\\.(?!\\d)| ${JOIN} ))`,
    `(?<=^|[,;.] | ${JOIN} )(?:${at}) ${SPOKEN_HOUR}(?= )(?! ${UNIT})`,
    `${HOUR} ?[–-] ?${HOUR}(?=:(?!\\d))`,
  ];
  return new RegExp(`(?<=^|[ ,;])(?:[–—-] )?(?:${forms.join("|")})(?: ?[:–—-])?`, "gi");
}

/** "Set the alarm for 7:00" and "TV after 5pm" need their times. */
function needsTime(before: string, grammar: Grammar): boolean {
  const last = grammar.read(before).slice(-1);
  const key = last[0]?.key ?? "";
  const isPreposition = grammar.links.has(key) && !grammar.particles.has(key);
  return isPreposition || hasRole(last, "after", "before", "until");
}

/** Takes clock times out of a line. Where there are several, each one starts or ends a step. */
export function splitAtTimes(line: string, grammar: Grammar): string[] {
  const pattern = patterns.get(grammar.atTime) ?? timePattern(grammar.atTime);
  patterns.set(grammar.atTime, pattern);
  const times = [...line.matchAll(pattern)].filter(
    ({ index }) => !needsTime(line.slice(Math.max(0, index - 12), index), grammar),
  );
  const parts = [0, ...times.map((time) => time.index + time[0].length)].map((start, index) => {
    const part = line.slice(start, times[index]?.index);
    return index < times.length ? part.replace(/: ?$/, "") : part;
  });
  if (times.length < 2) return [parts.join(" ")];
  return hasRole(grammar.read(line), "comma", "then", "and") ? [parts.join(", ")] : parts;
}
