import { create } from "zustand";

import { freshData } from "@/lib/boards/changes";
import { filesOf } from "@/lib/boards/lookup";
import type { SavedData, Settings } from "@/lib/schema";
import { type StorageProblem, twoCopies } from "@/lib/storage/twoCopies";
import { newId } from "@/platform/ids";
import { deletePictureFile, listPictureFiles } from "@/platform/pictureFiles";
import { isOnlyWriter, openStorage, watchOtherWriters } from "@/platform/storage";

import { cameraStash } from "./cameraStash";

const copies = [openStorage("copy-a"), openStorage("copy-b")] as const;
const storage = twoCopies([...copies]);
/** Data that could not be read. While this holds anything, picture files are not swept. */
const setAside = openStorage("set-aside");

const blank = (): SavedData => freshData(newId(), new Date().toISOString());

export const useSaved = create<{ data: SavedData; problem: StorageProblem | null }>(() => ({
  data: blank(),
  problem: null,
}));

export function savedData(): SavedData {
  return useSaved.getState().data;
}

let startedEmpty = false;

export function loadSavedData(): void {
  const loaded = storage.load();
  startedEmpty = loaded.status === "empty";
  if (loaded.status === "loaded") useSaved.setState({ data: loaded.data, problem: null });
  else if (loaded.status !== "empty") useSaved.setState({ problem: loaded.status });
  else {
    useSaved.setState({ data: blank(), problem: null });
    commit((data) => data);
  }
}

export function followOtherTabs(): void {
  watchOtherWriters(() => {
    const { data } = storage.load();
    if (data) useSaved.setState({ data });
  });
}

/**
 * Stores a change whole, then deletes the picture files that it freed. False means that nothing
 * changed, and the caller shows "Couldn't save".
 */
export function commit(change: (data: SavedData) => SavedData): boolean {
  let before = savedData();
  try {
    const { data, mirrored } = storage.commit((stored) => change((before = stored ?? before)));
    useSaved.setState({ data });
    // Until both copies agree, the older one may yet be loaded and need its files.
    if (mirrored && data.pictures !== before.pictures) void releaseFiles(filesOf(before.pictures));
    return true;
  } catch {
    return false;
  }
}

export function updateSettings(patch: Partial<Settings>): boolean {
  return commit((data) => ({ ...data, settings: { ...data.settings, ...patch } }));
}

/** Deletes those of `paths` that no stored picture uses. One that fails waits for a sweep. */
export async function releaseFiles(paths: Iterable<string>): Promise<void> {
  const used = filesOf(savedData().pictures);
  await Promise.allSettled([...paths].filter((path) => !used.has(path)).map(deletePictureFile));
}

/** Run once at start: deletes the files of drafts that were never saved or discarded. */
export async function sweepStrayFiles(isInUse: (path: string) => boolean): Promise<void> {
  const files = await listPictureFiles();
  if (files.length === 0 || useSaved.getState().problem) return;
  // One bad byte empties an MMKV instance, so files without records may be all that is left.
  if (startedEmpty) setAside.set("files-without-records", String(files.length));
  if (setAside.keys().length > 0 || !(await isOnlyWriter())) return;
  await releaseFiles(files.filter((path) => !isInUse(path)));
}

/** Keeps unreadable data under other keys and starts afresh, so that a backup can be restored. */
export function setUnreadableDataAside(): boolean {
  try {
    const now = Date.now();
    copies.forEach((copy, index) => {
      for (const key of copy.keys()) setAside.set(`${now}/${index}/${key}`, copy.get(key) ?? "");
    });
    for (const copy of copies) copy.clear();
  } catch {
    return false;
  }
  loadSavedData();
  return useSaved.getState().problem === null;
}

/** Leaves what a fresh install has. False means that something could not be deleted. */
export async function eraseSavedData(): Promise<boolean> {
  try {
    for (const store of [...copies, setAside, cameraStash]) store.clear();
    loadSavedData();
    await Promise.all((await listPictureFiles()).map(deletePictureFile));
    return true;
  } catch {
    return false;
  }
}
