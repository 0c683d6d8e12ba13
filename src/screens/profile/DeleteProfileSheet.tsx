import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "@/components/Confirmation";
import { Sheet } from "@/components/Sheet";
import type { Profile } from "@/lib/schema";
import { deleteProfile } from "@/store/profiles";
import { useSaved } from "@/store/saved";

export function DeleteProfileSheet({
  profile,
  onDeleted,
  onClose,
}: {
  profile: Profile;
  onDeleted: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const count = useSaved(
    ({ data }) => data.boards.filter(({ profileId }) => profileId === profile.id).length,
  );
  const [failed, setFailed] = useState(false);
  return (
    <Sheet title={t("profile.deleteTitle")} onClose={onClose}>
      <Confirmation
        message={t("profile.deleteMessage", { name: profile.name, count })}
        confirmLabel={t("common.delete")}
        error={failed && t("common.couldNotSave")}
        onConfirm={() => (deleteProfile(profile.id) ? onDeleted() : setFailed(true))}
        onCancel={onClose}
      />
    </Sheet>
  );
}
