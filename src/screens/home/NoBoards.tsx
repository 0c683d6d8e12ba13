import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { Button } from "@/components/Button";
import { PictureCard } from "@/components/PictureCard";
import type { Likeness } from "@/constants/likeness";
import { builtinPicture } from "@/lib/boards/lookup";
import { palette, space, type } from "@/styles/theme";

const EXAMPLE = ["eat-breakfast", "brush-teeth", "wave-goodbye"].map((key) =>
  builtinPicture(key, "illustration"),
);

export function NoBoards({
  likeness,
  othersHaveBoards,
  onCreate,
}: {
  likeness: Likeness | null;
  othersHaveBoards: boolean;
  onCreate: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <View style={styles.example}>
        {EXAMPLE.map((picture) => (
          <PictureCard
            key={picture.builtinKey}
            picture={picture}
            label=""
            likeness={likeness}
            size={84}
          />
        ))}
      </View>
      <Text role="heading" aria-level={2} style={type.title}>
        {t("home.empty")}
      </Text>
      <Text style={styles.hint}>
        {t(othersHaveBoards ? "home.othersHaveBoards" : "home.emptyHint")}
      </Text>
      <Button kind="secondary" label={t("home.create")} onPress={onCreate} style={styles.create} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  example: { flexDirection: "row", gap: space.sm, marginBottom: space.lg },
  hint: { ...type.body, color: palette.quietText, textAlign: "center" },
  create: { minWidth: 160, marginTop: space.md },
});
