/** Each language by its own name, so that a reader of it can find it. */
export const LANGUAGE_NAMES: Record<string, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
  ar: "العربية",
  bn: "বাংলা",
  zh: "中文",
  cs: "Čeština",
  cy: "Cymraeg",
  da: "Dansk",
  el: "Ελληνικά",
  fa: "فارسی",
  fi: "Suomi",
  he: "עברית",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  it: "Italiano",
  ja: "日本語",
  ko: "한국어",
  nb: "Norsk",
  nl: "Nederlands",
  pl: "Polski",
  ro: "Română",
  ru: "Русский",
  sv: "Svenska",
  th: "ไทย",
  tr: "Türkçe",
  uk: "Українська",
  ur: "اردو",
  vi: "Tiếng Việt",
};

export function baseLanguage(tag: string): string {
  return tag.replace(/-.*/, "").toLowerCase();
}

export function languageName(tag: string): string {
  return LANGUAGE_NAMES[baseLanguage(tag)] ?? tag;
}
