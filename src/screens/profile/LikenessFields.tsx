import { memo, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ChoiceTile } from "@/components/ChoiceTile";
import { Section } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { PictureCard } from "@/components/PictureCard";
import {
  HAIR_COLOURS,
  HAIR_STYLES,
  type Likeness,
  type LikenessWord,
  MOBILITY_AIDS,
  SKIN_TONES,
} from "@/constants/likeness";
import { PICTURE_STYLES } from "@/constants/pictures";
import { builtinPicture } from "@/lib/boards/lookup";
import { palette, size, space } from "@/styles/theme";

type Detail = keyof Likeness;

const OPTIONS: { [Key in Detail]: readonly NonNullable<Likeness[Key]>[] } = {
  skinTone: SKIN_TONES,
  hairColour: HAIR_COLOURS,
  hairStyle: HAIR_STYLES,
  glasses: [true, false],
  mobilityAid: MOBILITY_AIDS,
};

const OPTION_SIDE = 60;

/** The child as they would look with this option, so that the choice is made by eye. */
function OptionPicture({
  likeness,
  detail,
  option,
}: {
  likeness: Likeness;
  detail: Detail;
  option: Likeness[Detail];
}): ReactElement {
  const tried = useMemo(() => ({ ...likeness, [detail]: option }), [likeness, detail, option]);
  if (option === null) {
    return (
      <View style={styles.unset}>
        <Icon name="remove" colour={palette.quietText} />
      </View>
    );
  }
  const key = detail === "mobilityAid" ? "portrait-full" : "portrait";
  return (
    <PictureCard
      picture={builtinPicture(key, "illustration")}
      label=""
      likeness={tried}
      size={OPTION_SIDE}
    />
  );
}

export const LikenessFields = memo(function LikenessFields({
  value,
  onChange,
}: {
  value: Likeness;
  onChange: (likeness: Likeness) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const side = Math.floor((Math.min(width, size.column) - 2 * space.lg - 2 * space.sm) / 3);
  return (
    <>
      <View accessible role="img" aria-label={t("profile.preview")} style={styles.preview}>
        {PICTURE_STYLES.map((style) => (
          <PictureCard
            key={style}
            picture={builtinPicture("portrait-full", style)}
            label=""
            likeness={value}
            size={Math.min(side, 180)}
          />
        ))}
      </View>
      {(Object.keys(OPTIONS) as Detail[]).map((detail) => (
        <Section key={detail} heading={t(`likeness.details.${detail}`)}>
          <View
            role="radiogroup"
            aria-label={t(`likeness.details.${detail}`)}
            style={styles.options}
          >
            {[null, ...OPTIONS[detail]].map((option) => (
              <ChoiceTile
                key={String(option)}
                label={
                  option === null
                    ? t("profile.notSet")
                    : t(`likeness.values.${String(option) as LikenessWord}`)
                }
                checked={value[detail] === option}
                onPress={() => onChange({ ...value, [detail]: option })}
                style={styles.option}
              >
                <OptionPicture likeness={value} detail={detail} option={option} />
              </ChoiceTile>
            ))}
          </View>
        </Section>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  preview: { flexDirection: "row", justifyContent: "center", gap: space.sm },
  options: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  option: { minWidth: 83 },
  unset: { height: OPTION_SIDE, justifyContent: "center" },
});
