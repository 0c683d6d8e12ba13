import { useCallback, useEffect, useRef, useState } from "react";

import type { Press } from "@/components/press";
import type { ShownStep } from "@/lib/boards/lookup";
import { REPEAT_TAP_MS, repeatTapFilter } from "@/lib/repeatTaps";
import {
  type Format,
  FRESH_SESSION,
  isPaged,
  type Move,
  play,
  type Session,
} from "@/lib/useMode/session";

export function useSession(
  format: Format,
  steps: ShownStep[],
): [Session, (move: Move, press: Press) => void] {
  const [session, setSession] = useState(FRESH_SESSION);
  const [counts] = useState(repeatTapFilter);
  // Taken once the board is built, since a tap waits for that on a slow phone.
  const openedAt = useRef(0);
  useEffect(() => {
    openedAt.current = performance.now();
  }, []);

  const onMove = useCallback(
    (move: Move, { point, clicks }: Press) => {
      const time = performance.now();
      // The second half of a double tap on Home lands on this screen.
      if (point && clicks !== 1 && time - openedAt.current < REPEAT_TAP_MS) return;
      const place = move.kind === "tap" && !isPaged(format) ? `step ${move.index}` : move.kind;
      if (counts({ place, point, time })) setSession((now) => play(format, steps, now, move));
    },
    [counts, format, steps],
  );
  return [session, onMove];
}
