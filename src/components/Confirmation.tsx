import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { palette, space, type } from "@/styles/theme";

import { Button } from "./Button";
import { Notice } from "./Notice";

/** The body of a sheet that asks before something is lost. The safe answer is under the thumb. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  error,
  onConfirm,
  onCancel,
}: {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  error?: string | false;
  onConfirm: () => void;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text style={styles.message}>{message}</Text>
      <Notice text={error} />
      <View style={styles.answers}>
        <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
        <Button label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { ...type.body, color: palette.quietText, paddingHorizontal: space.xs },
  answers: { gap: space.sm },
});
