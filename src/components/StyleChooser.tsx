import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import type { Likeness } from "@/constants/likeness";
import { PICTURE_STYLES, type PictureStyle } from "@/constants/pictures";
import { builtinPicture } from "@/lib/boards/lookup";
import { space, type } from "@/styles/theme";

import { ChoiceTile } from "./ChoiceTile";
import { Section } from "./Group";
import { PictureCard } from "./PictureCard";

export function StyleChooser({
  value,
  likeness,
  heading,
  previewKey = "brush-teeth",
  onChange,
}: {
  value: PictureStyle;
  likeness: Likeness | null;
  heading?: string;
  previewKey?: string;
  onChange: (style: PictureStyle) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width / 3 - 36, height / 5, 160));
  const name = heading ?? t("styles.heading");
  return (
    <Section heading={name}>
      <View role="radiogroup" aria-label={name} style={styles.row}>
        {PICTURE_STYLES.map((style) => (
          <ChoiceTile
            key={style}
            label={t(`styles.${style}`)}
            checked={style === value}
            onPress={() => onChange(style)}
            style={styles.tile}
          >
            <PictureCard
              picture={builtinPicture(previewKey, style)}
              label=""
              likeness={likeness}
              size={size}
            />
          </ChoiceTile>
        ))}
      </View>
      {value === "realistic" && <Text style={styles.note}>{t("styles.realisticNote")}</Text>}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: { flexGrow: 1, minWidth: "30%" },
  note: { ...type.quiet, paddingHorizontal: space.xs },
});
