import { BlurView } from "expo-blur";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFocusReturn } from "@/platform/focusReturn";
import { HEADER_TEXT_SCALE, palette, radius, size, space, textSize, type } from "@/styles/theme";

import { IconButton } from "./Button";

const HEADER_HEIGHT = size.target + 2 * space.sm;
/** Below this height, as on a phone held sideways, the footer's controls share one row. */
const SHORT_WINDOW = 480;

export type FrameProps = {
  title: string;
  /** Replaces the back button and the visible title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays above the footer: a failed save, or why Save is blocked. */
  notice?: ReactNode;
  /** Controls under the thumb, clear of the keyboard. */
  footer?: ReactNode[];
  onBack?: () => void;
};

export type Scrolling = {
  /** Centres the content in a column and clears the floating header. */
  contentStyle: ViewStyle;
  contentWidth: number;
  onOffset: (offset: number) => void;
};

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The floating header and the footer, around a list that the screen scrolls itself. */
export function ScreenFrame({
  title,
  leading,
  trailing,
  notice,
  footer = [],
  onBack = goBack,
  children,
}: FrameProps & { children: (scrolling: Scrolling) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const focusReturn = useFocusReturn();
  const [scrolled, setScrolled] = useState(false);
  const onOffset = useCallback((offset: number) => setScrolled(offset > space.sm), []);

  const gutter = Math.max(
    space.lg + Math.max(insets.left, insets.right),
    (width - size.column) / 2,
  );
  const controls = footer.filter(Boolean);
  const paddingTop = insets.top + HEADER_HEIGHT + space.xs;
  const paddingBottom = space.lg + (controls.length > 0 ? 0 : insets.bottom);
  const contentStyle = useMemo(
    () => ({ paddingHorizontal: gutter, paddingTop, paddingBottom }),
    [gutter, paddingTop, paddingBottom],
  );
  const short = height < SHORT_WINDOW;

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen} {...focusReturn}>
      <View style={[styles.header, { top: insets.top, left: gutter, right: gutter }]}>
        {leading ?? (
          <IconButton filled label={t("common.back")} icon="chevron-back" onPress={onBack} />
        )}
        <View style={leading ? styles.unseen : [styles.pill, scrolled && styles.veiled]}>
          {scrolled && !leading && <BlurView tint="dark" intensity={40} style={styles.blur} />}
          <Text
            role="heading"
            aria-level={1}
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <View style={styles.spacer} />
        {trailing}
      </View>
      <View style={styles.body}>
        {children({ contentStyle, contentWidth: width - 2 * gutter, onOffset })}
      </View>
      {(controls.length > 0 || Boolean(notice)) && (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: gutter, marginBottom: insets.bottom + space.md },
          ]}
        >
          {notice}
          <View style={[styles.controls, short && styles.controlRow]}>
            {controls.map((control, index) => (
              <View key={index} style={short && styles.body}>
                {control}
              </View>
            ))}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  header: {
    position: "absolute",
    zIndex: 1,
    height: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    pointerEvents: "box-none",
  },
  pill: {
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    overflow: "hidden",
    pointerEvents: "none",
  },
  title: { ...type.title, fontSize: textSize(20, HEADER_TEXT_SCALE) },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
  veiled: { backgroundColor: palette.veil },
  blur: { position: "absolute", inset: 0 },
  spacer: { flex: 1, pointerEvents: "none" },
  body: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.sm },
  controls: { gap: space.sm },
  controlRow: { flexDirection: "row", alignItems: "center" },
});
