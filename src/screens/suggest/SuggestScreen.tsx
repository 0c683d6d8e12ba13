import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConsentDetails } from "@/components/ConsentDetails";
import { Sheet } from "@/components/Sheet";
import { useConsentMemory } from "@/hooks/useConsentMemory";
import { boardTypeSchema } from "@/lib/schema";
import type { LabelsRequest } from "@/lib/suggestions/contract";
import { deviceLanguage } from "@/platform/language";
import { lastUsedStyle } from "@/store/draft";
import { boardJob, buildByHand, cancelBoardJob } from "@/store/draftJobs";

import { DraftProgress } from "./DraftProgress";
import { SentenceForm } from "./SentenceForm";

export function SuggestScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [typed, setTyped] = useState<LabelsRequest>(() => ({
    sentence: "",
    language: deviceLanguage(),
    style: lastUsedStyle(),
    boardType: boardTypeSchema.catch("routine").parse(params.boardType),
  }));
  const { state, plan, error } = boardJob.useJob();
  const memory = useConsentMemory();
  const handedOver = useRef(false);

  const openEditor = useCallback((stepId?: string) => {
    if (handedOver.current) return;
    handedOver.current = true;
    router.replace("/edit");
    if (stepId) router.push({ pathname: "/picture", params: { stepId } });
  }, []);

  useEffect(() => {
    if (state === "done") openEditor();
  }, [state, openEditor]);

  // Any other way out of this screen cancels the job.
  useFocusEffect(
    useCallback(
      () => () => {
        if (!handedOver.current) cancelBoardJob();
      },
      [],
    ),
  );

  const running = ["labels", "images", "done", "failed"].includes(state) && !error;
  if (running) return <DraftProgress onEdit={openEditor} />;
  return (
    <>
      <SentenceForm
        typed={typed}
        failure={error}
        onChange={(patch) => setTyped((before) => ({ ...before, ...patch }))}
        onBuildMyself={() => {
          boardJob.cancel();
          buildByHand(typed);
          openEditor();
        }}
      />
      {state === "consent" && plan && (
        <Sheet title={t("consent.title")} onClose={cancelBoardJob}>
          <ConsentDetails
            plan={plan}
            {...memory}
            onConfirm={boardJob.confirm}
            onCancel={cancelBoardJob}
          />
        </Sheet>
      )}
    </>
  );
}
