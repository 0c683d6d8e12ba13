import { getLocales } from "expo-localization";

import { type Paper, paperFor } from "@/lib/print/paper";

export function devicePaper(): Paper {
  return paperFor(getLocales()[0].regionCode);
}
