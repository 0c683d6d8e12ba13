import type { ReactElement } from "react";

import { BoardMenu } from "./BoardMenu";
import { ProfileSwitcher } from "./ProfileSwitcher";

export type OpenSheet = { kind: "profiles" } | { kind: "board"; boardId: string };
export type HomeSheetsProps = {
  open: OpenSheet;
  onCopiedFor: (name: string) => void;
  onClose: () => void;
};

export function HomeSheets({ open, onCopiedFor, onClose }: HomeSheetsProps): ReactElement {
  if (open.kind === "profiles") return <ProfileSwitcher onClose={onClose} />;
  return <BoardMenu boardId={open.boardId} onCopiedFor={onCopiedFor} onClose={onClose} />;
}
