import { type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ShownBoard } from "@/lib/boards/lookup";
import { readsRightToLeft } from "@/lib/direction";
import { planFrame } from "@/lib/useMode/frame";
import { measureLabel } from "@/lib/useMode/labelFit";
import { canGoNext, formatOf, isPaged, wordsToSpeak } from "@/lib/useMode/session";
import { useTextScale } from "@/platform/textScale";
import { size } from "@/styles/theme";

import { Choices } from "./Choices";
import { ExitButton } from "./ExitButton";
import { FirstThen } from "./FirstThen";
import { MoveButton } from "./MoveButton";
import { Pages } from "./Pages";
import { SpeakButton } from "./SpeakButton";
import type { Stage } from "./stage";
import { Strip } from "./Strip";
import { useSession } from "./useSession";

/** Every place is worked out from the window's size, so the first frame is the final one. */
export function BoardInUse({
  shown,
  onExit,
}: {
  shown: ShownBoard;
  onExit: () => void;
}): ReactElement {
  const { board, steps } = shown;
  const format = formatOf(board, steps.length);
  const paged = isPaged(format);
  const rightToLeft = readsRightToLeft(board.language);
  const [session, onMove] = useSession(format, steps);

  const { width, height } = useWindowDimensions();
  const fontScale = useTextScale();
  const insets = useSafeAreaInsets();
  const frame = useMemo(
    () => planFrame({ width, height }, insets, size.quietTarget, paged),
    [height, insets, paged, width],
  );
  const stage = useMemo((): Stage => {
    const labels = shown.steps.map(({ label }) => measureLabel(label));
    return { ...shown, size: frame.stage, labels, fontScale, rightToLeft, onMove };
  }, [fontScale, frame, onMove, rightToLeft, shown]);

  const left = { rect: frame.bottomLeft, icon: "arrow-back" } as const;
  const right = { rect: frame.bottomRight, icon: "arrow-forward" } as const;
  const [backwards, onwards] = rightToLeft ? [right, left] : [left, right];

  return (
    <>
      <ExitButton rect={frame.exit} onExit={onExit} />
      <MoveButton kind="reset" icon="refresh" rect={frame.reset} onMove={onMove} />
      <View style={[styles.stage, frame.stage]}>
        {format === "firstThen" && <FirstThen stage={stage} session={session} />}
        {format === "strip" && <Strip stage={stage} session={session} />}
        {format === "choice" && <Choices stage={stage} session={session} />}
        {paged && <Pages stage={stage} session={session} />}
      </View>
      {paged && (
        <MoveButton kind="previous" {...backwards} disabled={session.page === 0} onMove={onMove} />
      )}
      <SpeakButton
        words={wordsToSpeak(format, steps, session)}
        language={board.language}
        rect={frame.speak}
      />
      {format === "calm" && (
        <MoveButton
          kind="next"
          {...onwards}
          disabled={!canGoNext(steps, session)}
          onMove={onMove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stage: { position: "absolute" } });
