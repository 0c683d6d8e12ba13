import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { baseLanguage, LANGUAGE_NAMES, languageName } from "@/constants/languages";
import { deviceLanguage } from "@/platform/language";

import { Group } from "./Group";
import { RadioRow } from "./Row";

export function LanguageList({
  value,
  onChange,
}: {
  value: string;
  onChange: (language: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  // The board's and the device's own tags come first and keep their region, which picks the voice.
  const tags = [value, deviceLanguage(), ...Object.keys(LANGUAGE_NAMES)].filter(
    (tag, index, all) =>
      all.findIndex((other) => baseLanguage(other) === baseLanguage(tag)) === index,
  );
  return (
    <Group radioName={t("common.language")}>
      {tags.map((tag) => (
        <RadioRow
          key={tag}
          label={languageName(tag)}
          checked={tag === value}
          onPress={() => onChange(tag)}
        />
      ))}
    </Group>
  );
}
