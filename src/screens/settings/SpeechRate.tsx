import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { IconButton } from "@/components/Button";
import { SPEECH_RATE } from "@/constants/boards";
import { palette, size, space, type } from "@/styles/theme";

const STEP = 0.1;

const snap = (rate: number): number =>
  Math.min(SPEECH_RATE.max, Math.max(SPEECH_RATE.min, Number(rate.toFixed(1))));

/** A drag is saved on release. The buttons serve keyboards and anyone who cannot drag. */
export function SpeechRate({
  value,
  onChange,
}: {
  value: number;
  onChange: (rate: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [dragged, setDragged] = useState<number | null>(null);
  const rate = snap(dragged ?? value);
  const text = t("settings.speech.rateValue", { rate: rate.toFixed(1) });
  const save = (next: number): void => {
    setDragged(null);
    onChange(snap(next));
  };

  return (
    <View>
      <View style={styles.words}>
        <Text style={styles.label}>{t("settings.speech.rate")}</Text>
        <Text aria-live="polite" style={type.strong}>
          {text}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          label={t("settings.speech.slower")}
          icon="remove"
          onPress={() => save(value - STEP)}
        />
        <Slider
          tapToSeek
          aria-label={t("settings.speech.rate")}
          aria-valuenow={rate}
          aria-valuetext={text}
          minimumValue={SPEECH_RATE.min}
          maximumValue={SPEECH_RATE.max}
          step={STEP}
          value={value}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.primary}
          onValueChange={setDragged}
          onSlidingComplete={save}
          style={styles.slider}
        />
        <IconButton
          label={t("settings.speech.faster")}
          icon="add"
          onPress={() => save(value + STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: "row", gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  label: { ...type.body, flex: 1 },
  controls: { flexDirection: "row", alignItems: "center", padding: space.xs },
  slider: { flex: 1, height: size.target },
});
