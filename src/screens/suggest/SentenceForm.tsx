import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Group } from "@/components/Group";
import { LanguageList } from "@/components/LanguageList";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { StyleChooser } from "@/components/StyleChooser";
import { MAX_LENGTH, MIN_SENTENCE_LENGTH } from "@/constants/boards";
import { languageName } from "@/constants/languages";
import { useLengthError } from "@/hooks/useLengthError";
import { useLikeness } from "@/hooks/useLikeness";
import { useSuggestionBlock } from "@/hooks/useSuggestionBlock";
import type { LabelsRequest, SuggestionFailure } from "@/lib/suggestions/contract";
import { tidy, visibleLength } from "@/lib/text";
import { askForBoard } from "@/store/draftJobs";

export function SentenceForm({
  typed,
  failure,
  onChange,
  onBuildMyself,
}: {
  typed: LabelsRequest;
  /** Why the last try gave no labels. */
  failure: SuggestionFailure | null;
  onChange: (patch: Partial<LabelsRequest>) => void;
  onBuildMyself: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const likeness = useLikeness();
  const block = useSuggestionBlock();
  const tooLong = useLengthError(typed.sentence, MAX_LENGTH.sentence);
  const [refusal, setRefusal] = useState<"tooShort" | "onlyNames" | null>(null);
  const [choosingLanguage, setChoosingLanguage] = useState(false);

  function suggest(): void {
    if (tooLong) return;
    if (visibleLength(tidy(typed.sentence)) < MIN_SENTENCE_LENGTH) setRefusal("tooShort");
    else if (askForBoard(typed)) Keyboard.dismiss();
    else setRefusal("onlyNames");
  }

  const problem = block ? t(`suggest.${block}`) : failure && t(`suggest.labelsFailure.${failure}`);
  return (
    <>
      <Screen
        title={t("suggest.title")}
        notice={<Notice tone={block ? "info" : "error"} text={problem} />}
        footer={[
          problem && (
            <Button
              key="manual"
              role="link"
              kind={block ? "primary" : "secondary"}
              label={t("suggest.buildMyself")}
              onPress={onBuildMyself}
            />
          ),
          !block && (
            <Button key="suggest" icon="sparkles" label={t("suggest.suggest")} onPress={suggest} />
          ),
        ]}
      >
        <Field
          multiline
          autoFocus
          label={t("suggest.sentence")}
          placeholder={t("suggest.sentenceHint")}
          value={typed.sentence}
          error={tooLong ?? (refusal && t(`suggest.${refusal}`))}
          onChangeText={(sentence) => {
            setRefusal(null);
            onChange({ sentence });
          }}
          style={styles.sentence}
        />
        <StyleChooser
          value={typed.style}
          likeness={likeness}
          onChange={(style) => onChange({ style })}
        />
        <Group heading={t("suggest.options")}>
          <Row
            label={t("common.language")}
            value={languageName(typed.language)}
            onPress={() => setChoosingLanguage(true)}
          />
        </Group>
      </Screen>
      {choosingLanguage && (
        <Sheet title={t("common.language")} onClose={() => setChoosingLanguage(false)}>
          <LanguageList
            value={typed.language}
            onChange={(language) => {
              onChange({ language });
              setChoosingLanguage(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sentence: { minHeight: 112, textAlignVertical: "top" },
});
