export const PICTURE_STYLES = ["illustration", "pictogram", "realistic"] as const;
export type PictureStyle = (typeof PICTURE_STYLES)[number];

export const DEFAULT_STYLE: PictureStyle = "illustration";

/** The built-in card that shows a step's words and no picture. */
export const WORDS_ONLY_KEY = "words-only";

/** Languages with picture keywords and joining words. */
export const SEARCH_LANGUAGES = ["en", "es", "fr", "de", "pt"] as const;
export type SearchLanguage = (typeof SEARCH_LANGUAGES)[number];
