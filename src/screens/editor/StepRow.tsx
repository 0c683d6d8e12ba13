import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, Text, TextInput, View, type ViewStyle } from "react-native";

import { IconButton } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { FailedPictureActions, StepPicture } from "@/components/StepPicture";
import { Touchable } from "@/components/Touchable";
import { MAX_LENGTH } from "@/constants/boards";
import { useLengthError } from "@/hooks/useLengthError";
import { useLikeness } from "@/hooks/useLikeness";
import { excess } from "@/lib/boards/draft";
import { failureOf } from "@/lib/suggestions/job";
import { conceptFor } from "@/pictures/catalogue";
import { useDraft } from "@/store/draft";
import { boardJob } from "@/store/draftJobs";
import { matchPictures, setStepLabel } from "@/store/draftSteps";
import { palette, radius, size, space, type } from "@/styles/theme";

export const StepRow = memo(function StepRow({
  stepId,
  lifted,
  onDrag,
  onOptions,
  onPicture,
}: {
  stepId: string;
  lifted: boolean;
  onDrag: () => void;
  onOptions: (stepId: string) => void;
  onPicture: (stepId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const index = useDraft(({ draft }) => draft?.steps.findIndex(({ id }) => id === stepId) ?? -1);
  const step = useDraft(({ draft }) => draft?.steps.find(({ id }) => id === stepId));
  const likeness = useLikeness(useDraft(({ draft }) => draft?.profileId));
  const failure = boardJob.useJob(({ slots }) =>
    failureOf(slots.find((slot) => slot.stepId === stepId)),
  );
  const tooLong = useLengthError(step?.label ?? "", MAX_LENGTH.label);
  if (!step) return null;

  const number = index + 1;
  const error =
    (step.label.trim() ? tooLong : t("editor.labelMissing")) ??
    (excess(step.speechText, MAX_LENGTH.speechText) > 0 && t("editor.spokenTextTooLong"));
  const failed = step.picture === null && failure;

  return (
    <View style={styles.slot}>
      <View style={[styles.card, lifted && styles.lifted]}>
        <View style={styles.row}>
          <View
            accessible
            role="img"
            aria-label={t("editor.dragHandle", { number })}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => onDrag()}
            style={[styles.handle, webHandle]}
          >
            <Icon name="reorder-two-outline" size={24} colour={palette.quietText} />
          </View>
          <Touchable
            aria-label={t("editor.stepPicture", { number })}
            accessibilityHint={conceptFor(step.picture?.builtinKey ?? "")?.name}
            onPress={() => onPicture(stepId)}
            style={styles.picture}
          >
            <StepPicture step={step} failed={Boolean(failed)} likeness={likeness} size={60} />
          </Touchable>
          <View style={styles.words}>
            <TextInput
              aria-label={t("editor.stepLabel", { number })}
              aria-invalid={Boolean(error)}
              autoComplete="off"
              keyboardAppearance="dark"
              // A long label wraps, and Enter still ends the editing.
              multiline
              submitBehavior="blurAndSubmit"
              {...Platform.select({ web: { rows: 1, blurOnSubmit: true } })}
              onSubmitEditing={() => void matchPictures()}
              returnKeyType="done"
              value={step.label}
              onChangeText={(text) => setStepLabel(stepId, text)}
              onBlur={() => void matchPictures()}
              style={styles.label}
            />
            {step.speechText !== "" && (
              <Text numberOfLines={1} style={styles.spoken}>
                {t("consent.quoted", { text: step.speechText })}
              </Text>
            )}
          </View>
          <IconButton
            label={t("editor.stepOptions", { number })}
            icon="ellipsis-horizontal"
            onPress={() => onOptions(stepId)}
          />
        </View>
        {(error || failed) && (
          <View style={styles.messages}>
            <Notice text={error} />
            {failed && (
              <FailedPictureActions
                failure={failed}
                onRetry={() => boardJob.retry(stepId)}
                onChoose={() => onPicture(stepId)}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
});

// Without this, a browser takes a finger on the handle for a scroll.
const webHandle = Platform.select({ web: { touchAction: "none", cursor: "grab" } }) as
  ViewStyle | undefined;

const styles = StyleSheet.create({
  slot: { paddingBottom: space.sm },
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  lifted: { borderColor: palette.primary, backgroundColor: palette.line },
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  handle: {
    width: size.target,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  picture: { marginVertical: space.sm, borderRadius: radius.tile },
  words: { flex: 1, marginLeft: space.xs },
  label: {
    ...type.strong,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radius.tile,
  },
  spoken: {
    ...type.quiet,
    paddingHorizontal: space.sm,
    marginTop: -space.sm,
    pointerEvents: "none",
  },
  messages: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
