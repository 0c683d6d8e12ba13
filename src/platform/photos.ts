import * as ImagePicker from "expo-image-picker";

import { imageKind } from "@/lib/imageKind";

import { squarePhoto } from "./photosSquare";
import { writePictureFile } from "./pictureFiles";

export type PhotoSource = "camera" | "library";
export type PhotoProblem = "denied" | "noCamera" | "unreadable" | "notSaved";
export type PhotoResult = { localPath: string } | { problem: PhotoProblem } | null;

const PHOTO_PIXELS = 768;

// iOS always crops square, Android needs `aspect`, and the web never crops.
const OPTIONS: ImagePicker.ImagePickerOptions = { allowsEditing: true, aspect: [1, 1], quality: 1 };

/**
 * Takes or chooses a photo and stores it upright, square and with no metadata. Null when the user
 * cancels. `onBeforeCamera` runs just before the camera opens, where Android may end the app.
 */
export async function pickPhoto(
  source: PhotoSource,
  { onBeforeCamera, onPicked }: { onBeforeCamera?: () => void; onPicked?: () => void } = {},
): Promise<PhotoResult> {
  let picked: ImagePicker.ImagePickerResult;
  try {
    if (source === "camera") {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { problem: "denied" };
      onBeforeCamera?.();
      picked = await ImagePicker.launchCameraAsync(OPTIONS);
    } else {
      // The system's library picker needs no permission.
      picked = await ImagePicker.launchImageLibraryAsync(OPTIONS);
    }
  } catch (error) {
    if ((error as { code?: string }).code?.includes("PERMISSION")) return { problem: "denied" };
    return { problem: source === "camera" ? "noCamera" : "unreadable" };
  }
  if (!picked.canceled) onPicked?.();
  return keep(picked.assets?.[0]);
}

/** The stored path of a photo that was taken while Android had ended the app, if there is one. */
export async function recoverPendingPhoto(): Promise<string | null> {
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
  const kept = pending && "assets" in pending ? await keep(pending.assets?.[0]) : null;
  return kept && "localPath" in kept ? kept.localPath : null;
}

async function keep(asset: ImagePicker.ImagePickerAsset | undefined): Promise<PhotoResult> {
  if (!asset) return null;
  const bytes = await squarePhoto(asset, PHOTO_PIXELS).catch(() => null);
  const kind = bytes && imageKind(bytes);
  if (!bytes || !kind) return { problem: "unreadable" };
  return writePictureFile(bytes, kind).then(
    (localPath) => ({ localPath }),
    () => ({ problem: "notSaved" }),
  );
}
