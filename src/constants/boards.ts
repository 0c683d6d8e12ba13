export const BOARD_TYPES = ["firstThen", "routine", "choice", "calm"] as const;
export type BoardType = (typeof BOARD_TYPES)[number];

export const STEP_LIMITS: Record<BoardType, { min: number; max: number }> = {
  firstThen: { min: 2, max: 2 },
  routine: { min: 1, max: 20 },
  choice: { min: 2, max: 6 },
  calm: { min: 1, max: 10 },
};

/** In characters as people see them. */
export const MAX_LENGTH = {
  name: 40,
  title: 60,
  label: 40,
  speechText: 80,
  sentence: 200,
} as const;
export const MIN_SENTENCE_LENGTH = 3;

export const SPEECH_RATE = { min: 0.5, max: 1.5 } as const;

/** The version of stored data and of a backup's manifest. */
export const FORMAT_VERSION = 1;

/** The name of the profile that a fresh install makes. Nobody gave it, so it is not private. */
export const DEFAULT_PROFILE_NAME = "Profile 1";
