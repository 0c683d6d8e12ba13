import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { StorageProblem } from "@/lib/storage/twoCopies";
import { loadSavedData, setUnreadableDataAside } from "@/store/saved";

import { CalmMessage } from "./CalmMessage";

export function StorageProblemScreen({ problem }: { problem: StorageProblem }): ReactElement {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  return (
    <CalmMessage title={t(`recovery.${problem}Title`)} message={t(`recovery.${problem}Message`)}>
      <Notice text={failed && t("common.couldNotSave")} />
      {problem === "unreadable" && (
        <Button
          kind="secondary"
          label={t("recovery.keepAside")}
          onPress={() => setFailed(!setUnreadableDataAside())}
        />
      )}
      <Button label={t("recovery.tryAgain")} onPress={loadSavedData} />
    </CalmMessage>
  );
}
