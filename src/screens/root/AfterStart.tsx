import { router } from "expo-router";
import { useEffect } from "react";

import { boardsOf, currentProfile, stepsOf } from "@/lib/boards/lookup";
import type { PictureRequest } from "@/pictures/draw";
import { warmPictures } from "@/pictures/warm";
import { prepareOfflineUse } from "@/platform/offline";
import { resumeAfterRestart } from "@/store/resume";
import { savedData, useSaved } from "@/store/saved";

/** About what Home shows without scrolling, and what a board shows when it opens. */
const BOARDS = 6;
const STEPS = 8;

function picturesOneTapAway(): PictureRequest[] {
  const data = savedData();
  const { id, likeness } = currentProfile(data);
  return boardsOf(data.boards, id)
    .slice(0, BOARDS)
    .flatMap((board) => stepsOf(data, board).slice(0, STEPS))
    .flatMap(({ picture: { builtinKey: key, style } }) =>
      key && style ? { key, style, likeness } : [],
    );
}

/** Work that can wait until the first screen shows. */
export function AfterStart(): null {
  useEffect(() => {
    prepareOfflineUse();
    void resumeAfterRestart().then((hasDraft) => hasDraft && router.navigate("/edit"));
  }, []);
  const profile = useSaved(({ data }) => currentProfile(data));
  useEffect(() => warmPictures(picturesOneTapAway()), [profile]);
  return null;
}
