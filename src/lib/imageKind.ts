export type ImageKind = "png" | "jpg" | "webp";

export const IMAGE_MEDIA_TYPES: Record<ImageKind, string> = {
  png: "image/png",
  jpg: "image/jpeg",
  webp: "image/webp",
};

/** Tells a picture's format from its first bytes, since names and media types can be wrong. */
export function imageKind(bytes: Uint8Array): ImageKind | null {
  const has = (signature: string, offset = 0): boolean =>
    [...signature].every((character, index) => bytes[offset + index] === character.charCodeAt(0));

  if (has("\x89PNG\r\n\x1a\n")) return "png";
  if (has("\xff\xd8\xff")) return "jpg";
  if (has("RIFF") && has("WEBP", 8)) return "webp";
  return null;
}
