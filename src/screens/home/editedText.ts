import type { TFunction } from "i18next";

import { deviceLanguage } from "@/platform/language";

let dayFormat: Intl.DateTimeFormat | undefined;

export function editedText(updatedAt: string, t: TFunction, now = new Date()): string {
  const edited = new Date(updatedAt);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (edited.toDateString() === now.toDateString()) return t("home.editedToday");
  if (edited.toDateString() === yesterday.toDateString()) return t("home.editedYesterday");
  dayFormat ??= new Intl.DateTimeFormat(deviceLanguage(), {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
  return t("home.editedOn", { date: dayFormat.format(edited) });
}
