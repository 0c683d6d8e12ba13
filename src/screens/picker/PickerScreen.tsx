import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/Button";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { goBack, ScreenFrame } from "@/components/ScreenFrame";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useLikeness } from "@/hooks/useLikeness";
import type { Draft, DraftStep } from "@/lib/boards/draft";
import { builtinPicture } from "@/lib/boards/lookup";
import { type Category, CONCEPTS } from "@/pictures/catalogue";
import { type Finder, loadFinder } from "@/pictures/search";
import { warmPictures } from "@/pictures/warm";
import { clearStash, stashDraft, useDraft } from "@/store/draft";
import { choosePhoto, choosePicture, setStepStyle } from "@/store/draftSteps";
import { savedData } from "@/store/saved";
import { space } from "@/styles/theme";

import { CategoryChips } from "./CategoryChips";
import { PhotoSources } from "./PhotoSources";
import { PictureGrid } from "./PictureGrid";
import { PictureOptionsButton, PictureOptionsSheet } from "./PictureOptions";
import { recentKeys, shelvesFor } from "./shelves";

export function PickerScreen(): ReactElement {
  const { stepId } = useLocalSearchParams<{ stepId: string }>();
  const [draft] = useState(() => useDraft.getState().draft);
  const step = draft?.steps.find(({ id }) => id === stepId);
  return draft && step ? <Picker draft={draft} step={step} /> : <Redirect href="/" />;
}

function Picker({ draft, step }: { draft: Draft; step: DraftStep }): ReactElement {
  const { t } = useTranslation();
  const likeness = useLikeness(draft.profileId);
  const keyboardOpen = useKeyboardOpen();
  const [style, setStyle] = useState(step.picture?.style ?? draft.style);
  const [optionsOpen, setOptionsOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const [category, setCategory] = useState<Category | null>(null);
  const [finder, setFinder] = useState<Finder | null>();
  const [recent] = useState(() => recentKeys(draft, savedData()));

  useEffect(() => {
    loadFinder(draft.language).then(setFinder, () => setFinder(null));
    return clearStash;
  }, [draft.language]);

  // Any picture may be the next match.
  useEffect(
    () => warmPictures(CONCEPTS.map(({ key }) => ({ key, style, likeness }))),
    [style, likeness],
  );

  const shelves = useMemo(
    () =>
      finder === undefined
        ? []
        : shelvesFor({ finder, query, category, label: step.label, recent }),
    [finder, query, category, step.label, recent],
  );

  // A double tap must not go back twice.
  const closed = useRef(false);
  const close = useCallback(() => {
    if (!closed.current) goBack();
    closed.current = true;
  }, []);
  const pick = useCallback(
    (key: string) => {
      if (!closed.current) choosePicture(step.id, builtinPicture(key, style));
      close();
    },
    [step.id, style, close],
  );

  const sources = [
    <PictureOptionsButton key="options" style={style} onPress={() => setOptionsOpen(true)} />,
    <PhotoSources
      key="photos"
      onBeforeCamera={() => stashDraft(step.id)}
      onPhoto={(localPath) => {
        choosePhoto(step.id, localPath);
        close();
      }}
    />,
  ];

  return (
    <>
      <ScreenFrame title={t("picker.title")} footer={keyboardOpen ? [] : sources} onBack={close}>
        {(scrolling) => (
          <PictureGrid
            scrolling={scrolling}
            shelves={shelves}
            query={query}
            label={step.label}
            currentKey={step.picture?.builtinKey ?? null}
            style={style}
            likeness={likeness}
            onPick={pick}
            header={
              <View style={styles.header}>
                <Field
                  bare
                  label={t("picker.search")}
                  placeholder={t("picker.search")}
                  autoCapitalize="none"
                  autoCorrect={false}
                  returnKeyType="search"
                  value={typed}
                  onChangeText={setTyped}
                  trailing={
                    typed !== "" && (
                      <IconButton
                        label={t("picker.clear")}
                        icon="close"
                        onPress={() => setTyped("")}
                      />
                    )
                  }
                />
                {query === "" && <CategoryChips value={category} onChange={setCategory} />}
                <Notice text={finder === null && t("picker.loadFailed")} />
                <Notice
                  tone="info"
                  text={query !== "" && shelves[0]?.keys.length === 1 && t("picker.nothingFound")}
                />
              </View>
            }
          />
        )}
      </ScreenFrame>
      {optionsOpen && (
        <PictureOptionsSheet
          step={step}
          style={style}
          likeness={likeness}
          onStyle={(chosen) => {
            setStyle(chosen);
            setStepStyle(step.id, chosen);
          }}
          onGenerated={close}
          onClose={() => setOptionsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
