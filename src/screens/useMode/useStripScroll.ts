import { type Ref, useEffect, useLayoutEffect, useRef, useState } from "react";
import { AccessibilityInfo, type ScrollView, type ScrollViewProps } from "react-native";

import { REPEAT_TAP_MS } from "@/lib/repeatTaps";
import type { Session } from "@/lib/useMode/session";
import { offsetShowing, type StripPlan, stepsReached } from "@/lib/useMode/strip";

/**
 * Keeps the current step in view. It waits out a double tap and any finger that is down, so that
 * no step slides under one. `reached` counts the steps whose pictures are worth drawing.
 */
export function useStripScroll(
  plan: StripPlan,
  session: Session,
  current: number,
  rightToLeft: boolean,
): { reached: number; scrolling: ScrollViewProps & { ref: Ref<ScrollView> } } {
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const revealed = useRef<number>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [scrolledTo, setScrolledTo] = useState(0);

  /** Between a scroll position and the distance from the first step, either way. */
  const flip = (distance: number): number =>
    rightToLeft && plan.horizontal ? plan.furthest - distance : distance;

  const reveal = (animated: boolean): void => {
    revealed.current = current;
    const position = flip(offsetShowing(plan, current, offset.current));
    view.current?.scrollTo(plan.horizontal ? { x: position, animated } : { y: position, animated });
  };
  const wait = (): void => clearTimeout(timer.current);
  const revealSoon = (): void => {
    wait();
    if (revealed.current === current) return;
    timer.current = setTimeout(() => {
      void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reveal(!reduced));
    }, REPEAT_TAP_MS);
  };

  const latest = useRef({ reveal, revealSoon });
  useLayoutEffect(() => {
    latest.current = { reveal, revealSoon };
  });
  useLayoutEffect(() => {
    const opensAtStart = revealed.current === null && !(rightToLeft && plan.horizontal);
    // Scrolling forces a layout, which opening can do without.
    if (opensAtStart) revealed.current = 0;
    else latest.current.reveal(false);
  }, [plan, rightToLeft]);
  useEffect(() => {
    // Reset returns to the first step even when that was already the current one.
    if (session.doneStepIds.length === 0 && offset.current > 0) revealed.current = -1;
    latest.current.revealSoon();
    return () => clearTimeout(timer.current);
  }, [session]);

  return {
    reached: Math.max(scrolledTo, stepsReached(plan, 0), current + 1),
    scrolling: {
      ref: view,
      onTouchStart: wait,
      onTouchEnd: revealSoon,
      // A phone applies a new layout after the effect above has run.
      onContentSizeChange: () => reveal(false),
      onScroll({ nativeEvent: { contentOffset } }) {
        offset.current = flip(plan.horizontal ? contentOffset.x : contentOffset.y);
        const ahead = stepsReached(plan, offset.current) + 2;
        if (ahead > scrolledTo) setScrolledTo(ahead);
      },
    },
  };
}
