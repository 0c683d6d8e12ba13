import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "./Confirmation";
import { Sheet } from "./Sheet";

export function DiscardSheet({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("common.discardTitle")} onClose={onKeep}>
      <Confirmation
        message={t("common.discardMessage")}
        confirmLabel={t("common.discard")}
        cancelLabel={t("common.keepEditing")}
        onConfirm={onDiscard}
        onCancel={onKeep}
      />
    </Sheet>
  );
}
