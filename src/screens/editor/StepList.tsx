import { type ReactElement, useCallback, useRef } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { type FlatList, GestureHandlerRootView } from "react-native-gesture-handler";
import { useShallow } from "zustand/react/shallow";

import type { Scrolling } from "@/components/ScreenFrame";
import { ENTRY_LIMITS } from "@/lib/boards/draft";
import { focusedField } from "@/platform/focusedField";
import { useDraft } from "@/store/draft";
import { moveStep } from "@/store/draftSteps";
import { space } from "@/styles/theme";

import { AddStepsField } from "./AddStepsField";
import { StepRow } from "./StepRow";
import { TitleField } from "./TitleField";

const SETTLE = { stiffness: 900, damping: 60, mass: 1, energyThreshold: 1e-4 };
const itself = (id: string): string => id;

/** The only user of draggable-flatlist. It follows ids, so typing in a row redraws that row alone. */
export function StepList({
  scrolling,
  onOptions,
  onPicture,
}: {
  scrolling: Scrolling;
  onOptions: (stepId: string) => void;
  onPicture: (stepId: string) => void;
}): ReactElement {
  const ids = useDraft(useShallow(({ draft }) => draft?.steps.map(({ id }) => id) ?? []));
  const list = useRef<FlatList<string>>(null);
  const followEnd = useRef(false);
  const frame = useRef<View>(null);
  const offset = useRef(0);

  // The list shrinks when the keyboard opens, which can leave the field below its edge.
  function revealField(): void {
    focusedField()?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
      frame.current?.measureInWindow((_left, top, _across, height) => {
        const hidden = fieldTop + fieldHeight + space.sm - (top + height);
        if (hidden > 0)
          list.current?.scrollToOffset({ offset: offset.current + hidden, animated: false });
      }),
    );
  }

  const renderStep = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) => (
      <StepRow
        stepId={item}
        lifted={isActive}
        onDrag={drag}
        onOptions={onOptions}
        onPicture={onPicture}
      />
    ),
    [onOptions, onPicture],
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View ref={frame} onLayout={revealField} style={styles.fill}>
        <DraggableFlatList
          ref={list}
          data={ids}
          keyExtractor={itself}
          renderItem={renderStep}
          onDragEnd={({ from, to }) => moveStep(from, to)}
          activationDistance={8}
          animationConfig={SETTLE}
          // Every row stays mounted, so that the keyboard and a screen reader can reach it.
          initialNumToRender={ENTRY_LIMITS.steps}
          ListHeaderComponent={TitleField}
          ListFooterComponent={<AddStepsField onAdded={() => (followEnd.current = true)} />}
          onContentSizeChange={(_width, height) => {
            if (followEnd.current)
              list.current?.scrollToOffset({ offset: height, animated: false });
            followEnd.current = false;
          }}
          onScrollOffsetChange={(scrolled) => {
            offset.current = scrolled;
            scrolling.onOffset(scrolled);
          }}
          keyboardShouldPersistTaps="handled"
          containerStyle={styles.fill}
          style={styles.fill}
          contentContainerStyle={[scrolling.contentStyle, plainColumn]}
        />
      </View>
    </GestureHandlerRootView>
  );
}

// As a flex column, a browser would measure every row again at each keystroke.
const plainColumn = Platform.select({ web: { display: "block" } }) as ViewStyle | undefined;

const styles = StyleSheet.create({ fill: { flex: 1 } });
