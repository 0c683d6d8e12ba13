import { useEffect, useMemo, useState } from "react";

import type { Likeness } from "@/constants/likeness";
import { DEFAULT_STYLE, WORDS_ONLY_KEY } from "@/constants/pictures";
import type { PictureSource } from "@/lib/schema";
import { loadPicture, peekPicture } from "@/pictures/draw";
import { pictureUri } from "@/platform/pictureFiles";

export type PictureContent =
  | { kind: "loading" | "words" }
  | { kind: "drawing"; markup: string }
  | { kind: "file"; uri: string };

const LOADING: PictureContent = { kind: "loading" };
const WORDS: PictureContent = { kind: "words" };

const drawing = (markup: string | null): PictureContent =>
  markup === null ? WORDS : { kind: "drawing", markup };

/** What to show for a picture. An unknown key or a missing file shows the words instead. */
export function usePictureContent(
  picture: PictureSource,
  likeness: Likeness | null,
): PictureContent {
  const { localPath } = picture;
  const key = picture.builtinKey ?? WORDS_ONLY_KEY;
  const style = picture.style ?? DEFAULT_STYLE;

  const source = useMemo((): PictureContent | (() => Promise<PictureContent>) => {
    if (localPath) {
      return () => pictureUri(localPath).then((uri) => (uri ? { kind: "file", uri } : WORDS));
    }
    const request = { key, style, likeness };
    const markup = peekPicture(request);
    return markup === undefined ? () => loadPicture(request).then(drawing) : drawing(markup);
  }, [localPath, key, style, likeness]);

  const [loaded, setLoaded] = useState<{ source: unknown; content: PictureContent }>();
  useEffect(() => {
    if (typeof source !== "function") return;
    let wanted = true;
    void source()
      .catch(() => WORDS)
      .then((content) => wanted && setLoaded({ source, content }));
    return () => {
      wanted = false;
    };
  }, [source]);

  if (typeof source !== "function") return source;
  return loaded?.source === source ? loaded.content : LOADING;
}
