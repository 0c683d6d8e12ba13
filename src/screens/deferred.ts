// Everything but Home, as one chunk. Metro loads at start any module that two chunks share, so a
// chunk per screen would put Reanimated, gestures and sheets before the first screen.
export { EditorScreen } from "./editor/EditorScreen";
export { ExportScreen } from "./export/ExportScreen";
export { HomeSheets } from "./home/HomeSheets";
export { NewBoardScreen } from "./newBoard/NewBoardScreen";
export { PickerScreen } from "./picker/PickerScreen";
export { ProfileScreen } from "./profile/ProfileScreen";
export { AfterStart } from "./root/AfterStart";
export { SettingsScreen } from "./settings/SettingsScreen";
export { SuggestScreen } from "./suggest/SuggestScreen";
export { UseModeScreen } from "./useMode/UseModeScreen";
export { UseModeWarmUp } from "./useMode/UseModeWarmUp";
