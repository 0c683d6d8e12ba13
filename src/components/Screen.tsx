import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "@/styles/theme";

import { type FrameProps, ScreenFrame } from "./ScreenFrame";

/** A screen whose content is one scrolling column. */
export function Screen({ children, ...frame }: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame {...frame}>
      {({ contentStyle, onOffset }) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={(event) => onOffset(event.nativeEvent.contentOffset.y)}
          contentContainerStyle={[contentStyle, styles.column]}
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: space.lg },
});
