import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import type { Likeness } from "@/constants/likeness";
import type { DraftStep } from "@/lib/boards/draft";
import type { PictureFailure } from "@/lib/suggestions/job";
import { palette, radius, space, type } from "@/styles/theme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { PictureCard } from "./PictureCard";

/** A draft step's picture, or the grey placeholder for one that has not arrived. */
export function StepPicture({
  step,
  failed,
  likeness,
  size,
}: {
  step: DraftStep;
  failed: boolean;
  likeness: Likeness | null;
  size: number;
}): ReactElement {
  if (step.picture) {
    return (
      <PictureCard picture={step.picture} label={step.label} likeness={likeness} size={size} />
    );
  }
  return (
    <View style={[styles.placeholder, { width: size, height: size }]}>
      <Icon name={failed ? "image-outline" : "hourglass-outline"} colour={palette.onPictureCard} />
    </View>
  );
}

export function FailedPictureActions({
  failure,
  onRetry,
  onChoose,
}: {
  failure: PictureFailure;
  onRetry: () => void;
  onChoose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.failure}>
      <Text style={type.quiet}>{t(`suggest.pictureFailure.${failure}`)}</Text>
      <View style={styles.actions}>
        <Button
          compact
          kind="secondary"
          label={t("suggest.retry")}
          onPress={onRetry}
          style={styles.action}
        />
        <Button
          compact
          kind="secondary"
          label={t("suggest.choosePicture")}
          onPress={onChoose}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    backgroundColor: palette.placeholder,
  },
  failure: { gap: space.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, backgroundColor: palette.field },
});
