import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { Group } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { RadioRow, Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { currentProfile } from "@/lib/boards/lookup";
import { switchProfile } from "@/store/profiles";
import { useSaved } from "@/store/saved";

export function ProfileSwitcher({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const profiles = useSaved(({ data }) => data.profiles);
  const current = useSaved(({ data }) => currentProfile(data));
  const [failed, setFailed] = useState(false);

  function openEditor(params: { profileId?: string }): void {
    onClose();
    router.navigate({ pathname: "/profile", params });
  }

  return (
    <Sheet title={t("home.profiles")} onClose={onClose}>
      <Notice text={failed && t("common.couldNotSave")} />
      <Group radioName={t("home.profiles")}>
        {profiles.map(({ id, name, likeness }) => (
          <RadioRow
            key={id}
            label={name}
            leading={<Avatar likeness={likeness} />}
            checked={id === current.id}
            onPress={() => (id === current.id || switchProfile(id) ? onClose() : setFailed(true))}
          />
        ))}
      </Group>
      <Group>
        <Row
          icon="create-outline"
          label={t("home.editProfile")}
          onPress={() => openEditor({ profileId: current.id })}
        />
        <Row
          icon="person-add-outline"
          label={t("home.addProfile")}
          onPress={() => openEditor({})}
        />
      </Group>
    </Sheet>
  );
}
