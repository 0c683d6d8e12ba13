import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import { Button } from "@/components/Button";
import { Group, GroupText } from "@/components/Group";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import type { CheckedBackup } from "@/lib/backup/read";
import { deviceLanguage } from "@/platform/language";
import { restoreChecked } from "@/store/backup";
import { dismissBackup } from "@/store/backupTask";
import { useSaved } from "@/store/saved";
import { type } from "@/styles/theme";

import { countsOf } from "./wording";

export function RestoreSheet({ backup }: { backup: CheckedBackup }): ReactElement {
  const { t } = useTranslation();
  const device = useSaved(({ data }) => data);
  const date = new Date(backup.exportedAt).toLocaleDateString(deviceLanguage(), {
    dateStyle: "medium",
  });

  return (
    <Sheet title={t("settings.restore.title")} onClose={dismissBackup}>
      <Group>
        <GroupText>
          <Text style={type.quiet}>{t("settings.restore.backup", { date })}</Text>
          <Text style={type.strong}>{countsOf(backup.data)}</Text>
        </GroupText>
        <GroupText>
          <Text style={type.quiet}>{t("settings.restore.device")}</Text>
          <Text style={type.strong}>{countsOf(device)}</Text>
        </GroupText>
      </Group>
      <Group>
        <Row
          icon="add-circle-outline"
          label={t("settings.restore.merge")}
          detail={t("settings.restore.mergeDetail")}
          onPress={() => void restoreChecked("merge")}
        />
        <Row
          danger
          icon="swap-horizontal"
          label={t("settings.restore.replace")}
          detail={t("settings.restore.replaceDetail")}
          onPress={() => void restoreChecked("replace")}
        />
      </Group>
      <Button kind="secondary" label={t("common.cancel")} onPress={dismissBackup} />
    </Sheet>
  );
}
