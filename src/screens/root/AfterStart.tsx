import { router } from "expo-router";
import { useEffect } from "react";

import { prepareOfflineUse } from "@/platform/offline";
import { resumeAfterRestart } from "@/store/resume";

/** Work that can wait until the first screen shows. */
export function AfterStart(): null {
  useEffect(() => {
    prepareOfflineUse();
    void resumeAfterRestart().then((hasDraft) => hasDraft && router.navigate("/edit"));
  }, []);
  return null;
}
