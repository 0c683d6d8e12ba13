import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputKeyPressEvent } from "react-native";

import { Field } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { editDraft, useDraft } from "@/store/draft";
import { addTypedSteps, type EntryProblem } from "@/store/draftSteps";
import { palette, radius, size, space } from "@/styles/theme";

export function AddStepsField({ onAdded }: { onAdded: () => void }): ReactElement {
  const { t } = useTranslation();
  const entry = useDraft(({ draft }) => draft?.entry ?? "");
  const [startsEmpty] = useState(() => useDraft.getState().draft?.steps.length === 0);
  const [problem, setProblem] = useState<EntryProblem | null>(null);

  function add(): void {
    const refusal = addTypedSteps();
    setProblem(refusal);
    if (!refusal) onAdded();
  }

  // The field takes several lines so that a pasted list keeps them. A browser would then treat
  // Enter as a new line. Only a browser's event says that Enter is not closing an IME's word.
  function addOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== "Enter" || shiftKey || isComposing !== false) return;
    event.preventDefault();
    add();
  }

  return (
    <Field
      bare
      multiline
      autoFocus={startsEmpty}
      label={t("editor.addSteps")}
      placeholder={t("editor.addStepsHint")}
      value={entry}
      error={problem && t(`editor.${problem}`)}
      onChangeText={(text) => {
        setProblem(null);
        editDraft((draft) => ({ ...draft, entry: text }));
      }}
      submitBehavior="submit"
      returnKeyType="done"
      onSubmitEditing={add}
      onKeyPress={addOnEnter}
      style={styles.input}
      trailing={
        <Touchable aria-label={t("editor.add")} onPress={add} style={styles.add}>
          <Icon name="add-circle" size={32} colour={palette.primary} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 160, paddingRight: 0, textAlignVertical: "top" },
  add: {
    width: size.target,
    height: size.target,
    marginHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
