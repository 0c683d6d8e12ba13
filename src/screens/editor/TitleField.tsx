import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { MAX_LENGTH, STEP_LIMITS } from "@/constants/boards";
import { useLengthError } from "@/hooks/useLengthError";
import { editDraft, useDraft } from "@/store/draft";
import { boardJob } from "@/store/draftJobs";
import { space } from "@/styles/theme";

export function TitleField(): ReactElement | null {
  const { t } = useTranslation();
  const title = useDraft(({ draft }) => draft?.title);
  const tooLong = useLengthError(title ?? "", MAX_LENGTH.title);
  const { dropped, plan } = boardJob.useJob();
  if (title === undefined) return null;
  const max = STEP_LIMITS[plan?.labelsRequest?.boardType ?? "routine"].max;
  return (
    <View style={styles.block}>
      <Field
        bare
        selectTextOnFocus
        label={t("editor.boardTitle")}
        placeholder={t("editor.boardTitle")}
        value={title}
        error={title.trim() ? tooLong : t("editor.titleMissing")}
        onChangeText={(text) => editDraft((draft) => ({ ...draft, title: text }))}
        returnKeyType="done"
        style={styles.title}
      />
      <Notice tone="info" text={dropped > 0 && t("suggest.dropped", { count: dropped, max })} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingBottom: space.md },
  title: { fontWeight: "700" },
});
