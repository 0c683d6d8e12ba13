import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Group } from "@/components/Group";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { MAX_LENGTH } from "@/constants/boards";
import { useLengthError } from "@/hooks/useLengthError";
import { useDraft } from "@/store/draft";
import { moveStep, removeStep, setSpokenText } from "@/store/draftSteps";

export function StepSheet({
  stepId,
  onClose,
}: {
  stepId: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const steps = useDraft(({ draft }) => draft?.steps) ?? [];
  const index = steps.findIndex(({ id }) => id === stepId);
  const step = steps[index];
  const tooLong = useLengthError(step?.speechText ?? "", MAX_LENGTH.speechText);
  if (!step) return null;

  const closingAfter = (action: () => void) => (): void => {
    action();
    onClose();
  };

  return (
    <Sheet
      title={t("editor.stepTitle", { number: index + 1, label: step.label })}
      onClose={onClose}
    >
      <Field
        label={t("editor.spokenText")}
        placeholder={t("editor.spokenTextHint")}
        value={step.speechText}
        error={tooLong}
        onChangeText={(text) => setSpokenText(stepId, text)}
        returnKeyType="done"
      />
      <Group>
        <Row
          icon="arrow-up"
          label={t("editor.moveUp")}
          disabled={index === 0}
          onPress={closingAfter(() => moveStep(index, index - 1))}
        />
        <Row
          icon="arrow-down"
          label={t("editor.moveDown")}
          disabled={index === steps.length - 1}
          onPress={closingAfter(() => moveStep(index, index + 1))}
        />
        <Row
          danger
          icon="trash-outline"
          label={t("editor.deleteStep")}
          onPress={closingAfter(() => removeStep(stepId))}
        />
      </Group>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
