import { router, useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type SyntheticEvent, useEffect, useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { type ShownBoard, showBoard } from "@/lib/boards/lookup";
import { keepScreenAwake } from "@/platform/keepAwake";
import { savedData } from "@/store/saved";
import { quietPalette } from "@/styles/theme";

import { BoardInUse } from "./BoardInUse";

const NO_MENU = { onContextMenu: (event: SyntheticEvent): void => event.preventDefault() };

export function UseModeScreen(): ReactElement {
  const { boardId = "" } = useLocalSearchParams<{ boardId?: string }>();
  // Read once, so that an edit in another tab changes nothing in front of the child.
  const shown = useMemo(() => showBoard(savedData(), boardId), [boardId]);
  return shown?.steps.length ? <LockedScreen key={boardId} shown={shown} /> : <GoHome />;
}

function LockedScreen({ shown }: { shown: ShownBoard }): ReactElement {
  const leave = useLeaveGuard({ path: "/use" });
  useEffect(() => keepScreenAwake(), []);
  return (
    <View role="main" onAccessibilityEscape={leave} style={styles.screen} {...NO_MENU}>
      <StatusBar hidden />
      <View accessible role="heading" aria-label={shown.board.title} style={styles.unseenTitle} />
      <BoardInUse shown={shown} onExit={leave} />
    </View>
  );
}

/** A redirect would put a second Home on top of the one underneath. */
function GoHome(): null {
  useEffect(() => router.dismissTo("/"), []);
  return null;
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: quietPalette.ground,
    // The board's language sets the direction here, not the device's.
    ...Platform.select({ native: { direction: "ltr" }, web: { userSelect: "none" } }),
  },
  unseenTitle: { width: 1, height: 1 },
});
