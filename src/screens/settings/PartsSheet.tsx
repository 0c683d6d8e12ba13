import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Group } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import type { BackupPart } from "@/lib/backup/plan";
import { backUpPart } from "@/store/backup";
import { dismissBackup, useBackup } from "@/store/backupTask";

import { BackupStatus } from "./BackupStatus";
import { countsOf } from "./wording";

/** Offers a file for each profile when everything together is too large for one. */
export function PartsSheet({ parts }: { parts: BackupPart[] }): ReactElement {
  const { t } = useTranslation();
  const busy = useBackup(({ task }) => task !== null);

  return (
    <Sheet title={t("settings.parts.title")} onClose={dismissBackup}>
      <Notice tone="info" text={t("settings.parts.message")} />
      <Group>
        {parts.map((part, index) => {
          const { profileName: name, number, total } = part;
          return (
            <Row
              key={index}
              icon="archive-outline"
              label={total === 1 ? name : t("settings.parts.numbered", { name, number, total })}
              detail={countsOf(part.data)}
              disabled={busy}
              onPress={() => void backUpPart(part)}
            />
          );
        })}
      </Group>
      <BackupStatus />
    </Sheet>
  );
}
