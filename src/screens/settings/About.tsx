import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import { Group, GroupText } from "@/components/Group";
import { type } from "@/styles/theme";

const CREDITS = [
  ["fluent", "noto", "scowl", "ionicons", "emojibase"],
  ["drawings", "realistic"],
] as const;

export function About(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Group heading={t("settings.about.heading")}>
        <GroupText>
          <Text style={type.body}>{t("settings.about.notice")}</Text>
          <Text style={type.quiet}>{t("settings.about.storage")}</Text>
        </GroupText>
      </Group>
      <Group heading={t("settings.credits.heading")}>
        {CREDITS.map((lines) => (
          <GroupText key={lines[0]}>
            {lines.map((line) => (
              <Text key={line} style={type.quiet}>
                {t(`settings.credits.${line}`)}
              </Text>
            ))}
          </GroupText>
        ))}
      </Group>
    </>
  );
}
