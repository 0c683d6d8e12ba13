import { useTranslation } from "react-i18next";

import { excess } from "@/lib/boards/draft";

/** Long text is never cut as it is typed. The field says by how much it is over. */
export function useLengthError(text: string, max: number): string | null {
  const { t } = useTranslation();
  const count = excess(text, max);
  return count > 0 ? t("common.tooLong", { count, max }) : null;
}
