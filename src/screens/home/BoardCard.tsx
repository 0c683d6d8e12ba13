import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { IconButton } from "@/components/Button";
import { BOARD_TYPE_ICONS, Icon } from "@/components/Icon";
import { PictureCard } from "@/components/PictureCard";
import { PictureText } from "@/components/PictureText";
import { Touchable } from "@/components/Touchable";
import type { Likeness } from "@/constants/likeness";
import { stepsOf } from "@/lib/boards/lookup";
import type { Board } from "@/lib/schema";
import { savedData } from "@/store/saved";
import { palette, radius, size, space, type } from "@/styles/theme";

import { editedText } from "./editedText";

const SMALLEST_PREVIEW = 56;

/** A board's record is replaced whenever its steps are, so the card needs no other trigger. */
export const BoardCard = memo(function BoardCard({
  board,
  likeness,
  width,
  onMenu,
}: {
  board: Board;
  likeness: Likeness | null;
  width: number;
  onMenu: (boardId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const steps = stepsOf(savedData(), board);
  const edited = editedText(board.updatedAt, t);

  const room = width - 2 * (space.md + 1) + space.sm;
  const places = Math.max(2, Math.min(8, Math.floor(room / (SMALLEST_PREVIEW + space.sm))));
  const side = Math.floor(room / places) - space.sm;
  const shown = steps.length > places ? steps.slice(0, places - 1) : steps;

  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={t("home.boardName", {
          title: board.title,
          type: t(`boardTypes.${board.type}.name`),
          edited,
        })}
        onPress={() => router.navigate({ pathname: "/use", params: { boardId: board.id } })}
        onLongPress={() => onMenu(board.id)}
        style={styles.card}
      >
        <View style={styles.heading}>
          <Icon name={BOARD_TYPE_ICONS[board.type]} colour={palette.heading} />
          <View style={styles.words}>
            <Text numberOfLines={2} style={type.strong}>
              {board.title}
            </Text>
            <Text style={type.quiet}>{edited}</Text>
          </View>
        </View>
        <View style={styles.previews}>
          {shown.map(({ id, picture, label }) => (
            <PictureCard key={id} picture={picture} label={label} likeness={likeness} size={side} />
          ))}
          {shown.length < steps.length && (
            <View aria-hidden style={[styles.rest, { width: side }]}>
              <PictureText text={`+${steps.length - shown.length}`} style={styles.count} />
            </View>
          )}
        </View>
      </Touchable>
      <View style={styles.more}>
        <IconButton
          label={t("home.more", { title: board.title })}
          icon="ellipsis-horizontal"
          onPress={() => onMenu(board.id)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { paddingBottom: space.md },
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: space.md, paddingRight: size.target },
  words: { flex: 1, gap: 2 },
  previews: { flexDirection: "row", gap: space.sm },
  rest: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    backgroundColor: palette.line,
  },
  count: { ...type.strong, fontSize: 16 },
  more: { position: "absolute", top: space.sm, right: space.xs },
});
