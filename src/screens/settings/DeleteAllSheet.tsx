import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { tidy } from "@/lib/text";
import { deleteAllData } from "@/store/backup";
import { useSaved } from "@/store/saved";
import { palette, space, type } from "@/styles/theme";

import { countsOf } from "./wording";

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const counts = useSaved(({ data }) => countsOf(data));
  const [typed, setTyped] = useState("");
  const word = t("settings.deleteAll.word");

  return (
    <Sheet title={t("settings.deleteAll.title")} onClose={onClose}>
      <Text style={styles.message}>{t("settings.deleteAll.message", { counts })}</Text>
      <Field
        label={t("settings.deleteAll.field", { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <View style={styles.answers}>
        <Button
          kind="danger"
          label={t("settings.data.deleteAll")}
          disabled={tidy(typed).normalize("NFKC").toUpperCase() !== word}
          onPress={() => {
            onClose();
            void deleteAllData();
          }}
        />
        <Button label={t("common.cancel")} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { ...type.body, color: palette.quietText, paddingHorizontal: space.xs },
  answers: { gap: space.sm },
});
