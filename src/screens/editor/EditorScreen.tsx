import { Redirect, router } from "expo-router";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { warmSaving } from "@/lib/boards/saveDraft";
import { loadFinder } from "@/pictures/search";
import { closeDraft, hasUnsavedChanges, useDraft } from "@/store/draft";
import { saveDraft, type SaveOutcome } from "@/store/draftSteps";

import { BoardOptionsButton, BoardOptionsSheet } from "./BoardOptions";
import { SaveNotice } from "./SaveNotice";
import { StepList } from "./StepList";
import { StepSheet } from "./StepSheet";

type OpenSheet = "options" | "discard" | { stepId: string };

export function EditorScreen(): ReactElement {
  // A draft lives in memory, so a link or a reload has nothing to edit.
  const [hasDraft] = useState(() => useDraft.getState().draft !== null);
  return hasDraft ? <Editor /> : <Redirect href="/" />;
}

function Editor(): ReactElement {
  const { t } = useTranslation();
  const language = useDraft(({ draft }) => draft?.language);
  const keyboardOpen = useKeyboardOpen();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [outcome, setOutcome] = useState<SaveOutcome | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openStep = useCallback((stepId: string) => setSheet({ stepId }), []);

  const leave = useLeaveGuard({
    path: "/edit",
    onAttempt: () => back(),
    hasUnsavedWork: hasUnsavedChanges,
  });

  function discard(): void {
    closeSheet();
    closeDraft();
    leave();
  }

  function back(): void {
    if (hasUnsavedChanges()) setSheet("discard");
    else discard();
  }

  async function save(): Promise<void> {
    const result = await saveDraft();
    if (result === "saved") leave();
    else setOutcome(result);
  }

  // The search is ready by the time the first line is typed. A failure is retried on use.
  useEffect(() => {
    if (language) loadFinder(language).then(warmSaving, () => {});
  }, [language]);

  return (
    <>
      <ScreenFrame
        title={t("editor.title")}
        onBack={back}
        notice={<SaveNotice outcome={outcome} />}
        footer={[
          !keyboardOpen && <BoardOptionsButton key="options" onPress={() => setSheet("options")} />,
          <Button
            key="save"
            icon="checkmark"
            label={t("common.save")}
            onPress={() => void save()}
          />,
        ]}
      >
        {(scrolling) => (
          <StepList scrolling={scrolling} onOptions={openStep} onPicture={openPicker} />
        )}
      </ScreenFrame>
      {sheet === "options" && <BoardOptionsSheet onClose={closeSheet} />}
      {sheet === "discard" && <DiscardSheet onDiscard={discard} onKeep={closeSheet} />}
      {typeof sheet === "object" && sheet && (
        <StepSheet stepId={sheet.stepId} onClose={closeSheet} />
      )}
    </>
  );
}

function openPicker(stepId: string): void {
  router.navigate({ pathname: "/picture", params: { stepId } });
}
