import { getLocales } from "expo-localization";

/** The device's language as a plain BCP-47 tag, without extensions such as its calendar. */
export function deviceLanguage(): string {
  const tag = getLocales()[0].languageTag;
  return tag.match(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,2}/i)?.[0] ?? "en";
}
