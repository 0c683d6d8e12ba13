import type { BoardType } from "@/constants/boards";

import type { Grammar } from "./grammar";

/** What is known about the whole text while one part of it is read. */
export type Reading = {
  grammar: Grammar;
  boardType: BoardType | undefined;
  /** The text puts its steps in order with words such as "then". */
  isSequence: boolean;
  /** The text has a "first" or "now" that opens such an order. */
  hasFirst: boolean;
  /** The text is a set of options. */
  isOffer: boolean;
  /** "And" and "or" never split: a first/then board has room for two halves only. */
  keepsHalves: boolean;
};
