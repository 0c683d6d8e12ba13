import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { CATEGORIES, type Category } from "@/pictures/catalogue";
import { palette, radius, size, space, textSize, type } from "@/styles/theme";

export const CategoryChips = memo(function CategoryChips({
  value,
  onChange,
}: {
  value: Category | null;
  onChange: (category: Category | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <View role="radiogroup" aria-label={t("picker.browse")} style={styles.row}>
        {[null, ...CATEGORIES].map((category) => {
          const checked = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(category)}
              style={[styles.chip, checked && styles.checked]}
            >
              {checked && <Icon name="checkmark" size={16} colour={palette.primary} />}
              <Text style={styles.label}>
                {category ? t(`categories.${category}`) : t("picker.all")}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  chip: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.primary },
  label: { ...type.strong, fontSize: textSize(14) },
});
