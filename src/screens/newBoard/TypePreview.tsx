import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PictureCard } from "@/components/PictureCard";
import type { BoardType } from "@/constants/boards";
import type { Likeness } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";
import { builtinPicture } from "@/lib/boards/lookup";
import { space } from "@/styles/theme";

/** Rows of picture keys, and each picture's share of the preview's width. */
const LAYOUTS: Record<BoardType, { rows: string[][]; share: number }> = {
  firstThen: { rows: [["homework", "watch-tv"]], share: 0.48 },
  routine: { rows: [["wake-up", "get-dressed", "brush-teeth"]], share: 0.31 },
  choice: {
    rows: [
      ["draw", "swing"],
      ["read", "build-blocks"],
    ],
    share: 0.35,
  },
  calm: { rows: [["deep-breaths"]], share: 0.72 },
};

/** A small board of this type, so that the choice can be made without reading. */
export function TypePreview({
  boardType,
  style,
  likeness,
}: {
  boardType: BoardType;
  style: PictureStyle;
  likeness: Likeness | null;
}): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(window.width / 2 - 40, window.height / 4, 260);
  const { rows, share } = LAYOUTS[boardType];
  return (
    <View style={[styles.preview, { height: width * 0.82 }]}>
      {rows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <PictureCard
              key={key}
              picture={builtinPicture(key, style)}
              label=""
              likeness={likeness}
              size={Math.floor(width * share)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: "center", gap: space.xs, marginVertical: space.xs },
  row: { flexDirection: "row", gap: space.xs },
});
