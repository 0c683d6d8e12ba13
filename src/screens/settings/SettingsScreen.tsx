import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Group } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { Row, SwitchRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import type { Settings } from "@/lib/schema";
import { backUp, chooseBackup } from "@/store/backup";
import { dismissBackup, useBackup } from "@/store/backupTask";
import { updateSettings, useSaved } from "@/store/saved";

import { About } from "./About";
import { BackupStatus } from "./BackupStatus";
import { DeleteAllSheet } from "./DeleteAllSheet";
import { PartsSheet } from "./PartsSheet";
import { RestoreSheet } from "./RestoreSheet";
import { SpeechRate } from "./SpeechRate";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSaved(({ data }) => data.settings);
  const busy = useBackup(({ task }) => task !== null);
  const hasStatus = useBackup(({ task, outcome, parts }) => !parts && Boolean(task ?? outcome));
  const checked = useBackup((state) => state.checked);
  const parts = useBackup((state) => state.parts);
  const [saveFailed, setSaveFailed] = useState(false);
  const [deleting, setDeleting] = useState(false);

  // A restore must not land behind a board that is being edited.
  useEffect(() => dismissBackup, []);

  const change = (patch: Partial<Settings>): void => setSaveFailed(!updateSettings(patch));

  return (
    <Screen
      title={t("settings.title")}
      notice={
        (saveFailed || hasStatus) && (
          <>
            <Notice text={saveFailed && t("common.couldNotSave")} />
            {hasStatus && <BackupStatus />}
          </>
        )
      }
    >
      <Group heading={t("settings.speech.heading")}>
        <SwitchRow
          label={t("settings.speech.voice")}
          detail={t("settings.speech.voiceDetail")}
          value={settings.voiceOn}
          onChange={(voiceOn) => change({ voiceOn })}
        />
        <SpeechRate value={settings.speechRate} onChange={(speechRate) => change({ speechRate })} />
      </Group>
      <Group heading={t("settings.consent.heading")}>
        <SwitchRow
          label={t("settings.consent.remember")}
          detail={t("settings.consent.rememberDetail")}
          value={settings.rememberConsent}
          onChange={(rememberConsent) => change({ rememberConsent })}
        />
      </Group>
      <Group heading={t("settings.data.heading")}>
        <Row
          icon="archive-outline"
          label={t("settings.data.backUp")}
          detail={t("settings.data.backUpDetail")}
          disabled={busy}
          onPress={() => void backUp()}
        />
        <Row
          icon="folder-open-outline"
          label={t("settings.data.restore")}
          detail={t("settings.data.restoreDetail")}
          disabled={busy}
          onPress={() => void chooseBackup()}
        />
        <Row
          danger
          icon="trash-outline"
          label={t("settings.data.deleteAll")}
          disabled={busy}
          onPress={() => setDeleting(true)}
        />
      </Group>
      <About />
      {checked && <RestoreSheet backup={checked} />}
      {parts && <PartsSheet parts={parts} />}
      {deleting && <DeleteAllSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
