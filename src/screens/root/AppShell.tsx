import "@/i18n";
// Listeners on the window run in the order added, and this one must come before the router's.
import "@/platform/browserHistory";

import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { followOtherTabs, loadSavedData, useSaved } from "@/store/saved";
import { palette, quietPalette } from "@/styles/theme";

import { StorageProblemScreen } from "./StorageProblemScreen";

loadSavedData();
followOtherTabs();

const SCREEN = { headerShown: false, contentStyle: { backgroundColor: palette.ground } };
const USE_MODE = {
  animation: "none",
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: quietPalette.ground },
} as const;

/** Lets Home draw its pictures before the other screens load. */
const AFTER_START_MS = 200;

/** `children` mount once the first screen has shown. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const problem = useSaved((state) => state.problem);
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);

  if (problem) return <StorageProblemScreen problem={problem} />;
  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={SCREEN}>
        <Stack.Screen name="index" />
        <Stack.Screen name="use" options={USE_MODE} />
      </Stack>
      {started && children}
    </>
  );
}
