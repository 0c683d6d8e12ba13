import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import { join } from "node:path";

import type { SavedData } from "@/lib/schema";
import { closeDraft } from "@/store/draft";
import { loadSavedData } from "@/store/saved";

import { browserCopies } from "../boards";
import { storage } from "./device";

export { screen };

/**
 * Starts the whole app on Home with `data` or raw entries stored, or as a fresh install. expo-router's own
 * renderRouter would swap Reanimated for a partial mock and freeze the timers.
 */
export async function launch(data?: SavedData | Map<string, string>) {
  closeDraft();
  storage.entries.clear();
  storage.writesLeft = Infinity;
  if (data instanceof Map) data.forEach((value, key) => storage.entries.set(key, value));
  else if (data) browserCopies(storage.entries).commit(() => data);
  loadSavedData();
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  render(
    <ExpoRoot
      context={requireContext(join(__dirname, "../../src/app"), true, /\.tsx$/)}
      location="/"
    />,
  );
  await screen.findByRole("button", { name: "New board" });
}

/** What a restart would load. */
export const stored = () => browserCopies(storage.entries).load().data as SavedData;

/** Lets promises, such as artwork loading, settle inside act. */
export const settle = (ms = 0) => act(() => new Promise<void>((done) => setTimeout(done, ms)));

export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 10_000 }));
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, { timeout: 10_000 }), text);
  await settle();
}
