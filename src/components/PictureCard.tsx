import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Likeness } from "@/constants/likeness";
import { type PictureContent, usePictureContent } from "@/hooks/usePictureContent";
import type { PictureSource } from "@/lib/schema";
import { palette, radius } from "@/styles/theme";

import { Drawing } from "./Drawing";
import { PictureText } from "./PictureText";

/** Fills its square parent with a drawing or a photo. */
export function PictureArt({ content }: { content: PictureContent }): ReactElement | null {
  if (content.kind === "drawing") return <Drawing markup={content.markup} />;
  if (content.kind !== "file") return null;
  return <Image source={content.uri} alt="" cachePolicy="memory" style={styles.photo} />;
}

/** As large as lets the longest word stay on one line, within reason. */
function wordsSize(label: string, side: number): number {
  const longest = Math.max(...label.split(" ").map((word) => word.length));
  return side / Math.min(9, Math.max(5, longest * 0.72));
}

/** A picture on its light card. It is decoration: the control around it carries the name. */
export const PictureCard = memo(function PictureCard({
  picture,
  label,
  likeness,
  size,
  round = false,
}: {
  picture: PictureSource;
  label: string;
  likeness: Likeness | null;
  size: number;
  round?: boolean;
}): ReactElement {
  const content = usePictureContent(picture, likeness);
  const padding = content.kind === "file" ? 0 : size * (round ? 0.1 : 0.04);
  return (
    <View
      aria-hidden
      style={[
        styles.card,
        round && styles.round,
        // Rounded clipping is costly, and a drawing keeps clear of a square card's corners.
        (round || content.kind !== "drawing") && styles.clipped,
        { width: size, height: size, padding },
      ]}
    >
      <PictureArt content={content} />
      {content.kind === "words" && (
        <PictureText text={label} style={[styles.words, { fontSize: wordsSize(label, size) }]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.pictureCard,
    borderRadius: radius.tile,
    justifyContent: "center",
  },
  clipped: { overflow: "hidden" },
  round: { borderRadius: radius.round },
  photo: { width: "100%", height: "100%" },
  words: { color: palette.onPictureCard, fontWeight: "700", textAlign: "center" },
});
