import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ChoiceTile } from "@/components/ChoiceTile";
import { Section } from "@/components/Group";
import { Screen } from "@/components/Screen";
import { BOARD_TYPES, type BoardType } from "@/constants/boards";
import { useLikeness } from "@/hooks/useLikeness";
import { useTextScale } from "@/platform/textScale";
import { blankDraft, lastUsedStyle, openDraft } from "@/store/draft";
import { space } from "@/styles/theme";

import { TypePreview } from "./TypePreview";

/** The width that keeps a type's name on one line, at the usual text size. */
const LONGEST_NAME = 88;

export function NewBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const likeness = useLikeness();
  const textScale = useTextScale();
  const [style] = useState(lastUsedStyle);
  const [boardType, setBoardType] = useState<BoardType>("routine");

  function buildMyself(): void {
    openDraft(blankDraft(boardType));
    router.navigate("/edit");
  }

  return (
    <Screen
      title={t("newBoard.title")}
      footer={[
        <Button
          key="suggest"
          kind="secondary"
          icon="sparkles"
          label={t("newBoard.suggest")}
          onPress={() => router.navigate({ pathname: "/suggest", params: { boardType } })}
        />,
        <Button
          key="build"
          icon="create-outline"
          label={t("newBoard.buildMyself")}
          onPress={buildMyself}
        />,
      ]}
    >
      <Section heading={t("common.boardType")}>
        <View role="radiogroup" aria-label={t("common.boardType")} style={styles.grid}>
          {BOARD_TYPES.map((each) => (
            <ChoiceTile
              key={each}
              label={t(`boardTypes.${each}.name`)}
              detail={t(`boardTypes.${each}.about`)}
              checked={each === boardType}
              onPress={() => setBoardType(each)}
              style={[styles.tile, { minWidth: LONGEST_NAME * textScale }]}
            >
              <TypePreview boardType={each} style={style} likeness={likeness} />
            </ChoiceTile>
          ))}
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: { flexGrow: 1, flexBasis: "45%", paddingBottom: space.lg },
});
