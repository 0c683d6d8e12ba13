import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import type { Likeness, LikenessWord } from "@/constants/likeness";
import { languageName } from "@/constants/languages";
import type { Plan } from "@/lib/suggestions/plan";
import { space, type } from "@/styles/theme";

import { Button } from "./Button";
import { Group, GroupText } from "./Group";
import { Notice } from "./Notice";
import { SwitchRow } from "./Row";

/** The consent sheet's body. It lists the plan that the job sends, so the two cannot differ. */
export function ConsentDetails({
  plan,
  remembered,
  saveFailed,
  onRemember,
  onConfirm,
  onCancel,
}: {
  plan: Plan;
  remembered: boolean;
  saveFailed: boolean;
  onRemember: (remember: boolean) => void;
  onConfirm: () => void;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const request = plan.labelsRequest;
  const options = [
    request && `${languageName(request.language)} (${request.language})`,
    t(`styles.${plan.style}`),
    request && t(`boardTypes.${request.boardType}.name`),
  ];
  const likeness = Object.entries(plan.likeness ?? {}).map(([detail, value]) => {
    const word = t(`likeness.values.${String(value) as LikenessWord}`).toLowerCase();
    return `${t(`likeness.details.${detail as keyof Likeness}`)}: ${word}`;
  });

  return (
    <>
      {!remembered && <Text style={styles.explanation}>{t("consent.explanation")}</Text>}
      <Group heading={t("consent.sent")}>
        <GroupText>
          <Text style={type.body}>{t("consent.quoted", { text: plan.text })}</Text>
          <Text style={type.quiet}>{options.filter(Boolean).join(" · ")}</Text>
          {request && <Text style={type.quiet}>{t("consent.labels")}</Text>}
          {likeness.length > 0 && <Text style={type.quiet}>{likeness.join(" · ")}</Text>}
        </GroupText>
      </Group>
      <Group heading={t("consent.neverSent")}>
        <GroupText>
          <Text style={type.quiet}>{t("consent.neverSentList")}</Text>
          {plan.removedWords.length > 0 && (
            <Text style={type.body}>
              {t("consent.removed", { words: plan.removedWords.join(", ") })}
            </Text>
          )}
        </GroupText>
      </Group>
      <View style={styles.remember}>
        <SwitchRow
          label={t("consent.remember")}
          detail={t("consent.rememberHint")}
          value={remembered}
          onChange={onRemember}
        />
      </View>
      <Notice text={saveFailed && t("common.couldNotSave")} />
      <View>
        <Button label={t("consent.confirm")} onPress={onConfirm} />
        <Button kind="plain" label={t("common.cancel")} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { ...type.quiet, paddingHorizontal: space.xs },
  remember: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
