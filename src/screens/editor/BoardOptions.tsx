import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Button } from "@/components/Button";
import { ChoiceTile } from "@/components/ChoiceTile";
import { Group, Section } from "@/components/Group";
import { BOARD_TYPE_ICONS, Icon } from "@/components/Icon";
import { LanguageList } from "@/components/LanguageList";
import { Notice } from "@/components/Notice";
import { OptionsSummary } from "@/components/OptionsSummary";
import { Row, SwitchRow } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { StyleChooser } from "@/components/StyleChooser";
import { BOARD_TYPES } from "@/constants/boards";
import { languageName } from "@/constants/languages";
import { useLikeness } from "@/hooks/useLikeness";
import { editDraft, useDraft } from "@/store/draft";
import { setBoardLanguage, setBoardStyle } from "@/store/draftSteps";
import { palette, space } from "@/styles/theme";

export function BoardOptionsButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const options = useDraft(
    useShallow(({ draft }) => {
      if (!draft) return null;
      const { type, style, language, oneStepMode } = draft;
      return { type, style, language, oneStepMode };
    }),
  );
  if (!options) return null;
  const { type, style, language, oneStepMode } = options;
  const parts = [t(`boardTypes.${type}.name`), t(`styles.${style}`), languageName(language)];
  if (type === "routine") parts.push(t(oneStepMode ? "editor.oneStep" : "editor.allSteps"));
  const summary = parts.join(" · ");
  return <OptionsSummary label={t("editor.options")} summary={summary} onPress={onPress} />;
}

export function BoardOptionsSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const draft = useDraft((state) => state.draft);
  const likeness = useLikeness(draft?.profileId);
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  if (!draft) return null;

  const hasSuggestedPictures = draft.steps.some(({ picture }) => picture?.kind === "generated");

  if (choosingLanguage) {
    return (
      <Sheet title={t("common.language")} onClose={onClose}>
        <LanguageList
          value={draft.language}
          onChange={(language) => {
            setBoardLanguage(language);
            setChoosingLanguage(false);
          }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("editor.options")} onClose={onClose}>
      <Section heading={t("common.boardType")}>
        <View role="radiogroup" aria-label={t("common.boardType")} style={styles.types}>
          {BOARD_TYPES.map((type) => (
            <ChoiceTile
              key={type}
              label={t(`boardTypes.${type}.name`)}
              checked={type === draft.type}
              onPress={() => editDraft((current) => ({ ...current, type }))}
              style={styles.type}
            >
              <Icon name={BOARD_TYPE_ICONS[type]} colour={palette.heading} />
            </ChoiceTile>
          ))}
        </View>
      </Section>
      <StyleChooser value={draft.style} likeness={likeness} onChange={setBoardStyle} />
      <Notice tone="info" text={hasSuggestedPictures && t("editor.suggestedKeepStyle")} />
      <Group>
        {draft.type === "routine" && (
          <SwitchRow
            label={t("editor.oneStepMode")}
            detail={t("editor.oneStepModeHint")}
            value={draft.oneStepMode}
            onChange={(oneStepMode) => editDraft((current) => ({ ...current, oneStepMode }))}
          />
        )}
        <Row
          label={t("common.language")}
          value={languageName(draft.language)}
          onPress={() => setChoosingLanguage(true)}
        />
      </Group>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  type: { flexGrow: 1 },
});
