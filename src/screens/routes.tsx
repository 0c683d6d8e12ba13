import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { defer } from "./defer";
import { HomeScreen } from "./home/HomeScreen";
import { AppShell } from "./root/AppShell";

export { ErrorScreen } from "./root/ErrorScreen";

/** Home lies under any screen that a link or a reload opens. */
export const unstable_settings = { anchor: "index" };

const AfterStart = defer("AfterStart");
const UseModeWarmUp = defer("UseModeWarmUp");
const HomeSheets = defer("HomeSheets");

export function RootLayout(): ReactElement {
  return (
    <AppShell>
      <AfterStart />
      <UseModeWarmUp />
    </AppShell>
  );
}

export function HomeRoute(): ReactElement {
  return <HomeScreen Sheets={HomeSheets} />;
}

export function NotFoundRoute(): ReactElement {
  return <Redirect href="/" />;
}

export const EditorRoute = defer("EditorScreen");
export const ExportRoute = defer("ExportScreen");
export const NewBoardRoute = defer("NewBoardScreen");
export const PickerRoute = defer("PickerScreen");
export const ProfileRoute = defer("ProfileScreen");
export const SettingsRoute = defer("SettingsScreen");
export const SuggestRoute = defer("SuggestScreen");
export const UseModeRoute = defer("UseModeScreen");
