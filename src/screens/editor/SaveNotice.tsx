import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { STEP_LIMITS } from "@/constants/boards";
import { type Draft, firstProblem, surplusSteps } from "@/lib/boards/draft";
import { useDraft } from "@/store/draft";
import type { SaveOutcome } from "@/store/draftSteps";

function limitText(draft: Draft, t: TFunction): string {
  const limits = STEP_LIMITS[draft.type];
  const surplus = surplusSteps(draft);
  const rule = t(limits.min === limits.max ? "editor.limitExact" : "editor.limitRange", {
    ...limits,
    type: t(`boardTypes.${draft.type}.name`),
  });
  return `${rule} ${t(surplus > 0 ? "editor.removeSome" : "editor.addMore", { count: Math.abs(surplus) })}`;
}

function noticeText(draft: Draft, outcome: SaveOutcome | null, t: TFunction): string | null {
  // Too many steps is said at once. Too few is how every board starts, so it waits for Save.
  if (surplusSteps(draft) > 0) return limitText(draft, t);
  if (outcome === null) return null;
  if (draft.entry && (outcome === "tooMuchText" || outcome === "noStepsInText"))
    return t(`editor.${outcome}`);
  const problem = firstProblem(draft);
  if (!problem) return outcome === "failed" ? t("common.couldNotSave") : null;
  if (problem.kind === "step") return t("editor.fixStep", { number: problem.index + 1 });
  return problem.kind === "title" ? t("editor.fixTitle") : limitText(draft, t);
}

/** Says why Save is blocked, and goes as soon as that is mended. */
export function SaveNotice({ outcome }: { outcome: SaveOutcome | null }): ReactElement {
  const { t } = useTranslation();
  return <Notice text={useDraft(({ draft }) => draft && noticeText(draft, outcome, t))} />;
}
