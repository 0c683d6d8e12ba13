import { openStorage } from "@/platform/storage";

/** Holds the draft while the camera is open, because Android may kill the app behind it. */
export const cameraStash = openStorage("camera-stash");

export const STASH_KEY = "draft";
