import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { RadioRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { showBoard } from "@/lib/boards/lookup";
import { PAGE_LAYOUTS, type PageLayout } from "@/lib/print/markup";
import { MAKES_PDF_FILES } from "@/platform/printing";
import { devicePaper } from "@/platform/printingPaper";
import { type ExportAction, exportBoard } from "@/store/exporting";
import { useSaved } from "@/store/saved";
import { space, type } from "@/styles/theme";

import { BoardPreview } from "./BoardPreview";

const LAYOUT_ICONS = { onePage: "grid-outline", stepPerPage: "documents-outline" } as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { boardId = "" } = useLocalSearchParams<{ boardId?: string }>();
  const data = useSaved((state) => state.data);
  const shown = useMemo(() => showBoard(data, boardId), [data, boardId]);
  const [layout, setLayout] = useState<PageLayout>("onePage");
  const [status, setStatus] = useState<"working" | "saved" | "failed" | null>(null);

  if (!shown) {
    return (
      <Screen title={t("exporting.title")}>
        <Notice text={t("exporting.missing")} />
      </Screen>
    );
  }

  const control = (action: ExportAction) => ({
    label: t(`exporting.${action}`),
    disabled: status === "working",
    onPress: (): void => {
      setStatus("working");
      void exportBoard(shown, layout, action).then(setStatus);
    },
  });

  return (
    <Screen
      title={t("exporting.title")}
      notice={
        status && (
          <Notice tone={status === "failed" ? "error" : "info"} text={t(`exporting.${status}`)} />
        )
      }
      footer={[
        <View key="others" style={styles.row}>
          <Button kind="secondary" icon="print-outline" style={styles.half} {...control("print")} />
          <Button kind="secondary" icon="share-outline" style={styles.half} {...control("share")} />
        </View>,
        <Button key="pdf" icon="document-outline" {...control("pdf")} />,
      ]}
    >
      <Group heading={t("exporting.pages")} radioName={t("exporting.pages")}>
        {PAGE_LAYOUTS.map((choice) => (
          <RadioRow
            key={choice}
            icon={LAYOUT_ICONS[choice]}
            label={t(`exporting.${choice}`)}
            detail={t("exporting.pageCount", {
              count: choice === "onePage" ? 1 : shown.steps.length,
              paper: devicePaper().name,
            })}
            checked={choice === layout}
            onPress={() => setLayout(choice)}
          />
        ))}
      </Group>
      {!MAKES_PDF_FILES && <Text style={styles.note}>{t("exporting.browserNote")}</Text>}
      <BoardPreview shown={shown} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  half: { flex: 1 },
  note: { ...type.quiet, paddingHorizontal: space.xs },
});
