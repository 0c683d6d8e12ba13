import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette, radius, size, space, type } from "@/styles/theme";

import { IconButton } from "./Button";
import { isStrayTap } from "./press";

const SLIDE = { duration: 180 };

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

/**
 * Open while it is mounted. The modal around it holds focus, gives it back, and turns Escape and
 * hardware back into `onClose`. For a second page, change its content: iOS cannot swap modals.
 */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const margin = Math.max(insets.left, insets.right, (width - size.column) / 2);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        {/* Not a Pressable, which would take keyboard focus. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => isStrayTap("backdrop", event) || onClose()}
          style={styles.scrim}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View
            style={[
              styles.passThrough,
              { marginHorizontal: margin, marginTop: insets.top + space.lg },
            ]}
          >
            <BottomSheet
              enablePanDownToClose
              // Unclipped, so that a browser cannot scroll its container towards a focused control.
              detached
              enableOverDrag={false}
              enableContentPanningGesture={false}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              animationConfigs={SLIDE}
              handleComponent={Handle}
              backgroundComponent={Background}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  onAccessibilityEscape={onClose}
                  style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
                >
                  <View style={styles.titleRow}>
                    <Text role="heading" aria-level={1} style={styles.title}>
                      {title}
                    </Text>
                    <IconButton label={t("common.close")} icon="close" onPress={onClose} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { flex: 1, pointerEvents: "box-none" },
  scrim: { position: "absolute", inset: 0, backgroundColor: palette.scrim, opacity: 0.6 },
  background: {
    backgroundColor: palette.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 48,
    height: 5,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  content: { gap: space.lg, paddingHorizontal: space.lg },
  titleRow: { flexDirection: "row", alignItems: "center", marginBottom: -space.sm },
  title: { ...type.title, flex: 1, paddingLeft: space.xs },
});
