import { memo, type ReactElement, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, Text, View } from "react-native";

import { Icon } from "@/components/Icon";
import { PictureCard } from "@/components/PictureCard";
import type { Scrolling } from "@/components/ScreenFrame";
import { Touchable } from "@/components/Touchable";
import type { Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";
import { useSoonAfter } from "@/hooks/useSoonAfter";
import { builtinPicture } from "@/lib/boards/lookup";
import { conceptFor } from "@/pictures/catalogue";
import { useTextScale } from "@/platform/textScale";
import { palette, radius, space, textSize, type } from "@/styles/theme";

import type { Shelf } from "./shelves";

const SMALLEST_TILE = 88;
/** What shows above a keyboard. */
const ROWS_WHILE_TYPING = 2;

type TileProps = {
  label: string;
  style: PictureStyle;
  likeness: Likeness | null;
  onPick: (key: string) => void;
};
type GridRow = { id: string; heading?: Shelf["heading"]; keys: string[] };

const Tile = memo(function Tile({
  pictureKey,
  side,
  current,
  label,
  style,
  likeness,
  onPick,
}: TileProps & { pictureKey: string; side: number; current: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = conceptFor(pictureKey)?.name ?? t("picker.wordsOnly");
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={current ? t("picker.current") : undefined}
      onPress={() => onPick(pictureKey)}
      style={[styles.tile, { width: side }]}
    >
      <PictureCard
        picture={builtinPicture(pictureKey, style)}
        label={label}
        likeness={likeness}
        size={side}
      />
      <Text style={styles.name}>{name}</Text>
      {current && (
        <View style={styles.current}>
          <Icon name="checkmark-circle" size={24} colour={palette.primary} />
        </View>
      )}
    </Touchable>
  );
});

function rowsOf(shelves: Shelf[], columns: number): GridRow[] {
  return shelves.flatMap(({ heading, keys }) =>
    Array.from({ length: Math.ceil(keys.length / columns) }, (_, row) => ({
      id: `${heading}/${row}`,
      heading: row === 0 ? heading : undefined,
      keys: keys.slice(row * columns, (row + 1) * columns),
    })),
  );
}

export function PictureGrid({
  scrolling: { contentStyle, contentWidth, onOffset },
  shelves,
  query,
  currentKey,
  header,
  ...tile
}: TileProps & {
  scrolling: Scrolling;
  shelves: Shelf[];
  query: string;
  currentKey: string | null;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const room = contentWidth + space.sm;
  const columns = Math.max(
    2,
    Math.min(6, Math.floor(room / (SMALLEST_TILE * textScale + space.sm))),
  );
  const side = Math.floor(room / columns) - space.sm;
  const rows = useMemo(() => rowsOf(shelves, columns), [shelves, columns]);
  // Each key replaces every row, so fewer are kept, and those further down wait for a pause.
  const searching = query !== "";
  const typing = (useSoonAfter(query) ?? "") !== query;
  const kept = useMemo(() => (typing ? rows.slice(0, ROWS_WHILE_TYPING) : rows), [rows, typing]);
  // The best matches show first, and the rest follow a frame later.
  const lagging = useDeferredValue(kept);
  const data = searching && lagging !== kept ? [...kept.slice(0, 1), ...lagging.slice(1)] : kept;

  return (
    <FlatList
      data={data}
      ListHeaderComponent={header}
      renderItem={({ item: { heading, keys } }) => (
        <>
          {heading && (
            <Text role="heading" aria-level={2} style={styles.heading}>
              {t(heading)}
            </Text>
          )}
          <View style={styles.row}>
            {/* A tile keeps its place and changes its picture, which is quicker than a new tile. */}
            {keys.map((key, column) => (
              <Tile
                key={column}
                pictureKey={key}
                side={side}
                current={key === currentKey}
                {...tile}
              />
            ))}
          </View>
        </>
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={searching ? 2 : 3}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => onOffset(event.nativeEvent.contentOffset.y)}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    ...type.heading,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  row: { flexDirection: "row", gap: space.sm, paddingBottom: space.md },
  tile: { gap: space.xs, borderRadius: radius.tile },
  name: { ...type.quiet, fontSize: textSize(13), textAlign: "center" },
  current: {
    position: "absolute",
    top: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.ground,
  },
});
