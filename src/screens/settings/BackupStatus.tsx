import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { cancelTask, useBackup } from "@/store/backupTask";
import { space } from "@/styles/theme";

import { describeOutcome } from "./wording";

/** The running task's progress, or how the last one ended. */
export function BackupStatus(): ReactElement | null {
  const { t } = useTranslation();
  const task = useBackup((state) => state.task);
  const outcome = useBackup((state) => state.outcome);
  if (!task) return outcome && <Notice {...describeOutcome(outcome)} />;

  const label = t(`settings.tasks.${task.name}`);
  if (task.name === "erasing") return <Notice tone="info" text={label} />;
  return (
    <View style={styles.task}>
      <View style={styles.progress}>
        <Notice tone="info" text={label} />
        <ProgressBar label={label} progress={task.progress} />
      </View>
      <Button compact kind="secondary" label={t("common.cancel")} onPress={cancelTask} />
    </View>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: "row", alignItems: "center", gap: space.md },
  progress: { flex: 1, gap: space.sm },
});
