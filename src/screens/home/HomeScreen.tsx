import { router } from "expo-router";
import {
  type ComponentType,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, Text } from "react-native";

import { Avatar } from "@/components/Avatar";
import { Button, IconButton } from "@/components/Button";
import { DetailedTouchable } from "@/components/DetailedTouchable";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { ScreenFrame } from "@/components/ScreenFrame";
import { boardsOf, currentProfile } from "@/lib/boards/lookup";
import { useSaved } from "@/store/saved";
import { HEADER_TEXT_SCALE, palette, radius, size, space, textSize, type } from "@/styles/theme";

import { BoardCard } from "./BoardCard";
import type { HomeSheetsProps, OpenSheet } from "./HomeSheets";
import { NoBoards } from "./NoBoards";

const NOTICE_MS = 8000;

const newBoard = (): void => router.navigate("/new");

export function HomeScreen({ Sheets }: { Sheets: ComponentType<HomeSheetsProps> }): ReactElement {
  const { t } = useTranslation();
  const profile = useSaved(({ data }) => currentProfile(data));
  const allBoards = useSaved(({ data }) => data.boards);
  const boards = useMemo(() => boardsOf(allBoards, profile.id), [allBoards, profile.id]);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openMenu = useCallback((boardId: string) => setSheet({ kind: "board", boardId }), []);
  // A copy for another profile changes nothing on this screen, so it is announced.
  const [copiedFor, setCopiedFor] = useState<string | null>(null);
  useEffect(() => {
    if (copiedFor === null) return;
    const timer = setTimeout(() => setCopiedFor(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [copiedFor]);

  return (
    <>
      <ScreenFrame
        title={t("home.title")}
        leading={
          <DetailedTouchable
            aria-label={t("home.switchProfile")}
            detail={profile.name}
            onPress={() => setSheet({ kind: "profiles" })}
            style={styles.profile}
          >
            <Avatar likeness={profile.likeness} />
            <Text numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_SCALE} style={styles.name}>
              {profile.name}
            </Text>
            <Icon name="chevron-down" size={18} />
          </DetailedTouchable>
        }
        trailing={
          <IconButton
            filled
            label={t("home.settings")}
            icon="settings-outline"
            onPress={() => router.navigate("/settings")}
          />
        }
        notice={<Notice tone="info" text={copiedFor && t("home.copiedFor", { name: copiedFor })} />}
        footer={[<Button key="new" icon="add" label={t("home.newBoard")} onPress={newBoard} />]}
      >
        {({ contentStyle, contentWidth, onOffset }) => (
          <FlatList
            key={profile.id}
            data={boards}
            renderItem={({ item }) => (
              <BoardCard
                board={item}
                likeness={profile.likeness}
                width={contentWidth}
                onMenu={openMenu}
              />
            )}
            ListEmptyComponent={
              <NoBoards
                likeness={profile.likeness}
                othersHaveBoards={allBoards.length > 0}
                onCreate={newBoard}
              />
            }
            initialNumToRender={6}
            maxToRenderPerBatch={2}
            windowSize={3}
            scrollEventThrottle={32}
            onScroll={(event) => onOffset(event.nativeEvent.contentOffset.y)}
            contentContainerStyle={[contentStyle, styles.list]}
          />
        )}
      </ScreenFrame>
      {sheet && <Sheets open={sheet} onCopiedFor={setCopiedFor} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: 6,
    paddingRight: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
  name: { ...type.strong, fontSize: textSize(16, HEADER_TEXT_SCALE), flexShrink: 1 },
  list: { flexGrow: 1 },
});
