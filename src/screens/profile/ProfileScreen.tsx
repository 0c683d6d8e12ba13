import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { Field } from "@/components/Field";
import { Group } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { Row, SwitchRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { MAX_LENGTH } from "@/constants/boards";
import { UNSET_LIKENESS } from "@/constants/likeness";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useLengthError } from "@/hooks/useLengthError";
import { profileOf } from "@/lib/boards/lookup";
import type { Profile } from "@/lib/schema";
import { tidy } from "@/lib/text";
import { newId } from "@/platform/ids";
import { saveProfile } from "@/store/profiles";
import { savedData, useSaved } from "@/store/saved";

import { DeleteProfileSheet } from "./DeleteProfileSheet";
import { LikenessFields } from "./LikenessFields";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { profileId = "" } = useLocalSearchParams<{ profileId?: string }>();
  const [stored] = useState(() => profileOf(savedData(), profileId));
  const [opened] = useState<Profile>(
    () => stored ?? { id: newId(), name: "", likeness: null, createdAt: new Date().toISOString() },
  );
  const isLast = useSaved(({ data }) => data.profiles.length === 1);
  const [name, setName] = useState(opened.name);
  // The details outlast the switch, so that a slip of the thumb loses nothing.
  const [likenessOn, setLikenessOn] = useState(opened.likeness !== null);
  const [likeness, setLikeness] = useState(opened.likeness ?? UNSET_LIKENESS);
  const [sheet, setSheet] = useState<"discard" | "delete" | null>(null);
  const [outcome, setOutcome] = useState<"blocked" | "failed" | null>(null);

  const edited: Profile = { ...opened, name, likeness: likenessOn ? likeness : null };
  const changed = JSON.stringify(edited) !== JSON.stringify(opened);
  const tooLong = useLengthError(name, MAX_LENGTH.name);
  const nameError = tidy(name) ? tooLong : t("profile.nameMissing");

  const leave = useLeaveGuard({
    path: "/profile",
    onAttempt: () => back(),
    hasUnsavedWork: () => changed,
  });

  function exit(): void {
    setSheet(null);
    leave();
  }

  function back(): void {
    if (changed) setSheet("discard");
    else exit();
  }

  function save(): void {
    if (nameError) setOutcome("blocked");
    else if (saveProfile(edited)) exit();
    else setOutcome("failed");
  }

  return (
    <>
      <Screen
        title={t(stored ? "profile.editTitle" : "profile.addTitle")}
        onBack={back}
        notice={
          <Notice
            text={
              outcome &&
              (nameError ? t("profile.fixName") : outcome === "failed" && t("common.couldNotSave"))
            }
          />
        }
        footer={[<Button key="save" icon="checkmark" label={t("common.save")} onPress={save} />]}
      >
        <Field
          selectTextOnFocus
          autoFocus={!stored}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          label={t("profile.name")}
          placeholder={t("profile.nameHint")}
          value={name}
          error={outcome ? nameError : tooLong}
          onChangeText={setName}
        />
        <Group>
          <SwitchRow
            label={t("profile.likeness")}
            detail={t("profile.likenessHint")}
            value={likenessOn}
            onChange={setLikenessOn}
          />
        </Group>
        {likenessOn && <LikenessFields value={likeness} onChange={setLikeness} />}
        {stored && (
          <Group>
            <Row
              danger
              icon="trash-outline"
              label={t("profile.delete")}
              detail={isLast ? t("profile.lastProfile") : undefined}
              disabled={isLast}
              onPress={() => setSheet("delete")}
            />
          </Group>
        )}
      </Screen>
      {sheet === "discard" && <DiscardSheet onDiscard={exit} onKeep={() => setSheet(null)} />}
      {sheet === "delete" && (
        <DeleteProfileSheet profile={opened} onDeleted={exit} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
