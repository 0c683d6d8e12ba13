import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { Confirmation } from "@/components/Confirmation";
import { Group } from "@/components/Group";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { deleteBoard, duplicateBoard } from "@/store/boards";
import { openSavedBoard } from "@/store/draft";
import { useSaved } from "@/store/saved";

export function BoardMenu({
  boardId,
  onCopiedFor,
  onClose,
}: {
  boardId: string;
  onCopiedFor: (name: string) => void;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const board = useSaved(({ data }) => data.boards.find(({ id }) => id === boardId));
  const profiles = useSaved(({ data }) => data.profiles);
  const [page, setPage] = useState<"menu" | "duplicate" | "delete">("menu");
  const [failed, setFailed] = useState(false);
  if (!board) return null;

  const finish = (saved: boolean): void => (saved ? onClose() : setFailed(true));
  const titles = {
    menu: board.title,
    duplicate: t("home.duplicateFor"),
    delete: t("home.deleteTitle"),
  };

  const others = profiles.map(({ id }) => id).filter((id) => id !== board.profileId);

  function duplicateFor(profileIds: string[], announcedAs?: string): void {
    const saved = duplicateBoard(boardId, profileIds);
    if (saved && announcedAs) onCopiedFor(announcedAs);
    finish(saved);
  }

  function edit(): void {
    openSavedBoard(boardId);
    onClose();
    router.navigate("/edit");
  }

  function exportBoard(): void {
    onClose();
    router.navigate({ pathname: "/export", params: { boardId } });
  }

  return (
    <Sheet title={titles[page]} onClose={onClose}>
      <Notice text={failed && t("common.couldNotSave")} />
      {page === "menu" && (
        <Group>
          <Row icon="create-outline" label={t("home.edit")} onPress={edit} />
          <Row
            icon="copy-outline"
            label={t("home.duplicate")}
            onPress={() =>
              others.length > 0 ? setPage("duplicate") : duplicateFor([board.profileId])
            }
          />
          <Row icon="share-outline" label={t("home.export")} onPress={exportBoard} />
          <Row
            danger
            icon="trash-outline"
            label={t("common.delete")}
            onPress={() => setPage("delete")}
          />
        </Group>
      )}
      {page === "duplicate" && (
        <Group>
          {profiles.map(({ id, name, likeness }) => (
            <Row
              key={id}
              label={name}
              leading={<Avatar likeness={likeness} />}
              onPress={() => duplicateFor([id], id === board.profileId ? undefined : name)}
            />
          ))}
          {others.length > 1 && (
            <Row
              icon="people-outline"
              label={t("home.everyoneElse")}
              onPress={() => duplicateFor(others, t("home.profileCount", { count: others.length }))}
            />
          )}
        </Group>
      )}
      {page === "delete" && (
        <Confirmation
          message={t("home.deleteMessage", { title: board.title })}
          confirmLabel={t("common.delete")}
          onConfirm={() => finish(deleteBoard(boardId))}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
