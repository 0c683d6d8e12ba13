import type { SearchLanguage } from "@/constants/pictures";

/** Each language holds the routine's names, divided by "|"; "cut/clip" is either word. */
export type Routine = Record<SearchLanguage, string> & {
  /** Absent for steps that are done in order. */
  kind?: "options" | "calm";
  /** Ids from the table of steps. The two with a "*" make the first/then board. */
  steps: string;
};
