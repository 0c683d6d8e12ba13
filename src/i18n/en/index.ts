import { categories } from "./categories";
import { boardTypes, common, recovery, styles } from "./common";
import { editor, picker } from "./editor";
import { exporting } from "./exporting";
import { home, newBoard } from "./home";
import { photos } from "./photos";
import { likeness, profile } from "./profile";
import { settings } from "./settings";
import { consent, suggest } from "./suggest";
import { useMode } from "./useMode";

export const en = {
  boardTypes,
  categories,
  common,
  consent,
  editor,
  exporting,
  home,
  likeness,
  newBoard,
  photos,
  picker,
  profile,
  recovery,
  settings,
  styles,
  suggest,
  useMode,
};
