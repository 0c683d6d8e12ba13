import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { Button } from "@/components/Button";
import { Group, GroupText, Section } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { FailedPictureActions, StepPicture } from "@/components/StepPicture";
import { useLikeness } from "@/hooks/useLikeness";
import { failureOf } from "@/lib/suggestions/job";
import { useDraft } from "@/store/draft";
import { boardJob, cancelBoardJob, finishWithBuiltInPictures } from "@/store/draftJobs";
import { space, type } from "@/styles/theme";

/** `onEdit` opens the editor, and over it the picker when it is given a step. */
export function DraftProgress({ onEdit }: { onEdit: (stepId?: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { state, slots } = boardJob.useJob();
  const steps = useDraft(({ draft }) => draft?.steps) ?? [];
  const likeness = useLikeness();

  const ready = slots.filter(({ status }) => status === "ready").length;
  const status =
    state === "labels"
      ? t("suggest.findingSteps")
      : t("suggest.progress", { ready, total: slots.length });

  return (
    <Screen
      title={t("suggest.title")}
      onBack={cancelBoardJob}
      notice={<Notice text={state === "failed" && t("suggest.picturesFailed")} />}
      footer={[
        <Button
          key="builtIn"
          label={t("suggest.useBuiltIn")}
          onPress={finishWithBuiltInPictures}
        />,
        <View key="others" style={styles.others}>
          <Button
            kind="secondary"
            label={t("common.cancel")}
            onPress={cancelBoardJob}
            style={styles.fill}
          />
          {state === "failed" && (
            <Button
              kind="secondary"
              label={t("suggest.editDraft")}
              onPress={() => onEdit()}
              style={styles.fill}
            />
          )}
        </View>,
      ]}
    >
      <Section heading={status}>
        <ProgressBar
          label={status}
          progress={state === "labels" ? 0.05 : (ready + 1) / (slots.length + 1)}
        />
      </Section>
      {steps.length > 0 && (
        <Group>
          {steps.map((step) => {
            const failure = failureOf(slots.find(({ stepId }) => stepId === step.id));
            return (
              <GroupText key={step.id}>
                <View style={styles.step}>
                  <StepPicture
                    step={step}
                    failed={failure !== null}
                    likeness={likeness}
                    size={72}
                  />
                  <Text style={[type.strong, styles.fill]}>{step.label}</Text>
                </View>
                {failure && (
                  <FailedPictureActions
                    failure={failure}
                    onRetry={() => boardJob.retry(step.id)}
                    onChoose={() => onEdit(step.id)}
                  />
                )}
              </GroupText>
            );
          })}
        </Group>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: "row", gap: space.sm },
  fill: { flex: 1 },
  step: { flexDirection: "row", alignItems: "center", gap: space.md },
});
