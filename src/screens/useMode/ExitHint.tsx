import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { Rect } from "@/lib/useMode/geometry";
import { quietPalette, radius, space, textSize } from "@/styles/theme";

export const HOLD_MS = 1500;

/** Sits beside Exit, where the holding finger does not cover it. */
export function ExitHint({ beside, filling }: { beside: Rect; filling: boolean }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    // The bar is a measure of time, so with reduced motion it still must not jump to full.
    const timing = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(filling ? withTiming(1, timing) : 0);
  }, [filling, progress]);
  const filled = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const left = beside.left + beside.width + space.sm;
  const place = { left, top: beside.top, minHeight: beside.height };
  return (
    <View role="alert" style={[styles.hint, place, { maxWidth: width - left - space.md }]}>
      <Text style={styles.text}>{t("useMode.holdToExit")}</Text>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, filled]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    zIndex: 1,
    pointerEvents: "none",
    justifyContent: "center",
    gap: space.sm,
    minWidth: 152,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: quietPalette.control,
  },
  text: { fontSize: textSize(17), fontWeight: "600", color: quietPalette.text, userSelect: "none" },
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: quietPalette.ground },
  bar: { height: "100%", backgroundColor: quietPalette.text },
});
